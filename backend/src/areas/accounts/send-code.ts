import { LONG_CODE, ONE_TIME_CODE, SECOND, type CodeSent } from '@shared-recipe-shopping/core';
import type { FastifyRequest } from 'fastify';
import { randomInt } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';
import type { Context } from '../../platform/context';
import { inBackground } from '../../platform/http/background';
import { ApiError } from '../../platform/http/errors';
import { randomCode } from '../../platform/http/typed-codes';
import { MailFailure } from '../../platform/mail/mailer';
import { bookCode, bookLongCodeAlone, cancelBooking, type Order } from './book-code';
import { keysOf, type Challenge } from './challenge';
import { codeMail } from './mails';

// Below the app's own time limit, so that the app hears how things stand. The send itself goes on.
const WAIT_FOR_MAIL_SERVER = 7 * SECOND;

export const randomDigits = () =>
  String(randomInt(10 ** ONE_TIME_CODE.length)).padStart(ONE_TIME_CODE.length, '0');

/** The code is booked first and mailed outside the transaction: a slow mail server must hold no lock. */
export async function sendCode(
  context: Context,
  request: FastifyRequest,
  challenge: Challenge,
): Promise<CodeSent> {
  const { mailer } = context;
  const keys = keysOf(context, request, challenge);
  const [digits, longCode] = [randomDigits(), randomCode(LONG_CODE.length)];
  const hashes = { hash: keys.hashOf(digits), longHash: keys.hashOf(longCode) };
  const order: Order = { context, challenge, keys, hashes };
  // What depends on having an account is done after the reply, so that neither it nor its timing tells.
  const afterReply = (work: () => Promise<unknown>) => inBackground(request, setImmediate().then(work));

  const { askedAt, limited, withheld } = await bookCode(order).catch((refusal) => {
    if (refusal instanceof ApiError)
      afterReply(
        async () => (await bookLongCodeAlone(order)) && mailer.send(codeMail(challenge, { longCode })),
      );
    throw refusal;
  });
  const mail = codeMail(challenge, { digits, longCode });
  if (limited) {
    if (!withheld) afterReply(() => mailer.send(mail));
    return { delivery: 'limited' };
  }

  async function explainFailure(failure: unknown) {
    request.log.error(failure instanceof MailFailure ? failure.message : 'A mail could not be sent');
    const outcome = failure instanceof MailFailure && failure.outcome;
    if (outcome === 'unknown') return 'unconfirmed';
    await cancelBooking(order, askedAt);
    return outcome === 'addressRefused'
      ? new ApiError(400, 'address_refused', 'The mail server refused this address. Check its spelling')
      : new ApiError(503, 'mail_failed', 'The mail could not be sent. Try again in a moment');
  }

  const sending = mailer.send(mail).then(() => mailer.delivery, explainFailure);
  inBackground(request, sending);
  const delivery = await Promise.race([
    sending,
    setTimeout(WAIT_FOR_MAIL_SERVER, 'unconfirmed' as const, { ref: false }),
  ]);
  if (delivery instanceof ApiError) throw delivery;
  return { delivery };
}
