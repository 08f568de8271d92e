#!/usr/bin/env node
import { emailField, SECOND } from '@shared-recipe-shopping/core';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { HELP } from './help';
import { lanEnvironment, lanGreeting, lanHosts } from './lan';
import { readSettings, reasonOf, StartupError } from './platform/settings';

// Two levels below the root, both as source and as the built file.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));
// Within the ten seconds that container runtimes allow.
const LONGEST_STOP = 8 * SECOND;

const misuse = (problem: string) => new StartupError(`${problem}. See shared-recipe-shopping --help.`);

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        lan: { type: 'boolean' },
        help: { type: 'boolean', short: 'h' },
        version: { type: 'boolean', short: 'v' },
      },
    });
  } catch (error) {
    throw misuse(reasonOf(error).replace(/\. .*/, ''));
  }
}

async function serve(onLan = false) {
  const settings = readSettings(onLan ? lanEnvironment(process.env) : process.env);
  const hosts = onLan && lanHosts(settings);
  const webRoot = fromRoot('dist/web');
  const { startServer } = await import('./server');
  const { address, stop } = await startServer(settings, existsSync(webRoot) ? webRoot : undefined);

  let stopping: Promise<never> | undefined;
  function stopAndExit() {
    // A database that hangs would keep its connections open for ever.
    setTimeout(() => process.exit(1), LONGEST_STOP);
    return stop().then(() => process.exit());
  }
  // Under npm, one Ctrl+C arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stopAndExit()));

  console.log(
    hosts ? lanGreeting(hosts, new URL(address).port) : `Shared Recipe Shopping is running at ${address}`,
  );
  if (!settings.SMTP_URL) console.log('SMTP_URL is not set, so sign-in codes will appear here.');
}

async function backUpTo([file, ...others]: string[]) {
  if (!file || others.length > 0) throw misuse('backup takes the name of one new file');
  const { backUp } = await import('./backup');
  backUp(readSettings(process.env), resolve(file));
  console.log(`Saved ${resolve(file)}`);
}

async function testMail([typed, ...others]: string[]) {
  const to = emailField.safeParse(typed).data;
  if (!to || others.length > 0) throw misuse('test-mail takes one e-mail address');
  const { sendTestMail } = await import('./test-mail');
  await sendTestMail(readSettings(process.env), to);
  console.log(
    `The mail server has accepted a mail for ${to}. If it does not arrive, look in the spam folder.`,
  );
}

// A log that cannot be written, as on a full disk, is no reason to stop serving.
for (const output of [process.stdout, process.stderr]) output.on('error', () => {});

try {
  const { values, positionals } = readArguments();
  const [command, ...operands] = positionals;
  if (values.help) console.log(HELP);
  else if (values.version) console.log(JSON.parse(readFileSync(fromRoot('package.json'), 'utf8')).version);
  else if (command === undefined) await serve(values.lan);
  else if (command === 'backup') await backUpTo(operands);
  else if (command === 'test-mail') await testMail(operands);
  else throw misuse(`Unknown command '${command}'`);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
