import {
  addItems,
  changeItem,
  countAdds,
  countOf,
  findItem,
  removeParts,
  stillBought,
  type ItemChanges,
  type NewItem,
  type ShoppingItem,
} from '@shared-recipe-shopping/core';
import type { WriteKinds } from './kind';

export type ShoppingWrite =
  | { type: 'addItems'; items: NewItem[] }
  | { type: 'changeItem'; itemId: string; name: string; changes: ItemChanges }
  | { type: 'deleteItem'; itemId: string; name: string; partIds: string[] }
  | { type: 'clearBought'; ids: string[] };

const totalsOf = (items: ShoppingItem[]) => ({
  count: items.length,
  lastPosition:
    items.length > 0 ? items.reduce((last, item) => Math.max(last, item.position), -Infinity) : null,
});

export const shoppingWrites: WriteKinds<ShoppingWrite> = {
  addItems: {
    request: ({ items }, path) => ({ method: 'POST', url: `${path}/items`, data: { items } }),
    describe: ({ items }) => `Adding ${items.length === 1 ? items[0]?.name : countOf(items.length, 'item')}`,
    apply: {
      items: (rows, { items }, stamp) => addItems(rows, totalsOf(rows), items, stamp),
      frequencies: (rows, { items }, { at }) => ({ upserted: countAdds(rows, items, at) }),
    },
  },
  changeItem: {
    request: ({ itemId, changes }, path) => ({
      method: 'PATCH',
      url: `${path}/items/${itemId}`,
      data: changes,
    }),
    describe: ({ name, changes: { status } }) =>
      `${status ? { bought: 'Ticking', toBuy: 'Unticking' }[status] : 'Moving'} ${name}`,
    apply: {
      items(rows, { itemId, changes }, stamp) {
        const item = findItem(rows, itemId);
        return { upserted: item && changeItem(rows, item, changes, stamp) };
      },
    },
  },
  deleteItem: {
    request: ({ itemId, partIds }, path) => ({
      method: 'DELETE',
      url: `${path}/items/${itemId}`,
      params: { parts: partIds.join() },
    }),
    describe: ({ name }) => `Deleting ${name}`,
    apply: { items: (rows, { partIds }, stamp) => removeParts(rows, partIds, stamp) },
    isDelete: () => true,
  },
  clearBought: {
    request: ({ ids }, path) => ({ method: 'POST', url: `${path}/items/clear-bought`, data: { ids } }),
    describe: () => 'Clearing bought items',
    apply: { items: (rows, { ids }) => ({ removed: stillBought(rows, ids) }) },
  },
};
