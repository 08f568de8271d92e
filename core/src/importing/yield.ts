import { parseIngredientLine } from '../quantities';
import { findUnit } from '../quantities/units';
import { anyOf, YIELD_WORDS } from './words';

const { before, after, leadIn } = YIELD_WORDS;
const COUNT = '\\d{1,5}(?: ?(?:[-–]|to|or) ?\\d{1,5})?';
const FOR_PEOPLE = `(?:${anyOf(leadIn)} )?${COUNT} ?${anyOf(after)}(?!\\p{L})`;
const YIELD = new RegExp(
  `(?:^|[(|,•·] ?)(${anyOf(before)} ?:? ?(?:about |approx\\.? |ca\\. |~)?${COUNT}[^|•·()]{0,40}|${FOR_PEOPLE})`,
  'iu',
);
const COUNT_OF_PEOPLE = new RegExp(`(${COUNT}) ?${anyOf(after)}|serves (${COUNT})`, 'iu');

/** The words of a line that say how much a recipe makes, such as "Serves 4" or "für 2 Personen". */
export const findYield = (line: string) => YIELD.exec(line)?.[1]?.trim();

/** The servings or pieces in a yield, the lower of a range. A weight or volume, as in "makes 500 ml", is neither. */
export function readYield(written: string): number | undefined {
  const text = written.slice(0, 200);
  const people = COUNT_OF_PEOPLE.exec(text)?.slice(1).join('');
  if (people) return parseInt(people);
  const fromNumber = /[\d¼-¾].*/.exec(text)?.[0];
  if (!fromNumber) return undefined;
  const { quantity, unit } = parseIngredientLine(`${fromNumber} pieces`, 'en');
  const count = quantity ?? parseInt(fromNumber);
  return Number.isInteger(count) && !findUnit(unit)?.size ? count : undefined;
}
