import { create } from 'zustand';
import type { ApiClient } from '@/api/client';
import type { SessionWork } from './lifecycle';
import type { SignOutNotice } from './sign-out-notice';
import type { StoredSession } from './stored-session';

export interface SignedIn extends StoredSession {
  /** Sends the token, and ends the session on a 401. */
  api: ApiClient;
  work: SessionWork;
}

interface SessionState {
  restored: boolean;
  signedIn?: SignedIn;
  /** Set from a 401 until the next sign-in. */
  endedByServer?: SignOutNotice;
  /** The server answers from a database that is not this session's. */
  otherDatabase?: boolean;
  /** The latest check of the session did not succeed. */
  checkFailed?: boolean;
}

export const useSession = create<SessionState>(() => ({ restored: false }));
