import { fileURLToPath } from 'node:url';

const TEN_MINUTES = 600_000;

export default {
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: '../../../node_modules/.vite',
  test: { testTimeout: TEN_MINUTES, hookTimeout: TEN_MINUTES },
};
