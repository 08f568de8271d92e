import { MINUTE, SOCKET_CLOSE } from '@shared-recipe-shopping/core';
import { describe, expect, test } from 'vitest';
import { householdOf, newItem, withKey } from '../support/client';
import {
  accountServer,
  ADDRESS,
  approve,
  changeAddress,
  deleteAccount,
  NEW_ADDRESS,
  otherThan,
  outcomeOf,
} from './support';

test("a new display name is saved and pushed to the user's households, and nothing else can be set with it", async () => {
  const server = await accountServer();
  const [anna, other] = [await server.signIn(), await server.newUser()];
  const { changes } = await other.listen((await householdOf(anna, other)).id);

  expect((await anna.patch('/me', { displayName: ' ' })).status).toBe(400);
  const { body } = await anna.patch('/me', { displayName: ' Анна ', email: NEW_ADDRESS, id: 'other' });
  expect(body).toEqual({ ...anna.user, displayName: 'Анна' });
  await expect.poll(() => changes[0]?.household.members[0].displayName).toBe('Анна');
  expect((await server.signIn()).user).toEqual(body);
});

describe('changing the address', () => {
  test('keeps the households, ends the other sessions and frees the old address', async () => {
    const server = await accountServer();
    const [phone, tablet] = [await server.signIn(), await server.signIn()];
    const home = await householdOf(phone);
    const { closed } = await tablet.listen(home.id);

    expect((await changeAddress(server, phone)).body).toEqual({ ...phone.user, email: NEW_ADDRESS });
    expect(server.mailsTo(ADDRESS).slice(-2)).toMatchObject([
      { subject: expect.stringMatching(/change your address/), text: expect.stringContaining(NEW_ADDRESS) },
      { subject: expect.stringMatching(/has a new address/), text: expect.stringContaining(NEW_ADDRESS) },
    ]);
    expect(await closed).toBe(SOCKET_CLOSE.signedOut);
    expect((await tablet.get('/me')).status).toBe(401);
    expect((await phone.get(home.path)).status).toBe(200);
    expect(await server.everythingStored()).not.toContain(ADDRESS);
    expect((await server.signIn(NEW_ADDRESS)).user.id).toBe(phone.user.id);
    expect((await server.signIn(ADDRESS)).user.id).not.toBe(phone.user.id);
  });

  test("needs the current address's code, for this new address, on this device, within 30 minutes", async () => {
    const server = await accountServer();
    const [phone, tablet] = [await server.signIn(), await server.signIn()];
    async function expectNotApproved(client, email) {
      const mails = server.mails.length;
      expect(outcomeOf(await client.post('/me/email/code', { email }))).toBe('403 not_approved');
      expect(outcomeOf(await client.put('/me/email', { email, code: '123456' }))).toBe('403 not_approved');
      expect(server.mails).toHaveLength(mails);
    }

    await phone.post('/me/email/approval-code', { email: NEW_ADDRESS });
    const code = server.lastCode(ADDRESS);
    expect(
      (await phone.post('/me/email/approval', { email: NEW_ADDRESS, code: otherThan(code) })).status,
    ).toBe(400);
    expect((await phone.post('/me/email/approval', { email: 'else@example.com', code })).status).toBe(400);
    await expectNotApproved(phone, NEW_ADDRESS);

    expect((await phone.post('/me/email/approval', { email: NEW_ADDRESS, code })).status).toBe(204);
    await expectNotApproved(phone, 'else@example.com');
    await expectNotApproved(tablet, NEW_ADDRESS);
    server.clock.advance(30 * MINUTE);
    await expectNotApproved(phone, NEW_ADDRESS);
  });

  test("needs the new address's own code, which does not sign in", async () => {
    const server = await accountServer();
    const anna = await server.signIn();
    await approve(server, anna);
    const signInCode = await server.newCode(NEW_ADDRESS);
    await anna.post('/me/email/code', { email: NEW_ADDRESS });
    expect((await server.verify(server.lastCode(NEW_ADDRESS), NEW_ADDRESS)).status).toBe(400);
    expect((await anna.put('/me/email', { email: NEW_ADDRESS, code: signInCode })).status).toBe(400);
    expect((await anna.get('/me')).body.email).toBe(ADDRESS);
  });

  test('is no way to more guesses at an address', async () => {
    const server = await accountServer();
    const anna = await server.signIn();
    await approve(server, anna);
    for (let tries = 0; tries < 10; tries++) {
      if (tries % 5 === 0) await server.newCode(NEW_ADDRESS);
      await server.verify(otherThan(server.lastCode(NEW_ADDRESS)), NEW_ADDRESS);
    }
    await anna.post('/me/email/code', { email: NEW_ADDRESS });
    expect(
      (await anna.put('/me/email', { email: NEW_ADDRESS, code: server.lastCode(NEW_ADDRESS) })).status,
    ).toBe(429);
  });

  test('tells that an address is taken only to someone who has its code, and changes nothing', async () => {
    const server = await accountServer();
    const [phone, tablet] = [await server.signIn(), await server.signIn()];
    await server.signIn(NEW_ADDRESS);
    await approve(server, phone);
    expect((await phone.post('/me/email/code', { email: NEW_ADDRESS })).body).toEqual({ delivery: 'mail' });
    const code = server.lastCode(NEW_ADDRESS);
    expect(outcomeOf(await phone.put('/me/email', { email: NEW_ADDRESS, code: otherThan(code) }))).toBe(
      '400 wrong_code',
    );
    expect(outcomeOf(await phone.put('/me/email', { email: NEW_ADDRESS, code }))).toBe('409 address_taken');
    expect((await tablet.get('/me')).body.email).toBe(ADDRESS);
  });

  test('can be repeated after a lost reply, which changes and mails nothing more', async () => {
    const server = await accountServer();
    const anna = await server.signIn();
    const { body } = await changeAddress(server, anna);
    const mails = server.mails.length;
    const again = await anna.put('/me/email', { email: NEW_ADDRESS, code: server.lastCode(NEW_ADDRESS) });
    expect([again.status, again.body, server.mails.length]).toEqual([200, body, mails]);
  });

  test('to the same address is refused', async () => {
    const anna = await (await accountServer()).signIn();
    const { body } = await anna.post('/me/email/approval-code', { email: ADDRESS.toUpperCase() });
    expect(body.error.message).toBe('That is your address already');
  });
});

