import {
  changeRecipe,
  createRecipe,
  type Recipe,
  type RecipeContent,
  type WriteStamp,
} from '@shared-recipe-shopping/core';
import type { WriteKinds } from './kind';

/** `content` is the whole recipe as it was saved, so that a refused write can be opened as a draft. */
export type RecipeWrite = { recipeId: string } & (
  | { type: 'createRecipe'; content: RecipeContent }
  | { type: 'changeRecipe'; content: RecipeContent; changes: Partial<RecipeContent> }
  | { type: 'saveRetailerRecipe'; content: RecipeContent; externalId: string }
  | { type: 'removeRecipePhoto'; title: string }
  | { type: 'deleteRecipe'; title: string }
);

const changed = (
  rows: Recipe[],
  id: string,
  changes: Parameters<typeof changeRecipe>[1],
  stamp: WriteStamp,
) => ({
  upserted: rows.filter((recipe) => recipe.id === id).map((recipe) => changeRecipe(recipe, changes, stamp)),
});

export const recipeWrites: WriteKinds<RecipeWrite> = {
  createRecipe: {
    request: ({ recipeId: id, content }, path) => ({
      method: 'POST',
      url: `${path}/recipes`,
      data: { id, ...content },
    }),
    describe: ({ content }) => `The recipe ${content.title}`,
    apply: {
      recipes: (rows, { recipeId: id, content }, stamp) => ({
        upserted: [createRecipe({ id, ...content }, rows.length, stamp)],
      }),
    },
  },
  changeRecipe: {
    request: ({ recipeId, changes }) => ({ method: 'PATCH', url: `/recipes/${recipeId}`, data: changes }),
    describe: ({ content }) => `Your change to ${content.title}`,
    apply: { recipes: (rows, { recipeId, changes }, stamp) => changed(rows, recipeId, changes, stamp) },
  },
  saveRetailerRecipe: {
    request: ({ recipeId: id, externalId }, path) => ({
      method: 'POST',
      url: `${path}/recipes/from-retailer`,
      data: { id, externalId },
    }),
    describe: ({ content }) => `The recipe ${content.title}`,
    apply: {
      recipes: (rows, { recipeId: id, externalId, content }, stamp) =>
        rows.some((recipe) => recipe.externalId === externalId)
          ? {}
          : {
              upserted: [
                createRecipe({ ...content, id, externalId, origin: 'retailer' }, rows.length, stamp),
              ],
            },
    },
  },
  removeRecipePhoto: {
    request: ({ recipeId }) => ({ method: 'DELETE', url: `/recipes/${recipeId}/photo` }),
    describe: ({ title }) => `Removing the photo of ${title}`,
    apply: { recipes: (rows, { recipeId }, stamp) => changed(rows, recipeId, { photoUrl: null }, stamp) },
    isDelete: () => true,
  },
  deleteRecipe: {
    request: ({ recipeId }) => ({ method: 'DELETE', url: `/recipes/${recipeId}` }),
    describe: ({ title }) => `Deleting ${title}`,
    apply: { recipes: (_rows, { recipeId }) => ({ removed: [recipeId] }) },
    isDelete: () => true,
  },
};
