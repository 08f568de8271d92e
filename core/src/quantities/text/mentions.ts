import { isMeasuring, isOnLabels } from '../units';
import { isHyphenated, readEquivalents, readMeasure, skipAdjectives, type Measure } from './measures';
import type { Tokens } from './tokens';

/** What a change of servings does to a number. One in doubt stays as written, and is marked. */
export type Verdict = 'scales' | 'fixed' | 'doubt';

/** A number in a name or a step, with its unit and any equivalents: "½ cup (120 ml)". */
export interface Mention extends Measure {
  /** Each measure that it holds, the first included. */
  measures: Measure[];
  /** Where the words that it counts start: after its equivalents, or after the size in "2 (14 oz) cans". */
  after: number;
  /** Set where the words next to it settle the matter, be it in a name or in a step. */
  verdict?: Verdict;
  /** The thing that it counts, where that word has to agree in number. */
  nounAt?: number;
  /** A bare weight that reads as the weight of one unless it says "total". */
  needsTotal?: boolean;
}

/** How many words after an amount can still name what it counts. */
const PHRASE_LENGTH = 5;

/** The end of the words that an amount counts, such as "of the chopped walnuts". */
export const phraseEnd = (tokens: Tokens, from: number) =>
  tokens.find(from, from + PHRASE_LENGTH, (index) =>
    tokens.isWord(index) ? tokens.is(index, 'link') : !tokens.isHyphen(index),
  );

/** "a teaspoon of water" is an amount, and "a teaspoon" alone is a tool. */
function readArticle(tokens: Tokens, from: number): Measure | undefined {
  const unitAt = skipAdjectives(tokens, from + 1);
  const { unit } = tokens.at(unitAt);
  if (!tokens.is(from, 'article') || !isMeasuring(unit) || !tokens.is(unitAt + 1, 'of', 'open'))
    return undefined;
  return { quantity: 1, from, afterCount: from + 1, unit, unitAt, next: unitAt + 1 };
}

function readMention(tokens: Tokens, from: number): Mention | undefined {
  const measure = readMeasure(tokens, from) ?? readArticle(tokens, from);
  if (!measure) return undefined;
  const { unit, next } = measure;
  // Number words are everywhere ("one side", "the two"), so they count only before something that can be counted.
  const countsThings = tokens.isNumber(next) || tokens.is(skipAdjectives(tokens, next), 'countable', 'open');
  if (!tokens.isNumber(from) && !unit && !countsThings) return undefined;
  // After "1 can" or "2 slices", another measure may be the size of one.
  const isWhole = isMeasuring(unit) || unit?.kind === 'length' || unit?.key === 'stick';
  const equivalents = isWhole ? readEquivalents(tokens, measure) : { measures: [], next };
  return { ...measure, measures: [measure, ...equivalents.measures], after: equivalents.next };
}

/** A time, a heat, a length, a percentage, a price, or a number that names something. */
function isNoAmount(tokens: Tokens, { from, next, unit }: Mention, before?: Mention) {
  if (unit) return unit.kind === 'length';
  const label = tokens.skipBack(from - 1, 'colon', 'open');
  const isInName = tokens.isGlued(from) && /^[a-wyz]/i.test(tokens.at(from - 1).key);
  const isOrdinal = tokens.isGlued(next) && /^[a-wyz]{1,2}$/.test(tokens.at(next).key);
  const isRatio = tokens.is(next, 'colon') && tokens.isNumber(next + 1);
  const isListNumber = from === 0 && tokens.is(next, 'stop', 'close', 'colon');
  const continues =
    before?.verdict === 'fixed' &&
    before.after === from - 1 &&
    tokens.is(from - 1, 'colon', 'times', 'dash', 'slash');
  return (
    tokens.is(label, 'label') ||
    tokens.is(skipAdjectives(tokens, tokens.skip(next, 'dash')), 'notAnAmount') ||
    (tokens.isHyphen(next) && tokens.isWord(next + 1) && !tokens.is(next + 1, 'range')) ||
    (tokens.at(next).key === '*' && tokens.is(next + 1, 'notAnAmount')) ||
    /^0\d/.test(tokens.at(from).text) ||
    isInName ||
    isOrdinal ||
    isRatio ||
    isListNumber ||
    continues
  );
}

/** Whether a count stands right before this measure, as in "2 x 400 g" or "4 (6 oz)". */
const followsCount = (tokens: Tokens, { from, unit }: Mention, before: Mention) =>
  !before.unit &&
  before.verdict === undefined &&
  (isMeasuring(unit) || unit?.kind === 'length') &&
  tokens.skip(before.next, 'times', 'open', 'dash', 'about') === from;

