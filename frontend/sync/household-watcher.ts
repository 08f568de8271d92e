import {
  COLLECTION_NAMES,
  SECOND,
  type ChangeMessage,
  type CollectionName,
} from '@shared-recipe-shopping/core';
import type { Collection } from './collection';
import type { HouseholdDirectory } from './household-directory';
import { HouseholdSocket } from './household-socket';

const POLL_INTERVAL = 5 * SECOND;
const PUSH_BATCH_MS = 500;

interface Options {
  openSocket(): WebSocket;
  token: string;
  directory: HouseholdDirectory;
  collection(name: CollectionName): Collection<CollectionName>;
  /** Each push lays the whole queue over the rows again, so during a long replay pushes are taken in batches. */
  isReplaying(): boolean;
  onSocketDown(down: boolean): void;
  onRead(succeeded: boolean): void;
}

/** Keeps the active household current: by pushes, or by polling while the socket is down or reads fail. */
export class HouseholdWatcher {
  private readonly socket: HouseholdSocket;
  private readonly poll = setInterval(
    () => (this.socketDown || this.readFailed) && this.refresh(),
    POLL_INTERVAL,
  );
  private readonly pushes: ChangeMessage[] = [];
  private batchTimer?: ReturnType<typeof setTimeout>;
  private socketDown = false;
  private readFailed = false;
  private stopped = false;

  constructor(private readonly options: Options) {
    this.socket = new HouseholdSocket({
      open: options.openSocket,
      token: options.token,
      onUp: () => this.setSocketDown(false),
      // The read that follows also finds out whether the session or the membership has ended.
      onDown: () => !this.socketDown && this.setSocketDown(true),
      onChange: (message) => {
        this.pushes.push(message);
        if (options.isReplaying()) this.batchTimer ??= setTimeout(() => this.applyPushes(), PUSH_BATCH_MS);
        else this.applyPushes();
      },
    });
  }

  /** At the start, on a return to the foreground, and when the network changes. */
  reconnect() {
    this.socket.connect();
    this.refresh();
  }

  stop() {
    this.stopped = true;
    this.socket.stop();
    clearInterval(this.poll);
    clearTimeout(this.batchTimer);
  }

  /** The named collections, or else everything. */
  refresh(names?: CollectionName[]) {
    const { directory, collection, onRead } = this.options;
    const reads = (names ?? COLLECTION_NAMES).map((name) => collection(name).refresh());
    const report = (succeeded: boolean) => {
      if (this.stopped || (succeeded && names)) return;
      this.readFailed = !succeeded;
      onRead(succeeded);
    };
    Promise.all(names ? reads : [directory.refresh(), ...reads]).then(
      () => report(true),
      () => report(false),
    );
  }

  private setSocketDown(down: boolean) {
    this.socketDown = down;
    this.options.onSocketDown(down);
    this.refresh();
  }

  private applyPushes() {
    clearTimeout(this.batchTimer);
    this.batchTimer = undefined;
    for (const message of this.pushes.splice(0)) {
      if (message.household) this.options.directory.update(message.household);
      const gaps = COLLECTION_NAMES.filter((name) => !this.options.collection(name).receive(message));
      if (gaps.length > 0) this.refresh(gaps);
    }
  }
}
