import type { SavedList } from '@shared-recipe-shopping/core';
import type { Revised } from './sync';

export interface SavedListTables {
  /** `items` is JSON. */
  savedLists: Omit<SavedList, 'items'> & { items: string } & Revised;
}
