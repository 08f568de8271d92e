import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';

/** What every route works with. Tests supply their own mailer and clock. */
export interface Context {
  database: Database;
  mailer: Mailer;
  secretKey: string;
  now(): number;
}
