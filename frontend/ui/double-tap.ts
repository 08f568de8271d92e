import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { ms: 300, px: 24 };
const REPEAT_MS = 1000;

/** `at` is when the finger tapped, which on a busy phone is long before the app hears of it. */
function tapOf(event?: GestureResponderEvent) {
  const native = (event?.nativeEvent ?? {}) as Partial<MouseEvent & { timestamp: number }>;
  // Browsers count the clicks themselves in `detail`, which is 0 for a key.
  const { pageX = NaN, pageY = NaN, detail = 2 } = native;
  return { at: native.timeStamp ?? native.timestamp ?? Date.now(), pageX, pageY, detail };
}

let lastTap = tapOf();

// A screen reader's tap may carry no time, and the clock that stands in counts from another start.
const isNearLastTap = (at: number, ms: number) => Math.abs(at - lastTap.at) < ms;

/**
 * The first half of a double tap often brings something else under the finger: the next row, or the
 * next screen's button. Controls ask this before they act, so that the second half does nothing.
 */
export function isSecondTap(event?: GestureResponderEvent) {
  const tap = tapOf(event);
  const nearby = Math.hypot(tap.pageX - lastTap.pageX, tap.pageY - lastTap.pageY) < DOUBLE_TAP.px;
  if (tap.detail > 1 && nearby && isNearLastTap(tap.at, DOUBLE_TAP.ms)) return true;
  lastTap = tap;
  return false;
}

export const onFirstTap = (action: () => void) => (event?: GestureResponderEvent) => {
  if (!isSecondTap(event)) action();
};

/** For a Button's action that does harm when repeated, however slow the double tap. */
export function useSingleTap(action: () => void) {
  const lastRun = useRef(-Infinity);
  return () => {
    if (isNearLastTap(lastRun.current, REPEAT_MS)) return;
    lastRun.current = lastTap.at;
    action();
  };
}
