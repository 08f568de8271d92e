import {
  MINUTE,
  type Recipe,
  type RetailerRecipe,
  type ShareCode,
  type SharePreview,
} from '@shared-recipe-shopping/core';
import { withKey, type Call } from './call';

const UPLOAD_TIME = 2 * MINUTE;

export const recipeCalls = {
  listRetailerRecipes: (): Call<{ recipes: RetailerRecipe[] }> => ({ url: '/retailer/recipes' }),
  uploadPhoto: (recipeId: string, form: FormData, signal: AbortSignal): Call<Recipe> => ({
    method: 'POST',
    url: `/recipes/${recipeId}/photo`,
    headers: { 'content-type': 'multipart/form-data' },
    data: form,
    timeout: UPLOAD_TIME,
    signal,
  }),
  share: (recipeId: string): Call<ShareCode> => ({ method: 'POST', url: `/recipes/${recipeId}/share` }),
  previewShare: (code: string): Call<SharePreview> => ({ url: `/share/${code}` }),
  importShare: (code: string, householdId: string, key: string): Call<Recipe> => ({
    method: 'POST',
    url: `/share/${code}/import`,
    data: { householdId },
    headers: withKey(key),
  }),
};
