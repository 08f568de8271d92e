import { COMMON_FRACTIONS, KITCHEN_FRACTIONS, mixedNumber, TINY_SPOONS } from './fractions';
import type { Amount } from './scale';
import { findUnit, inflectUnit } from './units';

// 1.005 is stored as 1.00499999999999989. This lifts such slips over the half, and is far too small to
// lift an amount that is really below it.
const SLIP = 1 + 1e-14;

export const roundHalfUp = (value: number, decimals: number) =>
  Math.floor(value * 10 ** decimals * SLIP + 0.5) / 10 ** decimals;

/** The figure that stands for a quantity, and the number that a reader takes it for. */
export function toFigure(quantity: number): { text: string; value: number } {
  const rounded = roundHalfUp(quantity, 2);
  if (rounded === 0 && quantity > 0) return { text: '<0.01', value: quantity };
  const whole = Math.floor(rounded);
  const hundredths = Math.round((rounded - whole) * 100);
  // "Within 0.01", in whole numbers.
  const fraction = COMMON_FRACTIONS.find(
    ({ numerator, denominator }) => Math.abs(hundredths * denominator - numerator * 100) <= denominator,
  );
  return fraction
    ? { text: mixedNumber(whole, fraction), value: whole + fraction.value }
    : { text: String(rounded), value: rounded };
}

export const formatQuantity = (quantity: number): string => toFigure(quantity).text;

type LooseAmount = Partial<Amount>;

function figuresOf({ quantity = null, quantityMax }: LooseAmount) {
  if (quantity === null) return { figures: [], plural: false };
  const top = toFigure(quantityMax ?? quantity);
  return { figures: [...new Set([formatQuantity(quantity), top.text])], plural: top.value > 1 };
}

/** "1½ cups", "2–3 cloves", or '' when there is nothing to show. */
export function formatAmount(amount: LooseAmount): string {
  const { figures, plural } = figuresOf(amount);
  const unit = amount.unit ?? '';
  return figures.length ? `${figures.join('–')} ${inflectUnit(unit, plural)}`.trim() : unit;
}

const WORDS_BY_GLYPH = new Map(
  [...KITCHEN_FRACTIONS, ...TINY_SPOONS].map(({ glyph, words }) => [glyph, words]),
);

/** Figures and hints in words, since screen readers skip or garble ⅔, < and ≈. */
export const speakFigures = (text: string) =>
  text
    .replace(/(\d?)([¼-¾⅓-⅞]|1\/\d\d)/g, (_, digit: string, glyph: string) =>
      [digit, WORDS_BY_GLYPH.get(glyph) ?? glyph].filter(Boolean).join(' and '),
    )
    .replace('–', ' to ')
    .replace(/</g, 'less than ')
    .replace(/≈/g, 'about')
    .replace(/\+/g, 'plus');

export const speakUnit = (unit: string, plural: boolean) =>
  findUnit(unit)?.words[0]?.[plural ? 1 : 0] ?? unit;

/** What `formatAmount` shows, in words: "1 and one half tablespoons". */
export function speakAmount(amount: LooseAmount): string {
  const { figures, plural } = figuresOf(amount);
  const unit = amount.unit ?? '';
  return figures.length ? `${speakFigures(figures.join('–'))} ${speakUnit(unit, plural)}`.trim() : unit;
}
