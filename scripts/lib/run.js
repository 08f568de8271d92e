import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** npm passes a SIGTERM to the shell that runs a script, and Debian's shell dies without passing it on. */
export function stopWithNpm() {
  const shell = process.ppid;
  if (process.env.npm_lifecycle_event)
    setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 200).unref();
}

export const toolSettings = (env) => ({
  ...process.env,
  PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...env,
});

/** Runs a shell command from the root with its output shown. Returns whether it succeeded. */
export function attempt(command, { cwd = '.', env } = {}) {
  return (
    spawnSync(command, { cwd: join(ROOT, cwd), env: toolSettings(env), shell: true, stdio: 'inherit' })
      .status === 0
  );
}

/** Announces a step, runs it, and ends this process if it fails. */
export function step(title, command, options) {
  console.log(`\n▸ ${title}`);
  if (!attempt(command, options)) fail(`\nFailed: ${title} (${command})`);
}
