export { NewRecipeScreen as default } from '@/features/recipe-editor/EditorScreens';
