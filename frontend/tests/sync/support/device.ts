import { partsOf } from '@shared-recipe-shopping/core';
import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';
import { createApiClient } from '@/api/client';
import { SyncClient } from '@/sync/sync-client';

export function memoryStore(records = {}) {
  const store = {
    records: new Map(Object.entries(records)),
    full: false,
    get: async (key) => store.records.get(key),
    async set(key, value) {
      if (store.full) throw new Error('No room');
      store.records.set(key, value);
    },
    remove: async (key) => void store.records.delete(key),
    keys: async () => [...store.records.keys()],
  };
  return store;
}

/** A real sync client with storage that outlives it. */
export class Device {
  queueStore = memoryStore();
  cacheStore = memoryStore();
  offline = false;
  sessionEnded = false;
  intercept;
  sync;

  constructor(
    private readonly network,
    readonly user,
    public token,
  ) {}

  /** Closes the app, without notice, and opens it again. */
  async restart() {
    this.sync?.stop();
    const { token, queueStore, cacheStore, network } = this;
    const onSessionEnded = () => (this.sessionEnded = true);
    this.sync = new SyncClient({
      userId: this.user.id,
      token,
      writer: randomUUID(),
      api: createApiClient({ origin: '', token, adapter: network.adapter(this), onSessionEnded }),
      openSocket: network.openSocket(this),
      queryClient: new QueryClient(),
      queueStore,
      cacheStore,
    });
    await this.sync.start();
  }

  goOffline() {
    this.offline = true;
    this.network.dropSockets(this);
  }

  get showsBanner() {
    const { socketDown, readFailed, sendStalled } = this.sync.state.getState();
    return socketDown || readFailed || sendStalled;
  }

  get refusals() {
    return this.sync.queue.state.getState().refused.map(({ refusal }) => refusal);
  }

  rows(name) {
    return this.sync.collection(this.sync.state.getState().activeHouseholdId, name).rows;
  }

  submit(write) {
    this.sync.submit(this.sync.state.getState().activeHouseholdId, write);
  }

  add(...items) {
    this.submit({ type: 'addItems', items });
  }

  change({ id, name }, changes) {
    this.submit({ type: 'changeItem', itemId: id, name, changes });
  }

  delete({ id }) {
    const item = this.rows('items').find((row) => row.id === id);
    this.submit({
      type: 'deleteItem',
      itemId: id,
      name: item.name,
      partIds: partsOf(item).map((part) => part.id),
    });
  }
}
