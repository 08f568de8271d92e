import { toWriteKey, type Loss, type Write } from '@shared-recipe-shopping/core';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '@/device/key-value-store';
import { queueFormat, type QueueRecord } from './queue-format';

export type QueuedWrite = Omit<QueueRecord, 'refusal' | 'lost'>;

/** With `lost`, the server made the write, but those parts of it lost to another member's. */
export type RefusedWrite = QueueRecord & { refusal: string };

export const keyOf = ({ writer, sequence }: QueuedWrite) => toWriteKey(writer, sequence);

export const queuePrefix = (userId: string) => `queue/${userId}/`;

interface QueueState {
  /** In order. A write stays here after it is sent, until the stored cache includes it. */
  writes: QueuedWrite[];
  refused: RefusedWrite[];
  /** The device had no room for a write, which will be lost if the app closes before it is sent. */
  storageFailed: boolean;
}

/** One user's writes. Each is a record of its own, so saving costs the same however long the queue is. */
export class WriteQueue {
  readonly state = createStore<QueueState>(() => ({ writes: [], refused: [], storageFailed: false }));
  private readonly accepted = new WeakSet<QueuedWrite>();
  private lastSequence = 0;

  constructor(
    private readonly store: KeyValueStore,
    private readonly userId: string,
    readonly writer: string,
  ) {}

  get writes() {
    return this.state.getState().writes;
  }

  get unsent() {
    return this.writes.filter((queued) => !this.accepted.has(queued));
  }

  async load() {
    const stored = await queueFormat.readAll(this.store, queuePrefix(this.userId));
    stored.sort((a, b) => a.sequence - b.sequence);
    this.lastSequence = stored.at(-1)?.sequence ?? 0;
    this.state.setState({
      writes: stored.filter((queued) => !('refusal' in queued)),
      refused: stored.filter((queued): queued is RefusedWrite => 'refusal' in queued),
    });
  }

  draft(householdId: string, write: Write): QueuedWrite {
    return {
      writer: this.writer,
      sequence: ++this.lastSequence,
      householdId,
      madeAt: new Date().toISOString(),
      write,
    };
  }

  add(queued: QueuedWrite) {
    this.save(queued);
    this.state.setState({ writes: [...this.writes, queued] });
  }

  markAccepted(queued: QueuedWrite) {
    this.accepted.add(queued);
  }

  isAccepted(queued: QueuedWrite) {
    return this.accepted.has(queued);
  }

  refuse(queued: QueuedWrite, refusal: string) {
    const refusedWrite = { ...queued, refusal };
    this.save(refusedWrite);
    this.state.setState(({ writes, refused }) => ({
      writes: writes.filter((other) => other !== queued),
      refused: [...refused, refusedWrite],
    }));
  }

  /** Keeps word of the parts that lost, beside the write itself, which still has to settle. */
  reportLosses(queued: QueuedWrite, lost: Loss[]) {
    const report = { ...queued, lost, refusal: lost.map(({ message }) => message).join('. ') };
    this.save(report);
    this.state.setState(({ refused }) => ({
      refused: [...refused.filter((other) => keyOf(other) !== keyOf(queued)), report],
    }));
  }

  /** For writes that are settled, and for reports that the user has dealt with. */
  remove(done: QueuedWrite[]) {
    if (done.length === 0) return;
    // A record left behind is sent once more at the next start, which changes nothing.
    for (const queued of done) this.store.remove(this.recordKey(queued)).catch(() => {});
    const gone = new Set(done);
    this.state.setState((state) => {
      const writes = state.writes.filter((queued) => !gone.has(queued));
      const refused = state.refused.filter((queued) => !gone.has(queued));
      return { writes, refused, storageFailed: state.storageFailed && writes.length > 0 };
    });
  }

  private save(queued: QueuedWrite) {
    this.store
      .set(this.recordKey(queued), queueFormat.encode(queued))
      .catch(() => this.state.setState({ storageFailed: true }));
  }

  private recordKey(record: QueueRecord) {
    return queuePrefix(this.userId) + keyOf(record) + (record.lost ? '.lost' : '');
  }
}
