import type { Ingredient } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { colors, layout, radius, space, TOUCH_TARGET } from '@/ui/theme';
import { FromAmountDialog } from './FromAmountDialog';
import { servingsFigure, servingsText } from './servings-text';
import { ServingsStepper } from './ServingsStepper';

const MULTIPLES = { '½×': 0.5, '2×': 2, '3×': 3 };

interface Props {
  ingredients: Ingredient[];
  baseServings: number;
  servings: number;
  onChange(servings: number): void;
}

export function ScaleControls({ ingredients, baseServings, servings, onChange }: Props) {
  const [asking, setAsking] = useState(false);
  const isScaled = servings !== baseServings;

  function change(next: number) {
    onChange(next);
    // Android and browsers read the live region below; iOS has none.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(servingsText(next));
  }

  return (
    <View style={styles.controls}>
      <ServingsStepper servings={servings} onChange={change} />
      <View style={styles.chips}>
        {Object.entries(MULTIPLES).map(([label, factor]) => {
          const selected = servings === baseServings * factor;
          return (
            <Chip
              key={factor}
              label={label}
              spokenLabel={`${label} the recipe`}
              selected={selected}
              onPress={() => change(selected ? baseServings : baseServings * factor)}
            />
          );
        })}
        {ingredients.some(({ quantity }) => quantity !== null) && (
          <Chip
            label="I have…"
            spokenLabel="I have… (scale from an ingredient)"
            onPress={() => setAsking(true)}
          />
        )}
      </View>
      <View style={[layout.row, styles.status, isScaled && styles.scaled]}>
        <Text
          variant={isScaled ? 'name' : 'secondary'}
          role="status"
          accessibilityLiveRegion="polite"
          style={layout.grow}
        >
          {isScaled ? `Scaled to ${servingsFigure(servings)} from ` : 'Written for '}
          {servingsText(baseServings)}
        </Text>
        {isScaled && (
          <Button
            label="Reset"
            spokenLabel={`Reset to ${servingsText(baseServings)}`}
            variant="link"
            onPress={() => change(baseServings)}
          />
        )}
      </View>
      {asking && (
        <FromAmountDialog
          ingredients={ingredients}
          baseServings={baseServings}
          onScale={change}
          onDismiss={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.s },
  // As tall without Reset as with it, so that the rows stay where they are.
  status: { minHeight: TOUCH_TARGET + space.xs, gap: 0, borderRadius: radius.button },
  scaled: { paddingLeft: space.m, backgroundColor: colors.fill },
});
