import { countOf } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { useSignedIn } from '@/sync/hooks';
import { signOut } from '@/session/session';
import { Button } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { space } from '@/ui/theme';
import { countUnsent } from './unsent';

export function SignOutButton() {
  const signedIn = useSignedIn();
  const [atStake, setAtStake] = useState(0);

  async function signOutOrAsk() {
    const unsent = await countUnsent(signedIn);
    if (unsent > 0) setAtStake(unsent);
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
      {atStake > 0 && (
        <ConfirmDialog
          title="Sign out and lose changes?"
          message={`${countOf(atStake, 'unsent change')} will be lost. To keep everything, stay signed in until all is saved.`}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={() => signOut(signedIn)}
          onDismiss={() => setAtStake(0)}
        />
      )}
    </>
  );
}
