import { decimalText } from './figures';
import { KITCHEN_FRACTIONS, mixedNumber } from './fractions';
import { endsOf, type Amount } from './scale';

const LARGEST_DENOMINATOR = 99;

function exactText(value: number, locale: string) {
  const whole = Math.floor(value);
  const equals = (numerator: number, denominator: number) =>
    (whole * denominator + numerator) / denominator === value;

  const fraction = KITCHEN_FRACTIONS.find(({ numerator, denominator }) => equals(numerator, denominator));
  if (fraction) return mixedNumber(whole, fraction);

  const decimal = decimalText(value, locale);
  if (/[.,]\d{4}/.test(decimal)) {
    for (let denominator = 2; denominator <= LARGEST_DENOMINATOR; denominator++) {
      const numerator = Math.round((value - whole) * denominator);
      if (equals(numerator, denominator)) return `${whole || ''} ${numerator}/${denominator}`.trim();
    }
  }
  return decimal;
}

/** Text for a quantity field that `parseQuantity` reads back to the last bit. Unlike a figure, it is not rounded. */
export const quantityToText = (amount: Omit<Amount, 'unit'>, locale: string) =>
  endsOf(amount)
    .map((end) => exactText(end, locale))
    .join('–');
