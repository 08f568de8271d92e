import { describe, expect, test } from 'vitest';
import { householdOf, newItem, withKey } from '../support/client';
import { freshHousehold } from '../support/each-test';
import { ingredient, newRecipe, recipeIn, stepsOf } from '../support/recipes';

const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));

test('a recipe comes back as written, and reaches the other member as one pushed row', async () => {
  const { creator, member, home } = await freshHousehold();
  await recipeIn(home, creator, 'Earlier');
  const { changes } = await member.listen(home.id);
  const written = newRecipe('Crème brûlée <b>', { labels: ['Dessert'] });
  const { body } = await creator.post(`${home.path}/recipes`, written);
  expect(body).toEqual({
    ...written,
    householdId: home.id,
    photoUrl: null,
    origin: 'own',
    externalId: null,
    createdBy: creator.user.id,
    updatedAt: expect.any(String),
  });
  expect((await member.get(`/recipes/${body.id}`)).body).toEqual(body);
  expect((await member.get(`${home.path}/recipes`)).body.recipes).toContainEqual(body);
  await expect.poll(() => changes.at(-1)?.changes).toEqual({ recipes: { upserted: [body] } });
});

test('omitted lists, a null quantityMax and steps out of order are tidied', async () => {
  const { creator, home } = await freshHousehold();
  const bare = await creator.post(`${home.path}/recipes`, { id: 'toast', title: ' Toast ', servings: 1 });
  expect(bare.body).toMatchObject({ title: 'Toast', ingredients: [], steps: [], labels: [] });
  const { body } = await creator.patch('/recipes/toast', {
    ingredients: [{ id: 'a', name: 'Bread', quantityMax: null }],
    steps: [
      { id: 'b', text: 'Butter', order: 7 },
      { id: 'a', text: 'Toast', order: 2 },
    ],
  });
  expect(body.ingredients).toEqual([{ id: 'a', name: 'Bread', quantity: null, unit: null }]);
  expect(body.steps).toEqual([
    { id: 'a', text: 'Toast', minutes: null, order: 0 },
    { id: 'b', text: 'Butter', minutes: null, order: 1 },
  ]);
});

test("one member's new title does not undo another's ingredients", async () => {
  const { creator, member, home } = await freshHousehold();
  const recipe = await recipeIn(home, creator, 'Cake', { labels: ['sweet'] });
  const ingredients = [ingredient('Eggs', 3)];
  await Promise.all([
    creator.patch(recipe.path, { title: 'Torte' }),
    member.patch(recipe.path, { ingredients }),
  ]);
  expect((await member.get(recipe.path)).body).toMatchObject({
    title: 'Torte',
    ingredients,
    steps: recipe.steps,
    labels: ['sweet'],
  });
});

test('what only the server sets cannot be written', async () => {
  const { creator, home } = await freshHousehold();
  const fields = { origin: 'retailer', photoUrl: '/elsewhere', createdBy: 'someone', householdId: 'other' };
  const recipe = await recipeIn(home, creator, 'Cake', fields);
  expect((await creator.patch(recipe.path, fields)).body).toMatchObject({
    origin: 'own',
    photoUrl: null,
    createdBy: creator.user.id,
    householdId: home.id,
  });
});

test('labels keep their first spelling, within a recipe and across the household', async () => {
  const { creator, home } = await freshHousehold();
  const first = await recipeIn(home, creator, 'Soup', { labels: ['Vegan', 'VEGAN ', 'quick'] });
  expect(first.labels).toEqual(['Vegan', 'quick']);
  expect((await recipeIn(home, creator, 'Stew', { labels: ['vegan'] })).labels).toEqual(['Vegan']);
  // Nothing else uses "quick", so this recipe may respell it.
  expect((await creator.patch(first.path, { labels: ['Quick'] })).body.labels).toEqual(['Quick']);
  const elsewhere = await householdOf(creator);
  expect((await recipeIn(elsewhere, creator, 'Stew', { labels: ['vegan'] })).labels).toEqual(['vegan']);
});

