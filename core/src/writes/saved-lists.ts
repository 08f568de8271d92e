import { z } from 'zod';
import { idField } from '../api/fields';
import {
  newSavedListSchema,
  SAVED_LIST_FULL,
  savedItemChangesSchema,
  savedItemSchema,
  savedListNameSchema,
  savedListSchema,
  type SavedList,
} from '../api/saved-lists';
import type { WriteStamp } from '../api/sync';
import { LIMITS } from '../limits';
import { RuleViolation } from '../rule-violation';
import { defineWrite, Refusal, refuseAsGone, type HeldRows } from './kind';

const LISTS = '/households/:householdId/saved-lists';
const LIST = `${LISTS}/:listId` as const;
const reply = savedListSchema;

/** `name` is the list's. */
const onList = z.object({ listId: idField, name: z.string() });

const ofOneList = {
  collections: ['savedLists' as const],
  needs: ({ savedLists }: HeldRows, { listId }: { listId: string }) =>
    savedLists.find(({ id }) => id === listId),
};

const describeChange = ({ name }: { name: string }) => `Changing the list ${name}`;

const requireList = (list: SavedList | undefined) => list ?? refuseAsGone('That saved list has been deleted');

function requireItemIn(found: SavedList | undefined, itemId: string) {
  const list = requireList(found);
  if (!list.items.some(({ id }) => id === itemId)) refuseAsGone('That item is no longer on the saved list');
  return list;
}

function saved(fields: Omit<SavedList, 'householdId' | 'updatedAt'>, { householdId, at }: WriteStamp) {
  const list = { ...fields, householdId, updatedAt: at };
  return { changes: { savedLists: { upserted: [list] } }, reply: list };
}

export const savedListWrites = {
  createSavedList: defineWrite({
    queued: onList.extend({ items: z.array(savedItemSchema).optional() }),
    route: { method: 'POST', path: LISTS, summary: 'Create a saved list', body: newSavedListSchema, reply },
    request: ({ listId, name, items }) => ({ body: { id: listId, name, items } }),
    describe: ({ name }) => `Creating the list ${name}`,
    ...ofOneList,
    effect(taken, { body }, stamp) {
      if (taken) throw new Refusal(409, 'id_taken', 'A saved list with this id exists already');
      return saved(body, stamp);
    },
  }),

  renameSavedList: defineWrite({
    queued: onList.extend({ newName: z.string() }),
    route: { method: 'PATCH', path: LIST, summary: 'Rename a saved list', body: savedListNameSchema, reply },
    request: ({ newName }) => ({ body: { name: newName } }),
    describe: describeChange,
    ...ofOneList,
    effect: (list, { body }, stamp) => saved({ ...requireList(list), name: body.name }, stamp),
  }),

  deleteSavedList: defineWrite({
    queued: onList,
    route: { method: 'DELETE', path: LIST, summary: 'Delete a saved list' },
    request: () => ({}),
    describe: ({ name }) => `Deleting the list ${name}`,
    isDelete: true,
    ...ofOneList,
    effect: (list) => ({ changes: { savedLists: { removed: [requireList(list).id] } } }),
  }),

  addSavedItem: defineWrite({
    queued: onList.extend({ item: savedItemSchema }),
    route: {
      method: 'POST',
      path: `${LIST}/items`,
      summary: 'Add an item to a saved list',
      body: savedItemSchema,
      reply,
    },
    request: ({ item }) => ({ body: item }),
    describe: ({ name, item }) => `Adding ${item.name} to ${name}`,
    ...ofOneList,
    effect(found, { body: item }, stamp) {
      const list = requireList(found);
      if (list.items.some(({ id }) => id === item.id)) return saved(list, stamp);
      if (list.items.length >= LIMITS.itemsPerSavedList) throw new RuleViolation(SAVED_LIST_FULL);
      return saved({ ...list, items: [...list.items, item] }, stamp);
    },
  }),

  changeSavedItem: defineWrite({
    queued: onList.extend({ itemId: idField, changes: savedItemChangesSchema }),
    route: {
      method: 'PATCH',
      path: `${LIST}/items/:itemId`,
      summary: "Change a saved list's item",
      body: savedItemChangesSchema,
      reply,
    },
    request: ({ changes }) => ({ body: changes }),
    describe: describeChange,
    ...ofOneList,
    effect(found, { params: { itemId }, body }, stamp) {
      const list = requireItemIn(found, itemId);
      const items = list.items.map((item) => (item.id === itemId ? { ...item, ...body } : item));
      return saved({ ...list, items }, stamp);
    },
  }),

  removeSavedItem: defineWrite({
    queued: onList.extend({ itemId: idField }),
    route: { method: 'DELETE', path: `${LIST}/items/:itemId`, summary: "Delete a saved list's item", reply },
    request: () => ({}),
    describe: describeChange,
    isDelete: true,
    ...ofOneList,
    effect(found, { params: { itemId } }, stamp) {
      const list = requireItemIn(found, itemId);
      return saved({ ...list, items: list.items.filter(({ id }) => id !== itemId) }, stamp);
    },
  }),
};
