import { SESSION_IDLE_LIMIT } from '@shared-recipe-shopping/core';
import type { Database } from '../../platform/database/database';
import { endSessions } from '../../platform/access/sessions';

export async function cleanUpAccounts(database: Database, now: number) {
  await database.transact((transaction) =>
    endSessions(transaction, (session) => session('lastUsedAt', '<=', now - SESSION_IDLE_LIMIT)),
  );
  for (const table of ['codeLedgers', 'addressApprovals'] as const)
    await database.db.deleteFrom(table).where('expiresAt', '<=', now).execute();
}
