import { DAY, MINUTE, SECOND } from '@shared-recipe-shopping/core';
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { randomDigits } from '../../src/areas/accounts/send-code';
import { cleanUp } from '../../src/clean-up';
import { apiClient } from '../support/client';
import { accountServer, ADDRESS, otherThan, outcomeOf, waitOf } from './support';

test('the first sign-in makes the account, and the next finds it', async () => {
  const server = await accountServer();
  const { status, body } = await server.verify(await server.newCode());
  expect(status).toBe(200);
  expect(body.user).toEqual({
    id: expect.any(String),
    email: ADDRESS,
    displayName: 'Anna Berg',
    createdAt: new Date(server.clock.now()).toISOString(),
  });
  expect((await apiClient(server.origin, body.token).get('/me')).body).toEqual(body.user);
  expect((await server.signIn()).user).toEqual(body.user);
});

test('codes have six digits, and every digit occurs in every place, a leading zero too', () => {
  const codes = Array.from({ length: 2000 }, randomDigits);
  expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
  for (let place = 0; place < 6; place++) expect(new Set(codes.map((code) => code[place])).size).toBe(10);
});

test('a code with a leading zero signs in, and does not without the zero', async () => {
  const server = await accountServer();
  let code;
  do {
    server.clock.advance(10 * MINUTE);
    code = await server.newCode();
  } while (!code.startsWith('0'));
  expect(outcomeOf(await server.verify(code.slice(1)))).toBe('400 invalid');
  expect(outcomeOf(await server.verify(Number(code)))).toBe('400 invalid');
  expect(outcomeOf(await server.verify(` ${code.slice(0, 3)} ${code.slice(3)}`))).toBe('200');
});

test("a code is stored only as a hash, which is worthless without the server's key", async () => {
  const server = await accountServer();
  const code = await server.newCode();
  const stored = await server.everythingStored();
  expect(stored).not.toMatch(new RegExp(`\\b${code}\\b`));
  for (const encoding of ['hex', 'base64url'])
    expect(stored).not.toContain(createHash('sha256').update(code).digest(encoding));

  const { secretKey } = server.context;
  server.context.secretKey = 'another key';
  expect((await server.verify(code)).status).toBe(400);
  server.context.secretKey = secretKey;
  expect((await server.verify(code)).status).toBe(200);
});

test('a code is good for ten minutes', async () => {
  const server = await accountServer();
  const inTime = await server.newCode();
  server.clock.advance(10 * MINUTE - 1);
  expect(outcomeOf(await server.verify(inTime))).toBe('200');
  const late = await server.newCode();
  server.clock.advance(10 * MINUTE);
  expect(outcomeOf(await server.verify(late))).toBe('400 code_expired');
});

test('the two newest codes work, and the one before them is called expired', async () => {
  const server = await accountServer();
  const [oldest, late] = [await server.newCode(), await server.newCode(), await server.newCode()];
  expect(outcomeOf(await server.verify(oldest))).toBe('400 code_expired');
  expect(outcomeOf(await server.verify(otherThan(oldest, late)))).toBe('400 wrong_code');
  expect(outcomeOf(await server.verify(late))).toBe('200');
});

test('signing in spends every code, for good, and ends the cooldown', async () => {
  const server = await accountServer();
  const codes = [await server.newCode(), await server.newCode(), await server.newCode()];
  expect(outcomeOf(await server.verify(codes[2]))).toBe('200');
  for (const code of codes) expect(outcomeOf(await server.verify(code))).toBe('400 code_expired');
  expect(outcomeOf(await server.ask())).toBe('200');
  for (const code of codes) expect(outcomeOf(await server.verify(code))).toBe('400 code_expired');
});

test('a code works only for its own address', async () => {
  const server = await accountServer();
  const code = await server.newCode();
  await server.newCode('other@example.com');
  expect(outcomeOf(await server.verify(code, 'other@example.com'))).toBe('400 wrong_code');
  expect(outcomeOf(await server.verify(code))).toBe('200');
});

