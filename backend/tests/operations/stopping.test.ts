import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { apiClient, newItem } from '../support/client';
import { eventually, freshDeployment, namesOn } from '../support/deployment';
import { rawConnection, requestHead, UPGRADE } from '../support/raw';

/** An add whose headers the server has taken, and whose body is yet to come. */
async function addInProgress({ server, account, home }) {
  const body = JSON.stringify({ items: [newItem('Milk')] });
  const connection = await rawConnection(
    server.origin,
    requestHead(`POST /api${home.path}/items`, {
      authorization: `Bearer ${account.token}`,
      'content-type': 'application/json',
      'content-length': body.length,
      expect: '100-continue',
    }),
  );
  await eventually(() => expect(connection.received()).toContain('100 Continue'));
  return { ...connection, finish: () => connection.socket.write(body) };
}

test.each(['SIGTERM', 'SIGINT'])(
  '%s closes sockets and idle connections, finishes the write in progress, and exits',
  async (signal) => {
    const { env, start, startWithHousehold } = await freshDeployment();
    const running = await startWithHousehold();
    const { server, account, client, home } = running;
    const listening = await client.listen(home.id);
    const unused = await rawConnection(server.origin);
    const keptAlive = await rawConnection(server.origin, requestHead('GET /api/health'));
    const deaf = await rawConnection(server.origin, requestHead(`GET /api${home.path}/live`, UPGRADE));
    const adding = await addInProgress(running);

    server.child.kill(signal);
    // All of these go before the time for draining is up, or the add would be cut off with them.
    await Promise.all([unused.closed, keptAlive.closed, deaf.closed]);
    expect(await listening.closed).toBe(1001);
    server.child.kill(signal);
    adding.finish();

    expect(await adding.closed).toContain('200 OK');
    expect(await server.exited).toBe(0);
    expect(existsSync(join(env.DATA_DIR, 'database.sqlite-wal'))).toBe(false);
    expect(await namesOn(apiClient((await start()).origin, account.token), home)).toEqual(['Milk']);
  },
);

test('a request that never ends does not hold up a stop', async () => {
  const running = await (await freshDeployment()).startWithHousehold();
  const adding = await addInProgress(running);
  expect(await running.server.stop()).toBe(0);
  expect(await adding.closed).not.toContain('200 OK');
});

test('the server outlives the reader of its log', async () => {
  const { server, client } = await (await freshDeployment()).startWithHousehold();
  server.child.stdout.destroy();
  server.child.stderr.destroy();
  for (const email of ['first@example.com', 'second@example.com']) await client.post('/auth/code', { email });
  expect((await client.get('/health')).status).toBe(200);
});
