import {
  FORMER_MEMBER,
  formatAmount,
  initialsOf,
  speakAmount,
  type ShoppingItem,
} from '@shared-recipe-shopping/core';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/Avatar';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { colors, layout, radius, space, TOUCH_TARGET } from '@/ui/theme';
import { SwipeToDelete } from './SwipeToDelete';
import { useTap } from './use-tap';

interface Props {
  item: ShoppingItem;
  /** The display name of whoever bought it, while they are a member. */
  buyer?: string;
  /** Rows without a drag handle get a delete button in its place. */
  handle?: ReactNode;
  onToggle(item: ShoppingItem): void;
  onDelete(item: ShoppingItem): void;
}

export const ItemRow = memo(function ItemRow({
  item,
  buyer = FORMER_MEMBER,
  handle,
  onToggle,
  onDelete,
}: Props) {
  const tap = useTap(() => onToggle(item));
  const bought = item.status === 'bought';
  const amount = formatAmount(item);
  const source = item.sourceRecipeTitle && `from ${item.sourceRecipeTitle}`;
  const spoken = [item.name, speakAmount(item), source, bought && `bought by ${buyer}`]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={styles.row}>
      <SwipeToDelete onDelete={() => onDelete(item)}>
        <Pressable
          role="checkbox"
          aria-checked={bought}
          aria-label={spoken}
          {...tap}
          style={[layout.row, styles.face]}
        >
          {({ pressed }) => (
            <>
              <View style={[styles.ring, bought && styles.ticked]}>
                {bought && <Icon name="checkmark" size={20} color={colors.background} />}
              </View>
              <View
                style={[
                  layout.row,
                  layout.grow,
                  styles.box,
                  bought && styles.boughtBox,
                  pressed && styles.pressed,
                ]}
              >
                <View style={layout.grow}>
                  <View style={styles.line}>
                    <Text variant="name" style={[styles.shrink, bought && styles.struck]}>
                      {item.name}
                    </Text>
                    {amount ? <Text style={[styles.shrink, bought && styles.struck]}>{amount}</Text> : null}
                  </View>
                  {source ? <Text variant="secondary">{source}</Text> : null}
                </View>
                {bought && <Avatar initials={initialsOf(buyer)} />}
              </View>
            </>
          )}
        </Pressable>
      </SwipeToDelete>
      {handle ?? (
        <IconButton
          icon="trash-outline"
          label={`Delete ${item.name}`}
          color={colors.secondary}
          onPress={() => onDelete(item)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    backgroundColor: colors.background,
  },
  face: { backgroundColor: colors.background },
  ring: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.round,
  },
  ticked: { backgroundColor: colors.outline },
  box: {
    minHeight: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.xs + 2,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.button,
  },
  boughtBox: { borderColor: colors.hairline, backgroundColor: colors.muted },
  pressed: { backgroundColor: colors.selected },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.s },
  shrink: { maxWidth: '100%' },
  struck: { color: colors.secondary, textDecorationLine: 'line-through' },
});
