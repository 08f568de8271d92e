export interface Fraction {
  glyph: string;
  numerator: number;
  denominator: number;
  value: number;
  words: string;
}

const fraction = (glyph: string, numerator: number, denominator: number, words: string): Fraction => ({
  glyph,
  numerator,
  denominator,
  value: numerator / denominator,
  words,
});

/** The five that a figure may show. */
export const COMMON_FRACTIONS = [
  fraction('¼', 1, 4, 'one quarter'),
  fraction('⅓', 1, 3, 'one third'),
  fraction('½', 1, 2, 'one half'),
  fraction('⅔', 2, 3, 'two thirds'),
  fraction('¾', 3, 4, 'three quarters'),
];

/** Hints and quantity fields show eighths too. */
export const KITCHEN_FRACTIONS = [
  fraction('⅛', 1, 8, 'one eighth'),
  ...COMMON_FRACTIONS,
  fraction('⅜', 3, 8, 'three eighths'),
  fraction('⅝', 5, 8, 'five eighths'),
  fraction('⅞', 7, 8, 'seven eighths'),
];

/** The two smallest measuring spoons, in teaspoons. No single character stands for them. */
export const TINY_SPOONS = [
  fraction('1/16', 1, 16, 'one sixteenth'),
  fraction('1/32', 1, 32, 'one thirty-second'),
];

export const mixedNumber = (whole: number, { glyph }: Fraction) => `${whole || ''}${glyph}`;
