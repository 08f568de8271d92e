import { SECOND } from '@shared-recipe-shopping/core';
import pg from 'pg';
import { CHANNEL, type Notices } from './postgres-notices';

const RECONNECT_DELAY = SECOND / 2;
const PROBE_INTERVAL = 2 * SECOND;
const PROBE_TIME = 5 * SECOND;

/**
 * Keeps a LISTEN connection up until the returned function is called. Rejects if the first attempt fails.
 * `probe` runs on connecting and every few seconds, and says whether the data is still the same as before.
 */
export async function listenForNotices(
  connection: pg.ClientConfig,
  notices: Notices,
  probe: (client: pg.Client) => Promise<boolean>,
) {
  let current: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;

  function replace(client: pg.Client) {
    if (client !== current) return;
    current = undefined;
    notices.feed.setConnected(false);
    void client.end();
    clearTimeout(timer);
    timer = setTimeout(() => connect().catch(() => {}), RECONNECT_DELAY);
  }

  // A cut connection that carries no traffic would otherwise look healthy.
  function probeSoon(client: pg.Client) {
    timer = setTimeout(async () => {
      if (!(await probe(client).catch(() => false))) replace(client);
      else if (client === current) probeSoon(client);
    }, PROBE_INTERVAL);
  }

  async function connect() {
    const client = (current = new pg.Client({ ...connection, query_timeout: PROBE_TIME }));
    client.on('error', () => replace(client));
    const assemble = notices.receiver();
    client.on('notification', (notice) => {
      try {
        assemble(notice);
      } catch {
        // Anyone who can connect may notify on the channel. A fresh start makes the clients refetch.
        replace(client);
      }
    });
    try {
      await client.connect();
      await probe(client);
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      replace(client);
      throw error;
    }
    if (client !== current) return;
    notices.feed.setConnected(true);
    probeSoon(client);
  }

  async function stop() {
    const client = current;
    current = undefined;
    clearTimeout(timer);
    await client?.end();
  }

  await connect().catch(async (error) => {
    await stop();
    throw error;
  });
  return stop;
}
