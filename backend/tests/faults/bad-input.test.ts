import { errorReplySchema, HOUR } from '@shared-recipe-shopping/core';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { newItem } from '../support/client';
import { freshHousehold } from '../support/each-test';
import { startStandIn } from '../support/stand-in';
import { exampleBodies, furnish } from './example-requests';

const UNSTORABLE = ['a\0b', '\0', 'a\ud800', '\udc00a'];
const UNSTORABLE_IN_URLS = ['a%00b', '%00', '%ED%A0%80', '%FF'];
const ODD_VALUES = [undefined, null, true, '', ' ', "'; --", 'constructor', 'x'.repeat(5_000), [], [[]], {}];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324];

const routes = [];
const server = await startStandIn({
  beforeRoutes: (app) =>
    app.addHook('onRoute', ({ method, url, schema }) => {
      if (method !== 'HEAD') routes.push({ name: `${method} ${url.slice('/api'.length)}`, schema });
    }),
});
afterAll(server.stop);

/** The path to every value in a body, lists and objects included. */
const pathsIn = (value, path = []) => [
  path,
  ...(typeof value === 'object' ? Object.keys(value) : []).flatMap((key) =>
    pathsIn(value[key], [...path, key]),
  ),
];
const valueAt = (body, path) => path.reduce((value, key) => value[key], body);
const replaced = (body, [key, ...rest], value) =>
  key === undefined ? value : Object.assign(body, { [key]: replaced(body[key], rest, value) });

async function callerOf(name) {
  const client = await server.newUser();
  const valid = await furnish(client);
  const [method, pattern] = name.split(' ');
  const example = () => exampleBodies(valid)[name];
  function call({ params = {}, query = '', headers = {}, ...rest } = {}) {
    // Keeps the rate limits from hiding what a route does.
    server.clock.advance(HOUR);
    const path = pattern.replace(/:(\w+)/g, (_match, key) => params[key] ?? valid[key]);
    return client[method.toLowerCase()](path + query, 'body' in rest ? rest.body : example(), headers);
  }
  return { call, example };
}

function expectRefusal({ status, body }, statuses, what) {
  expect(statuses, what).toContain(status);
  expect(errorReplySchema.safeParse(body).success, what).toBe(true);
}

test.each(routes.filter(({ schema }) => schema?.body))(
  '$name refuses NUL and lone surrogates in any field, and fails on no value',
  async ({ name }) => {
    const { call, example } = await callerOf(name);
    expect(example(), 'Add this route to example-requests.ts').toBeDefined();
    expect((await call()).body.error?.code).not.toBe('invalid');

    for (const path of pathsIn(example())) {
      const send = (value) => call({ body: replaced(example(), path, value) });
      const original = valueAt(example(), path);
      for (const value of typeof original === 'string' ? UNSTORABLE : [])
        expectRefusal(await send(value + original), [400], `${path} ${JSON.stringify(value)}`);
      for (const value of [...ODD_VALUES, ...(typeof original === 'number' ? ODD_NUMBERS : [7])])
        expect((await send(value)).status, `${path} ${JSON.stringify(value)}`).toBeLessThan(500);
    }
  },
);

// A socket's route takes no plain request; its address is tried with the sockets.
test.each(routes.filter(({ name }) => name.includes(':') && !name.endsWith('/live')))(
  '$name refuses NUL and broken characters in its path and query',
  async ({ name, schema }) => {
    const { call } = await callerOf(name);
    for (const value of UNSTORABLE_IN_URLS) {
      for (const [, key] of name.matchAll(/:(\w+)/g))
        expectRefusal(await call({ params: { [key]: value } }), [400, 403, 404], `${key} ${value}`);
      for (const key of Object.keys(schema.querystring?.shape ?? {})) {
        for (const query of [`?${key}=${value}`, `?${key}=a&${key}=b`])
          expectRefusal(await call({ query }), [400], query);
      }
    }
    const headers = { 'idempotency-key': 'ÿ'.repeat(300), 'if-none-match': '"ÿ', 'x-forwarded-for': 'ÿ' };
    expect((await call({ query: '?%00=%00&__proto__=1', headers })).status).toBeLessThan(500);
  },
);

test('any other text, and any quantity, is read back as it was sent', async () => {
  const { creator, member, home } = await freshHousehold();
  const text = (maxLength) =>
    fc
      .string({ unit: 'binary', minLength: 1, maxLength, size: 'max' })
      .filter((text) => text === text.trim() && !text.includes('\0'));
  const fields = fc.record({
    name: text(200),
    unit: text(32),
    quantity: fc.double({ min: 5e-324, max: 1e9, noNaN: true }),
  });
  const awkward = [
    '\\u0000',
    '\uffff',
    '\u{1d160}'.repeat(200),
    'İ'.repeat(200),
    '007',
    '1e3',
    'null',
    '%_\'"\\',
  ];
  const sent = [...fc.sample(fields, 200), ...awkward.map((name) => ({ name }))].map(({ name, ...rest }) =>
    newItem(name, rest),
  );
  expect((await creator.post(`${home.path}/items`, { items: sent })).status).toBe(200);
  expect((await member.get(`${home.path}/items`)).body.items).toMatchObject(sent);
});
