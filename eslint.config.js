import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { phoneRules } from './eslint.phones.js';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'frontend/ios', 'frontend/android', 'test-results']),
  {
    files: ['frontend/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'frontend' } } },
  },
  {
    ignores: ['frontend/**'],
    extends: [typescript.configs.recommended],
    // Naming a field beside a rest is how it is left out.
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['frontend/**/*.js', 'frontend/tests/**'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  phoneRules,
);
