import { DAY, LIMITS } from '@shared-recipe-shopping/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { pruneSuggestions } from '../src/areas/shopping/clean-up';
import { cleanUp } from '../src/clean-up';
import { forgetOldRemovals } from '../src/sync/history';
import { follower } from './support/changes';
import { householdOf, newItem, withKey } from './support/client';
import { freshHousehold } from './support/each-test';
import { newRecipe, stepsOf } from './support/recipes';

const longRecipe = (id, steps = 20) =>
  newRecipe(id, { id, steps: stepsOf(...Array(steps).fill('Stir. '.repeat(600))) });
const byKey = (rows) => new Map(rows.map((row) => [row.id ?? row.nameKey, row]));

test('each collection gives the rows of its whole read, then only what has changed', async () => {
  const { creator, home } = await freshHousehold();
  await creator.post(`${home.path}/items`, {
    items: [newItem('Milk', { id: 'milk' }), newItem('Tea', { id: 'tea' })],
  });
  await creator.post(`${home.path}/saved-lists`, { id: 'weekly', name: 'Weekly' });
  for (const id of ['cake', 'stew']) await creator.post(`${home.path}/recipes`, newRecipe(id, { id }));
  const names = {
    items: 'items',
    frequencies: 'frequencies',
    'saved-lists': 'savedLists',
    recipes: 'recipes',
  };
  const copies = Object.keys(names).map((path) => follower(home, path));
  for (const [index, [path, name]] of Object.entries(names).entries()) {
    await copies[index].readAll(creator);
    expect(copies[index].rows).toEqual(byKey((await creator.get(`${home.path}/${path}`)).body[name]));
  }

  await creator.delete(`${home.path}/items/tea`);
  await creator.post(`${home.path}/items`, { items: [newItem('Milk', { id: 'more' })] });
  await creator.patch(`${home.path}/saved-lists/weekly`, { name: 'Monthly' });
  await creator.patch('/recipes/cake', { title: 'Sponge' });
  expect(await Promise.all(copies.map((copy) => copy.readPage(creator)))).toMatchObject([
    { removed: ['tea'], upserted: [{ id: 'more' }] },
    { removed: [], upserted: [{ nameKey: 'milk', count: 2 }] },
    { removed: [], upserted: [{ name: 'Monthly' }] },
    { removed: [], upserted: [{ title: 'Sponge' }] },
  ]);
  for (const copy of copies)
    expect(await copy.readPage(creator)).toMatchObject({ removed: [], upserted: [] });
});

describe('pages', () => {
  test('are bounded in bytes, hold at least one row, and may end inside a revision', async () => {
    const { creator, home } = await freshHousehold();
    const huge = newRecipe('Huge', { steps: stepsOf(...Array(50).fill('鍋'.repeat(4000))) });
    for (const recipe of [longRecipe('a'), longRecipe('b'), huge])
      await creator.post(`${home.path}/recipes`, recipe);
    const recipePages = await follower(home, 'recipes').readAll(creator);
    expect(recipePages.map(({ upserted }) => upserted.length)).toEqual([2, 1]);

    for (const batch of ['é.', '🥛 ']) {
      const items = Array.from({ length: 500 }, (_, index) => newItem(`${batch}x${index}`));
      await creator.post(`${home.path}/items`, { items });
    }
    for (const path of ['items', 'frequencies']) {
      const pages = await follower(home, path).readAll(creator);
      expect(pages).toHaveLength(2);
      expect(byKey(pages.flatMap(({ upserted }) => upserted)).size).toBe(1000);
      expect(pages[0].upserted.length + pages[1].upserted.length).toBe(1000);
    }
  });

  test('end with the rows of the server, whatever is written between them', async () => {
    const { creator } = await freshHousehold();
    const step = fc.tuple(
      fc.constantFrom('read', 'create', 'edit', 'delete'),
      fc.integer({ min: 0, max: 5 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
        const home = await householdOf(creator);
        const copy = follower(home, 'recipes');
        const act = {
          read: () => copy.readPage(creator),
          create: (id) => creator.post(`${home.path}/recipes`, longRecipe(id, 30)),
          edit: (id, servings) => creator.patch(`/recipes/${id}`, { servings }),
          delete: (id) => creator.delete(`/recipes/${id}`),
        };
        for (let id = 0; id < 5; id++) await act.create(`r${id}`);
        for (const [index, [action, id]] of [['read'], ...steps].entries())
          await act[action](`r${id}`, index + 1);
        await copy.readAll(creator);
        const { recipes } = (await creator.get(`${home.path}/recipes`)).body;
        await creator.delete(home.path);
        expect(copy.rows).toEqual(byKey(recipes));
      }),
      { numRuns: 10 },
    );
  });

  test("name the writers' latest writes only at the end", async () => {
    const { creator, home } = await freshHousehold();
    for (const id of [1, 2, 3])
      await creator.post(`${home.path}/recipes`, longRecipe(`r${id}`, 30), withKey(`phone.${id}`));
    const copy = follower(home, 'recipes');
    const included = async () => (await copy.readPage(creator, { writers: 'phone,other' })).included;
    expect([await included(), await included()]).toEqual([[], ['phone.3']]);
  });
});

