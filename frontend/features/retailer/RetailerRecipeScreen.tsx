import { contentOf, type RetailerRecipe } from '@shared-recipe-shopping/core';
import { newId } from '@/device/ids';
import { RecipePage } from '@/features/recipes/RecipePage';
import { useCollection, useSubmit } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { useParams } from '@/ui/navigation';
import { showToast } from '@/ui/Toast';
import { RetailerUnavailable } from './RetailerUnavailable';
import { useRetailerRecipes } from './use-retailer-recipes';

function SaveButton({ recipe }: { recipe: RetailerRecipe }) {
  const { externalId } = recipe;
  const submit = useSubmit();
  const isSaved = useCollection('recipes').rows.some((copy) => copy.externalId === externalId);

  function save() {
    const refusal = submit({
      type: 'saveRetailerRecipe',
      recipeId: newId(),
      externalId,
      content: contentOf(recipe),
    });
    if (refusal) showToast(refusal);
  }

  return (
    <Button
      variant="soft"
      icon={isSaved ? 'checkmark' : 'bookmark-outline'}
      label={isSaved ? 'Saved to household' : 'Save to household'}
      disabled={isSaved}
      onPress={save}
    />
  );
}

export function RetailerRecipeScreen() {
  const { externalId } = useParams<'RetailerRecipe'>();
  const { data, isFetching, refetch } = useRetailerRecipes();
  const recipe = data?.find((listed) => listed.externalId === externalId);
  if (!recipe) return <RetailerUnavailable loading={isFetching} onRetry={refetch} />;
  return (
    <RecipePage recipe={recipe}>
      <SaveButton recipe={recipe} />
    </RecipePage>
  );
}
