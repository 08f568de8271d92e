import { z } from 'zod';
import { idField } from '../api/fields';
import {
  newRecipeSchema,
  recipeChangesSchema,
  recipeSchema,
  type Recipe,
  type RecipeContent,
} from '../api/recipes';
import { withKnownSpellings } from '../recipes/labels';
import { changeRecipe, createRecipe } from '../recipes/recipe';
import { defineWrite, refuseAsGone, type HeldRows } from './kind';

export const RECIPE_GONE = 'That recipe has been deleted';

const RECIPES = '/households/:householdId/recipes';
const RECIPE = '/recipes/:recipeId';
const reply = recipeSchema;
const collections = ['recipes' as const];

/** The shape of a recipe without its rules, which a draft may break. */
const storedContentSchema = z.object({
  title: z.string(),
  servings: z.number(),
  ingredients: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      quantity: z.number().nullable(),
      quantityMax: z.number().optional(),
      unit: z.string().nullable(),
    }),
  ),
  steps: z.array(
    z.object({ id: z.string(), text: z.string(), minutes: z.number().nullable(), order: z.number() }),
  ),
  labels: z.array(z.string()),
});

/** `content` is the whole recipe as it was saved, so that a refused write can be opened as a draft. */
const withContent = z.object({ recipeId: idField, content: storedContentSchema });
const withTitle = z.object({ recipeId: idField, title: z.string() });

const recipeIn = ({ recipes }: HeldRows, { recipeId }: { recipeId: string }) =>
  recipes.find(({ id }) => id === recipeId);

const labelsOfOthers = ({ recipes }: HeldRows, { recipeId }: { recipeId: string }) =>
  recipes.flatMap(({ id, labels }) => (id === recipeId ? [] : labels));

const requireRecipe = (recipe: Recipe | undefined) => recipe ?? refuseAsGone(RECIPE_GONE);

/** Answers with the recipe, its labels as the household spells them, and pushes it to the other members. */
export function savedRecipe(written: Recipe, knownLabels: string[] = []) {
  const recipe = { ...written, labels: withKnownSpellings(written.labels, knownLabels) };
  return { changes: { recipes: { upserted: [recipe] } }, reply: recipe };
}

export const recipeWrites = {
  createRecipe: defineWrite({
    queued: withContent,
    route: { method: 'POST', path: RECIPES, summary: 'Create a recipe', body: newRecipeSchema, reply },
    request: ({ recipeId, content }) => ({ body: { id: recipeId, ...content } }),
    describe: ({ content }) => `The recipe ${content.title}`,
    collections,
    needs: (rows, write) => ({ count: rows.recipes.length, knownLabels: labelsOfOthers(rows, write) }),
    effect: ({ count, knownLabels }, { body }, stamp) =>
      savedRecipe(createRecipe(body, count, stamp), knownLabels),
  }),

  changeRecipe: defineWrite({
    queued: withContent.extend({ changes: storedContentSchema.partial() }),
    route: { method: 'PATCH', path: RECIPE, summary: 'Change a recipe', body: recipeChangesSchema, reply },
    request: ({ changes }) => ({ body: changes }),
    describe: ({ content }) => `Your change to ${content.title}`,
    collections,
    needs: (rows, write) => ({ recipe: recipeIn(rows, write), knownLabels: labelsOfOthers(rows, write) }),
    effect: ({ recipe, knownLabels }, { body }, stamp) =>
      savedRecipe(changeRecipe(requireRecipe(recipe), body, stamp), knownLabels),
  }),

  saveRetailerRecipe: defineWrite({
    queued: withContent.extend({ externalId: idField }),
    route: {
      method: 'POST',
      path: `${RECIPES}/from-retailer`,
      summary: 'Save a retailer recipe to a household, unless it has a copy',
      body: z.object({ id: idField, externalId: idField }),
      reply,
    },
    request: ({ recipeId, externalId }) => ({ body: { id: recipeId, externalId } }),
    describe: ({ content }) => `The recipe ${content.title}`,
    collections,
    needs: (rows, write) => ({
      copy: rows.recipes.find(({ externalId }) => externalId === write.externalId),
      original: write.content as RecipeContent | undefined,
      count: rows.recipes.length,
      knownLabels: labelsOfOthers(rows, write),
    }),
    effect({ copy, original, count, knownLabels }, { body }, stamp) {
      if (copy) return { changes: { recipes: {} }, reply: copy };
      if (!original) refuseAsGone('The retailer has no such recipe');
      return savedRecipe(
        createRecipe({ ...original, ...body, origin: 'retailer' }, count, stamp),
        knownLabels,
      );
    },
  }),

  removeRecipePhoto: defineWrite({
    queued: withTitle,
    route: { method: 'DELETE', path: `${RECIPE}/photo`, summary: "Remove a recipe's photo", reply },
    request: () => ({}),
    describe: ({ title }) => `Removing the photo of ${title}`,
    isDelete: true,
    collections,
    needs: recipeIn,
    effect: (recipe, _request, stamp) =>
      savedRecipe(changeRecipe(requireRecipe(recipe), { photoUrl: null }, stamp)),
  }),

  deleteRecipe: defineWrite({
    queued: withTitle,
    route: { method: 'DELETE', path: RECIPE, summary: 'Delete a recipe' },
    request: () => ({}),
    describe: ({ title }) => `Deleting ${title}`,
    isDelete: true,
    collections,
    needs: recipeIn,
    effect: (recipe) => ({ changes: { recipes: { removed: [requireRecipe(recipe).id] } } }),
  }),
};
