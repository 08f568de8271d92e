import { expect, test } from 'vitest';
import { DAY, suggestItems, toNameKey } from '../../src';

const NOW = Date.UTC(2027, 0, 1);
const known = (displayName, count = 1, daysAgo = 0) => ({
  displayName,
  nameKey: toNameKey(displayName),
  count,
  lastAddedAt: new Date(NOW - daysAgo * DAY).toISOString(),
});
const suggest = (frequencies, typed, toBuy = []) =>
  suggestItems(frequencies, typed, new Set(toBuy), NOW).map(({ displayName }) => displayName);

test('the count halves every 30 days', () => {
  const frequencies = [known('Bacon', 8, 91), known('Bagels', 1), known('Basil', 8, 89), known('Bananas', 3)];
  expect(suggest(frequencies, 'ba')).toEqual(['Bananas', 'Basil', 'Bagels', 'Bacon']);
});

test('there are at most five, and none that is on the list', () => {
  const frequencies = [1, 2, 3, 4, 5, 6, 7].map((count) => known(`Tea ${count}`, count));
  expect(suggest(frequencies, 't', ['tea 7'])).toEqual(['Tea 6', 'Tea 5', 'Tea 4', 'Tea 3', 'Tea 2']);
});

test.each([
  ['Crème fraîche', 'FRAI', true],
  ['Creme fraiche', ' crè', true],
  ['Smørrebrød', 'smorr', true],
  ['Weißkohl', 'weiss', true],
  ['Sun-dried tomatoes', 'dried  tom', true],
  ['Молоко', 'мол', true],
  ['Kebab', 'ba', false],
  ['Milk', '.*', false],
  ['Milk', ' ', false],
])('%s for "%s": %s', (name, typed, matches) => {
  expect(suggest([known(name)], typed)).toEqual(matches ? [name] : []);
});

test('a food that is on the list with a note is left out', () => {
  const frequencies = [known('Garlic'), known('Garlic powder'), known('Garam masala')];
  expect(suggest(frequencies, 'gar', ['garlic powder, to taste', 'garam masala (mild)'])).toEqual(['Garlic']);
});
