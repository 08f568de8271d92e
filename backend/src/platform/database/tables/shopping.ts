import type { ItemFrequency, ShoppingItem } from '@shared-recipe-shopping/core';
import type { Revised } from './sync';

export interface ShoppingTables {
  /** `parts` and `replaced` are JSON, and null while they are empty. */
  items: Omit<ShoppingItem, 'parts' | 'replaced'> & Record<'parts' | 'replaced', string | null> & Revised;
  itemFrequencies: ItemFrequency & { householdId: string } & Revised;
}
