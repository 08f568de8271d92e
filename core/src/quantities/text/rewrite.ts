import { decimalFigure, measuredFigure, roundHalfUp, toFigure } from '../figures';
import { findHint } from '../hints/find-hint';
import { isExact, isWhole, type Hint, type Part } from '../hints/hint';
import { inOunces } from '../hints/scales';
import { isSpoonable } from '../hints/spoons';
import { leadOf } from '../hints/wording';
import { endsOf } from '../scale';
import { findUnit, inCaseOf, inflectUnit, isMetric, isWeight } from '../units';
import type { Measure } from './measures';
import type { Mention, ReadText } from './mentions';
import type { Tokens } from './tokens';

export interface Segment {
  text: string;
  /** What the recipe says, where `text` is a scaled amount. */
  written?: string;
}

/** New text for a stretch of the old, by offsets. */
interface Edit {
  start: number;
  end: number;
  text: string;
}

const isInDecimals = (tokens: Tokens, { from }: Measure) => /[.,]/.test(tokens.at(from).text);

/** Running text has no room for a figure and a hint, so it gets what can be measured, in its own unit if that works. */
function measurable(tokens: Tokens, measure: Measure, quantity: number): Hint {
  const { unit } = measure;
  const key = unit?.key ?? null;
  const asItIs = (count: number): Hint => ({ fit: 'exact', parts: [{ count, unit: key }] });
  if (measure.smallUnitAt && key === 'lb') {
    const ounces = roundHalfUp(quantity * 16, 0);
    const parts = [
      { count: Math.floor(ounces / 16), unit: key },
      { count: ounces % 16, unit: 'oz' },
    ];
    return ounces < 16
      ? inOunces(quantity * 16)
      : { fit: 'exact', parts: parts.filter(({ count }) => count > 0) };
  }
  if (isMetric(unit) || (isWeight(unit) && isInDecimals(tokens, measure))) {
    const isShort = quantity < 100 && isExact(roundHalfUp(quantity, quantity < 10 ? 2 : 1), quantity);
    const decimals = isShort ? 2 : (unit?.size ?? 1) > 1 ? (quantity < 10 ? 2 : 1) : quantity < 10 ? 1 : 0;
    if (quantity >= 1 || (isShort && unit?.size === 1 && quantity >= 0.1))
      return asItIs(roundHalfUp(quantity, decimals));
  }
  const { value } = toFigure(quantity);
  const works =
    unit?.kind === 'usVolume'
      ? isSpoonable(value, unit.key)
      : unit?.kind === 'usWeight' && isWhole(value * 4);
  return (!works && findHint(quantity, key, { units: 'asWritten', pint: 'unknown' })) || asItIs(value);
}

function editOf(tokens: Tokens, measure: Measure, ratio: number, locale: string): Edit {
  const { from, unit, unitAt, afterCount, next, smallUnitAt } = measure;
  const written = tokens.at(unitAt).text;
  const adjectives = unit ? tokens.slice(tokens.skip(afterCount, 'dash'), unitAt) : '';

  const isDecimal = isWeight(unit) && isInDecimals(tokens, measure);

  const numberOf = ({ count, unit: key }: Part) =>
    (isDecimal ? decimalFigure(count, locale) : measuredFigure(count, key, locale)).text;
  const withUnit = (part: Part, number = numberOf(part)) => {
    if (!part.unit) return number;
    const spelling = findUnit(part.unit) === unit ? written : part.unit;
    return `${number} ${adjectives && `${adjectives} `}${inflectUnit(spelling, part.count > 1)}`;
  };
  // "about scant 2 tbsp" says it twice.
  const isQualified = tokens.is(from - 1, 'about', 'fullness') || tokens.has(afterCount, unitAt, 'fullness');
  const describe = ({ fit, parts }: Hint) =>
    [
      parts.length > 0 && (isQualified || isMetric(unit)) ? '' : leadOf(fit),
      parts.map((part) => withUnit(part)).join(smallUnitAt || isWeight(unit) ? ' ' : ' + '),
    ]
      .filter(Boolean)
      .join(' ');

  const hints = endsOf(measure).map((end) => measurable(tokens, measure, end * ratio));
  const [low, high] = hints.map(({ parts }) => (parts.length === 1 ? parts[0] : undefined));
  const isPlainRange = low && high && low.unit === high.unit && low.count < high.count;
  const text = isPlainRange
    ? withUnit(high, `${numberOf(low)}–${numberOf(high)}`)
    : [...new Set(hints.map(describe))].join(' to ');
  // The article of "a ½ cup" would not fit "1 cup".
  const start =
    tokens.is(from - 1, 'article') && tokens.is(from - 2, 'english', 'link') && measure.quantity < 1
      ? from - 1
      : from;
  return { start: tokens.at(start).start, end: tokens.at(next - 1).end, text };
}

function editsOf(tokens: Tokens, mention: Mention, ratio: number, locale: string): Edit[] {
  const edits = mention.measures.map((measure) => editOf(tokens, measure, ratio, locale));
  const last = edits.at(-1);
  // "2 ½-pound fillets" would read as two and a half pounds.
  if (last && !mention.unit && tokens.isNumber(mention.next)) last.text += ' ×';
  const top = (mention.quantityMax ?? mention.quantity) * ratio;
  if (last && mention.needsTotal && ratio > 1) {
    last.text += ' total';
    if (tokens.text[last.end] === '.') last.end++;
  }
  if (last && mention.nounAt !== undefined) {
    const { text, forms, start, end } = tokens.at(mention.nounAt);
    const plural = (measurable(tokens, mention, top).parts[0]?.count ?? 1) > 1;
    const noun = forms ? inCaseOf(text, forms[plural ? 1 : 0]) : inflectUnit(text, plural);
    if (noun !== text)
      Object.assign(last, { end, text: last.text + tokens.text.slice(last.end, start) + noun });
  }
  return edits;
}

/** Gives any stretch of a text, by offsets, with its amounts scaled. */
export function rewriter({ tokens, mentions }: ReadText, ratio: number, locale: string) {
  const edits =
    ratio === 1
      ? []
      : mentions.flatMap((mention) =>
          mention.verdict === 'scales' ? editsOf(tokens, mention, ratio, locale) : [],
        );
  return (from = 0, to = tokens.text.length): Segment[] => {
    const segments: Segment[] = [];
    let done = from;
    for (const { start, end, text } of edits) {
      if (start < done || start >= to) continue;
      segments.push(
        { text: tokens.text.slice(done, start) },
        { text, written: tokens.text.slice(start, end) },
      );
      done = end;
    }
    segments.push({ text: tokens.text.slice(done, to) });
    return segments.filter(({ text }) => text !== '');
  };
}

export const textOf = (segments: Segment[]) => segments.map(({ text }) => text).join('');
