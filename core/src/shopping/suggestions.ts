import type { ItemFrequency, NameCount, NewItem } from '../api/shopping';
import { DAY } from '../durations';
import { LIMITS } from '../limits';
import { foodOf } from '../quantities/show-ingredient';
import { compareText, foldForSearch, toNameKey } from '../text';

const HALF_LIFE_DAYS = 30;
const MAX_SUGGESTIONS = 5;

type Added = Pick<NewItem, 'name' | 'sourceRecipeId'>;

/** The food without its note. A typed name such as "Card for Gran" has a note only after a comma or in brackets. */
const learntName = ({ name, sourceRecipeId }: Added) =>
  sourceRecipeId || /[,(]/.test(name) ? foodOf(name) : name;

/** What an item is counted under. */
export const suggestionKey = (item: Added) => toNameKey(learntName(item));

/** The frequencies that change when these items are added. `known` must hold those with their suggestion keys. */
export function countAdds(known: ItemFrequency[], added: Added[], at: string): ItemFrequency[] {
  const before = new Map(known.map((frequency) => [frequency.nameKey, frequency]));
  const counted = new Map<string, ItemFrequency>();
  for (const item of added) {
    const food = learntName(item);
    const nameKey = toNameKey(food);
    const { count = 0, displayName = food } = counted.get(nameKey) ?? before.get(nameKey) ?? {};
    counted.set(nameKey, { nameKey, displayName, count: count + 1, lastAddedAt: at });
  }
  return [...counted.values()];
}

/** Takes counted adds back. A name with none left is forgotten; one that was added again meanwhile is not. */
export function uncountAdds(known: ItemFrequency[], names: NameCount[]) {
  const fewer = new Map<string, number>();
  for (const { nameKey, count } of names) fewer.set(nameKey, (fewer.get(nameKey) ?? 0) + count);
  const lowered = known
    .filter(({ nameKey }) => fewer.has(nameKey))
    .map((frequency) => ({ ...frequency, count: frequency.count - (fewer.get(frequency.nameKey) ?? 0) }));
  return {
    upserted: lowered.filter(({ count }) => count > 0),
    removed: lowered.filter(({ count }) => count <= 0).map(({ nameKey }) => nameKey),
  };
}

const suggestionScore = ({ count, lastAddedAt }: ItemFrequency, now: number) =>
  count * 0.5 ** (Math.max(0, now - Date.parse(lastAddedAt)) / DAY / HALF_LIFE_DAYS);

// Low enough that what is bought once a year is still known the next year.
const FADED_SCORE = 1e-4;
/** How long a name that was added once takes to fade. */
export const SOONEST_FADING = -Math.log2(FADED_SCORE) * HALF_LIFE_DAYS * DAY;

/** The keys of the names that have decayed to nothing, and of the weakest ones past the limit. */
export const fadedNames = (frequencies: ItemFrequency[], now: number) =>
  frequencies
    .map((frequency) => ({ nameKey: frequency.nameKey, score: suggestionScore(frequency, now) }))
    .sort((a, b) => b.score - a.score)
    .filter(({ score }, rank) => score < FADED_SCORE || rank >= LIMITS.suggestionNames)
    .map(({ nameKey }) => nameKey);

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
  const ranked = frequencies
    .filter((frequency) => wordsOf(frequency).includes(wanted) && !nameKeysToBuy.has(frequency.nameKey))
    .map((frequency) => ({ frequency, score: suggestionScore(frequency, now) }))
    .sort((a, b) => b.score - a.score || compareText(a.frequency.nameKey, b.frequency.nameKey));

  // A food may also be on the list with a note. That is slow to tell, so it is asked only of the best.
  const listed = [...nameKeysToBuy];
  const suggestions: ItemFrequency[] = [];
  for (const { frequency } of ranked) {
    const food = frequency.nameKey;
    if (!listed.some((name) => name.includes(food) && toNameKey(foodOf(name)) === food))
      suggestions.push(frequency);
    if (suggestions.length === MAX_SUGGESTIONS) break;
  }
  return suggestions;
}
