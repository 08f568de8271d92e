import {
  editSavedList,
  idField,
  newSavedListSchema,
  savedItemChangesSchema,
  savedItemSchema,
  savedListNameSchema,
  savedListSchema,
  type SavedList,
  type SavedListEdit,
} from '@shared-recipe-shopping/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context';
import { householdParams } from '../../platform/access/household-params';
import { noContent, type Api } from '../../platform/http/api';
import { ApiError, notFound } from '../../platform/http/errors';
import { collectionRoute } from '../../sync/collection-route';
import { writeToHousehold, type Write } from '../../sync/write';
import { deleteSavedList, findSavedList, listSavedLists, saveSavedList } from './queries';

const LISTS = '/households/:householdId/saved-lists';
const params = householdParams.extend({ listId: idField });
const itemParams = params.extend({ itemId: idField });
const response = { 200: savedListSchema };

async function requireList({ db, household }: Write, listId: string) {
  const list = await findSavedList(db, household.id, listId);
  if (!list) throw notFound('That saved list has been deleted');
  return list;
}

async function saved({ db }: Write, list: SavedList) {
  await saveSavedList(db, list);
  return { changes: { savedLists: { upserted: [list] } }, reply: list };
}

export function savedListRoutes(api: Api, context: Context) {
  const applyEdit = (
    request: FastifyRequest & { params: { listId: string } },
    reply: FastifyReply,
    edit: SavedListEdit,
  ) =>
    writeToHousehold(context, request, reply, async (write) => {
      const list = await requireList(write, request.params.listId);
      if ('itemId' in edit && !list.items.some((item) => item.id === edit.itemId)) {
        throw notFound('That item is no longer on the saved list');
      }
      return saved(write, editSavedList(list, edit, write.stamp));
    });

  collectionRoute(api, context, {
    name: 'savedLists',
    summary: 'Read the saved lists',
    rowSchema: savedListSchema,
    load: listSavedLists,
  });

  api.post(
    LISTS,
    {
      schema: { summary: 'Create a saved list', params: householdParams, body: newSavedListSchema, response },
    },
    (request, reply) =>
      writeToHousehold(context, request, reply, async (write) => {
        const { householdId, at } = write.stamp;
        if (await findSavedList(write.db, householdId, request.body.id)) {
          throw new ApiError(409, 'id_taken', 'A saved list with this id exists already');
        }
        return saved(write, { ...request.body, householdId, updatedAt: at });
      }),
  );

  api.patch(
    `${LISTS}/:listId`,
    { schema: { summary: 'Rename a saved list', params, body: savedListNameSchema, response } },
    (request, reply) => applyEdit(request, reply, { type: 'rename', name: request.body.name }),
  );

  api.delete(
    `${LISTS}/:listId`,
    { schema: { summary: 'Delete a saved list', params, response: noContent } },
    (request, reply) =>
      writeToHousehold(context, request, reply, async (write) => {
        const list = await requireList(write, request.params.listId);
        await deleteSavedList(write.db, list);
        return { changes: { savedLists: { removed: [list.id] } } };
      }),
  );

  api.post(
    `${LISTS}/:listId/items`,
    { schema: { summary: 'Add an item to a saved list', params, body: savedItemSchema, response } },
    (request, reply) => applyEdit(request, reply, { type: 'addItem', item: request.body }),
  );

  api.patch(
    `${LISTS}/:listId/items/:itemId`,
    {
      schema: {
        summary: "Change a saved list's item",
        params: itemParams,
        body: savedItemChangesSchema,
        response,
      },
    },
    (request, reply) =>
      applyEdit(request, reply, { type: 'changeItem', itemId: request.params.itemId, changes: request.body }),
  );

  api.delete(
    `${LISTS}/:listId/items/:itemId`,
    { schema: { summary: "Delete a saved list's item", params: itemParams, response } },
    (request, reply) => applyEdit(request, reply, { type: 'removeItem', itemId: request.params.itemId }),
  );
}
