import { SECOND } from '@shared-recipe-shopping/core';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space, TOUCH_TARGET } from '@/ui/theme';
import { describeWait } from './code-request';

function watchClock(onTick: () => void) {
  const ticking = setInterval(onTick, SECOND / 4);
  return () => clearInterval(ticking);
}

interface Props {
  resendAt: number;
  busy: boolean;
  onPress(): void;
}

/** Counts down to a point in time, so that it stays right while the app is away. */
export function ResendButton({ resendAt, busy, onPress }: Props) {
  const wait = useSyncExternalStore(watchClock, () =>
    resendAt > Date.now() ? describeWait(resendAt - Date.now()) : '',
  );
  if (wait)
    return (
      <Text centred variant="secondary" role="timer" style={styles.wait}>{`Resend code in ${wait}`}</Text>
    );
  return <Button variant="link" label="Resend code" busy={busy} onPress={onPress} />;
}

// As high as the button that takes its place.
const styles = StyleSheet.create({ wait: { minHeight: TOUCH_TARGET + space.xs, paddingVertical: space.l } });
