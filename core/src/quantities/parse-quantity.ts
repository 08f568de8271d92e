import { quantityField } from '../api/fields';
import { LIMITS } from '../limits';
import { marksOf, toPlainNumerals } from './numerals';

export type ParsedQuantity =
  { ok: true; quantity: number | null; quantityMax?: number } | { ok: false; message: string };

/** Enough to write a range of any two stored numbers in full. It also bounds the work. */
const MAX_LENGTH = 700;
const NOT_A_NUMBER = 'Type a number, such as 2, 1.5 or 1 1/2';
const typedQuantity = quantityField(LIMITS.typedQuantity);

type NumberOrFault = number | string;

/** A single point or comma before exactly three digits, which may be a decimal mark or group thousands. */
export const AMBIGUOUS_MARK = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Whether the one mark in a number such as 1,250 groups thousands. */
function groupsThousands(text: string, mark: string, locale: string) {
  const { decimal, group } = marksOf(locale);
  // A mark that the locale does not use at all: 1.500 reads as thousands, 1.125 as a decimal.
  return mark !== decimal && (mark === group || text.endsWith('0'));
}

function readDecimal(text: string, locale: string): NumberOrFault {
  const ambiguous = AMBIGUOUS_MARK.exec(text)?.[1];
  if (ambiguous) return Number(text.replace(ambiguous, groupsThousands(text, ambiguous, locale) ? '' : '.'));
  if (/^(\d+([.,]\d*)?|[.,]\d+)$/.test(text)) return Number(text.replace(',', '.'));

  // Groups of three, or India's groups of two, with a decimal mark that differs from the group mark.
  const grouped = /^([1-9]\d{0,2}([., '])(?:(?:\d{3}\2)*|(?:\d{2}\2)*)\d{3})(?:(?!\2)[.,](\d+))?$/.exec(text);
  if (grouped) return Number(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? ''}`);
  if (/^[\d.,]*\d[\d.,]*$/.test(text)) return 'Use only one decimal point or comma';
  return /^[\d.,/ ]*\d ?(?!e[-+]?\d)[a-z]/i.test(text) && !/\b(to|or|and)\b/i.test(text)
    ? 'Type only the number here; the unit has a field of its own'
    : NOT_A_NUMBER;
}

/** Reads one number, written in plain numerals. */
export function readNumber(text: string, locale: string): NumberOrFault {
  const fraction = /^(?:(\d+)(?: |- ?| ?[&+] ?| and ))?(\d+)\/(\d+)$/i.exec(text);
  if (!fraction) return readDecimal(text, locale);
  const [whole = 0, numerator = 0, denominator = 0] = fraction.slice(1).map((digits) => Number(digits ?? 0));
  if (denominator === 0) return 'A fraction cannot divide by 0';
  if (whole > 0 && numerator >= denominator) return 'After a whole number, the fraction must be less than 1';
  // One division, so that the result is the nearest number to the exact value.
  return (whole * denominator + numerator) / denominator;
}

function readRange(text: string, locale: string): [number, number] | undefined {
  for (const { 0: separator, index } of text.matchAll(/ ?(?:-? ?to ?-?|or|-) ?/gi)) {
    const low = readNumber(text.slice(0, index), locale);
    const high = readNumber(text.slice(index + separator.length), locale);
    if (typeof low === 'number' && typeof high === 'number') return [low, high];
  }
  return undefined;
}

const refuse = (message: string): ParsedQuantity => ({ ok: false, message });

function accept(low: number, high = low): ParsedQuantity {
  const issue = (typedQuantity.safeParse(low).error ?? typedQuantity.safeParse(high).error)?.issues[0];
  if (issue) return refuse(issue.message);
  if (high < low) return refuse('A range goes from the smaller amount to the larger');
  return high > low ? { ok: true, quantity: low, quantityMax: high } : { ok: true, quantity: low };
}

/** Reads a decimal, a fraction, a mixed number or a range of two. Blank text is no quantity. */
export function parseQuantity(text: string, locale: string): ParsedQuantity {
  const trimmed = text.trim();
  if (trimmed.length > MAX_LENGTH) return refuse('That is too long for a quantity');
  const plain = toPlainNumerals(trimmed);
  if (plain === '') return { ok: true, quantity: null };
  if (/^- ?[.,]?\d/.test(plain)) return accept(-1);

  const single = readNumber(plain, locale);
  if (typeof single === 'number') return accept(single);
  const range = readRange(plain, locale);
  return range ? accept(...range) : refuse(single);
}

/** A whole number in any script's digits, as for servings and minutes. Null for anything else. */
export function parseWholeNumber(text: string): number | null {
  const plain = text.length > MAX_LENGTH ? '' : toPlainNumerals(text);
  return /^\d+$/.test(plain) ? Number(plain) : null;
}
