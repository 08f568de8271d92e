import type { User } from '@shared-recipe-shopping/core';
import { create } from 'zustand';
import { removeUnder } from '@/device/key-value-store';
import { largeStore } from '@/device/large-store';
import { smallStore } from '@/device/small-store';
import { tokenStore } from '@/device/token-store';
import { cachePrefix } from './cached-value';
import { queryClient } from './query-client';
import { startSync } from './start-sync';
import { fromStored, toStored } from './stored-format';
import type { SyncClient } from './sync-client';
import { queuePrefix } from './write-queue';

const USER_KEY = 'session-user';

export interface SignedIn {
  user: User;
  token: string;
  sync: SyncClient;
}

export const useSession = create<{ restored: boolean; signedIn?: SignedIn }>(() => ({ restored: false }));

export interface SessionEnd {
  userId: string;
  /** True when the server ended the session: what the user has not sent waits for their return. */
  keepUnsent: boolean;
}

const cleanUps: ((end: SessionEnd) => unknown)[] = [];

/** For features that keep something of the account on the device. */
export const onSignOut = (cleanUp: (end: SessionEnd) => unknown) => void cleanUps.push(cleanUp);

async function openSession(token: string, user: User) {
  const sync = await startSync(user.id, token, () => {
    if (useSession.getState().signedIn?.token === token) void endSession({ keepUnsent: true });
  });
  useSession.setState({ signedIn: { user, token, sync } });
}

/** Needs no network. */
export async function restoreSession() {
  const [token, storedUser] = await Promise.all([tokenStore.read(), smallStore.get(USER_KEY)]);
  const user = fromStored<User>(storedUser);
  if (token && user) await openSession(token, user);
  useSession.setState({ restored: true });
}

export async function beginSession(token: string, user: User) {
  await tokenStore.write(token);
  await smallStore.set(USER_KEY, toStored(user));
  await openSession(token, user);
}

export async function endSession({ keepUnsent }: { keepUnsent: boolean }) {
  const { signedIn } = useSession.getState();
  if (!signedIn) return;
  const userId = signedIn.user.id;
  useSession.setState({ signedIn: undefined });
  signedIn.sync.stop();
  queryClient.clear();
  await Promise.allSettled([
    tokenStore.clear(),
    smallStore.remove(USER_KEY),
    removeUnder(largeStore, cachePrefix(userId)),
    keepUnsent || removeUnder(smallStore, queuePrefix(userId)),
    ...cleanUps.map(async (cleanUp) => cleanUp({ userId, keepUnsent })),
  ]);
}
