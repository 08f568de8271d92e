import { describe, expect, test } from 'vitest';
import { apiClient, householdOf, newItem, withKey } from './support/client';
import { freshHousehold } from './support/each-test';

const flour = () => newItem('Flour', { quantity: 200, unit: 'g', sourceRecipeId: 'cake' });

describe('an Idempotency-Key', () => {
  test('makes 20 parallel repeats one write with one outcome', async () => {
    const { creator, home } = await freshHousehold();
    const key = withKey();
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => creator.post(`${home.path}/items`, { items: [flour()] }, key)),
    );
    expect(new Set(replies.map((reply) => JSON.stringify([reply.status, reply.body]))).size).toBe(1);
    expect((await creator.get(`${home.path}/items`)).body).toMatchObject({
      revision: replies[0].body.revision,
      items: [{ quantity: 200 }],
    });
  });

  test('belongs to one user', async () => {
    const { creator, member, home } = await freshHousehold();
    const key = withKey();
    for (const client of [creator, member])
      await client.post(`${home.path}/items`, { items: [flour()] }, key);
    expect((await creator.get(`${home.path}/items`)).body.items).toMatchObject([{ quantity: 400 }]);
  });

  test('replays nothing to someone who has lost access, by any path', async () => {
    const { creator, member, home } = await freshHousehold();
    const [key, body] = [withKey(), { items: [flour()] }];
    await member.post(`${home.path}/items`, body, key);
    await creator.delete(`${home.path}/members/${member.user.id}`);
    const own = await householdOf(member);
    expect((await member.post(`${home.path}/items`, body, key)).status).toBe(403);
    expect((await member.post(`${own.path}/items`, body, key)).body.error.code).toBe('key_reused');
  });

  test('makes a repeated delete succeed, and a repeated create one household', async () => {
    const { creator, home } = await freshHousehold();
    const [item, deleteKey, createKey] = [flour(), withKey(), withKey()];
    await creator.post(`${home.path}/items`, { items: [item] });
    for (let repeat = 0; repeat < 2; repeat++) {
      expect((await creator.delete(`${home.path}/items/${item.id}`, undefined, deleteKey)).status).toBe(204);
      expect((await creator.post('/households', { name: 'Cabin' }, createKey)).body.name).toBe('Cabin');
    }
    expect((await creator.get('/households')).body.households).toHaveLength(2);
  });
});

describe('a read', () => {
  test('answers 304 until its own collection changes', async () => {
    const { creator, home } = await freshHousehold();
    const held = { 'if-none-match': (await creator.get(`${home.path}/items`)).headers.get('etag') };
    await creator.post(`${home.path}/saved-lists`, { id: 'weekly', name: 'Weekly' });
    expect((await creator.get(`${home.path}/items`, undefined, held)).status).toBe(304);
    await creator.post(`${home.path}/items`, { items: [flour()] });
    expect((await creator.get(`${home.path}/items`, undefined, held)).body.items).toHaveLength(1);
  });

  test("says which of the caller's writes it includes", async () => {
    const { creator, member, home } = await freshHousehold();
    for (const key of ['phone.9', 'phone.10', 'tablet.1']) {
      await creator.post(`${home.path}/items`, { items: [flour()] }, withKey(key));
    }
    const included = async (client) =>
      (await client.get(`${home.path}/items?writers=phone,tablet,new`)).headers.get('included-writes');
    expect(await included(creator)).toBe('phone.10,tablet.1');
    expect(await included(member)).toBe('');
  });

  test('is compressed only for clients that ask', async () => {
    const { creator, home } = await freshHousehold();
    await creator.post(`${home.path}/items`, { items: Array.from({ length: 100 }, () => newItem('Milk')) });
    for (const [accepted, used] of [
      ['br, gzip', 'gzip'],
      ['gzip;q=0', null],
      ['identity', null],
    ]) {
      const { headers, body } = await creator.get(`${home.path}/items`, undefined, {
        'accept-encoding': accepted,
      });
      expect([headers.get('content-encoding'), body.items.length]).toEqual([used, 100]);
    }
  });
});

describe('the socket', () => {
  test('pushes changed rows in an unbroken chain of revisions, also large ones and under parallel writes', async () => {
    const { creator, member, home } = await freshHousehold();
    const { changes } = await member.listen(home.id);
    const many = () => Array.from({ length: 60 }, () => newItem('Crème fraîche 🥛'));
    await Promise.all(
      Array.from({ length: 10 }, () => creator.post(`${home.path}/items`, { items: many() }, withKey())),
    );
    await expect.poll(() => changes).toHaveLength(10);
    expect(changes.map((change) => change.since.items)).toEqual([
      0,
      ...changes.slice(0, -1).map((c) => c.revision),
    ]);
    expect(changes.flatMap((change) => change.changes.items.upserted)).toEqual(
      (await member.get(`${home.path}/items`)).body.items,
    );
  });

  test('is silent about refused writes and other households', async () => {
    const { creator, member, home } = await freshHousehold();
    const { changes } = await member.listen(home.id);
    await creator.patch(`${home.path}/items/missing`, { status: 'bought' });
    await creator.post(`${(await householdOf(creator)).path}/items`, { items: [newItem('Elsewhere')] });
    await creator.post(`${home.path}/items`, { items: [newItem('Here')] });
    await expect
      .poll(() => changes)
      .toMatchObject([{ changes: { items: { upserted: [{ name: 'Here' }] } } }]);
  });

  test('leaves out a change from before it opened, however late that is announced', async () => {
    const { server, creator, member, home } = await freshHousehold();
    const add = (name) => creator.post(`${home.path}/items`, { items: [newItem(name)] });
    server.events.hold();
    await add('Before');
    const { changes } = await member.listen(home.id);
    await add('After');
    server.events.release();
    await expect
      .poll(() => changes)
      .toMatchObject([{ changes: { items: { upserted: [{ name: 'After' }] } } }]);
  });

  test('closes on guests and non-members', async () => {
    const { server, home } = await freshHousehold();
    const closeCode = async (client) => (await client.listen(home.id)).closed;
    expect(await closeCode(server.guest)).toBe(4401);
    expect(await closeCode(apiClient(server.origin, 'made-up'))).toBe(4401);
    expect(await closeCode(await server.newUser())).toBe(4403);
  });
});
