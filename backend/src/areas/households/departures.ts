import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';

/** Call it before the memberships are deleted: this user's, or without one, every member's. */
export async function noteDepartures(db: Db, householdId: string, at: number, userId?: string) {
  await db
    .insertInto('departures')
    .columns(['userId', 'householdId', 'leftAt'])
    .expression(
      db
        .selectFrom('memberships')
        .select(['userId', 'householdId', sql.lit(at).as('leftAt')])
        .where((membership) => membership.and({ householdId, userId })),
    )
    .onConflict((conflict) => conflict.columns(['userId', 'householdId']).doUpdateSet({ leftAt: at }))
    .execute();
}

export async function householdsLeftBy(db: Db, userId: string) {
  const rows = await db.selectFrom('departures').select('householdId').where('userId', '=', userId).execute();
  return rows.map(({ householdId }) => householdId);
}
