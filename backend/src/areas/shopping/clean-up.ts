import { fadedNames, LIMITS, SOONEST_FADING } from '@shared-recipe-shopping/core';
import type { Context } from '../../platform/context';
import { publishChange } from '../../sync/revisions';
import { deleteFrequencies, oldestFrequencies } from './frequency-queries';

/** Returns whether it dropped any. Devices learn of it as of any other write. */
function pruneHousehold(context: Context, householdId: string) {
  return context.database.transact(async (transaction) => {
    const { db } = transaction;
    const locked = await db
      .selectFrom('households')
      .selectAll()
      .where('id', '=', householdId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const removed = fadedNames(
      await oldestFrequencies(db, householdId, 2 * LIMITS.suggestionNames),
      context.now(),
    );
    if (!locked || removed.length === 0) return false;
    await deleteFrequencies(db, householdId, removed);
    await publishChange(context, transaction, locked, { changes: { frequencies: { removed } } });
    return true;
  }, householdId);
}

/** Drops the names that would never be suggested again. */
export async function pruneSuggestions(context: Context) {
  const fadedBefore = new Date(context.now() - SOONEST_FADING).toISOString();
  const households = await context.database.db
    .selectFrom('itemFrequencies')
    .select('householdId')
    .groupBy('householdId')
    .having(({ eb, fn, or }) =>
      or([eb(fn.min('lastAddedAt'), '<', fadedBefore), eb(fn.countAll(), '>', LIMITS.suggestionNames)]),
    )
    .execute();
  for (const { householdId } of households) while (await pruneHousehold(context, householdId));
}
