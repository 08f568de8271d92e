import { predictWrite, seenOf, type ShoppingItem, type Write } from '../../src';

const stampOf = (userId = 'cook') => ({ householdId: 'home', userId, at: '2027-01-01T00:00:00.000Z' });

/** The list after a write, and what its author is told. A refusal leaves the list as it is. */
export function applyWrite(list: ShoppingItem[], write: Write, userId?: string) {
  try {
    const { changes, lost = [] } = predictWrite(write, { items: list }, stampOf(userId))!;
    const { upserted = [], removed = [] } = changes.items;
    const rows = new Map([...list, ...upserted].map((row) => [row.id, row]));
    for (const id of removed) rows.delete(id);
    return { list: [...rows.values()], told: lost.map(({ message }) => message) };
  } catch (error) {
    if (!error.status) throw error;
    return { list, told: [error.message] };
  }
}

export const listAfter = (list: ShoppingItem[], ...writes: Write[]) =>
  writes.reduce((rows, write) => applyWrite(rows, write).list, list);

export const adding = (...items): Write => ({ type: 'addItems', items });

export const changing = (row: ShoppingItem, changes): Write => ({
  type: 'changeItem',
  itemId: row.id,
  name: row.name,
  changes: { ...changes, seen: seenOf(row) },
});

export const deleting = (...rows: ShoppingItem[]): Write => ({ type: 'removeItems', seen: rows.map(seenOf) });

export const restoring = (...items: ShoppingItem[]): Write => ({ type: 'restoreItems', items });
