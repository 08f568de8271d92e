import type { RestoredItem, SeenItem, ShoppingItem } from '../api/shopping';
import type { WriteStamp } from '../api/sync';
import { checkListSize, toRow, type ListTotals } from './add';
import { namedAfterFirstPart, partsOf, removeParts, withParts } from './parts';
import { compareToSeen, describeChange, holdsUnseenQuote, keepingReplaced } from './seen';

/**
 * Takes away the adds that were seen, except where someone has ticked, unticked or edited them since.
 * `lost` tells the author about those. `list` must hold the rows with these adds.
 */
export function removeSeen(list: ShoppingItem[], seenItems: SeenItem[], stamp: WriteStamp) {
  const seenByPart = new Map(seenItems.flatMap((seen) => seen.parts.map((part) => [part.id, seen] as const)));
  const doomed: string[] = [];
  const stayed = new Map<SeenItem, ShoppingItem>();
  for (const row of list) {
    const ids = partsOf(row).map((part) => part.id);
    for (const seen of new Set(ids.flatMap((id) => seenByPart.get(id) ?? []))) {
      const takesQuote = holdsUnseenQuote(row, seen) && ids.every((id) => seenByPart.has(id));
      if (row.status !== seen.status || compareToSeen(row, seen) !== 'same' || takesQuote)
        stayed.set(seen, row);
      else doomed.push(...ids.filter((id) => seenByPart.get(id) === seen));
    }
  }
  const lost = [...stayed].map(([seen, row]) => ({
    message: `${seen.name} was not deleted. ${describeChange(row, seen)}`,
  }));
  return { ...removeParts(list, doomed, stamp), lost };
}

const pastOf = ({ addedBy, status, boughtBy, boughtAt }: RestoredItem, { userId, at }: WriteStamp) =>
  status === 'bought'
    ? { addedBy, status, boughtBy: boughtBy ?? userId, boughtAt: boughtAt ?? at }
    : { addedBy };

/**
 * Puts deleted rows back as they were, less the adds that are on the list after all.
 * `list` must hold the rows that have one of these adds or its id.
 */
export function restoreItems(
  list: ShoppingItem[],
  totals: ListTotals,
  items: RestoredItem[],
  stamp: WriteStamp,
) {
  const rows = new Map(list.map((row) => [row.id, row]));
  const listed = new Set(list.flatMap(partsOf).map((part) => part.id));
  const upserted: ShoppingItem[] = [];
  let { count } = totals;

  for (const item of items) {
    const missing = partsOf(item).filter((part) => !listed.has(part.id));
    if (missing.length === 0) continue;
    checkListSize(++count);
    for (const part of missing) listed.add(part.id);

    const row = keepingReplaced(
      { ...toRow(item, item.position, stamp), ...pastOf(item, stamp) },
      item.replaced ?? [],
    );
    const whole = missing.length === partsOf(item).length && missing.some((part) => part.id === item.id);
    const restored = whole
      ? withParts(row, missing, stamp, item.quantity)
      : namedAfterFirstPart(row, missing, stamp);
    // What others had summed with one of these adds stayed behind under its id, and must give that up.
    for (const leftBehind of missing.flatMap((part) => rows.get(part.id) ?? []))
      upserted.push(namedAfterFirstPart(leftBehind, partsOf(leftBehind), stamp));
    upserted.push(restored);
  }
  return { upserted };
}
