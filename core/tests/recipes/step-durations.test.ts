import fc from 'fast-check';
import { expect, test } from 'vitest';
import { durationsIn } from '../../src';
import '../seed';

test.each([
  ['Simmer for 15 minutes.', [15]],
  ['Rest 5min, then bake 1 HOUR', [5, 60]],
  ['Bake for 20–25 mins', [20]],
  ['Bake for 20 to 25 minutes', [20]],
  ['Bake between 20 and 25 minutes', [20]],
  ['Prove for 45 minutes to 1 hour', [45]],
  ['Roast for 1 hour and 10 minutes', [70]],
  ['Roast 1 hr 10 min to 1 hr 20 min', [70]],
  ['Braise for 1½ hours', [90]],
  ['Braise for 2 1/2 to 3 hours', [150]],
  ['Chill for half an hour', [30]],
  ['Chill for an hour and a half', [90]],
  ['Chill for 2 and a half hours', [150]],
  ['Fry for five more minutes', [5]],
  ['Give it a 10-minute rest', [10]],
  ['Blitz for 30 seconds', [0.5]],
  ['Fry 3 minutes, turn, and fry 3 minutes', [3]],
  ['Bake at 180 for 25 minutes', [25]],
  ['1,5 Stunden ruhen lassen, dann 10 Min. backen', [90, 10]],
  ['Cuire 1h30 à 180 °C', [90]],
  ['Hornea 20 a 25 minutos', [20]],
  ['Sjud i 10 minuter', [10]],
  ['Add 2 minced cloves and 3 handfuls of rice', []],
  ['Fry a second batch for a few minutes', []],
  ['Add the eggs one at a time, fold 1 more time, and set a timer', []],
  ['Use 2 or 3 eggs', []],
  ['It keeps for 3 days', []],
  ['Wait 0 minutes', []],
])('"%s" names these minutes: %j', (text, minutes) => {
  expect(durationsIn(text).map((seconds) => seconds / 60)).toEqual(minutes);
});

test('any hours and minutes are read back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 48 }), fc.nat(59), (hours, minutes) => {
      expect(durationsIn(`Leave for ${hours} hours ${minutes} minutes.`)).toEqual([
        hours * 3600 + minutes * 60,
      ]);
    }),
  );
});

test('any text gives at most three whole, positive times', () => {
  const word = fc.constantFrom(...'1 2.5 1/3 0 9999 half an to - and min h sec hours , ½'.split(' '));
  fc.assert(
    fc.property(fc.array(word, { maxLength: 60, size: 'max' }), (words) => {
      const durations = durationsIn(words.join(' '));
      expect(durations.length).toBeLessThanOrEqual(3);
      expect(durations.filter((seconds) => !Number.isInteger(seconds) || seconds < 1)).toEqual([]);
    }),
  );
});
