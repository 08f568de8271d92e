import {
  COLLECTIONS,
  parseWriteKey,
  type CollectionName,
  type CollectionRows,
  type RowChanges,
} from '@shared-recipe-shopping/core';
import type { QueuedWrite } from './write-queue';

/** One collection as the server had it at one revision. */
export interface Snapshot<Name extends CollectionName = CollectionName> {
  epoch: string;
  revision: number;
  rows: CollectionRows[Name][];
  /** For each writer, the sequence number of its latest write that the rows include. */
  included: Record<string, number>;
}

export const includes = (snapshot: Snapshot | undefined, { writer, sequence }: QueuedWrite) =>
  sequence <= (snapshot?.included[writer] ?? 0);

export function withIncluded(included: Snapshot['included'], keys: string[]) {
  const raised = { ...included };
  for (const { writer, sequence } of keys.map(parseWriteKey)) {
    if (sequence > (raised[writer] ?? 0)) raised[writer] = sequence;
  }
  return raised;
}

/** Rows that do not change keep their identity, so their components do not draw again. */
export function applyRowChanges<Name extends CollectionName>(
  name: Name,
  rows: CollectionRows[Name][],
  { upserted = [], removed = [] }: RowChanges<CollectionRows[Name]>,
) {
  const { keyOf } = COLLECTIONS[name];
  const gone = new Set(removed);
  const fresh = new Map(upserted.map((row) => [keyOf(row), row]));
  const result: CollectionRows[Name][] = [];
  for (const row of rows) {
    const key = keyOf(row);
    if (!gone.has(key)) result.push(fresh.get(key) ?? row);
    fresh.delete(key);
  }
  return [...result, ...fresh.values()];
}
