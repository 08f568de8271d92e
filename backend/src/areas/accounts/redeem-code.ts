import { ACCOUNT_RATES } from '@shared-recipe-shopping/core';
import type { FastifyRequest } from 'fastify';
import { timingSafeEqual } from 'node:crypto';
import type { Context } from '../../platform/context';
import type { Transaction } from '../../platform/database/database';
import { ApiError } from '../../platform/http/errors';
import { checkRateLimit } from '../../platform/http/rate-limits';
import { keysOf, type Challenge } from './challenge';
import { isBurnt, lockLedger, saveLedger, standingOf, type SentCode } from './code-ledger';

const { guessesByClient, hourlyGuessesAtAddress, dailyGuessesAtAddress } = ACCOUNT_RATES;
const TOO_MANY_AT_ADDRESS = 'Too many wrong codes were tried for this address';

function explainMiss(live: SentCode[], wasOnceRight: boolean) {
  if (live.length > 0 && live.every(isBurnt))
    return new ApiError(
      400,
      'wrong_code',
      'That code is not right, and it was the last try. Send a new code',
    );
  if (live.length === 0) return new ApiError(400, 'code_expired', 'That code has expired. Send a new code');
  if (wasOnceRight) return new ApiError(400, 'code_expired', 'That code has expired. Use the newest one');
  return new ApiError(400, 'wrong_code', 'That code is not right. Check it and try again');
}

/** Spends the code and runs `act` in one transaction: if `act` throws, the code is still good. */
export async function redeemCode<Result>(
  context: Context,
  request: FastifyRequest,
  challenge: Challenge,
  code: string,
  act: (transaction: Transaction) => Promise<Result>,
) {
  const { addressKey, series, asker, target, hashOf } = keysOf(context, request, challenge);
  const guess = Buffer.from(hashOf(code));
  const matches = ({ hash }: SentCode) => timingSafeEqual(Buffer.from(hash), guess);

  const outcome = await context.database.transact(async (transaction) => {
    const { db } = transaction;
    const check = (rate: { limit: number; windowMs: number }, bucket: string, message: string) =>
      checkRateLimit(db, { ...rate, bucket, message }, context.now());

    const ofAsker = await check(
      guessesByClient,
      `guesses:${asker}`,
      'Too many wrong codes were tried from here',
    );
    const ledger = await lockLedger(db, addressKey);
    const ofAddress = [
      await check(dailyGuessesAtAddress, `daily-guesses:${target}`, TOO_MANY_AT_ADDRESS),
      await check(hourlyGuessesAtAddress, `hourly-guesses:${target}`, TOO_MANY_AT_ADDRESS),
    ];
    const now = context.now();
    const { unspent, live, burnt, cooldownMs } = standingOf(ledger, series, now);
    if (burnt) throw new ApiError(429, 'codes_burnt', 'Too many wrong tries. Send a new code', cooldownMs);

    const isRight = live.some(matches);
    if (isRight) for (const sent of unspent) sent.spent = true;
    else for (const sent of live) sent.wrongGuesses++;
    await saveLedger(db, addressKey, ledger, now);
    if (isRight) return { result: await act(transaction) };

    for (const allowance of [ofAsker, ...(live.length > 0 ? ofAddress : [])]) await allowance.spend();
    // Thrown only after the commit, or the miss would not be counted.
    return explainMiss(live, ledger.some(matches));
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome.result;
}
