import { expect, test } from 'vitest';
import { newItem } from './support/client';
import { freshHousehold } from './support/each-test';

async function weeklyList(items = []) {
  const { creator, member, home } = await freshHousehold();
  const lists = `${home.path}/saved-lists`;
  await creator.post(lists, { id: 'weekly', name: 'Weekly', items });
  return {
    creator,
    member,
    path: `${lists}/weekly`,
    read: async () => (await member.get(lists)).body.savedLists,
  };
}

test("parallel edits by two members keep each other's changes", async () => {
  const [milk, eggs, rice] = [newItem('Milk', { quantity: 1, unit: 'l' }), newItem('Eggs'), newItem('Rice')];
  const { creator, member, path, read } = await weeklyList([milk, eggs]);
  await Promise.all([
    creator.patch(path, { name: 'Every week' }),
    creator.patch(`${path}/items/${milk.id}`, { quantity: 2 }),
    member.patch(`${path}/items/${milk.id}`, { name: 'Oat milk' }),
    member.delete(`${path}/items/${eggs.id}`),
    member.post(`${path}/items`, rice),
  ]);
  expect(await read()).toMatchObject([
    {
      name: 'Every week',
      items: [
        { name: 'Oat milk', quantity: 2, unit: 'l' },
        { name: 'Rice', quantity: null, unit: null },
      ],
    },
  ]);
});

test('an edit does not bring a deleted list back', async () => {
  const { creator, member, path, read } = await weeklyList();
  await creator.delete(path);
  expect((await member.post(`${path}/items`, newItem('Milk'))).status).toBe(404);
  expect(await read()).toEqual([]);
});

test('a saved list holds at most 500 items', async () => {
  const { creator, path } = await weeklyList(Array.from({ length: 500 }, () => newItem('Milk')));
  expect((await creator.post(`${path}/items`, newItem('Eggs'))).body.error.message).toContain('500 items');
});
