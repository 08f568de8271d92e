import {
  householdSchema,
  kindOf,
  SECOND,
  type CollectionName,
  type CollectionRows,
  type Household,
  type Write,
} from '@shared-recipe-shopping/core';
import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { Call } from '@/api/call';
import { keysUnder, type KeyValueStore } from '@/device/key-value-store';
import { offlineFailure, type ApiClient } from '@/api/client';
import { cachePrefix, type CacheHome } from './cached-value';
import { Collection } from './collection';
import { HouseholdDirectory } from './household-directory';
import { HouseholdWatcher } from './household-watcher';
import { predictQueued } from './overlay';
import { includes } from './snapshot';
import { fromStored, toStored } from './stored-format';
import { WriteQueue, type QueuedWrite } from './write-queue';
import { WriteSender } from './write-sender';

const LONG_QUEUE = 20;
// How long a push may take to confirm a write before the app reads instead.
const CONFIRM_TIME = 2 * SECOND;

export interface SyncEnvironment {
  userId: string;
  token: string;
  /** Unique to this run of the app. */
  writer: string;
  api: ApiClient;
  openSocket(householdId: string): WebSocket;
  queryClient: QueryClient;
  queueStore: KeyValueStore;
  cacheStore: KeyValueStore;
}

export interface SyncState {
  /** With queued renames laid over them. */
  households?: Household[];
  activeHouseholdId?: string;
  socketDown: boolean;
  readFailed: boolean;
  sendStalled: boolean;
}

/** One signed-in user's copy of their households, and the writes that are on their way. */
export class SyncClient {
  readonly state = createStore<SyncState>(() => ({
    socketDown: false,
    readFailed: false,
    sendStalled: false,
  }));
  readonly queue: WriteQueue;
  readonly directory: HouseholdDirectory;
  private readonly home: CacheHome;
  private readonly sender: WriteSender;
  private readonly collections = new Map<string, Collection<CollectionName>>();
  private watcher?: HouseholdWatcher;
  private confirmTimer?: ReturnType<typeof setTimeout>;
  private stopped = false;

  constructor(readonly environment: SyncEnvironment) {
    const { userId, api, queryClient, queueStore, cacheStore, writer } = environment;
    this.home = { userId, queryClient, store: cacheStore, onSaved: () => this.dropSettledWrites() };
    this.queue = new WriteQueue(queueStore, userId, writer);
    this.directory = new HouseholdDirectory(api, this.home, () => {
      this.showHouseholds();
      this.forgetLeftHouseholds().catch(() => {});
    });
    this.queue.state.subscribe(() => this.showHouseholds());
    this.sender = new WriteSender(api, this.queue, {
      onAccepted: (_queued, reply) => {
        const household = householdSchema.safeParse(reply).data;
        if (household) this.directory.update(household);
      },
      onStalled: (sendStalled) => this.state.setState({ sendStalled }),
      onDrained: () => this.confirmSoon(),
    });
  }

  /** Resolves without the network, once what the device holds can be shown. */
  async start() {
    const [chosen] = await Promise.all([
      this.environment.cacheStore.get(this.choiceKey).catch(() => undefined),
      this.queue.load(),
      this.directory.cache.load(),
    ]);
    this.showHouseholds();
    this.watch(this.directory.find(fromStored<string>(chosen))?.id);
    this.sender.wake();
  }

  stop() {
    this.stopped = true;
    this.sender.stop();
    this.watcher?.stop();
    clearTimeout(this.confirmTimer);
    for (const { cache } of [this.directory, ...this.collections.values()]) cache.close();
  }

  /** Call on a return to the foreground and when the network changes. */
  reconnect() {
    this.watcher?.reconnect();
    this.sender.wake();
  }

  switchTo(householdId: string) {
    this.environment.cacheStore.set(this.choiceKey, toStored(householdId)).catch(() => {});
    if (householdId !== this.state.getState().activeHouseholdId) this.watch(householdId);
  }

  collection<Name extends CollectionName>(householdId: string, name: Name) {
    const key = `${householdId}/${name}`;
    if (!this.collections.has(key)) {
      const collection = new Collection<CollectionName>(
        this.environment.api,
        this.queue,
        this.home,
        householdId,
        name,
      );
      if (this.stopped) collection.cache.close();
      this.collections.set(key, collection);
    }
    return this.collections.get(key) as unknown as Collection<Name>;
  }

