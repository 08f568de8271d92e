import { savedItemSchema, type SavedItem } from '../api/saved-lists';
import { LIMITS } from '../limits';
import { isHeading } from '../quantities/headings';
import { LINE_BREAK, parseIngredientLines } from '../quantities/lines/parse-line';

export type TypedItem = Omit<SavedItem, 'id'>;

const typedItemSchema = savedItemSchema.omit({ id: true });
const QUOTED_LENGTH = 30;

/** The text as one name, whatever numbers it holds. */
export const asTypedName = (text: string): TypedItem => ({ name: text.trim(), quantity: null, unit: null });

/** An item for each line that was typed or pasted. Of a range it takes the upper end, and headings are left out. */
export function readTypedItems(text: string, locale: string): TypedItem[] {
  if (!text.trim()) return [];
  const isOneLine = !LINE_BREAK.test(text.trim());
  const items = parseIngredientLines(text, locale)
    .filter((row) => !isHeading(row))
    .map(({ name, quantity, quantityMax, unit }) => ({ name, quantity: quantityMax ?? quantity, unit }));
  // A single line is meant as an item, even one that looks like a heading or a bullet.
  return isOneLine && items.length === 0 ? [asTypedName(text)] : items;
}

/** Why these cannot be added, if so. */
export function problemWithTypedItems(items: TypedItem[]) {
  if (items.length === 0) return 'These lines are only headings or bullets';
  if (items.length > LIMITS.itemsPerAdd) return `At most ${LIMITS.itemsPerAdd} items can be added at once`;
  for (const item of items) {
    const message = typedItemSchema.safeParse(item).error?.issues[0]?.message;
    const start = [...item.name].slice(0, QUOTED_LENGTH).join('');
    if (message) return items.length > 1 ? `${message}: see the line with “${start}”` : message;
  }
}
