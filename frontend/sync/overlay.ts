import { RuleViolation, type CollectionName, type CollectionRows } from '@shared-recipe-shopping/core';
import { applyRowChanges, includes, type Snapshot } from './snapshot';
import type { QueuedWrite } from './write-queue';
import { kindOf } from './writes';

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
        kindOf(queued.write).apply[this.name] &&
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

  withWrite(rows: CollectionRows[Name][], { write, madeAt }: QueuedWrite) {
    const stamp = { householdId: this.householdId, userId: this.userId, at: madeAt };
    return applyRowChanges(this.name, rows, kindOf(write).apply[this.name]?.(rows, write, stamp) ?? {});
  }
}
