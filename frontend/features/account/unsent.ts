import { keysUnder } from '@/device/key-value-store';
import { largeStore } from '@/device/large-store';
import { smallStore } from '@/device/small-store';
import { uploadsPrefix } from '@/features/photos/photo-uploads';
import { draftsPrefix } from '@/features/recipe-drafts/draft-store';
import type { SyncedSession } from '@/sync/start-sync';
import { keyOf, queuePrefix } from '@/sync/write-queue';

/** The changes, drafts and photos that leaving the account now would lose, those of other browser tabs included. */
export async function countUnsent({ user, sync: { queue } }: SyncedSession) {
  const prefix = queuePrefix(user.id);
  const stored = await keysUnder(smallStore, prefix).catch(() => []);
  const changes = new Set([...stored.map((key) => key.slice(prefix.length)), ...queue.unsent.map(keyOf)]);
  for (const queued of queue.writes) if (queue.isAccepted(queued)) changes.delete(keyOf(queued));
  const photos = await keysUnder(largeStore, uploadsPrefix(user.id)).catch(() => []);
  const drafts = await keysUnder(smallStore, draftsPrefix(user.id)).catch(() => []);
  return changes.size + photos.length + drafts.length;
}
