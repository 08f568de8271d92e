/** A key with its text, or with null to remove it. */
export type RowChange = [key: string, text: string | null];

export interface RowBatch {
  /** Whether everything under the prefix is removed first. */
  replaces: boolean;
  changes: RowChange[];
}

/** For thousands of small records that are read together and changed a few at a time. Prefixes end in "/". */
export interface RowStore {
  readUnder(prefix: string): Promise<[key: string, text: string][]>;
  /** Reads the record whose key is the prefix itself, and makes the batch, in one transaction. */
  change(prefix: string, batchFor: (head: string | undefined) => RowBatch): Promise<void>;
}

/** The first key past those that start with the prefix: "0" follows "/". */
export const endOf = (prefix: string) => `${prefix.slice(0, -1)}0`;

export const removeRowsUnder = (store: RowStore, prefix: string) =>
  store.change(prefix, () => ({ replaces: true, changes: [] }));