  /** Shows the write at once and sends it when it can. Throws a RuleViolation, and queues nothing, past a limit. */
  submit(householdId: string, write: Write) {
    const queued = this.queue.draft(householdId, write);
    for (const collection of this.changedBy(queued)) collection.overlay.withWrite(collection.rows, queued);
    this.queue.add(queued);
    this.sender.wake();
  }

  /** For what only the server can decide. Fails at once while the server is known to be out of reach. */
  async callOnline<Reply>(call: Call<Reply>) {
    const { socketDown, readFailed } = this.state.getState();
    if (socketDown && readFailed) throw offlineFailure();
    return (await this.environment.api(call)).data;
  }

  /** After a call that went round the queue: reads the collection, unless a push has brought the result already. */
  async readResult<Name extends CollectionName>(
    householdId: string,
    name: Name,
    isResult: (row: CollectionRows[Name]) => boolean,
  ) {
    const collection = this.collection(householdId, name);
    // The call itself has succeeded, and polling makes up for a failed read.
    if (!collection.rows.some(isResult)) await collection.refresh().catch(() => {});
  }

  private get choiceKey() {
    return `${cachePrefix(this.environment.userId)}active-household`;
  }

  private changedBy({ householdId, write }: QueuedWrite) {
    return kindOf(write).collections.map((name) => this.collection(householdId, name));
  }

  private showHouseholds() {
    const pending = this.queue.unsent.filter(({ write }) => kindOf(write).collections.length === 0);
    const named = this.directory.cache.value?.households.map((held) =>
      pending
        .filter(({ householdId }) => householdId === held.id)
        .reduce(
          (household, queued) =>
            predictQueued(this.home.userId, queued, { household })?.household ?? household,
          held,
        ),
    );
    this.state.setState(({ households }) => ({ households: replaceEqualDeep(households, named) }));
  }

  private watch(householdId: string | undefined) {
    this.watcher?.stop();
    this.watcher = undefined;
    if (this.stopped) return;
    this.state.setState({ activeHouseholdId: householdId, socketDown: false, readFailed: false });
    if (!householdId) return;
    this.watcher = new HouseholdWatcher({
      openSocket: () => this.environment.openSocket(householdId),
      token: this.environment.token,
      directory: this.directory,
      collection: (name) => this.collection(householdId, name),
      isReplaying: () => this.queue.unsent.length > LONG_QUEUE,
      onSocketDown: (socketDown) => this.state.setState({ socketDown }),
      onRead: (succeeded) => {
        this.state.setState({ readFailed: !succeeded });
        if (succeeded) this.sender.wake();
      },
    });
    this.watcher.reconnect();
  }

  private get acceptedWrites() {
    return this.queue.writes.filter((queued) => this.queue.isAccepted(queued));
  }

  /** A write leaves the queue only when the stored cache has it, so a restart in between loses nothing from view. */
  private dropSettledWrites() {
    const isSettled = (queued: QueuedWrite) =>
      !this.directory.find(queued.householdId) ||
      this.changedBy(queued).every(({ cache }) => includes(cache.saved, queued));
    this.queue.remove(this.acceptedWrites.filter(isSettled));
  }

  /** Reads the collections whose accepted writes no push has confirmed, as in a household that is not the active one. */
  private confirmSoon() {
    this.dropSettledWrites();
    if (this.acceptedWrites.length === 0) return;
    this.confirmTimer ??= setTimeout(async () => {
      const behind = this.acceptedWrites.flatMap((queued) =>
        this.changedBy(queued).filter(({ cache }) => !includes(cache.value, queued)),
      );
      await Promise.allSettled([...new Set(behind)].map((collection) => collection.refresh()));
      this.confirmTimer = undefined;
      if (!this.stopped) this.confirmSoon();
    }, CONFIRM_TIME);
  }

  private async forgetLeftHouseholds() {
    if (!this.directory.find(this.state.getState().activeHouseholdId)) this.watch(undefined);
    for (const [key, { householdId, cache }] of this.collections) {
      if (this.directory.find(householdId)) continue;
      cache.close();
      this.collections.delete(key);
    }
    const { cacheStore, userId } = this.environment;
    const prefix = `${cachePrefix(userId)}household/`;
    for (const key of await keysUnder(cacheStore, prefix).catch(() => [])) {
      if (!this.stopped && !this.directory.find(key.slice(prefix.length).split('/')[0]))
        await cacheStore.remove(key);
    }
  }
}
