import {
  FORMER_MEMBER,
  formatAmount,
  initialsOf,
  speakAmount,
  type ShoppingItem,
} from '@shared-recipe-shopping/core';
import { memo, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/Avatar';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { colors, layout, radius, space, TOUCH_TARGET } from '@/ui/theme';
import { SwipeToDelete } from './SwipeToDelete';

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
  const swiping = useRef(false);
  const bought = item.status === 'bought';
  const amount = formatAmount(item);
  const source = item.sourceRecipeTitle && `from ${item.sourceRecipeTitle}`;
  const spoken = [item.name, speakAmount(item), source, bought && `bought by ${buyer}`]
    .filter(Boolean)
    .join(', ');

  return (
    <SwipeToDelete onDelete={() => onDelete(item)} onSwipingChange={(value) => (swiping.current = value)}>
      <View style={styles.row}>
        <Pressable
          role="checkbox"
          aria-checked={bought}
          aria-label={spoken}
          onPress={() => !swiping.current && onToggle(item)}
          style={[layout.row, layout.grow]}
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
        {handle ?? (
          <IconButton
            icon="trash-outline"
            label={`Delete ${item.name}`}
            color={colors.secondary}
            onPress={() => onDelete(item)}
          />
        )}
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    backgroundColor: colors.background,
  },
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
