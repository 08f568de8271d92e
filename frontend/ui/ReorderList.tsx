import { useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View, type FlatListProps, type ViewStyle } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Icon } from './Icon';
import { colors, layout, radius, TOUCH_TARGET } from './theme';

// The drop counts only when the row has settled, so it settles fast.
const SETTLE = { duration: 100, dampingRatio: 1, damping: undefined, stiffness: undefined };

interface HandleProps {
  label: string;
  onGrab(): void;
  onPress(): void;
}

function DragHandle({ label, onGrab, onPress }: HandleProps) {
  return (
    <View
      {...(Platform.OS === 'web'
        ? { onPointerDown: onGrab, style: NO_BROWSER_SCROLL }
        : { onTouchStart: onGrab })}
    >
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={({ pressed }) => [styles.handle, pressed && styles.pressed]}
      >
        <Icon name="reorder-three" size={26} color={colors.secondary} />
      </Pressable>
    </View>
  );
}

type ListProps<Row> = Pick<
  FlatListProps<Row>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'onEndReached'
  | 'windowSize'
  | 'initialNumToRender'
>;

interface Props<Row> extends ListProps<Row> {
  rows: Row[];
  /** Place `handle` somewhere in the row. */
  renderRow(row: Row, handle: ReactNode): ReactNode;
  handleLabel(row: Row): string;
  /** `reordered` is the list as the user saw it, with the row in its new place. */
  onMove(row: Row, reordered: Row[]): void;
  /** A tap or a key press on the handle: offer ways to move the row that need no gesture. */
  onHandlePress(row: Row): void;
}

/** A screen's one scrolling list, whose rows move by their handles. Other content goes in its header and footer. */
export function ReorderList<Row extends { id: string }>({
  rows,
  renderRow,
  handleLabel,
  onMove,
  onHandlePress,
  ...list
}: Props<Row>) {
  // A change from another member would cancel the drag, so it waits until the drop.
  const [frozenRows, setFrozenRows] = useState<Row[]>();
  const leftItsPlace = useRef(false);

  return (
    <DraggableFlatList
      {...list}
      data={frozenRows ?? rows}
      keyExtractor={keyOfRow}
      renderItem={({ item, drag }) =>
        renderRow(
          item,
          <DragHandle
            label={handleLabel(item)}
            onGrab={drag}
            onPress={() => !leftItsPlace.current && onHandlePress(item)}
          />,
        )
      }
      onDragBegin={() => {
        leftItsPlace.current = false;
        setFrozenRows(rows);
      }}
      onPlaceholderIndexChange={() => (leftItsPlace.current = true)}
      onDragEnd={({ data, from, to }) => {
        const row = data[to];
        if (row && from !== to) onMove(row, data);
        else if (row && frozenRows && !leftItsPlace.current) onHandlePress(row);
        leftItsPlace.current = false;
        setFrozenRows(undefined);
      }}
      activationDistance={10}
      animationConfig={SETTLE}
      keyboardShouldPersistTaps="handled"
      containerStyle={layout.grow}
      style={layout.grow}
      contentContainerStyle={[layout.column, styles.content]}
    />
  );
}

const keyOfRow = ({ id }: { id: string }) => id;

const NO_BROWSER_SCROLL = { touchAction: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: TOUCH_TARGET },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  pressed: { backgroundColor: colors.selected },
});
