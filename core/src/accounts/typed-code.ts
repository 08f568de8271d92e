import { CODE_ALPHABET, normalizeCode } from '../codes';
import { toPlainNumerals } from '../quantities/numerals';
import { LONG_CODE, ONE_TIME_CODE } from './rules';

const WHOLE_CODE = new RegExp(`(?:^|\\D)(\\d{${ONE_TIME_CODE.length}})(?!\\d)`);
const GROUP = `[${CODE_ALPHABET}]{${LONG_CODE.groupLength}}`;
const GROUPS = LONG_CODE.length / LONG_CODE.groupLength;
const WHOLE_LONG_CODE = new RegExp(`^(?:${GROUP}){${GROUPS}}$`);
const LONG_CODE_AS_MAILED = new RegExp(`\\b${GROUP}(?:-${GROUP}){${GROUPS - 1}}\\b`);

/** What a code field keeps of typed or pasted text, be it " 123 456" or a whole line of the mail. */
export function codeDigitsIn(text: string) {
  const plain = toPlainNumerals(text);
  return WHOLE_CODE.exec(plain)?.[1] ?? plain.replace(/\D/g, '').slice(0, ONE_TIME_CODE.length);
}

/** Takes a normalized code. */
export const isLongCode = (code: string) => WHOLE_LONG_CODE.test(code);

/** ABCD-EFGH-JKLM-NPQR. The hyphens also keep six of its characters from passing for the short code. */
export const formatLongCode = (code: string) =>
  code.replace(new RegExp(`.{${LONG_CODE.groupLength}}(?=.)`, 'g'), '$&-');

/** The long code that this text is, or that stands in it as in the mail. */
function longCodeIn(text: string) {
  const code = normalizeCode(LONG_CODE_AS_MAILED.exec(text)?.[0] ?? text.slice(0, 4 * LONG_CODE.length));
  return isLongCode(code) ? formatLongCode(code) : undefined;
}

/** What an edit put into a field. Digits can match those beside them, so the cursor's place is tried first. */
function insertedText(before: string, after: string, cursor: number) {
  // A phone may report the cursor's new place before the new text.
  const places = [Math.min(cursor, before.length), ...Array(before.length + 1).keys()];
  const at = places.find(
    (at) => after.startsWith(before.slice(0, at)) && after.slice(at).endsWith(before.slice(at)),
  );
  return at === undefined ? after : after.slice(at, after.length - before.slice(at).length);
}

/**
 * What a code field shows after an edit. A whole code that is pasted or filled in replaces what was typed,
 * wherever the cursor stood. A typed letter begins a long code, which stays as it is typed.
 */
export function codeAfterEdit(before: string, after: string, kind: 'short' | 'long', cursor = before.length) {
  const inserted = insertedText(before, after, cursor);
  const longCode = longCodeIn(inserted) ?? longCodeIn(after);
  if (longCode) return longCode;
  const pasted = codeDigitsIn(inserted);
  if (pasted.length === ONE_TIME_CODE.length && !(kind === 'long' && /[a-z]/i.test(inserted))) return pasted;
  return kind === 'long' || /^[a-z]$/i.test(inserted) ? after : codeDigitsIn(after);
}
