import { HOUR, MINUTE, SECOND } from '@shared-recipe-shopping/core';
import { expect, test } from 'vitest';
import { readSettings } from '../../src/platform/settings';
import { apiClient } from '../support/client';
import { freshProcess, freshStorage } from './processes';
import { accountServer, ADDRESS, from, longCodeOf, otherThan, outcomeOf } from './support';

const behindProxy = () => accountServer({ trustedProxies: ['127.0.0.1'] });
const tagged = (tag) => ADDRESS.replace('@', `+${tag}@`);

/** All that a stranger can see of a reply. */
const seen = ({ status, headers, body }) => [status, headers.get('retry-after'), body];

/** Replies to a run of requests and wrong guesses about one address. */
async function probe(server, email, headers) {
  const replies = [await server.ask(email, headers), await server.ask(email, headers)];
  for (const code of [...Array(6).fill('000000'), 'AAAA-AAAA-AAAA-AAAA'])
    replies.push(await server.verify(code, email, headers));
  return replies.map(seen);
}

test("the long code signs in when the address's and the client's guesses are all used up, once", async () => {
  const server = await accountServer();
  for (let codes = 0; codes < 4; codes++) {
    if (codes === 2) server.clock.advance(HOUR);
    const wrong = otherThan(await server.newCode());
    for (let tries = 0; tries < 5; tries++) await server.verify(wrong);
  }
  for (let tries = 0; tries < 30; tries++) await server.verify('123456', 'nobody@example.com');

  expect((await server.verify(await server.newCode())).status).toBe(429);
  for (let tries = 0; tries < 40; tries++)
    expect(outcomeOf(await server.verify('AAAA-AAAA-AAAA-AAAA'))).toBe('400 wrong_code');
  const longCode = server.lastLongCode();
  expect(await server.everythingStored()).not.toContain(longCode.replaceAll('-', ''));
  expect(outcomeOf(await server.verify(longCode, 'other@example.com'))).toBe('400 wrong_code');
  expect(outcomeOf(await server.verify(longCode.toLowerCase()))).toBe('200');
  expect(outcomeOf(await server.verify(longCode))).toBe('400 code_expired');
});

test('later mails do not replace a long code, which lasts ten minutes and is spent with its digits', async () => {
  const server = await accountServer();
  for (let mails = 0; mails < 5; mails++) await server.newCode();
  const [first, second, third] = server.mails.map(longCodeOf);
  server.clock.advance(8 * MINUTE);
  expect(outcomeOf(await server.verify(first))).toBe('400 code_expired');
  expect(outcomeOf(await server.verify(second))).toBe('200');
  for (const code of [third, server.lastCode(ADDRESS)])
    expect(outcomeOf(await server.verify(code))).toBe('400 code_expired');
});

test("an owner on the stranger's own network gets a long code, and no reply shows it", async () => {
  const server = await behindProxy();
  await server.signIn();
  server.clock.advance(HOUR);
  const shared = from('192.0.2.1');
  for (let index = 0; index < 30; index++) await server.ask(`cook${index}@example.com`, shared);

  expect(await probe(server, ADDRESS, shared)).toEqual(await probe(server, 'nobody@example.com', shared));
  expect([server.mailsTo(ADDRESS).length, server.mailsTo('nobody@example.com').length]).toEqual([2, 0]);
  const longCode = server.lastLongCode();
  const elsewhere = from('192.0.2.2');
  expect(await probe(server, ADDRESS, elsewhere)).toEqual(
    await probe(server, 'nobody@example.com', elsewhere),
  );
  expect(outcomeOf(await server.verify(longCode, ADDRESS, shared))).toBe('200');
});

test.each([ADDRESS, tagged('shop')])(
  'a mailbox gets at most twenty mails an hour however its tags vary, and %s still signs in',
  async (owner) => {
    const server = await behindProxy();
    await server.signIn(owner);
    server.clock.advance(HOUR);
    server.mails.length = 0;
    for (let minute = 0; minute < 60; minute++) {
      const tags = Array.from({ length: minute ? 1 : 20 }, (_, index) => tagged(`${minute}.${index}`));
      for (const email of [...tags, ADDRESS, tagged('shop')])
        await server.ask(email, from(`192.0.2.${minute}`));
      server.clock.advance(MINUTE - SECOND);
    }
    expect(server.mails).toHaveLength(20);
    expect(outcomeOf(await server.verify(server.lastCode(owner), owner))).toBe('200');
  },
);

