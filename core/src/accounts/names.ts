import { DISPLAY_NAME_LENGTH } from './rules';

// Phones have no Intl.Segmenter. A letter takes its marks along, and in Indic scripts the rest of its conjunct.
const FIRST_LETTER = /[\p{L}\p{N}](?:[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0ccd\u0d4d][\u0900-\u0d7f]|\p{M})*/u;
// A flag, or a symbol with its skin tone and whatever is joined to it.
const FIRST_SYMBOL = /[\u{1f1e6}-\u{1f1ff}]{2}|\S(?:\ufe0f|[\u{1f3fb}-\u{1f3ff}]|\u200d\S)*/u;
// Thai and Lao write these vowels before the consonant that they follow.
const LEADING_VOWEL = /^[\u0e40-\u0e44\u0ec0-\u0ec4](?=.)/;
// Unicode has capitals for Georgian, but its names do not use them.
const GEORGIAN = /^[\u10d0-\u10ff]/;
const ARABIC = /^[\u0600-\u06ff]/;

function capitalize(word: string) {
  const [first = '', ...rest] = word;
  const capital = first.toUpperCase();
  return GEORGIAN.test(first) || capital.length > first.length ? word : capital + rest.join('');
}

/** The first letters of the first and the last word. */
export function initialsOf(displayName: string) {
  const name = displayName.normalize('NFC');
  const [first, ...others] = name
    .split(/[\s・·]+/)
    .flatMap((word) => FIRST_LETTER.exec(word.replace(LEADING_VOWEL, ''))?.[0] ?? [])
    .map(capitalize);
  if (!first) return FIRST_SYMBOL.exec(name)?.[0] ?? '?';
  // Side by side, Arabic letters would join into a word.
  return [first, ...others.slice(-1)].join(ARABIC.test(first) ? '\u200c' : '');
}

/** head.cook+shop@example.com gives "Head Cook". */
export function displayNameFrom(address: string) {
  const mailbox = address.slice(0, address.indexOf('@'));
  const words = mailbox
    .replace(/\+.*/, '')
    .split(/[._\d]+/)
    .filter((word) => FIRST_LETTER.test(word))
    .map((word) => word.split('-').filter(Boolean).map(capitalize).join('-'));
  return [...(words.join(' ') || mailbox)].slice(0, DISPLAY_NAME_LENGTH).join('').trim();
}
