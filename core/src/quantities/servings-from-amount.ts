import { takeCount, takeUnit } from './measures';
import type { Row } from './scale';
import { findUnit } from './units';

export type FoundServings = { ok: true; servings: number } | { ok: false; message: string };

export function servingsFromAmount(
  row: Row,
  baseServings: number,
  typed: string,
  locale: string,
): FoundServings {
  const count = takeCount(typed.trim(), locale);
  if (!count || !row.quantity) return { ok: false, message: 'Type how much you have, such as 350 or 1 1/2' };
  const own = findUnit(row.unit);
  const unit = takeUnit(count.rest)?.unit ?? own;
  if (unit?.kind !== own?.kind) return { ok: false, message: 'Type the amount in the recipe’s unit' };
  const quantity = (count.quantity * (unit?.size ?? 1)) / (own?.size ?? 1);
  return { ok: true, servings: (baseServings * quantity) / row.quantity };
}
