import { afterEach, expect, test } from '@jest/globals';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

function originOf({ isDevelopment, url = '', hostUri = undefined }) {
  globalThis.__DEV__ = isDevelopment;
  process.env.EXPO_PUBLIC_API_URL = url;
  jest.resetModules();
  jest.requireMock('expo-constants').default.expoConfig = { hostUri, extra: { serverPort: 8080 } };
  return jest.requireActual('@/device/server-address').serverOrigin();
}
afterEach(() => void (globalThis.__DEV__ = true));

test("a development build finds the server on Metro's computer, unless told otherwise", () => {
  expect(originOf({ isDevelopment: true, hostUri: '192.0.2.7:8081' })).toBe('http://192.0.2.7:8080');
  expect(originOf({ isDevelopment: true, hostUri: '[::1]:8081' })).toBe('http://[::1]:8080');
  expect(originOf({ isDevelopment: true, url: 'http://kitchen.test:9000/' })).toBe(
    'http://kitchen.test:9000',
  );
});

test('a release build takes an HTTPS address and nothing else', () => {
  expect(originOf({ isDevelopment: false, url: ' https://kitchen.test/ ' })).toBe('https://kitchen.test');
  for (const url of ['', 'http://kitchen.test', 'kitchen.test', 'https://']) {
    expect(() => originOf({ isDevelopment: false, url })).toThrow('https://');
  }
});
