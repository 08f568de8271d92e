import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name, include) => ({ extends: true, test: { name, include: [include] } });

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    setupFiles: ['core/tests/seed.ts'],
    projects: [
      project('core', 'core/tests/**/*.test.ts'),
      project('api', 'backend/tests/**/*.test.ts'),
      project('sync', 'frontend/tests/sync/**/*.test.ts'),
    ],
  },
});
