import { toNameKey } from '../text';

/** Amounts convert only within one family. */
export type Family = 'metricWeight' | 'metricVolume' | 'usWeight' | 'usVolume';

export interface Unit {
  key: string;
  /** Singular and plural of each spelled-out name; the first pair is what screen readers hear. */
  words: (readonly [string, string])[];
  abbreviations: string[];
  kind: Family | 'length' | 'spoon' | 'count';
  /** In grams, millilitres, ounces or teaspoons, by family. */
  size?: number;
}

const IRREGULAR_PLURALS: Record<string, string> = { loaf: 'loaves', dozen: 'dozen' };
const pluralOf = (word: string) => IRREGULAR_PLURALS[word] ?? word + (/(ch|sh|s|x)$/.test(word) ? 'es' : 's');
const listed = (text: string) => (text ? text.split(', ') : []);

const unit = (key: string, kind: Unit['kind'], words: string, abbreviations = '', size?: number): Unit => ({
  key,
  kind,
  size,
  words: listed(words).map((word) => [word, pluralOf(word)]),
  abbreviations: listed(abbreviations),
});

const PLAIN_COUNTS =
  `bag, bar, block, bottle, box, bulb, bunch, can, carton, clove, container, cube, dash, drop,
  ear, envelope, glass, handful, head, jar, knob, loaf, pack, pinch, pot, pouch, punnet, rasher, rib, sachet,
  scoop, sheet, slice, splash, sprig, stalk, stick, strip, tin, tub, tube, wedge`.split(/,\s+/);

export const UNITS: Unit[] = [
  unit('mg', 'metricWeight', 'milligram, milligramme', 'mg', 0.001),
  unit('g', 'metricWeight', 'gram, gramme', 'g, gr, gm, gms, grs', 1),
  unit('kg', 'metricWeight', 'kilogram, kilogramme, kilo', 'kg, kgs', 1000),
  unit('ml', 'metricVolume', 'millilitre, milliliter', 'ml, mls, cc', 1),
  unit('cl', 'metricVolume', 'centilitre, centiliter', 'cl', 10),
  unit('dl', 'metricVolume', 'decilitre, deciliter', 'dl', 100),
  unit('l', 'metricVolume', 'litre, liter', 'l, lt, ltr, ltrs', 1000),
  unit('oz', 'usWeight', 'ounce', 'oz, ozs', 1),
  unit('lb', 'usWeight', 'pound', 'lb, lbs', 16),
  unit('tsp', 'usVolume', 'teaspoon, teaspoonful', 'tsp, tsps, tspn, teasp, t', 1),
  unit(
    'tbsp',
    'usVolume',
    'tablespoon, tablespoonful',
    'tbsp, tbsps, tbs, tbl, tbls, tblsp, tbspn, tb, T',
    3,
  ),
  unit('fl oz', 'usVolume', 'fluid ounce, fl ounce', 'fl oz, fluid oz', 6),
  unit('cup', 'usVolume', 'cup, cupful', 'c', 48),
  unit('pint', 'usVolume', 'pint', 'pt, pts', 96),
  unit('quart', 'usVolume', 'quart', 'qt, qts', 192),
  unit('gallon', 'usVolume', 'gallon', 'gal, gals', 768),
  unit('mm', 'length', 'millimetre, millimeter', 'mm'),
  unit('cm', 'length', 'centimetre, centimeter', 'cm'),
  unit('inch', 'length', 'inch', 'in'),
  // Spoons of no US size: they scale and merge, and get no hint.
  unit('dsp', 'spoon', 'dessertspoon', 'dsp, dstsp'),
  ...['el', 'tl', 'msk', 'tsk'].map((key) => unit(key, 'spoon', '', key)),
  unit('dozen', 'count', 'dozen', 'doz, dz'),
  unit('package', 'count', 'package', 'pkg, pkgs'),
  unit('packet', 'count', 'packet', 'pkt, pkts'),
  unit('piece', 'count', 'piece', 'pc, pcs'),
  ...PLAIN_COUNTS.map((word) => unit(word, 'count', word)),
];

export const spellingsOf = ({ words, abbreviations }: Unit) => [...words.flat(), ...abbreviations];

/** Case, dots, spaces and "(s)" make no difference, except that T is a tablespoon and t a teaspoon. */
function fold(spelling: string) {
  const bare = spelling.normalize('NFKC').replace(/[\s.-]|\(e?s\)/gi, '');
  return bare === 'T' ? bare : bare.toLowerCase();
}

const BY_SPELLING = new Map(UNITS.flatMap((unit) => spellingsOf(unit).map((text) => [fold(text), unit])));

export const findUnit = (spelling: string | null) =>
  spelling ? (BY_SPELLING.get(spelling) ?? BY_SPELLING.get(fold(spelling))) : undefined;

/** What makes two units the same on a list. It never converts: g and kg differ. */
export const unitKey = (unit: string | null): string | null =>
  findUnit(unit)?.key ?? (toNameKey(unit ?? '') || null);

/** The unit in the spelling and case that was typed, but in the given number. Unknown units stay as they are. */
export function inflectUnit(typed: string, plural: boolean) {
  const unit = findUnit(typed);
  if (!unit) return typed;
  const folded = fold(typed);
  const word = unit.words.find((pair) => pair.some((form) => form.replace(' ', '') === folded))?.[
    plural ? 1 : 0
  ];
  // "tbs" is short for one tablespoon; every other abbreviation that ends in s is a plural.
  if (!word) return plural || folded === 'tbs' ? typed : typed.replace(/s(\.?)$/i, '$1');
  if (typed === typed.toUpperCase()) return word.toUpperCase();
  return /^[A-Z]/.test(typed) ? word.charAt(0).toUpperCase() + word.slice(1) : word;
}

export const sizeOf = (spelling: string) => findUnit(spelling)?.size ?? 1;
