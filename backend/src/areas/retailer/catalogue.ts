import { BAKING } from './recipes/baking';
import { MEAT_AND_FISH } from './recipes/meat-and-fish';
import { SOUPS_AND_SALADS } from './recipes/soups-and-salads';
import { VEGETARIAN_MAINS } from './recipes/vegetarian-mains';
import { toRetailerRecipe } from './written-recipe';

export const CATALOGUE = [...BAKING, ...MEAT_AND_FISH, ...SOUPS_AND_SALADS, ...VEGETARIAN_MAINS].map(
  toRetailerRecipe,
);
