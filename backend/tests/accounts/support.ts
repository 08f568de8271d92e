import { ONE_TIME_CODE } from '@shared-recipe-shopping/core';
import { expect } from 'vitest';
import { apiClient } from '../support/client';
import { freshServer } from '../support/each-test';

export const ADDRESS = 'anna.berg@example.com';

export const otherThan = (...codes) => ['000000', '111111', '222222'].find((code) => !codes.includes(code));

export const outcomeOf = ({ status, body }) => (body.error ? `${status} ${body.error.code}` : `${status}`);

export const waitOf = ({ headers }) => Number(headers.get('retry-after'));

/** How many replies had each status. */
export const tally = (replies) =>
  replies.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});

export const times = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** A stand-in whose clock stands still, with the steps of signing in. */
export async function accountServer(appOptions = {}) {
  const server = await freshServer(appOptions);
  server.clock.advance(0);
  const ask = (email = ADDRESS, headers?) => server.guest.post('/auth/code', { email }, headers);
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
    const { db } = server.context.database;
    const names = (await db.introspection.getTables()).map(({ name }) => name);
    const rows = [];
    // On PostgreSQL the list also has the tables of other tests' schemas, under the same names.
    for (const name of new Set(names)) rows.push(await db.selectFrom(name).selectAll().execute());
    return JSON.stringify(rows);
  }

  return { ...server, ask, verify, newCode, signIn, everythingStored };
}
