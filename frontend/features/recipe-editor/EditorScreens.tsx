import { isRecipeId } from '@shared-recipe-shopping/core';
import { useLayoutEffect, useState } from 'react';
import { useWaitingPhoto } from '@/features/photos/use-photo-uploads';
import { useDrafts } from '@/features/recipe-drafts/use-drafts';
import { MissingRecipe } from '@/features/recipes/MissingRecipe';
import { useCollection, useHousehold, useHouseholdDirectory, useHouseholds } from '@/sync/hooks';
import { useParams } from '@/ui/navigation';
import { openDraft, openRecipe, type Opened } from './opened';
import { RecipeEditor } from './RecipeEditor';

export function NewRecipeScreen() {
  const [opened] = useState(openRecipe);
  return <RecipeEditor opened={opened} />;
}

function Opening({ id, onOpened }: { id: string; onOpened(opened: Opened): void }) {
  const { rows, loaded } = useCollection('recipes');
  const { drafts, isLoaded } = useDrafts();
  const draft = drafts.find((other) => other.id === id) ?? drafts.find((other) => other.recipeId === id);
  const recipeId = draft ? draft.recipeId : id;
  const recipe = rows.find((row) => isRecipeId(row, recipeId));
  const jpeg = useWaitingPhoto(recipe?.id ?? recipeId ?? id)?.jpeg;
  const { switchTo } = useHouseholdDirectory();
  const active = useHousehold();
  // The draft of a household that the user has lost is saved to the active one.
  const home = useHouseholds()?.find((household) => household.id === draft?.householdId) ?? active;
  const canOpen = isLoaded && home.id === active.id && (recipe || (draft && (loaded || !recipeId)));

  useLayoutEffect(() => {
    if (home.id !== active.id) switchTo(home.id);
    else if (canOpen) onOpened(draft ? openDraft(draft, recipe, jpeg) : openRecipe(recipe, jpeg));
  });
  return canOpen ? null : <MissingRecipe recipeId={id} loaded={loaded && isLoaded} />;
}

/** Takes the id of a draft or of a recipe. A draft opens where its author left off, in its own household. */
export function EditRecipeScreen() {
  const { recipeId } = useParams<'EditRecipe'>();
  const [opened, setOpened] = useState<Opened>();
  return opened ? <RecipeEditor opened={opened} /> : <Opening id={recipeId} onOpened={setOpened} />;
}
