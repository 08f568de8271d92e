import { changeRecipe, type Recipe } from '@shared-recipe-shopping/core';
import type { Db } from '../../platform/database/database';
import { updateRecipe } from '../recipes/queries';
import type { LockedHousehold } from '../../sync/write';
import type { Photo } from '../../platform/database/tables/photos';

export const photoOfRecipe = (db: Db, recipeId: string) =>
  db.selectFrom('recipePhotos').where('recipeId', '=', recipeId);

export async function deletePhoto(db: Db, recipeId: string) {
  await db.deleteFrom('recipePhotos').where('recipeId', '=', recipeId).execute();
}

/** Replaces the recipe's photo. Returns the recipe as stored. */
export async function setPhoto(locked: LockedHousehold, recipe: Recipe, photo: Photo) {
  await deletePhoto(locked.db, recipe.id);
  await locked.db
    .insertInto('recipePhotos')
    .values({ ...photo, recipeId: recipe.id })
    .execute();
  const photoUrl = `/api/recipes/${recipe.id}/photo/${photo.digest}`;
  const changed = changeRecipe(recipe, { photoUrl }, locked.stamp);
  await updateRecipe(locked, changed);
  return changed;
}
