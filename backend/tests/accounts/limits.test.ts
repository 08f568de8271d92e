import { DAY, HOUR, MINUTE, SECOND } from '@shared-recipe-shopping/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accountServer, ADDRESS, from, otherThan, outcomeOf, waitOf } from './support';

async function guessWrong(server, count, codes, email = ADDRESS) {
  const statuses = [];
  for (let tries = 0; tries < count; tries++)
    statuses.push((await server.verify(otherThan(...codes), email)).status);
  return statuses;
}

async function burnACode(server, email = ADDRESS) {
  expect(await guessWrong(server, 5, [await server.newCode(email)], email)).toEqual(Array(5).fill(400));
}

test('an address gets ten mails an hour, whatever they are for, and past that one whenever it has no usable code', async () => {
  const server = await accountServer();
  const anna = await server.signIn();
  for (let mails = 1; mails < 8; mails++) await server.signIn();
  await server.newCode();
  await anna.post('/me/deletion/code');
  server.clock.advance(MINUTE);

  const refused = await server.ask();
  expect([outcomeOf(refused), waitOf(refused)]).toEqual(['429 too_many_mails', 9 * 60]);
  expect((await server.ask('other@example.com')).status).toBe(200);
  server.clock.advance(9 * MINUTE - 1);
  expect((await server.ask()).status).toBe(429);
  server.clock.advance(1);
  expect((await server.ask()).status).toBe(200);
  server.clock.advance(MINUTE);
  expect(outcomeOf(await server.ask())).toBe('429 too_many_mails');
  await server.verify(server.lastCode(ADDRESS));
  expect((await server.ask()).status).toBe(200);
  expect(server.mailsTo(ADDRESS)).toHaveLength(12);
});

test('four wrong guesses leave the code working, and mistyped lengths do not count', async () => {
  const server = await accountServer();
  const code = await server.newCode();
  await guessWrong(server, 4, [code]);
  for (const typed of ['12345', '1234567', 'abcdef'])
    expect(outcomeOf(await server.verify(typed))).toBe('400 invalid');
  expect((await server.verify(code)).status).toBe(200);
});

test('five wrong guesses burn both live codes, and further guesses get 429 until a new one is sent', async () => {
  const server = await accountServer();
  const codes = [await server.newCode(), await server.newCode()];
  expect(await guessWrong(server, 6, codes)).toEqual([400, 400, 400, 400, 400, 429]);
  for (const code of codes) {
    const refused = await server.verify(code);
    expect([outcomeOf(refused), waitOf(refused)]).toEqual(['429 codes_burnt', 30]);
  }
  server.clock.advance(HOUR);
  expect(outcomeOf(await server.verify(codes[1]))).toBe('429 codes_burnt');
  expect((await server.verify(await server.newCode())).status).toBe(200);
});

test('a resend gives an older code no more guesses, and the new code all of its own', async () => {
  const server = await accountServer();
  const older = await server.newCode();
  await guessWrong(server, 4, [older]);
  const newer = await server.newCode();
  await guessWrong(server, 1, [older, newer]);
  expect(outcomeOf(await server.verify(older))).toBe('400 code_expired');
  expect((await server.verify(newer)).status).toBe(200);
});

test('an address gets ten wrong guesses an hour and twenty a day, whatever is resent', async () => {
  const server = await accountServer();
  await burnACode(server);
  await burnACode(server);
  const hourly = await server.verify(await server.newCode());
  expect([hourly.status, waitOf(hourly)]).toEqual([429, 59 * 60]);

  server.clock.advance(HOUR);
  await burnACode(server);
  await burnACode(server);
  server.clock.advance(HOUR);
  const daily = await server.verify(await server.newCode());
  expect([daily.status, waitOf(daily)]).toEqual([429, (DAY - 2 * HOUR - 150 * SECOND) / SECOND]);

  server.clock.advance((waitOf(daily) - 30) * SECOND);
  expect((await server.verify(await server.newCode())).status).toBe(200);
});

test('guesses count against an address only while a code is live', async () => {
  const server = await accountServer();
  expect(await guessWrong(server, 25, [])).toEqual(Array(25).fill(400));
  const expired = await server.newCode();
  server.clock.advance(10 * MINUTE);
  expect(await guessWrong(server, 25, [expired])).toEqual(Array(25).fill(400));
  expect((await server.verify(await server.newCode())).status).toBe(200);
});

