import { changeRecipe, type Recipe } from '@shared-recipe-shopping/core';
import type { Db } from '../../platform/database/database';
import { updateRecipe } from '../recipes/queries';
import type { Write } from '../../sync/write';
import type { Photo } from '../../platform/database/tables/photos';

export const photoOfRecipe = (db: Db, recipeId: string) =>
  db.selectFrom('recipePhotos').where('recipeId', '=', recipeId);

/** Replaces the recipe's photo, or with null removes it. Returns the recipe as stored. */
export async function setPhoto({ db, stamp }: Write, recipe: Recipe, photo: Photo | null) {
  await db.deleteFrom('recipePhotos').where('recipeId', '=', recipe.id).execute();
  if (photo)
    await db
      .insertInto('recipePhotos')
      .values({ ...photo, recipeId: recipe.id })
      .execute();
  const photoUrl = photo && `/api/recipes/${recipe.id}/photo/${photo.digest}`;
  return updateRecipe(db, changeRecipe(recipe, { photoUrl }, stamp));
}
