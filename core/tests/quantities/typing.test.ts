import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseQuantity, parseWholeNumber, quantityToText } from '../../src';

const LOCALES = [
  'en-US',
  'de-DE',
  'fr-FR',
  'de-CH',
  'es-ES',
  'sv-SE',
  'pt-BR',
  'en-IN',
  'ar-EG',
  'fa-IR',
  'ja-JP',
];

describe('a typed quantity', () => {
  it.each([
    ['', 'en-US', null],
    ['  2 ', 'en-US', 2],
    ['.5', 'en-US', 0.5],
    ['1 1/2', 'en-US', 1.5],
    ['1-1/2', 'en-US', 1.5],
    ['1½', 'en-US', 1.5],
    ['1 ½', 'en-US', 1.5],
    ['1⁄2', 'en-US', 0.5],
    ['⅛', 'en-US', 0.125],
    ['3/2', 'en-US', 1.5],
    ['1,5', 'en-US', 1.5],
    ['1.5', 'de-DE', 1.5],
    ['0,125', 'en-US', 0.125],
    ['1,000', 'en-US', 1000],
    ['1,250', 'de-DE', 1.25],
    ['1.000', 'de-DE', 1000],
    ['1.125', 'en-US', 1.125],
    ['1 000', 'fr-FR', 1000],
    ['１２', 'en-US', 12],
    ['2-3', 'en-US', 2, 3],
    ['½ to 1', 'en-US', 0.5, 1],
    ['1¹⁄₂', 'en-US', 1.5],
    ['1 / 2', 'en-US', 0.5],
    ['1 and 1/2', 'en-US', 1.5],
    ['1-½', 'en-US', 1.5],
    ['2.', 'en-US', 2],
    ['1,234.5', 'de-DE', 1234.5],
    ['1.234,5', 'en-US', 1234.5],
    ["1'000", 'de-CH', 1000],
    ['1 000,5', 'fr-FR', 1000.5],
    ['1,00,000', 'en-IN', 100000],
    ['1,000,000', 'de-DE', 1000000],
    ['1234,567', 'en-US', 1234.567],
    ['1.125', 'fr-FR', 1.125],
    ['1.500', 'de-AT', 1500],
    ['١٫٥', 'ar-EG', 1.5],
    ['२५', 'hi-IN', 25],
    ['1,250', 'en_US@posix', 1250],
    ['1,250', '', 1250],
    ['2-2', 'en-US', 2],
    ['1-1 1/2', 'en-US', 1, 1.5],
    ['1-1/2-2', 'en-US', 1.5, 2],
    ['1½ – 2', 'en-US', 1.5, 2],
    ['1/4-1/2', 'en-US', 0.25, 0.5],
    ['1,5-2,5', 'de-DE', 1.5, 2.5],
    ['2 or 3', 'en-US', 2, 3],
  ])('"%s" in %s is %s', (text, locale, quantity, quantityMax = undefined) => {
    expect(parseQuantity(text, locale)).toEqual({ ok: true, quantity, quantityMax });
  });

  it.each([
    ['0', 'above 0'],
    ['-1', 'above 0'],
    ['1/0', 'divide by 0'],
    ['1e3', 'Type a number'],
    ['3-2', 'smaller amount'],
    ['1.2.3', 'one decimal'],
    ['some', 'Type a number'],
    ['1000001', 'at most 1,000,000'],
    ['0-2', 'above 0'],
    ['1 3/2', 'less than 1'],
    ['2 cups', 'the unit'],
    ['1 2', 'Type a number'],
    ['2²', 'Type a number'],
    ['½½', 'Type a number'],
    ['1.5/2', 'Type a number'],
    ['0x10', 'the unit'],
    ['Infinity', 'Type a number'],
    ['1-2-3', 'Type a number'],
    ['1-2000000', 'at most'],
  ])('"%s" is refused with "%s"', (text, cause) => {
    expect(parseQuantity(text, 'en-US')).toEqual({ ok: false, message: expect.stringContaining(cause) });
  });

  it('is within the limits or refused with a message, whatever is typed', () => {
    const keys = fc.constantFrom(...'0011259 .,/-–½⅛⁄²e', ' to ');
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: keys }), fc.string({ unit: 'binary' })),
        fc.oneof(fc.constantFrom(...LOCALES), fc.string()),
        (text, locale) => {
          const parsed = parseQuantity(text, locale);
          if (!parsed.ok) return parsed.message.length > 0;
          const { quantity, quantityMax } = parsed;
          return (
            quantity === null ||
            (quantity > 0 && (quantityMax ?? quantity) <= 1e6 && (quantityMax ?? Infinity) > quantity)
          );
        },
      ),
      { numRuns: 5000 },
    );
  });

  // Work that grew with the square of the length would not finish.
  it.each(['1', '1-', '1 ', '1,000', '½'])('refuses millions of "%s"', (piece) => {
    expect(parseQuantity(piece.repeat(3_000_000), 'en-US').ok).toBe(false);
  });
});

describe('opening and saving', () => {
  it.each([
    [1 / 3, 'en-US', '⅓'],
    [1.125, 'de-DE', '1⅛'],
    [1.234, 'de-DE', '1,234'],
    [1250, 'de-DE', '1250'],
    [0.33, 'en-US', '0.33'],
    [8 / 7, 'en-US', '1 1/7'],
    [1e-7, 'en-US', '0.0000001'],
    [null, 'en-US', ''],
  ])('writes %s in %s as "%s"', (quantity, locale, text) => {
    expect(quantityToText({ quantity }, locale)).toBe(text);
  });

  it.each(LOCALES)('changes no amount or range in %s', (locale) => {
    const stored = fc.oneof(
      fc.double({ min: Number.MIN_VALUE, max: 1e6, noNaN: true }),
      fc.integer({ min: 1, max: 999_999 }).map((n) => n / 1000),
      fc.tuple(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 1, max: 16 })).map(([n, d]) => n / d),
    );
    fc.assert(
      fc.property(fc.uniqueArray(stored, { minLength: 1, maxLength: 2 }), (ends) => {
        const [quantity, quantityMax] = ends.toSorted((a, b) => a - b);
        expect(parseQuantity(quantityToText({ quantity, quantityMax }, locale), locale)).toEqual({
          ok: true,
          quantity,
          quantityMax,
        });
      }),
      { numRuns: 1000 },
    );
  });
});

it.each([
  [' 12 ', 12],
  ['١٢', 12],
  ['۱۲', 12],
  ['１２', 12],
  ['', null],
  ['1.5', null],
  ['-1', null],
  ['1e2', null],
])('reads "%s" as the whole number %s', (text, number) => {
  expect(parseWholeNumber(text)).toBe(number);
});
