import {
  changeItem,
  findItem,
  itemFrequencySchema,
  partsOf,
  shoppingItemSchema,
  suggestionKey,
  type WriteEffect,
} from '@shared-recipe-shopping/core';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { collectionRoute } from '../../sync/collection-route';
import { nextRevision } from '../../sync/revisions';
import type { LockedHousehold } from '../../sync/write';
import { writeRoute } from '../../sync/write-route';
import { frequenciesNamed, FREQUENCY_ROWS, saveFrequencies } from './frequency-queries';
import {
  ITEM_ROWS,
  itemsAnswering,
  itemsAround,
  itemsRelatedTo,
  listBoughtItems,
  listItems,
  listTotals,
  saveItems,
} from './item-queries';

const save = (locked: LockedHousehold, { changes }: WriteEffect<'items'>) => saveItems(locked, changes.items);

const idsOf = (parts: { id: string }[]) => parts.map(({ id }) => id);

export function shoppingRoutes(api: Api, context: Context) {
  collectionRoute(api, context, {
    name: 'items',
    summary: 'Read the shopping list',
    rowSchema: shoppingItemSchema,
    loadInOrder: listItems,
    source: ITEM_ROWS,
  });
  collectionRoute(api, context, {
    name: 'frequencies',
    summary: 'Read how often each name was added',
    rowSchema: itemFrequencySchema,
    source: FREQUENCY_ROWS,
  });

  writeRoute(api, context, 'addItems', {
    async load(locked, { body }) {
      const { db, household } = locked;
      const [items, totals, frequencies] = await Promise.all([
        itemsRelatedTo(db, household.id, body.items),
        listTotals(locked, body.items.length),
        frequenciesNamed(db, household.id, body.items.map(suggestionKey)),
      ]);
      return { items, totals, frequencies, revision: nextRevision(household) };
    },
    async save(locked, effect) {
      await save(locked, effect);
      await saveFrequencies(locked, effect.changes.frequencies);
    },
  });

  writeRoute(api, context, 'changeItem', {
    async load({ db, household, stamp }, { params: { itemId }, body }) {
      if (body.seen) return itemsAnswering(db, household.id, idsOf(body.seen.parts));
      const item = findItem(await itemsAnswering(db, household.id, [itemId]), itemId);
      if (!item) return [];
      if (body.afterId === undefined) return [item];
      const neighbours = await itemsAround(db, item, body.afterId);
      // When the neighbours have to make room, every row is numbered anew.
      const [above, below] = neighbours;
      const isTied = below !== undefined && above?.position === below.position;
      const isCrowded = isTied || changeItem(neighbours, item, body, stamp).length > 1;
      return isCrowded ? listItems(db, household.id) : [item, ...neighbours];
    },
    save,
  });

  writeRoute(api, context, 'removeItems', {
    load: ({ db, household }, { body }) =>
      itemsAnswering(db, household.id, idsOf(body.seen.flatMap((seen) => seen.parts))),
    save,
  });

  writeRoute(api, context, 'restoreItems', {
    load: async (locked, { body }) => ({
      items: await itemsAnswering(locked.db, locked.household.id, idsOf(body.items.flatMap(partsOf))),
      totals: await listTotals(locked, body.items.length),
    }),
    save,
  });

  writeRoute(api, context, 'uncountNames', {
    load: ({ db, household }, { body }) =>
      frequenciesNamed(
        db,
        household.id,
        body.names.map(({ nameKey }) => nameKey),
      ),
    save: (locked, { changes }) => saveFrequencies(locked, changes.frequencies),
  });

  writeRoute(api, context, 'deleteItem', {
    load: ({ db, household }, { params, query }) =>
      itemsAnswering(db, household.id, query.parts ?? [params.itemId]),
    save,
  });

  writeRoute(api, context, 'clearBought', {
    load: ({ db, household }) => listBoughtItems(db, household.id),
    save,
  });
}
