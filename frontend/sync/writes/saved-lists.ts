import { editSavedList, type SavedListEdit } from '@shared-recipe-shopping/core';
import type { WriteKinds } from './kind';

export type SavedListWrite =
  | { type: 'createSavedList'; listId: string; name: string }
  | { type: 'editSavedList'; listId: string; name: string; edit: SavedListEdit }
  | { type: 'deleteSavedList'; listId: string; name: string };

function requestFor(edit: SavedListEdit, url: string) {
  switch (edit.type) {
    case 'rename':
      return { method: 'PATCH', url, data: { name: edit.name } };
    case 'addItem':
      return { method: 'POST', url: `${url}/items`, data: edit.item };
    case 'changeItem':
      return { method: 'PATCH', url: `${url}/items/${edit.itemId}`, data: edit.changes };
    case 'removeItem':
      return { method: 'DELETE', url: `${url}/items/${edit.itemId}` };
  }
}

export const savedListWrites: WriteKinds<SavedListWrite> = {
  createSavedList: {
    request: ({ listId, name }, path) => ({
      method: 'POST',
      url: `${path}/saved-lists`,
      data: { id: listId, name },
    }),
    describe: ({ name }) => `Creating the list ${name}`,
    apply: {
      savedLists: (_rows, { listId, name }, { householdId, at }) => ({
        upserted: [{ id: listId, householdId, name, items: [], updatedAt: at }],
      }),
    },
  },
  editSavedList: {
    request: ({ listId, edit }, path) => requestFor(edit, `${path}/saved-lists/${listId}`),
    describe: ({ name, edit }) =>
      edit.type === 'addItem' ? `Adding ${edit.item.name} to ${name}` : `Changing the list ${name}`,
    apply: {
      savedLists: (rows, { listId, edit }, stamp) => ({
        upserted: rows.filter((list) => list.id === listId).map((list) => editSavedList(list, edit, stamp)),
      }),
    },
    isDelete: ({ edit }) => edit.type === 'removeItem',
  },
  deleteSavedList: {
    request: ({ listId }, path) => ({ method: 'DELETE', url: `${path}/saved-lists/${listId}` }),
    describe: ({ name }) => `Deleting the list ${name}`,
    apply: { savedLists: (_rows, { listId }) => ({ removed: [listId] }) },
    isDelete: () => true,
  },
};
