import { toPlainNumerals } from '../quantities/numerals';
import { parseQuantity } from '../quantities/parse-quantity';

const MOST_DURATIONS = 3;
const LONGEST_SEC = 72 * 3600;

const UNITS: [seconds: number, words: string][] = [
  [
    3600,
    'h|hrs?|hours?|std|stunden?|heures?|horas?|or[ae]|uur|uren|tim(?:me|mar|er)|godzin[yę]?|tuntia?|час(?:а|ов)?|ώρ(?:α|ες)',
  ],
  [60, 'mins?|mn|min[uú]t(?:es?|en|t?er|os?|[iyę])?|minuut(?:tia)?|perc(?:ig|et)?|минут[уы]?|λεπτ[άό]'],
  [1, 'secs?|seconds?|sek|sekund(?:en?|er|y)?|second(?:es?|en|i)|segundos?'],
];
const COUNTS: Record<string, number> = {
  'half an': 0.5,
  'half a': 0.5,
  'a half': 0.5,
  'quarter of an': 0.25,
  'one and a half': 1.5,
  'twenty five': 25,
  'forty five': 45,
  an: 1,
  a: 1,
  another: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  twelve: 12,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
};

// Only these follow a count in words: "a second batch" and "a timer" are no times.
const AFTER_WORDS = /^(hours?|min(ute)?s?|seconds)$/;

const COUNT = [
  String.raw`(?:\d{1,3}(?: |-| and ))?\d/\d`,
  String.raw`\d{1,4}(?:[.,]\d{1,2})?`,
  ...Object.keys(COUNTS).map((words) => words.replaceAll(' ', '[ -]')),
].join('|');
const RANGE_END = String.raw` ?(?:-|- ?to-?|to|or|bis|à|a|al|tot|till?|do) ?(?:${COUNT})`;
const UNIT = UNITS.map(([, words]) => `(${words})`).join('|');
// "1h30" has minutes with no word for them.
const HOURS_AND_MINUTES = /(\d) ?h ?([0-5]\d)\b(?! ?(?:m|°))/g;
const DURATION = new RegExp(
  String.raw`(?<![\p{L}\d/]|\d[.,])(${COUNT})(?:${RANGE_END})?[ -]?(?:more |further |additional )?(?:${UNIT})(?!\p{L})( and a half)?`,
  'gu',
);
const BETWEEN = /\bbetween (\d+) and (\d)/g;
const JOINS_PARTS = /^\.?,? ?(?:and |und |et |y |e |en |og |och )?$/;
const JOINS_RANGE = /^ ?(?:-|to|or|bis|à) ?$/;

function countOf(text: string) {
  const parsed = parseQuantity(text, 'en');
  return COUNTS[text.replaceAll('-', ' ')] ?? (parsed.ok ? parsed.quantity : null) ?? 0;
}

/** The times that a step's text names, in seconds. A range gives its lower end, which is when to look. */
export function durationsIn(stepText: string): number[] {
  const text = toPlainNumerals(stepText.toLowerCase())
    .replace(HOURS_AND_MINUTES, '$1 h $2 min')
    .replace(BETWEEN, '$1-$2')
    .replace(/(\d) and a half/g, '$1.5');
  const durations: { seconds: number; unit: number; end: number; isRangeEnd: boolean }[] = [];

  for (const match of text.matchAll(DURATION)) {
    const [whole, count = '', ...units] = match;
    const half = units.pop() ? 0.5 : 0;
    const unit = UNITS[units.findIndex(Boolean)]?.[0] ?? 0;
    if (/^\D/.test(count) && !AFTER_WORDS.test(units.find(Boolean) ?? '')) continue;
    const seconds = Math.round((countOf(count) + half) * unit);
    const end = match.index + whole.length;
    const previous = durations.at(-1);
    const gap = previous ? text.slice(previous.end, match.index) : '';
    if (previous && unit < previous.unit && JOINS_PARTS.test(gap))
      Object.assign(previous, { seconds: previous.seconds + seconds, unit, end });
    else durations.push({ seconds, unit, end, isRangeEnd: JOINS_RANGE.test(gap) });
  }

  const timed = durations.filter(
    ({ seconds, isRangeEnd }) => !isRangeEnd && seconds > 0 && seconds <= LONGEST_SEC,
  );
  return [...new Set(timed.map(({ seconds }) => seconds))].slice(0, MOST_DURATIONS);
}
