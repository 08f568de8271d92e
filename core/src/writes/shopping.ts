import { z } from 'zod';
import { idField } from '../api/fields';
import {
  addItemsReplySchema,
  addItemsSchema,
  clearBoughtSchema,
  itemChangesSchema,
  shoppingItemSchema,
  type ShoppingItem,
} from '../api/shopping';
import { addItems, type ListTotals } from '../shopping/add';
import { changeItem } from '../shopping/change';
import { findItem, MAX_PARTS, removeParts, stillBought } from '../shopping/parts';
import { countAdds } from '../shopping/suggestions';
import { countOf } from '../text';
import { defineWrite, refuseAsGone } from './kind';

const ITEMS = '/households/:householdId/items';
const ITEM_GONE = 'That item is no longer on the list';

const seenPartsSchema = z.object({
  parts: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(idField).max(MAX_PARTS))
    .optional()
    .describe('The ids of the adds that the user saw in the row. Only those are taken away.'),
});

const totalsOf = (items: ShoppingItem[]): ListTotals => ({
  count: items.length,
  lastPosition:
    items.length > 0 ? items.reduce((last, item) => Math.max(last, item.position), -Infinity) : null,
});

export const shoppingWrites = {
  addItems: defineWrite({
    queued: addItemsSchema,
    route: {
      method: 'POST',
      path: ITEMS,
      summary: 'Add items',
      body: addItemsSchema,
      reply: addItemsReplySchema,
    },
    request: ({ items }) => ({ body: { items } }),
    describe: ({ items }) => `Adding ${items.length === 1 ? items[0]?.name : countOf(items.length, 'item')}`,
    collections: ['items', 'frequencies'],
    needs: ({ items, frequencies }) => ({ items, totals: totalsOf(items), frequencies, revision: 0 }),
    effect({ items, totals, frequencies, revision }, { body }, stamp) {
      const { upserted, merged, added } = addItems(items, totals, body.items, stamp);
      return {
        changes: { items: { upserted }, frequencies: { upserted: countAdds(frequencies, added, stamp.at) } },
        reply: { revision, items: upserted, merged },
      };
    },
  }),

  changeItem: defineWrite({
    queued: z.object({ itemId: idField, name: z.string(), changes: itemChangesSchema }),
    route: {
      method: 'PATCH',
      path: `${ITEMS}/:itemId`,
      summary: 'Tick, untick, move or edit an item',
      body: itemChangesSchema,
      reply: shoppingItemSchema,
    },
    request: ({ changes }) => ({ body: changes }),
    describe: ({ name, changes: { status } }) =>
      `${status ? { bought: 'Ticking', toBuy: 'Unticking' }[status] : 'Moving'} ${name}`,
    collections: ['items'],
    needs: ({ items }) => items,
    effect(items, { params, body }, stamp) {
      const item = findItem(items, params.itemId) ?? refuseAsGone(ITEM_GONE);
      const upserted = changeItem(items, item, body, stamp);
      return { changes: { items: { upserted } }, reply: findItem(upserted, item.id)! };
    },
  }),

  deleteItem: defineWrite({
    queued: z.object({ itemId: idField, name: z.string(), partIds: z.array(idField) }),
    route: { method: 'DELETE', path: `${ITEMS}/:itemId`, summary: 'Delete an item', query: seenPartsSchema },
    request: ({ partIds }) => ({ query: { parts: partIds.join() } }),
    describe: ({ name }) => `Deleting ${name}`,
    isDelete: true,
    collections: ['items'],
    needs: ({ items }) => items,
    effect(items, { params: { itemId }, query }, stamp) {
      const partIds = query.parts ?? [itemId];
      if (!partIds.some((id) => findItem(items, id))) refuseAsGone(ITEM_GONE);
      const isWholeRow = !query.parts && items.some((row) => row.id === itemId);
      return { changes: { items: isWholeRow ? { removed: [itemId] } : removeParts(items, partIds, stamp) } };
    },
  }),

  clearBought: defineWrite({
    queued: clearBoughtSchema,
    route: {
      method: 'POST',
      path: `${ITEMS}/clear-bought`,
      summary: 'Delete those of these items that are still bought',
      body: clearBoughtSchema,
    },
    request: ({ ids }) => ({ body: { ids } }),
    describe: () => 'Clearing bought items',
    collections: ['items'],
    needs: ({ items }) => items,
    effect: (items, { body }) => ({ changes: { items: { removed: stillBought(items, body.ids) } } }),
  }),
};
