import type { SavedList } from '@shared-recipe-shopping/core';
import type { Revised } from './sync';

export interface SavedListTables {
  /** `items` and `replaced` are JSON. */
  savedLists: Omit<SavedList, 'items' | 'replaced'> & { items: string; replaced: string | null } & Revised;
}
