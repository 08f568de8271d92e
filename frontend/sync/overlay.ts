import {
  kindOf,
  predictWrite,
  Refusal,
  RuleViolation,
  type CollectionChanges,
  type CollectionName,
  type CollectionRows,
  type Household,
} from '@shared-recipe-shopping/core';
import { applyRowChanges, includes, type Snapshot } from './snapshot';
import type { QueuedWrite } from './write-queue';

/** The write's effect, or nothing where the server would refuse it: the server has the last word, and says why. */
function predictQueued(userId: string, queued: QueuedWrite, rows: Parameters<typeof predictWrite>[1]) {
  try {
    return predictWrite(queued.write, rows, { householdId: queued.householdId, userId, at: queued.madeAt });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

/** The household with the writes to its own details, such as a rename, laid over it. */
export const withQueuedDetails = (userId: string, held: Household, unsent: QueuedWrite[]) =>
  unsent
    .filter(({ householdId, write }) => householdId === held.id && kindOf(write).collections.length === 0)
    .reduce(
      (household, queued) => predictQueued(userId, queued, { household })?.household ?? household,
      held,
    );

const NO_ROWS: never[] = [];

/** One collection as the user sees it: the server's rows with the queued writes laid over them. */
export class Overlay<Name extends CollectionName> {
  private base?: CollectionRows[Name][];
  private applied: QueuedWrite[] = [];
  private rows: CollectionRows[Name][] = NO_ROWS;

  constructor(
    private readonly userId: string,
    private readonly householdId: string,
    private readonly name: Name,
  ) {}

  /** Gives the same array while nothing changes. One more write costs one step, however long the queue is. */
  view(snapshot: Snapshot<Name> | undefined, queue: QueuedWrite[]) {
    const base = snapshot?.rows ?? NO_ROWS;
    const pending = queue.filter(
      (queued) =>
        queued.householdId === this.householdId &&
        kindOf(queued.write).collections.includes(this.name) &&
        !includes(snapshot, queued),
    );
    if (base !== this.base || this.applied.some((queued, index) => queued !== pending[index])) {
      this.base = this.rows = base;
      this.applied = [];
    }
    for (const queued of pending.slice(this.applied.length)) {
      try {
        this.rows = this.withWrite(this.rows, queued);
      } catch (error) {
        // Other members have used up a limit meanwhile; the server will refuse this write and say so.
        if (!(error instanceof RuleViolation)) throw error;
      }
    }
    this.applied = pending;
    return this.rows;
  }

  withWrite(rows: CollectionRows[Name][], queued: QueuedWrite) {
    const changes: CollectionChanges =
      predictQueued(this.userId, queued, { [this.name]: rows })?.changes ?? {};
    return applyRowChanges(this.name, rows, changes[this.name] ?? {});
  }
}
