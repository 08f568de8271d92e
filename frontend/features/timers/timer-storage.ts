import { z } from 'zod';
import { smallStore } from '@/device/small-store';
import { timerSchema, type Timer } from './timer';

export const TIMERS_KEY = 'timers';
const FORMAT_VERSION = 1;

const storedSchema = z.object({ version: z.literal(FORMAT_VERSION), timers: z.array(timerSchema) });

/** Rejects when what is stored is damaged, or in a format that this release does not know. */
export async function loadTimers(): Promise<Timer[]> {
  const stored = await smallStore.get(TIMERS_KEY);
  return stored ? storedSchema.parse(JSON.parse(stored)).timers : [];
}

export const saveTimers = (timers: Timer[]) =>
  timers.length
    ? smallStore.set(TIMERS_KEY, JSON.stringify({ version: FORMAT_VERSION, timers }))
    : smallStore.remove(TIMERS_KEY);
