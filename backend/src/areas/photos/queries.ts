import { changeRecipe, type PhotoSize, type Recipe } from '@shared-recipe-shopping/core';
import type { Db } from '../../platform/database/database';
import type { Photo } from '../../platform/database/tables/photos';
import type { LockedHousehold } from '../../sync/write';
import { updateRecipe } from '../recipes/queries';
import { requireRoom } from '../recipes/room';

export const findPhotoOfRecipe = (db: Db, recipeId: string) =>
  db
    .selectFrom('recipePhotos')
    .select(['digest', 'bytes'])
    .where('recipeId', '=', recipeId)
    .executeTakeFirst();

export async function readJpeg(db: Db, digest: string, size: PhotoSize) {
  const row = await db
    .selectFrom('photos')
    .select(`${size} as jpeg` as const)
    .where('digest', '=', digest)
    .executeTakeFirst();
  return row?.jpeg;
}

/** The picture itself goes with its last use. */
export async function deletePhoto(db: Db, recipeId: string) {
  await db.deleteFrom('recipePhotos').where('recipeId', '=', recipeId).execute();
}

/** Keeps a stored picture from going until the transaction ends. */
const holdPicture = (db: Db, digest: string) =>
  db.selectFrom('photos').select('bytes').where('digest', '=', digest).forNoKeyUpdate().executeTakeFirst();

async function usePicture(locked: LockedHousehold, recipe: Recipe, digest: string, bytes: number) {
  const { db, household, stamp } = locked;
  const old = await findPhotoOfRecipe(db, recipe.id);
  if (old?.digest !== digest) {
    await requireRoom(locked, 'recipePhotos', { bytes, replaces: old?.bytes });
    if (old) await deletePhoto(db, recipe.id);
    await db
      .insertInto('recipePhotos')
      .values({ recipeId: recipe.id, householdId: household.id, digest, bytes })
      .execute();
  }
  const changed = changeRecipe(recipe, { photoUrl: `/api/recipes/${recipe.id}/photo/${digest}` }, stamp);
  await updateRecipe(locked, changed);
  return changed;
}

/** Replaces the recipe's photo. Returns the recipe as stored. */
export async function setPhoto(locked: LockedHousehold, recipe: Recipe, photo: Photo) {
  const bytes = photo.full.length + photo.thumbnail.length;
  if (!(await holdPicture(locked.db, photo.digest))) {
    await locked.db
      .insertInto('photos')
      .values({ ...photo, bytes })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return usePicture(locked, recipe, photo.digest, bytes);
}

/** The same with a picture that is stored already. If that has just gone, the recipe stays as it is. */
export async function setStoredPhoto(locked: LockedHousehold, recipe: Recipe, digest: string) {
  const picture = await holdPicture(locked.db, digest);
  return picture ? usePicture(locked, recipe, digest, picture.bytes) : recipe;
}
