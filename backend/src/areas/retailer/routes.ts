import { retailerRecipeSchema } from '@shared-recipe-shopping/core';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { writeRoute } from '../../sync/write-route';
import { findRecipe, updateRecipe } from '../recipes/queries';
import { needsOfNewRecipe, saveNewRecipe } from '../recipes/writes';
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

  writeRoute(api, context, 'saveRetailerRecipe', {
    async load(locked, { body: { id, externalId } }) {
      const original = CATALOGUE.find((recipe) => recipe.externalId === externalId);
      return {
        copy: await findRecipe(locked.db, locked.household.id, 'externalId', externalId),
        original,
        ...(await needsOfNewRecipe(locked, { id, labels: original?.labels ?? [] })),
      };
    },
    async save(locked, effect) {
      for (const recipe of effect.changes.recipes.upserted ?? [])
        await (recipe.otherIds ? updateRecipe(locked, recipe) : saveNewRecipe(locked, effect));
    },
  });
}
