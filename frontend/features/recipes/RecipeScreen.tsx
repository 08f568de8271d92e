import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { UploadNotice } from '@/features/photos/UploadNotice';
import { useWaitingPhoto } from '@/features/photos/use-photo-uploads';
import { ShareDialog } from '@/features/sharing/ShareDialog';
import { useCollection } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/theme';
import { MissingRecipe } from './MissingRecipe';
import { openEditor } from './navigation';
import { RecipePage } from './RecipePage';

export function RecipeScreen() {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  const { rows, loaded } = useCollection('recipes');
  const waiting = useWaitingPhoto(recipeId);
  const [sharing, setSharing] = useState(false);
  const recipe = rows.find(({ id }) => id === recipeId);
  if (!recipe) return <MissingRecipe loaded={loaded} />;

  return (
    <RecipePage key={recipeId} recipe={recipe} photo={{ url: recipe.photoUrl, jpeg: waiting?.jpeg }}>
      <UploadNotice recipeId={recipeId} />
      <View style={layout.row}>
        <Button
          variant="soft"
          icon="pencil"
          label="Edit"
          onPress={() => openEditor(recipeId)}
          style={layout.grow}
        />
        <Button
          variant="soft"
          icon="share-outline"
          label="Share"
          onPress={() => setSharing(true)}
          style={layout.grow}
        />
      </View>
      {sharing && <ShareDialog recipeId={recipeId} onDismiss={() => setSharing(false)} />}
    </RecipePage>
  );
}
