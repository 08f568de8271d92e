import { StyleSheet, View } from 'react-native';
import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { colors, layout, space } from '@/ui/theme';
import { Countdown } from './Countdown';
import { formatClock, type Timer } from './timer';
import { addMinute, cancelTimer, pauseTimer, resumeTimer } from './timer-store';

interface Props {
  timer: Timer;
  /** What screen readers call the timer. */
  label: string;
  large?: boolean;
}

/** A running or paused timer's countdown, with all that can be done to it. */
export function TimerControls({ timer, label, large }: Props) {
  const { id } = timer;
  const isPaused = timer.state === 'paused';
  return (
    <View style={styles.controls}>
      <View>
        <Countdown timer={timer} style={[large ? styles.large : styles.small, isPaused && styles.paused]} />
        <Text variant="secondary">{isPaused ? 'Paused' : `of ${formatClock(timer.durationSec)}`}</Text>
      </View>
      <View style={[layout.row, styles.buttons]}>
        <Chip repeatable label="+1 min" spokenLabel={`+1 min for ${label}`} onPress={() => addMinute(id)} />
        <IconButton
          outlined
          icon={isPaused ? 'play' : 'pause'}
          label={`${isPaused ? 'Resume' : 'Pause'} ${label}`}
          onPress={() => (isPaused ? resumeTimer(id) : pauseTimer(id))}
        />
        <IconButton
          icon="close"
          label={`Cancel ${label}`}
          color={colors.danger}
          onPress={() => cancelTimer(id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  buttons: { marginLeft: 'auto', gap: space.xs + 2 },
  small: { fontSize: 22, fontWeight: '700' },
  large: { fontSize: 32, fontWeight: '700' },
  paused: { color: colors.secondary },
});
