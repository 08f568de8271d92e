import {
  changeRecipe,
  newRecipeSchema,
  recipeChangesSchema,
  recipeSchema,
} from '@shared-recipe-shopping/core';
import type { Context } from '../../platform/context';
import { householdParams } from '../../platform/access/household-params';
import { noContent, type Api } from '../../platform/http/api';
import { collectionRoute } from '../../sync/collection-route';
import { writeToHousehold } from '../../sync/write';
import { forMembersOfRecipe, RECIPE, recipeParams as params, requireRecipe } from './access';
import { deleteRecipe, listRecipesAsJson, updateRecipe } from './queries';
import { addRecipe, outcomeOf } from './writes';

const response = { 200: recipeSchema };

export function recipeRoutes(api: Api, context: Context) {
  const config = forMembersOfRecipe(context);

  collectionRoute(api, context, {
    name: 'recipes',
    summary: 'Read the recipes',
    rowSchema: recipeSchema,
    load: listRecipesAsJson,
  });

  api.post(
    '/households/:householdId/recipes',
    { schema: { summary: 'Create a recipe', params: householdParams, body: newRecipeSchema, response } },
    (request, reply) =>
      writeToHousehold(context, request, reply, async (write) =>
        outcomeOf(await addRecipe(write, request.body)),
      ),
  );

  api.get(RECIPE, { config, schema: { summary: 'Read a recipe', params, response } }, (request) =>
    requireRecipe(context.database.db, request),
  );

  api.patch(
    RECIPE,
    { config, schema: { summary: 'Change a recipe', params, body: recipeChangesSchema, response } },
    (request, reply) =>
      writeToHousehold(context, request, reply, async ({ db, stamp }) =>
        outcomeOf(
          await updateRecipe(db, changeRecipe(await requireRecipe(db, request), request.body, stamp)),
        ),
      ),
  );

  api.delete(
    RECIPE,
    { config, schema: { summary: 'Delete a recipe', params, response: noContent } },
    (request, reply) =>
      writeToHousehold(context, request, reply, async ({ db }) => {
        const recipe = await requireRecipe(db, request);
        await deleteRecipe(db, recipe);
        return { changes: { recipes: { removed: [recipe.id] } } };
      }),
  );
}
