import { replaceEqualDeep } from '@tanstack/react-query';

/** The fields of `after` that differ from `before`. Sending only those keeps other members' edits. */
export function changedFields<Fields extends object>(before: Fields, after: Fields) {
  const differs = ([name, value]: [string, unknown]) => {
    const old = before[name as keyof Fields];
    return replaceEqualDeep(old, value) !== old;
  };
  return Object.fromEntries(Object.entries(after).filter(differs)) as Partial<Fields>;
}
