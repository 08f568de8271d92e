import { newItem } from '../backend/tests/support/client';
import { expect, test } from './support/fixtures';
import { addField, addItem, bought, itemRow, toBuy } from './support/shopping';

test('acceptance check 2: an added item reaches the other member within 3 s', async ({ family, phoneOf }) => {
  const [a, b] = [await phoneOf(family.first), await phoneOf(family.second)];
  await addItem(a, 'Milk');
  await expect(itemRow(b, 'Milk')).toBeVisible({ timeout: 3000 });
  await expect(addField(a)).toBeFocused();
  await expect(addField(a)).toBeEmpty();
  await addField(a).press('Enter');
  await expect(addField(a)).not.toBeFocused();
});

test("acceptance check 3: a tapped item moves to Bought with the tapper's initials", async ({
  family,
  phoneOf,
}) => {
  await family.first.post(`${family.home.path}/items`, { items: [newItem('Eggs')] });
  const page = await phoneOf(family.second);
  await itemRow(page, 'Eggs').tap();
  await expect(page.getByTestId('bought').getByRole('checkbox', { checked: true })).toHaveText(/Eggs.*SS$/);

  await page.getByRole('button', { name: 'Bought, 1 item' }).click();
  await expect(bought(page)).toHaveCount(0);
  await page.getByRole('button', { name: 'Bought, 1 item' }).click();
  await itemRow(page, 'Eggs').click();
  await expect(toBuy(page)).toHaveText(['Eggs']);
});

test('acceptance check 11: what is often added is the first suggestion, also offline', async ({
  family,
  phoneOf,
}) => {
  const page = await phoneOf(family.first);
  await page.network.cut();
  for (const name of ['Bananas', 'Bananas', 'Bananas', 'Fresh básil', 'Kebab', 'Bacon']) {
    await addItem(page, name);
    if (name !== 'Bacon') await toBuy(page).first().click();
  }
  await addField(page).fill('ba');
  const suggestions = page.getByRole('group', { name: 'Suggestions' }).getByRole('button', { name: /^Add / });
  await expect(suggestions).toHaveText(['Bananas', 'Fresh básil']);

  await suggestions.first().click();
  await expect(toBuy(page)).toHaveText(['Bacon', 'Bananas']);
  await expect(addField(page)).toBeFocused();
});

test('"Clear bought" asks first, and leaves what was bought or unticked meanwhile', async ({
  family,
  phoneOf,
}) => {
  const items = ['Seen', 'Unticked', 'Late'].map((name) => newItem(name));
  const setStatus = ({ id }, status) => family.second.patch(`${family.home.path}/items/${id}`, { status });
  await family.first.post(`${family.home.path}/items`, { items });
  for (const item of items.slice(0, 2)) await setStatus(item, 'bought');
  const page = await phoneOf(family.first);

  await page.getByRole('button', { name: 'Clear bought' }).click();
  await expect(page.getByText('This deletes 2 bought items')).toBeVisible();
  await setStatus(items[1], 'toBuy');
  await setStatus(items[2], 'bought');
  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await expect(page.getByRole('checkbox')).toHaveText([/Unticked/, /Late/]);
});

test('an item can be moved and deleted with the keyboard alone', async ({ family, phoneOf }) => {
  await family.first.post(`${family.home.path}/items`, {
    items: ['A', 'B', 'C'].map((name) => newItem(name)),
  });
  const page = await phoneOf(family.first);
  async function choose(name, action) {
    await page.getByRole('button', { name: `Edit, move or delete ${name}` }).press('Enter');
    await page.getByRole('button', { name: action, exact: true }).press('Enter');
  }
  await choose('C', 'Move up');
  await expect(toBuy(page)).toHaveText(['A', 'C', 'B']);
  await choose('A', 'Move down');
  await choose('B', 'Delete');
  await expect(toBuy(page)).toHaveText(['C', 'A']);
  await itemRow(page, 'A').press('Space');
  await expect(bought(page)).toHaveCount(1);
});

test('a name that is too long is refused and stays in the field; markup stays text', async ({
  family,
  phoneOf,
}) => {
  const page = await phoneOf(family.first);
  await addItem(page, 'x'.repeat(201));
  await expect(page.getByText('The name can have at most 200 characters')).toBeVisible();
  await expect(addField(page)).toHaveValue('x'.repeat(201));
  await addItem(page, '<img src=x onerror=alert(1)>');
  await expect(toBuy(page)).toHaveText(['<img src=x onerror=alert(1)>']);
});
