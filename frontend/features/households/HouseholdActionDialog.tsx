import { countOf } from '@shared-recipe-shopping/core';
import { useMutation } from '@tanstack/react-query';
import { useHousehold, useSignedIn } from '@/sync/hooks';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import type { HouseholdAction } from './household-actions';

export function HouseholdActionDialog({ action, onDismiss }: { action: HouseholdAction; onDismiss(): void }) {
  const { sync } = useSignedIn();
  const { id } = useHousehold();
  const unsent = action.exits ? sync.queue.unsent.filter(({ householdId }) => householdId === id).length : 0;
  const acting = useMutation({
    async mutationFn() {
      await sync.callOnline(action.request);
      if (action.exits) return sync.directory.remove(id);
      // It is done either way; a push or the next poll shows it if this read fails.
      await sync.directory.refresh().catch(() => {});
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
