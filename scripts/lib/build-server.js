import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';
import { whenStale } from './stale.js';

export const buildServer = () =>
  whenStale(
    {
      stamp: 'dist/server.stamp',
      sources: ['core', 'backend', 'package.json', 'package-lock.json', 'scripts/lib/build-server.js'],
    },
    async () => {
      console.log('\n▸ Building the server');
      const { build } = await import('esbuild');
      const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
      rmSync(join(ROOT, 'dist/server'), { recursive: true, force: true });
      await build({
        absWorkingDir: ROOT,
        entryPoints: ['backend/src/cli.ts'],
        outdir: 'dist/server',
        bundle: true,
        splitting: true,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        // The package's own dependencies are the native ones; all else goes into the bundle.
        external: [...Object.keys(dependencies), 'pg-native'],
        banner: {
          js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
        },
      });
    },
  );
