import {
  isHyphenated,
  readImpliedOne,
  readMeasure,
  skipAdjectives,
  unitAt,
  type Measure,
} from '../text/measures';
import type { Tokens } from '../text/tokens';
import { isCounting, isMeasuring, isOnLabels } from '../units';
import { readSize, sizeText } from './asides';
import { readAfterUnit, readCounted, type LineParts } from './line-parts';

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
  const count =
    readMeasure(tokens, start, locale) ?? readArticle(tokens, start) ?? readImpliedOne(tokens, start);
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
    const isOfEach = hasTimes && isCounting(unit) && unit.kind !== 'container';
    return readAfterUnit(
      tokens,
      measure,
      [...asides, size ? sizeText(tokens, size, isOfEach) : '', tokens.slice(next, index)],
      locale,
    );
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

  const isOfEach = hasTimes || !isBracketed || (count.quantity === 1 && isOnLabels(size.measure.unit));
  return readCounted(tokens, count, next, [...asides, sizeText(tokens, size, isOfEach)]);
}
