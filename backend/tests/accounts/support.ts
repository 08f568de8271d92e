import { ONE_TIME_CODE } from '@shared-recipe-shopping/core';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { backgroundWork } from '../../src/platform/http/background';
import { apiClient } from '../support/client';
import { freshServer } from '../support/each-test';

export const ADDRESS = 'anna.berg@example.com';

// Kysely's introspection reads every schema, and fails when a parallel test drops its own meanwhile.
const OWN_TABLES = {
  sqlite: `select name from sqlite_schema where type = 'table'`,
  postgres: 'select tablename as name from pg_tables where schemaname = current_schema()',
};

export const otherThan = (...codes) => ['000000', '111111', '222222'].find((code) => !codes.includes(code));

export const outcomeOf = ({ status, body }) => (body.error ? `${status} ${body.error.code}` : `${status}`);

export const waitOf = ({ headers }) => Number(headers.get('retry-after'));

export const from = (client) => ({ 'x-forwarded-for': client });

export const longCodeOf = ({ text }) => /^(\w{4}-){3}\w{4}$/m.exec(text)[0];

/** How many replies had each status. */
export const tally = (replies) =>
  replies.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});

export const times = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));

export const NEW_ADDRESS = 'anna@new.example';

export async function approve(server, client, email = NEW_ADDRESS) {
  await client.post('/me/email/approval-code', { email });
  const code = server.lastCode(client.user.email);
  expect((await client.post('/me/email/approval', { email, code })).status).toBe(204);
}

export async function changeAddress(server, client, email = NEW_ADDRESS) {
  await approve(server, client, email);
  await client.post('/me/email/code', { email });
  return client.put('/me/email', { email, code: server.lastCode(email) });
}

export async function deleteAccount(server, client, agreed?) {
  await client.post('/me/deletion/code');
  return client.post('/me/deletion', { code: server.mails.at(-1).subject.slice(0, 6), agreed });
}

/** A stand-in whose clock stands still, with the steps of signing in. */
export async function accountServer(appOptions = {}) {
  const server = await freshServer(appOptions);
  server.clock.advance(0);
  /** Also waits for a mail that is sent after the reply. */
  const ask = (email = ADDRESS, headers?) =>
    server.guest.post('/auth/code', { email }, headers).finally(backgroundWork);
  const mailsTo = (email) => server.mails.filter(({ to }) => to === email);
  const lastLongCode = (email = ADDRESS) => longCodeOf(mailsTo(email).at(-1));
  const verify = (code, email = ADDRESS, headers?) =>
    server.guest.post('/auth/verify', { email, code }, headers);

  /** Lets the cooldown pass, asks for a code and gives it. */
  async function newCode(email = ADDRESS) {
    server.clock.advance(ONE_TIME_CODE.resendAfterMs);
    expect(outcomeOf(await ask(email))).toBe('200');
    return server.lastCode(server.mails.at(-1).to);
  }

  async function signIn(email = ADDRESS, deviceName?) {
    const { body } = await server.guest.post('/auth/verify', {
      email,
      code: await newCode(email),
      deviceName,
    });
    return { ...apiClient(server.origin, body.token), user: body.user };
  }

  async function everythingStored() {
    const { db, engine } = server.context.database;
    const rows = [];
    for (const { name } of (await sql.raw(OWN_TABLES[engine]).execute(db)).rows)
      rows.push(await db.selectFrom(name).selectAll().execute());
    expect(rows).not.toEqual([]);
    return JSON.stringify(rows);
  }

  return { ...server, ask, verify, mailsTo, lastLongCode, newCode, signIn, everythingStored };
}
