import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const FRONTEND = fileURLToPath(new URL('../..', import.meta.url));

/** Runs one of the expo package's commands, with no network and no platform SDK. */
export async function run(command, args, { cwd = FRONTEND, env = {} } = {}) {
  const program = createRequire(import.meta.url).resolve(`expo/bin/${command}`);
  const { stdout } = await promisify(execFile)(process.execPath, [program, ...args], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
  return stdout;
}

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'phone-build-'));
  afterAll(() => rm(folder, { recursive: true, force: true }));
  return folder;
}
