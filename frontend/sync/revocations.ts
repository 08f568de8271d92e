import { MINUTE } from '@shared-recipe-shopping/core';
import { serverOrigin } from '@/device/server-address';
import { tokenStore } from '@/device/token-store';
import { createApiClient, type RequestFailure } from './api-client';
import { fromStored, toStored } from './stored-format';
import { backoffDelay, oneAtATime } from '@/device/timing';

const KEY = 'tokens-to-revoke';

// Beside the stored list, so that a token is revoked even when the store fails.
const waiting = new Set<string>();
let failures = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

const readStored = async () => fromStored<string[]>(await tokenStore.get(KEY)) ?? [];

async function changeStored(change: (tokens: string[]) => string[]) {
  const tokens = change(await readStored());
  await (tokens.length > 0 ? tokenStore.set(KEY, toStored(tokens)) : tokenStore.remove(KEY));
}

/** Ends the sessions that were signed out while the server was out of reach. Keeps trying until it has. */
export const sendRevocations = oneAtATime(async () => {
  clearTimeout(retry);
  for (const token of await readStored().catch(() => [])) waiting.add(token);
  for (const token of waiting) {
    const isEnded = await createApiClient({ origin: serverOrigin(), token })({
      method: 'POST',
      url: '/auth/sign-out',
    }).then(
      () => true,
      (failure: RequestFailure) => failure.status === 401,
    );
    if (!isEnded) {
      retry = setTimeout(sendRevocations, backoffDelay(failures++, MINUTE));
      return;
    }
    waiting.delete(token);
    await changeStored((tokens) => tokens.filter((other) => other !== token)).catch(() => {});
  }
  failures = 0;
});

/** Resolves without the network, once the token is noted. */
export async function revokeAtNextContact(token: string) {
  await changeStored((tokens) => [...tokens, token]).catch(() => {});
  waiting.add(token);
  void sendRevocations();
}
