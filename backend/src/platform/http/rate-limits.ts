import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Db } from '../database/database';
import { ApiError } from './errors';

export interface RateLimit {
  bucket: string;
  limit: number;
  windowMs: number;
  message: string;
}

/**
 * Refuses with 429 when the sliding window is full. The bucket stays locked until the transaction
 * ends, so parallel requests take turns; what is spent counts only if the transaction commits.
 */
export async function checkRateLimit(db: Db, { bucket, limit, windowMs, message }: RateLimit, now: number) {
  const row = await db
    .insertInto('rateLimits')
    .values({ bucket, spentAt: '[]', expiresAt: now })
    .onConflict((conflict) => conflict.column('bucket').doUpdateSet({ bucket }))
    .returning('spentAt')
    .executeTakeFirstOrThrow();
  const recent = (JSON.parse(row.spentAt) as number[]).filter((at) => at > now - windowMs);
  if (recent.length >= limit)
    throw new ApiError(429, 'too_many_tries', message, Math.min(...recent) + windowMs - now);

  return {
    spend: () =>
      db
        .updateTable('rateLimits')
        .set({ spentAt: JSON.stringify([...recent, now]), expiresAt: now + windowMs })
        .where('bucket', '=', bucket)
        .execute(),
  };
}

/** One IPv6 subscriber owns a whole /64, so that counts as one client. */
export function clientAddress({ ip }: FastifyRequest) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return 'parts' in address ? address.parts.slice(0, 4).join(':') : address.toString();
}
