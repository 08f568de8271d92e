import type { Row } from '../scale';
import { inMetric, isMeasuring, isMetric, isOnLabels } from '../units';
import { skipAdjectives } from './measures';
import { findMentions, phraseEnd, type Mention, type Verdict } from './mentions';
import { Pantry, type Listed } from './pantry';
import { surroundingsOf, type Surroundings } from './sentences';
import { stemOf } from './stems';
import { Tokens } from './tokens';
import { weighsAll } from './weight-of-counted';

interface Step {
  tokens: Tokens;
  pantry: Pantry;
  language: 'english' | 'other' | 'unknown';
  /** Where it last says "repeat". What stands before that may be for one of many pieces. */
  repeatAt: number;
}

/** An amount with what the step says around it. */
interface Placed extends Mention, Surroundings {
  /** The end of the words that it counts. */
  end: number;
  named: Listed[];
  /** Whether the list has just this amount of this food. It is then all of it, and no share of one piece. */
  isAllOfIt: boolean;
}

/** Less batter or filling than this, in grams or millilitres, may be for one piece. */
const LARGEST_PORTION = 230;

const BRACKET_LENGTH = 12;

function languageOf(tokens: Tokens): Step['language'] {
  let [english, other] = [0, 0];
  for (let index = 0; index < tokens.length; index++) {
    english += Number(
      tokens.is(index, 'english') || /^(tsp|tbsp|cup|oz|lb)$/.test(tokens.at(index).unit?.key ?? ''),
    );
    other += Number(tokens.is(index, 'otherLanguage'));
  }
  return other > english ? 'other' : english > 0 ? 'english' : 'unknown';
}

/** The position past "each," or a bracket, where the food of an amount is named. */
function startOfFood(tokens: Tokens, after: number) {
  if (tokens.at(after).key === 'each') return tokens.skip(after + 1, 'comma', 'colon');
  if (!tokens.is(after, 'open')) return after;
  return tokens.skip(
    tokens.find(after, after + BRACKET_LENGTH, (index) => tokens.is(index, 'close')),
    'close',
  );
}

function place({ tokens, pantry }: Step, mention: Mention): Placed {
  const { from, after, unit } = mention;
  const start = startOfFood(tokens, after);
  const end = phraseEnd(tokens, start);
  // In "the rice (1 cup)" the food comes first.
  const open = tokens.skipBack(from - 1, 'about');
  const named = pantry.namedIn(tokens, start, end);
  if (named.length === 0 && tokens.is(open, 'open'))
    named.push(...pantry.namedIn(tokens, Math.max(0, open - 2), open));
  const isListed = mention.measures.some(({ quantity }, index) =>
    pantry.lists(quantity, mention.measures[index]?.unit ?? unit, named),
  );
  return { ...mention, ...surroundingsOf(tokens, mention), end, named, isAllOfIt: isListed };
}

const mayBePortion = ({ quantity, unit }: Mention) =>
  !unit?.size || inMetric(quantity, unit) < LARGEST_PORTION;

/** An amount of an ingredient scales, unless it may be what goes into one piece. */
function judgeShare({ tokens, language, repeatAt }: Step, amount: Placed): Verdict {
  const isOfBatch = tokens.is(tokens.skipBack(amount.from - 1, 'about'), 'more') && !amount.isOfEach;
  if (isOfBatch || (amount.isAllOfIt && !amount.isOfEach)) return 'scales';
  if (amount.isOfEach) return language === 'english' && !amount.isAllOfIt ? 'fixed' : 'doubt';
  const mayBeForOne = (amount.isOfOnePiece || repeatAt > amount.from) && mayBePortion(amount);
  return language === 'unknown' || amount.mayBeOfEach || mayBeForOne ? 'doubt' : 'scales';
}

/** "a 2 litre dish", "a pot (6 quarts)", "¼ cup measure". */
function isToolSize({ tokens, language }: Step, { from, after, end, quantity, isAllOfIt }: Placed) {
  if (isAllOfIt && !tokens.is(after, 'vessel')) return false;
  const word = tokens.skipBack(from - 1, 'about', 'size');
  const namesTool = !tokens.is(after, 'of') && tokens.has(after, end, 'vessel');
  const followsTool = tokens.is(word, 'open', 'sizeLink') && tokens.is(word - 1, 'vessel');
  const followsArticle =
    language === 'english' && tokens.is(word, 'article') && quantity >= 1 && !tokens.is(after, 'of');
  return namesTool || followsTool || followsArticle;
}

