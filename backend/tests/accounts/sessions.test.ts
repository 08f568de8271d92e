import { DAY, HOUR, SOCKET_CLOSE } from '@shared-recipe-shopping/core';
import { expect, test } from 'vitest';
import { cleanUp } from '../../src/clean-up';
import { householdOf } from '../support/client';
import { accountServer, ADDRESS } from './support';

const statusesOf = (clients) => Promise.all(clients.map(async (client) => (await client.get('/me')).status));

async function threeDevices() {
  const server = await accountServer();
  const devices = [];
  for (const name of ['Phone', 'Tablet', undefined]) devices.push(await server.signIn(ADDRESS, name));
  const home = await householdOf(devices[0]);
  const sockets = await Promise.all(devices.map((device) => device.listen(home.id)));
  return { server, devices, sockets, home };
}

test('tokens are long, differ, and are stored only as hashes', async () => {
  const { server, devices } = await threeDevices();
  const stored = await server.everythingStored();
  expect(new Set(devices.map(({ token }) => token)).size).toBe(3);
  for (const { token } of devices) {
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(stored).not.toContain(token);
  }
});

test('a session renews with use, and ends after 90 days without', async () => {
  const { server, devices, sockets } = await threeDevices();
  const [used, idle] = [devices[0], devices[2]];
  server.clock.advance(90 * DAY - HOUR);
  expect(await statusesOf([used])).toEqual([200]);
  server.clock.advance(HOUR);
  expect(await statusesOf([used, idle])).toEqual([200, 401]);
  expect((await used.get('/me/sessions')).body.sessions).toHaveLength(1);

  await cleanUp(server.context);
  expect(await sockets[2].closed).toBe(SOCKET_CLOSE.signedOut);
  server.clock.advance(90 * DAY - 1);
  expect(await statusesOf([used])).toEqual([200]);
});

test('signing out ends that session and closes its socket, and no other', async () => {
  const { devices, sockets, home } = await threeDevices();
  expect((await devices[0].post('/auth/sign-out')).status).toBe(204);
  expect(await sockets[0].closed).toBe(SOCKET_CLOSE.signedOut);
  expect(await statusesOf(devices)).toEqual([401, 200, 200]);
  await devices[1].patch(home.path, { name: 'Flat' });
  await expect.poll(() => sockets[2].changes).toHaveLength(1);
});

test('the list of devices has the asking one first, then the others by last use', async () => {
  const { server, devices } = await threeDevices();
  await server.signIn('other@example.com');
  server.clock.advance(DAY);
  const tabletUsedAt = new Date(server.clock.now()).toISOString();
  await devices[1].get('/me');
  server.clock.advance(1);

  const { sessions } = (await devices[0].get('/me/sessions')).body;
  expect(sessions.map(({ name, current }) => [name, current])).toEqual([
    ['Phone', true],
    ['Tablet', false],
    ['Unnamed device', false],
  ]);
  expect(sessions[1]).toEqual({
    id: expect.any(String),
    name: 'Tablet',
    current: false,
    createdAt: expect.any(String),
    lastUsedAt: tabletUsedAt,
  });
});

test('one device can be signed out from another of the same account only', async () => {
  const { server, devices, sockets } = await threeDevices();
  const { id } = (await devices[1].get('/me/sessions')).body.sessions[0];
  const stranger = await server.signIn('other@example.com');
  expect((await stranger.delete(`/me/sessions/${id}`)).status).toBe(404);
  expect(await statusesOf(devices)).toEqual([200, 200, 200]);

  expect((await devices[0].delete(`/me/sessions/${id}`)).status).toBe(204);
  expect(await sockets[1].closed).toBe(SOCKET_CLOSE.signedOut);
  expect(await statusesOf(devices)).toEqual([200, 401, 200]);
});

test('all other devices can be signed out at once', async () => {
  const { server, devices, sockets } = await threeDevices();
  const stranger = await server.signIn('other@example.com');
  expect((await devices[0].post('/me/sessions/end-others')).status).toBe(204);
  for (const { closed } of sockets.slice(1)) expect(await closed).toBe(SOCKET_CLOSE.signedOut);
  expect(await statusesOf([...devices, stranger])).toEqual([200, 401, 401, 200]);
});
