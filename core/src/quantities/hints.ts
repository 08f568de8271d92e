import { errorOf, isExact, isWhole, markIfInexact, TOLERANCE } from './closeness';
import { formatAmount, roundHalfUp, speakFigures, speakUnit, toFigure } from './format';
import type { Amount } from './scale';
import { findUnit, sizeOf } from './units';
import { usHint } from './us-hints';

function metricHint(quantity: number, key: string, small: string, large: string) {
  const amount = quantity * sizeOf(key);
  const figure = toFigure(quantity).value;
  const target = roundHalfUp(amount, 0) >= 1000 ? large : small;
  const exact = amount / sizeOf(target);
  const isOwnScale = ![small, large].includes(key) && target === small;
  if (isOwnScale && (key === 'mg' ? amount < 1 : isWhole(quantity * 2))) return null;

  // Scales show whole grams, and fine ones tenths.
  const decimals = target === small ? [0, 1] : [isWhole(amount) ? 3 : 2];
  const value = decimals
    .map((places) => roundHalfUp(exact, places))
    .find((rounded) => errorOf(rounded, exact) <= TOLERANCE);
  if (value === undefined || (target === key && isExact(value, figure))) return null;
  return markIfInexact(`${value} ${target}`, value, exact);
}

/** How a cook would measure or say an amount, where that differs from its figure. */
export function kitchenHint(quantity: number, unit: string | null): string | null {
  const known = findUnit(unit);
  if (!(quantity > 0 && Number.isFinite(quantity))) return null;
  switch (known?.kind) {
    case 'metricWeight':
      return metricHint(quantity, known.key, 'g', 'kg');
    case 'metricVolume':
      return metricHint(quantity, known.key, 'ml', 'l');
    case 'usVolume':
    case 'usWeight':
      return usHint(quantity, known.key, known.kind);
    default:
      return null;
  }
}

/** The hint for a quantity or a range. Where only one end of a range has a hint, the other keeps its figure. */
export function amountHint({ quantity, quantityMax, unit }: Amount): string | null {
  const ends = [quantity, quantityMax].filter((end) => typeof end === 'number');
  const hints = ends.map((end) => kitchenHint(end, unit));
  if (!hints.some(Boolean)) return null;
  const texts = ends.map((end, index) => hints[index] ?? formatAmount({ quantity: end, unit }));
  return [...new Set(texts)].join(' to ');
}

export const speakHint = (hint: string) =>
  speakFigures(
    hint.replace(
      /([\d.]*)([¼-¾⅓-⅞]|1\/\d\d|) ([a-z]+)/g,
      (_, digits: string, glyph: string, unit: string) => {
        const plural = Number(digits) + (glyph ? 0.5 : 0) > 1;
        return `${digits}${glyph} ${speakUnit(unit, plural)}`;
      },
    ),
  );
