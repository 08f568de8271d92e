import type { RecipeContent } from '@shared-recipe-shopping/core';
import { Linking, StyleSheet, View } from 'react-native';
import { Photo } from '@/features/photos/Photo';
import type { PhotoChoice } from '@/features/photos/PhotoField';
import { Button } from '@/ui/Button';
import { LabelList } from '@/ui/LabelList';
import { Text } from '@/ui/Text';
import { colors, layout, radius, space } from '@/ui/theme';

export function RecipeHeading({ recipe, photo }: { recipe: RecipeContent; photo?: PhotoChoice }) {
  return (
    <View style={layout.stack}>
      <View style={styles.lozenge}>
        <Text variant="title" role="heading" aria-level={2} centred>
          {recipe.title}
        </Text>
      </View>
      {photo?.jpeg || photo?.url ? <Photo {...photo} /> : null}
      <LabelList labels={recipe.labels} />
      {recipe.sourceUrl ? <Source address={recipe.sourceUrl} /> : null}
    </View>
  );
}

function Source({ address }: { address: string }) {
  const site = /^https?:\/\/(?:[^/]*@)?(?:www\.)?([^/?#]*)/i.exec(address)?.[1];
  return (
    <Button
      variant="link"
      icon="open-outline"
      label={`From ${site}`}
      onPress={() => Linking.openURL(address)}
    />
  );
}

const styles = StyleSheet.create({
  lozenge: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.s,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
});
