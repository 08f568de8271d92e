import { appendFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { reasonOf, StartupError, type Settings } from '../settings';
import { migrate } from './migrate';
import { openSqlite, SQLITE_FILE_NAME } from './sqlite';

/** When two processes turn a new file to WAL mode together, SQLite fails one of them without waiting. */
async function openSqliteWhenFree(path: string, triesLeft = 5) {
  try {
    return openSqlite(path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY' || triesLeft === 0) throw error;
    await setTimeout(100);
    return openSqliteWhenFree(path, triesLeft - 1);
  }
}

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings) {
  try {
    if (DATABASE_URL) return await (await import('./postgres')).openPostgres(DATABASE_URL, migrate);
    const path = join(DATA_DIR, SQLITE_FILE_NAME);
    mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    // SQLite would make the file readable by all. Its log files take this file's mode.
    appendFileSync(path, '', { mode: 0o600 });
    const database = await openSqliteWhenFree(path);
    await migrate(database);
    return database;
  } catch (error) {
    if (error instanceof StartupError) throw error;
    const place = DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${DATA_DIR})`;
    throw new StartupError(`Cannot open the database ${place}: ${reasonOf(error)}`);
  }
}
