import { marksOf, NUMERALS, toPlainNumerals } from './numerals';
import { parseQuantity } from './parse-quantity';
import { findUnit, type Unit } from './units';

export interface Count {
  quantity: number;
  quantityMax?: number;
}

/** Something read from the start of a text, and the text after it. */
type Taken<T> = (T & { rest: string }) | undefined;

const N = `[${NUMERALS}]`;
const DASH = '[-\\u2010-\\u2015−~]';
const GLYPH = '[¼-¾⅐-⅞]';
const FRACTION = `(?:${GLYPH}|${N}+ ?[/⁄∕] ?${N}+)`;
const DECIMAL = `[.,]?${N}+(?:[.,'’٫٬]${N}+)*`;
const NUMBER = `(?:${N}+(?: |${DASH}| ?[&+] ?| and )${FRACTION}|${FRACTION}|${DECIMAL})`;
const RANGE_WORD = `(?: ?${DASH} ?to ?${DASH}? ?| ?${DASH} ?| to | or )`;
const COUNT = new RegExp(`^${NUMBER}(?:${RANGE_WORD}${NUMBER})?`, 'i');
const WIDEST_RANGE = 8;
const THOUSANDS = /^[1-9]\d{0,2} (\d{3})(?![\d/])/;
export const HAS_NUMERAL = new RegExp(N);
export const STARTS_WITH_NUMERAL = new RegExp(`^[.,]?${N}`);

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const PART_WORDS: Record<string, string> = { half: '1/2', third: '1/3', quarter: '1/4' };
const WHOLE_WORD = `(?:${NUMBER_WORDS.join('|')})`;
const digitOf = (word: string) => String(NUMBER_WORDS.indexOf(word.toLowerCase()) + 1);

/** Writes a count that opens the text in digits: "two or three", "half a", "1 and a half". */
function withDigits(text: string) {
  return text
    .replace(
      /^(?:a |one[ -])?(half|third|quarter)(?= (?:an?|of|cup|teaspoon|tablespoon|tsp|tbsp|pound) )/i,
      (_, part: string) => PART_WORDS[part.toLowerCase()] ?? part,
    )
    .replace(new RegExp(`^${WHOLE_WORD}(?= )`, 'i'), digitOf)
    .replace(
      new RegExp(`^(\\d+ (?:or|to) )(${WHOLE_WORD})(?= )`, 'i'),
      (_, start: string, word: string) => start + digitOf(word),
    )
    .replace(
      /^(\d+) and (?:a|one)[ -](half|third|quarter)(?= )/i,
      (_, whole: string, part: string) => `${whole} ${PART_WORDS[part.toLowerCase()]}`,
    );
}

export function takeCount(original: string, locale: string): Taken<Count> {
  const text = withDigits(original);
  // "1 000 g" is a thousand anywhere; "2 400 g tins" is not, so the rest depends on the locale.
  const thousands = THOUSANDS.exec(text);
  const isGrouped =
    thousands &&
    (thousands[1]?.startsWith('0') ||
      (marksOf(locale).group === ' ' &&
        !/^ ?\w+ (cans?|tins?|packs?|jars?)\b/.test(text.slice(thousands[0].length))));
  const written = isGrouped ? thousands[0] : COUNT.exec(text)?.[0];
  if (!written) return undefined;
  // "11/2 cups" is a 1½ that lost its space on the way, and "50/50" is no amount.
  const fractions = [...toPlainNumerals(written).matchAll(/(\d\d+)\/(\d+)/g)];
  if (fractions.some(([, numerator, denominator]) => Number(numerator) >= Number(denominator)))
    return undefined;

  const parsed = parseQuantity(written, locale);
  if (!parsed.ok || parsed.quantity === null) return undefined;
  const { quantity, quantityMax } = parsed;
  // "2-400 g" is more likely two of 400 g than a range.
  if (quantityMax && quantityMax > WIDEST_RANGE * quantity) return undefined;
  return { quantity, ...(quantityMax ? { quantityMax } : {}), rest: text.slice(written.length) };
}

const UNIT_WORD = /^[ -]?((?:fl(?:uid)?\.?[ -]?)?[a-zℓ]+(?:\(e?s\))?)(?![\p{L}'’]|-\p{L})\.?/iu;

/** Foods and phrases that only start like a unit. */
const NOT_A_UNIT =
  /^ ?(ribs?[ -](eye|roast|chop|steak|lamb|pork|of beef)|strip (steak|loin)|bottle gourd|pound cake|drop scone|pot (roast|sticker)|cube steak|t bone|c\.? ?[àa] |c\.[a-zà]|el paso|in (?!piece|knob)|gram flour$)/i;

export function takeUnit(text: string): Taken<{ typed: string; unit: Unit }> {
  const match = UNIT_WORD.exec(text);
  const unit = findUnit(match?.[1] ?? null);
  if (!match?.[1] || !unit || NOT_A_UNIT.test(text)) return undefined;
  return { typed: match[1], unit, rest: text.slice(match[0].length) };
}

/** A count with its unit. */
export function takeMeasure(text: string, locale: string): Taken<Count & { typed: string; unit: Unit }> {
  const count = takeCount(text, locale);
  const unit = count && takeUnit(count.rest);
  return unit && { ...count, ...unit };
}
