import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { timerSchema, type Timer } from './timer';

export const TIMERS_KEY = 'timers';
const FORMAT_VERSION = 1;

const storedSchema = z.object({ version: z.literal(FORMAT_VERSION), timers: z.array(timerSchema) });

/** Rejects when what is stored is damaged, or in a format that this release does not know. */
export async function loadTimers(): Promise<Timer[]> {
  const stored = await AsyncStorage.getItem(TIMERS_KEY);
  return stored === null ? [] : storedSchema.parse(JSON.parse(stored)).timers;
}

export const saveTimers = (timers: Timer[]) =>
  timers.length
    ? AsyncStorage.setItem(TIMERS_KEY, JSON.stringify({ version: FORMAT_VERSION, timers }))
    : AsyncStorage.removeItem(TIMERS_KEY);
