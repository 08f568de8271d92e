import type { CollectionName } from '@shared-recipe-shopping/core';
import { removeUnder } from '@/device/key-value-store';
import { removeRowsUnder } from '@/device/row-store-port';
import { householdPrefix } from './cache-home';
import { Collection, type CollectionHome } from './collection';

/** The collections of all of a user's households. Each is opened when it is first needed. */
export class Collections {
  private readonly opened = new Map<string, Collection<CollectionName>>();
  private closed = false;

  constructor(private readonly home: CollectionHome) {}

  get(householdId: string, name: CollectionName) {
    const key = `${householdId}/${name}`;
    const collection = this.opened.get(key) ?? new Collection(this.home, householdId, name);
    this.opened.set(key, collection);
    if (this.closed) collection.close();
    return collection;
  }

  get hasFailedSave() {
    return [...this.opened.values()].some(({ stored }) => stored.hasFailed);
  }

  /** Takes a household that the user has left off the device. */
  async forget(householdId: string) {
    for (const [key, collection] of this.opened) {
      if (collection.householdId !== householdId) continue;
      collection.close();
      this.opened.delete(key);
    }
    const { userId, rowStore, cacheStore } = this.home;
    const prefix = householdPrefix(userId, householdId);
    await Promise.allSettled([removeRowsUnder(rowStore, prefix), removeUnder(cacheStore, prefix)]);
  }

  close() {
    this.closed = true;
    for (const collection of this.opened.values()) collection.close();
  }
}
