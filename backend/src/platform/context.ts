import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';

/** Exceptions to the rules for fetching pages, which only tests make, for their own servers on loopback. */
export interface PageRules {
  allowedAddresses: string[];
  allowedPorts: string[];
}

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
  pageRules?: PageRules;
}
