import { profileSchema } from '@shared-recipe-shopping/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { accountCalls } from '@/api/accounts';
import { describeFailure } from '@/features/sign-in/code-request';
import { useCall, useHouseholdDirectory, useSignedIn } from '@/sync/hooks';
import { updateUser } from '@/session/session';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { TextField } from '@/ui/TextField';

/** Stays open until the server has the name, so that a failed save loses nothing. */
export function DisplayNameDialog({ onDismiss }: { onDismiss(): void }) {
  const { user } = useSignedIn();
  const call = useCall();
  const directory = useHouseholdDirectory();
  const [displayName, setDisplayName] = useState(user.displayName);
  const saving = useMutation({
    async mutationFn() {
      const { data, error } = profileSchema.safeParse({ displayName });
      if (error) throw new Error(error.issues[0]?.message);
      updateUser(await call(accountCalls.changeProfile(data)));
      // Pushes reach only the active household.
      directory.refresh().catch(() => {});
      onDismiss();
    },
  });
  const save = () => !saving.isPending && saving.mutate();

  return (
    <Dialog title="Change name" onDismiss={onDismiss} keepOnOutsideTap={displayName !== user.displayName}>
      <TextField
        label="Display name"
        hint="Your households see it, and its initials on what you buy."
        value={displayName}
        error={saving.error && describeFailure(saving.error)}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={setDisplayName}
        onSubmitEditing={save}
      />
      <Button label="Save" busy={saving.isPending} onPress={save} />
      <Button variant="link" label="Cancel" onPress={onDismiss} />
    </Dialog>
  );
}
