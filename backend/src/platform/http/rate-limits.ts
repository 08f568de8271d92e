import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { isFromClockAhead } from '../clock';
import type { Db } from '../database/database';
import { ApiError } from './errors';

interface Rate {
  bucket: string;
  limit: number;
  windowMs: number;
}

/**
 * How a sliding window stands. The bucket stays locked until the transaction ends, so parallel requests
 * take turns; what is spent counts only if the transaction commits.
 */
export async function lockAllowance(db: Db, { bucket, limit, windowMs }: Rate, now: number) {
  const row = await db
    .insertInto('rateLimits')
    .values({ bucket, spentAt: '[]', expiresAt: now })
    .onConflict((conflict) => conflict.column('bucket').doUpdateSet({ bucket }))
    .returning('spentAt')
    .executeTakeFirstOrThrow();
  const kept = (JSON.parse(row.spentAt) as number[]).filter((at) => at > now - windowMs);
  // Times from a clock that was ahead do not count, but stay: that clock may be another process's.
  const recent = kept.filter((at) => !isFromClockAhead(at, now));
  const save = (spentAt: number[]) =>
    db
      .updateTable('rateLimits')
      .set({ spentAt: JSON.stringify(spentAt), expiresAt: now + windowMs })
      .where('bucket', '=', bucket)
      .execute();

  return {
    /** 0 while there is room. */
    waitMs: recent.length >= limit ? Math.min(...recent) + windowMs - now : 0,
    spend: () => save([...kept, now]),
    /** Takes back one that was spent at that time. */
    refund: (spentAt: number) => save(kept.filter((_, index) => index !== kept.lastIndexOf(spentAt))),
  };
}

/** Locks the allowance, and refuses with 429 when it is used up. */
export async function checkRateLimit(db: Db, rate: Rate & { message: string }, now: number) {
  const allowance = await lockAllowance(db, rate, now);
  if (allowance.waitMs > 0) throw new ApiError(429, 'too_many_tries', rate.message, allowance.waitMs);
  return allowance;
}

/** One IPv6 subscriber owns a whole /64, so that counts as one client. */
export function clientAddress({ ip }: FastifyRequest) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return 'parts' in address ? address.parts.slice(0, 4).join(':') : address.toString();
}
