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

test('of two edits of an amount the later stands whole, and says what it replaced', async () => {
  const seen = newItem('Flour', { quantity: 0.74, unit: 'kg' });
  const { creator, member, path } = await weeklyList([seen]);
  const edit = async (client, changes) =>
    (await client.patch(`${path}/items/${seen.id}`, { ...changes, seen })).body;
  expect((await edit(creator, { quantity: 750, unit: 'g' })).lost).toBeUndefined();
  expect((await edit(member, { name: 'Rye' })).lost).toBeUndefined();
  const { items, lost, replaced } = await edit(member, { quantity: 1, unit: 'kg' });
  expect(items).toEqual([{ id: seen.id, name: 'Rye', quantity: 1, unit: 'kg' }]);
  expect(lost).toEqual([{ message: expect.stringContaining('replaced “Rye, 750 g”') }]);
  expect(replaced).toEqual(['“Rye, 750 g”']);
});

test('a rename says which unseen name it replaced', async () => {
  const { creator, member, path } = await weeklyList();
  expect((await creator.patch(path, { name: 'Mondays', seen: 'Weekly' })).body.lost).toBeUndefined();
  expect((await member.patch(path, { name: 'Fridays', seen: 'Weekly' })).body).toMatchObject({
    name: 'Fridays',
    lost: [{ message: expect.stringContaining('“Mondays”') }],
  });
});

test('what an edit replaced stays with the list until it is settled, which undoes no rename', async () => {
  const { creator, member, path } = await weeklyList();
  await creator.patch(path, { name: 'Mondays', seen: 'Weekly' });
  await member.patch(path, { name: 'Fridays', seen: 'Weekly' });
  const { replaced } = (await member.patch(path, { name: 'Sundays', seen: 'Fridays' })).body;
  expect(replaced).toEqual(['the name “Mondays”']);
  const { body } = await creator.patch(path, { name: 'Fridays', seen: 'Fridays', settled: replaced });
  expect([body.name, body.replaced, body.lost]).toEqual(['Sundays', undefined, undefined]);
});

test.each([
  ['renamed it', (member, path) => member.patch(path, { name: 'Monthly' }), 409],
  ['added an item', (member, path) => member.post(`${path}/items`, newItem('Eggs')), 409],
  ['edited an item', (member, path) => member.patch(`${path}/items/milk`, { quantity: 2 }), 409],
  ['deleted an item', (member, path) => member.delete(`${path}/items/milk`), 204],
])('deleting a list after someone %s', async (_change, change, status) => {
  const { creator, member, path, read } = await weeklyList([{ id: 'milk', name: 'Milk' }]);
  const [seen] = await read();
  await change(member, path);
  expect((await creator.post(`${path}/deletion`, { seen })).status).toBe(status);
  expect(await read()).toHaveLength(status === 409 ? 1 : 0);
});

test('an item is deleted only as it was seen, and can be put back in its place', async () => {
  const [milk, eggs, rice] = ['Milk', 'Eggs', 'Rice'].map((name) => newItem(name));
  const { creator, member, path, read } = await weeklyList([milk, eggs, rice]);
  await member.patch(`${path}/items/${rice.id}`, { quantity: 2 });
  const statuses = [];
  for (const seen of [milk, eggs, rice]) {
    statuses.push((await creator.post(`${path}/items/${seen.id}/deletion`, { seen })).status);
  }
  expect(statuses).toEqual([200, 200, 409]);
  await creator.post(`${path}/items`, { ...milk, afterId: null });
  await creator.post(`${path}/items`, { ...eggs, afterId: milk.id });
  expect((await read())[0].items.map(({ name }) => name)).toEqual(['Milk', 'Eggs', 'Rice']);
});
