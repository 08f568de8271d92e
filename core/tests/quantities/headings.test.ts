import { describe, expect, it } from 'vitest';
import { fromHeadingName, isHeading, parseIngredientLines, showIngredient, toHeadingName } from '../../src';
import { read } from './support';

const headingsIn = (lines: string[]) =>
  parseIngredientLines(lines.join('\n'), 'en-US')
    .filter(isHeading)
    .map(({ name }) => fromHeadingName(name));

describe('a line by itself', () => {
  it.each([
    ['For the glaze:', 'For the glaze:'],
    ['For the glaze', 'For the glaze:'],
    ['TO SERVE', 'TO SERVE:'],
    ['Filling', 'Filling:'],
    ['Dry ingredients', 'Dry ingredients:'],
    ['### Quince jam', 'Quince jam:'],
    ['**Quince jam:**', 'Quince jam:'],
    ['Für die Füllung', 'Für die Füllung:'],
  ])('"%s" is a heading', (line, name) => {
    expect(read(line)).toEqual({ name, quantity: null, unit: null });
  });

  it.each([
    'Salt',
    'SALT',
    'Fish sauce',
    'Pasta',
    'Oil for frying',
    'For dusting: cocoa',
    'To serve lime wedges',
    '**2 eggs**',
  ])('"%s" is none', (line) => {
    expect(isHeading(read(line))).toBe(false);
  });
});

describe('a paste', () => {
  it.each([
    [
      ['Quince Cake', '2 quinces', '1 cup rye', 'Lemon Glaze', '1 lemon', '1 cup sugar'],
      ['Quince Cake', 'Lemon Glaze'],
    ],
    [
      ['Hake', '4 hake fillets', '1 lime', 'Swede', '1 large swede', '1 tbsp ghee'],
      ['Hake', 'Swede'],
    ],
    [['2 eggs', '1 cup rye', '', 'Crunchy bits', '1 cup oats', '1 tsp mace'], ['Crunchy bits']],
    [['- 2 eggs', '- Capers', 'Crunchy bits', '- 1 cup oats'], ['Crunchy bits']],
    [['2 eggs', 'CRUNCHY BITS', '1 cup oats'], ['CRUNCHY BITS']],
    [
      ['For the stew:', '1 swede', 'Cornflour', '1 leek', '1 egg', 'Rice or barley', '1 lime', '1 egg'],
      ['For the stew'],
    ],
    [['Bread', '2 eggs', '1 cup kefir'], []],
    [['Milk', 'Bread', 'Pasta', 'Icing'], []],
    [
      ['For the stew', '1 swede', 'Soy sauce', '1 leek', '1 cup barley', 'Black Pepper', '1 egg', '1 lime'],
      ['For the stew'],
    ],
  ])('%j has the headings %j', (lines, headings) => {
    expect(headingsIn(lines)).toEqual(headings);
    expect(parseIngredientLines(lines.join('\r\n'), 'en-US').filter(isHeading)).toHaveLength(headings.length);
  });
});

it('is made and unmade by its colon, and shown without it', () => {
  const row = (name, quantity = null) => ({ name, quantity, unit: null });
  expect([toHeadingName(' Glaze '), toHeadingName('Glaze :'), fromHeadingName('Glaze:')]).toEqual([
    'Glaze:',
    'Glaze:',
    'Glaze',
  ]);
  expect([row('Glaze:'), row('Glaze'), row('Eggs:', 2)].map(isHeading)).toEqual([true, false, false]);
  expect(showIngredient(row('Glaze (makes 1 cup):'), 1, 1, 'en')).toMatchObject({
    food: 'Glaze (makes 1 cup)',
    amount: '',
    isHeading: true,
    hasUnscaled: false,
  });
  expect(showIngredient(row('Glaze (makes 1 cup):'), 1, 2, 'en').hasUnscaled).toBe(true);
});
