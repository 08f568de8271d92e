import type { RetailerRecipe } from '@shared-recipe-shopping/core';

/** The short form in which the catalogue is written. An `id` never changes: saved copies refer to it. */
export interface WrittenRecipe {
  id: string;
  title: string;
  servings: number;
  labels: string[];
  ingredients: [name: string, quantity?: number, unit?: string][];
  steps: [text: string, minutes?: number][];
}

export const toRetailerRecipe = ({ ingredients, steps, ...recipe }: WrittenRecipe): RetailerRecipe => ({
  ...recipe,
  externalId: recipe.id,
  origin: 'retailer',
  photoUrl: null,
  ingredients: ingredients.map(([name, quantity = null, unit = null], index) => ({
    id: `ingredient-${index + 1}`,
    name,
    quantity,
    unit,
  })),
  steps: steps.map(([text, minutes = null], order) => ({ id: `step-${order + 1}`, text, minutes, order })),
});
