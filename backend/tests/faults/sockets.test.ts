import { SOCKET_CLOSE } from '@shared-recipe-shopping/core';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { newItem } from '../support/client';
import { eventually } from '../support/deployment';
import { freshHousehold } from '../support/each-test';
import { rawConnection, requestHead, statusOf, UPGRADE } from '../support/raw';

async function openSocket({ origin }, home) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/api${home.path}/live`).on('error', () => {});
  onTestFinished(() => socket.terminate());
  const heard = [];
  socket.on('message', (data) => heard.push(String(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return { socket, heard, closed };
}

const socketsOf = (server) => [...server.app.websocketServer.clients];

test('sockets that never sign in hear nothing and are closed, also those that ignore the close', async () => {
  const { server, creator, home } = await freshHousehold();
  const silent = await Promise.all(Array.from({ length: 100 }, () => openSocket(server, home)));
  const deaf = await rawConnection(server.origin, requestHead(`GET /api${home.path}/live`, UPGRADE));
  await creator.post(`${home.path}/items`, { items: [newItem('Milk')] });

  for (const { heard, closed } of silent) expect([await closed, heard]).toEqual([SOCKET_CLOSE.silent, []]);
  expect(await deaf.closed).not.toContain('Milk');
  await eventually(() => expect(socketsOf(server)).toEqual([]));
});

test('a first message that is no sign-in closes the socket', async () => {
  const { server, home } = await freshHousehold();
  const closeCodeAfter = async (message) => {
    const { socket, closed } = await openSocket(server, home);
    socket.send(message);
    return closed;
  };
  for (const message of ['', 'hello', 'null', '{"token":7}', '{"token":"\\u0000\\ud800"}', Buffer.of(255, 0)])
    expect(await closeCodeAfter(message), String(message)).toBe(SOCKET_CLOSE.signedOut);
  expect(await closeCodeAfter('x'.repeat(2_000))).toBe(1009);
});

test('a socket that never reads is cut off, while the others hear everything', async () => {
  const { server, creator, member, home } = await freshHousehold();
  const stuck = await member.listen(home.id);
  onTestFinished(() => stuck.socket.terminate());
  const [held] = socketsOf(server);
  const reading = await creator.listen(home.id);
  stuck.socket.pause();

  // Each rename pushes the whole list, which is a third of a megabyte.
  const items = Array.from({ length: 500 }, () => newItem('米'.repeat(200)));
  await creator.post(`${home.path}/saved-lists`, { id: 'big', name: 'Big', items });
  let pushes = 1;
  for (; pushes < 200 && held.readyState === held.OPEN; pushes++) {
    expect(held.bufferedAmount).toBeLessThan(2 * 1024 * 1024);
    await creator.patch(`${home.path}/saved-lists/big`, { name: `Big ${pushes}` });
  }
  expect(pushes).toBeLessThan(200);
  await eventually(() => expect(reading.changes).toHaveLength(pushes));
});

test('a socket that pings without reading the answers is cut off', async () => {
  const { server, member, home } = await freshHousehold();
  const { socket } = await member.listen(home.id);
  onTestFinished(() => socket.terminate());
  const [held] = socketsOf(server);
  socket.pause();
  for (let round = 0; round < 300 && held.readyState === held.OPEN; round++) {
    expect(held.bufferedAmount).toBeLessThan(2 * 1024 * 1024);
    for (let count = 0; count < 1_000; count++) socket.ping(Buffer.alloc(125));
    await member.get('/health');
  }
  expect(held.readyState).not.toBe(held.OPEN);
});

test('a peer that has gone without a word is dropped at the second heartbeat', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { server, creator, member, home } = await freshHousehold();
  onTestFinished(() => void vi.useRealTimers());
  const gone = await member.listen(home.id);
  onTestFinished(() => gone.socket.terminate());
  const alive = await creator.listen(home.id);
  const [goneHere, aliveHere] = socketsOf(server);
  gone.socket.pause();

  for (let beat = 0; beat < 2; beat++) {
    const answered = Promise.all([once(alive.socket, 'message'), once(aliveHere, 'pong')]);
    expect(goneHere.readyState).toBe(goneHere.OPEN);
    vi.advanceTimersByTime(10_000);
    expect(JSON.parse((await answered)[0][0])).toEqual({ type: 'heartbeat' });
  }
  expect(goneHere.readyState).not.toBe(goneHere.OPEN);
  expect(aliveHere.readyState).toBe(aliveHere.OPEN);
});

test.each([
  ['/api/%zz', 400],
  ['/api/households', 401],
  ['/api/nothing', 404],
  ['/api/households/a%00b/live', 400],
  ['/api/health', 101],
])('an upgrade at %s is answered with %i and its connection closed', async (path, status) => {
  const { server } = await freshHousehold();
  const { closed } = await rawConnection(server.origin, requestHead(`GET ${path}`, UPGRADE));
  expect(statusOf(await closed)).toBe(status);
});

test("a user's 51st socket is closed with the limit, until one of theirs closes", async () => {
  const { server, creator, member, home } = await freshHousehold();
  const open = await Promise.all(Array.from({ length: 50 }, () => member.listen(home.id)));
  const extra = await openSocket(server, home);
  extra.socket.send(JSON.stringify({ token: member.token }));
  const [code, reason] = await once(extra.socket, 'close');
  expect([code, String(reason)]).toEqual([SOCKET_CLOSE.tooMany, 'A user can have at most 50 open sockets']);

  open.pop().socket.close();
  await eventually(() => expect(socketsOf(server)).toHaveLength(49));
  open.push(await member.listen(home.id), await creator.listen(home.id));
  await creator.post(`${home.path}/items`, { items: [newItem('Milk')] });
  await eventually(() => expect(open.filter(({ changes }) => changes.length === 1)).toHaveLength(51));
});

test('changes that are announced out of order are pushed in order', async () => {
  const { server, creator, member, home } = await freshHousehold();
  const { changes } = await member.listen(home.id);
  server.events.hold();
  const names = ['First', 'Second', 'Third'];
  for (const name of names) await creator.post(`${home.path}/items`, { items: [newItem(name)] });
  server.events.held.reverse();
  server.events.release();
  await eventually(() => expect(changes.map(({ changes }) => changes.items.upserted[0].name)).toEqual(names));
});