describe('deleting the account', () => {
  test('needs a fresh code, and a wrong one signs nobody out', async () => {
    const server = await accountServer();
    const anna = await server.signIn();
    expect((await anna.post('/me/deletion', {})).status).toBe(400);
    expect((await anna.post('/me/deletion', { code: server.lastCode(ADDRESS) })).status).toBe(400);
    await anna.post('/me/deletion/code');
    server.clock.advance(10 * MINUTE);
    expect(outcomeOf(await anna.post('/me/deletion', { code: server.lastCode(ADDRESS) }))).toBe(
      '400 code_expired',
    );
    expect((await anna.get('/me')).status).toBe(200);
  });

  test('passes each creator role to the longest-standing member, and takes an empty household along', async () => {
    const server = await accountServer();
    const [anna, earlier, later] = [await server.signIn(), await server.newUser(), await server.newUser()];
    const [shared, joined] = [
      await householdOf(anna, earlier, later),
      await householdOf(later, anna, earlier),
    ];
    const alone = await householdOf(anna);
    const { changes } = await later.listen(shared.id);

    expect((await deleteAccount(server, anna)).status).toBe(204);
    const rolesIn = async ({ path }) =>
      (await later.get(path)).body.members.map(({ userId, role }) => [userId, role]);
    expect(await rolesIn(shared)).toEqual([
      [earlier.user.id, 'creator'],
      [later.user.id, 'member'],
    ]);
    expect(await rolesIn(joined)).toEqual([
      [later.user.id, 'creator'],
      [earlier.user.id, 'member'],
    ]);
    await expect.poll(() => changes[0]?.household.creatorId).toBe(earlier.user.id);
    expect(await server.everythingStored()).not.toContain(alone.id);
  });

  test('ends its sessions, erases its name and addresses, keeps shared content, and lets the address start anew', async () => {
    const server = await accountServer();
    const [anna, other] = [await server.signIn(), await server.newUser()];
    await changeAddress(server, anna);
    const tablet = await server.signIn(NEW_ADDRESS);
    const home = await householdOf(other, anna);
    const eggs = newItem('Eggs');
    await anna.post(`${home.path}/items`, { items: [eggs] }, withKey());
    await anna.patch(`${home.path}/items/${eggs.id}`, { status: 'bought' }, withKey());
    // A reply that is kept for a repeat of another member's request names the members too.
    await other.patch(home.path, { name: 'Flat' }, withKey());
    const { closed } = await tablet.listen(home.id);

    await deleteAccount(server, anna);
    expect(await closed).toBe(SOCKET_CLOSE.signedOut);
    for (const device of [anna, tablet]) expect((await device.get('/me')).status).toBe(401);
    expect(await server.everythingStored()).not.toMatch(/anna\.berg|anna@|Anna Berg/);
    expect((await other.get(`${home.path}/items`)).body.items).toMatchObject([
      { name: 'Eggs', boughtBy: anna.user.id },
    ]);

    const again = await server.signIn(NEW_ADDRESS);
    expect(again.user.id).not.toBe(anna.user.id);
    expect((await again.get('/households')).body.households).toEqual([]);
  });
});
