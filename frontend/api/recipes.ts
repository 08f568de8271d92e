import {
  MINUTE,
  type ImportedRecipe,
  type Recipe,
  type RetailerRecipe,
  type ShareCode,
  type SharePreview,
} from '@shared-recipe-shopping/core';
import { withKey, type Call } from './call';

const UPLOAD_TIME = 2 * MINUTE;

export const recipeCalls = {
  listRetailerRecipes: (): Call<{ recipes: RetailerRecipe[] }> => ({ url: '/retailer/recipes' }),
  uploadPhoto: (
    recipeId: string,
    form: FormData,
    { replaces, key, signal }: { replaces: string; key: string; signal: AbortSignal },
  ): Call<Recipe | undefined> => ({
    method: 'POST',
    url: `/recipes/${recipeId}/photo`,
    params: { replaces },
    headers: { 'content-type': 'multipart/form-data', ...withKey(key) },
    data: form,
    timeout: UPLOAD_TIME,
    signal,
  }),
  readPage: (url: string): Call<{ recipes: ImportedRecipe[] }> => ({
    method: 'POST',
    url: '/recipe-drafts',
    data: { url },
    timeout: MINUTE,
  }),
  readFile: (form: FormData): Call<{ recipes: ImportedRecipe[] }> => ({
    method: 'POST',
    url: '/recipe-drafts',
    headers: { 'content-type': 'multipart/form-data' },
    data: form,
    timeout: UPLOAD_TIME,
  }),
  share: (recipeId: string): Call<ShareCode> => ({ method: 'POST', url: `/recipes/${recipeId}/share` }),
  previewShare: (code: string): Call<SharePreview> => ({ url: `/share/${code}` }),
  importShare: (
    code: string,
    body: { householdId: string; anotherCopy: boolean },
    key: string,
  ): Call<Recipe> => ({
    method: 'POST',
    url: `/share/${code}/import`,
    data: body,
    headers: withKey(key),
  }),
};
