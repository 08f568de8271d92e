import { expect, test } from '@jest/globals';
import { whatSetsApart } from '@/features/households/namesakes';

jest.mock('@/device/locale', () => ({ deviceLocale: () => 'en-US' }));

const labelsOf = (...households) =>
  households
    .map(([name, ...others], index) => ({
      id: `household ${index}`,
      name,
      createdAt: new Date(2027, 0, 6, 12, 0, index).toISOString(),
      members: ['me', ...others].map((userId) => ({ userId, displayName: userId })),
    }))
    .map((household, _, all) => whatSetsApart(household, all, 'me'));

test('households of one name are told apart by who is in them', () => {
  expect(labelsOf(['Home'], ['home ', 'Cook', 'Baker', 'Shopper', 'Guest'], ['Cabin'])).toEqual([
    'Only you',
    'With Cook, Baker, Shopper and 1 more',
    undefined,
  ]);
});

test('with the same people in both, they are told apart by when they began', () => {
  expect(labelsOf(['Home', 'Cook'], ['Home', 'Cook'])).toEqual([
    expect.stringContaining('Created 1/6/2027, 12:00:00'),
    expect.stringContaining('Created 1/6/2027, 12:00:01'),
  ]);
});
