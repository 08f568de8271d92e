import { idField, RECIPE_GONE } from '@shared-recipe-shopping/core';
import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/errors';
import { findEarlierWrite } from '../../sync/stored-writes';
import { findHouseholdIdForMember, findRecipe } from './queries';

export const RECIPE = '/recipes/:recipeId';
export const recipeParams = z.object({ recipeId: idField });

const recipeGone = () => notFound(RECIPE_GONE);

/** For routes under /recipes/:recipeId. Another household's recipe is as missing as a deleted one. */
export const forMembersOfRecipe = ({ database: { db } }: Context): FastifyContextConfig => ({
  async householdOf(request) {
    const recipeId = recipeParams.safeParse(request.params).data?.recipeId;
    const householdId =
      (recipeId && (await findHouseholdIdForMember(db, recipeId, request.session.userId))) ??
      // A repeated write gets its first outcome, even when the recipe has gone since.
      (await findEarlierWrite(db, request))?.householdId;
    if (!householdId) throw recipeGone();
    return householdId;
  },
});

export async function requireRecipe(db: Db, request: FastifyRequest & { params: { recipeId: string } }) {
  const recipe = await findRecipe(db, request.household.id, 'id', request.params.recipeId);
  if (!recipe) throw recipeGone();
  return recipe;
}
