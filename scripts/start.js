import { installWhatIsMissing } from './lib/install.js';

// npm passes a SIGTERM to the shell that runs this file, and Debian's shell dies without passing it on.
const shell = process.ppid;
if (process.env.npm_lifecycle_event)
  setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 200).unref();

await installWhatIsMissing();
await import('./build.js');
console.log();
await import('../dist/server/cli.js');
