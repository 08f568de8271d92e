import { formatLimit, LIMITS } from '../limits';
import { metricSize } from './hints/find-hint';
import { pintOf } from './hints/pints';
import { readName } from './names/read-name';
import { countPacks } from './packs';
import type { Row } from './scale';
import { readMeasure, type Measure } from './text/measures';
import { Tokens } from './text/tokens';
import { findUnit, isCounting, isWeight } from './units';

export type FoundServings = { ok: true; servings: number } | { ok: false; message: string };

type Quantity = Pick<Measure, 'quantity' | 'unit'>;

const FEWEST_SERVINGS = 0.1;

const refuse = (message: string): FoundServings => ({ ok: false, message });

/** The row's own amount, then the same in the other measures that its name gives, then what its packs hold. */
function amountsOf(row: Row, quantity: number): Quantity[] {
  const { tokens, mentions } = readName(row);
  const unit = findUnit(row.unit);
  const others = mentions.flatMap(({ from, after, verdict, measures }) => {
    const opensNote =
      tokens.is(tokens.backPast(from - 1, 'about', 'fullness'), 'open', 'comma') || from === 0;
    if (!opensNote || verdict === 'doubt') return [];
    if (verdict === 'scales') return measures;
    const isOfEach = !unit?.size && (unit?.kind === 'container' || tokens.is(after, 'each', 'close'));
    return isOfEach
      ? measures
          .filter((size) => size.unit?.size)
          .map((size) => ({ ...size, quantity: size.quantity * quantity }))
      : [];
  });
  return [{ quantity, unit }, ...others];
}

/** The servings that use up what the cook has of one ingredient: "350 g", "1 kg", "3", "3 eggs". */
export function servingsFromAmount(
  ingredient: Row,
  baseServings: number,
  typed: string,
  locale: string,
): FoundServings {
  const row = countPacks(ingredient);
  if (row.quantity === null) return refuse('This ingredient has no amount to scale from');
  const tokens = new Tokens(typed.length > LIMITS.itemNameLength ? '' : typed);
  const have = readMeasure(tokens, tokens.past(0, 'about'), locale);
  const hasMoreNumbers =
    have && tokens.find(have.next, tokens.length, (index) => tokens.isNumber(index)) < tokens.length;
  if (!have || Number.isNaN(have.quantity) || have.quantityMax || hasMoreNumbers) {
    return refuse('Type one amount above 0, such as 350 or 1 1/2');
  }

  const amounts = amountsOf(row, row.quantity);
  // A bare number is in the row's unit, and "3 onions" counts.
  const countsThings = !have.unit && tokens.isWord(have.next) && findUnit(row.unit) !== undefined;
  const pint = pintOf(row);
  const shareOf = (listed: Quantity) => {
    if (!have.unit)
      return countsThings && listed.unit && !isCounting(listed.unit) ? NaN : have.quantity / listed.quantity;
    if (have.unit === listed.unit || (isCounting(have.unit) && !listed.unit))
      return have.quantity / listed.quantity;
    if (!have.unit.size || !listed.unit?.size || isWeight(have.unit) !== isWeight(listed.unit)) return NaN;
    return (
      (metricSize(have.quantity, have.unit, pint) ?? NaN) /
      (metricSize(listed.quantity, listed.unit, pint) ?? NaN)
    );
  };
  // The recipe's own figure in the typed unit beats a conversion.
  const share = [...amounts.filter(({ unit }) => have.unit && unit?.kind === have.unit.kind), ...amounts]
    .map(shareOf)
    .find(Number.isFinite);
  if (share === undefined) {
    return refuse(
      row.unit
        ? `Type the amount in ${row.unit}, as the recipe has it`
        : 'Type how many you have, as the recipe counts them',
    );
  }

  // Twelve digits hide the last bit, so that the recipe's own amount gives its own servings.
  const servings = Number((baseServings * share).toPrecision(12));
  if (servings > LIMITS.servings)
    return refuse(`That would make more than ${formatLimit(LIMITS.servings)} servings`);
  return servings < FEWEST_SERVINGS ? refuse('That is too little to scale from') : { ok: true, servings };
}
