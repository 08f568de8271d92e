import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readBuildSettings } from '../../build-settings';
import { run, scratchFolder } from './expo';

const output = await scratchFolder();
const release = (env) => readBuildSettings({ NODE_ENV: 'production', ...env });

test.each([
  ['EXPO_PUBLIC_API_URL', 'http://kitchen.test'],
  ['EXPO_PUBLIC_API_URL', 'kitchen.test'],
  ['EXPO_PUBLIC_API_URL', 'https://'],
  ['EXPO_PUBLIC_API_URL', 'https://kitchen.test/api'],
  ['EXPO_PUBLIC_API_URL', 'https://cook:secret@kitchen.test'],
  ['APP_ID', 'recipes'],
  ['APPLE_TEAM_ID', 'My team'],
  ['BUILD_NUMBER', '1.5'],
  ['BUILD_NUMBER', 'next'],
  ['BUILD_NUMBER', '20270106120000'],
  ['SENTRY_DSN', 'https://sentry.test'],
])('a release build refuses %s=%s by name', (name, value) => {
  expect(() => release({ [name]: value })).toThrow(new RegExp(`^${name} must `));
});

test('a release build needs no setting, and takes its build number from the version', () => {
  const { version, BUILD_NUMBER } = release({ EXPO_PUBLIC_API_URL: '', BUILD_NUMBER: ' ' });
  const [major, minor, patch] = version.split('.').map(Number);
  expect(BUILD_NUMBER).toBe(major * 1_000_000 + minor * 10_000 + patch * 100);
  expect(() => release({ EXPO_PUBLIC_API_URL: ' https://kitchen.test:8443/ ' })).not.toThrow();
});

test('plain HTTP stops neither a development build nor the web build', () => {
  const env = { EXPO_PUBLIC_API_URL: 'http://192.0.2.7:8080' };
  expect(() => readBuildSettings({ ...env, NODE_ENV: 'development' })).not.toThrow();
  expect(() => release({ ...env, WEB_ONLY: '1' })).not.toThrow();
});

test('the bundling step that Xcode and Gradle run for a release stops at a bad setting', async () => {
  const bundling = run(
    'cli',
    ['export:embed', '--platform', 'ios', '--dev', 'false', '--bundle-output', join(output, 'main.jsbundle')],
    { env: { NODE_ENV: undefined, EXPO_PUBLIC_API_URL: 'http://kitchen.test' } },
  );
  await expect(bundling).rejects.toThrow('EXPO_PUBLIC_API_URL must begin with https://');
});
