import { keysUnder } from '@/device/key-value-store';
import { smallStore } from '@/device/small-store';
import type { SignedIn } from '@/sync/session';
import { keyOf, queuePrefix } from '@/sync/write-queue';

/** How many changes would be lost by leaving the account now, those made in other browser tabs included. */
export async function countUnsent({ user, sync: { queue } }: SignedIn) {
  const prefix = queuePrefix(user.id);
  const stored = await keysUnder(smallStore, prefix).catch(() => []);
  const changes = new Set([...stored.map((key) => key.slice(prefix.length)), ...queue.unsent.map(keyOf)]);
  for (const queued of queue.writes) if (queue.isAccepted(queued)) changes.delete(keyOf(queued));
  return changes.size;
}
