import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  hasUniqueIds,
  idField,
  itemNameField,
  quantityField,
  requiredText,
  timeField,
  unitField,
} from './fields';

export const SAVED_LIST_FULL = `A saved list can hold at most ${LIMITS.itemsPerSavedList} items`;

const itemFields = {
  name: itemNameField,
  quantity: quantityField(LIMITS.typedQuantity).nullable(),
  unit: unitField,
};

export const savedItemSchema = z.object({
  id: idField,
  name: itemFields.name,
  quantity: itemFields.quantity.default(null),
  unit: itemFields.unit.default(null),
});
export type SavedItem = z.infer<typeof savedItemSchema>;

export const savedItemChangesSchema = z.object(itemFields).partial();
export type SavedItemChanges = z.infer<typeof savedItemChangesSchema>;

export const savedListNameSchema = z.object({ name: requiredText('The name', LIMITS.savedListNameLength) });

export const newSavedListSchema = savedListNameSchema.extend({
  id: idField,
  items: z
    .array(savedItemSchema)
    .max(LIMITS.itemsPerSavedList, SAVED_LIST_FULL)
    .refine(hasUniqueIds, 'Each item needs an id of its own')
    .default([]),
});

export const savedListSchema = z.object({
  id: z.string(),
  householdId: z.string(),
  name: z.string(),
  items: z.array(savedItemSchema),
  updatedAt: timeField,
});
export type SavedList = z.infer<typeof savedListSchema>;

export type SavedListEdit =
  | { type: 'rename'; name: string }
  | { type: 'addItem'; item: SavedItem }
  | { type: 'changeItem'; itemId: string; changes: SavedItemChanges }
  | { type: 'removeItem'; itemId: string };
