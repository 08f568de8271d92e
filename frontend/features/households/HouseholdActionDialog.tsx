import { countOf } from '@shared-recipe-shopping/core';
import { useMutation } from '@tanstack/react-query';
import { useCall, useHousehold, useHouseholdDirectory, useUnsentCount } from '@/sync/hooks';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import type { HouseholdAction } from './household-actions';

export function HouseholdActionDialog({ action, onDismiss }: { action: HouseholdAction; onDismiss(): void }) {
  const call = useCall();
  const directory = useHouseholdDirectory();
  const { id } = useHousehold();
  const unsent = useUnsentCount(({ householdId }) => Boolean(action.exits) && householdId === id);
  const acting = useMutation({
    async mutationFn() {
      await call(action.request);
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
