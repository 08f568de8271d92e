import { Kysely, PostgresDialect, sql, type PostgresPool } from 'kysely';
import pg from 'pg';
import { LiveFeed, type LiveEvent } from './feed';
import { listenForEvents, notify } from './postgres-notices';
import type { Database, Db } from './database';
import { connectionTo, createPool, LONGEST_QUERY } from './postgres-pool';
import type { Tables } from './tables';

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// Restoring files restarts the database server, and restoring a dump makes the table anew.
const EPOCH_QUERY = `select left(md5(
  extract(epoch from pg_postmaster_start_time())::text || '"schemaVersions"'::regclass::oid::text), 12) as epoch`;

type Preparation = (database: Pick<Database, 'engine' | 'transact'>) => Promise<void>;

function transactionsOn(pool: PostgresPool) {
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const transact: Database['transact'] = (work) =>
    db.transaction().execute(async (db) => {
      const events: LiveEvent[] = [];
      const result = await work({ db, announce: (event) => events.push(event) });
      await notify(db, events);
      return result;
    });
  return { engine: 'postgres' as const, db, transact };
}

async function requireUtf8(db: Db) {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and it must be UTF8`);
}

/** `prepare` brings the tables up to date. Its queries alone may take as long as they need. */
export async function openPostgres(url: string, prepare: Preparation): Promise<Database> {
  const connection = connectionTo(url);
  const patient = transactionsOn(createPool(connection));
  try {
    await requireUtf8(patient.db);
    await prepare(patient);
  } finally {
    await patient.db.destroy();
  }

  const feed = new LiveFeed();
  let epoch = '';
  const stopListening = await listenForEvents(connection, feed, async (client) => {
    const before = epoch;
    epoch = (await client.query(EPOCH_QUERY)).rows[0].epoch;
    return epoch === before;
  });

  const { engine, db, transact } = transactionsOn(createPool(connection, LONGEST_QUERY));
  return {
    engine,
    db,
    feed,
    epoch: () => epoch,
    transact,
    snapshot: (work) =>
      db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    close: async () => void (await Promise.all([stopListening(), db.destroy()])),
  };
}
