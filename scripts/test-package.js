import { installWhatIsMissing } from './lib/install.js';
import { step } from './lib/run.js';

await installWhatIsMissing();
await import('./build.js');
step('Packing, installing and using the package (a few minutes)', 'vitest run --mode package');
