import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type SelectModifierNode,
  type SqliteDatabase,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { randomBytes } from 'node:crypto';
import type { Database } from './database';
import { DiskRoom } from './disk-room';
import { LiveFeed } from './feed';
import { groupCommits } from './group-commit';
import type { Tables } from './tables';

export const SQLITE_FILE_NAME = 'database.sqlite';

/** A writing transaction takes the whole database at its start, which stands in for row locks. */
class LockingDriver extends SqliteDriver {
  constructor(
    database: SqliteDatabase,
    private readonly isInTransaction: () => boolean,
  ) {
    super({ database });
  }

  // On a full disk SQLite has rolled back already, and a second rollback's error would hide the cause.
  override async rollbackTransaction(connection: DatabaseConnection) {
    if (this.isInTransaction()) await super.rollbackTransaction(connection);
  }

  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

class CompilerWithoutRowLocks extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode) {
    if (node.modifier !== 'ForNoKeyUpdate') super.visitSelectModifier(node);
  }
}

function createDialect(connection: Sqlite.Database) {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 300,
    memoMethod: (sql) => connection.prepare(sql),
  });
  const database: SqliteDatabase = {
    prepare: (sql) => statements.memo(sql),
    close: () => connection.close(),
  };
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new LockingDriver(database, () => connection.inTransaction),
    createQueryCompiler: () => new CompilerWithoutRowLocks(),
  });
}

export function openSqlite(path: string): Database {
  const connection = new Sqlite(path);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  // Without it the log stays as large as the largest commit.
  connection.pragma(`journal_size_limit = ${8 * 1024 * 1024}`);
  // Savepoints keep their journal here.
  connection.pragma('temp_store = MEMORY');

  const db = new Kysely<Tables>({ dialect: createDialect(connection) });
  const feed = new LiveFeed();
  feed.setConnected(true);
  const disk = new DiskRoom(connection);
  // The file can be swapped for an older one only while the server is stopped.
  const epoch = randomBytes(6).toString('hex');

  return {
    engine: 'sqlite',
    db,
    feed,
    epoch: () => epoch,
    epochIn: async () => epoch,
    transact: groupCommits(db, feed, disk),
    snapshot: (work) => db.transaction().setAccessMode('read only').execute(work),
    hasRoom: () => disk.hasRoom(),
    close: () => db.destroy().finally(() => disk.close()),
  };
}
