import { contentOf, recipeContentSchema } from '@shared-recipe-shopping/core';
import { expect, test } from 'vitest';
import { freshHousehold } from '../support/each-test';

test('the retailer has at least 20 valid recipes with labels, timed steps, and metric and cup measures', async () => {
  const { creator } = await freshHousehold();
  const { recipes } = (await creator.get('/retailer/recipes')).body;
  expect(recipes.length).toBeGreaterThanOrEqual(20);
  expect(new Set(recipes.map(({ id }) => id)).size).toBe(recipes.length);
  for (const recipe of recipes) {
    expect(recipeContentSchema.parse(recipe)).toEqual(contentOf(recipe));
    expect(recipe.labels, recipe.title).not.toEqual([]);
    expect(
      recipe.steps.some(({ minutes }) => minutes),
      recipe.title,
    ).toBe(true);
  }
  const units = recipes.flatMap(({ ingredients }) => ingredients.map(({ unit }) => unit));
  expect(units).toEqual(expect.arrayContaining(['g', 'ml', 'cup']));
});

test("saving twice makes one copy, which is the household's to edit or to delete and save again", async () => {
  const { creator, member, home } = await freshHousehold();
  const [original] = (await creator.get('/retailer/recipes')).body.recipes;
  const save = (client, id, externalId = original.externalId) =>
    client.post(`${home.path}/recipes/from-retailer`, { id, externalId });
  const read = async () => (await creator.get(`${home.path}/recipes`)).body.recipes;

  const [{ body: copy }, second] = await Promise.all([save(creator, 'a'), save(member, 'b')]);
  expect(second.body).toEqual(copy);
  expect(await read()).toMatchObject([
    { ...contentOf(original), origin: 'retailer', externalId: original.externalId },
  ]);

  await member.patch(`/recipes/${copy.id}`, { title: 'Ours' });
  expect((await save(creator, 'c')).body.title).toBe('Ours');
  await member.delete(`/recipes/${copy.id}`);
  expect((await save(creator, 'd')).body).toMatchObject({ id: 'd', title: original.title });
  expect((await save(creator, 'e', 'unknown')).status).toBe(404);
  expect((await creator.patch(`/recipes/${original.id}`, { title: 'Mine' })).status).toBe(404);
});
