import type { Context } from './context';
import { SESSION_IDLE_LIMIT } from './accounts/sessions';
import { WRITE_RETENTION } from './sync/stored-writes';

/** Deletes what has expired. Nothing depends on it for correctness, and any process may run it. */
export async function cleanUp({ database: { db }, now }: Context) {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', now() - SESSION_IDLE_LIMIT)
    .execute();
  await db.deleteFrom('rateLimits').where('expiresAt', '<=', now()).execute();
  await db
    .deleteFrom('writes')
    .where('madeAt', '<', now() - WRITE_RETENTION)
    .execute();
}
