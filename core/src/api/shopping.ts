import { z } from 'zod';
import { LIMITS } from '../limits';
import { idField, itemNameField, optionalText, quantityField, timeField, unitField } from './fields';

const statusField = z.enum(['toBuy', 'bought'], 'The status must be "toBuy" or "bought"');
const listQuantityField = quantityField(LIMITS.listQuantity).nullable();

const itemPartSchema = z.object({ id: z.string(), quantity: z.number().nullable() });
export type ItemPart = z.infer<typeof itemPartSchema>;

export const shoppingItemSchema = z.object({
  id: z.string(),
  householdId: z.string(),
  name: z.string(),
  nameKey: z.string(),
  quantity: z.number().nullable(),
  unit: z.string().nullable(),
  sourceRecipeId: z.string().nullable(),
  sourceRecipeTitle: z.string().nullable(),
  status: statusField,
  position: z.number(),
  addedBy: z.string(),
  boughtBy: z.string().nullable(),
  boughtAt: timeField.nullable(),
  updatedAt: timeField,
  /** The adds that were summed into this row; empty until a merge. */
  parts: z.array(itemPartSchema),
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;

export const itemFrequencySchema = z.object({
  nameKey: z.string(),
  displayName: z.string(),
  count: z.number(),
  lastAddedAt: timeField,
});
export type ItemFrequency = z.infer<typeof itemFrequencySchema>;

export const newItemSchema = z.object({
  id: idField,
  name: itemNameField,
  quantity: listQuantityField.optional(),
  unit: unitField.optional(),
  sourceRecipeId: idField.nullish(),
  sourceRecipeTitle: optionalText('The recipe title', LIMITS.recipeTitleLength).nullish(),
});
export type NewItem = z.infer<typeof newItemSchema>;

export const addItemsSchema = z.object({
  items: z
    .array(newItemSchema, 'The items must be a list')
    .min(1, 'Add at least one item')
    .max(LIMITS.itemsPerAdd, `At most ${LIMITS.itemsPerAdd} items can be added at once`),
});

export const addItemsReplySchema = z.object({
  revision: z.number(),
  items: z.array(shoppingItemSchema),
  merged: z.array(z.object({ id: z.string(), into: z.string() })),
});

export const itemChangesSchema = z.object({
  name: itemNameField.optional(),
  quantity: listQuantityField.optional(),
  unit: unitField.optional(),
  status: statusField.optional(),
  /** Moves the item behind this one, or to the top with null. */
  afterId: idField.nullish(),
  /** Used when `afterId` is absent or names an item that is gone. */
  position: z.number('The position must be a number').min(-1e12).max(1e12).optional(),
});
export type ItemChanges = z.infer<typeof itemChangesSchema>;

export const clearBoughtSchema = z.object({ ids: z.array(idField).max(LIMITS.itemsPerHousehold) });
