/** Where each script's digits start: Arabic, Persian, Devanagari, Bengali, Thai, Burmese. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
const character = (code: number) => String.fromCharCode(code);
const OTHER_DIGITS = ZEROS.map((zero) => `${character(zero)}-${character(zero + 9)}`).join('');
const OTHER_DIGIT = new RegExp(`[${OTHER_DIGITS}]`, 'g');

function toAsciiDigit(digit: string) {
  const code = digit.charCodeAt(0);
  return String(code - Math.max(...ZEROS.filter((zero) => zero <= code)));
}

/** The digits of every script that is read; for use inside a regular expression's brackets. */
export const DIGITS = `\\d０-９${OTHER_DIGITS}`;

/** Writes any digits, fractions, slashes, dashes and spaces in ASCII: "１½" becomes "1 1/2". */
export const toPlainNumerals = (text: string) =>
  text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\u061c\ufeff]/g, '')
    // Without the space, Unicode's own folding turns 1½ into 11/2. Superscripts are numerators only.
    .replace(/[¼-¾⅐-⅞]/g, ' $& ')
    .replace(/[⁰¹²³⁴-⁹]+([/⁄])?/g, (digits, slash?: string) => (slash ? ' ' : '^') + digits)
    .normalize('NFKC')
    .replace(OTHER_DIGIT, toAsciiDigit)
    .replace(/[⁄∕]/g, '/')
    .replace(/[\u2010-\u2015−~〜]/g, '-')
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/ ?\/ ?/g, '/')
    .trim();

interface Marks {
  decimal: string;
  group: string;
}

const marksByLocale = new Map<string, Marks>();

/** How a locale writes 1,234.5. */
export function marksOf(locale: string): Marks {
  let marks = marksByLocale.get(locale);
  if (!marks) {
    // Systems add to the tag in ways that Intl refuses, as in "en_US@posix".
    const tag = /^[a-z]{2,3}(-[a-z]{4}\b)?(-[a-z]{2}\b|-\d{3}\b)?(?![a-z])/i.exec(
      locale.replace(/_/g, '-'),
    )?.[0];
    const sample = toPlainNumerals((1234567.5).toLocaleString(tag ?? 'en').replace(/٬/g, ','));
    const found = sample.match(/\D/g) ?? [];
    marks = { decimal: found.at(-1) === ',' ? ',' : '.', group: found[0] ?? ',' };
    marksByLocale.set(locale, marks);
  }
  return marks;
}
