import { useSession as useBareSession } from '@/session/session';
import { useSyncedSession } from './start-sync';

export { onSignOut } from '@/session/lifecycle';
export { endSession, refreshUser, restoreSession, updateUser } from '@/session/session';
export const useSession = () => ({ ...useBareSession(), signedIn: useSyncedSession() });
