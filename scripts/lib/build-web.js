import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { ROOT, step } from './run.js';
import { whenStale } from './stale.js';

function compressFiles(folder) {
  for (const name of readdirSync(folder, { recursive: true }).filter((name) =>
    /\.(js|css|html|ttf)$/.test(name),
  )) {
    const path = join(folder, name);
    const content = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(
      `${path}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

export const buildWeb = () =>
  whenStale(
    {
      stamp: 'dist/web.stamp',
      sources: ['core', 'frontend', 'package-lock.json', 'scripts/lib/build-web.js'],
      settings: [process.env.SENTRY_DSN],
    },
    () => {
      step('Building the web app (about a minute)', 'expo export --platform web --output-dir ../dist/web', {
        cwd: 'frontend',
        env: { WEB_ONLY: '1' },
      });
      compressFiles(join(ROOT, 'dist/web'));
    },
  );
