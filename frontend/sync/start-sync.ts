import { newId } from '@/device/ids';
import { largeStore } from '@/device/large-store';
import { serverOrigin } from '@/device/server-address';
import { smallStore } from '@/device/small-store';
import { createApiClient } from './api-client';
import { queryClient } from './query-client';
import { SyncClient } from './sync-client';

/** A sync client on this device's storage and network. */
export async function startSync(userId: string, token: string, onSessionEnded: () => void) {
  const origin = serverOrigin();
  const sync = new SyncClient({
    userId,
    token,
    writer: newId(),
    api: createApiClient({ origin, token, onSessionEnded }),
    openSocket: (householdId) =>
      new WebSocket(`${origin.replace(/^http/, 'ws')}/api/households/${householdId}/live`),
    queryClient,
    queueStore: smallStore,
    cacheStore: largeStore,
  });
  await sync.start();
  return sync;
}
