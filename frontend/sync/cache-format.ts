import {
  COLLECTIONS,
  syncPositionSchema,
  type CollectionName,
  type CollectionRows,
} from '@shared-recipe-shopping/core';
import { z } from 'zod';
import { recordFormat } from '@/device/stored-record';

const included = z.record(z.string(), z.number());

const headSchema = z.object({
  position: syncPositionSchema.optional(),
  isWhole: z.boolean(),
  included,
  wasRestored: z.boolean().optional(),
});

/** How far the stored rows of a collection go. */
export type Head = z.infer<typeof headSchema>;

export const headFormat = recordFormat(headSchema);

export const rowSchemaOf = <Name extends CollectionName>(name: Name): z.ZodType<CollectionRows[Name]> =>
  COLLECTIONS[name].storedRow;

export const rowFormatOf = <Name extends CollectionName>(name: Name) =>
  recordFormat(z.object({ row: rowSchemaOf(name), isUnconfirmed: z.boolean().optional() }));

/** Release 1.0.0 keeps a collection as one record. */
export const wholeCollectionFormatOf = <Name extends CollectionName>(name: Name) =>
  recordFormat(z.object({ rows: z.array(rowSchemaOf(name)), included }));
