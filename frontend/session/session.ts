import type { NewSession, User } from '@shared-recipe-shopping/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { accountCalls } from '@/api/accounts';
import { reportError } from '@/device/crash-reports';
import { serverOrigin } from '@/device/server-address';
import { createLane, oneAtATime } from '@/device/timing';
import { createApiClient, type ApiClient } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { removeDataOf, startWork, type SessionWork } from './lifecycle';
import { revokeAtNextContact, sendRevocations } from './revocations';
import {
  isStoredUserUnreadable,
  onSessionStoredElsewhere,
  readStoredSession,
  readStoredUser,
  removeStoredToken,
  removeStoredUser,
  storeSession,
  storeUser,
} from './stored-session';

export interface SignedIn extends NewSession {
  /** Sends the token, and ends the session on a 401. */
  api: ApiClient;
  work: SessionWork;
}

interface SessionState {
  restored: boolean;
  signedIn?: SignedIn;
  /** Set from a 401 until the next sign-in. */
  endedByServer?: { unsent: number };
}

export const useSession = create<SessionState>(() => ({ restored: false }));
const current = () => useSession.getState().signedIn;

/** Keeps the clearing of one session from running into the start of the next. */
const inTurn = createLane(reportError);

async function open({ token, user }: NewSession) {
  const onSessionEnded = () =>
    // In turn, since the first 401 can come before this function has finished.
    inTurn(async () => {
      const ended = current();
      if (ended?.token !== token) return;
      useSession.setState({ endedByServer: { unsent: ended.work.countUnsent() } });
      void endSession({ keepUnsent: true });
    });
  const api = createApiClient({ origin: serverOrigin(), token, onSessionEnded });
  const work = await startWork({ user, token, api });
  useSession.setState({ signedIn: { user, token, api, work }, endedByServer: undefined });
}

function close({ token, work }: SignedIn) {
  if (current()?.token !== token) return;
  useSession.setState({ signedIn: undefined });
  work.stop();
  queryClient.clear();
}

function showUser(user: User) {
  const signedIn = current();
  if (signedIn?.user.id !== user.id || shallow(signedIn.user, user)) return false;
  useSession.setState({ signedIn: { ...signedIn, user } });
  return true;
}

/** Shows a new name or address everywhere, other tabs and the next start included. */
export function updateUser(user: User) {
  if (showUser(user)) void inTurn(() => storeUser(user));
}

export const refreshUser = oneAtATime(async () => {
  const asking = current();
  const reply = await asking?.api(accountCalls.readUser()).catch(() => undefined);
  // A reply that was on its way during a change would undo it.
  if (reply && current() === asking) updateUser(reply.data);
});

/** Follows the stored session, which another tab may have changed. */
async function adoptStored() {
  const { token, user } = await readStoredSession();
  const signedIn = current();
  if (signedIn && signedIn.token !== token) {
    close(signedIn);
    // The other tab has dealt with unsent changes, but this one may have saved its cache again since.
    await removeDataOf({ userId: signedIn.user.id, keepUnsent: true });
  }
  if (!token || !user) return;
  if (current()) showUser(user);
  else await open({ token, user });
}

/** iOS keeps the secure store through a reinstall, and a backup restores everything but the secure store. */
async function dropHalfSession() {
  const { token, user } = await readStoredSession();
  if (token && !user && !(await isStoredUserUnreadable())) {
    await revokeAtNextContact(token);
    await removeStoredToken();
  }
  if (user && !token) {
    await removeDataOf({ userId: user.id, keepUnsent: true });
    await removeStoredUser();
  }
}

function contactServer() {
  void sendRevocations();
  void refreshUser();
}

/** Call once, at the start. Needs no network, and goes on to Sign-in when the device's storage fails. */
export async function restoreSession() {
  await inTurn(() => dropHalfSession().then(adoptStored));
  useSession.setState({ restored: true });
  contactServer();
  onSessionStoredElsewhere(() => inTurn(adoptStored));
  onlineManager.subscribe(contactServer);
  focusManager.subscribe((focused) => {
    // A secure store that failed at the start may answer now.
    if (focused) void inTurn(async () => (current() ? undefined : adoptStored())).then(contactServer);
  });
}

export async function beginSession(session: NewSession) {
  await inTurn(async () => {
    const replaced = current();
    if (replaced) close(replaced);
    const earlier = await readStoredUser();
    if (earlier && earlier.id !== session.user.id)
      await removeDataOf({ userId: earlier.id, keepUnsent: true });
    // The code is spent, so a store that fails must cost no more than signing in again at the next start.
    await storeSession(session.token, session.user).catch(reportError);
    await open(session);
  });
  void sendRevocations();
  if (!current()) throw new Error("This device's storage cannot be read. Restart the app and try again.");
}

/** Takes a session off the device. Name it where a 401 may have ended it first, as after deleting the account. */
export async function endSession({ keepUnsent }: { keepUnsent: boolean }, ending = current()) {
  if (!ending) return;
  close(ending);
  if (!keepUnsent) useSession.setState({ endedByServer: undefined });
  await inTurn(async () => {
    // Another tab may have stored a newer session by now.
    const { token } = await readStoredSession().catch(() => ending);
    const isOwn = !token || token === ending.token;
    if (isOwn) await removeStoredToken().catch(reportError);
    await removeDataOf({ userId: ending.user.id, keepUnsent });
    if (isOwn) await removeStoredUser();
  });
}

/** Needs no network. */
export async function signOut(signedIn: SignedIn) {
  void inTurn(() => revokeAtNextContact(signedIn.token));
  await endSession({ keepUnsent: false }, signedIn);
}
