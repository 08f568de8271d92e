import { installWhatIsMissing } from './lib/install.js';
import { stopWithNpm } from './lib/run.js';

stopWithNpm();
await installWhatIsMissing();
await import('./build.js');
console.log();
await import('../dist/server/cli.js');
