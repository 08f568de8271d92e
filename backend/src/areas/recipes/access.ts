import { idField, RECIPE_GONE } from '@shared-recipe-shopping/core';
import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/errors';
import { findEarlierWrite } from '../../sync/stored-writes';
import { findByAnyId, findByOtherId } from './other-ids';
import { findHouseholdIdForMember } from './queries';

export const RECIPE = '/recipes/:recipeId';
export const recipeParams = z.object({ recipeId: idField });

const recipeGone = () => notFound(RECIPE_GONE);

/** For routes under /recipes/:recipeId. Another household's recipe is as missing as a deleted one. */
export const forMembersOfRecipe = ({ database: { db } }: Context): FastifyContextConfig => ({
  async householdOf(request) {
    const recipeId = recipeParams.safeParse(request.params).data?.recipeId;
    const householdId =
      (recipeId && (await findHouseholdIdForMember(db, recipeId, request.session.userId))) ??
      (recipeId && (await findByOtherId(db, request.session.userId, recipeId))?.householdId) ??
      // A repeated write gets its first outcome, even when the recipe has gone since.
      (await findEarlierWrite(db, request))?.householdId;
    if (!householdId) throw recipeGone();
    return householdId;
  },
});

export async function requireRecipe(db: Db, request: FastifyRequest & { params: { recipeId: string } }) {
  const asker = { userId: request.session.userId, householdId: request.household.id };
  const recipe = await findByAnyId(db, asker, request.params.recipeId);
  if (!recipe) throw recipeGone();
  return recipe;
}
