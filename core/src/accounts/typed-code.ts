import { toPlainNumerals } from '../quantities/numerals';
import { ONE_TIME_CODE } from './rules';

const WHOLE_CODE = new RegExp(`(?:^|\\D)(\\d{${ONE_TIME_CODE.length}})(?!\\d)`);

/** What a code field keeps of typed or pasted text, be it " 123 456" or a whole line of the mail. */
export function codeDigitsIn(text: string) {
  const plain = toPlainNumerals(text);
  return WHOLE_CODE.exec(plain)?.[1] ?? plain.replace(/\D/g, '').slice(0, ONE_TIME_CODE.length);
}
