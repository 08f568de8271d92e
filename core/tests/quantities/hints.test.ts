import fc from 'fast-check';
import { expect, it } from 'vitest';
import { amountHint, kitchenHint, speakHint } from '../../src';

it.each([
  [0.125, 'tsp', '⅛ tsp'],
  [0.3333333333333333, 'tbsp', '1 tsp'],
  [0.125, 'cup', '2 tbsp'],
  [1.125, 'cups', '1 cup + 2 tbsp'],
  [12, 'teaspoons', '¼ cup'],
  [0.125, 'kg', '125 g'],
  [1500, 'g', '1.5 kg'],
  [266.6666666666667, 'g', '≈ 267 g'],
  [0.5, 'cup', null],
  [300, 'g', null],
  [1.5, null, null],
  [0.4, 'bunch', null],
  [3, 't', '1 tbsp'],
  [4, 'tsp', null],
  [1.5, 'tsp', null],
  [4, 'T', '¼ cup'],
  [0.375, 'cup', '6 tbsp'],
  [0.01, 'tsp', null],
  [0.0625, 'tsp', '1/16 tsp'],
  [1 / 96, 'tbsp', '1/32 tsp'],
  [0.0635, 'tsp', '≈ 1/16 tsp'],
  [0.0625, 'oz', null],
  [0.125, 'lb', '2 oz'],
  [24, 'oz', '1½ lb'],
  [18, 'oz', '1 lb + 2 oz'],
  [8, 'oz', null],
  [8, 'fl oz', null],
  [0.26, 'kg', '260 g'],
  [2.6666666666666665, 'g', '≈ 2.7 g'],
  [1333.3333333333333, 'ml', '≈ 1.33 l'],
  [2, 'dl', null],
  [300, 'mg', null],
  [999.8, 'g', '≈ 1 kg'],
])('%s %s has the hint %s', (quantity, unit, hint) => {
  expect(kitchenHint(quantity, unit)).toBe(hint);
});

const FAMILIES = [
  { mg: 0.001, g: 1, kg: 1000 },
  { ml: 1, cl: 10, dl: 100, l: 1000 },
  { oz: 1, lb: 16 },
  { tsp: 1, tbsp: 3, 'fl oz': 6, cup: 48, cups: 48, pint: 96, quart: 192, gallon: 768 },
];

it.each(FAMILIES)('stays in its family and within the tolerance, and marks what is inexact: %j', (sizes) => {
  const servings = fc.integer({ min: 1, max: 99 });
  const stored = fc.constantFrom(1 / 8, 1 / 4, 1 / 3, 1 / 2, 1, 1.5, 2, 3, 12, 75, 250, 1000);
  let hints = 0;
  fc.assert(
    fc.property(
      stored,
      servings,
      servings,
      fc.constantFrom(...Object.keys(sizes)),
      (typed, from, to, unit) => {
        const quantity = (typed * to) / from;
        const hint = kitchenHint(quantity, unit);
        if (hint === null) return;
        hints++;
        const parts = hint
          .replace('≈ ', '')
          .split(' + ')
          .map((part) => {
            const [, digits, glyph, name] = /^([\d.]*)(\D|1\/\d+|) (.+)$/.exec(part);
            const [numerator, denominator] = glyph ? glyph.normalize('NFKC').split(/[⁄/]/) : [0, 1];
            return (Number(digits) + numerator / denominator) * sizes[name];
          });
        const error = Math.abs(parts.reduce((a, b) => a + b) / (quantity * sizes[unit]) - 1);
        expect(parts.length).toBeLessThanOrEqual(2);
        expect(error).toBeLessThanOrEqual(0.02 + 1e-12);
        expect(hint.startsWith('≈')).toBe(error > 1e-9);
      },
    ),
    { numRuns: 4000 },
  );
  expect(hints).toBeGreaterThan(1000);
});

it('covers both ends of a range', () => {
  expect(amountHint({ quantity: 0.125, quantityMax: 0.25, unit: 'cups' })).toBe('2 tbsp to ¼ cup');
  expect(amountHint({ quantity: 1, quantityMax: 2, unit: 'cups' })).toBeNull();
});

it('is spoken in words', () => {
  expect(speakHint('≈ 1½ cups + ⅛ tsp')).toBe('about 1 and one half cups plus one eighth teaspoon');
  expect(speakHint('1/32 tsp to 1/16 tsp')).toBe('one thirty-second teaspoon to one sixteenth teaspoon');
  expect(speakHint('750 g to 1.5 kg')).toBe('750 grams to 1.5 kilograms');
});
