import { DAY, MINUTE } from '@shared-recipe-shopping/core';
import type { Db } from './database/database';

// Processes that share a database may disagree by this much.
const LARGEST_SKEW = MINUTE;
const LARGEST_STEP = 2 * DAY;
const DOUBTED_FOR = 7 * DAY;

/** Whether a stored time was written by a clock that ran ahead, and has since been put right. */
export const isFromClockAhead = (storedTime: number, now: number) => storedTime > now + LARGEST_SKEW;

/**
 * The time to delete by. A jump of the clock looks the same as a long stop of the server, so after either
 * this stays at the last believed time until the new one has held for a week.
 */
export async function believedTime(db: Db, now: number) {
  const last = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  const doubtedSince = Math.min(last.doubtedSince ?? now, now);
  const isDoubted = now - last.believedTime > LARGEST_STEP && now - doubtedSince < DOUBTED_FOR;
  await db
    .updateTable('installation')
    .set(isDoubted ? { doubtedSince } : { believedTime: now, doubtedSince: null })
    .execute();
  return isDoubted ? last.believedTime : now;
}
