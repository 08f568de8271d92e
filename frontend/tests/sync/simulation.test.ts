import { itemsToBuy, partsOf, positionBetween } from '@shared-recipe-shopping/core';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { startWorld } from './support/world';

const FIRST_SEED = Number(process.env.TEST_SEED ?? 1);
const SEEDS = Array.from(
  { length: Number(process.env.SIMULATION_RUNS ?? 12) },
  (_, index) => FIRST_SEED + index,
);
const STEPS = 700;
const NAMES = ['Flour', 'Milk', 'Eggs', 'Salt'];

function seededRandom(seed) {
  let state = seed * 7919;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

const sorted = (rows) => rows.toSorted((a, b) => ((a.id ?? a.nameKey) < (b.id ?? b.nameKey) ? -1 : 1));
const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

/** What three members might do, and a record of it to hold the outcome against. */
function userActions(random, pick) {
  const record = { added: new Map(), deleted: new Set(), savedItems: new Set() };
  let lastId = 0;
  const withItem = (act) => (device) => {
    const item = pick(device.rows('items'));
    if (item) act(device, item);
  };
  function add(device) {
    const item = {
      id: `item-${++lastId}`,
      name: pick(NAMES),
      quantity: lastId,
      sourceRecipeId: pick(['cake', 'cake', null]),
    };
    record.added.set(item.id, item.quantity);
    device.add(item);
  }
  const actions = [
    add,
    add,
    withItem((device, item) =>
      device.change(item, { status: item.status === 'bought' ? 'toBuy' : 'bought' }),
    ),
    withItem((device, item) => {
      const others = itemsToBuy(device.rows('items')).filter((other) => other !== item);
      const index = Math.floor(random() * (others.length + 1));
      device.change(item, {
        afterId: others[index - 1]?.id ?? null,
        position: positionBetween(others[index - 1], others[index]),
      });
    }),
    withItem((device, item) => {
      for (const { id } of partsOf(item)) record.deleted.add(id);
      device.delete(item);
    }),
    (device) => {
      const item = { id: `saved-${++lastId}`, name: pick(NAMES), quantity: null, unit: null };
      record.savedItems.add(item.id);
      device.submit({
        type: 'addSavedItem',
        listId: 'weekly',
        name: 'Weekly',
        item,
      });
    },
  ];
  return { record, actions };
}

test.each(SEEDS)(
  'three clients with lost, repeated and late messages and restarts end equal to the server (seed %i)',
  async (seed) => {
    const random = seededRandom(seed);
    const pick = (options) => options[Math.floor(random() * options.length)];
    const jitter = vi.spyOn(Math, 'random').mockImplementation(random);
    const { devices, network, pass, callServer, home } = await startWorld(3);
    devices[0].submit({ type: 'createSavedList', listId: 'weekly', name: 'Weekly' });
    await pass(3);
    const { record, actions } = userActions(random, pick);

    for (let step = 0; step < STEPS; step++) {
      const [device, packet, dice] = [pick(devices), pick(network.packets), random()];
      if (dice < 0.15) pick(actions)(device);
      else if (dice < 0.16) await device.restart();
      else if (dice < 0.17) network.dropSockets(device);
      else if (dice < 0.25 || !packet) await vi.advanceTimersByTimeAsync(random() * 600);
      else {
        if (random() < 0.15) packet.stray?.();
        await network.take(packet)[random() < 0.12 ? 'lose' : 'deliver']();
      }
      await setImmediate();
      await setImmediate();

      // At no moment does a device count an add twice, or show an item in two rows.
      for (const watched of devices) {
        const parts = watched.rows('items').flatMap(partsOf);
        expect(new Set(parts.map(({ id }) => id)).size).toBe(parts.length);
        expect(total(watched.rows('frequencies').map(({ count }) => count))).toBeLessThanOrEqual(
          record.added.size,
        );
      }
    }

    // A real socket loses nothing without dropping, so the last lost push needs a drop to be noticed.
    for (const device of devices) network.dropSockets(device);
    await pass(45);
    jitter.mockRestore();

    const stored = {};
    for (const [name, path] of Object.entries({
      items: 'items',
      frequencies: 'frequencies',
      savedLists: 'saved-lists',
    })) {
      stored[name] = (await callServer('GET', `${home.path}/${path}`))[name];
      for (const device of devices) expect(sorted(device.rows(name))).toEqual(sorted(stored[name]));
    }
    const surviving = [...record.added]
      .filter(([id]) => !record.deleted.has(id))
      .map(([id, quantity]) => ({ id, quantity }));
    expect(sorted(stored.items.flatMap(partsOf))).toEqual(sorted(surviving));
    expect(total(stored.frequencies.map(({ count }) => count))).toBe(record.added.size);
    expect(stored.savedLists[0].items.map(({ id }) => id).sort()).toEqual([...record.savedItems].sort());
    for (const device of devices) {
      expect([device.sync.queue.writes, device.showsBanner]).toEqual([[], false]);
      expect(device.refusals.filter((refusal) => refusal !== 'That item is no longer on the list')).toEqual(
        [],
      );
    }
  },
);
