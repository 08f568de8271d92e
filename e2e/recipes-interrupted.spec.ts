import { householdOf } from '../backend/tests/support/client';
import { ingredient } from '../backend/tests/support/recipes';
import { expect, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import { onRecipe, recipesTab, rowsOf } from './support/recipes';
import { signInThroughScreen } from './support/sign-in';

test('amounts keep the servings they were written for when two members edit at once', async ({
  family,
  phoneOf,
}) => {
  const { page, recipe, stored } = await onRecipe(
    { family, phoneOf },
    { ingredients: [ingredient('Flour', 200, 'g')] },
  );
  await button(page, 'Edit').click();
  await button(page, 'Add ingredient').click();
  await field(page, 'Ingredient 2 name').fill('Salt');
  await family.second.patch(recipe.path, {
    title: 'Big cake',
    servings: 8,
    ingredients: [ingredient('Flour', 400, 'g')],
  });
  await expect(shown(page, 'Someone has changed this recipe meanwhile')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(stored)
    .toMatchObject({ title: 'Big cake', servings: 8, ingredients: [{ quantity: 400 }, { name: 'Salt' }] });
});

test('a typed line is read on saving, but a stored name and a row with its own amount are not', async ({
  family,
  phoneOf,
}) => {
  const { page, stored } = await onRecipe({ family, phoneOf }, { ingredients: [ingredient('3 bean mix')] });
  await button(page, 'Edit').click();
  for (const [index, line] of ['200 g flour', '5 spice powder'].entries()) {
    await button(page, 'Add ingredient').click();
    await field(page, `Ingredient ${index + 2} name`).pressSequentially(line);
  }
  await field(page, 'Ingredient 3 quantity').fill('1');
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject({
    ingredients: [
      { name: '3 bean mix', quantity: null },
      { name: 'flour', quantity: 200, unit: 'g' },
      { name: '5 spice powder', quantity: 1 },
    ],
  });
});

test('after a reload, Save leads to the recipe and Back to the recipes', async ({ family, phoneOf }) => {
  const { page } = await onRecipe({ family, phoneOf });
  await button(page, 'Edit').click();
  await expect(field(page, 'Title')).toBeVisible();
  await page.reload();
  await field(page, 'Title').fill('Sponge');
  await button(page, 'Save').click();
  await expect(rowsOf(page, 'Ingredients')).toHaveCount(3);
  await button(page, 'Back').click();
  await expect(page.getByTestId('recipe-title')).toHaveText(['Sponge']);
});

const LOSSES = {
  'the membership': async ({ family, page }) => {
    await family.first.delete(`${family.home.path}/members/${family.second.user.id}`);
    await expect(shown(page, 'You are no longer in Home')).toBeVisible();
  },
  'the session': async ({ family, page, server }) => {
    await family.second.post('/auth/sign-out');
    await signInThroughScreen(page, family.second.user.email, server.lastCode);
  },
};

for (const [what, lose] of Object.entries(LOSSES)) {
  test(`losing ${what} under the editor leaves its text as a draft`, async ({ family, phoneOf, server }) => {
    await family.second.patch((await householdOf(family.second)).path, { name: 'Cabin' });
    const page = await recipesTab(phoneOf, family.second);
    await button(page, 'New recipe').click();
    await field(page, 'Title').fill('Stew');
    await field(page, 'Ingredient 1 name').fill('carrots');
    await field(page, 'Ingredient 1 quantity').fill('lots');
    await lose({ family, page, server });

    await page.getByRole('button', { name: /^Cabin/ }).click();
    await button(page, 'Open draft').click();
    await expect(field(page, 'Title')).toHaveValue('Stew');
    await expect(field(page, 'Ingredient 1 name')).toHaveValue('carrots');
    await expect(field(page, 'Ingredient 1 quantity')).toHaveValue('lots');
  });
}
