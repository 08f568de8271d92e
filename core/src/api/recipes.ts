import { z } from 'zod';
import { LIMITS } from '../limits';
import { idField, itemNameField, quantityField, requiredText, timeField, unitField } from './fields';

const SERVINGS_RULE = `Servings must be a whole number from 1 to ${LIMITS.servings}`;

export const ingredientSchema = z
  .object({
    id: idField,
    name: itemNameField,
    quantity: quantityField(LIMITS.typedQuantity).nullable().default(null),
    quantityMax: quantityField(LIMITS.typedQuantity).optional(),
    unit: unitField.default(null),
  })
  .refine(({ quantity, quantityMax }) => quantityMax === undefined || (quantity ?? Infinity) < quantityMax, {
    path: ['quantity'],
    message: 'A range goes from the smaller amount to the larger',
  });
export type Ingredient = z.infer<typeof ingredientSchema>;

export const stepSchema = z.object({
  id: idField,
  text: requiredText('The step', LIMITS.stepTextLength),
  minutes: z.int().positive().nullable().default(null),
  order: z.int().nonnegative(),
});
export type Step = z.infer<typeof stepSchema>;

export const recipeContentSchema = z.object({
  title: requiredText('The title', LIMITS.recipeTitleLength),
  servings: z.int(SERVINGS_RULE).min(1, SERVINGS_RULE).max(LIMITS.servings, SERVINGS_RULE),
  ingredients: z
    .array(ingredientSchema)
    .max(LIMITS.ingredientsPerRecipe, `A recipe can have at most ${LIMITS.ingredientsPerRecipe} ingredients`),
  steps: z
    .array(stepSchema)
    .max(LIMITS.stepsPerRecipe, `A recipe can have at most ${LIMITS.stepsPerRecipe} steps`),
  labels: z
    .array(requiredText('A label', LIMITS.labelLength))
    .max(LIMITS.labelsPerRecipe, `A recipe can have at most ${LIMITS.labelsPerRecipe} labels`),
});
export type RecipeContent = z.infer<typeof recipeContentSchema>;

export const recipeSchema = recipeContentSchema.extend({
  id: z.string(),
  householdId: z.string(),
  photoUrl: z.string().nullable(),
  origin: z.enum(['own', 'imported', 'retailer']),
  externalId: z.string().nullable(),
  createdBy: z.string(),
  updatedAt: timeField,
});
export type Recipe = z.infer<typeof recipeSchema>;
