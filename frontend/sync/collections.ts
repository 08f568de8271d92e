import { COLLECTION_NAMES, type CollectionName, type Household } from '@shared-recipe-shopping/core';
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

  /** Keeps all the rows of a household that a restore has taken, to be put back. */
  async keepAsLost(household: Household) {
    const { restores } = this.home;
    for (const name of COLLECTION_NAMES) {
      const collection = this.get(household.id, name);
      await collection.loaded;
      await restores.keepNewer(household.id, name, collection.rows, []);
    }
    await restores.noteLostHousehold(household);
  }

  /** Takes a household that the user has left off the device. */
  async forget(householdId: string) {
    for (const [key, collection] of this.opened) {
      if (collection.householdId !== householdId) continue;
      collection.close();
      this.opened.delete(key);
    }
    const { userId, rowStore, cacheStore, restores } = this.home;
    if (!restores.state.getState()[householdId]?.lostHousehold) restores.forget(householdId);
    const prefix = householdPrefix(userId, householdId);
    await Promise.allSettled([removeRowsUnder(rowStore, prefix), removeUnder(cacheStore, prefix)]);
  }

  close() {
    this.closed = true;
    for (const collection of this.opened.values()) collection.close();
  }
}
