import { countOf } from '@shared-recipe-shopping/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { RequestFailure } from '@/api/client';
import { householdCalls } from '@/api/households';
import { useCall, useHousehold, useHouseholdDirectory, useUnsentCount } from '@/sync/hooks';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import type { HouseholdAction } from './household-actions';

export function HouseholdActionDialog(props: { action: HouseholdAction; onDismiss(): void }) {
  const { onDismiss } = props;
  const [action, setAction] = useState(props.action);
  const call = useCall();
  const directory = useHouseholdDirectory();
  const { id } = useHousehold();
  const unsent = useUnsentCount(({ householdId }) => Boolean(action.exits) && householdId === id);
  const acting = useMutation({
    async mutationFn() {
      await call(action.request).catch(async (failure: RequestFailure) => {
        if (failure.code === 'household_changed' && action.askAgain)
          setAction(action.askAgain(await call(householdCalls.read(id))));
        throw failure;
      });
      if (action.exits) return directory.forget(id);
      // It is done either way; a push or the next poll shows it if this read fails.
      await directory.refresh().catch(() => {});
      onDismiss();
    },
  });

  return (
    <ConfirmDialog
      title={action.title}
      message={action.message + (unsent > 0 ? ` ${countOf(unsent, 'unsent change')} will be lost.` : '')}
      confirmLabel={action.confirmLabel}
      busy={acting.isPending}
      error={acting.error?.message}
      onConfirm={acting.mutate}
      onDismiss={onDismiss}
    />
  );
}
