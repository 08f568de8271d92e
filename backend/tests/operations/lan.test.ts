import { expect, test } from 'vitest';
import { lanEnvironment, lanGreeting, lanHosts } from '../../src/lan';
import { readSettings } from '../../src/platform/settings';

const addresses = (...all) => all.map((address) => ({ address }));
// Only sorted into its range; nothing is sent to it.
const PUBLIC = '203.0.114.9';
const AT_HOME = { wlan0: addresses('192.168.1.20') };
const ANY = { HOST: '0.0.0.0' };

test('--lan opens the server with codes in the terminal, and leaves given settings alone', () => {
  expect(readSettings(lanEnvironment({ HOST: ' ' }, AT_HOME))).toMatchObject({
    ...ANY,
    TERMINAL_CODES: true,
  });
  expect(readSettings(lanEnvironment({ HOST: '192.168.1.20' }, AT_HOME)).HOST).toBe('192.168.1.20');
  expect(() => readSettings(lanEnvironment({ TERMINAL_CODES: 'false' }, AT_HOME))).toThrow('SMTP_URL');
});

test("the home network's address is printed before a container's, and no public one at all", () => {
  const hosts = lanHosts(ANY, {
    lo: addresses('127.0.0.1', '::1'),
    docker0: addresses('172.17.0.1'),
    eth0: addresses(PUBLIC, '169.254.3.4'),
    wlan0: addresses('fe80::1', '192.168.1.20'),
  });
  expect(hosts).toEqual(['192.168.1.20', '172.17.0.1']);
  expect(lanGreeting(hosts, '8080')).toMatch(
    /running at http:\/\/192.168.1.20:8080\n.*try http:\/\/172.17.0.1:8080/s,
  );
});

test('with no local network, --lan refuses to start', () => {
  expect(() => lanHosts(ANY, { eth0: addresses(PUBLIC) })).toThrow('no local network');
});

test('a computer with a public address is served on its local one only', () => {
  expect(lanEnvironment({}, { ...AT_HOME, eth0: addresses(PUBLIC) }).HOST).toBe('192.168.1.20');
});
