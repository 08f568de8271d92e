import { readEquivalents, readMeasure } from '../text/measures';
import type { Tokens } from '../text/tokens';
import { readLeadingAmount } from './leading-amount';
import type { LineParts } from './line-parts';

const isInBracket = (tokens: Tokens, index: number) =>
  tokens.closing(tokens.find(0, index, (at) => tokens.is(at, 'open'))) >= index &&
  tokens.has(0, index, 'open');

/** "Juice of 2 limes", "zest 1 orange". */
function readPartOf(tokens: Tokens, start: number, locale: string): LineParts | undefined {
  const isLinked = tokens.is(start - 1, 'of', 'leadsToAmount');
  const part = start - (isLinked ? 2 : 1);
  if (!tokens.is(tokens.at(part).key === 'only' ? part - 1 : part, 'part') || tokens.has(0, start, 'open'))
    return undefined;
  const parts = readLeadingAmount(tokens, start, locale);
  if (!parts || (!isLinked && (parts.unit || !tokens.has(start, tokens.length, 'countable'))))
    return undefined;
  return { ...parts, food: `${tokens.slice(0, start)} ${parts.food}` };
}

/** "For the glaze: 1 cup icing sugar". */
function readAfterLabel(tokens: Tokens, start: number, locale: string): LineParts | undefined {
  const isLabel =
    tokens.is(start - 1, 'colon') && (tokens.is(0, 'opensHeading') || tokens.is(start - 2, 'section'));
  const parts = isLabel ? readLeadingAmount(tokens, start, locale) : undefined;
  return parts?.food ? { ...parts, asides: [...parts.asides, tokens.slice(0, start - 1)] } : undefined;
}

/** "Flour: 200 g, sifted", "Olive oil (about ½ cup)", "Eggs x2", "Potatoes, 3-5". */
function readAfterFood(tokens: Tokens, start: number, locale: string): LineParts | undefined {
  const from = tokens.past(start, 'about');
  const measure = readMeasure(tokens, from, locale);
  if (!measure || Number.isNaN(measure.quantity) || measure.unit?.kind === 'length') return undefined;
  const foodEnd = tokens.backPast(start - 1, 'comma', 'colon', 'dash', 'open', 'times') + 1;
  // "Soaked in 2 tbsp" measures something else.
  if (tokens.is(foodEnd - 1, 'link', 'of', 'each', 'label', 'leadsToAmount') || isInBracket(tokens, foodEnd))
    return undefined;
  if (tokens.isHyphen(start - 1) || (foodEnd === start && tokens.isGlued(start))) return undefined;
  // With no unit and no sign before it, a number may be part of a name: "Flour type 405".
  if (!measure.unit && (foodEnd === start || tokens.is(start - 1, 'open') || !tokens.isNumber(from)))
    return undefined;

  if (tokens.is(measure.next, 'dash', 'range') && !tokens.is(measure.next, 'or')) return undefined;
  const { next } = measure.unit ? readEquivalents(tokens, measure, locale) : measure;
  const end = tokens.past(next, 'close', 'stop');
  if (
    end < tokens.length &&
    !(tokens.is(end, 'comma', 'open') && foodEnd < start && !tokens.is(foodEnd, 'open'))
  )
    return undefined;
  const others = tokens.slice(tokens.past(measure.next, 'slash'), next).replace(/^\((.*)\)$/, '$1');
  return {
    quantity: measure.quantity,
    quantityMax: measure.quantityMax,
    unit: measure.unit ? tokens.at(measure.unitAt).text : null,
    food: `${tokens.slice(0, foodEnd)}${tokens.is(end, 'open') ? ' ' : ''}${tokens.slice(end)}`,
    asides: [
      tokens.slice(start, from),
      measure.unit ? tokens.slice(tokens.past(measure.afterCount, 'dash'), measure.unitAt) : '',
      others,
    ],
  };
}

/** Reads a line whose amount follows other words. Only its first number can be that amount. */
export function readLaterAmount(tokens: Tokens, locale: string): LineParts | undefined {
  const first = tokens.find(
    0,
    tokens.length,
    (index) =>
      tokens.isNumber(index) ||
      (tokens.is(index, 'article') && tokens.is(index - 2, 'part')) ||
      (index > 0 && !!readMeasure(tokens, index, locale)),
  );
  const start = tokens.backPast(first - 1, 'about') + 1;
  if (start === 0 || first === tokens.length || (tokens.is(0, 'notFood') && start <= 2)) return undefined;
  return (
    readPartOf(tokens, start, locale) ??
    readAfterLabel(tokens, start, locale) ??
    readAfterFood(tokens, start, locale)
  );
}
