import { countAdds, type ItemFrequency, type NewItem, type WriteStamp } from '@shared-recipe-shopping/core';
import { compiledOnce } from '../database/compiled-once';
import type { Db } from '../database/database';
import type { ShoppingTables } from './tables';

const COLUMNS = ['nameKey', 'displayName', 'count', 'lastAddedAt'] as const;

export const listFrequencies = (db: Db, householdId: string) =>
  db.selectFrom('itemFrequencies').select(COLUMNS).where('householdId', '=', householdId).execute();

const addToFrequency = compiledOnce(
  (db, { householdId, nameKey, displayName, count, lastAddedAt }: ShoppingTables['itemFrequencies']) =>
    db
      .insertInto('itemFrequencies')
      .values({ householdId, nameKey, displayName, count, lastAddedAt })
      .onConflict((conflict) =>
        conflict
          .columns(['householdId', 'nameKey'])
          .doUpdateSet((row) => ({ count: row('itemFrequencies.count', '+', count), lastAddedAt })),
      )
      .returning(COLUMNS),
);

/** Returns the frequencies as they stand afterwards. */
export async function recordAdds(db: Db, added: NewItem[], { householdId, at }: WriteStamp) {
  const frequencies: ItemFrequency[] = [];
  for (const increase of countAdds([], added, at))
    frequencies.push(...(await addToFrequency(db, { ...increase, householdId })));
  return frequencies;
}
