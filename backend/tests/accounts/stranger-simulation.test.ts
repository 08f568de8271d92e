import { DAY, HOUR, MINUTE, SECOND } from '@shared-recipe-shopping/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accountServer, ADDRESS, from, longCodeOf, waitOf } from './support';

const OWNERS_CLIENT = '192.0.2.1';
const MAILS_PER_HOUR = 25;

/** What a stranger does at one go, from a client of their own or from the owner's network. */
const attack = fc.record({
  client: fc.constantFrom(OWNERS_CLIENT, 'a new one'),
  move: fc.constantFrom('ask', 'guess', 'askAndGuess', 'askWithTags', 'askForOthers', 'guessAtOthers'),
  count: fc.constantFrom(1, 5, 16, 31),
});
const scenario = fc.record({
  owner: fc.constantFrom(ADDRESS, ADDRESS.replace('@', '+shop@')),
  rounds: fc.array(
    fc.record({
      attacks: fc.array(attack, { minLength: 2, maxLength: 6 }),
      pause: fc.constantFrom(SECOND, 30 * SECOND, 5 * MINUTE, 10 * MINUTE - SECOND, HOUR),
      /** Mail that came unasked may have been thrown away. */
      keepsOldMail: fc.boolean(),
    }),
    { minLength: 3, maxLength: 5 },
  ),
});

/** Runs the attacks, and notes when a guess at the owner's address was compared with a live code. */
function strangerAt(server, owner) {
  const guessesAt = [];
  let serial = 0;
  async function act({ client, move, count }) {
    const headers = from(client === OWNERS_CLIENT ? client : `10.0.${++serial >> 8}.${serial & 255}`);
    if (move === 'askAndGuess') await server.ask(owner, headers);
    for (let done = 0; done < count; done++) {
      const other = `other${++serial}@example.com`;
      if (move === 'ask') await server.ask(owner, headers);
      else if (move === 'askWithTags') await server.ask(ADDRESS.replace('@', `+${serial}@`), headers);
      else if (move === 'askForOthers') await server.ask(other, headers);
      else if (move === 'guessAtOthers') await server.verify('000000', other, headers);
      else if ((await server.verify('000000', owner, headers)).body.error?.code === 'wrong_code')
        guessesAt.push(server.clock.now());
    }
  }
  return { act, guessesAt };
}

/** Asks, tries the newest mail's codes, and else waits as told. The stranger gets in before each step. */
async function timeToSignIn(server, owner, keepsOldMail, interfere) {
  const headers = from(OWNERS_CLIENT);
  const started = server.clock.now();
  const discarded = keepsOldMail ? 0 : server.mailsTo(owner).length;
  while (server.clock.now() - started <= 10 * MINUTE) {
    await interfere();
    const asked = await server.ask(owner, headers);
    await interfere();
    const mail = server.mailsTo(owner).slice(discarded).at(-1);
    for (const code of mail ? [/\d{6}/.exec(mail.subject)?.[0], longCodeOf(mail)] : [])
      if ((await server.verify(code, owner, headers)).status === 200) return server.clock.now() - started;
    const left = started + 10 * MINUTE - server.clock.now();
    server.clock.advance(Math.min((waitOf(asked) || 30) * SECOND, left || SECOND));
  }
  return Infinity;
}

const mostWithin = (times, windowMs) =>
  Math.max(0, ...times.map((end) => times.filter((at) => at > end - windowMs && at <= end).length));

test('whatever a stranger does, the owner is in within ten minutes, and guesses and mails stay bounded', async () => {
  const server = await accountServer({ trustedProxies: ['127.0.0.1'] });
  const { context } = server;
  context.mailsPerHour = MAILS_PER_HOUR;
  const { send } = context.mailer;
  context.mailer.send = (mail) => send({ ...mail, at: server.clock.now() });

  await fc.assert(
    fc.asyncProperty(scenario, async ({ owner, rounds }) => {
      server.clock.advance(2 * DAY);
      await context.database.db.deleteFrom('users').execute();
      await server.signIn(owner);
      server.mails.length = 0;
      const stranger = strangerAt(server, owner);

      for (const { attacks, pause, keepsOldMail } of rounds) {
        for (const attack of attacks) await stranger.act(attack);
        server.clock.advance(pause);
        let turn = 0;
        const interfere = () => stranger.act(attacks[turn++ % attacks.length]);
        expect(await timeToSignIn(server, owner, keepsOldMail, interfere)).toBeLessThanOrEqual(10 * MINUTE);
      }

      const timesOf = (isCounted) => server.mails.filter(({ to }) => isCounted(to)).map(({ at }) => at);
      expect(mostWithin(stranger.guessesAt, DAY)).toBeLessThanOrEqual(20);
      // Each sign-in spends the owner's codes, which frees one more mail.
      expect(
        mostWithin(
          timesOf((to) => to.startsWith('anna')),
          HOUR,
        ),
      ).toBeLessThanOrEqual(20 + rounds.length);
      expect(
        mostWithin(
          timesOf((to) => to !== owner),
          HOUR,
        ),
      ).toBeLessThanOrEqual(MAILS_PER_HOUR);
    }),
    { numRuns: Number(process.env.SIMULATION_RUNS ?? 8) },
  );
}, 600_000);
