import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  hasUniqueIds,
  idField,
  itemNameField,
  quantityField,
  optionalText,
  replacedField,
  requiredText,
  storedNameField,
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

/** An item as the author of a write saw it. */
export const seenSavedItemSchema = savedItemSchema.extend({ name: storedNameField });

export const newSavedItemSchema = savedItemSchema.extend({
  /** Puts the item behind this one, or at the top with null. Without it, or when that one is gone, it goes to the end. */
  afterId: idField.nullish(),
});

export const savedItemChangesSchema = z.object({ ...itemFields, seen: seenSavedItemSchema }).partial();
export type SavedItemChanges = z.infer<typeof savedItemChangesSchema>;

export const savedListNameSchema = z.object({ name: requiredText('The name', LIMITS.savedListNameLength) });

const seenListNameField = optionalText('The name', LIMITS.savedListNameLength);

export const renameSavedListSchema = savedListNameSchema.extend({
  seen: seenListNameField.optional(),
  settled: replacedField,
});

export const seenSavedListSchema = z.object({
  name: seenListNameField,
  items: z.array(seenSavedItemSchema).max(LIMITS.itemsPerSavedList),
  replaced: replacedField,
});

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
  items: z.array(seenSavedItemSchema),
  updatedAt: timeField,
  replaced: replacedField,
});
export type SavedList = z.infer<typeof savedListSchema>;
