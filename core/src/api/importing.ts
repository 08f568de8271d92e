import { z } from 'zod';
import { LIMITS } from '../limits';
import { optionalText } from './fields';
import { recipeContentSchema } from './recipes';

export const LONGEST_ADDRESS = 2_000;

export const importedTextField = optionalText('The text', LIMITS.importedTextLength);

export const recipeSourceSchema = z.object({
  url: optionalText('The address', LONGEST_ADDRESS).optional(),
  text: importedTextField.optional(),
});

export const importedRecipeSchema = recipeContentSchema.extend({
  title: z.string().describe('Empty where the source has none.'),
  sourceUrl: z.string().optional(),
  photo: z.string().optional().describe('A JPEG, in base64.'),
  notes: z.array(z.string()).describe('What was left out or changed, in sentences to show.'),
});
export type ImportedRecipe = z.infer<typeof importedRecipeSchema>;

export const importedRecipesSchema = z.object({ recipes: z.array(importedRecipeSchema) });
