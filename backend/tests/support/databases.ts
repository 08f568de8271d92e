import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Set by `npm run test:postgres`; the same tests then run on PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const SECRET_KEY = 'a key that only these tests use, 42 long..';

export async function runOnPostgres(statement, values = [], url = POSTGRES_URL) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** Settings for an empty database: a schema of its own on PostgreSQL, or else a folder for SQLite. */
export async function scratchStorage(postgresUrl = POSTGRES_URL) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'recipe-shopping-'));
  const removeFolder = () => rmSync(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) return { env: { DATA_DIR }, remove: removeFolder };

  const schema = `test_${randomBytes(6).toString('hex')}`;
  await runOnPostgres(`create schema ${schema}`, [], postgresUrl);
  const url = new URL(postgresUrl);
  url.searchParams.set('options', `-c search_path=${schema}`);
  url.searchParams.set('application_name', schema);
  return {
    schema,
    env: { DATA_DIR, DATABASE_URL: url.href, SECRET_KEY },
    async remove() {
      removeFolder();
      await runOnPostgres(`drop schema ${schema} cascade`, [], postgresUrl);
    },
  };
}