test.each([
  'revision=3',
  'epoch=abc',
  'epoch=abc&revision=-1',
  'epoch=abc&revision=1&after=x',
  'after=1.a',
  'epoch=a&revision=1&after=1.%00',
])('the position %s is refused', async (query) => {
  const { creator, home } = await freshHousehold();
  expect((await creator.get(`${home.path}/changes/items?${query}`)).status).toBe(400);
});

describe('clean-up', () => {
  test('forgets old removals, and a client that missed one reads everything', async () => {
    const { server, creator, home } = await freshHousehold();
    await creator.post(`${home.path}/items`, { items: [newItem('Milk'), newItem('Tea', { id: 'tea' })] });
    const [away, current] = [follower(home, 'items'), follower(home, 'items')];
    await away.readAll(creator);
    await creator.delete(`${home.path}/items/tea`);
    await current.readAll(creator);
    await forgetOldRemovals(server.context.database.db, Date.now() + 181 * DAY);

    expect(await server.context.database.db.selectFrom('removals').selectAll().execute()).toEqual([]);
    expect(await away.readPage(creator)).toMatchObject({
      startedOver: 'outdated',
      upserted: [{ name: 'Milk' }],
    });
    expect(await current.readPage(creator)).toMatchObject({ upserted: [] });
  });

  test('drops names that have decayed to nothing, also from devices, and keeps a yearly one', async () => {
    const { server, creator, home } = await freshHousehold();
    const often = Array.from({ length: 50 }, () => newItem('Milk'));
    await creator.post(`${home.path}/items`, { items: [newItem('Saffron'), ...often] });
    const copy = follower(home, 'frequencies');
    async function namesAfter(days) {
      await pruneSuggestions({ ...server.context, now: () => Date.now() + days * DAY });
      await copy.readAll(creator);
      return [...copy.rows.keys()].sort();
    }
    expect([await namesAfter(380), await namesAfter(400), await namesAfter(600)]).toEqual([
      ['milk', 'saffron'],
      ['milk'],
      [],
    ]);
  });

  test('keeps the strongest names of a household that has too many', async () => {
    const { server, creator, home } = await freshHousehold();
    const row = { householdId: home.id, lastAddedAt: new Date().toISOString(), revision: 0 };
    for (let batch = 0; batch <= LIMITS.suggestionNames / 1000; batch++) {
      const names = Array.from({ length: 1000 }, (_, index) => `${batch} ${index}`);
      const rows = names.map((nameKey) => ({
        ...row,
        nameKey,
        displayName: nameKey,
        count: batch === 3 ? 1 : 2,
      }));
      await server.context.database.db.insertInto('itemFrequencies').values(rows).execute();
    }
    await cleanUp(server.context);
    const { frequencies } = (await creator.get(`${home.path}/frequencies`)).body;
    expect([frequencies.length, frequencies.every(({ count }) => count === 2)]).toEqual([
      LIMITS.suggestionNames,
      true,
    ]);
  });
});
