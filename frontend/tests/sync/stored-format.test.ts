import { expect, onTestFinished, test } from 'vitest';
import stored from './stored-format-1.json';
import { Device, memoryStore } from './support/device';

const NO_NETWORK = {
  adapter: () => () => Promise.reject(new Error('offline')),
  openSocket: () => () => ({ close() {} }),
};

async function deviceWith({ queue, cache }) {
  const device = new Device(NO_NETWORK, { id: 'cook' }, 'token');
  Object.assign(device, { queueStore: memoryStore(queue), cacheStore: memoryStore(cache) });
  await device.restart();
  onTestFinished(() => device.sync.stop());
  await expect.poll(() => device.sync.collection('home', 'recipes').cache.value).toBeDefined();
  return device;
}

test('a queue and a cache of format 1, with a write of every type, open whole', async () => {
  const device = await deviceWith(stored);
  expect(device.sync.state.getState()).toMatchObject({
    activeHouseholdId: 'home',
    households: [{ name: 'The flat' }],
  });
  expect(device.rows('items')).toMatchObject([
    { name: 'Flour', quantity: 400, unit: 'g', sourceRecipeTitle: 'Cake' },
    { name: 'Milk', status: 'bought', boughtBy: 'cook' },
  ]);
  expect(device.rows('frequencies')).toContainEqual(expect.objectContaining({ nameKey: 'flour', count: 2 }));
  expect(device.rows('savedLists')).toMatchObject([
    { name: 'Weekly', items: [{ name: 'Eggs', quantity: 6 }] },
  ]);
  expect(device.rows('recipes').map(({ title }) => title)).toEqual(['Sponge', 'Bread', 'Crumble']);
  expect([device.sync.queue.unsent.length, device.refusals]).toEqual([
    14,
    ['That item is no longer on the list'],
  ]);
});

test('a torn record, an unknown write, or a record from a later release is left alone and costs no other', async () => {
  const strangers = {
    'queue/cook/later.1': '{"format":99,"value":{}}',
    'queue/cook/unknown.1': stored.queue['queue/cook/first-run.7'].replace('changeItem', 'polishItem'),
    'queue/cook/misfit.1': stored.queue['queue/cook/first-run.7'].replace('"itemId"', '"rowId"'),
    'queue/cook/torn.1': '{"format":1,"val',
  };
  const device = await deviceWith({ ...stored, queue: { ...stored.queue, ...strangers } });
  expect(device.sync.queue.unsent).toHaveLength(14);
  expect(Object.fromEntries(device.queueStore.records)).toMatchObject(strangers);
});
