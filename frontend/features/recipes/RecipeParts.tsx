import type { RecipeContent, Step } from '@shared-recipe-shopping/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/features/photos/Photo';
import type { PhotoChoice } from '@/features/photos/PhotoField';
import { Avatar } from '@/ui/Avatar';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';
import { colors, layout, radius, space } from '@/ui/theme';
import { LabelList } from '@/ui/Chip';

export function RecipeHeading({ recipe, photo }: { recipe: RecipeContent; photo?: PhotoChoice }) {
  return (
    <View style={layout.stack}>
      <View style={styles.lozenge}>
        <Text variant="title" role="heading" aria-level={2} centred>
          {recipe.title}
        </Text>
      </View>
      {photo?.jpeg || photo?.url ? <Photo {...photo} /> : null}
      <LabelList labels={recipe.labels} />
    </View>
  );
}

function formatMinutes(total: number) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

interface StepsProps {
  steps: Step[];
  /** Stands beside the duration of each step that has one. */
  renderTimer?(stepNumber: number, minutes: number): ReactNode;
}

export function RecipeSteps({ steps, renderTimer }: StepsProps) {
  if (steps.length === 0) return null;
  return (
    <>
      <SectionHeading>Steps</SectionHeading>
      <View role="list" aria-label="Steps" style={styles.steps}>
        {steps.map(({ id, text, minutes }, index) => (
          <View key={id} role="listitem" style={styles.step}>
            <Avatar initials={String(index + 1)} />
            <View style={[layout.grow, styles.instruction]}>
              <Text selectable style={styles.text}>
                {text}
              </Text>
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
  lozenge: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.s,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  steps: { gap: space.l },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m },
  instruction: { gap: space.s, paddingTop: space.xs },
  text: { lineHeight: 24 },
  duration: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
});
