import { DAY, LIMITS } from '@shared-recipe-shopping/core';
import { expect, test } from 'vitest';
import { householdOf } from './support/client';
import { freshHousehold } from './support/each-test';
import { newRecipe, picture, readPhoto, recipeIn, stepsOf, uploadPhoto } from './support/recipes';

async function kitchen() {
  const household = await freshHousehold();
  const { db } = household.server.context.database;
  return {
    ...household,
    db,
    recipe: await recipeIn(household.home, household.creator),
    count: async (table) => (await db.selectFrom(table).selectAll().execute()).length,
  };
}

const refusal = (limit) => ({
  status: 409,
  body: { error: { code: 'limit_reached', message: expect.stringContaining(limit) } },
});

test('equal photos and snapshots are stored once, and a photo stays until its last use', async () => {
  const { server, creator, home, recipe, count } = await kitchen();
  const friend = await server.newUser();
  const away = await householdOf(friend);
  await uploadPhoto(creator, recipe);
  await uploadPhoto(creator, recipe);
  for (let round = 0; round < 3; round++) {
    const { code } = (await creator.post(`${recipe.path}/share`)).body;
    await friend.post(`/share/${code}/import`, { householdId: (await householdOf(friend)).id });
  }
  const { photoUrl } = (await uploadPhoto(friend, await recipeIn(away, friend))).body;
  expect([await count('photos'), await count('sharedRecipes'), await count('recipePhotos')]).toEqual([
    1, 1, 5,
  ]);

  await creator.delete(home.path);
  expect((await readPhoto(friend, photoUrl)).status).toBe(200);
});

test("a photo's address gives nothing under another recipe", async () => {
  const { server, creator, recipe } = await kitchen();
  const { photoUrl } = (await uploadPhoto(creator, recipe)).body;
  const stranger = await server.newUser();
  const own = await recipeIn(await householdOf(stranger), stranger);
  expect((await readPhoto(stranger, photoUrl.replace(recipe.id, own.id))).status).toBe(404);
});

test('households that add and remove the same photo at once neither lose it nor leave it behind', async () => {
  const { server, count } = await kitchen();
  async function cook() {
    const client = await server.newUser();
    const recipe = await recipeIn(await householdOf(client), client);
    for (let round = 0; round < 5; round++) {
      const { body } = await uploadPhoto(client, recipe);
      expect((await readPhoto(client, body.photoUrl)).status).toBe(200);
      expect((await client.delete(`${recipe.path}/photo`)).status).toBe(200);
    }
  }
  await Promise.all(Array.from({ length: 6 }, cook));
  expect(await count('photos')).toBe(0);
});

/** Gives the household a recipe that counts as leaving `room` bytes in the table. */
async function leaveRoom({ db, creator, home }, table, limit, room) {
  const filler = await recipeIn(home, creator, 'Filler');
  await uploadPhoto(creator, filler, picture(40, 30, 'black').jpeg());
  const rows = await db.selectFrom(table).selectAll().execute();
  const used = rows.reduce((sum, { bytes }) => sum + bytes, 0);
  await db
    .updateTable(table)
    .set((row) => ({ bytes: row('bytes', '+', limit - room - used) }))
    .where(table === 'recipes' ? 'id' : 'recipeId', '=', filler.id)
    .execute();
  return filler;
}

test('recipe text stops at its limit to the byte, and a delete makes room', async () => {
  const setting = await kitchen();
  const { creator, home, recipe } = setting;
  const filler = await leaveRoom(setting, 'recipes', LIMITS.recipeBytesPerHousehold, 2);
  const create = () => creator.post(`${home.path}/recipes`, newRecipe());
  expect(await create()).toMatchObject(refusal('50 MB'));
  expect(await creator.patch(recipe.path, { title: `${recipe.title}é!` })).toMatchObject(refusal('50 MB'));
  expect((await creator.patch(recipe.path, { title: `${recipe.title}é` })).status).toBe(200);
  await creator.delete(filler.path);
  expect((await create()).status).toBe(200);
});

test('a household that is over the limit on text can read, edit and delete, but not add', async () => {
  const setting = await kitchen();
  const { creator, home, recipe } = setting;
  await leaveRoom(setting, 'recipes', LIMITS.recipeBytesPerHousehold, -10_000);
  expect((await creator.get(`${home.path}/recipes`)).body.recipes).toHaveLength(2);
  expect((await creator.patch(recipe.path, { steps: stepsOf('Stir. '.repeat(100)) })).status).toBe(200);
  expect((await creator.delete(recipe.path)).status).toBe(204);
  expect(await creator.post(`${home.path}/recipes`, newRecipe())).toMatchObject(refusal('50 MB'));
});

test('photos stop at their limit, and one that is there can still be replaced past it', async () => {
  const setting = await kitchen();
  const { creator, home, recipe, count } = setting;
  await uploadPhoto(creator, recipe);
  await leaveRoom(setting, 'recipePhotos', LIMITS.photoBytesPerHousehold, -1);
  const larger = picture(400, 300, 'green').jpeg();
  expect(await uploadPhoto(creator, await recipeIn(home, creator), larger)).toMatchObject(refusal('2 GB'));
  expect(await count('photos')).toBe(2);
  expect((await uploadPhoto(creator, recipe, larger)).status).toBe(200);
});

test('a user has at most 500 live share codes', async () => {
  const { server, db, creator, member, recipe } = await kitchen();
  const share = (client) => client.post(`${recipe.path}/share`);
  await share(creator);
  const first = await db.selectFrom('shareCodes').selectAll().executeTakeFirst();
  const more = Array.from({ length: 498 }, (_, index) => ({ ...first, code: `code-${index}` }));
  await db.insertInto('shareCodes').values(more).execute();
  expect((await share(creator)).status).toBe(200);
  expect(await share(creator)).toMatchObject(refusal('500 share codes'));
  expect((await share(member)).status).toBe(200);
  server.clock.advance(30 * DAY);
  expect((await share(creator)).status).toBe(200);
});

test('a household has at most 200 saved lists', async () => {
  const { creator, home } = await kitchen();
  const create = (id) => creator.post(`${home.path}/saved-lists`, { id, name: id });
  const replies = await Promise.all(Array.from({ length: 200 }, (_, index) => create(`list-${index}`)));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(200);
  expect(await create('extra')).toMatchObject(refusal('200 saved lists'));
  await creator.delete(`${home.path}/saved-lists/list-0`);
  expect((await create('extra')).status).toBe(200);
});
