import { DAY } from '@shared-recipe-shopping/core';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createSession } from '../../src/platform/access/sessions';
import { firstRelease } from '../../src/platform/database/migrations/001-first-release';
import { openPostgres } from '../../src/platform/database/postgres';
import { apiClient } from '../support/client';
import { freshDeployment, namesOn } from '../support/deployment';
import { readPhoto } from '../support/recipes';

const FIXTURE = readFileSync(new URL('../operations/format-1.sql', import.meta.url), 'utf8');
// Owners first.
const TABLES =
  'users households memberships writes items itemFrequencies savedLists recipes recipeLabels recipePhotos sharedPhotos';

/** The fixture's rows in PostgreSQL's tables of format 1, with two live codes for its recipe. */
async function fillAsFirstRelease({ db }) {
  const fixture = new Sqlite(':memory:').exec(`begin; ${FIXTURE} commit;`);
  const rowsOf = (table) => fixture.prepare(`select * from ${table}`).all();
  await firstRelease(db);
  await sql`create table "schemaVersions" as select 1 as version`.execute(db);
  for (const table of TABLES.split(' ')) await db.insertInto(table).values(rowsOf(table)).execute();
  const share = { ...rowsOf('shareCodes')[0], expiresAt: Date.now() + DAY };
  for (const code of ['AAAAAA', 'BBBBBB'])
    await db
      .insertInto('shareCodes')
      .values({ ...share, code })
      .execute();
}

test('a PostgreSQL database of format 1 opens whole, with its equal photos and snapshots stored once', async () => {
  const { env, start, withDatabase } = await freshDeployment();
  await (await openPostgres(env.DATABASE_URL, ({ transact }) => transact(fillAsFirstRelease))).close();
  const token = await withDatabase(async ({ db }) => {
    for (const table of ['photos', 'sharedRecipes'])
      expect(await db.selectFrom(table).select('digest').execute()).toHaveLength(1);
    const { id } = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', 'cook@example.com')
      .executeTakeFirst();
    return createSession(db, id, Date.now());
  });
  const cook = apiClient((await start()).origin, token);

  const path = `/households/${(await cook.get('/households')).body.households[0].id}`;
  expect(await namesOn(cook, { path })).toEqual(['Flour', 'Crème fraîche 🥛']);
  const [recipe] = (await cook.get(`${path}/recipes`)).body.recipes;
  const photo = (await readPhoto(cook, recipe.photoUrl)).body;
  expect(photo.toString('hex')).toMatch(/^ffd8.+ffd9$/);
  expect((await cook.delete(`/recipes/${recipe.id}`)).status).toBe(204);
  for (const code of ['AAAAAA', 'BBBBBB']) {
    const preview = (await cook.get(`/share/${code}`)).body;
    expect([preview.title, (await readPhoto(cook, preview.photoUrl)).body]).toEqual([
      'Chocolate Cake',
      photo,
    ]);
  }
});
