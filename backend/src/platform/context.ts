import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';

/** What every route works with. Tests supply their own mailer and clock. */
export interface Context {
  database: Database;
  mailer: Mailer;
  secretKey: string;
  now(): number;
  /** Open unless it says otherwise. */
  signUp?: 'open' | 'invited';
  /** Replaces the default for how many codes an hour are mailed before only accounts get one. */
  mailsPerHour?: number;
}
