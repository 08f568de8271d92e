import { LIMITS } from '../../limits';
import {
  isHyphenated,
  readEquivalents,
  readMeasure,
  skipAdjectives,
  unitAt,
  type Measure,
} from '../text/measures';
import type { Tokens } from '../text/tokens';
import { isCounting, isMeasuring, isOnLabels } from '../units';

/** A line taken apart. `asides` are the words that stood in and around its amount. */
export interface LineParts {
  quantity: number;
  quantityMax?: number;
  unit: string | null;
  food: string;
  asides: string[];
}

/** What stands between a count and its food, and the position after that. */
interface Aside {
  text: string;
  next: number;
}

function readBracket(tokens: Tokens, from: number): Aside | undefined {
  const close = tokens.is(from, 'open') ? tokens.closing(from) : tokens.length;
  // A bracket that ends the line stays where it is, unless it holds the food: "1 packet (2 tsp yeast)".
  return close < tokens.length - 1 ? { text: tokens.slice(from + 1, close), next: close + 1 } : undefined;
}

/** The size of each thing counted: the "400g" of "2 x 400g tins", or anything in brackets. */
function readSize(tokens: Tokens, from: number, locale: string): (Aside & { measure?: Measure }) | undefined {
  const bracket = readBracket(tokens, from);
  const measure = readMeasure(tokens, bracket ? tokens.skip(from + 1, 'about') : from, locale);
  if (bracket) return { ...bracket, measure };
  if (!measure?.unit || isCounting(measure.unit)) return undefined;
  let { next } = readEquivalents(tokens, measure, locale);
  while (tokens.isHyphen(next)) next += 2;
  return { text: tokens.slice(from, next), next, measure };
}

/** Adds what "plus 2 tbsp" or "- 150 g" says to a measure. Undefined if the two do not make one amount. */
function joinSecondMeasure(tokens: Tokens, first: Measure, locale: string): Measure | undefined {
  const joint = tokens.skip(first.next, 'comma');
  const isRange = tokens.is(joint, 'dash', 'range') && !tokens.is(joint, 'or');
  const second =
    isRange || tokens.is(joint, 'plus', 'and', 'minus') ? readMeasure(tokens, joint + 1, locale) : undefined;
  if (!second?.unit || second.unitAt > second.afterCount) return first;
  if (first.quantityMax || second.quantityMax) return undefined;
  if (isRange) {
    const rises = second.unit === first.unit && second.quantity > first.quantity;
    return rises ? { ...first, quantityMax: second.quantity, next: second.next } : undefined;
  }
  if (!first.unit?.size || !second.unit.size || second.unit.kind !== first.unit.kind) return first;
  const part = second.quantity * second.unit.size * (tokens.is(joint, 'minus') ? -1 : 1);
  const quantity = (first.quantity * first.unit.size + part) / first.unit.size;
  return quantity > 0 && quantity <= LIMITS.typedQuantity
    ? { ...first, quantity, next: second.next }
    : undefined;
}

/** Reads the other measures and brackets between a unit and its food. */
function readAsides(tokens: Tokens, from: number, locale: string) {
  const asides: string[] = [];
  let next = from;
  for (;;) {
    const joint = tokens.is(next, 'slash', 'or', 'plus', 'and', 'minus') ? next + 1 : next;
    const measure = readMeasure(tokens, joint, locale);
    const isAside =
      measure && (measure.unit ? joint > next || measure.unit.kind !== 'length' : tokens.is(next, 'slash'));
    const start = tokens.is(next, 'slash') ? joint : next;
    const aside = isAside
      ? { text: tokens.slice(start, measure.next), next: measure.next }
      : readBracket(tokens, next);
    if (!aside) return { asides, next };
    asides.push(aside.text);
    next = aside.next;
  }
}

