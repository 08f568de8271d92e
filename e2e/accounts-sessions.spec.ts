import { DAY } from '@shared-recipe-shopping/core';
import { expect, openTab, test } from './support/fixtures';
import { button } from './support/locators';
import { addItem, itemRow, storedItems } from './support/shopping';
import { signInThroughScreen } from './support/sign-in';
import { storedKeys } from './support/storage';

const expectSignIn = (page) => expect(button(page, 'Send code')).toBeVisible();
const statusOf = async (client) => (await client.get('/me')).status;
const itemsOf = async (family) => (await storedItems(family)).map(({ name }) => name);

async function addShownItem(page, name) {
  await addItem(page, name);
  await expect(itemRow(page, name)).toBeVisible();
}

async function signOut(page) {
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
}

test('signing out ends the session and leaves nothing on the device', async ({ family, phoneOf }) => {
  const page = await phoneOf(family.first);
  await addShownItem(page, 'Milk');
  await expect.poll(() => itemsOf(family)).toEqual(['Milk']);
  await expect.poll(async () => (await storedKeys(page)).join()).toMatch(/cache\/.*items/);

  await signOut(page);
  await expectSignIn(page);
  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toHaveValue('');
  await expect.poll(() => statusOf(family.first)).toBe(401);
  await expect.poll(() => storedKeys(page)).toEqual([]);
  await page.goBack();
  await expect(page.getByText('Milk')).toBeHidden();
});

test('offline, signing out warns of unsent changes, works, and revokes the token at the next contact', async ({
  family,
  phoneOf,
}) => {
  const page = await phoneOf(family.first);
  await page.network.cut();
  await addShownItem(page, 'Milk');
  await addShownItem(page, 'Eggs');
  await signOut(page);
  await expect(page.getByText('2 unsent changes will be lost')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expectSignIn(page);
  await expect.poll(() => storedKeys(page)).toEqual(['tokens-to-revoke']);

  await page.reload();
  await expectSignIn(page);
  expect(await statusOf(family.first)).toBe(200);
  page.network.restore();
  await expect.poll(() => statusOf(family.first)).toBe(401);
  await expect.poll(() => storedKeys(page)).toEqual([]);
  expect(await itemsOf(family)).toEqual([]);
});

test("no network error signs anyone out, not even a proxy's 401", async ({ family, phoneOf }) => {
  const page = await phoneOf(family.first);
  await expect.poll(async () => (await storedKeys(page)).join()).toMatch(/cache\/.*households/);
  await page.network.cutSockets();
  const faults = [
    (route) => route.abort(),
    (route) => route.fulfill({ status: 502, body: 'Bad gateway' }),
    (route) =>
      route.fulfill({ status: 401, json: { error: { code: 'portal', message: 'Log in to the Wi-Fi' } } }),
  ];
  for (const fault of faults) {
    await page.route('**/api/**', fault);
    await page.reload();
    await expect(
      page.getByText(/Offline — changes will sync|Your changes wait on this device/),
    ).toBeVisible();
  }
  await page.unrouteAll();
  await addShownItem(page, 'Milk');
  await expect.poll(() => itemsOf(family)).toEqual(['Milk']);
});

test('a 401 returns to Sign-in and keeps unsent changes for that user alone', async ({
  server,
  family,
  phoneOf,
}) => {
  const page = await phoneOf(family.first);
  await page.network.cut();
  await addShownItem(page, 'Milk');
  await family.first.post('/auth/sign-out');
  page.network.restore();
  await expect(
    page.getByText('This device was signed out. Sign in again to send 1 unsent change.'),
  ).toBeVisible();

  await signInThroughScreen(page, family.second.user.email, server.lastCode);
  await page.getByRole('button', { name: /^Home/ }).click();
  await expect(page.getByText('Your list is empty')).toBeVisible();
  await signOut(page);
  await expectSignIn(page);
  expect(await itemsOf(family)).toEqual([]);

  await page.reload();
  await signInThroughScreen(page, family.first.user.email, server.lastCode);
  await expect.poll(() => itemsOf(family)).toEqual(['Milk']);
});

test('a session that has lain unused for 90 days leads to Sign-in', async ({ server, family, phoneOf }) => {
  const page = await phoneOf(family.first);
  await page.goto('about:blank');
  server.clock.advance(90 * DAY);
  await page.clock.setSystemTime(server.clock.now());
  await page.goto(server.origin);
  await expect(page.getByText('This device was signed out. It was not used for 90 days.')).toBeVisible();
});

test("a second tab's unsent changes are warned of, and that tab follows a sign-out and a sign-in", async ({
  server,
  family,
  phoneOf,
}) => {
  const page = await phoneOf(family.first);
  await expect.poll(async () => (await storedKeys(page)).join()).toMatch(/cache\/.*households/);
  const tab = await page.context().newPage();
  await tab.goto(server.origin);
  await expect(tab.getByText('Your list is empty')).toBeVisible();
  await page.network.cut();
  await addItem(tab, 'Milk');

  await signOut(page);
  await expect(page.getByText('1 unsent change will be lost')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expectSignIn(tab);
  await expect.poll(() => storedKeys(page)).toEqual(['tokens-to-revoke']);

  page.network.restore();
  await signInThroughScreen(page, family.second.user.email, server.lastCode);
  await expect(button(tab, `Account (${family.second.user.email})`)).toBeVisible();
  expect(await itemsOf(family)).toEqual([]);
});
