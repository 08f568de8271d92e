import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { apiClient, newItem, withKey } from '../support/client';
import { eventually, freshDeployment } from '../support/deployment';
import { startPhone } from '../support/phone';
import { startRelay } from '../support/relay';

const KILLS = 30;
const WRITERS = ['Flour', 'Sugar', 'Butter', 'Cocoa'];
const ONE_GRAM = { quantity: 1, unit: 'g', sourceRecipeId: 'cake' };

test(`${KILLS} kills under writes lose and double no acknowledged write`, async () => {
  const { start, startWithHousehold } = await freshDeployment();
  const { server: first, account, home } = await startWithHousehold();
  const relay = await startRelay(first.origin);
  const phone = await startPhone(relay.url, account, home);
  const writers = WRITERS.map((name) => ({ name, acknowledged: 0 }));
  const grams = (items, name) => items.find((item) => item.name === name)?.quantity ?? 0;

  // Each add sums into its writer's row. A retry has the same key but a new id, so only the key stops a double.
  async function addOne(client, writer) {
    const key = withKey(`${writer.name}.${writer.acknowledged + 1}`);
    const body = { items: [newItem(writer.name, ONE_GRAM)] };
    const reply = await client.post(`${home.path}/items`, body, key).catch(() => undefined);
    if (!reply) return false;
    expect(reply.status).toBe(200);
    writer.acknowledged++;
    return true;
  }

  let server = first;
  let client = apiClient(server.origin, account.token);
  for (let kill = 0; kill < KILLS; kill++) {
    const writing = writers.map(async (writer) => {
      for (let count = 0; count < 10_000; count++) if (!(await addOne(client, writer))) return;
    });
    phone.add('Salt', ONE_GRAM);
    await pause(20 + ((kill * 37) % 100));
    await server.stop('SIGKILL');
    await Promise.all(writing);

    server = await start();
    relay.pointAt(server.origin);
    client = apiClient(server.origin, account.token);
    for (const writer of writers) expect(await addOne(client, writer)).toBe(true);
    const { items } = (await client.get(`${home.path}/items`)).body;
    for (const { name, acknowledged } of writers) expect(grams(items, name), name).toBe(acknowledged);
  }

  await eventually(async () => {
    const { items } = (await client.get(`${home.path}/items`)).body;
    expect(grams(items, 'Salt')).toBe(KILLS);
    expect(phone.rows()).toEqual(items);
  });
});
