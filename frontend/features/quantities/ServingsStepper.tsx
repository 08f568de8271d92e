import { countOf, LIMITS, parseQuantity, recipeContentSchema } from '@shared-recipe-shopping/core';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { deviceLocale } from '@/device/locale';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { ErrorText, Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { layout, space, TOUCH_TARGET, typography } from '@/ui/theme';

const REPEAT_MS = 90;
const HOLD_MS = 350;
const servingsField = recipeContentSchema.shape.servings;

function readServings(text: string) {
  const parsed = parseQuantity(text, deviceLocale());
  return servingsField.safeParse(parsed.ok && !parsed.quantityMax ? parsed.quantity : null);
}

interface Props {
  servings: number;
  baseServings: number;
  onChange(servings: number): void;
}

export function ServingsStepper({ servings, baseServings, onChange }: Props) {
  /** The field's text while it is being typed in. */
  const [typed, setTyped] = useState<{ text: string; servingsBefore: number } | null>(null);
  /** The step of the button that is held down. */
  const [held, setHeld] = useState(0);

  function change(next: number) {
    onChange(next);
    // Android and browsers read the live region below; iOS has none.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(countOf(next, 'serving'));
  }

  function jumpTo(next: number) {
    setTyped(null);
    if (servingsField.safeParse(next).success) change(next);
    else setHeld(0);
  }

  function type(text: string) {
    const servingsBefore = typed?.servingsBefore ?? servings;
    setTyped({ text, servingsBefore });
    // A refused "120" must not leave the 12 that was typed on the way.
    const next = readServings(text).data ?? servingsBefore;
    if (next !== servings) change(next);
  }

  // Each step draws again, and so starts the wait for the next.
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => jumpTo(servings + held), REPEAT_MS);
    return () => clearTimeout(timer);
  });

  const stepping = (step: number) => ({
    outlined: true,
    delayLongPress: HOLD_MS,
    onPress: () => jumpTo(servings + step),
    onLongPress: () => {
      jumpTo(servings + step);
      setHeld(step);
    },
    onPressOut: () => setHeld(0),
  });

  const isScaled = servings !== baseServings;
  return (
    <View style={styles.stepper}>
      <View style={layout.row}>
        <Text variant="name" aria-hidden style={layout.grow}>
          Servings
        </Text>
        <IconButton
          icon="remove"
          label="Fewer servings"
          repeatable
          disabled={servings <= 1}
          {...stepping(-1)}
        />
        <TextField
          label="Servings"
          hideLabel
          value={typed?.text ?? String(servings)}
          onChangeText={type}
          onBlur={() => setTyped(null)}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.8}
          containerStyle={styles.field}
          style={[typography.heading, styles.number]}
        />
        <IconButton
          icon="add"
          label="More servings"
          repeatable
          disabled={servings >= LIMITS.servings}
          {...stepping(1)}
        />
      </View>
      <ErrorText>{typed?.text ? readServings(typed.text).error?.issues[0]?.message : null}</ErrorText>
      <View style={[layout.row, styles.base]}>
        <Text variant="secondary" role="status" accessibilityLiveRegion="polite" style={layout.grow}>
          {isScaled ? `Scaled to ${servings} from ` : 'Written for '}
          {countOf(baseServings, 'serving')}
        </Text>
        {isScaled && (
          <Button
            label="Reset"
            spokenLabel={`Reset to ${countOf(baseServings, 'serving')}`}
            variant="link"
            onPress={() => jumpTo(baseServings)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: space.xs },
  field: { width: 64 },
  number: { textAlign: 'center', paddingHorizontal: 0, paddingVertical: space.s },
  base: { minHeight: TOUCH_TARGET + space.xs },
});
