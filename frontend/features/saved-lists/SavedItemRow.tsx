import type { SavedItem } from '@shared-recipe-shopping/core';
import { Pressable, StyleSheet, View } from 'react-native';
import { ItemText } from '@/features/shopping/ItemText';
import { useShownItem } from '@/features/shopping/use-shown-item';
import { onFirstTap } from '@/ui/double-tap';
import { IconButton } from '@/ui/IconButton';
import { colors, layout, space, TOUCH_TARGET } from '@/ui/theme';

interface Props {
  item: SavedItem;
  onEdit(): void;
  onDelete(): void;
}

export function SavedItemRow({ item, onEdit, onDelete }: Props) {
  const shown = useShownItem(item);
  return (
    <View style={[layout.row, styles.row]}>
      <Pressable
        role="button"
        // As it is written, so that voice control finds the row.
        aria-label={['Edit', item.name, shown.amount, shown.hint].filter(Boolean).join(' ')}
        onPress={onFirstTap(onEdit)}
        style={({ pressed }) => [layout.row, layout.grow, styles.item, pressed && styles.pressed]}
      >
        <ItemText shown={shown} />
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
  item: { minHeight: TOUCH_TARGET + space.xs, paddingVertical: space.xs },
  pressed: { backgroundColor: colors.fill },
});
