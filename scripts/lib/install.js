import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, step } from './run.js';
import { whenStale } from './stale.js';

const PATCHES = 'frontend/patches';

/** A changed patch does not apply over its earlier version. Its file is named package+1.2.3.patch. */
function removePatchedPackages() {
  for (const patch of readdirSync(join(ROOT, PATCHES)).filter((name) => name.includes('+')))
    rmSync(join(ROOT, 'node_modules', ...patch.split('+').slice(0, -1)), { recursive: true, force: true });
}

export const installWhatIsMissing = () =>
  whenStale(
    {
      stamp: 'node_modules/.installed',
      sources: ['package-lock.json', PATCHES],
      // Native modules are compiled for one major version of Node.
      settings: [process.versions.modules],
    },
    () => {
      removePatchedPackages();
      step(
        'Installing packages (a few minutes the first time)',
        'npm install --include=dev --no-save --loglevel=error',
      );
    },
  );
