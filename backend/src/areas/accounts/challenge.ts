import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context';
import { clientAddress } from '../../platform/http/rate-limits';
import { addressKeyOf, keyedHash } from './addresses';

/** What a code proves: that its holder reads mail at `address`, and wants this one thing done. */
export type Challenge = { address: string } & (
  | { purpose: 'signIn' }
  | { purpose: 'confirmNewAddress' | 'deleteAccount'; userId: string }
  | { purpose: 'approveNewAddress'; userId: string; newAddress: string }
);

/** The names under which a challenge's codes and counters are stored. */
export function keysOf(context: Context, request: FastifyRequest, challenge: Challenge) {
  const { address, purpose } = challenge;
  const userId = 'userId' in challenge ? challenge.userId : '';
  const addressKey = addressKeyOf(context, address);
  const series = keyedHash(context, 'series', purpose, userId);
  const byOwner = purpose === 'approveNewAddress' || purpose === 'deleteAccount';
  return {
    addressKey,
    series,
    // A signed-in owner has counters of their own, which no stranger can fill.
    asker: userId ? `user:${userId}` : `client:${clientAddress(request)}`,
    target: `${byOwner ? 'owner' : 'anyone'}:${addressKey}`,
    hashOf: (code: string) =>
      keyedHash(context, 'code', address, series, 'newAddress' in challenge && challenge.newAddress, code),
  };
}
