import { expect, test } from 'vitest';
import { lanEnvironment, lanGreeting, lanHosts } from '../../src/lan';
import { readSettings } from '../../src/platform/settings';

const addresses = (...all) =>
  all.map((address) => ({ address, family: address.includes(':') ? 'IPv6' : 'IPv4' }));
const ANY = { HOST: '0.0.0.0' };

test('--lan opens the server with codes in the terminal, and leaves given settings alone', () => {
  expect(readSettings(lanEnvironment({ HOST: ' ' }))).toMatchObject({ ...ANY, TERMINAL_CODES: true });
  expect(readSettings(lanEnvironment({ HOST: '192.168.1.20' })).HOST).toBe('192.168.1.20');
  expect(() => readSettings(lanEnvironment({ TERMINAL_CODES: 'false' }))).toThrow('SMTP_URL');
});

test("the home network's address is printed before a container's, and no public one at all", () => {
  const hosts = lanHosts(ANY, {
    lo: addresses('127.0.0.1', '::1'),
    docker0: addresses('172.17.0.1'),
    eth0: addresses('203.0.113.9', '169.254.3.4'),
    wlan0: addresses('fe80::1', '192.168.1.20'),
  });
  expect(hosts).toEqual(['192.168.1.20', '172.17.0.1']);
  expect(lanGreeting(hosts, '8080')).toMatch(
    /running at http:\/\/192.168.1.20:8080\n.*try http:\/\/172.17.0.1:8080/s,
  );
});

test('with no local network, --lan refuses to start', () => {
  expect(() => lanHosts(ANY, { eth0: addresses('203.0.113.9') })).toThrow('no local network');
});
