import type { NewItem, ShoppingItem } from '../api/shopping';
import { foodOf } from '../quantities/show-ingredient';
import { foldForSearch } from '../text';

// English words for a food's size, grade or piece. Without them it is still on the same shelf.
const DESCRIPTIONS = new Set(
  `large medium small big fresh freshly ripe raw cold warm hot boiling extra virgin fine coarse kosher sea table
  salted unsalted chopped minced diced sliced grated shredded crushed cracked peeled melted softened finely thinly
  roughly ground soft lukewarm clove cloves sprig sprigs stalk stalks leaf leaves of a`.split(/\s+/),
);

const stemOf = (word: string) => word.replace(/ies$/, 'y').replace(/e?s$|e$/, '');

const wordsOf = (text: string) =>
  foldForSearch(text)
    .split(/[\s\p{P}]+/u)
    .filter(Boolean);

/** The same for "large eggs, beaten" and "Egg". */
export function foodKey(name: string) {
  const words = wordsOf(foodOf(name));
  const telling = words.filter((word) => !DESCRIPTIONS.has(word));
  return (telling.length > 0 ? telling : words).map(stemOf).join(' ');
}

const stemsOfRow = new WeakMap<object, Set<string>>();

function stemsOf(row: { name: string }) {
  const stems = stemsOfRow.get(row) ?? new Set(wordsOf(row.name).map(stemOf));
  stemsOfRow.set(row, stems);
  return stems;
}

/** The rows with the same food as this name. Telling food from note is slow, so only rows with all its words are read. */
export function rowsOfFood<Row extends { name: string }>(rows: Row[], name: string) {
  const key = foodKey(name);
  const stems = key.split(' ');
  return rows.filter((row) => stems.every((stem) => stemsOf(row).has(stem)) && foodKey(row.name) === key);
}

/** Points each new item at the last row of its food, be that in `toBuy` or among the items before it. */
export function placeByFood(toBuy: ShoppingItem[], items: NewItem[]): NewItem[] {
  const lastAdded = new Map<string, string>();
  return items.map((item) => {
    const key = foodKey(item.name);
    const afterId = lastAdded.get(key) ?? rowsOfFood(toBuy, item.name).at(-1)?.id;
    lastAdded.set(key, item.id);
    return afterId ? { ...item, afterId } : item;
  });
}
