/** The ids that `changed` has put in a place of its own: all but the longest run that is in `base`'s order. */
function placedIn(changed: string[], base: string[]) {
  const ranks = new Map(base.map((id, rank) => [id, rank]));
  const runs: { rank: number; ids: string[] }[] = [];
  const longestBelow = (limit: number) =>
    runs.reduce<string[]>(
      (best, { rank, ids }) => (rank < limit && ids.length > best.length ? ids : best),
      [],
    );
  for (const id of changed) {
    const rank = ranks.get(id);
    if (rank !== undefined) runs.push({ rank, ids: [...longestBelow(rank), id] });
  }
  const unmoved = new Set(longestBelow(Infinity));
  return new Set(changed.filter((id) => !unmoved.has(id)));
}

/**
 * The earlier order, with the later one's moves and additions made on it. Each list holds only ids that survive.
 * A row that is put where the earlier edit has put some goes after those, but not past one that opens a section.
 */
export function mergeOrder(
  { base, earlier, later }: Record<'base' | 'earlier' | 'later', string[]>,
  opensSection: (id: string) => boolean,
) {
  const placedEarlier = placedIn(earlier, base);
  const placedLater = placedIn(later, base);
  for (const id of later) if (!earlier.includes(id)) placedLater.add(id);

  const order = earlier.filter((id) => !placedLater.has(id));
  const isPassed = (id: string | undefined) => id !== undefined && placedEarlier.has(id) && !opensSection(id);
  let previous: string | undefined;
  for (const id of later) {
    if (placedLater.has(id)) {
      let index = previous === undefined ? 0 : order.indexOf(previous) + 1;
      if (previous === undefined || !placedLater.has(previous)) while (isPassed(order[index])) index++;
      order.splice(index, 0, id);
    }
    // A row that the earlier edit took elsewhere does not take its new neighbours along.
    if (placedLater.has(id) || !placedEarlier.has(id)) previous = id;
  }
  return order;
}
