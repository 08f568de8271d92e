import fc from 'fast-check';
import { expect, test } from 'vitest';
import { displayNameFrom, emailField, initialsOf, profileSchema } from '../../src';

const checkName = (displayName) => profileSchema.safeParse({ displayName });

test.each([
  ['anna.berg', 'Anna Berg', 'AB'],
  ['anna_berg+shop', 'Anna Berg', 'AB'],
  ['anna.berg1987', 'Anna Berg', 'AB'],
  ['anna-karin.m.berg', 'Anna-Karin M Berg', 'AB'],
  ['anna', 'Anna', 'A'],
  ['иван.петров', 'Иван Петров', 'ИП'],
  ['13812345678', '13812345678', '1'],
  ['+tag', '+tag', 'T'],
  ['___', '___', '_'],
])('%s@ starts as %s, %s', (mailbox, name, initials) => {
  expect(displayNameFrom(`${mailbox}@example.com`)).toBe(name);
  expect(initialsOf(name)).toBe(initials);
});

test.each([
  ['  anna   maria berg ', 'AB'],
  ['E\u0301lodie Åberg', 'ÉÅ'],
  ['Nguyễn Thị Ánh', 'NÁ'],
  ['Ọ̀ṣun Adé', 'Ọ̀A'],
  ['ελένη παππά', 'ΕΠ'],
  ['ნინო ბერიძე', 'ნბ'],
  ['דנה כהן', 'דכ'],
  ['محمد علي', 'م\u200cع'],
  ['प्रिया शर्मा', 'प्रिश'],
  ['கீதா ராமன்', 'கீரா'],
  ['เอก ใจดี', 'อจ'],
  ['王小明', '王'],
  ['𠮷田　花子', '𠮷花'],
  ['ジョン・スミス', 'ジス'],
  ['김민수'.normalize('NFD'), '김'],
  ['ßeta', 'ß'],
  ['“Anna” (mum) 🌻', 'AM'],
  ['👩🏽‍🍳', '👩🏽‍🍳'],
  ['🇸🇪', '🇸🇪'],
])('the initials of %s are %s', (name, initials) => expect(initialsOf(name)).toBe(initials));

test('every name that is accepted has initials, and they break no character', () => {
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(anyText, (typed) => {
      const { data } = checkName(typed);
      fc.pre(data !== undefined);
      const initials = initialsOf(data.displayName);
      expect(initials.trim()).not.toBe('');
      expect(initials.isWellFormed()).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

test('the name that any address starts with is one that could be saved', () => {
  const mailbox = fc.string({
    unit: fc.constantFrom(..."abß1._-+'é王𠮷"),
    minLength: 1,
    maxLength: 64,
    size: 'max',
  });
  fc.assert(
    fc.property(
      fc.oneof(
        fc.emailAddress(),
        mailbox.map((text) => `${text}@example.com`),
      ),
      (typed) => {
        const { data: address } = emailField.safeParse(typed);
        fc.pre(address !== undefined);
        const displayName = displayNameFrom(address);
        expect(checkName(displayName).data).toEqual({ displayName });
      },
    ),
    { numRuns: 1000 },
  );
});

test('a name is one visible line of at most 40 characters', () => {
  expect(checkName(' Anna\n\tBerg\u202e ').data.displayName).toBe('Anna Berg');
  expect(checkName('𠮷'.repeat(40)).success).toBe(true);
  expect(checkName('a'.repeat(41)).error.issues[0].message).toMatch(/at most 40/);
  for (const blank of ['', '  ', '\u200b', '\u200d \u200d', '\u3164'])
    expect(checkName(blank).error.issues[0].message).toBe('The name is required');
});