test("a stranger's guesses touch neither signed-in devices nor their account actions", async () => {
  const server = await accountServer();
  const anna = await server.signIn();
  await anna.post('/me/deletion/code');
  const code = server.lastCode(ADDRESS);
  await burnACode(server);
  await burnACode(server);
  await guessWrong(server, 20, [], 'other@example.com');
  expect((await server.verify(await server.newCode())).status).toBe(429);

  expect((await anna.get('/me')).status).toBe(200);
  expect((await anna.post('/me/deletion', { code })).status).toBe(204);
});

test('a client gets thirty code requests in ten minutes, and cannot pose as another', async () => {
  const server = await accountServer();
  for (let index = 0; index < 30; index++)
    expect((await server.ask(`cook${index}@example.com`, from(`192.0.2.${index}`))).status).toBe(200);
  const refused = await server.ask(ADDRESS, from('192.0.2.99'));
  expect([refused.status, waitOf(refused)]).toEqual([429, 600]);
  server.clock.advance(10 * MINUTE);
  expect((await server.ask()).status).toBe(200);
});

test('a client gets thirty wrong guesses in ten minutes, over all addresses', async () => {
  const server = await accountServer();
  for (let index = 0; index < 30; index++)
    expect((await server.verify('123456', `cook${index}@example.com`)).status).toBe(400);
  const refused = await server.verify('123456');
  expect([refused.status, waitOf(refused)]).toEqual([429, 600]);
  server.clock.advance(10 * MINUTE);
  expect((await server.verify(await server.newCode())).status).toBe(200);
});

test('behind a trusted proxy, each client has limits of its own', async () => {
  const server = await accountServer({ trustedProxies: ['127.0.0.1'] });
  for (let index = 0; index < 30; index++) {
    // The proxy adds the last entry; the one before it is the client's own claim.
    const headers = from(`198.51.100.${index}, 192.0.2.1`);
    await server.ask(`cook${index}@example.com`, headers);
    await server.verify('123456', 'nobody@example.com', headers);
  }
  expect((await server.ask(ADDRESS, from('192.0.2.1'))).status).toBe(429);
  expect((await server.ask(ADDRESS, from('192.0.2.2'))).status).toBe(200);
  const code = server.lastCode(ADDRESS);
  expect((await server.verify(code, ADDRESS, from('192.0.2.1'))).status).toBe(429);
  expect((await server.verify(code, ADDRESS, from('192.0.2.2'))).status).toBe(200);
});

test('in any order of requests, guesses and waits, every limit holds and only a live code signs in', async () => {
  const server = await accountServer();
  const step = fc.oneof(
    { weight: 3, arbitrary: fc.constant({ ask: true }) },
    { weight: 3, arbitrary: fc.record({ wrong: fc.integer({ min: 1, max: 6 }) }) },
    { weight: 2, arbitrary: fc.record({ codeFromEnd: fc.integer({ min: 1, max: 3 }) }) },
    {
      weight: 4,
      arbitrary: fc.record({ wait: fc.constantFrom(SECOND, 30 * SECOND, 31 * SECOND, 5 * MINUTE, HOUR) }),
    },
  );
  const within = (moments, windowMs) => moments.filter((at) => at > server.clock.now() - windowMs).length;
  let runs = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 80 }), async (steps) => {
      const email = `run${runs++}@example.com`;
      server.clock.advance(DAY);
      const [mailed, missed] = [[], []];
      let unspent = [];
      const live = () =>
        unspent.slice(-2).filter(({ at, misses }) => server.clock.now() < at + 10 * MINUTE && misses < 5);

      async function guess(code) {
        const reply = await server.verify(code, email);
        expect(reply.status === 429).toBe(waitOf(reply) > 0);
        if (reply.status === 429) return;
        expect(reply.status).toBe(live().some((sent) => sent.code === code) ? 200 : 400);
        if (reply.status === 200) unspent = [];
        if (live().length > 0) missed.push(server.clock.now());
        for (const sent of live()) sent.misses++;
      }

      for (const { ask, wrong = 0, codeFromEnd, wait = 0 } of steps) {
        server.clock.advance(wait);
        if (ask && (await server.ask(email)).status === 200) {
          const isUsable = ({ at }) => server.clock.now() < at + 10 * MINUTE;
          if (unspent.some(isUsable)) expect(within(mailed, HOUR)).toBeLessThan(10);
          mailed.push(server.clock.now());
          unspent.push({ code: server.lastCode(email), at: server.clock.now(), misses: 0 });
        }
        for (let tries = 0; tries < wrong; tries++) await guess('000000');
        if (codeFromEnd) await guess(unspent.at(-codeFromEnd)?.code ?? server.lastCode(email) ?? '000000');
        expect(within(missed, HOUR)).toBeLessThanOrEqual(10);
        expect(within(missed, DAY)).toBeLessThanOrEqual(20);
      }
    }),
    { numRuns: 12 },
  );
});
