import { installWhatIsMissing } from './lib/install.js';

await installWhatIsMissing();
await import('./build.js');
console.log();
await import('../dist/server/cli.js');
