import { cleanUpAccounts } from './accounts/clean-up';
import type { Context } from './context';
import { deleteExpiredShares } from './sharing/queries';
import { WRITE_RETENTION } from './sync/stored-writes';

/** Deletes what has expired. Nothing depends on it for correctness, and any process may run it. */
export async function cleanUp({ database, now }: Context) {
  const { db } = database;
  await cleanUpAccounts(database, now());
  await deleteExpiredShares(db, now());
  await db.deleteFrom('rateLimits').where('expiresAt', '<=', now()).execute();
  await db
    .deleteFrom('writes')
    .where('madeAt', '<', now() - WRITE_RETENTION)
    .execute();
}
