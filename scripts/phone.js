// Starts the server and Metro for a development build on a phone in the same network.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { buildServer } from './lib/build-server.js';
import { installWhatIsMissing } from './lib/install.js';
import { ROOT, toolSettings } from './lib/run.js';

await installWhatIsMissing();
await buildServer();

process.env.HOST ||= '0.0.0.0';
// Whoever holds the phone is at this terminal, and can read a sign-in code from it.
process.env.TERMINAL_CODES ||= 'true';
// The server's command would take these for its own.
const expoArguments = process.argv.splice(2);
await import('../dist/server/cli.js');

const expo = join(ROOT, 'node_modules/expo/bin/cli');
const metro = spawn(process.execPath, [expo, 'start', '--dev-client', ...expoArguments], {
  cwd: join(ROOT, 'frontend'),
  env: toolSettings(),
  stdio: 'inherit',
});

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => metro.kill(signal));
// Metro takes Ctrl+C for itself, so the server has to be told to stop.
metro.on('exit', (code) => {
  process.exitCode = code ?? 0;
  process.emit('SIGTERM');
});
