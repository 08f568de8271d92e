import { idField, recipeSchema, retailerRecipeSchema } from '@shared-recipe-shopping/core';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { householdParams } from '../../platform/access/household-params';
import type { Api } from '../../platform/http/api';
import { notFound } from '../../platform/http/errors';
import { findRecipe } from '../recipes/queries';
import { addRecipe, outcomeOf } from '../recipes/writes';
import { writeToHousehold } from '../../sync/write';
import { CATALOGUE } from './catalogue';

export function retailerRoutes(api: Api, context: Context) {
  api.get(
    '/retailer/recipes',
    {
      config: { access: 'user' },
      schema: {
        summary: "Read the retailer's recipes",
        response: { 200: z.object({ recipes: z.array(retailerRecipeSchema) }) },
      },
    },
    () => ({ recipes: CATALOGUE }),
  );

  api.post(
    '/households/:householdId/recipes/from-retailer',
    {
      schema: {
        summary: 'Save a retailer recipe to a household, unless it has a copy',
        params: householdParams,
        body: z.object({ id: idField, externalId: idField }),
        response: { 200: recipeSchema },
      },
    },
    (request, reply) =>
      writeToHousehold(context, request, reply, async (write) => {
        const { id, externalId } = request.body;
        const copy = await findRecipe(write.db, write.household.id, 'externalId', externalId);
        if (copy) return outcomeOf(copy);
        const original = CATALOGUE.find((recipe) => recipe.externalId === externalId);
        if (!original) throw notFound('The retailer has no such recipe');
        return outcomeOf(await addRecipe(write, { ...original, id }));
      }),
  );
}
