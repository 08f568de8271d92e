import { roundHalfUp, toFigure } from '../figures';
import { isMetric, isWeight, spellingsOf, type Unit } from '../units';
import { findHint } from './find-hint';
import { isWhole, type Hint } from './hint';
import { inOunces } from './scales';
import { isSpoonable } from './spoons';

/** How an amount was written. */
interface Style {
  unit?: Unit;
  isDecimal: boolean;
  isPoundsAndOunces: boolean;
}

/** As many decimals as a scale shows. Undefined where the amount is too small for its unit. */
function weighed(quantity: number, { size }: Unit) {
  const finer = roundHalfUp(quantity, quantity < 10 ? 2 : 1);
  if (size !== 1) return quantity >= 1 ? finer : undefined;
  // What comes out even stays exact: three times 1.25 g is 3.75 g.
  if (quantity >= 0.1 && quantity < 100 && Math.abs(finer - quantity) < 1e-9) return finer;
  return quantity >= 1 ? roundHalfUp(quantity, quantity < 10 ? 1 : 0) : undefined;
}

/** Running text has no room for a figure and a hint, so it gets what can be measured, in its own unit if that works. */
export function measurableInText(quantity: number, { unit, isDecimal, isPoundsAndOunces }: Style): Hint {
  const key = (unit && spellingsOf(unit)[0]) ?? null;
  const asItIs = (count: number): Hint => ({ fit: 'exact', parts: [{ count, unit: key }] });
  if (isPoundsAndOunces) return inOunces(quantity * 16, 16);
  const rounded = unit && (isMetric(unit) || isDecimal) ? weighed(quantity, unit) : undefined;
  if (rounded !== undefined) return asItIs(rounded);

  const { value } = toFigure(quantity);
  const works =
    unit?.kind === 'usVolume'
      ? isSpoonable(value, unit.key)
      : isWeight(unit) && !isMetric(unit) && isWhole(value * 4);
  // Taken as British, pints and fluid ounces keep their unit, which is right for either country.
  const hint =
    works && value > 0.01 ? undefined : findHint(quantity, key, { units: 'asWritten', pint: 'british' });
  return hint ?? asItIs(value);
}
