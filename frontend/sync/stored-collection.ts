import { COLLECTIONS, SECOND, type CollectionName } from '@shared-recipe-shopping/core';
import type { RowBatch, RowChange } from '@/device/row-store-port';
import { oneAtATime } from '@/device/timing';
import { headFormat, rowFormatOf, wholeCollectionFormatOf, type Head } from './cache-format';
import { householdPrefix, type CacheHome } from './cache-home';
import type { Snapshot } from './snapshot';

// Lets a burst of changes share one save.
const SAVE_DELAY = 300;
const ROWS_PER_SLICE = 500;
const RETRY_DELAY = 30 * SECOND;

/** The keys of the rows that differ from the stored ones. */
export type ChangedKeys = Iterable<string> | 'all';

const placeOf = (head: Head | undefined) => JSON.stringify(head?.position);
const lastPageOf = (head: Head | undefined) => (head?.position?.after ? undefined : head?.position);

/** One collection on the device: a record per row, and a head that says how far they go. Tabs share it. */
export class StoredCollection<Name extends CollectionName> {
  /** What the next start would find at least. */
  saved?: Head;
  hasFailed = false;
  private unsaved?: Snapshot<Name>;
  private changed: Set<string> | 'all' = new Set();
  private timer?: ReturnType<typeof setTimeout>;
  private closed = false;
  private prefix: string;
  private wholeRecordKey?: string;
  private readonly rowFormat;

  constructor(
    private readonly home: CacheHome,
    householdId: string,
    private readonly name: Name,
    private readonly onSaveEnded: () => void,
  ) {
    this.prefix = `${householdPrefix(home.userId, householdId)}${name}/`;
    this.rowFormat = rowFormatOf(name);
  }

  async load(): Promise<Snapshot<Name> | undefined> {
    const records = new Map(await this.home.rowStore.readUnder(this.prefix));
    if (records.size === 0) return this.loadWholeRecord();
    const head = headFormat.decode(records.get(this.prefix));
    if (!head) {
      // A later release wrote these. They stay for it, and this one keeps its own beside them.
      this.prefix = `${this.prefix.slice(0, -1)}.second/`;
      return this.load();
    }
    records.delete(this.prefix);
    const stored = await this.decode([...records.values()]);
    const unconfirmed = stored.flatMap(({ row, isUnconfirmed }) =>
      isUnconfirmed ? [COLLECTIONS[this.name].keyOf(row)] : [],
    );
    this.saved = head;
    return {
      ...head,
      rows: stored.map(({ row }) => row),
      // A damaged row comes back only by reading everything.
      position: stored.length === records.size ? head.position : undefined,
      unconfirmed: unconfirmed.length > 0 ? new Set(unconfirmed) : undefined,
    };
  }

  saveSoon(snapshot: Snapshot<Name>, changed: ChangedKeys) {
    this.unsaved = snapshot;
    this.noteChanged(changed);
    this.saveAfter(SAVE_DELAY);
  }

  close() {
    this.closed = true;
    clearTimeout(this.timer);
  }

  /** In slices, since thousands of recipes would hold up the first taps on the list. */
  private async decode(texts: string[]) {
    const rows = [];
    for (const [index, text] of texts.entries()) {
      if ((index + 1) % ROWS_PER_SLICE === 0) await new Promise((resolve) => setTimeout(resolve));
      rows.push(this.rowFormat.decode(text));
    }
    return rows.filter((row) => row !== undefined);
  }

  private async loadWholeRecord() {
    const key = this.prefix.slice(0, -1);
    const whole = wholeCollectionFormatOf(this.name).decode(await this.home.cacheStore.get(key));
    if (!whole) return undefined;
    this.wholeRecordKey = key;
    return (this.saved = { ...whole, isWhole: true });
  }

  private noteChanged(keys: ChangedKeys) {
    if (keys === 'all') this.changed = 'all';
    if (this.changed !== 'all') for (const key of keys) this.changed.add(key);
  }

  private saveAfter(delay: number) {
    if (this.closed) return;
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      void this.save();
    }, delay);
  }

  private readonly save = oneAtATime(async () => {
    const { unsaved: snapshot, changed } = this;
    if (!snapshot || this.closed) return;
    this.changed = new Set();
    const { rows: _rows, unconfirmed: _unconfirmed, ...head } = snapshot;
    try {
      await this.home.rowStore.change(this.prefix, (text) =>
        this.batchFor(headFormat.decode(text), head, snapshot, changed),
      );
      this.saved = head;
      this.hasFailed = false;
      if (this.wholeRecordKey) this.home.cacheStore.remove(this.wholeRecordKey).catch(() => {});
      this.wholeRecordKey = undefined;
    } catch {
      this.hasFailed = true;
      this.noteChanged(changed);
      this.saveAfter(RETRY_DELAY);
    }
    if (!this.closed) this.onSaveEnded();
  });

  /** Another tab may have saved since this one did, so `stored` decides how much must be written. */
  private batchFor(
    stored: Head | undefined,
    head: Head,
    { rows, unconfirmed }: Snapshot<Name>,
    changed: Set<string> | 'all',
  ): RowBatch {
    const [before, theirs, ours] = [this.saved, stored, head].map(lastPageOf);
    const isOvertaken = theirs && theirs.epoch === ours?.epoch && theirs.revision > ours.revision;
    if (isOvertaken && changed !== 'all') return { replaces: false, changes: [] };
    const isOnTheWay =
      before &&
      theirs &&
      ours &&
      [before.epoch, ours.epoch].includes(theirs.epoch) &&
      before.revision <= theirs.revision &&
      theirs.revision <= ours.revision;
    const keys =
      changed !== 'all' && (isOnTheWay || placeOf(stored) === placeOf(this.saved))
        ? new Set(changed)
        : undefined;

    const changes: RowChange[] = [[this.prefix, headFormat.encode(head)]];
    for (const row of rows) {
      const key = COLLECTIONS[this.name].keyOf(row);
      if (!keys || keys.delete(key))
        changes.push([
          this.prefix + key,
          this.rowFormat.encode({ row, isUnconfirmed: unconfirmed?.has(key) || undefined }),
        ]);
    }
    for (const key of keys ?? []) changes.push([this.prefix + key, null]);
    return { replaces: !keys, changes };
  }
}
