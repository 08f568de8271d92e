import { DAY } from '@shared-recipe-shopping/core';
import { describe, expect, test } from 'vitest';
import { cleanUp } from '../../src/clean-up';
import { householdOf } from '../support/client';
import { freshHousehold } from '../support/each-test';
import { accountServer, changeAddress, deleteAccount, NEW_ADDRESS, outcomeOf, tally } from './support';

const endingOf = async (device) => (await device.get('/auth/session')).body.ended;

test('a refused token is told why its session ended', async () => {
  const server = await accountServer();
  const [phone, leaving, lost, tablet] = [
    await server.signIn(),
    await server.signIn(),
    await server.signIn(),
    await server.signIn(),
  ];
  const endedAt = new Date(server.clock.now()).toISOString();
  await leaving.post('/auth/sign-out');
  await phone.delete(`/me/sessions/${(await lost.get('/me/sessions')).body.sessions[0].id}`);
  await changeAddress(server, phone);
  expect(await Promise.all([leaving, lost, tablet].map(endingOf))).toEqual([
    { reason: 'signedOut', endedAt },
    { reason: 'endedElsewhere', endedAt },
    { reason: 'addressChanged', endedAt, newAddress: 'a…@new.example' },
  ]);

  const idle = await server.signIn(NEW_ADDRESS);
  for (let waits = 0; waits < 2; waits++) {
    server.clock.advance(45 * DAY);
    await phone.get('/me');
  }
  expect((await endingOf(idle)).reason).toBe('idle');
  await cleanUp(server.context);
  expect((await endingOf(idle)).reason).toBe('idle');

  await deleteAccount(server, phone);
  for (const device of [phone, tablet])
    expect(await endingOf(device)).toEqual({ reason: 'accountDeleted', endedAt: expect.any(String) });
  server.clock.advance(365 * DAY);
  await cleanUp(server.context);
  expect(await endingOf(phone)).toBeUndefined();
});

describe('what the user agreed to', () => {
  const leave = (client, home, query) => client.delete(`${home.path}/members/${client.user.id}?${query}`);

  test('stops a deletion that would take a household along which was to pass on, and the code stays good', async () => {
    const server = await accountServer();
    const [anna, other] = [await server.signIn(), await server.newUser()];
    const home = await householdOf(anna, other);
    const householdId = home.id;
    await leave(other, home, 'outcome=stays');

    for (const agreed of [[{ householdId, outcome: 'stays', newCreatorId: other.user.id }], []])
      expect(outcomeOf(await deleteAccount(server, anna, agreed))).toBe('409 household_changed');
    expect((await anna.get(home.path)).status).toBe(200);
    expect(outcomeOf(await deleteAccount(server, anna, [{ householdId, outcome: 'deleted' }]))).toBe('204');
  });

  test('keeps the household when its last two members leave at once', async () => {
    const { creator, member, home } = await freshHousehold();
    const replies = await Promise.all([
      leave(creator, home, `outcome=stays&newCreatorId=${member.user.id}`),
      leave(member, home, 'outcome=stays'),
    ]);
    expect(tally(replies)).toEqual({ 204: 1, 409: 1 });
    const stayer = replies[0].status === 409 ? creator : member;
    expect((await stayer.get(home.path)).body.members).toMatchObject([{ userId: stayer.user.id }]);
    expect((await leave(stayer, home, 'outcome=deleted')).status).toBe(204);
  });

  test('includes who becomes the creator, and that nobody is left', async () => {
    const { creator, home } = await freshHousehold();
    for (const query of ['outcome=deleted', 'outcome=stays', 'outcome=stays&newCreatorId=another'])
      expect(outcomeOf(await leave(creator, home, query))).toBe('409 household_changed');
  });
});
