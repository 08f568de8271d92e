import { newItem } from '../backend/tests/support/client';
import { expect, test } from './support/fixtures';
import { addItem, bought, itemRow, offlineBanner, storedItems, toBuy } from './support/shopping';
import { savedCopyOf } from './support/storage';

test('changes made offline survive closing the app and land once', async ({ family, phoneOf }) => {
  await family.second.post(`${family.home.path}/items`, { items: [newItem('Old'), newItem('Eggs')] });
  const page = await phoneOf(family.first);
  await expect(toBuy(page)).toHaveCount(2);
  await expect(offlineBanner(page)).toBeHidden();
  await expect.poll(savedCopyOf(page, 'items')).toContain('Eggs');

  await page.network.cut();
  await expect(offlineBanner(page)).toBeVisible();
  await addItem(page, 'Milk');
  await itemRow(page, 'Eggs').click();
  await itemRow(page, 'Old').click();
  await page.getByRole('button', { name: 'Delete Old', exact: true }).click();
  await page.reload();
  await expect(page.getByRole('checkbox')).toHaveText([/Milk/, /Eggs.*FC/]);

  page.network.restore();
  await expect
    .poll(() => storedItems(family))
    .toMatchObject([{ name: 'Eggs', status: 'bought' }, { name: 'Milk' }]);
  await expect(offlineBanner(page)).toBeHidden();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
});

test("a tab shows another's unsent changes, and sends them when that one has closed", async ({
  family,
  phoneOf,
  server,
}) => {
  const page = await phoneOf(family.first);
  const otherTab = await page.context().newPage();
  await otherTab.goto(server.origin);
  await expect(otherTab.getByText('Your list is empty')).toBeVisible();
  await page.network.cut();
  await addItem(page, 'Milk');
  await addItem(otherTab, 'Eggs');
  await expect(toBuy(page)).toHaveText(['Milk', 'Eggs']);
  await otherTab.close();
  page.network.restore();
  await expect
    .poll(async () => (await storedItems(family)).map(({ name }) => name).sort())
    .toEqual(['Eggs', 'Milk']);
});

test('without its socket the app says so and polls', async ({ family, phoneOf }) => {
  const page = await phoneOf(family.first);
  await page.network.cutSockets();
  await expect(page.getByText('No live updates')).toBeVisible();
  await family.second.post(`${family.home.path}/items`, { items: [newItem('Milk')] });
  await expect(itemRow(page, 'Milk')).toBeVisible();
});

test('a refused change is reported until it is dismissed, and the next one lands', async ({
  family,
  phoneOf,
}) => {
  const milk = newItem('Milk');
  await family.second.post(`${family.home.path}/items`, { items: [milk] });
  const page = await phoneOf(family.first);
  await expect(toBuy(page)).toHaveCount(1);
  await page.network.cut();
  await family.second.delete(`${family.home.path}/items/${milk.id}`);
  await itemRow(page, 'Milk').click();
  await addItem(page, 'Eggs');
  page.network.restore();

  const report = page.getByText('Ticking Milk was not saved in Home. That item is no longer on the list.');
  await expect(report).toBeVisible();
  await expect.poll(() => storedItems(family)).toMatchObject([{ name: 'Eggs' }]);
  await expect(bought(page)).toHaveCount(0);
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(report).toBeHidden();
});

test('events that the server holds back show when it releases them', async ({ family, phoneOf, server }) => {
  const page = await phoneOf(family.first);
  await addItem(page, 'Eggs');
  await expect.poll(savedCopyOf(page, 'items')).toContain('Eggs');
  server.events.hold();
  await family.second.post(`${family.home.path}/items`, { items: [newItem('Milk')] });
  await expect(toBuy(page)).toHaveText(['Eggs']);
  server.events.release();
  await expect(toBuy(page)).toHaveText(['Eggs', 'Milk']);
});

test('the banner moves no row', async ({ family, phoneOf }) => {
  const page = await phoneOf(family.first);
  await addItem(page, 'Milk');
  const place = await itemRow(page, 'Milk').boundingBox();
  await page.network.cut();
  await expect(offlineBanner(page)).toBeVisible();
  expect(await itemRow(page, 'Milk').boundingBox()).toEqual(place);
});
