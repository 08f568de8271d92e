import { readLaterAmount } from './later-amount';
import { readLeadingAmount, type Reading } from './leading-amount';
import type { Amount } from './scale';

interface ParsedIngredient extends Amount {
  name: string;
}

/** A longer line is no ingredient. It stays whole, which also bounds the work per line. */
const MAX_LINE_LENGTH = 500;

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const BULLETS = /^(?:[-–—*+>•·‣⁃◦∙・■-◿☐-☒✓✔✅➢➤→\uf0a7\uf0b7\ufe0f ]|\[[ x]?\]|\(?\d{1,3}[.)] )+/i;
export const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;

const tidy = (line: string) =>
  line
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Units that recipes write after the food: "2 garlic cloves", "3 thyme sprigs". */
const UNIT_AFTER_FOOD =
  /^([^,(]*?(?:garlic(?= clove| head)|celery(?= rib| stick)|\p{L}(?= stalk| sprig| rasher| bulb| slice))) ((?:clove|head|rib|stick|stalk|sprig|rasher|bulb|slice)s?)\b(.*)$/iu;

function withUnitAfterFood(reading: Reading): Reading {
  const [, before, unit, after] = (reading.unit === null && UNIT_AFTER_FOOD.exec(reading.food)) || [];
  if (!before || !unit || /\b(or|and|of|with|plus|in|into)\b/i.test(before)) return reading;
  return { ...reading, unit, food: before + after };
}

/** Reads one line into a row. Words around the amount move to brackets after the name; a doubtful line stays whole. */
export function parseIngredientLine(line: string, locale: string): ParsedIngredient {
  const tidied = tidy(line);
  const start = tidied.slice(0, MAX_LINE_LENGTH);
  const text = tidied.slice(BULLETS.exec(start)?.[0].length);
  const whole = { name: text, quantity: null, unit: null };
  if (text.length > MAX_LINE_LENGTH) return whole;

  const reading = readLeadingAmount(text, locale) ?? readLaterAmount(text, locale);
  if (!reading) return whole;
  const { quantity, quantityMax, unit, food, notes } = withUnitAfterFood(reading);
  const name = food.replace(/^[ ,:;–—-]*(?:of )?/i, '').trim();
  if (!/\p{L}/u.test(name)) return whole;
  const note = notes.filter(Boolean).join(', ');
  return { name: note ? `${name} (${note})` : name, quantity, ...(quantityMax ? { quantityMax } : {}), unit };
}

/** One row for each line of a paste that holds more than a bullet. */
export const parseIngredientLines = (text: string, locale: string): ParsedIngredient[] =>
  text
    .split(LINE_BREAK)
    .map((line) => parseIngredientLine(line, locale))
    .filter(({ name }) => name !== '');
