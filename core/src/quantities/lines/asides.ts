import { isHyphenated, readEquivalents, readMeasure, type Measure } from '../text/measures';
import type { Tokens } from '../text/tokens';
import { isCounting, isMeasuring } from '../units';

/** What stands between a count and its food, and the position after that. */
interface Aside {
  text: string;
  next: number;
}

interface Size extends Aside {
  measure?: Measure;
}

function readBracket(tokens: Tokens, from: number): Aside | undefined {
  const close = tokens.is(from, 'open') ? tokens.closing(from) : tokens.length;
  // A bracket that ends the line stays where it is, unless it holds the food: "1 packet (2 tsp yeast)".
  return close < tokens.length - 1 ? { text: tokens.slice(from + 1, close), next: close + 1 } : undefined;
}

/** The size of each thing counted: the "400g" of "2 x 400g tins", or anything in brackets. */
export function readSize(tokens: Tokens, from: number, locale: string): Size | undefined {
  const bracket = readBracket(tokens, from);
  const measure = readMeasure(tokens, bracket ? tokens.past(from + 1, 'about') : from, locale);
  if (bracket) return { ...bracket, measure };
  if (!measure?.unit || isCounting(measure.unit)) return undefined;
  let { next } = readEquivalents(tokens, measure, locale);
  while (tokens.isHyphen(next)) next += 2;
  return { text: tokens.slice(from, next), next, measure };
}

/** Behind the food, only "each" still tells the size of one from the weight of all. */
export function sizeText(tokens: Tokens, size: Size | undefined, isOfEach: boolean) {
  if (!size) return '';
  const { text, measure, next } = size;
  const saysSo =
    !measure ||
    !isMeasuring(measure.unit) ||
    isHyphenated(tokens, measure) ||
    tokens.has(measure.next, next, 'each', 'total');
  return isOfEach && !saysSo ? `${text} each` : text;
}

/** Reads the other measures and brackets between a unit and its food. */
export function readAsides(tokens: Tokens, from: number, locale: string) {
  const asides: string[] = [];
  let next = from;
  for (;;) {
    const joint = tokens.is(next, 'slash', 'or', 'plus', 'and', 'minus') ? next + 1 : next;
    const measure = readMeasure(tokens, joint, locale);
    const isAside =
      measure && (measure.unit ? joint > next || measure.unit.kind !== 'length' : tokens.is(next, 'slash'));
    const start = tokens.is(next, 'slash') ? joint : next;
    const end = isAside ? readEquivalents(tokens, measure, locale).next : undefined;
    const aside = end ? { text: tokens.slice(start, end), next: end } : readBracket(tokens, next);
    if (!aside) return { asides, next };
    asides.push(aside.text);
    next = aside.next;
  }
}
