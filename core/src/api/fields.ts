import { z } from 'zod';
import { formatLimit, LIMITS } from '../limits';

// With the u flag the range matches only surrogates that lack their other half.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const fitsIn = (text: string, maxLength: number) =>
  text.length <= maxLength || (text.length <= 2 * maxLength && [...text].length <= maxLength);

/**
 * Where every field of free text starts. Longer text meets no later rule, since some work, such as
 * `normalize()`, grows with the square of the length. The length counts characters, not UTF-16 units.
 */
export const boundedText = (maxLength: number, tooLong: string, notText = tooLong) =>
  z
    .string(notText)
    .trim()
    .refine((text) => fitsIn(text, maxLength), { error: tooLong, abort: true });

/** Trimmed text that both databases store unchanged. */
export const optionalText = (subject: string, maxLength: number) =>
  boundedText(
    maxLength,
    `${subject} can have at most ${formatLimit(maxLength)} characters`,
    `${subject} must be text`,
  )
    .refine((text) => !UNSTORABLE.test(text), `${subject} contains a character that cannot be saved`)
    .meta({ maxLength });

// The blank braille pattern is the one empty character that Unicode counts as visible.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Text with something to see in it. */
export const requiredText = (subject: string, maxLength: number) =>
  optionalText(subject, maxLength)
    .refine((text) => VISIBLE.test(text), `${subject} is required`)
    .meta({ minLength: 1, maxLength });

export const idField = z.string().regex(/^[\w-]{1,64}$/, 'An id must be a UUID');

export const timeField = z.string().meta({ format: 'date-time' });

export const itemNameField = requiredText('The name', LIMITS.itemNameLength);

/** Names an item that is stored already, which may be one with nothing to see. */
export const storedNameField = optionalText('The name', LIMITS.itemNameLength);

export const unitField = optionalText('The unit', LIMITS.unitLength)
  .nullable()
  .overwrite((unit) => unit || null);

export const quantityField = (max: number) =>
  z
    .number('The quantity must be a number')
    .positive('The quantity must be above 0')
    .max(max, `The quantity can be at most ${formatLimit(max)}`);

export const hasUniqueIds = (rows: { id: string }[]) =>
  new Set(rows.map((row) => row.id)).size === rows.length;

/** On every reply of the API, which tells it from a proxy's or a captive portal's. */
export const API_HEADER = 'recipe-shopping-api';

export const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorReply = z.infer<typeof errorReplySchema>;

export const MAX_REPLACED = 20;
/** Quotes of what edits wrote over unseen. Every member is shown them, until a write names them in `settled`. */
export const replacedField = z.array(optionalText('A replaced text', 400)).max(MAX_REPLACED).optional();
