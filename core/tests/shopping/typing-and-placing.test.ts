import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  countAdds,
  foodKey,
  itemsToBuy,
  placeByFood,
  problemWithTypedItems,
  readTypedItems,
} from '../../src';
import { adding, listAfter } from './support';

const read = (text, locale = 'en-GB') => readTypedItems(text, locale).map(Object.values);

test.each([
  ['2 l milk', [['milk', 2, 'l']]],
  [' Milk 1,5l\n', [['Milk', 1.5, 'l']]],
  ['7 Up', [['7 Up', null, null]]],
  ['2-3 onions', [['onions', 3, null]]],
  ['Ask Gran:', [['Ask Gran:', null, null]]],
  [' \n ', []],
  [
    'For the cake:\r\n- 6 eggs\n\n• Butter',
    [
      ['eggs', 6, null],
      ['Butter', null, null],
    ],
  ],
])('%j is read as %j', (text, items) => expect(read(text)).toEqual(items));

test.each([
  ['Milk\nEggs', undefined],
  ['\u200b\u3164', 'The name is required'],
  ['Cake:\nIcing:', 'These lines are only headings or bullets'],
  [
    `Milk\n${'x'.repeat(201)}`,
    `The name can have at most 200 characters: see the line with “${'x'.repeat(30)}”`,
  ],
  ['Milk\n'.repeat(501), 'At most 500 items can be added at once'],
])('the problem with case %# is %s', (text, problem) => {
  expect(problemWithTypedItems(readTypedItems(text, 'en'))).toBe(problem);
});

test.each([
  ['Garlic', 'garlic cloves, minced', true],
  ['large eggs (room temperature)', 'Egg', true],
  ['Tomatoes', 'ripe tomato', true],
  ['extra-virgin olive oil', 'Olive oil, for frying', true],
  ['Cloves', 'Leaves', false],
  ['Garlic', 'Garlic powder', false],
  ['Milk', 'Coconut milk', false],
])('%s and %s are the same food: %s', (a, b, same) => expect(foodKey(a) === foodKey(b)).toBe(same));

test('however items are added, each food stands together, in the order in which they first came', () => {
  const item = fc.record({
    name: fc.constantFrom('Garlic', 'garlic, sliced', 'Eggs', 'egg', 'Salt', 'Rice'),
    sourceRecipeId: fc.constantFrom('stew', 'soup', null),
  });
  fc.assert(
    fc.property(fc.array(fc.array(item, { minLength: 1 })), (adds) => {
      let lastId = 0;
      let list = [];
      for (const items of adds) {
        const withIds = items.map((fields) => ({ ...fields, id: `add-${++lastId}` }));
        list = listAfter(list, adding(...placeByFood(itemsToBuy(list), withIds)));
      }
      const foods = itemsToBuy(list).map(({ name }) => foodKey(name));
      expect(foods.filter((food, index) => food !== foods[index - 1])).toEqual([
        ...new Set(adds.flat().map(({ name }) => foodKey(name))),
      ]);
    }),
  );
});

test('suggestions learn only the food', () => {
  const added = [
    { name: 'Garlic, finely chopped' },
    { name: 'garlic (crushed)' },
    { name: 'garlic finely sliced', sourceRecipeId: 'stew' },
    { name: 'Card for Gran' },
  ];
  expect(countAdds([], added, 'now')).toEqual([
    { nameKey: 'garlic', displayName: 'Garlic', count: 3, lastAddedAt: 'now' },
    { nameKey: 'card for gran', displayName: 'Card for Gran', count: 1, lastAddedAt: 'now' },
  ]);
});
