import { router } from 'expo-router';

export const recipeHref = (recipeId: string) =>
  ({ pathname: '/recipes/[recipeId]', params: { recipeId } }) as const;

export const openRecipe = (recipeId: string) => router.navigate(recipeHref(recipeId));

export const openEditor = (recipeId: string) =>
  router.navigate({ pathname: '/recipes/edit/[recipeId]', params: { recipeId } });

export const backToRecipes = () => router.dismissTo('/recipes');
