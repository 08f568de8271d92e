import { describe, expect, test } from 'vitest';
import { newItem } from '../support/client';
import { freshHousehold } from '../support/each-test';
import { bodyOf, rawConnection, requestHead, statusOf } from '../support/raw';

// The limits of households, codes, recipes and photos are tried beside their other rules.

const items = (count) => Array.from({ length: count }, () => newItem('Milk'));
const refusal = (status, limit) => ({ status, body: { error: { message: expect.stringContaining(limit) } } });

/** Every request that takes an item's fields. Each gives the reply. */
async function waysToWrite() {
  const { creator, home } = await freshHousehold();
  const [list, lists] = [`${home.path}/items`, `${home.path}/saved-lists`];
  const item = newItem('Milk');
  await creator.post(list, { items: [item] });
  await creator.post(lists, { id: 'weekly', name: 'Weekly', items: [item] });
  return {
    shopping: [
      (fields) => creator.post(list, { items: [newItem('Milk', fields)] }),
      (fields) => creator.patch(`${list}/${item.id}`, fields),
    ],
    saved: [
      (fields) => creator.post(lists, newItem('Party', { items: [newItem('Milk', fields)] })),
      (fields) => creator.post(`${lists}/weekly/items`, newItem('Milk', fields)),
      (fields) => creator.patch(`${lists}/weekly/items/${item.id}`, fields),
    ],
  };
}

test.each([
  ['shopping saved', { name: '🥛'.repeat(200) }, { name: 'a'.repeat(201) }, '200 characters'],
  ['shopping saved', { unit: '🥄'.repeat(32) }, { unit: 'a'.repeat(33) }, '32 characters'],
  ['shopping saved', { quantity: Number.MIN_VALUE }, { quantity: 0 }, 'above 0'],
  ['shopping', { quantity: 1e9 }, { quantity: 1e9 + 0.01 }, '1,000,000,000'],
  ['saved', { quantity: 1e6 }, { quantity: 1e6 + 0.01 }, '1,000,000'],
])(
  'case %#: a field of a %s list is taken at its limit and refused past it',
  async (lists, at, past, limit) => {
    const ways = await waysToWrite();
    for (const write of lists.split(' ').flatMap((name) => ways[name])) {
      expect((await write(at)).status).toBe(200);
      expect(await write(past)).toMatchObject(refusal(400, limit));
    }
  },
);

test('an add takes 500 items and a list 5,000, also in parallel, and a full list can be cleared', async () => {
  const { creator, home } = await freshHousehold();
  const list = `${home.path}/items`;
  expect(await creator.post(list, { items: items(501) })).toMatchObject(refusal(400, '500 items'));
  const replies = await Promise.all(
    Array.from({ length: 11 }, () => creator.post(list, { items: items(500) })),
  );
  expect(replies.filter(({ status }) => status !== 200)).toMatchObject([refusal(409, '5,000 items')]);
  expect(await creator.post(list, { items: items(1) })).toMatchObject(refusal(409, '5,000 items'));

  const ids = (await creator.get(list)).body.items.map((item) => item.id);
  expect(ids).toHaveLength(5_000);
  await creator.patch(`${list}/${ids[0]}`, { status: 'bought' });
  expect(await creator.post(`${list}/clear-bought`, { ids: [...ids, 'more'] })).toMatchObject(
    refusal(400, '5000'),
  );
  expect((await creator.post(`${list}/clear-bought`, { ids })).status).toBe(204);
  expect((await creator.post(list, { items: items(1) })).status).toBe(200);
});

describe('a JSON body', () => {
  const MEGABYTE = 1024 * 1024;

  async function send(headers, body) {
    const { server, creator, home } = await freshHousehold();
    const head = requestHead(`POST /api${home.path}/items`, {
      authorization: `Bearer ${creator.token}`,
      'content-type': 'application/json',
      connection: 'close',
      ...headers,
    });
    const reply = await (await rawConnection(server.origin, head + body)).closed;
    return { status: statusOf(reply), body: bodyOf(reply) };
  }

  test('is taken at 1 MB', async () => {
    const body = JSON.stringify({ items: items(1) }).padEnd(MEGABYTE);
    expect((await send({ 'content-length': MEGABYTE }, body)).status).toBe(200);
  });

  test('that is announced as larger is refused before it is sent', async () => {
    expect(await send({ 'content-length': MEGABYTE + 1 }, '')).toMatchObject(refusal(413, '1 MB'));
  });

  test('of unknown length is refused as it passes the limit', async () => {
    const chunk = `${(MEGABYTE + 1).toString(16)}\r\n${' '.repeat(MEGABYTE + 1)}`;
    expect(await send({ 'transfer-encoding': 'chunked' }, chunk)).toMatchObject(refusal(413, '1 MB'));
  });
});
