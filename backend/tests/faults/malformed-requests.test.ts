import { API_HEADER } from '@shared-recipe-shopping/core';
import { expect, test } from 'vitest';
import { newItem } from '../support/client';
import { namesOn } from '../support/deployment';
import { freshHousehold, freshServer } from '../support/each-test';
import { bodyOf, rawConnection, requestHead, statusOf } from '../support/raw';

const VALID = JSON.stringify({ items: [newItem('Milk')] });
const JSON_TYPE = 'application/json';

test.each([
  ['cut short', VALID.slice(0, -3), JSON_TYPE, 400, 'not valid JSON'],
  ['empty', '', JSON_TYPE, 400, 'JSON object'],
  ['null', 'null', JSON_TYPE, 400, 'JSON object'],
  ['a list', '[]', JSON_TYPE, 400, 'JSON object'],
  ['a raw NUL', VALID.replace('Milk', 'Mi\0lk'), JSON_TYPE, 400, 'not valid JSON'],
  ['not UTF-8', Buffer.from(VALID.replace('Milk', 'Crème'), 'latin1'), JSON_TYPE, 400, 'UTF-8'],
  ['a prototype', VALID.replace('{', '{"__proto__":{"x":1},'), JSON_TYPE, 400, 'not valid JSON'],
  ['an endless number', VALID.replace('"name"', '"quantity":1e999,"name"'), JSON_TYPE, 400, 'quantity'],
  ['nested deeply', `{"items":${'['.repeat(400_000)}${']'.repeat(400_000)}}`, JSON_TYPE, 400, 'items'],
  ['a form', 'items=Milk', 'application/x-www-form-urlencoded', 415, JSON_TYPE],
  ['plain text', VALID, 'text/plain', 415, JSON_TYPE],
  ['of no known type', VALID, ';', 415, JSON_TYPE],
])('a body that is %s is refused, and nothing changes', async (_name, body, type, status, reason) => {
  const { server, creator, home } = await freshHousehold();
  const reply = await fetch(`${server.origin}/api${home.path}/items`, {
    method: 'POST',
    headers: { authorization: `Bearer ${creator.token}`, 'content-type': type },
    body,
  });
  expect([reply.status, (await reply.json()).error.message]).toEqual([
    status,
    expect.stringContaining(reason),
  ]);
  expect(await namesOn(creator, home)).toEqual([]);
});

test.each([
  ['not HTTP', 'hello\r\n\r\n', 400],
  ['a NUL in the address', requestHead('GET /api/\0'), 400],
  ['a NUL in a header', requestHead('GET /api/health', { authorization: 'Bearer \0' }), 400],
  ['a negative length', requestHead('POST /api/households', { 'content-length': -1 }), 400],
  ['an endless header', requestHead('GET /api/health', { cookie: 'x'.repeat(17_000) }), 431],
  ['an endless id', requestHead(`GET /api/households/${'x'.repeat(2_000)}`, { connection: 'close' }), 414],
])("a request that is %s gets the API's own error", async (_name, request, status) => {
  const server = await freshServer();
  const reply = await (await rawConnection(server.origin, request)).closed;
  expect([statusOf(reply), bodyOf(reply).error.code]).toEqual([status, 'bad_request']);
  expect(reply).toContain(API_HEADER);
  expect((await server.guest.get('/health')).status).toBe(200);
});

test('a body whose sender hangs up changes nothing', async () => {
  const { server, creator, home } = await freshHousehold();
  const head = requestHead(`POST /api${home.path}/items`, {
    authorization: `Bearer ${creator.token}`,
    'content-type': JSON_TYPE,
    'content-length': VALID.length + 1,
  });
  const { socket, closed } = await rawConnection(server.origin, head + VALID);
  socket.end();
  await closed;
  expect(await namesOn(creator, home)).toEqual([]);
});
