import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './run.js';

const NOT_SOURCE = /^(\..*|node_modules|tests|dist|ios|android)$/;

function* filesUnder(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return yield path;
  for (const name of readdirSync(join(ROOT, path)).sort()) {
    if (!NOT_SOURCE.test(name)) yield* filesUnder(join(path, name));
  }
}

/** Runs `make` unless the stamp file shows that it has already run on these sources and settings. */
export async function whenStale({ stamp, sources, settings = [] }, make) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const source of sources) {
    for (const file of filesUnder(source)) hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  const fingerprint = hash.digest('hex');
  const stampPath = join(ROOT, stamp);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === fingerprint) return;

  rmSync(stampPath, { force: true });
  await make();
  mkdirSync(dirname(stampPath), { recursive: true });
  writeFileSync(stampPath, fingerprint);
}
