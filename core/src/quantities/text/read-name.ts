import type { Row } from '../scale';
import { findUnit, inMetric, isCounting, isMeasuring, isOnLabels, isWeight, type Unit } from '../units';
import { DICTIONARY } from '../words/dictionary';
import { splitFoodAndNote, type Span } from './food-and-note';
import { skipAdjectives } from './measures';
import { findMentions, isSize, phraseEnd, type Mention, type Verdict } from './mentions';
import { Tokens } from './tokens';
import { weighsAll } from './weight-of-counted';

/** What an ingredient's stored name holds. It is the same for any servings. */
export interface ReadName {
  tokens: Tokens;
  mentions: Mention[];
  food: Span[];
  notes: Span[];
  /** Whether it holds an amount that scaling leaves as it is. */
  hasDoubt: boolean;
}

interface Context {
  tokens: Tokens;
  quantity: number;
  unit?: Unit;
  /** Where the first note starts. */
  firstNote: number;
}

/** A number alone in brackets counts the food only if it is this small. Larger ones are grades and sizes. */
const LARGEST_LONE_COUNT = 12;
const CLAUSE_LENGTH = 8;

/** Whether it tells how the food is cut: "cut into 8 wedges". */
function isCutSize(tokens: Tokens, { from }: Mention) {
  const word = tokens.skipBack(from - 1, 'about', 'size');
  return (
    tokens.at(word).key === 'into' ||
    (tokens.is(word, 'into') && tokens.is(word - 1, 'preparation') && !tokens.at(from + 1).unit)
  );
}

/** Whether the words that follow in its clause say "each" or "per": "1 tsp salt per pound". */
function isPerSomething(tokens: Tokens, { after }: Mention) {
  const end = tokens.find(
    after,
    after + CLAUSE_LENGTH,
    (index) => !tokens.isWord(index) || tokens.is(index, 'plus', 'or'),
  );
  return tokens.has(after + 1, end, 'each', 'atATime');
}

function judgeCount({ tokens, unit, firstNote }: Context, mention: Mention): Verdict {
  const { from, after, quantity } = mention;
  const word = tokens.skipBack(from - 1, 'about');
  const countsThings =
    mention.unit !== undefined ||
    mention.nounAt !== undefined ||
    tokens.has(after, phraseEnd(tokens, after), 'countable');
  const isJoined = tokens.is(word, 'plus', 'or', 'and', 'leadsToAmount', 'of');
  // "7 grain bread", "Cure 81 ham".
  if (from < firstNote && !isJoined && (from === 0 || !countsThings)) return 'fixed';
  if (tokens.at(word).key === 'for') return 'doubt';
  if (countsThings) return 'scales';
  const standsAlone = isJoined || word < from - 1 || tokens.is(word, 'open', 'comma');
  if (!standsAlone) return 'doubt';
  if (tokens.isWord(after))
    return tokens.is(after, 'link') || (unit?.kind === 'container' && !isJoined) ? 'doubt' : 'scales';
  return isMeasuring(unit) && (word < from - 1 || quantity <= LARGEST_LONE_COUNT) ? 'scales' : 'doubt';
}

function judgeMeasure(context: Context, mention: Mention, before?: Mention): Verdict {
  const { tokens, quantity, unit, firstNote } = context;
  const { from, after } = mention;
  const word = tokens.skipBack(from - 1, 'about', 'fullness', 'more', 'article');
  const followsPack = before?.unit?.kind === 'container' && from - before.after <= CLAUSE_LENGTH / 2;
  if (
    tokens.is(tokens.skip(after, 'close', 'into'), 'total') ||
    tokens.is(tokens.skipBack(word, 'of', 'colon'), 'total')
  )
    return 'scales';
  if (followsPack && isOnLabels(mention.unit)) return 'fixed';
  if (tokens.is(word, 'each')) return 'fixed';
  if (isMeasuring(unit) || tokens.is(word, 'plus', 'minus', 'or', 'and', 'leadsToAmount', 'into'))
    return 'scales';
  // "1 boneless 3 pound roast".
  if (
    after < firstNote &&
    tokens.isWord(after) &&
    !tokens.is(after, 'link', 'opensNote') &&
    isOnLabels(mention.unit) &&
    !tokens.is(word, 'sizeLink')
  )
    return 'fixed';
  if (tokens.is(word, 'sizeLink') && isOnLabels(mention.unit))
    return unit?.kind === 'container' ? 'fixed' : 'doubt';
  if (unit?.kind === 'container' && isOnLabels(mention.unit))
    return quantity > 1 && word < from - 1 ? 'doubt' : 'fixed';
  if (tokens.has(0, firstNote, 'vessel') && !unit) return 'doubt';

  const pieceWeight = DICTIONARY.get(unit?.key ?? '')?.pieceWeight;
  mention.needsTotal =
    quantity === 1 && !tokens.isWord(after) && (isWeight(mention.unit) || unit?.kind === 'container');
  return weighsAll(tokens, mention, { count: quantity, from: 0, to: firstNote, pieceWeight })
    ? 'scales'
    : 'doubt';
}

