import { contentOf, type Recipe, type RecipeContent } from '@shared-recipe-shopping/core';
import { newId } from '@/device/ids';
import type { PhotoChoice } from '@/features/photos/PhotoField';
import { usePhotoUploads } from '@/features/photos/use-photo-uploads';
import { changedFields } from '@/sync/changed-fields';
import { useHousehold, useSignedIn, useSubmit } from '@/sync/hooks';
import type { DraftWrite } from './drafts';

/** What the editor was opened on. Later changes by other members do not move it. */
export interface Opened {
  recipeId?: string;
  original?: Recipe;
  drafts: DraftWrite[];
  content: RecipeContent;
  photo: PhotoChoice;
}

export const wasEdited = (before: Recipe, now: Recipe) =>
  Object.keys(changedFields(contentOf(before), contentOf(now))).length > 0;

/** `current` is the recipe as it is now. Where there is none, saving makes a new one. */
export function useRecipeSaving(opened: Opened, current: Recipe | undefined) {
  const { queue } = useSignedIn().sync;
  const householdId = useHousehold().id;
  const submit = useSubmit();
  const uploads = usePhotoUploads();

  function savePhoto(recipeId: string, title: string, photo: PhotoChoice) {
    if (current && photo === opened.photo) return;
    if (opened.recipeId) uploads.discard(opened.recipeId);
    if (photo.jpeg) uploads.add({ householdId, recipeId, jpeg: photo.jpeg });
    else if (current) submit({ type: 'removeRecipePhoto', recipeId, title });
  }

  function saveContent(recipeId: string, content: RecipeContent) {
    if (!current) return submit({ type: 'createRecipe', recipeId, content });
    const changes = changedFields(contentOf(opened.original ?? current), content);
    // Amounts mean nothing without the servings that they were written for, which someone else may change.
    if (changes.ingredients) changes.servings = content.servings;
    if (Object.keys(changes).length > 0) return submit({ type: 'changeRecipe', recipeId, content, changes });
  }

  function discardDraft() {
    if (opened.recipeId && !current) uploads.discard(opened.recipeId);
    queue.remove(opened.drafts);
  }

  return {
    discardDraft,

    /** With a refusal nothing was saved. */
    save(content: RecipeContent, photo: PhotoChoice) {
      const recipeId = current?.id ?? newId();
      const refusal = saveContent(recipeId, content);
      if (!refusal) {
        savePhoto(recipeId, content.title, photo);
        queue.remove(opened.drafts);
      }
      return { recipeId, refusal };
    },

    remove({ id: recipeId, title }: Recipe) {
      uploads.discard(recipeId);
      queue.remove(opened.drafts);
      submit({ type: 'deleteRecipe', recipeId, title });
    },
  };
}
