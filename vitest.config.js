import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name, include, options) => ({
  extends: true,
  test: { name, include: [include], ...options },
});
const onBuiltServer = { globalSetup: 'backend/tests/support/build-first.js', testTimeout: 180_000 };

const core = project('core', 'core/tests/**/*.test.ts');
const sync = project('sync', 'frontend/tests/sync/**/*.test.ts');
const scripts = project('scripts', 'scripts/tests/*.test.js');
const api = project('api', 'backend/tests/**/*.test.ts', {
  exclude: ['backend/tests/{faults,operations,postgres,package}/**'],
});
const server = project('server', 'backend/tests/{faults,operations}/**/*.test.ts', onBuiltServer);
const postgres = project('postgres', 'backend/tests/postgres/**/*.test.ts', onBuiltServer);
const packed = project('package', 'backend/tests/package/**/*.test.ts', { hookTimeout: 1_200_000 });

/** `npm run test:postgres` and `npm run test:package` name their mode. */
const PROJECTS_BY_MODE = {
  test: [core, api, server, sync, scripts],
  postgres: [api, server, postgres],
  package: [packed],
};

export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend', import.meta.url)) } },
  test: {
    // These tests mostly wait for servers, and the default leaves a machine with two cores a single worker.
    maxWorkers: Math.max(3, availableParallelism() - 1),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The default second is too short for a busy machine. A pass takes only as long as it needs.
    expect: { poll: { timeout: 30_000 } },
    setupFiles: ['core/tests/seed.ts'],
    projects: PROJECTS_BY_MODE[mode],
  },
}));