test('a code works only for its own purpose', async () => {
  const server = await accountServer();
  const anna = await server.signIn();
  const email = 'new@example.com';
  const signInCode = await server.newCode();
  await anna.post('/me/deletion/code');
  const deletionCode = server.lastCode(ADDRESS);
  await anna.post('/me/email/approval-code', { email });
  const approvalCode = server.lastCode(ADDRESS);

  const uses = new Map([
    [signInCode, (code) => server.verify(code)],
    [approvalCode, (code) => anna.post('/me/email/approval', { email, code })],
    [deletionCode, (code) => anna.post('/me/deletion', { code })],
  ]);
  for (const [own, use] of uses) {
    for (const code of uses.keys())
      if (code !== own) expect(outcomeOf(await use(code))).toBe('400 wrong_code');
    expect((await use(own)).status).toBeLessThan(300);
  }
});

test('a resend waits 30 seconds', async () => {
  const server = await accountServer();
  await server.ask();
  server.clock.advance(10 * SECOND);
  const early = await server.ask();
  expect([outcomeOf(early), waitOf(early)]).toEqual(['429 resend_too_soon', 20]);
  server.clock.advance(20 * SECOND - 1);
  expect((await server.ask()).status).toBe(429);
  server.clock.advance(1);
  expect((await server.ask()).status).toBe(200);
  expect(server.mails).toHaveLength(2);
});

test('no reply tells an address with an account from one without, and none holds a code', async () => {
  const server = await accountServer();
  await server.signIn();
  server.clock.advance(DAY);

  async function repliesFor(email) {
    const replies = [await server.verify('123456', email), await server.ask(email), await server.ask(email)];
    const code = server.lastCode(email);
    for (let tries = 0; tries < 6; tries++) replies.push(await server.verify(otherThan(code), email));
    const seen = replies.map(({ status, headers, body }) => [
      status,
      [...headers].filter(([name]) => name !== 'date'),
      body,
    ]);
    expect(JSON.stringify(seen)).not.toContain(code);
    return seen;
  }
  expect(await repliesFor(ADDRESS)).toEqual(await repliesFor('nobody@example.com'));
});

test.each([
  ['  Anna.Berg@Example.COM\n', ADDRESS],
  ['anna@xn--bcher-kva.example', 'anna@bücher.example'],
  ['anna@BU\u0308CHER.example', 'anna@bücher.example'],
  ['ａｎｎａ＠例え。テスト', 'anna@例え.テスト'],
  ['Иван@пример.рф', 'иван@пример.рф'],
])('%j is the account of %s', async (typed, email) => {
  const server = await accountServer();
  const { user } = await server.signIn(typed);
  expect(user.email).toBe(email);
  expect(server.mails[0].to).toBe(email);
  expect((await server.signIn(email)).user.id).toBe(user.id);
  await server.ask(email);
  expect((await server.ask(typed)).status).toBe(429);
});

test('dots and plus tags make different accounts', async () => {
  const server = await accountServer();
  const ids = new Set();
  for (const email of [ADDRESS, 'annaberg@example.com', 'anna.berg+shop@example.com'])
    ids.add((await server.signIn(email)).user.id);
  expect(ids.size).toBe(3);
});

test('anything but exactly one address is 400, and nothing is mailed', async () => {
  const server = await accountServer();
  for (const email of [
    '',
    'anna',
    'a@example.com, b@example.com',
    'Anna <a@example.com>',
    'a@example.com\r\nBcc: b@example.com',
    'a@xn--0.example',
    'a\0@example.com',
    `${'a'.repeat(500_000)}@example.com`,
    null,
    7,
    [ADDRESS],
  ]) {
    for (const reply of [await server.ask(email), await server.verify('123456', email)])
      expect([reply.status, reply.body.error.message]).toEqual([
        400,
        expect.stringMatching(/one e-mail address/),
      ]);
  }
  expect((await server.guest.post('/auth/code')).status).toBe(400);
  expect(server.mails).toEqual([]);
});

test('clean-up keeps live codes, and a day later nothing is left of them', async () => {
  const server = await accountServer();
  const code = await server.newCode();
  await server.verify('123456', 'nobody@example.com');
  await cleanUp(server.context);
  expect((await server.verify(code)).status).toBe(200);
  server.clock.advance(DAY);
  await cleanUp(server.context);
  for (const table of ['codeLedgers', 'rateLimits'])
    expect(await server.context.database.db.selectFrom(table).selectAll().execute()).toEqual([]);
});
