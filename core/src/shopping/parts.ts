import type { ItemPart, ShoppingItem } from '../api/shopping';
import type { WriteStamp } from '../api/sync';

export const MAX_PARTS = 100;

/** The adds that a row stands for. One that never merged stands for itself. */
export const partsOf = (item: ShoppingItem): ItemPart[] =>
  item.parts.length > 0 ? item.parts : [{ id: item.id, quantity: item.quantity }];

/** Finds a row by its own id, or by the id of an add that was merged into it. */
export const findItem = (items: ShoppingItem[], id: string) =>
  items.find((item) => item.id === id) ?? items.find((item) => item.parts.some((part) => part.id === id));

const total = (parts: ItemPart[]) =>
  parts.reduce<number | null>((sum, { quantity }) => (quantity === null ? sum : (sum ?? 0) + quantity), null);

export function withParts(item: ShoppingItem, parts: ItemPart[], stamp: WriteStamp): ShoppingItem {
  // The oldest parts fold into one, which keeps the row small.
  const oldest = parts.slice(0, Math.max(1, parts.length - MAX_PARTS + 1));
  const kept = [{ id: oldest[0]?.id ?? item.id, quantity: total(oldest) }, ...parts.slice(oldest.length)];
  return { ...item, parts: kept, quantity: total(kept), updatedAt: stamp.at };
}

/** Takes away the named adds. What others added to a row in the meantime stays. */
export function removeParts(items: ShoppingItem[], partIds: string[], stamp: WriteStamp) {
  const doomed = new Set(partIds);
  const upserted: ShoppingItem[] = [];
  const removed: string[] = [];
  for (const item of items) {
    const parts = partsOf(item);
    const kept = parts.filter((part) => !doomed.has(part.id));
    if (kept.length === 0) removed.push(item.id);
    else if (kept.length < parts.length) upserted.push(withParts(item, kept, stamp));
  }
  return { upserted, removed };
}

/** Of the rows that the user saw, those that are still bought. */
export function stillBought(items: ShoppingItem[], seenIds: string[]) {
  const seen = new Set(seenIds);
  return items
    .filter(
      (item) =>
        item.status === 'bought' && (seen.has(item.id) || item.parts.some((part) => seen.has(part.id))),
    )
    .map((item) => item.id);
}
