import { LIMITS, TOO_MANY_STEPS } from '@shared-recipe-shopping/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { MoveDialog } from '@/ui/MoveDialog';
import { Notice } from '@/ui/Notice';
import { ReorderList } from '@/ui/ReorderList';
import { space } from '@/ui/theme';
import { newStepDraft, type StepDraft } from './recipe-form';
import { StepRow } from './StepRow';

// Screenfuls kept drawn: all of them, so that no field loses its focus or its place.
const WHOLE_FORM = 999;

interface Props {
  steps: StepDraft[];
  onChange(steps: StepDraft[]): void;
  showErrors: boolean;
  /** The rest of the form, which scrolls with the steps. */
  above: ReactElement;
  below: ReactNode;
}

export function StepList({ steps, onChange, showErrors, above, below }: Props) {
  const [addedId, setAddedId] = useState<string>();
  const [movingId, setMovingId] = useState<string>();
  const moving = steps.find(({ id }) => id === movingId);
  const numberOf = (step: StepDraft) => steps.findIndex(({ id }) => id === step.id) + 1;
  const move = (_step: StepDraft, reordered: StepDraft[]) => onChange(reordered);

  function add() {
    const step = newStepDraft();
    setAddedId(step.id);
    onChange([...steps, step]);
  }

  return (
    <>
      <ReorderList
        rows={steps}
        renderRow={(step, handle) => (
          <StepRow
            draft={step}
            number={numberOf(step)}
            handle={handle}
            autoFocus={step.id === addedId}
            showErrors={showErrors}
            onChange={(changed) => onChange(steps.map((other) => (other.id === step.id ? changed : other)))}
            onRemove={() => onChange(steps.filter((other) => other.id !== step.id))}
          />
        )}
        handleLabel={(step) => `Move step ${numberOf(step)}`}
        onMove={move}
        onHandlePress={(step) => setMovingId(step.id)}
        initialNumToRender={LIMITS.stepsPerRecipe}
        windowSize={WHOLE_FORM}
        ListHeaderComponent={above}
        ListFooterComponent={
          <View style={styles.below}>
            {steps.length < LIMITS.stepsPerRecipe ? (
              <Button variant="soft" icon="add" label="Add step" onPress={add} />
            ) : (
              <Notice message={`${TOO_MANY_STEPS}.`} />
            )}
            {below}
          </View>
        }
      />
      {moving && (
        <MoveDialog
          title={`Step ${numberOf(moving)}`}
          rows={steps}
          row={moving}
          onMove={move}
          onDismiss={() => setMovingId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ below: { gap: space.l } });
