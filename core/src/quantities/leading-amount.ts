import { LIMITS } from '../limits';
import { HAS_NUMERAL, STARTS_WITH_NUMERAL, takeCount, takeMeasure, takeUnit, type Count } from './measures';
import type { Unit } from './units';

/** A line taken apart. `notes` are the words that stood in and around its amount. */
export interface Reading extends Count {
  unit: string | null;
  food: string;
  notes: string[];
}

const FULLNESS = 'generous|scant|heaped|heaping|rounded|level|good|full|packed';
const QUALIFIER = new RegExp(
  `^(?:(?:an? )?(?:slightly )?(?:${FULLNESS}) |(?:about|around|roughly|approximately|approx|circa|ca|at least|up to|optional)[.:]? |[~≈] ?)+`,
  'i',
);
const UNIT_ADJECTIVES = new RegExp(
  `^(?: (?:${FULLNESS}|large|medium|small|big|little|tiny|extra|very|thin|thick|fat|plump|long|wide|whole|fresh|firmly|loosely|lightly|tightly|sized?|to|or)(?!\\p{L})[,]?(?:-\\w+)*){1,3}`,
  'iu',
);

/** After these a number is no amount: "2% milk", "5 spice", "9 x 13", "30 minutes". */
const NOT_A_COUNT =
  /^(?: ?[%°º"”″'’/:)*+=×]|[.,]\d| ?(?:percent|per cent|degrees?|minutes?|mins?|hours?|spice|up|by|to|or|and|plus|hundred|thousand|million|thirds?|fourths?|quarters? (?:of|cup)|half (?:of|cup)|island)\b)/i;

/** "2-15 oz cans" is two cans, while "14-15 oz can" is a range. */
const COUNT_DASH_SIZE =
  /^(\d{1,2}) ?[-–—] ?(?=(\d+)[\d.]*[ -]?(?:oz|ounces?|g|grams?|ml)\.? (?:can|tin|jar|pack|pkg|box|bag|bottle|carton|container|block|tub))/i;
const splitCountFromSize = (written: string, count: string, size: string) =>
  Number(size) > 2 * Number(count) ? `${count} ` : written;

/** Two numbers in a row that may be one, mistyped: "2 150 g", "1 .5 kg", "1, 5 kg", "1 4 cup". */
const SIZE_IN_DOUBT = /^(?:,| [.,]| \d{3} | \d+ (?:c|cups?|tsp|tbsp|teaspoons?|tablespoons?)\b)/i;

/** A short word between two numbers may join them in another language: "2 bis 3", "3 à 4", "1 e 1/2". */
const LINKED_NUMBER = /^ ?\p{L}{1,5} ?[\d¼-¾⅐-⅞]/u;

const isCountWord = (unit?: Unit) => unit?.kind === 'count';
const between = (text: string, rest: string) => text.slice(0, text.length - rest.length).trim();

function takeBracket(text: string) {
  const match = /^ ?[([]([^()[\]]*)[)\]]/.exec(text);
  return match && { note: match[1]?.trim() ?? '', rest: text.slice(match[0].length) };
}

/** The same amount in other units: "/7oz", "/1lb 2oz", "or 240 ml". */
function takeEquivalent(text: string, locale: string) {
  const start = /^ ?[/|] ?| or (?=\d)/y.exec(text)?.[0];
  const first = start ? takeMeasure(text.slice(start.length), locale) : undefined;
  if (!start || !first) return undefined;
  const { rest } = takeMeasure(first.rest.trimStart(), locale) ?? first;
  return { note: between(text, rest).replace(/^[/|] ?/, ''), rest };
}

/** The size of each thing counted: the "400g" of "2 x 400g tins", or anything in brackets. */
function takeSize(text: string, locale: string) {
  const bracket = takeBracket(text);
  if (bracket) return bracket;
  const measure = /^[ -]/.test(text) ? takeMeasure(text.slice(1), locale) : undefined;
  if (!measure || isCountWord(measure.unit)) return undefined;
  const { rest } = takeEquivalent(measure.rest, locale) ?? measure;
  return { note: between(text, rest), rest };
}

/** Joins a second measure to the first: "1 lb 2 oz", "1 cup plus 2 tbsp", "100 g - 150 g". */
function joinSecondMeasure(count: Count, unit: Unit, text: string, locale: string) {
  const joint = /^,? ?(plus|and|\+|minus|less|to|[-–—])? ?/i.exec(text);
  const word = joint?.[1]?.toLowerCase() ?? 'plus';
  const second = takeMeasure(text.slice(joint?.[0].length), locale);
  if (!second || (!joint?.[1] && !unit.size)) return { ...count, rest: text };
  if (count.quantityMax || second.quantityMax) return undefined;

  if (/^(to|[-–—])$/.test(word)) {
    const rises = second.unit === unit && second.quantity > count.quantity;
    return rises ? { quantity: count.quantity, quantityMax: second.quantity, rest: second.rest } : undefined;
  }
  if (!unit.size || !second.unit.size || second.unit.kind !== unit.kind) {
    return joint?.[1] ? undefined : { ...count, rest: text };
  }
  const part = second.quantity * second.unit.size;
  if (!joint?.[1] && part >= unit.size) return { ...count, rest: text };
  const quantity = (count.quantity * unit.size + (/minus|less/.test(word) ? -part : part)) / unit.size;
  return quantity > 0 && quantity <= LIMITS.typedQuantity ? { quantity, rest: second.rest } : undefined;
}

function readAfterUnit(
  count: Count,
  taken: NonNullable<ReturnType<typeof takeUnit>>,
  notes: string[],
  locale: string,
) {
  // A length measures ginger, but only describes a tortilla or a tin.
  if (
    taken.unit.kind === 'length' &&
    !/\b(piece|knob|chunk|ginger|galangal|cinnamon|cucumber)\b/i.test(taken.rest)
  ) {
    return undefined;
  }
  const joined = joinSecondMeasure(count, taken.unit, taken.rest, locale);
  if (!joined) return undefined;
  const { quantity, quantityMax } = joined;
  let food = joined.rest;
  for (let aside; (aside = takeEquivalent(food, locale) ?? takeBracket(food)); food = aside.rest) {
    notes.push(aside.note);
  }
  // "1 cup (140 g) plus 2 tbsp flour": the first measure alone would be too little.
  if (/^ ?(plus|minus|less|to|\+|[-–—/]) ?[\d¼-¾⅐-⅞]/i.test(food)) return undefined;
  return { quantity, quantityMax, unit: taken.typed, food, notes };
}

/** Reads a line that opens with its amount. Undefined when it does not, or when the amount is in doubt. */
export function readLeadingAmount(line: string, locale: string): Reading | undefined {
  const qualifier = QUALIFIER.exec(line)?.[0] ?? '';
  const notes = [qualifier.replace(/[: ]+$/, '')];
  const text = line.slice(qualifier.length).replace(COUNT_DASH_SIZE, splitCountFromSize);
  const article = /^an?(?= )/i.test(text);
  const count = article ? { quantity: 1, rest: text.replace(/^an?/i, '') } : takeCount(text, locale);
  if (!count || NOT_A_COUNT.test(count.rest.replace(/^ ?×/, ''))) return undefined;

  const times = /^ ?(?:×|x(?![a-z])) ?/i.exec(count.rest)?.[0];
  let rest = times ? ` ${count.rest.slice(times.length)}` : count.rest.replace(/^,(?= )/, '');
  if (count.quantity < 1) rest = rest.replace(/^ (?:of )?an?(?= )/i, '');

  const size = takeSize(rest, locale);
  if (size) {
    const isPan = times && /^\d+ ?(cm|in)/.test(size.note) && /\b(pan|dish|tin|tray)\b/.test(size.rest);
    if (isPan || rest.startsWith('-')) return undefined;
    notes.push(size.note);
    rest = size.rest;
  }

  const adjectives = UNIT_ADJECTIVES.exec(rest)?.[0] ?? '';
  const taken = takeUnit(rest.slice(adjectives.length));
  const namesFood = taken && /^ ?[^\s,]/.test(taken.rest.replace(/\([^)]*\)/g, '').trim());
  // In "6 whole cloves" the cloves are the food.
  if (taken && (namesFood || !isCountWord(taken.unit))) {
    // "2 1/2-pound lobsters" may be two small ones.
    if (/^\d+ (\d+\/\d+|[¼-¾⅐-⅞])-[a-z]/.test(text)) return undefined;
    return readAfterUnit(count, taken, [...notes, adjectives.trim()], locale);
  }

  // "7up" and "00 flour" are names.
  const isGlued = !/^ |^\p{L}{4}/u.test(rest);
  const runsOn = !size && STARTS_WITH_NUMERAL.test(rest.trimStart()) && !/^ \d+[%-]/.test(rest);
  const isBareSize = size && !times && !takeBracket(count.rest);
  const mayBeOneNumber = isBareSize && (!Number.isInteger(count.quantity) || SIZE_IN_DOUBT.test(count.rest));
  const isLinked = !size && !adjectives && LINKED_NUMBER.test(rest);
  if (article || isGlued || runsOn || isLinked || mayBeOneNumber || /^0\d/.test(text)) return undefined;
  if (times && HAS_NUMERAL.test(rest.charAt(1)) && !size) return undefined;
  return { quantity: count.quantity, quantityMax: count.quantityMax, unit: null, food: rest, notes };
}
