import { StyleSheet, View } from 'react-native';
import { NotScaled } from '@/features/quantities/NotScaled';
import { Text } from '@/ui/Text';
import { colors, layout, space } from '@/ui/theme';
import type { ShownItem } from './use-shown-item';

interface Props {
  shown: ShownItem;
  source?: string | null;
  bought?: boolean;
}

/** The food and its note on the left, and the amount always at the top right, over its hint. */
export function ItemText({ shown: { food, afterFood, amount, hint, hasUnscaled }, source, bought }: Props) {
  const struck = bought && styles.struck;
  return (
    <View style={layout.grow}>
      <View style={styles.line}>
        <Text variant="name" style={[layout.grow, styles.first, struck]}>
          {food}
          {afterFood ? (
            <Text variant="secondary" style={styles.note}>
              {afterFood}
            </Text>
          ) : null}
        </Text>
        {amount ? <Text style={[styles.first, styles.amount, struck]}>{amount}</Text> : null}
      </View>
      {source || hint || hasUnscaled ? (
        <View style={styles.line}>
          <Text variant="secondary" numberOfLines={1} style={[layout.grow, styles.second]}>
            {source}
          </Text>
          {hasUnscaled && <NotScaled partly={Boolean(amount)} />}
          {hint ? <Text style={[styles.second, styles.hint, struck]}>{hint}</Text> : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  first: { lineHeight: 20 },
  second: { lineHeight: 18 },
  note: { fontWeight: '400' },
  amount: { maxWidth: '45%', textAlign: 'right' },
  hint: { maxWidth: '60%', textAlign: 'right' },
  struck: { color: colors.secondary, textDecorationLine: 'line-through' },
});
