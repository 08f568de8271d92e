import type { CompiledQuery, Kysely } from 'kysely';
import type { LiveEvent, LiveFeed } from './feed';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** With a `name`, PostgreSQL keeps the statement prepared on each connection. */
export type Statement<Row = unknown> = CompiledQuery<Row> & { name?: string };

export interface Transaction {
  db: Db;
  /** Tells every server process, once this transaction has committed. */
  announce(event: LiveEvent): void;
}

export interface Database {
  engine: 'sqlite' | 'postgres';
  /** Not for use inside `transact` or `snapshot`: SQLite's one connection would wait for itself. */
  db: Db;
  feed: LiveFeed;
  /** Changes whenever the data could have been put back to an earlier state. */
  epoch(): string;
  /** The epoch as this transaction finds it. `epoch()` can be a moment behind a restore. */
  epochIn(db: Db): Promise<string>;
  /**
   * A writing transaction. Lock rows with `forNoKeyUpdate()`: users before households. Name the household
   * that it locks, so that its waiting writes hold up no other. A statement without `returning` reports
   * neither a count nor a failure of its own: if it fails, the transaction does.
   */
  transact<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    householdId?: string,
  ): Promise<Result>;
  /** Several reads of one moment. */
  snapshot<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** False when the disk is so full that nothing more should be stored. PostgreSQL's disk cannot be seen. */
  hasRoom(): boolean;
  close(): Promise<void>;
}

/** The database could not be reached, or did not answer in time. A write may or may not have been made. */
export class DatabaseUnavailable extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    // A refusal by every address of a host name has a code but no message.
    super(cause.message || cause.code, { cause });
  }
}

// SQLite's and PostgreSQL's codes for a write that found no room.
const NO_ROOM = new Set(['SQLITE_FULL', 'SQLITE_IOERR_WRITE', 'SQLITE_IOERR_SHMSIZE', '53100']);

export const isFullDisk = (error: unknown) => NO_ROOM.has((error as NodeJS.ErrnoException).code ?? '');
