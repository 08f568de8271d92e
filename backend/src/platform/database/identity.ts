import type { Db } from './database';

/** Read each time, since PostgreSQL can be restored under a running server. */
export const readDatabaseId = async (db: Db) =>
  (await db.selectFrom('installation').select('databaseId').executeTakeFirstOrThrow()).databaseId;
