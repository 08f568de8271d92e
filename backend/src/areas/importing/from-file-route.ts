import {
  addedFromFileSchema,
  comparableRecipe,
  LIMITS,
  recipeFromFileSchema,
  savedRecipe,
  type RecipeFromFile,
} from '@shared-recipe-shopping/core';
import { createHash } from 'node:crypto';
import { householdParams } from '../../platform/access/household-params';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { writeToHousehold } from '../../sync/write';
import { preparePhoto } from '../photos/prepare';
import { setPhoto } from '../photos/queries';
import { findRecipe } from '../recipes/queries';
import { addRecipe } from '../recipes/writes';

/** The id follows from the recipe, so a second try finds the first copy, even once that has been edited. */
const idOfCopy = (householdId: string, recipe: RecipeFromFile) =>
  createHash('sha256')
    .update(JSON.stringify([householdId, recipe.exportedId ?? comparableRecipe(recipe)]))
    .digest('hex')
    .slice(0, 32);

export function fromFileRoute(api: Api, context: Context) {
  api.post(
    '/households/:householdId/recipes/from-file',
    {
      bodyLimit: LIMITS.recipeFromFileBytes,
      schema: {
        summary: 'Add a recipe from a file with its photo, unless the household has it',
        params: householdParams,
        body: recipeFromFileSchema,
        response: { 200: addedFromFileSchema },
      },
    },
    async (request, reply) => {
      const { body, household } = request;
      const id = idOfCopy(household.id, body);
      const photo =
        body.photo && (await preparePhoto(Buffer.from(body.photo, 'base64'), household.id, { keep: true }));
      return writeToHousehold(context, request, reply, async (locked) => {
        for (const heldId of [id, body.exportedId])
          if (heldId && (await findRecipe(locked.db, household.id, 'id', heldId)))
            return { changes: { recipes: {} }, reply: { id: heldId, added: false } };
        const recipe = await addRecipe(locked, { ...body, id, origin: 'imported' });
        const { changes } = savedRecipe(photo ? await setPhoto(locked, recipe, photo) : recipe);
        return { changes, reply: { id, added: true } };
      });
    },
  );
}
