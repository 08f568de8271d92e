import { extractMeasurements } from 'parse-ingredient';
import { readLeadingAmount, type Reading } from './leading-amount';
import { HAS_NUMERAL, takeCount, takeMeasure } from './measures';
import { spellingsOf, UNITS } from './units';

const SCAN_OPTIONS = {
  round: false,
  additionalUOMs: Object.fromEntries(
    UNITS.map((unit) => [unit.key, { short: unit.key, plural: unit.key, alternates: spellingsOf(unit) }]),
  ),
} as const;

const PART_OF =
  /^([\p{L} ,&/-]{0,60}\b(?:(?:juice|zest|rind|peel|seeds|leaves|stems|kernels|pulp|flesh|yolks?|whites?)(?: only)? (?:of|from)|juice(?= \S+ (?:lemon|lime|orange))|zest(?= \S+ (?:lemon|lime|orange)))) (.+)/iu;
const NOT_FOOD = /^(oven|serves|servings?|makes|yields?|portions?|step|page|calories|protein|fat|carbs)\b/i;
/** A measure after one of these belongs to something else: "soaked in 2 tbsp", "cut into 8 pieces". */
const BELONGS_ELSEWHERE = /\b(in|into|to|with|plus|or|and|per|than|of|each|every|at|for|by|x|from|all|but)$/i;

/** "Juice of 2 limes". */
function readPartOf(line: string, locale: string): Reading | undefined {
  const [, part, whole] = PART_OF.exec(line) ?? [];
  const reading = whole ? readLeadingAmount(whole, locale) : undefined;
  return reading && { ...reading, food: `${part} ${reading.food.trim()}` };
}

/** "Flour: 200 g", "Olive oil (about ½ cup)". The library finds the measure; its number is read again here. */
function readClosingMeasure(written: string, locale: string): Reading | undefined {
  // The library overlooks a unit that touches its number.
  const line = written.replace(/([\d¼-¾⅐-⅞])([a-z]+[).]*)$/i, '$1 $2');
  const [found] = extractMeasurements(line, SCAN_OPTIONS);
  if (!found) return undefined;
  const start = found.startIndex + (/^[-,\s]*/.exec(found.text)?.[0].length ?? 0);
  const measure = takeMeasure(line.slice(start), locale);
  const [, food = '', joint = '', qualifier = ''] =
    /^(.*?)([ ,;:=(–—-]+)(about |approx\.? |approximately |around |roughly )?$/i.exec(line.slice(0, start)) ??
    [];
  if (!measure || measure.unit.kind === 'length' || !/^[).]*$/.test(measure.rest)) return undefined;
  if (/[\d¼-¾⅐-⅞]\W*$/.test(food) || food.includes('(') || BELONGS_ELSEWHERE.test(food)) return undefined;
  if (joint === '-' || /^\W*[\d¼-¾⅐-⅞]/.test(food)) return undefined;
  const { quantity, quantityMax, typed } = measure;
  return { quantity, quantityMax, unit: typed, food, notes: [qualifier.trim()] };
}

/** "Eggs x2", "Eggs: 2". With no such mark the number may be part of a name, as in "Flour type 405". */
function readClosingCount(line: string, locale: string): Reading | undefined {
  const [, food = '', written = ''] = /^(.+?)(?: [x×] ?| ?: ?| [-–—] )([^a-z]+)$/i.exec(line) ?? [];
  const count = takeCount(written, locale);
  if (count?.rest !== '' || HAS_NUMERAL.test(food)) return undefined;
  return { quantity: count.quantity, quantityMax: count.quantityMax, unit: null, food, notes: [] };
}

/** Reads a line whose amount follows other words. */
export const readLaterAmount = (line: string, locale: string) =>
  NOT_FOOD.test(line) && /^\w+:? \d/.test(line)
    ? undefined
    : (readPartOf(line, locale) ?? readClosingMeasure(line, locale) ?? readClosingCount(line, locale));
