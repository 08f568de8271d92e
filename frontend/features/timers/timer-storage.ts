import { z } from 'zod';
import { smallStore } from '@/device/small-store';
import { recordFormat, storedRecord } from '@/device/stored-record';
import { timerSchema, type Timer } from './timer';

export const TIMERS_KEY = 'timers';

const stored = storedRecord(
  smallStore,
  TIMERS_KEY,
  recordFormat(z.array(timerSchema), { fields: { format: 'version', value: 'timers' } }),
);

/** Rejects when the only timers that are stored are damaged, or in a format that this release does not know. */
export async function loadTimers() {
  const timers = await stored.read();
  if (!timers && (await stored.isUnreadable())) throw new Error('The stored timers cannot be read');
  return timers ?? [];
}

export const saveTimers = (timers: Timer[]) => (timers.length ? stored.write(timers) : stored.remove());
