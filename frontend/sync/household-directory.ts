import type { Household, HouseholdList } from '@shared-recipe-shopping/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { householdCalls } from '@/api/households';
import type { ApiClient } from '@/api/client';
import { CachedValue, type CacheHome } from './cached-value';
import { oneAtATime } from '@/device/timing';

const newerOf = (held: Household | undefined, arrived: Household) =>
  held && held.revision > arrived.revision ? held : arrived;

/** The user's households, each with its members. */
export class HouseholdDirectory {
  readonly cache: CachedValue<HouseholdList>;
  private joinsAndLeaves = 0;

  constructor(
    private readonly api: ApiClient,
    home: CacheHome,
    private readonly onChanged: () => void,
  ) {
    this.cache = new CachedValue(home, ['households']);
  }

  get households() {
    return this.cache.value?.households ?? [];
  }

  find(id: string | undefined) {
    return this.households.find((household) => household.id === id);
  }

  readonly refresh = oneAtATime(async () => {
    let list: HouseholdList;
    let joinsAndLeaves: number;
    // A list that was read before a join or a leave would undo it.
    do {
      joinsAndLeaves = this.joinsAndLeaves;
      list = (await this.api(householdCalls.list())).data;
    } while (joinsAndLeaves !== this.joinsAndLeaves);

    const sameEpoch = list.epoch === this.cache.value?.epoch;
    const households = list.households.map((arrived) =>
      sameEpoch ? newerOf(this.find(arrived.id), arrived) : arrived,
    );
    this.set(households, list.epoch);
  });

  /** Takes a push or a reply about a household that is listed already. */
  update(arrived: Household) {
    this.set(this.households.map((held) => (held.id === arrived.id ? newerOf(held, arrived) : held)));
  }

  add(joined: Household) {
    this.joinsAndLeaves++;
    if (this.find(joined.id)) this.update(joined);
    else this.set([...this.households, joined]);
  }

  remove(id: string) {
    this.joinsAndLeaves++;
    this.set(this.households.filter((household) => household.id !== id));
  }

  private set(households: Household[], epoch = this.cache.value?.epoch ?? '') {
    const list = replaceEqualDeep(this.cache.value, { epoch, households });
    if (list === this.cache.value) return;
    this.cache.set(list);
    this.onChanged();
  }
}
