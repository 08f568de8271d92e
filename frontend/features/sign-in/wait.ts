import { countOf, HOUR, MINUTE, SECOND } from '@shared-recipe-shopping/core';
import { useSyncExternalStore } from 'react';

/** Rounded up, so that whoever waits this long is let in. */
export function describeWait(ms: number) {
  if (ms <= MINUTE) return countOf(Math.ceil(ms / SECOND), 'second');
  return ms <= 2 * HOUR ? countOf(Math.ceil(ms / MINUTE), 'minute') : countOf(Math.ceil(ms / HOUR), 'hour');
}

function watchClock(onTick: () => void) {
  const ticking = setInterval(onTick, SECOND / 4);
  return () => clearInterval(ticking);
}

/** Counts down to a point in time, so that it stays right while the app is away. Empty once that has come. */
export const useWait = (until = 0) =>
  useSyncExternalStore(watchClock, () => (until > Date.now() ? describeWait(until - Date.now()) : ''));

/** A failure's words. One that names a time to wait until counts down to it, and then goes. */
export function useFailureText(message: string | undefined, until: number | undefined) {
  const wait = useWait(until);
  if (!message || until === undefined) return message;
  return wait ? `${message} Try again in ${wait}.` : undefined;
}
