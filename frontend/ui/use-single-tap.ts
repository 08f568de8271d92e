import { useRef } from 'react';

const DOUBLE_TAP_MS = 1000;

/** Wraps an action so that a double tap runs it once. */
export function useSingleTap(action: () => void) {
  const lastRun = useRef(-Infinity);
  return () => {
    if (performance.now() - lastRun.current < DOUBLE_TAP_MS) return;
    lastRun.current = performance.now();
    action();
  };
}
