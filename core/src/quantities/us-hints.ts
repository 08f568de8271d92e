import { errorOf, isExact, isWhole, markIfInexact, TOLERANCE } from './closeness';
import { toFigure } from './format';
import { KITCHEN_FRACTIONS, mixedNumber, TINY_SPOONS } from './fractions';
import { inflectUnit, sizeOf } from './units';

/** One way to measure an amount; `total` is in the family's base unit. */
interface Measuring {
  parts: { count: number; key: string }[];
  total: number;
}

interface Tool {
  key: string;
  /** The fractions of one that the tool measures. */
  fractions: number[];
  /** Nobody counts out more than this. */
  most: number;
}

const QUARTERS = [0, 1 / 4, 1 / 2, 3 / 4];
const EIGHTHS = [...QUARTERS, 1 / 8, 3 / 8, 5 / 8, 7 / 8];

const TOOLS = {
  usVolume: [
    { key: 'cup', fractions: [...QUARTERS, 1 / 3, 2 / 3], most: Infinity },
    { key: 'tbsp', fractions: [0, 1 / 2], most: 11 },
    { key: 'tsp', fractions: EIGHTHS, most: 5.9 },
  ],
  usWeight: [
    { key: 'lb', fractions: QUARTERS, most: Infinity },
    { key: 'oz', fractions: EIGHTHS, most: 15.9 },
  ],
} satisfies Record<string, Tool[]>;

/** The counts that one tool measures between two amounts, keeping to those next to `near`. */
function countsBetween({ key, fractions, most }: Tool, near: number, low: number, high: number) {
  const size = sizeOf(key);
  const counts: number[] = [];
  for (let whole = Math.floor(near / size) - 1, tries = 0; tries < 3; whole++, tries++) {
    for (const fraction of fractions) {
      const count = whole + fraction;
      if (count > 0 && count <= most && count * size >= low && count * size <= high) counts.push(count);
    }
  }
  return counts;
}

/** Every way to come within the tolerance with one measure, or with one and a smaller one. */
function measuringsOf(tools: Tool[], amount: number) {
  const [low, high] = [amount * (1 - TOLERANCE), amount * (1 + TOLERANCE)];
  const measurings: Measuring[] = [];
  for (const [index, tool] of tools.entries()) {
    for (const count of countsBetween(tool, amount, amount / 2, high)) {
      const first = { count, key: tool.key };
      const total = count * sizeOf(tool.key);
      if (total >= low) measurings.push({ parts: [first], total });
      for (const smaller of tools.slice(index + 1)) {
        for (const more of countsBetween(smaller, amount - total, low - total, high - total)) {
          const second = { count: more, key: smaller.key };
          measurings.push({ parts: [first, second], total: total + more * sizeOf(smaller.key) });
        }
      }
    }
  }
  return measurings;
}

/** Roughly the number of scoops, so that "2 tbsp" beats "6 tsp" and "1½ tsp" beats "½ tbsp". */
function effortOf({ parts }: Measuring) {
  const efforts = parts.map(({ count, key }) => {
    const isBulk = key === 'cup' || key === 'lb';
    if (isWhole(count)) return isBulk ? 1 : 1 + count / 4;
    if (key === 'lb' && parts.length > 1) return 9;
    if (isBulk) return 1.2;
    return (key === 'tbsp' ? 2.2 : isWhole(count * 4) ? 1.5 : 2.5) + count / 4;
  });
  return efforts.reduce((sum, effort) => sum + effort + 1, 0);
}

function describe({ parts }: Measuring) {
  const texts = parts.map(({ count, key }) => {
    const whole = Math.floor(count);
    const fraction = KITCHEN_FRACTIONS.find(({ value }) => isWhole(count - value));
    return `${fraction ? mixedNumber(whole, fraction) : whole} ${inflectUnit(key, count > 1)}`;
  });
  return texts.join(' + ');
}

function tinySpoonHint(amount: number) {
  const teaspoons = amount / sizeOf('tsp');
  const spoon = TINY_SPOONS.find(({ value }) => errorOf(value, teaspoons) <= TOLERANCE);
  return spoon ? markIfInexact(`${spoon.glyph} tsp`, spoon.value, teaspoons) : null;
}

export function usHint(quantity: number, key: string, family: keyof typeof TOOLS) {
  const tools: Tool[] = TOOLS[family];
  const amount = quantity * sizeOf(key);
  const figure = toFigure(quantity).value;
  const own = tools.find((tool) => tool.key === key) ?? { key, fractions: QUARTERS, most: Infinity };
  const isMeasurable =
    errorOf(figure, quantity) <= TOLERANCE && own.fractions.some((fraction) => isWhole(figure - fraction));
  // A figure that works as it stands is only said another way: 12 tsp is ¼ cup.
  const isHandy = isMeasurable && figure <= own.most;
  if (isHandy && tools.indexOf(own) < 1) return null;

  let best: Measuring | undefined;
  let bestCost = Infinity;
  for (const measuring of measuringsOf(tools, amount)) {
    const error = errorOf(measuring.total, amount);
    const exact = isExact(measuring.total, amount);
    const [first, second] = measuring.parts;
    if (!first) continue;
    const isLargerWhole = sizeOf(first.key) > sizeOf(key) && (first.key === 'cup' || first.count >= 1);
    if (isHandy && (second || !exact || !isLargerWhole)) continue;
    const cost = effortOf(measuring) + (exact ? 0 : 6 + error * 100);
    if (cost < bestCost) [best, bestCost] = [measuring, cost];
  }
  if (!best) return family === 'usVolume' ? tinySpoonHint(amount) : null;
  const [first, second] = best.parts;
  if (!second && first?.key === key && isExact(first.count, figure)) return null;
  return markIfInexact(describe(best), best.total, amount);
}