function judge(context: Context, mention: Mention, before?: Mention): Verdict {
  const { tokens, unit } = context;
  // "3 cups sauce (a 700 ml jar)": the size stays, but one jar is no longer enough.
  const isLonePack =
    isMeasuring(unit) &&
    isSize(tokens, mention) &&
    before?.after !== tokens.skip(mention.after, 'close') &&
    tokens.at(mention.after).unit?.kind === 'container';
  if (isLonePack && !tokens.is(mention.from - 1, 'leadsToAmount')) return 'doubt';
  // "Three 8-ounce (680 g) packs": the second measure is of all three.
  const [one = 0, other = 0] = mention.measures.map((measure) =>
    measure.unit?.size ? inMetric(measure.quantity, measure.unit) : 0,
  );
  if (!isMeasuring(unit) && context.quantity > 1 && isWeight(mention.measures[1]?.unit) && other > 1.8 * one)
    return 'doubt';
  if (mention.verdict) return mention.verdict;
  if (isCutSize(tokens, mention) || isPerSomething(tokens, mention)) return 'fixed';
  return isMeasuring(mention.unit) ? judgeMeasure(context, mention, before) : judgeCount(context, mention);
}

/** Whether a line with no quantity opens with an amount all the same: "Small bunch of dill", "14-oz can beans". */
function impliesOne(tokens: Tokens, [first]: Mention[]) {
  const { unit } = tokens.at(skipAdjectives(tokens, tokens.skip(0, 'article')));
  const opensWithUnit =
    (isCounting(unit) && unit?.kind !== 'dash') || (isMeasuring(unit) && tokens.is(1, 'of'));
  return (opensWithUnit && tokens.length > 1) || (first?.from === 0 && isSize(tokens, first));
}

function read({ name, quantity, unit }: Row): ReadName {
  const tokens = new Tokens(name);
  const mentions = findMentions(tokens);
  const firstNote = tokens.find(0, tokens.length, (index) => tokens.is(index, 'open', 'comma'));
  for (const [index, mention] of mentions.entries()) {
    // A row with no quantity stays unscaled, whatever it says.
    const isSettled =
      mention.verdict === 'fixed' || isCutSize(tokens, mention) || isPerSomething(tokens, mention);
    mention.verdict =
      quantity === null
        ? isSettled
          ? 'fixed'
          : 'doubt'
        : judge({ tokens, quantity, unit: findUnit(unit), firstNote }, mention, mentions[index - 1]);
  }
  const hasDoubt =
    mentions.some(({ verdict }) => verdict === 'doubt') ||
    (quantity === null && impliesOne(tokens, mentions));
  return { tokens, mentions, hasDoubt, ...splitFoodAndNote(tokens, mentions, quantity !== null) };
}

const MAX_REMEMBERED = 1000;
const remembered = new Map<string, ReadName>();

/** Every step of the stepper asks for the same names again, so the latest ones are kept. */
export function readName(row: Row): ReadName {
  const key = `${row.quantity}\n${row.unit}\n${row.name}`;
  let found = remembered.get(key);
  if (!found) {
    if (remembered.size >= MAX_REMEMBERED) remembered.clear();
    remembered.set(key, (found = read(row)));
  }
  return found;
}
