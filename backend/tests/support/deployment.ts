import { onTestFinished, vi } from 'vitest';
import { openDatabase } from '../../src/platform/database/open';
import { readSettings } from '../../src/platform/settings';
import { apiClient, householdOf } from './client';
import { scratchStorage } from './databases';
import { BUILT, runServerCommand, startServerProcess } from './server-process';
import { seedUser } from './stand-in';

/** Waits long enough for a busy machine; a pass takes only as long as it needs. */
export const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 50 });

/** Empty storage, and the built server's command to run on it. All of it goes when the test ends. */
export async function freshDeployment(postgresUrl?) {
  const { env, schema, remove } = await scratchStorage(postgresUrl);
  onTestFinished(remove);

  /** For reading and changing rows behind the server's back. */
  async function withDatabase(work) {
    const database = await openDatabase(readSettings(env));
    return work(database).finally(() => database.close());
  }

  async function start(settings = {}, command = BUILT) {
    const server = await startServerProcess({ ...env, ...settings }, command);
    onTestFinished(() => server.stop('SIGKILL'));
    return server;
  }

  /** Runs the command to its end. */
  async function run(args = [], settings = {}) {
    const { child, exited, output } = runServerCommand({ ...env, ...settings }, [...BUILT, ...args]);
    onTestFinished(() => void child.kill('SIGKILL'));
    return { code: await exited, output: output() };
  }

  /** A running server with one member of one household, whose `client` calls that server. */
  async function startWithHousehold(settings?, command?) {
    const account = await withDatabase((database) => seedUser(database, 'Test Cook'));
    const server = await start(settings, command);
    const client = apiClient(server.origin, account.token);
    return { server, account, client, home: await householdOf(client) };
  }

  return { env, schema, withDatabase, start, run, startWithHousehold };
}

/** The names on a household's list, in order. */
export const namesOn = async (client, home) =>
  (await client.get(`${home.path}/items`)).body.items.map((item) => item.name);
