import type { CollectionName, CollectionRows, RowChanges, WriteStamp } from '@shared-recipe-shopping/core';

/** All that the queue needs to know about one type of write. */
export interface WriteKind<Write> {
  request(
    write: Write,
    householdPath: string,
  ): { method: string; url: string; data?: unknown; params?: object };
  /** Names the change in a report that it was not saved, such as "Adding Milk". */
  describe(write: Write): string;
  /** Its effect on each collection that the server's route changes. May throw a RuleViolation. */
  apply: {
    [Name in CollectionName]?: (
      rows: CollectionRows[Name][],
      write: Write,
      stamp: WriteStamp,
    ) => RowChanges<CollectionRows[Name]>;
  };
  /** A delete has reached its aim when the server says that the thing is gone. */
  isDelete?(write: Write): boolean;
}

export type WriteKinds<Writes extends { type: string }> = {
  [Type in Writes['type']]: WriteKind<Extract<Writes, { type: Type }>>;
};
