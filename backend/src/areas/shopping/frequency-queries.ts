import type { ItemFrequency, RowChanges } from '@shared-recipe-shopping/core';
import { compiledForOneRow } from '../../platform/database/compiled-once';
import type { Db } from '../../platform/database/database';
import type { ShoppingTables } from '../../platform/database/tables/shopping';
import { rowSource } from '../../sync/changed-rows';
import { nextRevision } from '../../sync/revisions';
import type { LockedHousehold } from '../../sync/write';

const COLUMNS = ['nameKey', 'displayName', 'count', 'lastAddedAt'] as const;

export const FREQUENCY_ROWS = rowSource({
  table: 'itemFrequencies',
  key: 'nameKey',
  large: 'displayName',
  toJson: (row) => JSON.stringify(row, [...COLUMNS]),
});

export const oldestFrequencies = (db: Db, householdId: string, count: number) =>
  db
    .selectFrom('itemFrequencies')
    .select(COLUMNS)
    .where('householdId', '=', householdId)
    .orderBy('lastAddedAt')
    .limit(count)
    .execute();

export const frequenciesNamed = (db: Db, householdId: string, nameKeys: string[]) =>
  db
    .selectFrom('itemFrequencies')
    .select(COLUMNS)
    .where('householdId', '=', householdId)
    .where('nameKey', 'in', nameKeys)
    .execute();

const increaseCounts = compiledForOneRow((db, rows: ShoppingTables['itemFrequencies'][]) =>
  db
    .insertInto('itemFrequencies')
    .values(
      rows.map(({ householdId, nameKey, displayName, count, lastAddedAt, revision }) => ({
        householdId,
        nameKey,
        displayName,
        count,
        lastAddedAt,
        revision,
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['householdId', 'nameKey']).doUpdateSet((row) => ({
        count: row('itemFrequencies.count', '+', row.ref('excluded.count')),
        lastAddedAt: row.ref('excluded.lastAddedAt'),
        revision: row.ref('excluded.revision'),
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
    upserted.map((increase) => ({
      ...increase,
      householdId: household.id,
      revision: nextRevision(household),
    })),
  );

export async function deleteFrequencies(db: Db, householdId: string, nameKeys: string[]) {
  await db
    .deleteFrom('itemFrequencies')
    .where('householdId', '=', householdId)
    .where('nameKey', 'in', nameKeys)
    .execute();
}

/** Stores counts that were lowered. */
export async function saveFrequencies(locked: LockedHousehold, changes: RowChanges<ItemFrequency>) {
  const { upserted = [], removed = [] } = changes;
  const nameKeys = [...removed, ...upserted.map(({ nameKey }) => nameKey)];
  if (nameKeys.length === 0) return;
  await deleteFrequencies(locked.db, locked.household.id, nameKeys);
  await addToFrequencies(locked, changes);
}
