import { type ImportedRecipe, type RecipeContent, type SavedList } from '@shared-recipe-shopping/core';

export interface RecipeToAdd {
  /** Its id in the household that exported it. */
  id?: string;
  content: RecipeContent;
  notes?: string[];
  readPhoto(): Promise<string | undefined>;
}

export type ListToAdd = Pick<SavedList, 'id' | 'name' | 'items'>;

/** One thing in a file. `name` stands for it until it has been read. */
export interface Part<Thing> {
  name: string;
  read(): Promise<Thing>;
}

export interface Parts {
  recipes: Part<RecipeToAdd>[];
  savedLists: Part<ListToAdd>[];
}

export const partsOfDrafts = (drafts: ImportedRecipe[]): Parts => ({
  recipes: drafts.map(({ notes, photo, ...content }, index) => ({
    name: `Recipe ${index + 1}`,
    read: async () => ({ content, notes, readPhoto: async () => photo }),
  })),
  savedLists: [],
});
