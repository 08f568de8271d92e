import type { ItemFrequency, NewItem } from '../api/shopping';
import { DAY } from '../durations';
import { compareText, foldForSearch, toNameKey } from '../text';

const HALF_LIFE_DAYS = 30;
const MAX_SUGGESTIONS = 5;

/** The frequencies that change when these items are added. `known` must hold those with their name keys. */
export function countAdds(known: ItemFrequency[], added: NewItem[], at: string): ItemFrequency[] {
  const before = new Map(known.map((frequency) => [frequency.nameKey, frequency]));
  const counted = new Map<string, ItemFrequency>();
  for (const { name } of added) {
    const nameKey = toNameKey(name);
    const { count = 0, displayName = name } = counted.get(nameKey) ?? before.get(nameKey) ?? {};
    counted.set(nameKey, { nameKey, displayName, count: count + 1, lastAddedAt: at });
  }
  return [...counted.values()];
}

const suggestionScore = ({ count, lastAddedAt }: ItemFrequency, now: number) =>
  count * 0.5 ** (Math.max(0, now - Date.parse(lastAddedAt)) / DAY / HALF_LIFE_DAYS);

// Each word gets a space in front, so that "starts a word" is a plain substring test.
const toWords = (text: string) =>
  ` ${foldForSearch(text)
    .replace(/[\s\-/(),.'’"&+]+/g, ' ')
    .trim()}`;

const wordsOfRow = new WeakMap<ItemFrequency, string>();

function wordsOf(frequency: ItemFrequency) {
  const words = wordsOfRow.get(frequency) ?? toWords(frequency.nameKey);
  wordsOfRow.set(frequency, words);
  return words;
}

export function suggestItems(
  frequencies: ItemFrequency[],
  typed: string,
  nameKeysToBuy: Set<string>,
  now: number,
) {
  const wanted = toWords(typed);
  if (wanted === ' ') return [];
  return frequencies
    .filter((frequency) => wordsOf(frequency).includes(wanted) && !nameKeysToBuy.has(frequency.nameKey))
    .map((frequency) => ({ frequency, score: suggestionScore(frequency, now) }))
    .sort((a, b) => b.score - a.score || compareText(a.frequency.nameKey, b.frequency.nameKey))
    .slice(0, MAX_SUGGESTIONS)
    .map(({ frequency }) => frequency);
}
