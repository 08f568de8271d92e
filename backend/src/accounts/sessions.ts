import { DAY, MINUTE } from '@shared-recipe-shopping/core';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { compiledOnce } from '../database/compiled-once';
import type { Db } from '../database/database';

export const SESSION_IDLE_LIMIT = 90 * DAY;
// Renewing on every request would turn each read into a write.
const RENEWAL_INTERVAL = 5 * MINUTE;

export interface Session {
  id: string;
  userId: string;
}

const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');

export async function createSession(db: Db, userId: string, now: number) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: randomUUID(), tokenHash: hashToken(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

const selectSession = compiledOnce((db, { tokenHash }: { tokenHash: string }) =>
  db.selectFrom('sessions').select(['id', 'userId', 'lastUsedAt']).where('tokenHash', '=', tokenHash),
);

/** Finds the token's live session and renews it. */
export async function resumeSession({ database, now }: Context, token: string): Promise<Session | undefined> {
  const [session] = await selectSession(database.db, { tokenHash: hashToken(token) });
  if (!session || now() - session.lastUsedAt >= SESSION_IDLE_LIMIT) return undefined;
  if (now() - session.lastUsedAt >= RENEWAL_INTERVAL) {
    await database.db
      .updateTable('sessions')
      .set({ lastUsedAt: now() })
      .where('id', '=', session.id)
      .execute();
  }
  return session;
}
