import { DAY } from '@shared-recipe-shopping/core';
import { expect, test } from 'vitest';
import { cleanUp } from '../../src/clean-up';
import { newItem, withKey } from '../support/client';
import { eventually, freshDeployment } from '../support/deployment';
import { freshHousehold } from '../support/each-test';
import { recipeIn } from '../support/recipes';
import { seedUser } from '../support/stand-in';

const rowsIn = (db, table) => db.selectFrom(table).selectAll().execute();

test('codes, counters, sessions and keys each go at their time, and the data stays', async () => {
  const { server, creator, home } = await freshHousehold();
  const { db } = server.context.database;
  await server.guest.post('/auth/code', { email: 'cook@example.com' });
  await creator.post(`${home.path}/items`, { items: [newItem('Milk')] }, withKey());
  await creator.post(`${(await recipeIn(home, creator)).path}/share`);

  let today = 0;
  async function leftOnDay(day) {
    server.clock.advance((day - today) * DAY);
    today = day;
    await cleanUp(server.context);
    const left = [];
    for (const table of ['codeLedgers', 'rateLimits', 'shareCodes', 'sessions', 'writes', 'items', 'recipes'])
      if ((await rowsIn(db, table)).length > 0) left.push(table);
    return left.join(' ');
  }
  expect(await leftOnDay(0)).toBe('codeLedgers rateLimits shareCodes sessions writes items recipes');
  expect(await leftOnDay(29)).toBe('shareCodes sessions writes items recipes');
  expect(await leftOnDay(89)).toBe('sessions writes items recipes');
  expect(await leftOnDay(179)).toBe('writes items recipes');
  expect(await leftOnDay(181)).toBe('items recipes');
});

test('a server cleans up by itself', async () => {
  const { start, withDatabase } = await freshDeployment();
  await withDatabase((database) => seedUser(database, 'Long Gone', Date.now() - 91 * DAY));
  await start();
  await eventually(async () => expect(await withDatabase(({ db }) => rowsIn(db, 'sessions'))).toEqual([]));
});
