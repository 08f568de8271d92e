import { CODE_ALPHABET, MINUTE } from '@shared-recipe-shopping/core';
import type { FastifyRequest } from 'fastify';
import { randomInt } from 'node:crypto';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { checkRateLimit, clientAddress } from './rate-limits';

export const randomCode = (length: number) =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

const unknownCodeLimit = (who: string, limit: number) => ({
  bucket: `unknown-codes:${who}`,
  limit,
  windowMs: 10 * MINUTE,
  message: `Too many unknown codes (the limit is ${limit} in 10 minutes). Try again later`,
});

/** Looks up an invite or share code. A miss counts against the user and their client address. */
export function tryCode<Found>(
  context: Context,
  request: FastifyRequest,
  find: (db: Db) => Promise<Found | undefined>,
) {
  return context.database.transact(async ({ db }) => {
    const allowances = [
      await checkRateLimit(db, unknownCodeLimit(`user:${request.session.userId}`, 10), context.now()),
      await checkRateLimit(db, unknownCodeLimit(`client:${clientAddress(request)}`, 50), context.now()),
    ];
    const found = await find(db);
    if (!found) for (const allowance of allowances) await allowance.spend();
    return found;
  });
}
