import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/ui/Icon';
import { colors, radius, space } from '@/ui/theme';

const DELETE_FROM_PX = 96;

const renderBin = () => (
  <View style={styles.bin}>
    <Icon name="trash" color={colors.danger} />
  </View>
);

interface Props {
  onDelete(): void;
  /** With a mouse, the end of a swipe is also a click, which the row must ignore. */
  onSwipingChange(swiping: boolean): void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, onSwipingChange, children }: Props) {
  return (
    <ReanimatedSwipeable
      renderRightActions={renderBin}
      rightThreshold={DELETE_FROM_PX}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableWillOpen={onDelete}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  bin: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: space.xs,
    paddingRight: space.l,
    borderRadius: radius.button,
    backgroundColor: colors.dangerFill,
  },
});
