import { showStep, type RecipeContent } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { deviceLocale } from '@/device/locale';
import { onFirstTap } from '@/ui/double-tap';
import { Text } from '@/ui/Text';
import { colors, space, TOUCH_TARGET } from '@/ui/theme';
import { NotScaled } from './NotScaled';
import { servingsText } from './servings-text';

interface Props {
  text: string;
  recipe: Pick<RecipeContent, 'ingredients' | 'servings'>;
  servings: number;
}

/** A step with its scaled amounts set off. A tap on such a step shows what the recipe says. */
export function StepText({ text, recipe, servings }: Props) {
  const [showsWritten, setShowsWritten] = useState(false);
  const { segments, hasUnscaled } = showStep(
    text,
    recipe.ingredients,
    recipe.servings,
    servings,
    deviceLocale(),
  );
  const hasScaled = segments.some(({ written }) => written !== undefined);
  return (
    <View style={styles.step}>
      {hasScaled ? (
        <Pressable
          role="button"
          aria-expanded={showsWritten}
          accessibilityHint="Shows the step as it was written"
          onPress={onFirstTap(() => setShowsWritten(!showsWritten))}
          style={({ pressed }) => [styles.step, styles.target, pressed && styles.pressed]}
        >
          <Text style={styles.text}>
            {segments.map(({ text, written }, index) =>
              written === undefined ? (
                text
              ) : (
                <Text key={index} variant="name" style={styles.scaled}>
                  {text}
                </Text>
              ),
            )}
          </Text>
          {showsWritten && (
            <Text variant="secondary" style={styles.written}>
              As written for {servingsText(recipe.servings)}: {text}
            </Text>
          )}
        </Pressable>
      ) : (
        <Text selectable style={styles.text}>
          {text}
        </Text>
      )}
      {hasUnscaled && <NotScaled partly={hasScaled} />}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: space.s },
  target: { minHeight: TOUCH_TARGET },
  pressed: { backgroundColor: colors.fill },
  text: { lineHeight: 24 },
  scaled: { backgroundColor: colors.selected },
  written: { lineHeight: 20, paddingLeft: space.s, borderLeftWidth: 2, borderLeftColor: colors.outline },
});
