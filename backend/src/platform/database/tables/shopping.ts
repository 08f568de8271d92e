import type { ItemFrequency, ShoppingItem } from '@shared-recipe-shopping/core';
import type { Revised } from './sync';

export interface ShoppingTables {
  /** `parts` is JSON, and null until a merge. */
  items: Omit<ShoppingItem, 'parts'> & { parts: string | null } & Revised;
  itemFrequencies: ItemFrequency & { householdId: string } & Revised;
}
