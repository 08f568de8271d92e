import {
  contentOf,
  DAY,
  LIMITS,
  RuleViolation,
  SHARE_CODE_DAYS,
  SHARE_CODE_LENGTH,
  type Recipe,
  type RecipeContent,
} from '@shared-recipe-shopping/core';
import type { Db } from '../../platform/database/database';
import type { SharingTables } from '../../platform/database/tables/sharing';
import { digestOf } from '../../platform/digest';
import { randomCode } from '../../platform/http/typed-codes';
import { findPhotoOfRecipe } from '../photos/queries';

type Share = SharingTables['shareCodes'];

async function insertWithFreeCode(db: Db, share: Omit<Share, 'code'>): Promise<string> {
  const row = await db
    .insertInto('shareCodes')
    .values({ ...share, code: randomCode(SHARE_CODE_LENGTH) })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returning('code')
    .executeTakeFirst();
  return row?.code ?? insertWithFreeCode(db, share);
}

async function requireRoomForCode(db: Db, createdBy: string, now: number) {
  const { count } = await db
    .selectFrom('shareCodes')
    .select(db.fn.countAll<number>().as('count'))
    .where('createdBy', '=', createdBy)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.shareCodesPerUser) {
    throw new RuleViolation(
      `You can have at most ${LIMITS.shareCodesPerUser} share codes at a time. Each lasts ${SHARE_CODE_DAYS} days`,
    );
  }
}

/** Keeps the recipe and its photo as they are, whatever later happens to either. Lock the user and the household. */
export async function createShare(db: Db, recipe: Recipe, createdBy: string, createdAt: number) {
  await requireRoomForCode(db, createdBy, createdAt);
  const expiresAt = createdAt + SHARE_CODE_DAYS * DAY;
  const json = JSON.stringify(contentOf(recipe));
  const recipeDigest = digestOf(json);
  await db
    .insertInto('sharedRecipes')
    .values({ createdBy, digest: recipeDigest, expiresAt, json })
    .onConflict((conflict) =>
      conflict
        .columns(['createdBy', 'digest'])
        .doUpdateSet({ expiresAt })
        .where('sharedRecipes.expiresAt', '<', expiresAt),
    )
    .execute();
  const photoDigest = (await findPhotoOfRecipe(db, recipe.id))?.digest ?? null;
  const code = await insertWithFreeCode(db, { createdBy, createdAt, expiresAt, photoDigest, recipeDigest });
  return { code, expiresAt };
}

export async function findLiveShare(db: Db, code: string, now: number) {
  const share = await db
    .selectFrom('shareCodes')
    .innerJoin('sharedRecipes', (join) =>
      join.onRef('sharedRecipes.createdBy', '=', 'shareCodes.createdBy').onRef('digest', '=', 'recipeDigest'),
    )
    .select(['code', 'shareCodes.expiresAt', 'photoDigest', 'json'])
    .where('code', '=', code)
    .where('shareCodes.expiresAt', '>', now)
    .executeTakeFirst();
  return share && { ...share, content: JSON.parse(share.json) as RecipeContent };
}

export async function deleteExpiredShares(db: Db, now: number) {
  await db.deleteFrom('shareCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('sharedRecipes').where('expiresAt', '<=', now).execute();
}
