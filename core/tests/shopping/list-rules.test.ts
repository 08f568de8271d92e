import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addItems,
  changeItem,
  showItem,
  itemsBought,
  itemsToBuy,
  MAX_PARTS,
  partsOf,
  removeParts,
} from '../../src';

const stamp = { householdId: 'home', userId: 'cook', at: '2027-01-01T00:00:00.000Z' };

const withRows = (list, rows) => [...new Map([...list, ...rows].map((item) => [item.id, item])).values()];

function add(list, items) {
  const totals = { count: list.length, lastPosition: Math.max(0, ...list.map((item) => item.position)) };
  return withRows(list, addItems(list, totals, items, stamp).upserted);
}

const newItems = fc
  .array(
    fc.record({
      name: fc.constantFrom('Flour', 'flour', 'Salt'),
      quantity: fc.option(fc.integer({ min: 1, max: 500 })),
      unit: fc.constantFrom('g', 'grams', 'kg', null),
      sourceRecipeId: fc.constantFrom('cake', 'bread', null),
    }),
    { maxLength: 30 },
  )
  .map((items) => items.map((item, index) => ({ ...item, id: `add-${index}` })));

const totalOf = (items) => items.reduce((sum, { quantity }) => sum + (quantity ?? 0), 0);

test('adding all at once, one by one, or twice over gives the same list', () => {
  fc.assert(
    fc.property(newItems, (items) => {
      const atOnce = add([], items);
      expect(items.reduce((list, item) => add(list, [item]), [])).toEqual(atOnce);
      expect(add(atOnce, items)).toEqual(atOnce);
      expect(totalOf(atOnce)).toBe(totalOf(items));
    }),
  );
});

test('taking some adds away leaves exactly the others', () => {
  fc.assert(
    fc.property(newItems, fc.func(fc.boolean()), (items, isDoomed) => {
      const list = add([], items);
      const kept = items.filter(({ id }) => !isDoomed(id));
      const { upserted, removed } = removeParts(
        list,
        items.map(({ id }) => id).filter((id) => isDoomed(id)),
        stamp,
      );
      const after = withRows(list, upserted).filter(({ id }) => !removed.includes(id));
      expect(
        after
          .flatMap(partsOf)
          .map(({ id }) => id)
          .sort(),
      ).toEqual(kept.map(({ id }) => id).sort());
      expect(totalOf(after)).toBe(totalOf(kept));
    }),
  );
});

test.each([
  [3, '1 cup'],
  [300, '100 cups'],
])('a third of a cup added %i times is %s, in a row of bounded size', (times, shown) => {
  const third = (index) => ({
    id: `add-${index}`,
    name: 'Milk',
    quantity: 1 / 3,
    unit: 'cup',
    sourceRecipeId: 'cake',
  });
  const [row] = add(
    [],
    Array.from({ length: times }, (_, index) => third(index)),
  );
  expect([showItem(row, 'en').amount, row.parts.length]).toEqual([shown, Math.min(times, MAX_PARTS)]);
});

test('any run of moves gives the order that moving in an array gives', () => {
  // Few rows and many moves, so that gaps get used up.
  const moves = fc.array(fc.tuple(fc.nat(3), fc.nat(3)), { maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(moves, (pairs) => {
      const order = ['a', 'b', 'c', 'd'];
      let list = add(
        [],
        order.map((id) => ({ id, name: id })),
      );
      for (const [from, to] of pairs) {
        const [id] = order.splice(from, 1);
        order.splice(to, 0, id);
        const item = list.find((row) => row.id === id);
        list = withRows(list, changeItem(list, item, { afterId: order[to - 1] ?? null }, stamp));
      }
      expect(itemsToBuy(list).map(({ id }) => id)).toEqual(order);
    }),
  );
});

test('bought items stand latest first', () => {
  const list = add(
    [],
    ['a', 'b', 'c'].map((id) => ({ id, name: id })),
  );
  const bought = [1, 2, 0].flatMap((index, second) =>
    changeItem(
      [],
      list[index],
      { status: 'bought' },
      { ...stamp, at: new Date(second * 1000).toISOString() },
    ),
  );
  expect(itemsBought(bought).map(({ id }) => id)).toEqual(['a', 'c', 'b']);
});
