export { EditRecipeScreen as default } from '@/features/recipe-editor/EditorScreens';
