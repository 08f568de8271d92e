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

/** Looks up an invite or share code. A miss counts against the client address, and the user if there is one. */
export function tryCode<Found>(
  context: Context,
  request: FastifyRequest,
  find: (db: Db) => Promise<Found | undefined>,
) {
  const limits = [
    ...(request.session ? [unknownCodeLimit(`user:${request.session.userId}`, 10)] : []),
    unknownCodeLimit(`client:${clientAddress(request)}`, 50),
  ];
  return context.database.transact(async ({ db }) => {
    const allowances = [];
    for (const limit of limits) allowances.push(await checkRateLimit(db, limit, context.now()));
    const found = await find(db);
    if (!found) for (const allowance of allowances) await allowance.spend();
    return found;
  });
}
