import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isSecondTap } from '@/ui/double-tap';

const LONGEST_TAP_PX = 20;

/** Props that make a Pressable act as a checkbox inside a list with gestures. */
export function useTap(action: () => void) {
  const start = useRef({ pageX: NaN, pageY: NaN });
  return {
    onPressIn({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
      start.current = { pageX, pageY };
    },
    // With a mouse, the end of a swipe is also a click.
    onPress(event: GestureResponderEvent) {
      const { pageX, pageY } = event.nativeEvent;
      const slid = Math.hypot(pageX - start.current.pageX, pageY - start.current.pageY) > LONGEST_TAP_PX;
      start.current = { pageX: NaN, pageY: NaN };
      if (!slid && !isSecondTap(event)) action();
    },
    // On the web a Pressable takes the space bar only in the role of a button.
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      action();
    },
  };
}
