import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ReactNode } from 'react';
import { onFirstTap } from './double-tap';
import { colors, radius, space } from './theme';

interface Props {
  children: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: Props) {
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={onFirstTap(onPress)}
      style={({ pressed }) => [styles.card, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.m,
    padding: space.m,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  pressed: { backgroundColor: colors.selected },
});
