import { DAY, ONE_TIME_CODE } from '@shared-recipe-shopping/core';
import type { Db } from '../../platform/database/database';

const KEPT_FOR = DAY;

export interface SentCode {
  /** Codes of one series replace and spend each other: they have the same purpose and user. */
  series: string;
  hash: string;
  sentAt: number;
  wrongGuesses: number;
  spent: boolean;
}

/** What one address was sent, oldest first. Other requests about it wait until the transaction ends. */
export async function lockLedger(db: Db, addressKey: string) {
  const row = await db
    .insertInto('codeLedgers')
    .values({ addressKey, codes: '[]', expiresAt: 0 })
    .onConflict((conflict) => conflict.column('addressKey').doUpdateSet({ addressKey }))
    .returning('codes')
    .executeTakeFirstOrThrow();
  return JSON.parse(row.codes) as SentCode[];
}

export async function saveLedger(db: Db, addressKey: string, codes: SentCode[], now: number) {
  const kept = codes.filter(({ sentAt }) => sentAt > now - KEPT_FOR);
  await db
    .updateTable('codeLedgers')
    .set({ codes: JSON.stringify(kept), expiresAt: (kept.at(-1)?.sentAt ?? 0) + KEPT_FOR })
    .where('addressKey', '=', addressKey)
    .execute();
}

export const isBurnt = (code: SentCode) => code.wrongGuesses >= ONE_TIME_CODE.wrongGuesses;

/** How one series stands. The lists hold the ledger's own entries. */
export function standingOf(ledger: SentCode[], series: string, now: number) {
  const unspent = ledger.filter((code) => code.series === series && !code.spent);
  const newest = unspent.at(-1);
  return {
    unspent,
    live: unspent
      .slice(-ONE_TIME_CODE.liveAtOnce)
      .filter((code) => now < code.sentAt + ONE_TIME_CODE.lifetimeMs && !isBurnt(code)),
    burnt: newest !== undefined && isBurnt(newest),
    cooldownMs: newest ? Math.max(0, newest.sentAt + ONE_TIME_CODE.resendAfterMs - now) : 0,
  };
}
