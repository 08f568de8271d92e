import { ingredient } from '../backend/tests/support/recipes';
import { expect, openTab, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import { onRecipe, recipesTab, rowsOf } from './support/recipes';
import { storedItems, toBuy } from './support/shopping';

test('acceptance check 4: 200 g of flour for 4 is 300 g for 6', async ({ family, phoneOf }) => {
  const { page } = await onRecipe({ family, phoneOf });
  await button(page, 'More servings').click();
  await button(page, 'More servings').click();
  await expect(rowsOf(page, 'Ingredients')).toHaveText(['Flour300 g', 'Cocoa½ cup', 'Salt']);
  await expect(shown(page, 'Times, heat and tin sizes are not scaled')).toBeVisible();
  await button(page, 'Reset to 4 servings').click();
  await expect(rowsOf(page, 'Ingredients')).toHaveText(['Flour200 g', 'Cocoa⅓ cup', 'Salt']);
});

test('acceptance check 5: the ingredients are added, once per double tap, each marked with the recipe', async ({
  family,
  phoneOf,
}) => {
  const { page } = await onRecipe({ family, phoneOf });
  await button(page, 'Add ingredients to shopping').dblclick();
  await expect(shown(page, '3 items added to shopping for 4 servings')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Shopping');
  await expect(toBuy(page)).toHaveText([/Flour.*200 g/, /Cocoa.*⅓ cup/, /Salt/]);
  await expect(toBuy(page).filter({ hasText: 'from Chocolate Cake' })).toHaveCount(3);
});

test('typed and pasted amounts scale, and reach the list unrounded', async ({ family, phoneOf }) => {
  const page = await recipesTab(phoneOf, family.first, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'New recipe').click();
  await field(page, 'Title').fill('Pancakes');
  await field(page, 'Servings').fill('3');
  await page.evaluate(() =>
    navigator.clipboard.writeText('• 1 1/2 cups flour\r\n\r\n- 2-3 eggs\r\nsalt to taste'),
  );
  await field(page, 'Ingredient 1 name').press('ControlOrMeta+v');
  await expect(field(page, 'Ingredient 3 name')).toHaveValue('salt to taste');

  await button(page, 'Add ingredient').click();
  await page.keyboard.type('sugar');
  await field(page, 'Ingredient 4 unit').fill('g');
  await field(page, 'Ingredient 4 quantity').fill('lots');
  await button(page, 'Save').click();
  await expect(shown(page, /^Ingredient 4: /)).toBeVisible();
  await field(page, 'Ingredient 4 quantity').fill('12,5');
  await expect(shown(page, 'Reads as 12½').or(shown(page, 'Reads as 12.5'))).toBeVisible();
  await button(page, 'Save').click();

  await expect(button(page, 'Edit')).toBeVisible();
  await field(page, 'Servings').fill('4');
  await expect(rowsOf(page, 'Ingredients')).toHaveText([
    'flour2 cups',
    /^eggs2⅔.4$/,
    'salt to taste',
    /^sugar16⅔ g/,
  ]);
  await button(page, 'Add ingredients to shopping').click();
  await expect
    .poll(async () => (await storedItems(family)).map(({ quantity }) => quantity))
    .toEqual([2, 4, null, 50 / 3]);
});

test('editing while scaled edits the base amounts, and saving moves no other amount', async ({
  family,
  phoneOf,
}) => {
  const ingredients = [
    ingredient('Flour', 200, 'g'),
    ingredient('Cocoa', 1 / 3, 'cup'),
    ingredient('Milk', 1.125, 'l'),
  ];
  const { page, stored } = await onRecipe({ family, phoneOf }, { ingredients }, { locale: 'de-DE' });
  await field(page, 'Servings').fill('8');
  await button(page, 'Edit').click();
  await expect(field(page, 'Servings')).toHaveValue('4');
  await expect(field(page, 'Ingredient 1 quantity')).toHaveValue('200');
  await field(page, 'Ingredient 1 quantity').fill('250');
  await button(page, 'Save').click();
  await expect(rowsOf(page, 'Ingredients').first()).toHaveText('Flour500 g');
  await expect
    .poll(stored)
    .toMatchObject({ servings: 4, ingredients: [{ quantity: 250 }, ingredients[1], ingredients[2]] });
});
