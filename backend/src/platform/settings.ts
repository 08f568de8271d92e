import { ACCOUNT_RATES } from '@shared-recipe-shopping/core';
import envPaths from 'env-paths';
import ipaddr from 'ipaddr.js';
import { resolve } from 'node:path';
import { z } from 'zod';

/** A reason the command cannot run that its operator can fix. Printed as one line. */
export class StartupError extends Error {}

export const reasonOf = (error: unknown) => (error as Error).message.replace(/\n.*/s, '');

export const DEFAULT_DATA_DIR = envPaths('shared-recipe-shopping', { suffix: '' }).data;
export const SECRET_KEY_LENGTH = 32;

const PORT_RULE = 'must be a whole number from 0 to 65535';
const MAILS_RULE = 'must be a whole number from 1 to 10000';
const THIS_MACHINE = ['127.0.0.0/8', '::1'];

export const isLoopback = (host: string) =>
  host.toLowerCase() === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');

// A range of /0 would let every client choose the address that it is counted under.
const isProxyAddress = (text: string) =>
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(text).success && !text.endsWith('/0');

const environmentSchema = z
  .object({
    PORT: z
      .string()
      .regex(/^\d+$/, PORT_RULE)
      .transform(Number)
      .pipe(z.number().max(65535, PORT_RULE))
      .default(8080),
    HOST: z
      .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
      .default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .default(DEFAULT_DATA_DIR)
      .transform((path) => resolve(path)),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    SECRET_KEY: z
      .string()
      .min(SECRET_KEY_LENGTH, `must have at least ${SECRET_KEY_LENGTH} characters`)
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// address' })
      .optional(),
    MAIL_FROM: z
      .string()
      .regex(/^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/, 'must be one e-mail address')
      .optional(),
    TERMINAL_CODES: z.stringbool('must be true or false').default(false),
    MAILS_PER_HOUR: z.coerce
      .number(MAILS_RULE)
      .int(MAILS_RULE)
      .min(1, MAILS_RULE)
      .max(10_000, MAILS_RULE)
      .default(ACCOUNT_RATES.mailsFromServer.limit),
    SIGN_UP: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['open', 'invited'], 'must be open or invited'))
      .default('open'),
    TRUST_PROXY: z
      .string()
      .transform((list) => (list.toLowerCase() === 'none' ? [] : list.split(/[\s,]+/).filter(Boolean)))
      .refine(
        (proxies) => proxies.every(isProxyAddress),
        "must list the proxies' IP addresses or CIDR ranges, such as 127.0.0.1,10.0.0.0/8, or be none",
      )
      .default(THIS_MACHINE),
  })
  .refine((env) => !env.DATABASE_URL || env.SECRET_KEY, {
    path: ['SECRET_KEY'],
    error: 'is required with DATABASE_URL, and must be the same for every process',
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required with SMTP_URL',
  })
  .refine((env) => env.SMTP_URL || env.TERMINAL_CODES || isLoopback(env.HOST), {
    path: ['HOST'],
    error:
      'is open to other machines, whose users cannot read codes in this terminal: set SMTP_URL, or TERMINAL_CODES=true',
  });

export type Settings = z.infer<typeof environmentSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const checked = environmentSchema.safeParse(Object.fromEntries(given));
  if (checked.success) return checked.data;
  const [issue] = checked.error.issues;
  throw new StartupError(`${String(issue?.path[0])} ${issue?.message}.`);
}
