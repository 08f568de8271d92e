import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const FROM_SOURCE = [process.execPath, '--import', 'tsx', 'backend/src/cli.ts'];
export const BUILT = [process.execPath, 'dist/server/cli.js'];

/** Runs the server's command with only the given settings. `exited` resolves to its exit code. */
export function runServerCommand(env, [program, ...args] = FROM_SOURCE) {
  const child = spawn(program, args, {
    cwd: ROOT,
    env: { PATH: process.env.PATH, TMPDIR: process.env.TMPDIR, PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  return { child, output: () => output, exited: once(child, 'close').then(([code]) => code) };
}

/** Resolves once the server listens. */
export async function startServerProcess(env, command = FROM_SOURCE) {
  const running = runServerCommand(env, command);
  const origin = await new Promise((resolve, reject) => {
    running.child.stdout.on('data', () => {
      const address = /running at (http\S+)/.exec(running.output())?.[1];
      if (address) resolve(address);
    });
    running.exited.then(() => reject(new Error(`The server did not start: ${running.output()}`)));
  });
  return {
    ...running,
    origin,
    stop(signal = 'SIGTERM') {
      running.child.kill(signal);
      return running.exited;
    },
  };
}
