import { test } from './support/built-server';
import { expect, openTab } from './support/fixtures';
import { button, field } from './support/locators';
import { rowsOf } from './support/recipes';
import { bought, itemRow, offlineBanner, toBuy } from './support/shopping';
import { signInThroughScreen } from './support/sign-in';

test('the main job on the built server: two people, a scaled recipe, one live list, a restart', async ({
  built,
  newPhone,
}) => {
  await built.start();
  async function signedIn(email) {
    const page = await newPhone();
    await page.goto(built.origin);
    await signInThroughScreen(page, email, built.codeInTerminal);
    return page;
  }

  const a = await signedIn('head.cook@example.com');
  await field(a, 'Household name').fill('Home');
  await button(a, 'Create household').click();
  await expect(a.getByText('Your list is empty — add an item or a recipe')).toBeVisible();
  await openTab(a, 'Settings');
  await a.getByRole('button', { name: /^Household settings/ }).click();
  const inviteCode = await a.getByTestId('code').textContent();
  await button(a, 'Back').click();

  const b = await signedIn('busy.shopper@example.com');
  await field(b, 'Invite code').fill(inviteCode);
  await button(b, 'Join household').click();
  await expect(b.getByText('Your list is empty')).toBeVisible();

  await openTab(a, 'Recipes');
  await button(a, 'New recipe').click();
  await field(a, 'Title').fill('Chocolate Cake');
  await field(a, 'Servings').fill('4');
  const ingredients = [
    ['Flour', '200', 'g'],
    ['Eggs', '3', ''],
    ['Cocoa', '1/2', 'cup'],
  ];
  for (const [index, values] of ingredients.entries()) {
    if (index > 0) await button(a, 'Add ingredient').click();
    for (const [column, label] of ['name', 'quantity', 'unit'].entries()) {
      await field(a, `Ingredient ${index + 1} ${label}`).fill(values[column]);
    }
  }
  await button(a, 'Save').click();
  await button(a, 'More servings').click();
  await button(a, 'More servings').click();
  await expect(rowsOf(a, 'Ingredients')).toHaveText(['Flour300 g', 'Eggs4½', 'Cocoa¾ cup']);
  await button(a, 'Add ingredients to shopping').click();
  await button(a, 'Back').click();
  await openTab(a, 'Shopping');

  await expect(toBuy(b).filter({ hasText: 'from Chocolate Cake' })).toHaveCount(3);
  await itemRow(b, 'Flour').click();
  for (const page of [a, b]) await expect(bought(page)).toHaveText(/Flour300 g.*BS$/);

  await built.stop();
  await expect(offlineBanner(a)).toBeVisible();
  await built.start();
  await expect(offlineBanner(a)).toBeHidden();

  // A new browser has no copy, so all that it shows comes from the restarted server.
  const fresh = await signedIn('head.cook@example.com');
  await fresh.getByRole('button', { name: /^Home/ }).click();
  for (const page of [a, b, fresh])
    await expect(page.getByRole('checkbox')).toHaveText([/Eggs/, /Cocoa/, /Flour300 g.*BS$/]);
  await openTab(fresh, 'Recipes');
  await expect(fresh.getByTestId('recipe-title')).toHaveText(['Chocolate Cake']);
});
