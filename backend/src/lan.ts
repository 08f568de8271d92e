import ipaddr from 'ipaddr.js';
import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import { StartupError, type Settings } from './platform/settings';

const EVERY_ADDRESS = ['0.0.0.0', '::'];
// Containers and tunnels have private addresses too, which no phone can reach.
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|u?tun|wg|zt)/i;
// What the internet cannot reach. Hotspots and virtual machines use the last two.
const LOCAL_RANGES = ['private', 'carrierGradeNat', 'reserved'];

type Interfaces = ReturnType<typeof networkInterfaces>;

const addressesIn = (ranges: string[], interfaces: Interfaces) =>
  Object.entries(interfaces)
    .sort(([a], [b]) => Number(VIRTUAL_INTERFACE.test(a)) - Number(VIRTUAL_INTERFACE.test(b)))
    .flatMap(([, addresses = []]) => addresses.map(({ address }) => address))
    .filter((address) => ipaddr.IPv4.isValid(address) && ranges.includes(ipaddr.parse(address).range()));

function localAddresses(interfaces: Interfaces) {
  const addresses = addressesIn(LOCAL_RANGES, interfaces);
  if (addresses.length > 0) return addresses;
  throw new StartupError('--lan found no local network. Connect to one, or name the address with HOST.');
}

/** A computer that is also on the open internet must not serve plain HTTP there. */
const defaultHost = (interfaces: Interfaces) =>
  addressesIn(['unicast'], interfaces).length > 0 ? localAddresses(interfaces)[0] : '0.0.0.0';

/** What --lan changes. A setting that was given stays. */
export const lanEnvironment = (env: NodeJS.ProcessEnv, interfaces = networkInterfaces()) => ({
  ...env,
  HOST: env.HOST?.trim() || defaultHost(interfaces),
  TERMINAL_CODES: env.TERMINAL_CODES?.trim() || 'true',
});

/** The names under which phones may find this server, the likeliest first. */
export function lanHosts({ HOST }: Pick<Settings, 'HOST'>, interfaces = networkInterfaces()) {
  if (EVERY_ADDRESS.includes(HOST)) return localAddresses(interfaces);
  return [HOST.includes(':') ? `[${HOST}]` : HOST];
}

// The code's blocks are its light squares, so a terminal with dark text would show it reversed.
const lightOnDark = (line: string) => (process.stdout.isTTY ? `\x1b[97;40m${line}\x1b[0m` : line);

export function lanGreeting(hosts: string[], port: string) {
  const [address = '', ...others] = hosts.map((host) => new URL(`http://${host}:${port}`).origin);
  return [
    `Shared Recipe Shopping is running at ${address}`,
    'Scan this with a phone on the same network:',
    '',
    ...renderUnicodeCompact(address, { border: 2 }).split('\n').map(lightOnDark),
    '',
    ...(others.length > 0 ? [`If it does not open, try ${others.join(' or ')}`] : []),
    'This mode trusts everyone on the network. It is plain HTTP, so they can read the',
    'traffic, sign-in codes and sessions included, and then act as anyone who is signed in.',
    'Installing the app, starting it away from this network, timer notifications and',
    'keeping the screen on need HTTPS: see documentation/home-server.md.',
  ].join('\n');
}
