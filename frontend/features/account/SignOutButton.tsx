import { countOf } from '@shared-recipe-shopping/core';
import { onlineManager } from '@tanstack/react-query';
import { use, useState } from 'react';
import { useTimerStore } from '@/features/timers/timer-store';
import { signOut, useSession } from '@/session/session';
import { HouseholdContext, useSignedIn } from '@/sync/hooks';
import { useTrouble } from '@/sync/status-hooks';
import { Button } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { space } from '@/ui/theme';
import { countUnsent } from './unsent';

function warningsFor(unsent: number, isOffline: boolean) {
  const timers = useTimerStore
    .getState()
    .timers.filter(({ state }) => state === 'running' || state === 'paused');
  return [
    unsent > 0 &&
      `${countOf(unsent, 'unsent change')} will be lost. To keep everything, stay signed in until all is saved.`,
    timers.length > 0 && `${countOf(timers.length, 'timer')} will be cancelled.`,
    isOffline && 'You are offline. Until the server is back, you cannot sign in again or see your lists.',
  ].filter(Boolean);
}

export function SignOutButton() {
  const signedIn = useSignedIn();
  const cause = useTrouble().trouble?.cause;
  const checkFailed = useSession((session) => Boolean(session.checkFailed));
  const isOffline = use(HouseholdContext) ? cause === 'offline' || cause === 'answer' : checkFailed;
  const [question, setQuestion] = useState<{ title: string; message: string }>();

  async function signOutOrAsk() {
    const unsent = await countUnsent(signedIn);
    const message = warningsFor(unsent, isOffline || !onlineManager.isOnline()).join(' ');
    if (message) setQuestion({ title: unsent > 0 ? 'Sign out and lose changes?' : 'Sign out now?', message });
    else await signOut(signedIn);
  }

  return (
    <>
      <Button
        pill
        icon="log-out-outline"
        label="Sign out"
        style={{ marginTop: space.xl }}
        onPress={signOutOrAsk}
      />
      {question && (
        <ConfirmDialog
          {...question}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={() => signOut(signedIn)}
          onDismiss={() => setQuestion(undefined)}
        />
      )}
    </>
  );
}
