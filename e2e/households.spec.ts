import { newItem } from '../backend/tests/support/client';
import { expect, openTab, test } from './support/fixtures';
import { button } from './support/locators';
import { bought, offlineBanner, toBuy } from './support/shopping';

const menu = (page) => page.getByRole('button', { name: /Switch household/ });
const confirm = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

async function openSettings(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^\W*Household settings/ }).click();
}

test('the picker is on every tab, leads to Create/Join, and the choice is remembered', async ({
  family,
  phoneOf,
}) => {
  await family.first.post(`${family.home.path}/items`, { items: [newItem('Milk')] });
  const page = await phoneOf(family.first);
  for (const tab of ['Recipes', 'Saved lists', 'Shopping', 'Timers', 'Settings']) {
    await openTab(page, tab);
    await expect(menu(page)).toHaveText(/Home/);
  }
  await menu(page).click();
  await button(page, 'Create or join a household').click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill('zzzz zzzz');
  await button(page, 'Join household').click();
  await expect(page.getByText('Code not found')).toBeVisible();
  await page.getByRole('textbox', { name: 'Household name' }).fill('Cabin');
  await button(page, 'Create household').click();
  await expect(page.getByText('Your list is empty — add an item or a recipe')).toBeVisible();

  await page.reload();
  await expect(menu(page)).toHaveText(/Cabin/);
  await menu(page).click();
  await page.getByRole('button', { name: /^Home/ }).click();
  await expect(toBuy(page)).toHaveText(['Milk']);
});

test('the creator renames, copies and regenerates the code, and removes a member', async ({
  family,
  phoneOf,
}) => {
  const milk = newItem('Milk');
  await family.second.post(`${family.home.path}/items`, { items: [milk] });
  await family.second.patch(`${family.home.path}/items/${milk.id}`, { status: 'bought' });
  const creator = await phoneOf(family.first, { permissions: ['clipboard-read', 'clipboard-write'] });
  const member = await phoneOf(family.second);
  await openSettings(creator);

  await button(creator, 'Rename household').click();
  await creator.getByRole('textbox', { name: 'Household name' }).fill('The flat');
  await confirm(creator, 'Save');
  await expect(menu(member)).toHaveText(/The flat/);

  await button(creator, 'Copy invite code').click();
  await expect(button(creator, 'Copied')).toBeVisible();
  expect(await creator.evaluate(() => navigator.clipboard.readText())).toBe(family.home.inviteCode);
  await button(creator, 'Regenerate code').click();
  await confirm(creator, 'Regenerate');
  await expect(creator.getByTestId('code')).not.toHaveText(family.home.inviteCode);

  await button(creator, 'Remove Second Shopper').click();
  await confirm(creator, 'Remove');
  await expect(button(member, 'Create household')).toBeVisible();
  await button(creator, 'Back').click();
  await openTab(creator, 'Shopping');
  await expect(bought(creator)).toHaveAccessibleName('Milk, bought by Former member');
});

test('the role passes on when the creator leaves, and the last member is warned', async ({
  family,
  phoneOf,
}) => {
  const [creator, member] = [await phoneOf(family.first), await phoneOf(family.second)];
  await openSettings(member);
  await expect(button(member, 'Leave')).toBeVisible();
  await expect(member.getByRole('button', { name: /^(Delete household|Rename|Remove)/ })).toHaveCount(0);

  await openSettings(creator);
  await button(creator, 'Leave').click();
  await expect(creator.getByText('Second Shopper becomes the creator')).toBeVisible();
  await confirm(creator, 'Leave');
  await expect(button(creator, 'Create household')).toBeVisible();

  await button(member, 'Leave').click();
  await expect(member.getByText('Leaving deletes Home and everything in it')).toBeVisible();
  await confirm(member, 'Cancel');
  await button(member, 'Delete household').click();
  await confirm(member, 'Delete household');
  await expect(button(member, 'Create household')).toBeVisible();
  expect((await family.second.get('/households')).body.households).toEqual([]);
});

test('what needs a connection says "You\'re offline" and keeps what was typed', async ({
  family,
  phoneOf,
}) => {
  const page = await phoneOf(family.first);
  await page.network.cut();
  await expect(offlineBanner(page)).toBeVisible();
  await openSettings(page);
  for (const [opener, action] of [
    ['Regenerate code', 'Regenerate'],
    ['Remove Second Shopper', 'Remove'],
    ['Leave', 'Leave'],
    ['Delete household', 'Delete household'],
  ]) {
    await button(page, opener).click();
    await confirm(page, action);
    await expect(page.getByText("You're offline")).toBeVisible();
    await confirm(page, 'Cancel');
  }
  await button(page, 'Back').click();
  await menu(page).click();
  await button(page, 'Create or join a household').click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill('ABCDEFGH');
  await button(page, 'Join household').click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue('ABCDEFGH');
});

test('households of one name are told apart, and their settings say when the device is offline', async ({
  family: { first },
  phoneOf,
}) => {
  const page = await phoneOf(first);
  await first.post('/households', { name: 'Home' });
  await menu(page).click();
  await expect(page.getByRole('button', { name: /^Home.*2 members · With Second Shopper/ })).toBeVisible();
  await page.getByRole('button', { name: /^Home.*1 member · Only you/ }).click();
  await expect(button(page, 'Household: Home, Only you. Switch household')).toBeVisible();

  await openSettings(page);
  await expect(button(page, 'Invite someone')).toBeInViewport();
  await page.network.cut();
  await expect(offlineBanner(page)).toBeVisible();
});
