import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radius } from './theme';

interface Props {
  initials: string;
  size?: number;
}

export function Avatar({ initials, size = 32 }: Props) {
  return (
    <View style={[styles.ring, { minWidth: size, minHeight: size, borderWidth: size > 48 ? 3 : 1.5 }]}>
      <Text variant="name" maxFontSizeMultiplier={1.3} style={{ fontSize: Math.round(size * 0.38) }}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderColor: colors.outline,
    backgroundColor: colors.fill,
  },
});
