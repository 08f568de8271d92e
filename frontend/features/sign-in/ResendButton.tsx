import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space, TOUCH_TARGET } from '@/ui/theme';
import { useWait } from './wait';

interface Props {
  resendAt: number;
  busy: boolean;
  onPress(): void;
}

export function ResendButton({ resendAt, busy, onPress }: Props) {
  const wait = useWait(resendAt);
  if (wait)
    return (
      <Text centred variant="secondary" role="timer" style={styles.wait}>{`Resend code in ${wait}`}</Text>
    );
  return <Button variant="link" label="Resend code" busy={busy} onPress={onPress} />;
}

// As high as the button that takes its place.
const styles = StyleSheet.create({ wait: { minHeight: TOUCH_TARGET + space.xs, paddingVertical: space.l } });
