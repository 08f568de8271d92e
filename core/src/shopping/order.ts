import type { ShoppingItem } from '../api/shopping';
import { compareText } from '../text';

type Placed = Pick<ShoppingItem, 'id' | 'position'>;

// Far above the spacing of doubles, so halving a gap never yields a tie.
const SMALLEST_GAP = 1e-3;
export const POSITION_STEP = 1024;

const byPosition = (a: Placed, b: Placed) => a.position - b.position || compareText(a.id, b.id);

export const itemsToBuy = (items: ShoppingItem[]) =>
  items.filter((item) => item.status === 'toBuy').sort(byPosition);

/** Latest first, so that a mistaken tick is at the top. */
export const itemsBought = (items: ShoppingItem[]) =>
  items
    .filter((item) => item.status === 'bought')
    .sort((a, b) => compareText(b.boughtAt ?? '', a.boughtAt ?? '') || byPosition(a, b));

export function positionBetween(above: Placed | undefined, below: Placed | undefined) {
  if (!above) return below ? below.position - POSITION_STEP : 0;
  return below ? (above.position + below.position) / 2 : above.position + POSITION_STEP;
}

/** A place between `above` and the next row, which leaves room for many more there. None if it is the last. */
export function positionUnder(items: Placed[], { position }: Placed) {
  const next = items.reduce((lowest, item) => {
    return item.position > position ? Math.min(lowest, item.position) : lowest;
  }, Infinity);
  return next === Infinity ? undefined : position + Math.min(1, (next - position) / 2);
}

/** The rows whose position changes when `moved` goes behind `afterId`; all of them once the gap is used up. */
export function placeAfter<Item extends Placed>(items: Item[], moved: Item, afterId: string | null): Item[] {
  const others = items.filter((item) => item.id !== moved.id).sort(byPosition);
  const index = others.findIndex((item) => item.id === afterId) + 1;
  const [above, below] = [others[index - 1], others[index]];
  if (!above || !below || below.position - above.position > SMALLEST_GAP) {
    return [{ ...moved, position: positionBetween(above, below) }];
  }
  others.splice(index, 0, moved);
  return others.map((item, rank) => ({ ...item, position: rank * POSITION_STEP }));
}
