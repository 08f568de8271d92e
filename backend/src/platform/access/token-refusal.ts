import {
  maskAddress,
  SESSION_IDLE_LIMIT,
  type SessionEnding,
  type TokenRefusal,
} from '@shared-recipe-shopping/core';
import type { Db } from '../database/database';
import { readDatabaseId } from '../database/identity';
import { hashToken } from './sessions';

async function findEnding(db: Db, tokenHash: string): Promise<SessionEnding | undefined> {
  // A session that is refused although it is still stored has been idle for too long.
  const idle = await db
    .selectFrom('sessions')
    .select('lastUsedAt')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (idle) return { reason: 'idle', endedAt: new Date(idle.lastUsedAt + SESSION_IDLE_LIMIT).toISOString() };

  const ended = await db
    .selectFrom('endedSessions')
    .leftJoin('users', 'users.id', 'endedSessions.userId')
    .select(['reason', 'endedAt', 'email'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!ended) return undefined;
  const endedAt = new Date(ended.endedAt).toISOString();
  if (!ended.email) return { reason: 'accountDeleted', endedAt };
  const { reason } = ended;
  return { reason, endedAt, ...(reason === 'addressChanged' && { newAddress: maskAddress(ended.email) }) };
}

/** Lets a device tell its user why it was signed out, or see that it has reached another database. */
export const explainRefusal = async (db: Db, token: string): Promise<TokenRefusal> => ({
  databaseId: await readDatabaseId(db),
  ended: await findEnding(db, hashToken(token)),
});
