import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (files, ...forbidden) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: forbidden, message: 'Imports run app → features → sync, device, ui → core.' }] },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'frontend/ios', 'frontend/android', 'test-results']),
  {
    files: ['frontend/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'frontend' } } },
  },
  { ignores: ['frontend/**'], extends: [typescript.configs.recommended] },
  {
    files: ['frontend/**/*.js', 'frontend/tests/**'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  forbidImports(['frontend/{sync,device,ui}/**'], '@/features/*', '@/app/*'),
  forbidImports(['frontend/features/**'], '@/app/*'),
  forbidImports(['core/src/**'], 'node:*', 'react*'),
);
