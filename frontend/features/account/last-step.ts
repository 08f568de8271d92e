import { RequestFailure } from '@/api/client';
import { refreshUser, useSession } from '@/session/session';

/**
 * For the call that changes or deletes the account. When it fails, the server is asked how things stand,
 * and the screen follows that. A reply that was lost is not called a failure, since the call may have worked.
 */
export async function explainLastStep(failure: unknown): Promise<never> {
  await refreshUser();
  if (!(failure instanceof RequestFailure && failure.isTemporary) || failure.status === 429) throw failure;
  throw new Error(
    useSession.getState().checkFailed
      ? 'The server is out of reach, so it is not known whether this went through. If it did, you will see that as soon as the server is back.'
      : 'The server did not confirm this, and so far nothing has changed. Try again.',
  );
}
