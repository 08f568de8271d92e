import { isRecipeId } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { View } from 'react-native';
import { metOtherPhoto } from '@/features/photos/upload';
import { UploadNotice } from '@/features/photos/UploadNotice';
import { useWaitingPhoto } from '@/features/photos/use-photo-uploads';
import { DraftNotice } from '@/features/recipe-drafts/DraftNotice';
import { ShareDialog } from '@/features/sharing/ShareDialog';
import { useCollection } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { navigate, useParams } from '@/ui/navigation';
import { layout } from '@/ui/theme';
import { MissingRecipe } from './MissingRecipe';
import { OverwrittenNotice } from './OverwrittenNotice';
import { RecipePage } from './RecipePage';

export function RecipeScreen() {
  const { recipeId: openedId } = useParams<'Recipe'>();
  const { rows, loaded } = useCollection('recipes');
  const recipe = rows.find((row) => isRecipeId(row, openedId));
  const recipeId = recipe?.id ?? openedId;
  const waiting = useWaitingPhoto(recipeId);
  const [sharing, setSharing] = useState(false);
  if (!recipe) return <MissingRecipe recipeId={recipeId} loaded={loaded} />;

  return (
    <RecipePage
      key={openedId}
      recipe={recipe}
      photo={{ url: recipe.photoUrl, jpeg: metOtherPhoto(waiting) ? undefined : waiting?.jpeg }}
    >
      <UploadNotice recipeId={recipeId} photoUrl={recipe.photoUrl} />
      <DraftNotice recipeId={recipeId} />
      <OverwrittenNotice recipes={[recipe]} />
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
