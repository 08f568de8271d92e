import { newItem } from '../backend/tests/support/client';
import { expect, openTab, test } from './support/fixtures';
import { centreOf } from './support/gestures';
import { button, field } from './support/locators';
import { onRecipe, rowsOf } from './support/recipes';
import { bought, itemRow, toBuy } from './support/shopping';

/** Both halves go to one spot, whatever has come under it in between. */
async function doubleTap(locator) {
  const page = locator.page();
  const { x, y } = await centreOf(locator);
  await page.mouse.dblclick(x, y);
  await page.waitForTimeout(500);
}

async function doubleTapWhileBusy(locator) {
  await locator.page().evaluate(() => {
    const once = { once: true, capture: true };
    const freeze = () => {
      for (const end = performance.now() + 1200; performance.now() < end;);
    };
    addEventListener('click', () => addEventListener('mousedown', freeze, once), once);
  });
  await doubleTap(locator);
}

test('a double tap ticks one row and deletes one row', async ({ family, phoneOf }) => {
  await family.first.post(`${family.home.path}/items`, {
    items: ['A', 'B', 'C'].map((name) => newItem(name)),
  });
  const page = await phoneOf(family.first);
  await doubleTap(itemRow(page, 'A'));
  await expect(toBuy(page)).toHaveText(['B', 'C']);

  for (const name of ['B', 'C']) await itemRow(page, name).click();
  await expect(bought(page)).toHaveCount(3);
  await doubleTap(button(page, 'Delete C'));
  await expect(bought(page)).toHaveCount(2);
});

test('on a phone that is slow to answer the first half, a double tap still acts once', async ({
  family,
  phoneOf,
}) => {
  const { page } = await onRecipe({ family, phoneOf });
  await doubleTapWhileBusy(button(page, 'Add ingredients to shopping'));
  await button(page, 'Back').click();
  await openTab(page, 'Shopping');
  await expect(itemRow(page, 'Flour')).toContainText('200 g');

  await doubleTapWhileBusy(toBuy(page).first());
  await expect(bought(page)).toHaveCount(1);
});

test('a double tap on Save does not go on to add the ingredients, nor one on Share close its dialog', async ({
  family,
  phoneOf,
}) => {
  const { page } = await onRecipe({ family, phoneOf });
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Sponge');
  await doubleTap(button(page, 'Save'));
  await doubleTap(button(page, 'Share'));
  await expect(page.getByTestId('code')).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Back').click();
  await openTab(page, 'Shopping');
  await expect(page.getByText('Your list is empty')).toBeVisible();
});

test('on the stepper both taps count', async ({ family, phoneOf }) => {
  const { page } = await onRecipe({ family, phoneOf });
  await doubleTap(button(page, 'More servings'));
  await expect(rowsOf(page, 'Ingredients').first()).toHaveText('Flour300 g');
});

test('a double tap removes one label', async ({ family, phoneOf }) => {
  const { page } = await onRecipe({ family, phoneOf }, { labels: ['aaa', 'bbb'] });
  await button(page, 'Edit').click();
  const removable = page.getByRole('button', { name: /^Remove.*(aaa|bbb)/ });
  await removable.first().scrollIntoViewIfNeeded();
  await doubleTap(removable.first());
  await expect(removable).toHaveCount(1);
});
