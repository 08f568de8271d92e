import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a shell command from the root with its output shown. Returns whether it succeeded. */
export function attempt(command, { cwd = '.', env } = {}) {
  const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const settings = { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env };
  return (
    spawnSync(command, { cwd: join(ROOT, cwd), env: settings, shell: true, stdio: 'inherit' }).status === 0
  );
}

/** Announces a step, runs it, and ends this process if it fails. */
export function step(title, command, options) {
  console.log(`\n▸ ${title}`);
  if (!attempt(command, options)) fail(`\nFailed: ${title} (${command})`);
}
