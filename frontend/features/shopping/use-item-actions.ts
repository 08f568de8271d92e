import {
  countOf,
  foodOf,
  positionBetween,
  ROWS_PER_WRITE,
  seenOf,
  type ItemChanges,
  type ShoppingItem,
} from '@shared-recipe-shopping/core';
import { selectionAsync } from 'expo-haptics';
import chunk from 'lodash/chunk';
import { useSubmit } from '@/sync/hooks';
import { showToast } from '@/ui/Toast';

/** Each takes the row as the user saw it, and changes nothing else. */
export function useItemActions() {
  const submit = useSubmit();
  const change = ({ id, name }: ShoppingItem, changes: ItemChanges) =>
    submit({ type: 'changeItem', itemId: id, name, changes });

  function putBack(rows: ShoppingItem[]) {
    for (const items of chunk(rows, ROWS_PER_WRITE)) {
      const problem = submit({ type: 'restoreItems', items });
      if (problem) return showToast(problem);
    }
  }

  function removeAll(rows: ShoppingItem[], message: string) {
    for (const seen of chunk(rows.map(seenOf), ROWS_PER_WRITE)) submit({ type: 'removeItems', seen });
    showToast(message, { undo: () => putBack(rows) });
  }

  return {
    toggle(item: ShoppingItem) {
      const seen = seenOf(item);
      const status = item.status === 'bought' ? 'toBuy' : 'bought';
      const before = {
        status: item.status,
        boughtBy: item.boughtBy ?? undefined,
        boughtAt: item.boughtAt ?? undefined,
      };
      change(item, { status, seen });
      showToast(`${status === 'bought' ? 'Ticked' : 'Unticked'} ${foodOf(item.name)}`, {
        undo: () => change(item, { ...before, seen: { ...seen, status } }),
      });
      selectionAsync().catch(() => {});
    },
    edit: (item: ShoppingItem, changes: ItemChanges) => change(item, { ...changes, seen: seenOf(item) }),
    settle: (item: ShoppingItem) => change(item, { settled: item.replaced }),
    remove: (item: ShoppingItem) => removeAll([item], `Deleted ${foodOf(item.name)}`),
    clear: (items: ShoppingItem[]) => removeAll(items, `Cleared ${countOf(items.length, 'item')}`),
    move(item: ShoppingItem, reordered: ShoppingItem[]) {
      const index = reordered.indexOf(item);
      const [above, below] = [reordered[index - 1], reordered[index + 1]];
      change(item, { afterId: above?.id ?? null, position: positionBetween(above, below) });
    },
  };
}
