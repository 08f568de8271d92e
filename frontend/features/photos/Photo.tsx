import type { PhotoSize } from '@shared-recipe-shopping/core';
import { Image, StyleSheet, View } from 'react-native';
import { ServerImage } from '@/device/server-image';
import { useSignedIn } from '@/sync/hooks';
import { Icon } from '@/ui/Icon';
import { colors, radius } from '@/ui/theme';

interface Props {
  /** The server's picture. */
  url?: string | null;
  /** A picture on this device, in base64. It is shown in place of the server's. */
  jpeg?: string;
  size?: PhotoSize;
}

/** An icon stands in while there is no picture. */
export function Photo({ url, jpeg, size = 'full' }: Props) {
  const { token } = useSignedIn();
  const access =
    size === 'full'
      ? ({ accessible: true, role: 'img', 'aria-label': 'Recipe photo' } as const)
      : { 'aria-hidden': true };
  return (
    <View {...access} style={[styles.frame, styles[size]]}>
      <Icon name="restaurant-outline" size={36} />
      {jpeg ? (
        <Image
          source={{ uri: `data:image/jpeg;base64,${jpeg}` }}
          aria-hidden
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {url && !jpeg ? <ServerImage path={`${url}?size=${size}`} token={token} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: colors.selected,
  },
  full: { width: '100%', aspectRatio: 3 / 2 },
  thumbnail: { width: 100, height: 100 },
});
