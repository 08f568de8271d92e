import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

/** What a restart does to a stand-in's database. Its sockets are left to the test. */
export function beginNewEpoch(database) {
  const epoch = randomUUID();
  Object.assign(database, { epoch: () => epoch, epochIn: async () => epoch });
}

/** Copies a stand-in's database on SQLite. Returns a function that restores the copy. */
export async function backUpInMemory(database) {
  const { db } = database;
  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  const backup = await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute()));
  return async () => {
    await sql`pragma foreign_keys = off`.execute(db);
    for (const [index, table] of tables.entries()) {
      await db.deleteFrom(table).execute();
      for (const row of backup[index]) await db.insertInto(table).values(row).execute();
    }
    await sql`pragma foreign_keys = on`.execute(db);
    beginNewEpoch(database);
  };
}