test("tags do not keep a mailbox's plain address from signing up, and do not show which has an account", async () => {
  const server = await behindProxy();
  for (let tag = 0; tag < 20; tag++) await server.ask(tagged(tag));
  expect((await server.signIn()).user.email).toBe(ADDRESS);

  server.clock.advance(HOUR);
  await server.signIn(tagged('shop'));
  server.clock.advance(HOUR);
  for (let tag = 0; tag < 20; tag++) await server.ask(tagged(tag));
  expect(await probe(server, tagged('shop'), from('192.0.2.1'))).toEqual(
    await probe(server, tagged('none'), from('192.0.2.2')),
  );
});

test("past the server's hourly cap only accounts are mailed, and no reply shows which", async () => {
  const server = await behindProxy();
  const anna = await server.signIn();
  server.clock.advance(HOUR);
  server.mails.length = 0;
  for (let index = 0; index < 210; index++)
    await server.ask(`cook${index}@example.com`, from(`192.0.2.${index}`));
  expect(server.mails).toHaveLength(200);

  const replies = await probe(server, ADDRESS, from('198.51.100.1'));
  expect(replies[0]).toEqual([200, null, { delivery: 'limited' }]);
  expect(await probe(server, 'nobody@example.com', from('198.51.100.2'))).toEqual(replies);
  expect(server.mails.slice(200).map(({ to }) => to)).toEqual([ADDRESS]);
  expect(outcomeOf(await server.verify(server.lastLongCode()))).toBe('200');
  expect((await anna.post('/me/deletion/code')).body).toEqual({ delivery: 'mail' });

  server.clock.advance(HOUR);
  expect((await server.signIn('nobody@example.com')).user.email).toBe('nobody@example.com');
});

test("behind a proxy on the same machine, with default settings, one client's guesses stop nobody else", async () => {
  const server = await freshProcess((await freshStorage()).env);
  const guess = (client) =>
    apiClient(server.origin).post('/auth/verify', { email: ADDRESS, code: '123456' }, from(client));
  for (let tries = 0; tries < 30; tries++) await guess(`198.51.100.${tries}, 192.0.2.1`);
  expect([(await guess('192.0.2.1')).status, (await guess('192.0.2.2')).status]).toEqual([429, 400]);
  await server.stop();
  expect(server.output()).not.toContain('ignored');
});

test.each([
  [
    { TRUST_PROXY: 'none' },
    from('192.0.2.1'),
    /x-forwarded-for header from 127.0.0.1 is ignored.*TRUST_PROXY/g,
  ],
  [{}, { 'x-real-ip': '192.0.2.1' }, /x-real-ip header from 127.0.0.1 is ignored.*X-Forwarded-For/g],
])('with %j, ignoring %j is logged once', async (settings, headers, line) => {
  const server = await freshProcess({ ...(await freshStorage()).env, ...settings });
  for (let calls = 0; calls < 3; calls++) await apiClient(server.origin).get('/health', undefined, headers);
  await server.stop();
  expect(server.output().match(line)).toHaveLength(1);
});

test('the settings for sign-up and mail are checked', () => {
  expect(readSettings({})).toMatchObject({ SIGN_UP: 'open', MAILS_PER_HOUR: 200 });
  expect(readSettings({ SIGN_UP: ' Invited', MAILS_PER_HOUR: '5' })).toMatchObject({
    SIGN_UP: 'invited',
    MAILS_PER_HOUR: 5,
  });
  expect(() => readSettings({ SIGN_UP: 'closed' })).toThrow('SIGN_UP must be open or invited.');
  for (const MAILS_PER_HOUR of ['0', 'many', '1.5'])
    expect(() => readSettings({ MAILS_PER_HOUR })).toThrow('MAILS_PER_HOUR must be a whole number');
});
