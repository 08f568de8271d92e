#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { startServer } from './server';
import { readSettings, StartupError } from './settings';

// Two levels below the root, both as source and as the built file.
const WEB_ROOT = fileURLToPath(new URL('../../dist/web', import.meta.url));

try {
  const settings = readSettings(process.env);
  const { address, stop } = await startServer(settings, existsSync(WEB_ROOT) ? WEB_ROOT : undefined);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  console.log(`Shared Recipe Shopping is running at ${address}`);
  if (!settings.SMTP_URL) console.log('SMTP_URL is not set, so sign-in codes will appear here.');
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
