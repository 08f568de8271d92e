import { ACCOUNT_RATES, ONE_TIME_CODE, type CodeSent } from '@shared-recipe-shopping/core';
import type { FastifyRequest } from 'fastify';
import { randomInt } from 'node:crypto';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/http/errors';
import { checkRateLimit } from '../../platform/http/rate-limits';
import { MailFailure } from '../../platform/mail/mailer';
import { keysOf, type Challenge } from './challenge';
import { lockLedger, saveLedger, standingOf, type SentCode } from './code-ledger';
import { codeMail } from './code-mail';

const { mailsToAddress, requestsByClient } = ACCOUNT_RATES;

export const randomDigits = () =>
  String(randomInt(10 ** ONE_TIME_CODE.length)).padStart(ONE_TIME_CODE.length, '0');

function refuseTooManyMails(ledger: SentCode[], series: string, now: number) {
  const oldestThatCounts = ledger.at(-mailsToAddress.limit);
  const wait = oldestThatCounts ? oldestThatCounts.sentAt + mailsToAddress.windowMs - now : 0;
  const { cooldownMs } = standingOf(ledger, series, now);
  if (wait > 0) {
    const message = `This address has had ${mailsToAddress.limit} codes within an hour`;
    throw new ApiError(429, 'too_many_mails', message, Math.max(wait, cooldownMs));
  }
  if (cooldownMs > 0) throw new ApiError(429, 'resend_too_soon', 'A code was sent a moment ago', cooldownMs);
}

function explainFailure(failure: unknown) {
  return failure instanceof MailFailure && failure.addressRefused
    ? new ApiError(400, 'address_refused', 'The mail server refused this address. Check its spelling')
    : new ApiError(503, 'mail_failed', 'The mail could not be sent. Try again in a moment');
}

/** Never looks at accounts, so that neither the reply nor its timing can tell whether the address has one. */
export async function sendCode(
  context: Context,
  request: FastifyRequest,
  challenge: Challenge,
): Promise<CodeSent> {
  const { database, mailer } = context;
  const { addressKey, series, asker, hashOf } = keysOf(context, request, challenge);
  const code = randomDigits();

  // The code is booked first and mailed outside the transaction: a slow mail server must hold no lock.
  const booked = await database.transact(async ({ db }) => {
    const allowance = await checkRateLimit(
      db,
      {
        ...requestsByClient,
        bucket: `code-requests:${asker}`,
        message: 'Too many codes were asked for from here',
      },
      context.now(),
    );
    const ledger = await lockLedger(db, addressKey);
    const now = context.now();
    refuseTooManyMails(ledger, series, now);
    const entry = { series, hash: hashOf(code), sentAt: now, wrongGuesses: 0, spent: false };
    await saveLedger(db, addressKey, [...ledger, entry], now);
    await allowance.spend();
    return entry;
  });

  try {
    await mailer.send(codeMail(challenge, code));
  } catch (failure) {
    request.log.error(failure instanceof MailFailure ? failure.message : 'A mail could not be sent');
    await database.transact(async ({ db }) => {
      const others = (await lockLedger(db, addressKey)).filter(({ hash }) => hash !== booked.hash);
      await saveLedger(db, addressKey, others, context.now());
    });
    throw explainFailure(failure);
  }
  return { delivery: mailer.delivery };
}
