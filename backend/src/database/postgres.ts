import { SECOND } from '@shared-recipe-shopping/core';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { LiveFeed, type LiveEvent } from '../live/feed';
import { listenForEvents, notify } from '../live/postgres-notices';
import type { Database } from './database';
import type { Tables } from './tables';

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// Restoring files restarts the database server, and restoring a dump makes the table anew.
const EPOCH_QUERY = `select left(md5(
  extract(epoch from pg_postmaster_start_time())::text || '"schemaVersions"'::regclass::oid::text), 12) as epoch`;

/** `prepare` runs before the first LISTEN, to bring the tables up to date. */
export async function openPostgres(
  url: string,
  prepare: (database: Database) => Promise<void>,
): Promise<Database> {
  const connection = { connectionString: url, connectionTimeoutMillis: 5 * SECOND, keepAlive: true };
  const pool = new pg.Pool({ ...connection, max: 10 });
  // A lost connection fails the query that was using it; unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const feed = new LiveFeed();
  let epoch = '';
  let stopListening = async () => {};

  const database: Database = {
    engine: 'postgres',
    db,
    feed,
    epoch: () => epoch,
    transact: (work) =>
      db.transaction().execute(async (db) => {
        const events: LiveEvent[] = [];
        const result = await work({ db, announce: (event) => events.push(event) });
        for (const event of events) await notify(db, event);
        return result;
      }),
    snapshot: (work) =>
      db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    async close() {
      await stopListening();
      await db.destroy();
    },
  };

  try {
    await prepare(database);
    stopListening = await listenForEvents(connection, feed, async (client) => {
      epoch = (await client.query(EPOCH_QUERY)).rows[0].epoch;
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