describe('limits', () => {
  test('a recipe at every limit is accepted', async () => {
    const { creator, home } = await freshHousehold();
    const fields = {
      servings: 99,
      ingredients: many(100, () => ingredient('🥕'.repeat(200), 1_000_000, 'u'.repeat(32))),
      steps: stepsOf(...many(50, () => ['🥕'.repeat(4000), 43_200])),
      labels: many(10, (index) => String(index).repeat(24)),
    };
    expect(await recipeIn(home, creator, '🍰'.repeat(80), fields)).toMatchObject(fields);
  });

  test.each([
    [{ title: '  ' }, 'The title is required'],
    [{ title: 'a'.repeat(81) }, 'at most 80 characters'],
    [{ servings: 0 }, 'from 1 to 99'],
    [{ servings: 100 }, 'from 1 to 99'],
    [{ servings: 1.5 }, 'whole number'],
    [{ ingredients: many(101, () => ingredient('Salt')) }, 'at most 100 ingredients'],
    [{ ingredients: [ingredient('Salt', 0)] }, 'above 0'],
    [{ ingredients: [{ ...ingredient('Salt', 2), quantityMax: 1 }] }, 'smaller amount to the larger'],
    [{ ingredients: many(2, () => ({ id: 'same', name: 'Salt' })) }, 'an id of its own'],
    [{ steps: stepsOf(...many(51, () => 'Stir')) }, 'at most 50 steps'],
    [{ steps: stepsOf('a'.repeat(4001)) }, 'at most 4,000 characters'],
    [{ steps: stepsOf(['Stir', 0]) }, 'Minutes must be'],
    [{ steps: [null] }, 'expected object'],
    [{ labels: many(11, String) }, 'at most 10 labels'],
    [{ labels: ['a'.repeat(25)] }, 'at most 24 characters'],
    [{ labels: [''] }, 'A label is required'],
    [{ labels: [7] }, 'A label must be text'],
    [{ labels: 'vegan' }, 'must be a list'],
  ])('case %# is refused on creating and on changing', async (fields, message) => {
    const { creator, home } = await freshHousehold();
    const { path, ...recipe } = await recipeIn(home, creator);
    for (const reply of [
      await creator.post(`${home.path}/recipes`, newRecipe('Bad', fields)),
      await creator.patch(path, fields),
    ]) {
      expect([reply.status, reply.body.error.message]).toEqual([400, expect.stringContaining(message)]);
    }
    expect((await creator.get(`${home.path}/recipes`)).body.recipes).toEqual([recipe]);
  });

  test('a household holds at most 10,000 recipes', async () => {
    const { server, creator, home } = await freshHousehold();
    const rows = many(9_999, (index) => ({ id: `r${index}`, householdId: home.id, json: '{}' }));
    await server.context.database.db.insertInto('recipes').values(rows).execute();
    const replies = await Promise.all(many(2, () => creator.post(`${home.path}/recipes`, newRecipe())));
    expect(replies.map(({ body }) => body.error?.message).sort()).toEqual([
      'A household can have at most 10,000 recipes',
      undefined,
    ]);
  });
});

test("a taken id never overwrites a recipe, this household's or another's", async () => {
  const { server, creator, home } = await freshHousehold();
  const { id, path } = await recipeIn(home, creator, 'Mine');
  const outsider = await server.newUser();
  const elsewhere = await householdOf(outsider);
  expect((await outsider.post(`${elsewhere.path}/recipes`, newRecipe('Theirs', { id }))).status).toBe(409);
  expect((await creator.post(`${home.path}/recipes`, newRecipe('Again', { id }))).status).toBe(409);
  expect((await creator.get(path)).body.title).toBe('Mine');
});

test('to a non-member a recipe is as missing as one that never was, also with a used key', async () => {
  const { server, creator, home } = await freshHousehold();
  const recipe = await recipeIn(home, creator);
  const outsider = await server.newUser();
  const key = withKey();
  await outsider.post(`${(await householdOf(outsider)).path}/recipes`, newRecipe(), key);
  const missing = await outsider.get('/recipes/never');
  expect(missing.status).toBe(404);
  for (const headers of [{}, key])
    expect((await outsider.get(recipe.path, undefined, headers)).body).toEqual(missing.body);
});

test('deleting keeps the shopping items with their source title, and can be repeated', async () => {
  const { creator, member, home } = await freshHousehold();
  const recipe = await recipeIn(home, creator);
  const source = { sourceRecipeId: recipe.id, sourceRecipeTitle: recipe.title };
  await creator.post(`${home.path}/items`, { items: [newItem('Flour', source)] });
  const key = withKey();
  expect((await member.delete(recipe.path, undefined, key)).status).toBe(204);
  expect((await member.delete(recipe.path, undefined, key)).status).toBe(204);
  expect((await creator.patch(recipe.path, { title: 'Back' })).status).toBe(404);
  expect((await creator.get(`${home.path}/recipes`)).body.recipes).toEqual([]);
  expect((await creator.get(`${home.path}/items`)).body.items).toMatchObject([source]);
});
