import { newItem } from '../backend/tests/support/client';
import { expect, openTab, test } from './support/fixtures';
import { button, field } from './support/locators';
import { addItem, toBuy } from './support/shopping';

test('acceptance check 10: a saved list of 4 is added in one write, with a toast', async ({
  family,
  phoneOf,
}) => {
  const items = [
    newItem('Milk', { quantity: 1.5, unit: 'l' }),
    ...['Eggs', 'Rice', 'Tea'].map((name) => newItem(name)),
  ];
  await family.first.post(`${family.home.path}/saved-lists`, { id: 'weekly', name: 'Weekly', items });
  const page = await phoneOf(family.second);
  const writes = [];
  page.on('request', (request) => request.method() === 'POST' && writes.push(request));

  await openTab(page, 'Saved lists');
  await page.getByRole('button', { name: /Weekly/ }).click();
  await button(page, 'Add all to shopping').dblclick();
  await expect(page.getByText('4 items added to shopping')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Shopping');
  await expect(toBuy(page)).toHaveText(['Milk1½ l', 'Eggs', 'Rice', 'Tea']);
  expect(writes).toHaveLength(1);
});

test('a list is made, edited and renamed offline, syncs, and is deleted', async ({ family, phoneOf }) => {
  const page = await phoneOf(family.first);
  const stored = async () => (await family.second.get(`${family.home.path}/saved-lists`)).body.savedLists;
  await openTab(page, 'Saved lists');
  await expect(page.getByText('No saved lists yet')).toBeVisible();
  await page.network.cut();

  await button(page, 'New list').click();
  await button(page, 'Create').click();
  await expect(page.getByText('The name is required')).toBeVisible();
  await field(page, 'List name').fill('Baking');
  await button(page, 'Create').click();
  for (const name of ['Sugar', 'Yeast']) await addItem(page, `1/3 cups ${name}`);
  await page.getByRole('button', { name: /^Edit Sugar/ }).click();
  await field(page, 'Name').fill('Brown sugar');
  await button(page, 'Save').click();
  await button(page, 'Delete Yeast').click();
  await button(page, 'Rename list').click();
  await field(page, 'List name').fill('Cakes');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Edit / })).toHaveText(['Brown sugar⅓ cup']);

  page.network.restore();
  await expect
    .poll(stored)
    .toMatchObject([{ name: 'Cakes', items: [{ name: 'Brown sugar', quantity: 1 / 3 }] }]);
  await button(page, 'Delete list').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No saved lists yet')).toBeVisible();
  await expect.poll(stored).toEqual([]);
});
