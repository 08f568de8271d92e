export { RecipeScreen as default } from '@/features/recipes/RecipeScreen';
