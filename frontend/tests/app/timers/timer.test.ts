import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { formatClock, paused, resumed, secondsLeft, started, toLabel } from '@/features/timers/timer';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 12 });

test('only running time counts, and each pause adds less than a second', () => {
  const spells = fc.array(fc.record({ runs: fc.nat(60_000), rests: fc.nat(1e9) }), { maxLength: 20 });
  check(spells, (spells) => {
    let now = 0;
    let timer = started('id', { label: 'Stew', durationSec: 3600, recipeId: null }, now);
    for (const { runs, rests } of spells) {
      timer = paused(timer, (now += runs));
      timer = resumed(timer, (now += rests));
    }
    const exact = 3600 - spells.reduce((sum, { runs }) => sum + runs, 0) / 1000;
    expect(secondsLeft(timer, now)).toBeGreaterThanOrEqual(exact);
    expect(secondsLeft(timer, now)).toBeLessThanOrEqual(exact + spells.length);
  });
});

test('a timer past its end cannot be paused, so it still alerts', () => {
  const timer = started('id', { label: 'Eggs', durationSec: 60, recipeId: null }, 0);
  expect(paused(timer, 60_000)).toBe(timer);
});

test('the clock reads back as the same number of seconds', () => {
  check(fc.nat(30 * 86_400), (seconds) => {
    expect(formatClock(seconds)).toMatch(/^\d+(:[0-5]\d){1,2}$/);
    const parts = formatClock(seconds).split(':');
    expect(parts.reduce((sum, part) => sum * 60 + Number(part), 0)).toBe(seconds);
  });
});

test('any text makes a one-line label of 1 to 80 whole characters', () => {
  check(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (text) => {
    const label = toLabel(text);
    expect(label).toMatch(/^[^\n\ud800-\udfff]{1,80}$/u);
    expect(toLabel(label)).toBe(label);
  });
});
