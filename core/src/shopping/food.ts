import type { NewItem, ShoppingItem } from '../api/shopping';
import { foodOf } from '../quantities/show-ingredient';
import { foldForSearch } from '../text';

// English words for a food's size, grade or piece. Without them it is still on the same shelf.
const DESCRIPTIONS = new Set(
  `large medium small big fresh freshly ripe raw cold warm hot boiling extra virgin fine coarse kosher sea table
  salted unsalted chopped minced diced sliced grated shredded crushed cracked peeled melted softened finely thinly
  roughly clove cloves sprig sprigs stalk stalks leaf leaves of a`.split(/\s+/),
);

const stemOf = (word: string) => word.replace(/ies$/, 'y').replace(/e?s$|e$/, '');

/** The same for "2 large eggs, beaten" and "Egg". */
export function foodKey(name: string) {
  const words = foldForSearch(foodOf(name)).split(/[ -]/);
  const telling = words.filter((word) => !DESCRIPTIONS.has(word));
  return (telling.length > 0 ? telling : words).map(stemOf).join(' ');
}

const foodKeyOfRow = new WeakMap<object, string>();

/** The rows of each food, in the order given. */
export function rowsByFood<Row extends { name: string }>(rows: Row[]) {
  const byFood = new Map<string, Row[]>();
  for (const row of rows) {
    const key = foodKeyOfRow.get(row) ?? foodKey(row.name);
    foodKeyOfRow.set(row, key);
    if (!byFood.has(key)) byFood.set(key, []);
    byFood.get(key)?.push(row);
  }
  return byFood;
}

/** Points each new item at the last row of its food, be that in `toBuy` or among the items before it. */
export function placeByFood(toBuy: ShoppingItem[], items: NewItem[]): NewItem[] {
  const listed = rowsByFood(toBuy);
  const lastAdded = new Map<string, string>();
  return items.map((item) => {
    const key = foodKey(item.name);
    const afterId = lastAdded.get(key) ?? listed.get(key)?.at(-1)?.id;
    lastAdded.set(key, item.id);
    return afterId ? { ...item, afterId } : item;
  });
}
