import type { SavedList } from '@shared-recipe-shopping/core';
import type { Db } from '../../platform/database/database';
import type { SavedListTables } from '../../platform/database/tables/saved-lists';

const toSavedList = (row: SavedListTables['savedLists']): SavedList => ({
  ...row,
  items: JSON.parse(row.items),
});

const listsOf = (db: Db, householdId: string) =>
  db.selectFrom('savedLists').selectAll().where('householdId', '=', householdId);

export const listSavedLists = async (db: Db, householdId: string) =>
  (await listsOf(db, householdId).execute()).map(toSavedList);

export async function findSavedList(db: Db, householdId: string, id: string) {
  const row = await listsOf(db, householdId).where('id', '=', id).executeTakeFirst();
  return row && toSavedList(row);
}

export async function saveSavedList(db: Db, list: SavedList) {
  const row = { ...list, items: JSON.stringify(list.items) };
  await db
    .insertInto('savedLists')
    .values(row)
    .onConflict((conflict) => conflict.columns(['householdId', 'id']).doUpdateSet(row))
    .execute();
}

export async function deleteSavedList(db: Db, { householdId, id }: SavedList) {
  await db.deleteFrom('savedLists').where('householdId', '=', householdId).where('id', '=', id).execute();
}
