export const replacing = <Row extends { id: string }>(rows: Row[], changed: Row) =>
  rows.map((row) => (row.id === changed.id ? changed : row));

export const without = <Row extends { id: string }>(rows: Row[], id: string) =>
  rows.filter((row) => row.id !== id);

/** What was put into a text that lost nothing; undefined when part of it was deleted or replaced. */
export function insertedInto(before: string, after: string) {
  let start = 0;
  while (start < before.length && before[start] === after[start]) start++;
  const end = after.length - (before.length - start);
  return end >= start && after.slice(end) === before.slice(start) ? after.slice(start, end) : undefined;
}
