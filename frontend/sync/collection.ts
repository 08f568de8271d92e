import {
  COLLECTIONS,
  INCLUDED_WRITES_HEADER,
  MAX_WRITERS_PER_READ,
  MINUTE,
  toEntityTag,
  type ChangeMessage,
  type CollectionName,
  type CollectionReply,
} from '@shared-recipe-shopping/core';
import type { ApiClient } from '@/api/client';
import { CachedValue, type CacheHome } from './cached-value';
import { Overlay } from './overlay';
import { applyRowChanges, withIncluded, type Snapshot } from './snapshot';
import { oneAtATime } from '@/device/timing';
import { keyOf, type WriteQueue } from './write-queue';

const SAVE_DELAY_MS = 300;

/** The device's copy of one collection of one household. */
export class Collection<Name extends CollectionName> {
  readonly cache: CachedValue<Snapshot<Name>>;
  readonly overlay: Overlay<Name>;
  private readonly loaded: Promise<void>;

  constructor(
    private readonly api: ApiClient,
    private readonly queue: WriteQueue,
    private readonly home: CacheHome,
    readonly householdId: string,
    readonly name: Name,
  ) {
    this.cache = new CachedValue(home, ['household', householdId, name], SAVE_DELAY_MS);
    this.overlay = new Overlay(home.userId, householdId, name);
    this.loaded = this.cache.load();
  }

  get rows() {
    return this.overlay.view(this.cache.value, this.queue.writes);
  }

  readonly refresh = oneAtATime(async () => {
    await this.loaded;
    const asked = this.cache.value;
    const queued = this.queue.writes.filter(({ householdId }) => householdId === this.householdId);
    // Whatever was accepted before this read is in it, or is gone with a restored database.
    const acceptedKeys = queued.filter((write) => this.queue.isAccepted(write)).map(keyOf);
    const writers = new Set([this.queue.writer, ...this.queue.unsent.map(({ writer }) => writer)]);

    const { status, headers, data } = await this.api<CollectionReply<Name>>({
      url: `/households/${this.householdId}/${COLLECTIONS[this.name].path}`,
      params: { writers: [...writers].slice(0, MAX_WRITERS_PER_READ).join() },
      headers: asked && { 'if-none-match': toEntityTag(asked.epoch, asked.revision) },
      // A first read of thousands of recipes is large.
      ...(this.name === 'recipes' && { timeout: MINUTE }),
    });

    const held = this.cache.value;
    const read =
      status === 304 ? asked : { epoch: data.epoch, revision: data.revision, rows: data[this.name] };
    if (!read) return;
    const heldIsCurrent = held?.epoch === read.epoch && held.revision >= read.revision;
    const keys = [...acceptedKeys, ...String(headers[INCLUDED_WRITES_HEADER] ?? '').split(',')];
    const included = withIncluded(heldIsCurrent ? held.included : {}, keys);
    if (heldIsCurrent && queued.every(({ writer }) => included[writer] === held.included[writer])) return;
    this.cache.set({ ...(heldIsCurrent ? held : read), included });
  });

  /** Returns false on a gap, which only a refresh can close. */
  receive({ epoch, revision, since, changes, write }: ChangeMessage) {
    const rowChanges = changes[this.name];
    const held = this.cache.value;
    if (!rowChanges || (held?.epoch === epoch && held.revision >= revision)) return true;
    if (held?.epoch !== epoch || held.revision !== since[this.name]) return false;
    this.cache.set({
      epoch,
      revision,
      rows: applyRowChanges(this.name, held.rows, rowChanges),
      included: withIncluded(held.included, write?.userId === this.home.userId ? [write.key] : []),
    });
    return true;
  }
}
