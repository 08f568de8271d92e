import { useState } from 'react';
import { View } from 'react-native';
import { UploadNotice } from '@/features/photos/UploadNotice';
import { useWaitingPhoto } from '@/features/photos/use-photo-uploads';
import { ShareDialog } from '@/features/sharing/ShareDialog';
import { useCollection } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { navigate, useParams } from '@/ui/navigation';
import { layout } from '@/ui/theme';
import { MissingRecipe } from './MissingRecipe';
import { RecipePage } from './RecipePage';

export function RecipeScreen() {
  const { recipeId } = useParams<'Recipe'>();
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
          onPress={() => navigate('EditRecipe', { recipeId })}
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
