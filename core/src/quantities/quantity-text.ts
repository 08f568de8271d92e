import { KITCHEN_FRACTIONS, mixedNumber } from './fractions';
import { marksOf } from './numerals';
import type { Amount } from './scale';

const LARGEST_DENOMINATOR = 99;

/** The shortest digits that read back as the same number, with no exponent. */
function decimalText(value: number) {
  const [digits = '', exponent] = String(value).split('e-');
  return exponent ? `0.${'0'.repeat(Number(exponent) - 1)}${digits.replace('.', '')}` : digits;
}

function exactText(value: number, locale: string) {
  const whole = Math.floor(value);
  const equals = (numerator: number, denominator: number) =>
    (whole * denominator + numerator) / denominator === value;

  const fraction = KITCHEN_FRACTIONS.find(({ numerator, denominator }) => equals(numerator, denominator));
  if (fraction) return mixedNumber(whole, fraction);

  const decimal = decimalText(value);
  if (/\.\d{4}/.test(decimal)) {
    for (let denominator = 2; denominator <= LARGEST_DENOMINATOR; denominator++) {
      const numerator = Math.round((value - whole) * denominator);
      if (equals(numerator, denominator)) return `${whole || ''} ${numerator}/${denominator}`.trim();
    }
  }
  return decimal.replace('.', marksOf(locale).decimal);
}

/** Text for a quantity field that `parseQuantity` reads back to the last bit. Unlike a figure, it is not rounded. */
export const quantityToText = ({ quantity, quantityMax }: Omit<Amount, 'unit'>, locale: string) =>
  [quantity, quantityMax]
    .filter((end) => typeof end === 'number')
    .map((end) => exactText(end, locale))
    .join('–');
