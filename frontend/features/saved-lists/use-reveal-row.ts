import { useCallback, useRef } from 'react';
import type { FlatList, ViewToken } from 'react-native';

const WHOLE_ROW = { itemVisiblePercentThreshold: 95 };

/** Scrolls a FlatList to a row that is being added at its end. Rows are drawn in batches, so that takes several moves. */
export function useRevealRow<Row>() {
  const ref = useRef<FlatList<Row>>(null);
  const wanted = useRef<number>(undefined);
  const onViewableItemsChanged = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    if (viewableItems.some(({ index }) => index === wanted.current)) wanted.current = undefined;
  }, []);

  return {
    reveal(index: number) {
      wanted.current = index;
    },
    listProps: {
      ref,
      viewabilityConfig: WHOLE_ROW,
      onViewableItemsChanged,
      onScrollBeginDrag() {
        wanted.current = undefined;
      },
      onContentSizeChange(_width: number, height: number) {
        if (wanted.current !== undefined) ref.current?.scrollToOffset({ offset: height, animated: false });
      },
    },
  };
}
