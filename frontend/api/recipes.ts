import {
  importedRecipesSchema,
  MINUTE,
  recipeSchema,
  retailerRecipeSchema,
  shareCodeSchema,
  sharePreviewSchema,
} from '@shared-recipe-shopping/core';
import { z } from 'zod';
import { defineCall, withKey } from './call';

const UPLOAD_TIME = 2 * MINUTE;

export const recipeCalls = {
  listRetailerRecipes: () =>
    defineCall({ url: '/retailer/recipes', reply: z.object({ recipes: z.array(retailerRecipeSchema) }) }),
  uploadPhoto: (
    recipeId: string,
    form: FormData,
    { replaces, key, signal }: { replaces: string; key: string; signal: AbortSignal },
  ) =>
    defineCall({
      method: 'POST',
      url: `/recipes/${recipeId}/photo`,
      params: { replaces },
      headers: { 'content-type': 'multipart/form-data', ...withKey(key) },
      data: form,
      timeout: UPLOAD_TIME,
      signal,
      reply: recipeSchema.optional(),
    }),
  readPage: (url: string) =>
    defineCall({
      method: 'POST',
      url: '/recipe-drafts',
      data: { url },
      timeout: MINUTE,
      reply: importedRecipesSchema,
    }),
  readFile: (form: FormData) =>
    defineCall({
      method: 'POST',
      url: '/recipe-drafts',
      headers: { 'content-type': 'multipart/form-data' },
      data: form,
      timeout: UPLOAD_TIME,
      reply: importedRecipesSchema,
    }),
  share: (recipeId: string) =>
    defineCall({ method: 'POST', url: `/recipes/${recipeId}/share`, reply: shareCodeSchema }),
  previewShare: (code: string) => defineCall({ url: `/share/${code}`, reply: sharePreviewSchema }),
  importShare: (code: string, body: { householdId: string; anotherCopy: boolean }, key: string) =>
    defineCall({
      method: 'POST',
      url: `/share/${code}/import`,
      data: body,
      headers: withKey(key),
      reply: recipeSchema,
    }),
};
