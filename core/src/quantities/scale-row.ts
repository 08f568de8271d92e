import { LIMITS } from '../limits';
import { readName } from './names/read-name';
import { scaleQuantity, type Row } from './scale';
import { rewriter, textOf } from './text/rewrite';

/** A row's name with its second measures scaled. Undefined if that is too long to store. */
export function scaledName(row: Row, ratio: number, locale?: string) {
  // The server scales names too, and has no locale, so there the name's own decimal mark is kept.
  const name = textOf(
    rewriter(readName(row), ratio, locale ?? (/\d,\d\d?\b/.test(row.name) ? 'de' : 'en'))(),
  );
  return [...name].length > LIMITS.itemNameLength ? undefined : name;
}

/** A row as it would be stored for other servings. */
export const scaledRow = <Stored extends Row>(row: Stored, from: number, to: number): Stored =>
  from === to
    ? row
    : {
        ...row,
        name: scaledName(row, to / from) ?? row.name,
        quantity: scaleQuantity(row.quantity, from, to),
        quantityMax: scaleQuantity(row.quantityMax ?? null, from, to) ?? undefined,
      };