/** "150 g each" and "¼ cup at a time", but not "¼ tsp each of salt and pepper". */
function isOfEach(tokens: Tokens, { after, unit }: Mention) {
  const index = tokens.skip(after, 'close', 'open', 'size');
  if (tokens.at(index).key !== 'each') return tokens.is(index, 'each', 'atATime');
  const word = tokens.skip(index + 1, 'colon', unit?.key === 'tsp' ? 'comma' : 'colon');
  return (
    !tokens.isWord(word) || tokens.is(word, 'link', 'manner', 'preparation', 'opensNote') || index > after
  );
}

/** "14-ounce", "400 g tin", "1 tbsp pieces". */
export function isSize(tokens: Tokens, mention: Mention) {
  const word = skipAdjectives(tokens, tokens.skip(mention.after, 'close'));
  const isPack =
    tokens.at(word).unit?.kind === 'container' && mention.measures.some(({ unit }) => isOnLabels(unit));
  const isShape = tokens.is(mention.after, 'portion') || tokens.isHyphen(mention.after);
  return (
    isMeasuring(mention.unit) &&
    (isPack || isShape || (isHyphenated(tokens, mention) && mention.unit?.key !== 'cup'))
  );
}

/** Settles a count together with the measure that follows it. */
function judgePair(tokens: Tokens, count: Mention, size: Mention) {
  const word = tokens.skip(size.after, 'close');
  const isDimension =
    size.unit?.kind === 'length' && !tokens.is(count.next, 'open') && size.from > count.next;
  // "1 500 g" may be one number, and "2 - 1 cup" a range.
  const isClear =
    isSize(tokens, size) ||
    size.unit?.kind === 'length' ||
    tokens.is(count.next, 'times') ||
    tokens.is(word, 'cut');
  if (isDimension) count.verdict = 'fixed';
  else if (!isClear && !tokens.is(count.next, 'open')) count.verdict = 'doubt';
  count.after = word;
  size.verdict = isClear ? 'fixed' : 'doubt';
}

/** Whether a bare number and the next may be one amount in words that are not known: "1 e ½ tazza". */
function isLinked(tokens: Tokens, before: Mention, mention: Mention) {
  if (before.unit || before.verdict || mention.from - before.next > 2) return false;
  const { text, kind, forms } = tokens.at(before.next);
  const isJoint =
    tokens.is(before.next, 'dash', 'range', 'times', 'and', 'slash') ||
    (kind === 'word' && text.length < 4 && !forms);
  return (
    isJoint &&
    !tokens.is(before.next, 'of') &&
    (mention.from === before.next + 1 || tokens.is(before.next + 1, 'range'))
  );
}

function findNoun(tokens: Tokens, { unit, after }: Mention) {
  if (unit) return undefined;
  const end = phraseEnd(tokens, after);
  const isNoun = (index: number) => !!(tokens.at(index).forms ?? tokens.at(index).unit);
  const endsName = (index: number) =>
    index + 1 === end || tokens.is(index + 1, 'preparation', 'manner', 'of');
  const index = tokens.find(
    after,
    end,
    (at) => tokens.is(at, 'of', 'definite') || (isNoun(at) && endsName(at)),
  );
  return index < end && isNoun(index) ? index : undefined;
}

/** Every number in a text. Those that the words next to them settle have their verdict. */
export function findMentions(tokens: Tokens): Mention[] {
  const mentions: Mention[] = [];
  for (let index = 0; index < tokens.length;) {
    const mention = readMention(tokens, index);
    index = mention?.after ?? index + 1;
    if (!mention) continue;
    const before = mentions.at(-1);
    mentions.push(mention);

    const isProportion =
      !mention.unit &&
      (mention.quantityMax ?? mention.quantity) < 1 &&
      tokens.is(tokens.skip(mention.next, 'of'), 'definite');
    if (
      isNoAmount(tokens, mention, before) ||
      isProportion ||
      isOfEach(tokens, mention) ||
      isSize(tokens, mention)
    ) {
      mention.verdict = 'fixed';
    } else if (mention.measures.some(({ quantity }) => Number.isNaN(quantity))) {
      mention.verdict = mention.unit || mention.from === 0 ? 'doubt' : 'fixed';
    }
    if (!before) continue;
    if (followsCount(tokens, mention, before)) judgePair(tokens, before, mention);
    else if (isLinked(tokens, before, mention)) {
      const isDimension = tokens.is(before.next, 'times') && (!mention.unit || mention.unit.key === 'sheet');
      before.verdict = mention.verdict ??= isDimension ? 'fixed' : 'doubt';
    }
  }
  for (const mention of mentions) mention.nounAt = findNoun(tokens, mention);
  return mentions;
}
