import type { ShownIngredient } from '@shared-recipe-shopping/core';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { onFirstTap } from '@/ui/double-tap';
import { Text } from '@/ui/Text';
import { colors, layout, space, TOUCH_TARGET } from '@/ui/theme';
import { NotScaled, notScaledLabel } from './NotScaled';

interface Props {
  shown: ShownIngredient;
  atHome?: boolean;
  /** Without it the row is only read. */
  onToggleAtHome?(): void;
}

export function IngredientLine({ shown, atHome = false, onToggleAtHome }: Props) {
  const { food, note, amount, hint, hasUnscaled, spokenAmount, spokenHint } = shown;
  if (shown.isHeading) {
    return (
      <View role="listitem" style={[styles.row, styles.heading]}>
        <Text variant="name" role="heading" aria-level={3} style={[layout.grow, styles.green]}>
          {note ? `${food} (${note})` : food}
        </Text>
      </View>
    );
  }

  const partly = amount !== '';
  const spoken = [
    food,
    spokenAmount,
    spokenHint && `that is ${spokenHint}`,
    note,
    hasUnscaled && notScaledLabel(partly),
    atHome && 'already at home',
  ];
  const struck = atHome && styles.struck;
  return (
    <View role="listitem">
      <Pressable
        role={onToggleAtHome ? 'button' : 'group'}
        // In a browser a button's name must be its visible text, or voice control cannot find it.
        aria-label={Platform.select({ native: spoken.filter(Boolean).join(', ') })}
        aria-pressed={onToggleAtHome && atHome}
        onPress={onToggleAtHome && onFirstTap(onToggleAtHome)}
        tabIndex={onToggleAtHome ? 0 : -1}
        style={({ pressed }) => [styles.row, pressed && onToggleAtHome && styles.pressed]}
      >
        <View style={[layout.grow, styles.name]}>
          <Text style={struck}>{food}</Text>
          {note ? <Text variant="secondary">{note}</Text> : null}
          {hasUnscaled && <NotScaled partly={partly} />}
        </View>
        <View style={styles.amount}>
          <Text variant="name" style={[styles.right, struck]}>
            {amount}
          </Text>
          {hint ? (
            <Text variant="name" style={[styles.right, styles.green, struck]}>
              {hint}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  pressed: { backgroundColor: colors.fill },
  heading: { paddingTop: space.xl, paddingBottom: space.xs, borderBottomWidth: 2 },
  name: { gap: 2 },
  amount: { maxWidth: '55%' },
  right: { textAlign: 'right' },
  green: { color: colors.link },
  struck: { color: colors.secondary, textDecorationLine: 'line-through' },
});
