import { FORMER_MEMBER, initialsOf, type ShoppingItem } from '@shared-recipe-shopping/core';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { colors, layout, radius, space, TOUCH_TARGET } from '@/ui/theme';
import { ItemText } from './ItemText';
import { SwipeToDelete } from './SwipeToDelete';
import { useShownItem } from './use-shown-item';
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

/** The buyer's initials stand in the ring, where they take no room from the name. */
function TickedRing({ buyer }: Pick<Props, 'buyer'>) {
  return (
    <View style={[styles.ring, styles.ticked]}>
      {buyer ? (
        <Text variant="label" allowFontScaling={false} style={styles.initials}>
          {initialsOf(buyer)}
        </Text>
      ) : (
        <Icon name="checkmark" size={20} color={colors.background} />
      )}
    </View>
  );
}

export const ItemRow = memo(function ItemRow({ item, buyer, handle, onToggle, onDelete }: Props) {
  const tap = useTap(() => onToggle(item));
  const shown = useShownItem(item);
  const bought = item.status === 'bought';
  const source = item.sourceRecipeTitle && `from ${item.sourceRecipeTitle}`;
  const spoken = [shown.spoken, source, bought && `bought by ${buyer ?? FORMER_MEMBER}`]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={styles.row}>
      <SwipeToDelete onDelete={() => onDelete(item)}>
        <Pressable role="checkbox" aria-checked={bought} aria-label={spoken} {...tap} style={styles.face}>
          {({ pressed }) => (
            <>
              <View
                style={[
                  layout.row,
                  layout.grow,
                  styles.box,
                  bought && styles.boughtBox,
                  pressed && styles.pressed,
                ]}
              >
                <ItemText shown={shown} source={source} bought={bought} />
              </View>
              {bought ? <TickedRing buyer={buyer} /> : <View style={styles.ring} />}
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
    // The handle's icon is much narrower than its target, and lines up with the column's edge.
    marginRight: -space.m,
    paddingVertical: 2,
    backgroundColor: colors.background,
  },
  // The ring is drawn first but read last, after what was bought.
  face: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: space.s,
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
  ticked: { borderWidth: 0, backgroundColor: colors.link },
  initials: { fontSize: 12, color: colors.background },
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.s + 2,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.button,
  },
  boughtBox: { borderColor: colors.hairline, backgroundColor: colors.muted },
  pressed: { backgroundColor: colors.selected },
});
