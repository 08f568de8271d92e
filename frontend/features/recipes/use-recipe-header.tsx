import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/ui/Text';
import { space, TOUCH_TARGET } from '@/ui/theme';

// The title is centred, so it leaves room for two buttons on either side.
const ROOM_FOR_BUTTONS = 2 * (2 * TOUCH_TARGET + space.s);

function HeaderTitle({ title }: { title: string }) {
  const { width } = useWindowDimensions();
  return (
    <Text
      variant="name"
      centred
      numberOfLines={2}
      maxFontSizeMultiplier={1.1}
      style={{ maxWidth: width - ROOM_FOR_BUTTONS }}
    >
      {title}
    </Text>
  );
}

/** Puts the recipe's title and up to two icon buttons in the header, which stays in sight while the cook scrolls. */
export function useRecipeHeader(title: string, actions?: ReactNode) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => <HeaderTitle title={title} />,
      headerRight: actions ? () => <View style={styles.actions}>{actions}</View> : undefined,
    });
    return () => navigation.setOptions({ headerTitle: undefined, headerRight: undefined });
  }, [navigation, title, actions]);
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
