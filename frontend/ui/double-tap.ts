import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { ms: 300, px: 24 };
const REPEAT_MS = 1000;

let lastTap = { at: -Infinity, pageX: NaN, pageY: NaN };

/**
 * The first half of a double tap often brings something else under the finger: the next row, or the
 * next screen's button. Controls ask this before they act, so that the second half does nothing.
 */
export function isSecondTap(event?: GestureResponderEvent) {
  // Browsers count the clicks themselves in `detail`, which is 0 for a key.
  const { pageX = NaN, pageY = NaN, detail = 2 } = (event?.nativeEvent ?? {}) as Partial<MouseEvent>;
  const at = performance.now();
  const nearby = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP.px;
  if (detail > 1 && nearby && at - lastTap.at < DOUBLE_TAP.ms) return true;
  lastTap = { at, pageX, pageY };
  return false;
}

export const onFirstTap = (action: () => void) => (event?: GestureResponderEvent) => {
  if (!isSecondTap(event)) action();
};

/** For an action that does harm when repeated, however slow the double tap. */
export function useSingleTap(action: () => void) {
  const lastRun = useRef(-Infinity);
  return () => {
    if (performance.now() - lastRun.current < REPEAT_MS) return;
    lastRun.current = performance.now();
    action();
  };
}
