import { randomUUID } from 'node:crypto';
import { createSession } from '../../src/platform/access/sessions';
import { migrate } from '../../src/platform/database/migrate';
import { openDatabase } from '../../src/platform/database/open';
import { openSqlite } from '../../src/platform/database/sqlite';
import { buildApp } from '../../src/app';
import { readSettings } from '../../src/platform/settings';
import { apiClient } from './client';
import { POSTGRES_URL, scratchStorage, SECRET_KEY } from './databases';

async function emptyDatabase() {
  if (POSTGRES_URL) {
    const storage = await scratchStorage();
    return { database: await openDatabase(readSettings(storage.env)), remove: storage.remove };
  }
  const database = openSqlite(':memory:');
  await migrate(database);
  return { database, remove() {} };
}

/** Makes an account and a session without the mail round trip. */
export async function seedUser({ db }, displayName, now = Date.now()) {
  const id = randomUUID();
  const user = { id, email: `${id}@example.com`, displayName, createdAt: new Date(now).toISOString() };
  await db.insertInto('users').values(user).execute();
  return { user, token: await createSession(db, id, now) };
}

function holdableEvents(feed) {
  const deliver = feed.deliver.bind(feed);
  const held = [];
  return {
    held,
    hold: () => void (feed.deliver = (event) => held.push(event)),
    release() {
      feed.deliver = deliver;
      held.splice(0).forEach(deliver);
    },
  };
}

/** The real server on an empty in-memory database, with captured mail, a settable clock and events that can be held. */
export async function startStandIn(appOptions = {}) {
  const { database, remove } = await emptyDatabase();
  const mails = [];
  let setTime;
  const clock = {
    now: () => setTime ?? Date.now(),
    /** Also stops the clock, so that limits can be tried to the millisecond. */
    advance: (ms) => void (setTime = clock.now() + ms),
  };
  const mailer = { delivery: 'mail', send: async (mail) => void mails.push(mail) };
  const context = { database, mailer, secretKey: SECRET_KEY, now: clock.now };
  const app = await buildApp(context, appOptions);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    app,
    context,
    origin,
    clock,
    mails,
    events: holdableEvents(database.feed),
    guest: apiClient(origin),
    lastCode: (email) => mails.findLast((mail) => mail.to === email)?.subject.match(/\d{6}/)[0],
    async newUser(displayName = 'Test Cook') {
      const { user, token } = await seedUser(database, displayName, clock.now());
      return { ...apiClient(origin, token), user };
    },
    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await database.close();
      await remove();
    },
  };
}
