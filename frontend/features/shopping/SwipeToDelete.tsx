import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/ui/Icon';
import { colors, layout, radius, space } from '@/ui/theme';

const DELETE_FROM_PX = 96;
// Further than a scroll needs to start, so that a slanted slide scrolls.
const SWIPE_FROM_PX = 24;

const renderBin = () => (
  <View style={styles.bin}>
    <Icon name="trash" color={colors.danger} />
  </View>
);

interface Props {
  onDelete(): void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props) {
  return (
    <ReanimatedSwipeable
      renderRightActions={renderBin}
      containerStyle={layout.grow}
      dragOffsetFromRightEdge={SWIPE_FROM_PX}
      rightThreshold={DELETE_FROM_PX}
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
    paddingRight: space.l,
    borderRadius: radius.button,
    backgroundColor: colors.dangerFill,
  },
});
