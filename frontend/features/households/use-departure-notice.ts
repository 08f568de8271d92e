import { useEffect } from 'react';
import type { SyncClient } from '@/sync/sync-client';
import { showToast } from '@/ui/Toast';

/** Says why the screens have changed when the open household goes, which may be someone else's doing. */
export function useDepartureNotice(sync?: SyncClient) {
  useEffect(
    () =>
      sync?.state.subscribe(({ households }, before) => {
        const open = before.households?.find(({ id }) => id === before.activeHouseholdId);
        if (open && households?.every(({ id }) => id !== open.id))
          showToast(`You are no longer in ${open.name}`);
      }),
    [sync],
  );
}
