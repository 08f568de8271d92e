import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { createApiClient } from '../../../frontend/api/client';
import { SyncClient } from '@/sync/sync-client';
import { memoryRowStore, memoryStore } from '../../../frontend/tests/sync/support/stores';
import { newItem } from './client';
import { eventually } from './deployment';

/** The app's real sync client, on one household. Nothing nudges it afterwards: it must recover by itself. */
export async function startPhone(url, { user, token }, home) {
  const { origin } = new URL(url);
  let isLive = false;
  const sync = new SyncClient({
    userId: user.id,
    token,
    writer: randomUUID(),
    api: createApiClient({ origin, token }),
    openSocket: (id) =>
      new WebSocket(`${origin.replace('http', 'ws')}/api/households/${id}/live`)
        .on('error', () => {})
        .on('message', () => (isLive = true))
        .on('close', () => (isLive = false)),
    queryClient: new QueryClient(),
    queueStore: memoryStore(),
    watchQueueStore: () => () => {},
    cacheStore: memoryStore(),
    rowStore: memoryRowStore(),
  });
  onTestFinished(() => sync.stop());
  await sync.start();
  await sync.directory.refresh();
  sync.switchTo(home.id);

  // A device holds its rows in no order; the screen sorts them.
  const rows = () => sync.collection(home.id, 'items').rows.toSorted((a, b) => a.position - b.position);
  const whenLive = () =>
    eventually(() => {
      const { socketDown, readFailed } = sync.state.getState();
      if (!isLive || socketDown || readFailed || !rows()) throw new Error('The phone is not live');
    });
  await whenLive();
  return {
    sync,
    rows,
    whenLive,
    names: () => rows().map((item) => item.name),
    add: (name, fields?) => sync.submit(home.id, { type: 'addItems', items: [newItem(name, fields)] }),
  };
}
