import type { ItemFrequency, ShoppingItem } from '@shared-recipe-shopping/core';

export interface ShoppingTables {
  /** `parts` is JSON, and null until a merge. */
  items: Omit<ShoppingItem, 'parts'> & { parts: string | null };
  itemFrequencies: ItemFrequency & { householdId: string };
}