function readAfterUnit(
  tokens: Tokens,
  first: Measure,
  before: string[],
  locale: string,
): LineParts | undefined {
  // A length measures ginger, but only describes a tortilla or a tin.
  if (first.unit?.kind === 'length' && !tokens.has(first.next, tokens.length, 'soldByLength'))
    return undefined;
  // "2 1/2-pound lobsters" may be two small ones.
  const isMixedSize = isHyphenated(tokens, first) && /\d\s\S/.test(tokens.at(first.from).text);
  const measure = isMixedSize ? undefined : joinSecondMeasure(tokens, first, locale);
  if (!measure) return undefined;
  const { asides, next } = readAsides(tokens, measure.next, locale);
  if (tokens.is(next, 'dash', 'range', 'slash') && !tokens.is(next, 'or') && tokens.isNumber(next + 1))
    return undefined;
  const { text: unit, key } = tokens.at(first.unitAt);
  // Some sites print the unit twice: "500 g g Tomaten".
  const start = tokens.skip(tokens.at(next).key === key ? next + 1 : next, 'comma', 'colon', 'dash', 'stop');
  const food = tokens.slice(tokens.is(start, 'of') ? start + 1 : start);
  return {
    quantity: measure.quantity,
    quantityMax: measure.quantityMax,
    unit,
    food,
    asides: [...before, ...asides],
  };
}

/** "2 garlic cloves" and "3 thyme sprigs" name their unit after the food. */
function findUnitAfterFood(tokens: Tokens, from: number) {
  const index = tokens.find(
    from,
    tokens.length,
    (at) => !!tokens.at(at).unit || tokens.is(at, 'link', 'of', 'comma', 'open'),
  );
  const key = tokens.at(index).unit?.key ?? '';
  const follows =
    ['stalk', 'sprig', 'rasher', 'bulb', 'slice'].includes(key) ||
    (['clove', 'head', 'rib', 'stick'].includes(key) && tokens.is(index - 1, 'namedBeforeUnit'));
  return follows && index > from && tokens.isWord(index - 1) ? index : undefined;
}

function readCounted(
  tokens: Tokens,
  { quantity, quantityMax }: Measure,
  from: number,
  asides: string[],
): LineParts {
  const start = tokens.skip(from, 'comma', 'colon', 'dash');
  const foodAt = tokens.at(start).key === 'of' ? start + 1 : start;
  const index = findUnitAfterFood(tokens, foodAt);
  if (index === undefined) return { quantity, quantityMax, unit: null, food: tokens.slice(foodAt), asides };
  const { text: unit, end } = tokens.at(index);
  return { quantity, quantityMax, unit, food: tokens.slice(foodAt, index) + tokens.text.slice(end), asides };
}

