import { contentOf, type RetailerRecipe } from '@shared-recipe-shopping/core';
import { newId } from '@/device/ids';
import { RecipePage } from '@/features/recipes/RecipePage';
import { useCollection, useSubmit } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { MenuButton } from '@/ui/MenuButton';
import { navigate, useParams } from '@/ui/navigation';
import { showToast } from '@/ui/Toast';
import { RetailerUnavailable } from './RetailerUnavailable';
import { useRetailerRecipes } from './use-retailer-recipes';

function SaveButton({ recipe }: { recipe: RetailerRecipe }) {
  const { externalId } = recipe;
  const submit = useSubmit();
  const copy = useCollection('recipes').rows.find((row) => row.externalId === externalId);

  function save() {
    const refusal = submit({
      type: 'saveRetailerRecipe',
      recipeId: newId(),
      externalId,
      content: contentOf(recipe),
    });
    if (refusal) showToast(refusal);
  }

  return copy ? (
    <MenuButton
      icon="checkmark"
      label="Saved to household"
      detail="Open your copy"
      onPress={() => navigate('Recipe', { recipeId: copy.id })}
    />
  ) : (
    <Button variant="soft" icon="bookmark-outline" label="Save to household" onPress={save} />
  );
}

export function RetailerRecipeScreen() {
  const { externalId } = useParams<'RetailerRecipe'>();
  const { recipes, isLoading, retry } = useRetailerRecipes();
  const recipe = recipes.find((listed) => listed.externalId === externalId);
  if (!recipe) return <RetailerUnavailable loading={isLoading} onRetry={retry} />;
  return (
    <RecipePage recipe={recipe}>
      <SaveButton recipe={recipe} />
    </RecipePage>
  );
}
