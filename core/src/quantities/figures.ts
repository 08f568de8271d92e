import { COMMON_FRACTIONS, KITCHEN_FRACTIONS, mixedNumber, TINY_SPOONS, type Fraction } from './fractions';
import { marksOf } from './numerals';
import { findUnit, inflectUnit, isMetric, spelledForms } from './units';

/** Text for the eye, and the same for screen readers, which skip or garble ⅔, < and ≈. */
export interface Wording {
  text: string;
  spoken: string;
}

/** A number as it is shown. `value` is what a reader takes it for. */
export interface Figure extends Wording {
  value: number;
}

// 1.005 is stored as 1.00499999999999989. This lifts such slips over the half, and is far too small to
// lift an amount that is really below it.
const SLIP = 1 + 1e-14;

export const roundHalfUp = (value: number, decimals: number) =>
  Math.floor(value * 10 ** decimals * SLIP + 0.5) / 10 ** decimals;

/** The shortest digits that read back as the same number, with no exponent. */
export function decimalText(value: number, locale: string) {
  const [digits = '', exponent] = String(value).split('e-');
  const text = exponent ? `0.${'0'.repeat(Number(exponent) - 1)}${digits.replace('.', '')}` : digits;
  return text.includes('.') ? text.replace('.', marksOf(locale).decimal) : text;
}

export function decimalFigure(value: number, locale: string): Figure {
  const text = decimalText(value, locale);
  return { text, spoken: text, value };
}

const fractionFigure = (whole: number, fraction: Fraction): Figure => ({
  text: mixedNumber(whole, fraction),
  spoken: whole ? `${whole} and ${fraction.words}` : fraction.words,
  value: whole + fraction.value,
});

/** The figure for a scaled quantity: rounded to 2 decimals, or a common fraction within 0.01 of that. */
export function toFigure(quantity: number, locale = 'en'): Figure {
  const rounded = roundHalfUp(quantity, 2);
  if (rounded === 0 && quantity > 0) {
    const least = decimalText(0.01, locale);
    return { text: `<${least}`, spoken: `less than ${least}`, value: quantity };
  }
  const whole = Math.floor(rounded);
  const hundredths = Math.round((rounded - whole) * 100);
  // "Within 0.01", in whole numbers.
  const fraction = COMMON_FRACTIONS.find(
    ({ numerator, denominator }) => Math.abs(hundredths * denominator - numerator * 100) <= denominator,
  );
  return fraction ? fractionFigure(whole, fraction) : decimalFigure(rounded, locale);
}

export const formatQuantity = (quantity: number, locale?: string): string => toFigure(quantity, locale).text;

const ALL_FRACTIONS = [...KITCHEN_FRACTIONS, ...TINY_SPOONS];
/** More digits than anyone types. It only hides the noise of sums and of fractions such as 1/7. */
const MOST_DIGITS = 7;

/** The figure for a quantity that was not scaled. Metric amounts are not written in eighths. */
export function exactFigure(quantity: number, unit: string | null, locale: string): Figure {
  const whole = Math.floor(quantity);
  const fractions = isMetric(findUnit(unit)) ? COMMON_FRACTIONS : whole ? KITCHEN_FRACTIONS : ALL_FRACTIONS;
  const fraction = fractions.find(({ value }) => Math.abs(whole + value - quantity) < 1e-6);
  if (fraction) return fractionFigure(whole, fraction);
  const short = Number(quantity.toPrecision(MOST_DIGITS + String(whole).length));
  return Math.abs(short - quantity) < quantity * 1e-12
    ? decimalFigure(short, locale)
    : toFigure(quantity, locale);
}

/** The figure for what a tool measures: scales and jugs show decimals, and spoons fractions. */
export const measuredFigure = (count: number, unit: string | null, locale: string) =>
  isMetric(findUnit(unit)) ? decimalFigure(count, locale) : exactFigure(count, unit, locale);

export function joinWordings(wordings: Wording[], joint: string, spokenJoint: string): Wording {
  const filled = wordings.filter(({ text }) => text !== '');
  return {
    text: filled.map(({ text }) => text).join(joint),
    spoken: filled.map(({ spoken }) => spoken).join(spokenJoint),
  };
}

/** "1½ cups" or "2–3 cloves": no figure, one, or the two ends of a range, with a unit that agrees. */
export function withUnit(figures: Figure[], typed: string | null, gap = ' '): Wording {
  const top = figures.at(-1);
  const unit = typed ?? '';
  if (!top) return { text: unit, spoken: unit };
  const plural = top.value > 1;
  const [one, many] = spelledForms(unit) ?? findUnit(unit)?.words[0] ?? [unit, unit];
  const spoken = one === many && spelledForms(unit) ? unit : plural ? many : one;
  const numbers = joinWordings(figures[0]?.text === top.text ? [top] : figures, '–', ' to ');
  return joinWordings([numbers, { text: inflectUnit(unit, plural).replace(/ /g, gap), spoken }], gap, ' ');
}
