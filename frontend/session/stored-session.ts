import { userSchema, type User } from '@shared-recipe-shopping/core';
import { smallStore } from '@/device/small-store';
import { onStoredElsewhere } from '@/device/storage-changes';
import { recordFormat, storedRecord } from '@/device/stored-record';
import { tokenStore } from '@/device/token-store';

const TOKEN_KEY = 'session-token';
const USER_KEY = 'session-user';

const storedUser = storedRecord(smallStore, USER_KEY, recordFormat(userSchema));

export const {
  read: readStoredUser,
  write: storeUser,
  remove: removeStoredUser,
  isUnreadable: isStoredUserUnreadable,
} = storedUser;

/** Rejects when the device cannot tell, which is not the same as holding no session. */
export async function readStoredSession() {
  const [token, user] = await Promise.all([tokenStore.get(TOKEN_KEY), readStoredUser()]);
  return { token, user };
}

/** The user goes first and comes last, so that at no moment is one user stored with another's token. */
export async function storeSession(token: string, user: User) {
  // Even one that this release cannot read, since its token is being replaced.
  await smallStore.remove(USER_KEY);
  await tokenStore.set(TOKEN_KEY, token);
  await storeUser(user);
}

export const removeStoredToken = () => tokenStore.remove(TOKEN_KEY);

/** Calls the listener when another browser tab signs in, signs out or changes the user. */
export function onSessionStoredElsewhere(listener: () => void) {
  for (const key of [TOKEN_KEY, USER_KEY]) onStoredElsewhere(key, listener);
}
