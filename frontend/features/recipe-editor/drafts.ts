import { contentOf, type Recipe, type RecipeContent, type WriteOf } from '@shared-recipe-shopping/core';
import type { RefusedWrite } from '@/sync/write-queue';

/** A refused write that holds what somebody typed into the editor. */
export type DraftWrite = RefusedWrite & {
  write: WriteOf<'createRecipe' | 'changeRecipe'>;
};

export const isDraft = (refused: RefusedWrite): refused is DraftWrite =>
  refused.write.type === 'createRecipe' || refused.write.type === 'changeRecipe';

/** The refused changes over the recipe as it is now, or without a recipe the last thing saved. */
export function draftContent(drafts: DraftWrite[], recipe?: Recipe): RecipeContent | undefined {
  if (!recipe) return drafts.at(-1)?.write.content;
  return drafts.reduce(
    (content, { write }) => ({
      ...content,
      ...(write.type === 'changeRecipe' ? write.changes : write.content),
    }),
    contentOf(recipe),
  );
}
