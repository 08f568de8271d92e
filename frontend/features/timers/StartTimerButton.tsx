import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { layout, TOUCH_TARGET } from '@/ui/theme';
import { showToast } from '@/ui/Toast';
import { startTimer } from './alert-access';
import { AlertNotice } from './AlertNotice';
import { Countdown } from './Countdown';
import { isUnfinished, toLabel } from './timer';
import { useTimerStore } from './timer-store';

interface Props {
  label: string;
  minutes: number;
  recipeId: string | null;
}

/** Gives way to the step's countdown while that runs, so a second tap cannot start it twice. */
export function StartTimerButton({ label, minutes, recipeId }: Props) {
  const request = { label: toLabel(label), durationSec: minutes * 60, recipeId };
  const timer = useTimerStore((store) => store.timers).find(
    (other) =>
      isUnfinished(other) &&
      other.recipeId === recipeId &&
      other.label === request.label &&
      other.durationSec === request.durationSec,
  );

  if (!timer) {
    return (
      <Button
        variant="soft"
        icon="timer-outline"
        label="Start timer"
        spokenLabel={`Start timer for ${request.label}`}
        onPress={() => showToast(startTimer(request) ?? 'Timer started')}
        style={styles.button}
      />
    );
  }
  return (
    <View style={styles.running}>
      <View style={[layout.row, styles.countdown]}>
        <Icon name="timer" />
        <Countdown timer={timer} />
        <Text>{timer.state === 'paused' ? 'left, paused' : 'left'}</Text>
      </View>
      <AlertNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
  running: { alignSelf: 'stretch', flexShrink: 1 },
  countdown: { minHeight: TOUCH_TARGET },
});
