import { SECOND } from '@shared-recipe-shopping/core';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from './database';
import type { LiveEvent, LiveFeed } from './feed';

const CHANNEL = 'shared_recipe_shopping';
// A NOTIFY payload must stay under 8,000 bytes.
const PIECE_LENGTH = 7_900;
const RECONNECT_DELAY = SECOND / 2;
const PROBE_INTERVAL = 2 * SECOND;
const PROBE_TIME = 5 * SECOND;

function piecesOf(event: LiveEvent) {
  const encoded = Buffer.from(JSON.stringify(event)).toString('base64');
  const count = Math.ceil(encoded.length / PIECE_LENGTH);
  // Equal payloads in one transaction are dropped, hence the mark.
  const mark = Math.random().toString(36).slice(2);
  return Array.from(
    { length: count },
    (_, index) =>
      `${mark} ${count - index - 1} ${encoded.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH)}`,
  );
}

/** Sends events in numbered pieces. PostgreSQL delivers a transaction's notices together, in order, on commit. */
export async function notify(db: Db, events: LiveEvent[]) {
  if (events.length === 0) return;
  const pieces = events.flatMap(piecesOf);
  await sql`select pg_notify(${CHANNEL}, piece) from unnest(${pieces}::text[]) as piece`.execute(db);
}

function assembleEvents(feed: LiveFeed) {
  let encoded = '';
  return ({ payload = '' }: pg.Notification) => {
    const [, remaining, piece] = payload.split(' ');
    encoded += piece;
    if (remaining !== '0') return;
    const event = JSON.parse(Buffer.from(encoded, 'base64').toString());
    encoded = '';
    feed.deliver(event);
  };
}

/**
 * Keeps a LISTEN connection up until the returned function is called. Rejects if the first attempt fails.
 * `probe` runs on connecting and every few seconds, and says whether the data is still the same as before.
 */
export async function listenForEvents(
  connection: pg.ClientConfig,
  feed: LiveFeed,
  probe: (client: pg.Client) => Promise<boolean>,
) {
  let current: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;

  function replace(client: pg.Client) {
    if (client !== current) return;
    current = undefined;
    feed.setConnected(false);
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
    const assemble = assembleEvents(feed);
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
    feed.setConnected(true);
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
