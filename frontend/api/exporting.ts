import {
  addedFromFileSchema,
  MINUTE,
  savedListSchema,
  type RecipeFromFile,
  type SavedList,
} from '@shared-recipe-shopping/core';
import { defineCall } from './call';

/** From the server's root. The device downloads it itself, since a zip is too large for a call. */
export const exportPath = (householdId: string) => `/api/households/${householdId}/export`;

export const importCalls = {
  addRecipe: (householdId: string, recipe: RecipeFromFile) =>
    defineCall({
      method: 'POST',
      url: `/households/${householdId}/recipes/from-file`,
      data: recipe,
      timeout: 2 * MINUTE,
      reply: addedFromFileSchema,
    }),
  addSavedList: (householdId: string, list: Pick<SavedList, 'id' | 'name' | 'items'>) =>
    defineCall({
      method: 'POST',
      url: `/households/${householdId}/saved-lists`,
      data: list,
      reply: savedListSchema,
    }),
};
