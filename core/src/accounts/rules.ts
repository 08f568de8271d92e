import { DAY, HOUR, MINUTE, SECOND } from '../durations';

export const ONE_TIME_CODE = {
  length: 6,
  lifetimeMs: 10 * MINUTE,
  resendAfterMs: 30 * SECOND,
  /** More than one, so that a mail which arrives after a resend still works. */
  liveAtOnce: 2,
  wrongGuesses: 5,
} as const;

/** Every mail also has this code. With 80 bits it needs no limit on guesses, so a stranger cannot use it up. */
export const LONG_CODE = { length: 16, groupLength: 4 } as const;

export const ACCOUNT_RATES = {
  mailsToAddress: { limit: 10, windowMs: HOUR },
  /** Six short of 20, which leaves the owner one mail in every ten minutes. */
  mailsToMailbox: { limit: 14, windowMs: HOUR },
  mailsFromServer: { limit: 200, windowMs: HOUR },
  hourlyGuessesAtAddress: { limit: 10, windowMs: HOUR },
  dailyGuessesAtAddress: { limit: 20, windowMs: DAY },
  requestsByClient: { limit: 30, windowMs: 10 * MINUTE },
  guessesByClient: { limit: 30, windowMs: 10 * MINUTE },
} as const;

export const ADDRESS_APPROVAL_LIFETIME = 30 * MINUTE;
export const SESSION_IDLE_LIMIT = 90 * DAY;
export const DISPLAY_NAME_LENGTH = 40;
export const DEVICE_NAME_LENGTH = 60;
