import type { ItemChanges, ShoppingItem } from '../api/shopping';
import type { WriteStamp } from '../api/sync';
import { toNameKey } from '../text';
import { placeAfter } from './order';
import { findItem } from './parts';

/** The rows that change with `item`. `list` is read only for a move. */
export function changeItem(
  list: ShoppingItem[],
  item: ShoppingItem,
  changes: ItemChanges,
  stamp: WriteStamp,
) {
  const { name, quantity, unit, status, position, afterId } = changes;
  const changed: ShoppingItem = {
    ...item,
    ...(name !== undefined && { name, nameKey: toNameKey(name) }),
    ...(quantity !== undefined && { quantity, parts: [] }),
    ...(unit !== undefined && { unit }),
    ...(position !== undefined && { position }),
    ...(status === 'bought' && { status, boughtBy: stamp.userId, boughtAt: stamp.at }),
    ...(status === 'toBuy' && { status, boughtBy: null, boughtAt: null }),
    updatedAt: stamp.at,
  };
  const anchorId = afterId ? findItem(list, afterId)?.id : afterId;
  return anchorId === undefined || anchorId === item.id ? [changed] : placeAfter(list, changed, anchorId);
}
