import type { Recipe } from '../api/recipes';
import type { NewItem } from '../api/shopping';
import { isHeading } from './headings';

export interface Amount {
  quantity: number | null;
  /** The upper end, when the amount is a range. */
  quantityMax?: number;
  unit: string | null;
}

/** An ingredient, a list item or a saved item. */
export interface Row extends Amount {
  name: string;
}

/** Unrounded. Always pass the stored quantity, never one that was scaled before. */
export function scaleQuantity(
  quantity: number | null,
  baseServings: number,
  servings: number,
): number | null {
  // Multiplying and dividing by one number can move the last bit.
  if (quantity === null || servings === baseServings) return quantity;
  // A positive amount stays positive, however small.
  return Math.max((quantity * servings) / baseServings, Math.min(quantity, Number.MIN_VALUE));
}

export const scaleAmount = (amount: Amount, baseServings: number, servings: number): Amount => ({
  quantity: scaleQuantity(amount.quantity, baseServings, servings),
  quantityMax: scaleQuantity(amount.quantityMax ?? null, baseServings, servings) ?? undefined,
  unit: amount.unit,
});

/** What a recipe puts on the shopping list: unrounded amounts, and of a range the upper end. */
export const scaledShoppingItems = (
  recipe: Pick<Recipe, 'id' | 'title' | 'servings' | 'ingredients'>,
  servings: number,
  newId: () => string,
): NewItem[] =>
  recipe.ingredients
    .filter((row) => !isHeading(row))
    .map(({ name, quantity, quantityMax, unit }) => ({
      id: newId(),
      name,
      quantity: scaleQuantity(quantityMax ?? quantity, recipe.servings, servings),
      unit,
      sourceRecipeId: recipe.id,
      sourceRecipeTitle: recipe.title,
    }));
