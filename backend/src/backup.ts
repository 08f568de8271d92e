import Sqlite from 'better-sqlite3';
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { SQLITE_FILE_NAME } from './platform/database/sqlite';
import { reasonOf, StartupError, type Settings } from './platform/settings';

function copyDatabase(source: string, target: string) {
  // A copy that was cut short must never look like a backup.
  const draft = `${target}.${process.pid}.part`;
  const file = openSync(draft, 'wx', 0o600);
  try {
    const connection = new Sqlite(source, { fileMustExist: true });
    // One read transaction: the copy is of one moment, and the server keeps writing meanwhile.
    connection.prepare('vacuum into ?').run(draft);
    connection.close();
    fsyncSync(file);
    renameSync(draft, target);
  } finally {
    closeSync(file);
    rmSync(draft, { force: true });
  }
}

/** Copies the SQLite database, in use or not, to one new file. `target` is an absolute path. */
export function backUp({ DATABASE_URL, DATA_DIR }: Settings, target: string) {
  const source = join(DATA_DIR, SQLITE_FILE_NAME);
  if (DATABASE_URL) throw new StartupError('DATABASE_URL is set. Back up PostgreSQL with pg_dump.');
  if (!existsSync(source)) throw new StartupError(`There is no database in DATA_DIR (${DATA_DIR}).`);
  if (existsSync(target)) throw new StartupError(`${target} exists already. Name a new file.`);
  try {
    copyDatabase(source, target);
  } catch (error) {
    throw new StartupError(`Cannot back up to ${target}: ${reasonOf(error)}`);
  }
}
