import { DAY, SESSION_IDLE_LIMIT } from '@shared-recipe-shopping/core';
import { endSessions } from '../../platform/access/sessions';
import type { Database } from '../../platform/database/database';

// Long enough for a tablet that spends a year in a drawer to be told why.
const ENDINGS_KEPT_FOR = 365 * DAY;

export async function cleanUpAccounts(database: Database, now: number) {
  await database.transact((transaction) =>
    endSessions(transaction, (session) => session('lastUsedAt', '<=', now - SESSION_IDLE_LIMIT), {
      reason: 'idle',
      endedAt: now,
    }),
  );
  await database.db
    .deleteFrom('endedSessions')
    .where('endedAt', '<=', now - ENDINGS_KEPT_FOR)
    .execute();
  await database.db
    .deleteFrom('departures')
    .where('leftAt', '<=', now - ENDINGS_KEPT_FOR)
    .execute();
  for (const table of ['codeLedgers', 'addressApprovals'] as const)
    await database.db.deleteFrom(table).where('expiresAt', '<=', now).execute();
}
