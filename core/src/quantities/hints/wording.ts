import { joinWordings, measuredFigure, withUnit, type Wording } from '../figures';
import { findHint } from './find-hint';
import type { Fit, Hint } from './hint';

const LEADS: Record<Fit, string> = {
  exact: '',
  about: '≈',
  scant: 'scant',
  generous: 'generous',
  buy: 'buy',
  pinch: 'a pinch',
  drops: 'a few drops',
  little: 'a little',
};

export const NO_BREAK = '\u00a0';

export const leadOf = (fit: Fit) => LEADS[fit];

/** `gap` stands between a number and its unit. */
export function wordHint({ fit, parts }: Hint, locale: string, gap: string): Wording {
  const measures = parts.map(({ count, unit }) => withUnit([measuredFigure(count, unit, locale)], unit, gap));
  const lead = { text: LEADS[fit], spoken: fit === 'about' ? 'about' : LEADS[fit] };
  return joinWordings([lead, joinWordings(measures, ' + ', ' plus ')], fit === 'about' ? gap : ' ', ' ');
}

/** The hint for one quantity, with US sizes and a decimal point. */
export function kitchenHint(quantity: number, unit: string | null): string | null {
  const hint = findHint(quantity, unit, { units: 'asWritten', pint: 'unknown' });
  return hint ? wordHint(hint, 'en', ' ').text : null;
}
