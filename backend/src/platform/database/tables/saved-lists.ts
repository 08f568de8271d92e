import type { SavedList } from '@shared-recipe-shopping/core';

export interface SavedListTables {
  /** `items` is JSON. */
  savedLists: Omit<SavedList, 'items'> & { items: string };
}
