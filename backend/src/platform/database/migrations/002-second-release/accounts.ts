import { randomUUID } from 'node:crypto';
import type { Db } from '../../database';
import { primaryKey, required } from '../columns';

export async function extendAccountTables(db: Db) {
  await db.schema
    .createTable('endedSessions')
    .addColumn('tokenHash', 'text', primaryKey)
    .addColumn('userId', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('endedAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('installation')
    .addColumn('databaseId', 'text', primaryKey)
    .addColumn('believedTime', 'bigint', required)
    .addColumn('doubtedSince', 'bigint')
    .execute();
  // The clock may be wrong at this very start, so the last use of a session is the better witness.
  const { lastUse } = await db
    .selectFrom('sessions')
    .select(({ fn }) => fn.max<number | null>('lastUsedAt').as('lastUse'))
    .executeTakeFirstOrThrow();
  await db
    .insertInto('installation')
    .values({ databaseId: randomUUID(), believedTime: lastUse ?? Date.now(), doubtedSince: null })
    .execute();
}
