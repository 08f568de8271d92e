import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { StartupError, type Settings } from '../settings';
import { migrate } from './migrate';
import { openSqlite, SQLITE_FILE_NAME } from './sqlite';

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings) {
  try {
    if (DATABASE_URL) return await (await import('./postgres')).openPostgres(DATABASE_URL, migrate);
    mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    const database = openSqlite(join(DATA_DIR, SQLITE_FILE_NAME));
    await migrate(database);
    return database;
  } catch (error) {
    if (error instanceof StartupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    const place = DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${DATA_DIR})`;
    throw new StartupError(`Cannot open the database ${place}: ${message || code}`);
  }
}
