import { DAY, MINUTE } from '@shared-recipe-shopping/core';
import { expect, test } from 'vitest';
import { cleanUp } from '../../src/clean-up';
import { householdOf, withKey } from '../support/client';
import { freshHousehold } from '../support/each-test';
import { picture, readPhoto, recipeIn, uploadPhoto } from '../support/recipes';

async function sharedCake() {
  const { server, creator, member, home } = await freshHousehold();
  server.clock.advance(0);
  const recipe = await recipeIn(home, creator, 'Chocolate Cake', { labels: ['sweet'] });
  const { photoUrl } = (await uploadPhoto(creator, recipe)).body;
  const friend = await server.newUser();
  const away = await householdOf(friend);
  const share = async () => (await member.post(`${recipe.path}/share`)).body;
  return {
    ...(await share()),
    server,
    creator,
    member,
    home,
    recipe,
    friend,
    share,
    photo: (await readPhoto(creator, photoUrl)).body,
    importing: (code, headers?) => friend.post(`/share/${code}/import`, { householdId: away.id }, headers),
    imported: async () => (await friend.get(`${away.path}/recipes`)).body.recipes,
    stored: (table) => server.context.database.db.selectFrom(table).selectAll().execute(),
  };
}

test('a code has six unmistakable characters, and is taken in any case and with spaces', async () => {
  const { code, recipe, friend, importing, imported } = await sharedCake();
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  const { body } = await importing(encodeURIComponent(` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase()));
  const { title, servings, ingredients, steps, labels } = recipe;
  expect(body).toMatchObject({
    title,
    servings,
    ingredients,
    steps,
    labels,
    origin: 'imported',
    createdBy: friend.user.id,
  });
  expect(body.id).not.toBe(recipe.id);
  expect(await imported()).toEqual([body]);
});

test('the preview names no user, household or recipe', async () => {
  const { code, creator, member, home, recipe, friend } = await sharedCake();
  const { body } = await friend.get(`/share/${code}`);
  expect(body.title).toBe('Chocolate Cake');
  for (const id of [creator.user.id, member.user.id, home.id, recipe.id])
    expect(JSON.stringify(body)).not.toContain(id);
});

test('the code holds a snapshot with its photo, and the copy outlives the original and the code', async () => {
  const { server, code, creator, home, recipe, friend, photo, importing, imported } = await sharedCake();
  await creator.patch(recipe.path, { title: 'Changed' });
  await uploadPhoto(creator, recipe, picture(40, 30, 'green').jpeg());
  await creator.delete(home.path);
  const preview = (await friend.get(`/share/${code}`)).body;
  expect((await readPhoto(friend, preview.photoUrl)).body).toEqual(photo);

  await importing(code);
  server.clock.advance(31 * DAY);
  await cleanUp(server.context);
  const [copy] = await imported();
  expect(copy.title).toBe('Chocolate Cake');
  expect((await readPhoto(friend, copy.photoUrl)).body).toEqual(photo);
});

test('each code lasts 30 days to the millisecond, and the photo goes with the last of them', async () => {
  const { server, code, expiresAt, creator, recipe, friend, share, importing, imported, stored } =
    await sharedCake();
  expect(Date.parse(expiresAt)).toBe(server.clock.now() + 30 * DAY);
  server.clock.advance(30 * DAY - 1);
  const later = await share();
  await creator.delete(recipe.path);
  expect((await friend.get(`/share/${code}`)).status).toBe(200);
  server.clock.advance(1);
  const replies = [
    await friend.get(`/share/${code}`),
    await friend.get(`/share/${code}/photo`),
    await importing(code),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await imported()).toEqual([]);

  await cleanUp(server.context);
  expect((await friend.get(`/share/${later.code}/photo`)).status).toBe(200);
  expect(await stored('photos')).toHaveLength(1);
  server.clock.advance(30 * DAY);
  await cleanUp(server.context);
  for (const table of ['shareCodes', 'sharedRecipes', 'photos']) expect(await stored(table)).toEqual([]);
});

test('deleting an account ends its codes and frees their photos', async () => {
  const { server, code, member, recipe, importing, stored } = await sharedCake();
  await member.delete(recipe.path);
  await server.context.database.db.deleteFrom('users').where('id', '=', member.user.id).execute();
  expect((await importing(code)).status).toBe(404);
  expect([await stored('sharedRecipes'), await stored('photos')]).toEqual([[], []]);
});

test('misses on every route that takes a code count toward one limit', async () => {
  const { server, code, friend, importing } = await sharedCake();
  const tries = [
    (code) => friend.get(`/share/${code}`),
    (code) => friend.get(`/share/${code}/photo`),
    (code) => importing(code),
  ];
  for (let miss = 0; miss < 10; miss++) expect((await tries[miss % 3]('OOOOOO')).status).toBe(404);
  for (const attempt of tries) expect((await attempt(code)).status).toBe(429);
  server.clock.advance(10 * MINUTE);
  expect((await importing(code)).status).toBe(200);
});

test('a second import of a code gives the first copy, unless another is asked for', async () => {
  const { code, friend, importing, imported } = await sharedCake();
  const { body: copy } = await importing(code);
  await friend.patch(`/recipes/${copy.id}`, { title: 'Ours' });
  expect((await importing(code)).body).toMatchObject({ id: copy.id, title: 'Ours' });
  expect(await imported()).toHaveLength(1);

  await friend.post(`/share/${code}/import`, { householdId: copy.householdId, anotherCopy: true });
  expect((await imported()).map(({ title }) => title).sort()).toEqual([copy.title, 'Ours']);
});

test('a repeated import makes one copy, and none goes to a household of strangers', async () => {
  const { code, home, friend, importing, imported } = await sharedCake();
  const key = withKey();
  await Promise.all([importing(code, key), importing(code, key)]);
  expect(await imported()).toHaveLength(1);
  expect((await friend.post(`/share/${code}/import`, { householdId: home.id })).status).toBe(403);
});
