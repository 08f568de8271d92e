import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from '../lib/run.js';

/** Each file with what it imports. */
const SOUND = {
  'core/src/rule.ts': [],
  'backend/src/app.ts': ['./areas/list/routes', 'node:fs'],
  'backend/src/areas/list/routes.ts': ['../../sync/write'],
  'backend/src/sync/write.ts': ['../platform/database'],
  'backend/src/platform/database.ts': ['../../../core/src/rule'],
  'frontend/app/App.ts': ['@/features/list/Screen'],
  'frontend/features/list/Screen.ts': ['@/features/recipes/Card', '@/sync/hooks'],
  'frontend/features/list/Row.ts': [],
  'frontend/features/recipes/Card.ts': ['@/ui/Text'],
  'frontend/sync/hooks.ts': ['@/session/session'],
  'frontend/session/session.ts': ['@/api/client'],
  'frontend/api/client.ts': ['@/device/store'],
  'frontend/ui/Text.ts': [],
  'frontend/device/store.ts': [],
};

function check(files) {
  const cwd = mkdtempSync(join(tmpdir(), 'layers-'));
  for (const [path, imports] of Object.entries(files)) {
    mkdirSync(dirname(join(cwd, path)), { recursive: true });
    writeFileSync(
      join(cwd, path),
      imports.map((from, n) => `import type * as _${n} from '${from}';\n`).join(''),
    );
  }
  const result = spawnSync(process.execPath, [join(ROOT, 'scripts/check-layers.js')], {
    cwd,
    encoding: 'utf8',
  });
  rmSync(cwd, { recursive: true });
  return result;
}

test('imports that run down the layers pass', () => {
  expect(check(SOUND)).toMatchObject({ status: 0, stderr: '' });
});

test('each import against the layers fails, however its path is written', () => {
  const faults = [
    ['core-stands-alone', 'core/src/to-backend.ts', '../../backend/src/app'],
    ['core-stands-alone', 'core/src/to-node.ts', 'node:fs'],
    ['backend-layers', 'backend/src/platform/up.ts', '../areas/list/routes'],
    ['backend-layers', 'backend/src/areas/list/up.ts', '../../app'],
    ['backend-keeps-to-itself', 'backend/src/across.ts', '../../frontend/ui/Text'],
    ['frontend-layers', 'frontend/ui/up.ts', '../features/list/Row'],
    ['frontend-layers', 'frontend/session/up.ts', '@/sync/hooks'],
    ['frontend-keeps-to-itself', 'frontend/api/across.ts', '../../backend/src/app'],
    ['no-circle-of-files', 'core/src/a.ts', './b'],
  ];
  const { status, stdout } = check({
    ...SOUND,
    ...Object.fromEntries(faults.map(([, file, from]) => [file, [from]])),
    'core/src/b.ts': ['./a'],
    // No two files form a circle here, but their folders do.
    'frontend/features/recipes/Page.ts': ['../list/Row'],
  });
  expect(status).toBe(1);
  for (const [rule, file] of faults) expect(stdout).toContain(`${rule}: ${file}`);
  expect(stdout).toContain('no-circle-of-features: frontend/features/list');
});
