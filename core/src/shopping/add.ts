import type { NewItem, ShoppingItem } from '../api/shopping';
import type { WriteStamp } from '../api/sync';
import { formatLimit, LIMITS } from '../limits';
import { unitKey } from '../quantities/units';
import { RuleViolation } from '../rule-violation';
import { toNameKey } from '../text';
import { POSITION_STEP } from './order';
import { partsOf, withParts } from './parts';

export interface ListTotals {
  count: number;
  lastPosition: number | null;
}

const mergeKey = (item: ShoppingItem) =>
  item.sourceRecipeId && item.status === 'toBuy'
    ? JSON.stringify([item.sourceRecipeId, item.nameKey, unitKey(item.unit), item.quantity === null])
    : undefined;

const toRow = (item: NewItem, position: number, stamp: WriteStamp): ShoppingItem => ({
  id: item.id,
  householdId: stamp.householdId,
  name: item.name,
  nameKey: toNameKey(item.name),
  quantity: item.quantity ?? null,
  unit: item.unit ?? null,
  sourceRecipeId: item.sourceRecipeId ?? null,
  sourceRecipeTitle: item.sourceRecipeTitle || null,
  status: 'toBuy',
  position,
  addedBy: stamp.userId,
  boughtBy: null,
  boughtAt: null,
  updatedAt: stamp.at,
  parts: [],
});

/**
 * Adds to the end of the list, summing an ingredient into the "To buy" row that its recipe already has.
 * `related` must hold the rows with these ids or source recipes; it may hold the whole list.
 */
export function addItems(
  related: ShoppingItem[],
  totals: ListTotals,
  newItems: NewItem[],
  stamp: WriteStamp,
) {
  const knownIds = new Set(related.flatMap(partsOf).map((part) => part.id));
  const mergeTargets = new Map<string, ShoppingItem>();
  for (const row of related) {
    const key = mergeKey(row);
    // Unticking can leave twins; the upper one is chosen on every device.
    if (key && row.position < (mergeTargets.get(key)?.position ?? Infinity)) mergeTargets.set(key, row);
  }

  const upserted = new Map<string, ShoppingItem>();
  const merged: { id: string; into: string }[] = [];
  const added: NewItem[] = [];
  let { count } = totals;
  let position = totals.lastPosition ?? 0;

  for (const item of newItems) {
    if (knownIds.has(item.id)) continue;
    knownIds.add(item.id);
    added.push(item);

    let row = toRow(item, position + POSITION_STEP, stamp);
    const key = mergeKey(row);
    const target = key && mergeTargets.get(key);
    if (target) {
      row = withParts(target, [...partsOf(target), ...partsOf(row)], stamp);
      merged.push({ id: item.id, into: target.id });
    } else {
      position = row.position;
      if (++count > LIMITS.itemsPerHousehold) {
        throw new RuleViolation(`The list can hold at most ${formatLimit(LIMITS.itemsPerHousehold)} items`);
      }
    }
    if ((row.quantity ?? 0) > LIMITS.listQuantity) {
      throw new RuleViolation(`A quantity on the list can be at most ${formatLimit(LIMITS.listQuantity)}`);
    }
    if (key) mergeTargets.set(key, row);
    upserted.set(row.id, row);
  }
  return { upserted: [...upserted.values()], merged, added };
}
