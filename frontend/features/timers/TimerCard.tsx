import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { colors, layout, space } from '@/ui/theme';
import { Countdown } from './Countdown';
import { formatClock, type Timer } from './timer';
import { cancelTimer, pauseTimer, resumeTimer } from './timer-store';

export function TimerCard({ timer }: { timer: Timer }) {
  const { id, label } = timer;
  const isPaused = timer.state === 'paused';
  return (
    <Card style={[styles.card, styles.unfinished, isPaused && styles.paused]}>
      <Text variant="name">{label}</Text>
      <View style={layout.row}>
        <View style={layout.grow}>
          <Countdown timer={timer} style={[styles.countdown, isPaused && styles.pausedCountdown]} />
          <Text variant="secondary">{isPaused ? 'Paused' : `of ${formatClock(timer.durationSec)}`}</Text>
        </View>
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
    </Card>
  );
}

export function FinishedTimerCard({ timer: { id, label } }: { timer: Timer }) {
  return (
    <Card style={[layout.row, styles.card, styles.finished]}>
      <View role="alert" style={layout.grow}>
        <Text variant="name" numberOfLines={2}>
          {label}
        </Text>
        <Text>Time is up</Text>
      </View>
      <Button label="Dismiss" spokenLabel={`Dismiss ${label}`} onPress={() => cancelTimer(id)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: space.l },
  unfinished: { gap: 0 },
  paused: { backgroundColor: colors.background },
  finished: { borderWidth: 2, borderColor: colors.actionOutline, backgroundColor: colors.noticeFill },
  countdown: { fontSize: 32, fontWeight: '700' },
  pausedCountdown: { color: colors.secondary },
});
