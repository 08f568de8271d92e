import { expect, test } from 'vitest';
import { householdOf } from '../support/client';
import { accountServer, ADDRESS, otherThan, outcomeOf, tally, times } from './support';

const NEWCOMER = 'newcomer@example.com';

async function invitedOnly() {
  const server = await accountServer();
  server.context.signUp = 'invited';
  const enter = (code, inviteCode?, email = NEWCOMER) =>
    server.guest.post('/auth/verify', { email, code, inviteCode });
  return { server, enter };
}

test('by invitation, the first user and accounts get in, and a newcomer only with a current invite code', async () => {
  const { server, enter } = await invitedOnly();
  const first = await server.signIn();
  const home = await householdOf(first);
  const { inviteCode } = (await first.post(`${home.path}/invite-code`)).body;

  const code = await server.newCode(NEWCOMER);
  expect(outcomeOf(await enter(code))).toBe('403 invite_required');
  expect(outcomeOf(await enter(code, home.inviteCode))).toBe('403 invite_unknown');
  expect(await server.everythingStored()).not.toContain(NEWCOMER);
  expect(outcomeOf(await enter(code, ` ${inviteCode.toLowerCase()}`))).toBe('200');
  expect(outcomeOf(await enter(await server.newCode(NEWCOMER), home.inviteCode))).toBe('200');
});

test('without the mailed code, nothing shows who has an account or which invite code is good', async () => {
  const { server, enter } = await invitedOnly();
  const { inviteCode } = await householdOf(await server.signIn());
  const wrong = otherThan(await server.newCode(), await server.newCode(NEWCOMER));
  for (const email of [ADDRESS, NEWCOMER])
    for (const invitation of [undefined, inviteCode, 'AAAAAAAA'])
      expect(outcomeOf(await enter(wrong, invitation, email))).toBe('400 wrong_code');
});

test('guesses at invite codes are limited, which keeps no account out', async () => {
  const { server, enter } = await invitedOnly();
  const { inviteCode } = await householdOf(await server.signIn());
  const code = await server.newCode(NEWCOMER);
  expect(tally(await times(55, () => enter(code, 'AAAAAAAA')))).toEqual({ 403: 50, 429: 5 });
  expect((await enter(code, inviteCode)).status).toBe(429);
  expect((await enter(await server.newCode(), inviteCode, ADDRESS)).status).toBe(200);
});

test('of several who come to an empty server at once, one is its first user', async () => {
  const { server, enter } = await invitedOnly();
  const emails = Array.from({ length: 8 }, (_, index) => `${index}.${NEWCOMER}`);
  for (const email of emails) await server.ask(email);
  const replies = await Promise.all(
    emails.map((email) => enter(server.lastLongCode(email), undefined, email)),
  );
  expect(tally(replies)).toEqual({ 200: 1, 403: 7 });
});
