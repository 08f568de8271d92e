import { formatAmount, type SavedItem } from '@shared-recipe-shopping/core';
import { Pressable, StyleSheet, View } from 'react-native';
import { onFirstTap } from '@/ui/double-tap';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { colors, layout, space } from '@/ui/theme';

interface Props {
  item: SavedItem;
  onEdit(): void;
  onDelete(): void;
}

export function SavedItemRow({ item, onEdit, onDelete }: Props) {
  return (
    <View style={[layout.row, styles.row]}>
      <Pressable
        role="button"
        aria-label={`Edit ${item.name} ${formatAmount(item)}`}
        onPress={onFirstTap(onEdit)}
        style={({ pressed }) => [layout.row, layout.grow, styles.item, pressed && styles.pressed]}
      >
        <Text variant="name" style={layout.grow}>
          {item.name}
        </Text>
        <Text style={styles.amount}>{formatAmount(item)}</Text>
      </Pressable>
      <IconButton
        icon="trash-outline"
        label={`Delete ${item.name}`}
        color={colors.actionIcon}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.outline },
  item: { minHeight: 52, paddingVertical: space.s },
  pressed: { backgroundColor: colors.fill },
  amount: { maxWidth: '45%', textAlign: 'right' },
});
