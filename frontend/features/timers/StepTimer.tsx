import { durationsIn, type Step } from '@shared-recipe-shopping/core';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { layout, space } from '@/ui/theme';
import { showToast } from '@/ui/Toast';
import { startTimer } from './alert-access';
import { AlertNotice } from './AlertNotice';
import { formatDuration, isUnfinished, toLabel } from './timer';
import { useTimerStore } from './timer-store';
import { TimerControls } from './TimerControls';

interface Props {
  recipe: { id: string; title: string; steps: Step[] };
  step: Step;
  number: number;
}

/** Offers the step's minutes, or else the times in its text, and gives way to the timer while that runs. */
export const StepTimer = memo(function StepTimer({ recipe, step, number }: Props) {
  const onThisPage = useTimerStore((store) => store.timers).filter(
    (timer) =>
      isUnfinished(timer) &&
      timer.recipeId === recipe.id &&
      recipe.steps.some(({ id }) => id === timer.stepId),
  );
  const timer = onThisPage.find(({ stepId }) => stepId === step.id);
  const durations = useMemo(() => (step.minutes ? [step.minutes * 60] : durationsIn(step.text)), [step]);
  const label = toLabel(`Step ${number}, ${recipe.title}`);

  if (timer) {
    return (
      <View style={layout.stack}>
        <TimerControls timer={timer} label={label} />
        {timer === onThisPage[0] && <AlertNotice />}
      </View>
    );
  }

  function start(durationSec: number) {
    showToast(startTimer({ label, durationSec, recipeId: recipe.id, stepId: step.id }) ?? 'Timer started');
  }

  return durations.map((durationSec) => (
    <View key={durationSec} style={styles.offer}>
      <Text variant="name">{formatDuration(durationSec)}</Text>
      <Button
        variant="soft"
        icon="timer-outline"
        label="Start timer"
        spokenLabel={`Start timer for ${label}${durations.length > 1 ? `, ${formatDuration(durationSec)}` : ''}`}
        onPress={() => start(durationSec)}
      />
    </View>
  ));
});

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
});
