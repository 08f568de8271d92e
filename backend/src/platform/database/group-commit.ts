import { CompiledQuery } from 'kysely';
import { isFullDisk, type Database, type Db, type Transaction } from './database';
import type { DiskRoom } from './disk-room';
import type { LiveEvent, LiveFeed } from './feed';

const [SAVEPOINT, RELEASE, ROLL_BACK] = ['savepoint job', 'release job', 'rollback to job'].map((sql) =>
  CompiledQuery.raw(sql),
) as [CompiledQuery, CompiledQuery, CompiledQuery];

interface Job {
  work(transaction: Transaction): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * SQLite has one writer, and a synced commit is its largest cost. So transactions that arrive together
 * share one commit, each inside a savepoint of its own. None is answered or announced before that commit.
 */
export function groupCommits(connection: Db, feed: LiveFeed, disk: DiskRoom): Database['transact'] {
  let waiting: Job[] = [];

  /** Returns what to do for the job once the commit has succeeded. */
  async function runInSavepoint(db: Db, { work, resolve, reject }: Job) {
    const events: LiveEvent[] = [];
    let settle: () => void;
    await db.executeQuery(SAVEPOINT);
    try {
      const result = await work({ db, announce: (event) => events.push(event) });
      settle = () => {
        for (const event of events) feed.deliver(event);
        resolve(result);
      };
    } catch (error) {
      if (isFullDisk(error)) throw error;
      // Some faults end the whole transaction and leave no savepoint.
      await db.executeQuery(ROLL_BACK).catch(() => Promise.reject(error));
      settle = () => reject(error);
    }
    await db.executeQuery(RELEASE);
    return settle;
  }

  async function commitWaiting() {
    const jobs = waiting;
    waiting = [];
    try {
      disk.beforeCommit();
      const settlements = await connection.transaction().execute(async (db) => {
        const settlements = [];
        for (const job of jobs) settlements.push(await runInSavepoint(db, job));
        return settlements;
      });
      for (const settle of settlements) settle();
    } catch (error) {
      if (isFullDisk(error)) disk.afterFullDisk();
      for (const { reject } of jobs) reject(error);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(commitWaiting);
    });
}
