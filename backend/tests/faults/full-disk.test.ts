import { HOUR } from '@shared-recipe-shopping/core';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { apiClient, newItem, withKey } from '../support/client';
import { freshDeployment, namesOn } from '../support/deployment';
import { freshHousehold } from '../support/each-test';
import { BUILT } from '../support/server-process';

const FULL = { status: 507, body: { error: { code: 'storage_full' } } };

/** Makes the database itself report a full disk. Returns the function that makes room. */
async function fillDisk({ engine, db }) {
  const run = (statement) => sql.raw(statement).execute(db);
  if (engine === 'sqlite') {
    await run('pragma max_page_count = 1');
    return () => run('pragma max_page_count = 1000000');
  }
  await run(`create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end'`);
  for (const table of ['writes', 'sessions'])
    await run(`create trigger no_room before insert or update on ${table} execute function no_room()`);
  return () => run('drop function no_room cascade');
}

const batchOf = (count, name) => ({
  items: Array.from({ length: count }, (_, index) => newItem(`${name} ${index}`)),
});

test('on a full disk a write is refused whole, reads go on, and the retry succeeds once there is room', async () => {
  vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  const { server, creator, member, home } = await freshHousehold();
  const { changes } = await member.listen(home.id);
  const [batch, key] = [batchOf(200, 'Item'), withKey()];

  const makeRoom = await fillDisk(server.context.database);
  expect(await creator.post(`${home.path}/items`, batch, key)).toMatchObject(FULL);
  // By now a session is due for renewal, which is a write too.
  server.clock.advance(HOUR);
  expect(await member.get(`${home.path}/items`)).toMatchObject({ status: 200, body: { items: [] } });
  expect(changes).toEqual([]);

  await makeRoom();
  expect((await creator.post(`${home.path}/items`, batch, key)).status).toBe(200);
  expect(await namesOn(member, home)).toHaveLength(200);
});

test('SQLite keeps exactly the acknowledged writes when the system refuses to grow its files', async () => {
  const { start, startWithHousehold } = await freshDeployment(null);
  const limited = ['sh', '-c', 'ulimit -f 2000 && exec "$@"', 'sh', ...BUILT];
  const { server, account, client, home } = await startWithHousehold({}, limited);

  const saved = [];
  const refusals = [];
  async function add(name) {
    const batch = batchOf(20, name);
    const reply = await client.post(`${home.path}/items`, batch, withKey());
    if (reply.status === 200) saved.push(...batch.items.map((item) => item.name));
    else refusals.push(reply);
  }
  for (let round = 0; round < 60 && refusals.length < 10; round++)
    await Promise.all(['a', 'b', 'c', 'd'].map((writer) => add(writer + round)));

  expect(saved.length).toBeGreaterThan(0);
  expect(refusals.length).toBeGreaterThan(0);
  for (const refusal of refusals) expect(refusal).toMatchObject(FULL);
  expect((await namesOn(client, home)).sort()).toEqual(saved.sort());
  expect(server.output().match(/Request failed/g).length).toBeLessThan(refusals.length);

  await server.stop('SIGKILL');
  expect((await namesOn(apiClient((await start()).origin, account.token), home)).sort()).toEqual(saved);
});
