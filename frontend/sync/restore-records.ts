import {
  COLLECTION_NAMES,
  COLLECTIONS,
  type CollectionName,
  type CollectionRows,
  type HeldRows,
  type Household,
} from '@shared-recipe-shopping/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '@/device/key-value-store';
import { recordFormat } from '@/device/stored-record';
import { rowSchemaOf } from './cache-format';
import { applyRowChanges } from './snapshot';

export const restoresPrefix = (userId: string) => `restores/${userId}/`;

/** Rows that this device had, and that a restore from backup took from the server or made older. */
export type LostRows = Partial<Omit<HeldRows, 'household'>> & {
  /** The household's name, if the backup lacks it or the user's place in it. Any other can then take the rows. */
  lostHousehold?: string;
};

const format = recordFormat(
  z.object({
    householdId: z.string(),
    rows: z.object({
      ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, z.array(rowSchemaOf(name)).optional()])),
      lostHousehold: z.string().optional(),
    }) as z.ZodType<LostRows>,
  }),
);

const changedAt = (row: object | undefined) => (row && 'updatedAt' in row ? String(row.updatedAt) : '');

/** For each household whose server was restored: what was lost, until the user has put it back or let it go. */
export class RestoreRecords {
  readonly state = createStore<Record<string, LostRows | undefined>>(() => ({}));

  constructor(
    private readonly store: KeyValueStore,
    private readonly userId: string,
  ) {}

  async load() {
    const records = await format.readAll(this.store, restoresPrefix(this.userId)).catch(() => []);
    this.state.setState(Object.fromEntries(records.map(({ householdId, rows }) => [householdId, rows])));
  }

  /** The user is told of a restore even when no row is missing. */
  async note(householdId: string) {
    if (!this.state.getState()[householdId]) await this.save(householdId, {});
  }

  async noteLostHousehold({ id, name }: Household) {
    await this.save(id, { ...this.state.getState()[id], lostHousehold: name });
  }

  /** Keeps the held rows that the server lacks or has older. Counts of names have no time, and are not kept. */
  async keepNewer<Name extends CollectionName>(
    householdId: string,
    name: Name,
    held: CollectionRows[Name][],
    serverRows: CollectionRows[Name][],
  ) {
    const { keyOf } = COLLECTIONS[name];
    const onServer = new Map(serverRows.map((row) => [keyOf(row), row]));
    const newer = held.filter((row) => changedAt(row) > changedAt(onServer.get(keyOf(row))));
    if (newer.length === 0) return;
    const before = this.state.getState()[householdId];
    const kept = (before?.[name] ?? []) as CollectionRows[Name][];
    await this.save(householdId, { ...before, [name]: applyRowChanges(name, kept, { upserted: newer }) });
  }

  forget(householdId: string) {
    this.state.setState({ [householdId]: undefined });
    this.store.remove(restoresPrefix(this.userId) + householdId).catch(() => {});
  }

  private async save(householdId: string, rows: LostRows) {
    this.state.setState({ [householdId]: rows });
    // On a full device they can still be put back until the app closes.
    await this.store
      .set(restoresPrefix(this.userId) + householdId, format.encode({ householdId, rows }))
      .catch(() => {});
  }
}
