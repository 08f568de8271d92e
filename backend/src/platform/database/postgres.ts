import { CompiledQuery, sql } from 'kysely';
import pg from 'pg';
import { takingTurns } from '../turns';
import { DatabaseUnavailable, type Database, type Db } from './database';
import { LiveFeed, type LiveEvent } from './feed';
import { listenForNotices } from './postgres-listener';
import { Notices } from './postgres-notices';
import { connectionTo, createPool, LONGEST_QUERY } from './postgres-pool';
import { dbOnPool, inTransaction } from './postgres-transactions';

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// Restoring files restarts the database server, and restoring a dump makes the table anew.
const EPOCH_QUERY = `select left(md5(
  extract(epoch from pg_postmaster_start_time())::text || '"schemaVersions"'::regclass::oid::text), 12) as epoch`;

type Preparation = (database: Pick<Database, 'engine' | 'transact'>) => Promise<void>;

/** One runs while the next waits for its lock. Any more would only take connections from other households. */
const WRITES_PER_HOUSEHOLD = 2;
const OTHER_WRITES = 4;

function takingFairTurns(transact: Database['transact']): Database['transact'] {
  const [householdTurn, otherTurn] = [takingTurns(WRITES_PER_HOUSEHOLD), takingTurns(OTHER_WRITES)];
  let lastOutage: { at: number; error: DatabaseUnavailable } | undefined;
  return (work, householdId = '') => {
    const arrivedAt = performance.now();
    return (householdId ? householdTurn : otherTurn)(householdId, async () => {
      // Those that waited through an outage share its error, rather than each wait for a timeout of its own.
      if (lastOutage && lastOutage.at > arrivedAt) throw lastOutage.error;
      return transact(work).catch((error) => {
        if (error instanceof DatabaseUnavailable) lastOutage = { at: performance.now(), error };
        throw error;
      });
    });
  };
}

async function requireUtf8(db: Db) {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and it must be UTF8`);
}

/** `prepare` brings the tables up to date. Its queries alone may take as long as they need. */
export async function openPostgres(url: string, prepare: Preparation): Promise<Database> {
  const connection = connectionTo(url);
  const patient = createPool(connection);
  try {
    await requireUtf8(dbOnPool(patient));
    await prepare({
      engine: 'postgres',
      transact: (work) => inTransaction(patient, 'begin', (db) => work({ db, announce() {} })),
    });
  } finally {
    await patient.end();
  }

  const feed = new LiveFeed();
  const pool = createPool(connection, LONGEST_QUERY);
  const db = dbOnPool(pool);
  const notices = new Notices(db, feed);
  let epoch = '';
  const stopListening = await listenForNotices(connection, notices, async (client) => {
    const before = epoch;
    epoch = (await client.query(EPOCH_QUERY)).rows[0].epoch;
    return epoch === before;
  });

  const transact: Database['transact'] = async (work) => {
    const events: LiveEvent[] = [];
    // A socket makes up for a lost change by itself, but not for the lost end of its access.
    const endsAccess = () => events.some(({ type }) => type !== 'change');
    const result = await inTransaction(pool, 'begin', async (db) => {
      const result = await work({ db, announce: (event) => events.push(event) });
      if (endsAccess()) await notices.sendWithCommit(db, events);
      return result;
    });
    if (!endsAccess()) notices.sendAfterCommit(events);
    return result;
  };

  return {
    engine: 'postgres',
    db,
    feed,
    epoch: () => epoch,
    epochIn: async (db) =>
      (await db.executeQuery<{ epoch: string }>(CompiledQuery.raw(EPOCH_QUERY))).rows[0]!.epoch,
    transact: takingFairTurns(transact),
    snapshot: (work) => inTransaction(pool, 'begin isolation level repeatable read read only', work),
    hasRoom: () => true,
    close: async () => void (await Promise.all([stopListening(), notices.allSent.then(pool.end)])),
  };
}
