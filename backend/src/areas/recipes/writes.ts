import { createRecipe, type NewRecipe, type Recipe } from '@shared-recipe-shopping/core';
import type { Write, WriteOutcome } from '../../sync/write';
import { countRecipes, insertRecipe } from './queries';

export const addRecipe = async ({ db, stamp }: Write, recipe: NewRecipe) =>
  insertRecipe(db, createRecipe(recipe, await countRecipes(db, stamp.householdId), stamp));

/** Answers with the recipe and pushes it to the other members. */
export const outcomeOf = (recipe: Recipe): WriteOutcome => ({
  changes: { recipes: { upserted: [recipe] } },
  reply: recipe,
});
