import { cleanUpAccounts } from './areas/accounts/clean-up';
import { deleteExpiredShares } from './areas/sharing/queries';
import { pruneSuggestions } from './areas/shopping/clean-up';
import type { Context } from './platform/context';
import { forgetOldRemovals } from './sync/history';
import { WRITE_RETENTION } from './sync/stored-writes';

/** Deletes what has expired. Nothing depends on it for correctness, and any process may run it. */
export async function cleanUp(context: Context) {
  const { database, now } = context;
  const { db } = database;
  await cleanUpAccounts(database, now());
  await deleteExpiredShares(db, now());
  await pruneSuggestions(context);
  await forgetOldRemovals(db, now());
  await db.deleteFrom('rateLimits').where('expiresAt', '<=', now()).execute();
  await db
    .deleteFrom('writes')
    .where('madeAt', '<', now() - WRITE_RETENTION)
    .execute();
}
