import type { ItemFrequency, RowChanges } from '@shared-recipe-shopping/core';
import { compiledInBatches } from '../../platform/database/compiled-once';
import type { Db } from '../../platform/database/database';
import type { ShoppingTables } from '../../platform/database/tables/shopping';
import type { LockedHousehold } from '../../sync/write';

const COLUMNS = ['nameKey', 'displayName', 'count', 'lastAddedAt'] as const;

export const listFrequencies = (db: Db, householdId: string) =>
  db.selectFrom('itemFrequencies').select(COLUMNS).where('householdId', '=', householdId).execute();

export const frequenciesNamed = (db: Db, householdId: string, nameKeys: string[]) =>
  db
    .selectFrom('itemFrequencies')
    .select(COLUMNS)
    .where('householdId', '=', householdId)
    .where('nameKey', 'in', nameKeys)
    .execute();

const increaseCounts = compiledInBatches((db, rows: ShoppingTables['itemFrequencies'][]) =>
  db
    .insertInto('itemFrequencies')
    .values(
      rows.map(({ householdId, nameKey, displayName, count, lastAddedAt }) => ({
        householdId,
        nameKey,
        displayName,
        count,
        lastAddedAt,
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['householdId', 'nameKey']).doUpdateSet((row) => ({
        count: row('itemFrequencies.count', '+', row.ref('excluded.count')),
        lastAddedAt: row.ref('excluded.lastAddedAt'),
      })),
    )
    .returning(COLUMNS),
);

/** Returns the frequencies as they stand afterwards. */
export const addToFrequencies = (
  { db, household }: LockedHousehold,
  { upserted = [] }: RowChanges<ItemFrequency>,
) =>
  increaseCounts(
    db,
    upserted.map((increase) => ({ ...increase, householdId: household.id })),
  );

/** Stores counts that were lowered. */
export async function saveFrequencies(locked: LockedHousehold, changes: RowChanges<ItemFrequency>) {
  const { upserted = [], removed = [] } = changes;
  const nameKeys = [...removed, ...upserted.map(({ nameKey }) => nameKey)];
  if (nameKeys.length === 0) return;
  await locked.db
    .deleteFrom('itemFrequencies')
    .where('householdId', '=', locked.household.id)
    .where('nameKey', 'in', nameKeys)
    .execute();
  await addToFrequencies(locked, changes);
}
