const LETTERS = 'bcdfghjkmp';

/** Seeded choices, and values that no two writes of a run share. */
export function seededChance(seed) {
  let state = seed * 7919;
  let count = 0;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const below = (limit) => Math.floor(random() * limit);
  const number = () => ++count;
  return {
    random,
    below,
    number,
    pick: (options) => options[below(options.length)],
    /** Without digits, which a name's reader would take for an amount. */
    word: () => `Zu${String(number()).replace(/\d/g, (digit) => LETTERS[digit])}o`,
    moveOne(rows) {
      const moved = rows[below(rows.length)];
      const others = rows.filter((row) => row !== moved);
      return { moved, reordered: moved ? others.toSpliced(below(rows.length), 0, moved) : [] };
    },
  };
}