function judgeMeasure(step: Step, amount: Placed, before?: Mention): Verdict {
  const { tokens, pantry } = step;
  const { from, after, end, unit, quantity, named } = amount;
  const word = tokens.skipBack(from - 1, 'about');
  if (
    isToolSize(step, amount) ||
    tokens.at(word).key === 'into' ||
    (tokens.is(word, 'of') && /^batch/.test(tokens.at(word - 1).key))
  )
    return 'fixed';
  if (tokens.is(word, 'sizeLink') && isOnLabels(unit) && !tokens.is(word - 1, 'total') && !amount.isAllOfIt)
    return 'doubt';

  // "1 can of beans (14 oz)", "4 fillets (600 g)".
  if (
    tokens.is(word, 'open') &&
    isOnLabels(unit) &&
    before &&
    !isMeasuring(before.unit) &&
    word <= phraseEnd(tokens, before.after)
  ) {
    if (before.unit?.kind === 'container' || before.verdict === 'fixed') return 'fixed';
    return before.verdict === 'scales' &&
      weighsAll(tokens, amount, { count: before.quantity, from: before.from, to: word })
      ? 'scales'
      : 'doubt';
  }
  if (
    tokens.is(word, 'open') &&
    isOnLabels(unit) &&
    tokens.has(word - 3, word, 'portion') &&
    !amount.isAllOfIt
  )
    return 'doubt';

  if (tokens.is(word, 'open') && before?.verdict && before.after === word && isMeasuring(before.unit))
    return before.verdict;
  // "Make a cup of tea", "1 cup each of rice".
  if (tokens.is(from, 'article') && named.length === 0 && !/^(water|oil)$/.test(tokens.at(end - 1).key))
    return 'fixed';
  if (tokens.at(after).key === 'each' && !(named.length > 0 && tokens.is(end, 'and', 'comma')))
    return 'doubt';

  const isKept = amount.follows('keeping');
  const isMixture = tokens.has(after, end, 'mixture') && !amount.isAllOfIt;

  const namesNothing = end === after && named.length === 0;
  const shapesPieces = tokens.is(end - 1, 'portion') && !amount.isAllOfIt && named.length === 0;
  if (amount.isOfEach || isKept) return judgeShare(step, amount);
  if (namesNothing)
    return isMetric(unit) && pantry.lists(quantity, unit) && !amount.mayBeOfEach ? 'scales' : 'doubt';
  return (isMixture && mayBePortion(amount)) || shapesPieces ? 'doubt' : judgeShare(step, amount);
}

function judgeCount(step: Step, amount: Placed): Verdict {
  const { tokens, language } = step;
  const { from, after, end, unit, unitAt, named, quantity } = amount;
  const word = tokens.skipBack(from - 1, 'about', 'definite');
  // A step may open with its own number.
  if (from === 0 && !unit && !amount.isAllOfIt && /^\p{Lu}/u.test(tokens.at(after).text)) {
    return step.pantry.namedIn(tokens, after, after + 1).some((listed) => listed.isCounted)
      ? 'doubt'
      : 'fixed';
  }
  // "⅓ milk" is a share, and "½ lemon" a count.
  if (quantity < 1 && !unit && amount.nounAt === undefined && !amount.isAllOfIt) {
    return language !== 'english' && named.some((listed) => listed.isCounted) ? 'doubt' : 'fixed';
  }
  const isShaped = (index: number) =>
    tokens.is(index, 'portion', 'vessel') &&
    !named.some(({ stems }) => stems.has(stemOf(tokens.at(index).key)));
  const countsPieces =
    tokens.find(unit ? unitAt : after, end, isShaped) < end || tokens.at(word).key === 'into';

  const isSold = unit !== undefined && (unit.kind !== 'count' || !tokens.is(unitAt, 'portion'));
  const isCounted =
    named.some((listed) => listed.isCounted) || (named.length > 0 && amount.nounAt !== undefined);
  if (!countsPieces && (isSold ? named.length > 0 || unit.kind === 'dash' : isCounted)) {
    // "Put one breast in the pan" goes through them one by one.
    const isOneOfMany =
      quantity === 1 &&
      !amount.isAllOfIt &&
      !tokens.is(amount.nounAt ?? unitAt, 'mixedIn') &&
      unit?.kind !== 'dash' &&
      tokens.at(amount.nounAt ?? unitAt).unit?.kind !== 'container';
    const isMoreThanListed =
      !unit &&
      !amount.isAllOfIt &&
      named.every(({ amounts }) =>
        amounts.every((listed) => !isMeasuring(listed.unit) && listed.quantity < quantity),
      );
    const verdict = judgeShare(step, amount);
    return verdict === 'scales' && (isOneOfMany || isMoreThanListed) ? 'doubt' : verdict;
  }
  if (language === 'unknown') return 'doubt';
  if (amount.isOfEach && language === 'english') return 'fixed';
  // "Divide into 12 balls": more servings mean more balls or larger ones, which the cook has to choose.
  if (amount.follows('dividing') && quantity > 2) return 'doubt';
  const mayBeFood =
    named.length > 0 ||
    tokens.is(skipAdjectives(tokens, after), 'countable') ||
    (language !== 'english' && tokens.isWord(after) && !tokens.is(after, 'link'));
  return !countsPieces && (mayBeFood || isSold) ? 'doubt' : 'fixed';
}

function read(text: string, pantry: Pantry) {
  const tokens = new Tokens(text);
  let repeatAt = tokens.length;
  while (repeatAt >= 0 && !tokens.is(repeatAt, 'repeat')) repeatAt--;
  const step: Step = { tokens, pantry, language: languageOf(tokens), repeatAt };
  const mentions = findMentions(tokens);
  for (const [index, mention] of mentions.entries()) {
    mention.verdict ??= isMeasuring(mention.unit)
      ? judgeMeasure(step, place(step, mention), mentions[index - 1])
      : judgeCount(step, place(step, mention));
  }
  return { tokens, mentions, hasDoubt: mentions.some(({ verdict }) => verdict === 'doubt') };
}

const byRecipe = new WeakMap<
  readonly Row[],
  { pantry: Pantry; steps: Map<string, ReturnType<typeof read>> }
>();

/** The amounts in a step and what scaling does to each. A step is read once for each list of ingredients. */
export function readStep(text: string, ingredients: readonly Row[]) {
  const recipe = byRecipe.get(ingredients) ?? { pantry: new Pantry(ingredients), steps: new Map() };
  byRecipe.set(ingredients, recipe);
  const step: ReturnType<typeof read> = recipe.steps.get(text) ?? read(text, recipe.pantry);
  recipe.steps.set(text, step);
  return step;
}
