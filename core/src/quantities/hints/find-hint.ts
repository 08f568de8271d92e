import { toFigure } from '../figures';
import {
  findUnit,
  inMetric,
  isMetric,
  isWeight,
  GRAMS_PER_OUNCE,
  MILLILITRES_PER_TEASPOON,
  sizeOf,
  type Unit,
} from '../units';
import { isExact, type Hint } from './hint';
import { pieceHint } from './pieces';
import { convertedToMetric, inOunces, metricHint, ounceHint } from './scales';
import { inSpoons, spoonHint } from './spoons';

export const UNIT_SYSTEMS = ['asWritten', 'metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Whose pint a recipe means. */
export type Pint = 'us' | 'british' | 'unknown';

export interface Kitchen {
  units: UnitSystem;
  pint: Pint;
}

const BRITISH_MILLILITRES: Record<string, number> = {
  'fl oz': 28.4130625,
  pint: 568.26125,
  quart: 1136.5225,
  gallon: 4546.09,
};
/** Less than this, in grams, reads better in grams than in parts of an ounce. */
const LEAST_IN_OUNCES = 7;

export const differsInBritain = (unit?: Unit) => unit !== undefined && unit.key in BRITISH_MILLILITRES;

/** Only a pint is as common in Britain as in the US. The other measures are American unless the recipe shows otherwise. */
const isUsSized = (unit: Unit, pint: Pint) =>
  !differsInBritain(unit) || pint === 'us' || (pint === 'unknown' && unit.key !== 'pint');

/** The size of a weight in grams, or of a volume in millilitres. Undefined for a pint that could be either. */
export function metricSize(quantity: number, unit: Unit, pint: Pint) {
  if (isUsSized(unit, pint)) return inMetric(quantity, unit);
  return pint === 'british' ? quantity * (BRITISH_MILLILITRES[unit.key] ?? NaN) : undefined;
}

function convert(quantity: number, unit: Unit, { units, pint }: Kitchen): Hint | undefined {
  if (units === 'asWritten' || !unit.size || isMetric(unit) === (units === 'metric')) return undefined;
  const amount = metricSize(quantity, unit, pint);
  if (amount === undefined) return undefined;
  if (units === 'us') {
    if (!isWeight(unit)) return inSpoons(amount / MILLILITRES_PER_TEASPOON);
    return amount < LEAST_IN_OUNCES ? undefined : inOunces(amount / GRAMS_PER_OUNCE);
  }
  // Metric kitchens have teaspoons too, and no jug that shows so little.
  const isSpoonful = unit.kind === 'usVolume' && quantity * sizeOf(unit.key) < sizeOf('tbsp');
  return isSpoonful ? undefined : convertedToMetric(amount, isWeight(unit) ? 'g' : 'ml');
}

function inOwnSystem(quantity: number, figure: number, typed: string | null, pint: Pint) {
  const unit = findUnit(typed);
  if (unit?.kind === 'metricWeight') return metricHint(quantity, unit.key, 'g');
  if (unit?.kind === 'metricVolume') return metricHint(quantity, unit.key, 'ml');
  if (unit?.kind === 'usWeight') return ounceHint(quantity, figure, unit.key);
  if (unit?.kind === 'usVolume' && isUsSized(unit, pint)) return spoonHint(quantity, figure, unit.key);
  return pieceHint(quantity, figure, typed);
}

/** How a cook would measure or say an amount, where that differs from the figure that is shown for it. */
export function findHint(
  quantity: number,
  typed: string | null,
  kitchen: Kitchen,
  figure = toFigure(quantity).value,
): Hint | undefined {
  if (!(quantity > 0 && Number.isFinite(quantity))) return undefined;
  const unit = findUnit(typed);
  const hint =
    (unit && convert(quantity, unit, kitchen)) ?? inOwnSystem(quantity, figure, typed, kitchen.pint);
  const [first, second] = hint?.parts ?? [];
  const saysTheSame = first && !second && findUnit(first.unit) === unit && isExact(first.count, figure);
  return saysTheSame ? undefined : hint;
}
