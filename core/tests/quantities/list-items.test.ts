import { describe, expect, it } from 'vitest';
import {
  addItems,
  LIMITS,
  newItemSchema,
  parseIngredientLines,
  scaledShoppingItems,
  showItem,
} from '../../src';
import { summary } from './support';

let ids = 0;
const itemsOf = (lines: string[], servings: number) =>
  scaledShoppingItems(
    { id: 'r', title: 'Stew', servings: 4, ingredients: parseIngredientLines(lines.join('\n'), 'en-US') },
    servings,
    () => `i${++ids}`,
  );

/** The list after the recipe was added once for each of the servings. */
function listAfter(lines: string[], ...servings: number[]) {
  const items = servings.flatMap((each) => itemsOf(lines, each));
  const stamp = { householdId: 'h', userId: 'u', at: '2027-01-01T00:00:00.000Z' };
  return addItems([], { count: 0, lastPosition: null }, items, stamp).upserted.map((row) =>
    summary(showItem(row, 'en-US')),
  );
}

describe('a recipe on the list', () => {
  it('has its second measures scaled, its doubts marked and no headings', () => {
    const lines = [
      'For the stew:',
      '1 cup (130 g) rye',
      '2 leeks (250 g)',
      '11/2 cups kefir',
      '400g tin borlotti',
    ];
    expect(itemsOf(lines, 8).map(({ name, quantity, unit }) => [name, quantity, unit])).toEqual([
      ['rye (260 g)', 2, 'cup'],
      ['leeks (250 g) (not scaled)', 4, null],
      ['11/2 cups kefir (not scaled)', null, null],
      ['borlotti (400 g)', 2, 'tin'],
    ]);
    expect(itemsOf(lines, 4).map(({ name }) => name)).toEqual([
      'rye (130 g)',
      'leeks (250 g)',
      '11/2 cups kefir',
      'borlotti (400 g)',
    ]);
  });

  it.each([
    ['1 cup (130g) rye', [4, 4], '2 cups | rye | 260 g'],
    ['1 cup (130g) rye', [8, 4, 2], '3½ cups | rye | 455 g'],
    ['½ cup (1 stick) lard', [4, 8], '1½ cups | lard | 3 sticks'],
    ['1 egg + 1 egg yolk', [4, 8], '3 | egg | + 3 egg yolks'],
    ['1 swede (500 g)', [4, 4, 8], '4 | swede | 2000 g total'],
    ['1 (15 oz) can hominy', [4, 8], '3 cans | hominy | 15 oz'],
    ['2 leeks (250 g)', [4, 4], '4 | leeks | 250 g | marked'],
    ['2 leeks (250 g)', [4, 8], '6 | leeks | 250 g | marked'],
    ['11/2 cups kefir', [4, 4], '11/2 cups kefir | marked'],
    ['Salt, to taste', [4, 8], 'Salt | to taste'],
  ])('sums "%s" for %j servings into one true row', (line, servings, expected) => {
    expect(listAfter([line], ...servings)).toEqual([expected]);
  });

  it('keeps packs of two sizes apart', () => {
    expect(listAfter(['1 (15 oz) can hominy', '1 (28 oz) can hominy'], 8)).toHaveLength(2);
  });

  it('stays within the limit of a name', () => {
    const filler = 'x'.repeat(LIMITS.itemNameLength - 11);
    for (const item of itemsOf([`1 cup ${filler} (9g/9ml)`, `2 ${filler} (250 g)`], 99)) {
      expect(newItemSchema.safeParse(item).success).toBe(true);
      expect(showItem(item, 'en').hasUnscaled).toBe(true);
    }
  });
});

it.each([
  [20 / 3, null, 'r', '6⅔ | x | → buy 7'],
  [0.375, null, 'r', '0.38 | x | → buy 1'],
  [1.8, 'cloves', 'r', '1.8 cloves | x | → buy 2 cloves'],
  [3.0000000001, null, 'r', '3 | x'],
  [0.1875, 'tsp', 'r', '0.19 tsp | x | → ⅛ tsp + 1/16 tsp'],
  [0.125, 'tsp', 'r', '⅛ tsp | x'],
  [0.015, 'kg', null, '0.015 kg | x | → 15 g'],
  [1.125, 'kg', null, '1.125 kg | x'],
  [0.5, null, null, '½ | x'],
])('shows %s %s from recipe %s as "%s"', (quantity, unit, sourceRecipeId, expected) => {
  expect(summary(showItem({ name: 'x', quantity, unit, sourceRecipeId }, 'en-US'))).toBe(expected);
});
