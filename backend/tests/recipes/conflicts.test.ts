import { contentOf, editBetween, LIMITS } from '@shared-recipe-shopping/core';
import { expect, test } from 'vitest';
import { withKey } from '../support/client';
import { freshHousehold } from '../support/each-test';
import { ingredient, photoForm, picture, recipeIn, stepsOf, uploadPhoto } from '../support/recipes';

/** Saves as the app does, from the recipe as `client` saw it. */
function save(client, before, fields) {
  const { changes, seen } = editBetween(before, { ...before, ...fields });
  return client.patch(`/recipes/${before.id}`, { ...changes, seen });
}

const deleteSeen = (client, recipe) =>
  client.post(`/recipes/${recipe.id}/deletion`, {
    seen: { ...contentOf(recipe), photoUrl: recipe.photoUrl, overwritten: recipe.overwritten },
  });

async function sharedCake() {
  const { creator, member, home } = await freshHousehold();
  const cake = await recipeIn(home, creator);
  return { creator, member, home, cake, stored: async () => (await creator.get(cake.path)).body };
}

test('two edits are merged by row, and what the later replaced stays until it is settled', async () => {
  const { creator, member, cake, stored } = await sharedCake();
  const [mix, ...rest] = cake.steps;
  const eggs = ingredient('Eggs', 2);
  await save(creator, cake, {
    ingredients: [...cake.ingredients, eggs],
    steps: [{ ...mix, text: 'Whisk' }, ...rest, { ...stepsOf('Serve')[0], order: 3 }],
    labels: ['Sweet'],
  });
  await save(member, cake, {
    ingredients: cake.ingredients.slice(1),
    steps: [{ ...mix, text: 'Fold' }, ...rest],
  });

  const merged = await stored();
  expect(merged).toMatchObject({
    ingredients: [...cake.ingredients.slice(1), eggs],
    steps: ['Fold', 'Bake', 'Cool', 'Serve'].map((text) => ({ text })),
    labels: ['Sweet'],
    overwritten: [{ part: 'step', row: { text: 'Whisk' } }],
  });
  expect((await creator.patch(cake.path, { title: 'Torte' })).body.overwritten).toHaveLength(1);
  await creator.patch(cake.path, { settled: merged.overwritten });
  expect(await stored()).not.toHaveProperty('overwritten');
});

test('a delete is refused once the recipe has text or a photo that its author has not seen', async () => {
  const { creator, member, cake, stored } = await sharedCake();
  const { body: edited } = await save(creator, cake, { title: 'Torte' });
  expect((await deleteSeen(member, cake)).body.error.code).toBe('recipe_changed');
  await uploadPhoto(creator, cake);
  expect((await deleteSeen(member, edited)).status).toBe(409);
  expect((await deleteSeen(member, await stored())).status).toBe(204);
  expect((await creator.get(cake.path)).status).toBe(404);
});

test('a delete is refused while the recipe holds text that was set aside unseen', async () => {
  const { creator, member, cake, stored } = await sharedCake();
  await save(creator, cake, { title: 'Torte' });
  await save(member, cake, { title: 'Gateau' });
  expect((await deleteSeen(member, { ...cake, title: 'Gateau' })).body.error.code).toBe('recipe_changed');
  expect((await deleteSeen(member, await stored())).status).toBe(204);
});

test('every row of the largest recipe can be rewritten in one save', async () => {
  const { creator, home } = await freshHousehold();
  const filledWith = (character) => ({
    ingredients: Array.from({ length: LIMITS.ingredientsPerRecipe }, () =>
      ingredient(character.repeat(LIMITS.itemNameLength), 1, character.repeat(LIMITS.unitLength)),
    ),
    steps: stepsOf(...Array(LIMITS.stepsPerRecipe).fill(character.repeat(LIMITS.stepTextLength))),
  });
  const feast = await recipeIn(home, creator, 'Feast', filledWith('🍅'));
  const { status, body } = await save(creator, feast, filledWith('🥕'));
  expect(status).toBe(200);
  expect(body.steps.at(-1).text).toBe('🥕'.repeat(LIMITS.stepTextLength));
  expect((await deleteSeen(creator, body)).status).toBe(204);

  const tooLarge = await creator.patch((await recipeIn(home, creator)).path, { title: 'a'.repeat(2 ** 21) });
  expect(tooLarge.body.error.message).toBe('A request can be at most 2 MB');
});

test('a photo write replaces only the photo that it names, and a repeat replaces none', async () => {
  const { creator, member, cake, stored } = await sharedCake();
  const photoPath = (replaces) => `${cake.path}/photo?${new URLSearchParams({ replaces })}`;
  const upload = async (client, colour, replaces, headers?) =>
    client.post(photoPath(replaces), photoForm(await picture(40, 30, colour).jpeg().toBuffer()), headers);

  const key = withKey();
  const { body: red } = await upload(member, 'red', 'none', key);
  expect((await upload(creator, 'blue', 'none')).body.error.code).toBe('photo_changed');
  expect((await upload(creator, 'red', 'none')).status).toBe(200);
  const { body: blue } = await upload(creator, 'blue', red.photoUrl);

  expect((await upload(member, 'red', 'none', key)).status).toBe(200);
  expect((await member.delete(photoPath(red.photoUrl))).status).toBe(409);
  expect((await stored()).photoUrl).toBe(blue.photoUrl);
  expect((await member.delete(photoPath(blue.photoUrl))).body.photoUrl).toBeNull();
  expect((await upload(member, 'red', blue.photoUrl)).body.photoUrl).toBe(red.photoUrl);
});

test('writes behind a second save of a retailer recipe reach the first copy, but do not delete it', async () => {
  const { creator, member, home, server } = await freshHousehold();
  const [original] = (await creator.get('/retailer/recipes')).body.recipes;
  const saveAs = (client, id) =>
    client.post(`${home.path}/recipes/from-retailer`, { id, externalId: original.externalId });
  const { body: first } = await saveAs(creator, 'first');
  await saveAs(member, 'second');
  const second = { ...first, id: 'second', path: '/recipes/second' };
  expect((await deleteSeen(member, second)).status).toBe(409);

  await save(creator, first, { title: 'Ours' });
  await save(member, second, { labels: [...second.labels, 'Friday'] });
  await uploadPhoto(member, second);
  expect((await creator.get(`${home.path}/recipes`)).body.recipes).toMatchObject([
    {
      id: 'first',
      title: 'Ours',
      labels: [...first.labels, 'Friday'],
      photoUrl: expect.stringContaining('/first/'),
    },
  ]);
  expect((await (await server.newUser('Stranger')).get(second.path)).status).toBe(404);
});
