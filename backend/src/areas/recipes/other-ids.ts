import { isRecipeId, type Recipe, type WriteStamp } from '@shared-recipe-shopping/core';
import type { Db } from '../../platform/database/database';
import { findRecipe } from './queries';

/** The retailer recipe in one of the user's households that also goes by this id. */
export async function findByOtherId(db: Db, userId: string, id: string) {
  const rows = await db
    .selectFrom('recipes')
    .innerJoin('memberships', 'memberships.householdId', 'recipes.householdId')
    .select('recipes.json')
    .where('memberships.userId', '=', userId)
    // A range, so that the index leads straight to the few retailer recipes.
    .where('recipes.externalId', '>=', '')
    .where('recipes.json', 'like', '%"otherIds"%')
    .execute();
  return rows.map(({ json }) => JSON.parse(json) as Recipe).find((recipe) => isRecipeId(recipe, id));
}

export async function findByAnyId(db: Db, { userId, householdId }: Omit<WriteStamp, 'at'>, id: string) {
  const recipe = (await findRecipe(db, householdId, 'id', id)) ?? (await findByOtherId(db, userId, id));
  return recipe?.householdId === householdId ? recipe : undefined;
}
