import { step } from './run.js';
import { whenStale } from './stale.js';

// Native modules are compiled for one major version of Node.
export const installWhatIsMissing = () =>
  whenStale(
    {
      stamp: 'node_modules/.installed',
      sources: ['package-lock.json'],
      settings: [process.versions.modules],
    },
    () => step('Installing packages (a few minutes the first time)', 'npm install --include=dev --no-save'),
  );