/** Whether the text after a count with no unit shows that it is no count, or only part of one. */
function isNoCount(tokens: Tokens, { from, afterCount: next }: Measure) {
  if (tokens.is(next, 'times') && tokens.at(next).key !== 'by') return false;
  // A quotation mark means inches only where it touches the number.
  if (tokens.is(next, 'notAnAmount')) return tokens.isGlued(next) || !/["“']/.test(tokens.at(next).key);
  if (tokens.is(next, 'range') && tokens.is(next, 'link')) return true;
  if (tokens.is(next, 'and', 'plus', 'times', 'slash', 'colon', 'close', 'stop')) return true;
  if (/^(hundred|thousand|million|thirds?|fourths?|[*=])$/.test(tokens.at(next).key)) return true;
  // "7up" and "5-spice" are names, and a short word may join two numbers: "1 e ½".
  const isShort = tokens.isWord(next) && tokens.at(next).text.length < 4;
  if (isShort && (tokens.isGlued(next) || tokens.isNumber(next + 1))) return !tokens.is(next, 'size');
  return tokens.isHyphen(next) && (tokens.isWord(next + 1) || !tokens.isNumber(from));
}

/** Two numbers in a row that may be one, mistyped: "2 150 g", "1 .5 kg", "1, 5 kg", "1 4 cup". */
const mayBeOneNumber = (tokens: Tokens, count: Measure, size: Measure) =>
  !Number.isInteger(count.quantity) ||
  size.from > count.afterCount ||
  (tokens.isNumber(count.from) &&
    /^(\.|\d{3}$)/.test(tokens.at(size.from).text) &&
    !tokens.isGlued(size.from + 1)) ||
  (size.unit?.kind === 'usVolume' && !isOnLabels(size.unit) && !isHyphenated(tokens, size));

/** "a pinch", "an onion". */
function readArticle(tokens: Tokens, from: number): Measure | undefined {
  const index = skipAdjectives(tokens, from + 1);
  const counts = tokens.at(index).unit || tokens.is(index, 'countable', 'open') || tokens.isNumber(index);
  if (!tokens.is(from, 'article') || !counts || tokens.at(from + 1).key === 'little') return undefined;
  return { quantity: 1, from, afterCount: from + 1, unitAt: index, next: from + 1 };
}

/** The position after "about", "a generous" or "Optional:". */
function skipQualifiers(tokens: Tokens, from: number) {
  const start = tokens.is(from, 'article') && tokens.is(from + 1, 'fullness') ? from + 1 : from;
  const next = tokens.skip(start, 'about', 'fullness', 'optional', 'colon');
  return start > from && !tokens.isNumber(next) ? from : next;
}

/** Reads an amount that opens a line at `from`. Undefined when none does, or when the amount is in doubt. */
export function readLeadingAmount(tokens: Tokens, from: number, locale: string): LineParts | undefined {
  const start = skipQualifiers(tokens, from);
  const count = readMeasure(tokens, start, locale) ?? readArticle(tokens, start);
  if (!count || Number.isNaN(count.quantity) || (!count.unit && isNoCount(tokens, count))) return undefined;
  const asides = [tokens.slice(from, tokens.skipBack(start - 1, 'colon') + 1)];
  if (count.smallUnitAt) return readAfterUnit(tokens, count, asides, locale);

  const hasTimes = tokens.is(count.afterCount, 'times');
  let next = tokens.skip(count.afterCount, 'times', 'comma', 'dash');
  const size = readSize(tokens, next, locale);
  if (size) {
    if (hasTimes && size.measure?.unit?.kind === 'length' && tokens.has(size.next, tokens.length, 'vessel'))
      return undefined;
    next = size.next;
  }
  const index = skipAdjectives(tokens, next);
  const unit = unitAt(tokens, index, count.quantity);
  // In "6 whole cloves" the cloves are the food.
  const afterAsides = tokens.is(index + 1, 'open') ? tokens.closing(index + 1) + 1 : index + 1;
  const namesFood = afterAsides < tokens.length && !tokens.is(afterAsides, 'comma');
  const isUnit =
    unit && (namesFood || !isCounting(unit) || unit.kind === 'container' || unit.key === 'stick');
  if (
    isUnit &&
    (tokens.at(index).key !== 'in' || tokens.isGlued(index) || tokens.is(index + 1, 'soldByLength'))
  ) {
    const measure = { ...count, unit, unitAt: index, next: index + 1 };
    return readAfterUnit(tokens, measure, [...asides, size?.text ?? '', tokens.slice(next, index)], locale);
  }

  if (!size) {
    const runsOn = tokens.isNumber(next) && !tokens.is(next + 1, 'dash', 'notAnAmount', 'times');
    const isBroken = tokens.isNumber(next) && next > count.afterCount && !hasTimes;
    const isDimension = hasTimes && tokens.isNumber(next) && !tokens.isNumber(next + 2);
    return runsOn || isBroken || isDimension ? undefined : readCounted(tokens, count, next, asides);
  }
  const isBracketed = tokens.is(size.next - 1, 'close') && size.measure?.from !== count.afterCount;
  if (!size.measure || !isMeasuring(size.measure.unit))
    return readCounted(tokens, count, next, [...asides, size.text]);
  if (!hasTimes && !isBracketed && mayBeOneNumber(tokens, count, size.measure)) return undefined;
  // Behind the food, only "each" still tells the size of one from the weight of all.
  const isOfEach = hasTimes || !isBracketed || (count.quantity === 1 && isOnLabels(size.measure.unit));
  const saysSo =
    isHyphenated(tokens, size.measure) || tokens.has(size.measure.next, size.next, 'each', 'total');
  return readCounted(tokens, count, next, [...asides, isOfEach && !saysSo ? `${size.text} each` : size.text]);
}
