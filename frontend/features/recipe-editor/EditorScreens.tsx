import { useState } from 'react';
import { useStore } from 'zustand';
import { useWaitingPhoto } from '@/features/photos/use-photo-uploads';
import { MissingRecipe } from '@/features/recipes/MissingRecipe';
import { useCollection, useSignedIn } from '@/sync/hooks';
import { useParams } from '@/ui/navigation';
import { draftContent, isDraft } from './drafts';
import { EMPTY_RECIPE } from './recipe-form';
import { RecipeEditor } from './RecipeEditor';
import type { Opened } from './use-recipe-saving';

const NOTHING: Opened = { drafts: [], content: EMPTY_RECIPE, photo: {} };

export function NewRecipeScreen() {
  return <RecipeEditor opened={NOTHING} />;
}

/** Opens a recipe, or the draft that is left of one that the server refused. */
export function EditRecipeScreen() {
  const { recipeId } = useParams<'EditRecipe'>();
  const { rows, loaded } = useCollection('recipes');
  const refused = useStore(useSignedIn().sync.queue.state, (queue) => queue.refused);
  const jpeg = useWaitingPhoto(recipeId)?.jpeg;
  const [opened, setOpened] = useState<Opened>();
  if (opened) return <RecipeEditor opened={opened} />;

  const original = rows.find(({ id }) => id === recipeId);
  const drafts = refused.filter(isDraft).filter(({ write }) => write.recipeId === recipeId);
  const content = draftContent(drafts, original);
  if (content && (original || loaded))
    setOpened({ recipeId, original, drafts, content, photo: { url: original?.photoUrl, jpeg } });
  return <MissingRecipe loaded={loaded} />;
}
