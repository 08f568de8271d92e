import {
  contentOf,
  DAY,
  SHARE_CODE_DAYS,
  SHARE_CODE_LENGTH,
  type Recipe,
} from '@shared-recipe-shopping/core';
import type { Db } from '../../platform/database/database';
import { randomCode } from '../../platform/http/typed-codes';
import { photoOfRecipe } from '../photos/queries';
import type { SharingTables } from '../../platform/database/tables/sharing';

export type Share = SharingTables['shareCodes'];

async function insertWithFreeCode(db: Db, share: Omit<Share, 'code'>): Promise<string> {
  const row = await db
    .insertInto('shareCodes')
    .values({ ...share, code: randomCode(SHARE_CODE_LENGTH) })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returning('code')
    .executeTakeFirst();
  return row?.code ?? insertWithFreeCode(db, share);
}

/** Copies the recipe and its photo, so that the code is untouched by what later happens to either. */
export async function createShare(db: Db, recipe: Recipe, createdBy: string, createdAt: number) {
  const expiresAt = createdAt + SHARE_CODE_DAYS * DAY;
  const photo = await photoOfRecipe(db, recipe.id).select(['digest', 'thumbnail', 'full']).executeTakeFirst();
  if (photo) {
    await db
      .insertInto('sharedPhotos')
      .values({ ...photo, createdBy, expiresAt })
      .onConflict((conflict) => conflict.columns(['createdBy', 'digest']).doUpdateSet({ expiresAt }))
      .execute();
  }
  const code = await insertWithFreeCode(db, {
    createdBy,
    createdAt,
    expiresAt,
    photoDigest: photo?.digest ?? null,
    recipeSnapshot: JSON.stringify(contentOf(recipe)),
  });
  return { code, expiresAt };
}

export const findLiveShare = (db: Db, code: string, now: number) =>
  db
    .selectFrom('shareCodes')
    .selectAll()
    .where('code', '=', code)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

export const photoOfShare = (db: Db, { createdBy, photoDigest }: Share) =>
  db
    .selectFrom('sharedPhotos')
    .where('createdBy', '=', createdBy)
    .where('digest', '=', photoDigest ?? '');

export async function deleteExpiredShares(db: Db, now: number) {
  await db.deleteFrom('shareCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('sharedPhotos').where('expiresAt', '<=', now).execute();
}
