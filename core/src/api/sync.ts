import type { Household } from './households';
import type { Recipe } from './recipes';
import type { SavedList } from './saved-lists';
import type { ItemFrequency, ShoppingItem } from './shopping';

/** The parts of a household that are read whole and kept current by pushes. */
export interface CollectionRows {
  items: ShoppingItem;
  frequencies: ItemFrequency;
  savedLists: SavedList;
  recipes: Recipe;
}
export type CollectionName = keyof CollectionRows;

export const COLLECTIONS: {
  [Name in CollectionName]: { path: string; keyOf(row: CollectionRows[Name]): string };
} = {
  items: { path: 'items', keyOf: (item) => item.id },
  frequencies: { path: 'frequencies', keyOf: (frequency) => frequency.nameKey },
  savedLists: { path: 'saved-lists', keyOf: (list) => list.id },
  recipes: { path: 'recipes', keyOf: (recipe) => recipe.id },
};
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

/** Who makes a write, where and when: all that a list rule needs beside the write itself. */
export interface WriteStamp {
  householdId: string;
  userId: string;
  at: string;
}

export interface RowChanges<Row> {
  upserted?: Row[];
  removed?: string[];
}
export type CollectionChanges = { [Name in CollectionName]?: RowChanges<CollectionRows[Name]> };

/** On a read with `?writers=a,b`: the key of each one's latest write that the rows include. */
export const INCLUDED_WRITES_HEADER = 'included-writes';
export const MAX_WRITERS_PER_READ = 100;

export type CollectionReply<Name extends CollectionName> = {
  epoch: string;
  /** The household's revision at the last write to this collection. */
  revision: number;
} & Record<Name, CollectionRows[Name][]>;

export const toEntityTag = (epoch: string, revision: number) => `W/"${epoch}-${revision}"`;

export interface ChangeMessage {
  type: 'change';
  epoch: string;
  revision: number;
  write?: { userId: string; key: string };
  changes: CollectionChanges;
  /** Each changed collection's revision before this write; any other held revision means a gap. */
  since: Partial<Record<CollectionName, number>>;
  household?: Household;
}

export type LiveMessage = ChangeMessage | { type: 'ready' } | { type: 'heartbeat' };

export const HEARTBEAT_INTERVAL_MS = 10_000;

export const SOCKET_CLOSE = {
  signedOut: 4401,
  notAMember: 4403,
  silent: 4408,
  tooMany: 4429,
  tryAgain: 1013,
} as const;

export const toWriteKey = (writer: string, sequence: number) => `${writer}.${sequence}`;

/** Any text is a valid key. One of the form `writer.12` also places the write in that writer's order. */
export function parseWriteKey(key: string) {
  const [, writer, sequence] = /^(.+)\.([1-9]\d{0,8})$/.exec(key) ?? [];
  return writer ? { writer, sequence: Number(sequence) } : { writer: key, sequence: 0 };
}
