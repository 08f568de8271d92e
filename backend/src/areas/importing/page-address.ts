import ipaddr from 'ipaddr.js';
import type { PageRules } from '../../platform/context';
import { ApiError } from '../../platform/http/errors';

export const NO_EXCEPTIONS: PageRules = { allowedAddresses: [], allowedPorts: [] };

const refuse = (message: string) => new ApiError(400, 'invalid', message);
export const notPublic = () => refuse('Only pages on the public internet can be imported');

/**
 * The address to fetch, if it may be fetched: http or https on its usual port, and no login.
 * What a host name stands for is checked when connecting, since that can change.
 */
export function checkPageAddress(typed: string, rules = NO_EXCEPTIONS, base?: string) {
  // People leave out the scheme, as browsers do when they show an address.
  const text = base || /^[a-z][a-z+-]*:(?!\d)/i.test(typed) ? typed : `https://${typed}`;
  if (!URL.canParse(text, base)) throw refuse('That is not a web address');
  const url = new URL(text, base);
  if (!['http:', 'https:'].includes(url.protocol))
    throw refuse('The address must start with https:// or http://');
  if (url.username || url.password) throw refuse('The address must not hold a name or a password');
  if (url.port && !rules.allowedPorts.includes(url.port)) throw refuse('The address must not name a port');

  const host = url.hostname.replace(/^\[|\]$/g, '');
  const isLocal = ipaddr.isValid(host) && ipaddr.process(host).range() !== 'unicast';
  if (isLocal && !rules.allowedAddresses.includes(host)) throw notPublic();
  url.hash = '';
  return url;
}
