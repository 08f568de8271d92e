/** What makes two names the same thing on a list. */
export const toNameKey = (name: string) => name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();

// Letters that people type without their stroke, but that Unicode does not decompose.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Text for searching: no case, no accents. */
export const foldForSearch = (text: string) =>
  toNameKey(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđðıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** "1 item", "4 items". */
export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** By code unit, so that every device and the server sort alike. */
export const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);
