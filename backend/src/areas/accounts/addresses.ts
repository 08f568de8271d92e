import { isOneAddress, NOT_AN_ADDRESS } from '@shared-recipe-shopping/core';
import { createHmac } from 'node:crypto';
import { domainToASCII, domainToUnicode } from 'node:url';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/http/errors';

/** One spelling for each mailbox: bücher.example and xn--bcher-kva.example share an account and its limits. */
export function canonicalAddress(address: string) {
  const [mailbox, domain = ''] = address.split('@');
  const canonical = `${mailbox}@${domainToUnicode(domainToASCII(domain))}`;
  if (!isOneAddress(canonical)) throw new ApiError(400, 'invalid', NOT_AN_ADDRESS);
  return canonical;
}

/** Six digits or an address are quickly found from a plain hash; from this one, only with the server's key. */
export const keyedHash = ({ secretKey }: Context, ...parts: unknown[]) =>
  createHmac('sha256', secretKey).update(JSON.stringify(parts)).digest('base64url');

/** Stands for an address everywhere but in `users`, so that deleting the user erases it. */
export const addressKeyOf = (context: Context, address: string) => keyedHash(context, 'address', address);
