import { DEFAULT_DATA_DIR } from './platform/settings';

export const HELP = `A household's recipes and one live shopping list: the server and its web app.

Usage:
  shared-recipe-shopping                     Serve the API and the web app
  shared-recipe-shopping --lan               Serve phones on a network that you trust, over plain HTTP
  shared-recipe-shopping backup FILE         Copy the SQLite database, even while it is in use
  shared-recipe-shopping test-mail ADDRESS   Send one mail through SMTP_URL, or say what is wrong
  shared-recipe-shopping --help
  shared-recipe-shopping --version

Settings, from the environment:
  PORT             8080
  HOST             127.0.0.1
  DATA_DIR         ${DEFAULT_DATA_DIR}
  DATABASE_URL     A postgres:// address. Unset: SQLite in DATA_DIR
  SECRET_KEY       32 characters or more; required with DATABASE_URL. Unset: kept in DATA_DIR
  SMTP_URL         An smtp:// or smtps:// address. Unset: sign-in codes appear in the terminal
  MAIL_FROM        The sender of sign-in mail; required with SMTP_URL
  TERMINAL_CODES   true allows codes in the terminal when HOST is open to other machines
  MAILS_PER_HOUR   200. Past so many codes in an hour, only accounts are mailed one
  SIGN_UP          open, or invited: a new account needs a household's invite code
  TRUST_PROXY      The IP addresses or CIDR ranges of your proxies, or none. Unset: this machine

To restore a backup, stop the server, move DATA_DIR aside, and copy the file
into a new, empty DATA_DIR as database.sqlite.`;
