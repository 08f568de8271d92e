import { showStep, type RecipeContent } from '@shared-recipe-shopping/core';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { deviceLocale } from '@/device/locale';
import { servingsText } from '@/features/quantities/servings-text';
import { hasScaledAmount, StepText } from '@/features/quantities/StepText';
import { Avatar } from '@/ui/Avatar';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';
import { layout, space } from '@/ui/theme';

function formatMinutes(total: number) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

interface Props {
  recipe: RecipeContent;
  servings: number;
  /** Stands beside the duration of each step that has one. */
  renderTimer?(stepNumber: number, minutes: number): ReactNode;
}

export function RecipeSteps({ recipe, servings, renderTimer }: Props) {
  // The steps are below the ingredients, so they may follow the stepper one frame later.
  const laterServings = useDeferredValue(servings);
  if (recipe.steps.length === 0) return null;
  const locale = deviceLocale();
  const steps = recipe.steps.map((step) => ({
    step,
    shown: showStep(step.text, recipe.ingredients, recipe.servings, laterServings, locale),
  }));
  return (
    <>
      <SectionHeading>Steps</SectionHeading>
      {laterServings !== recipe.servings && (
        <Text variant="secondary" centred>
          {steps.some(({ shown }) => hasScaledAmount(shown)) &&
            `Green amounts are for ${servingsText(laterServings)}; tap one to see it as written. `}
          Times, heat and tin sizes are not scaled.
        </Text>
      )}
      <View role="list" aria-label="Steps" style={styles.steps}>
        {steps.map(({ step: { id, text, minutes }, shown }, index) => (
          <View key={id} role="listitem" style={styles.step}>
            <Avatar initials={String(index + 1)} />
            <View style={[layout.grow, styles.instruction]}>
              <StepText shown={shown} written={text} baseServings={recipe.servings} />
              {minutes ? (
                <View style={styles.duration}>
                  <Text variant="name">{formatMinutes(minutes)}</Text>
                  {renderTimer?.(index + 1, minutes)}
                </View>
              ) : null}
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.l },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m },
  instruction: { gap: space.s, paddingTop: space.xs },
  duration: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
});
