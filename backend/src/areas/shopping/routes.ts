import {
  addItems,
  addItemsReplySchema,
  addItemsSchema,
  changeItem,
  clearBoughtSchema,
  findItem,
  idField,
  itemChangesSchema,
  itemFrequencySchema,
  MAX_PARTS,
  removeParts,
  shoppingItemSchema,
  stillBought,
  type RowChanges,
  type ShoppingItem,
} from '@shared-recipe-shopping/core';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { householdParams as params } from '../../platform/access/household-params';
import { noContent, type Api } from '../../platform/http/api';
import { notFound } from '../../platform/http/errors';
import { collectionRoute } from '../../sync/collection-route';
import { nextRevision } from '../../sync/revisions';
import { writeToHousehold, type Write } from '../../sync/write';
import { listFrequencies, recordAdds } from './frequency-queries';
import {
  itemsAnswering,
  itemsAround,
  itemsRelatedTo,
  listBoughtItems,
  listItems,
  listTotals,
  saveItems,
} from './item-queries';

const ITEMS = '/households/:householdId/items';
const itemParams = params.extend({ itemId: idField });
const seenParts = z.object({
  parts: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(idField).max(MAX_PARTS))
    .optional()
    .describe('The ids of the adds that the user saw in the row. Only those are taken away.'),
});

const itemGone = () => notFound('That item is no longer on the list');

async function saved({ db, household }: Write, items: RowChanges<ShoppingItem>) {
  await saveItems(db, household.id, items);
  return { items };
}

export function shoppingRoutes(api: Api, context: Context) {
  collectionRoute(api, context, {
    name: 'items',
    summary: 'Read the shopping list',
    rowSchema: shoppingItemSchema,
    load: listItems,
  });
  collectionRoute(api, context, {
    name: 'frequencies',
    summary: 'Read how often each name was added',
    rowSchema: itemFrequencySchema,
    load: listFrequencies,
  });

  api.post(
    ITEMS,
    {
      schema: { summary: 'Add items', params, body: addItemsSchema, response: { 200: addItemsReplySchema } },
    },
    (request, reply) =>
      writeToHousehold(context, request, reply, async (write) => {
        const { db, household, stamp } = write;
        const { items } = request.body;
        const related = await itemsRelatedTo(db, household.id, items);
        const { upserted, merged, added } = addItems(
          related,
          await listTotals(db, household.id),
          items,
          stamp,
        );
        return {
          changes: {
            ...(await saved(write, { upserted })),
            frequencies: { upserted: await recordAdds(db, added, stamp) },
          },
          reply: { revision: nextRevision(household), items: upserted, merged },
        };
      }),
  );

  api.patch(
    `${ITEMS}/:itemId`,
    {
      schema: {
        summary: 'Tick, untick, move or edit an item',
        params: itemParams,
        body: itemChangesSchema,
        response: { 200: shoppingItemSchema },
      },
    },
    (request, reply) =>
      writeToHousehold(context, request, reply, async (write) => {
        const { db, household, stamp } = write;
        const { itemId } = request.params;
        const { afterId } = request.body;
        const item = findItem(await itemsAnswering(db, household.id, [itemId]), itemId);
        if (!item) throw itemGone();
        const neighbours = afterId === undefined ? [] : await itemsAround(db, item, afterId);
        let upserted = changeItem(neighbours, item, request.body, stamp);
        // The neighbours had to make room, so every row must be numbered anew.
        if (upserted.length > 1)
          upserted = changeItem(await listItems(db, household.id), item, request.body, stamp);
        return { changes: await saved(write, { upserted }), reply: findItem(upserted, item.id) };
      }),
  );

  api.delete(
    `${ITEMS}/:itemId`,
    {
      schema: { summary: 'Delete an item', params: itemParams, querystring: seenParts, response: noContent },
    },
    (request, reply) =>
      writeToHousehold(context, request, reply, async (write) => {
        const { itemId } = request.params;
        const partIds = request.query.parts ?? [itemId];
        const rows = await itemsAnswering(write.db, write.household.id, partIds);
        if (!partIds.some((id) => findItem(rows, id))) throw itemGone();
        const wholeRow = !request.query.parts && rows.some((row) => row.id === itemId);
        return {
          changes: await saved(
            write,
            wholeRow ? { removed: [itemId] } : removeParts(rows, partIds, write.stamp),
          ),
        };
      }),
  );

  api.post(
    `${ITEMS}/clear-bought`,
    {
      schema: {
        summary: 'Delete those of these items that are still bought',
        params,
        body: clearBoughtSchema,
        response: noContent,
      },
    },
    (request, reply) =>
      writeToHousehold(context, request, reply, async (write) => {
        const removed = stillBought(await listBoughtItems(write.db, write.household.id), request.body.ids);
        return { changes: await saved(write, { removed }) };
      }),
  );
}
