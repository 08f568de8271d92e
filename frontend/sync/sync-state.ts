import type { Household } from '@shared-recipe-shopping/core';
import type { ApiClient } from '@/api/client';
import type { KeyValueStore } from '@/device/key-value-store';
import type { CacheHome } from './cache-home';
import type { Trouble } from './trouble';

export interface SyncEnvironment extends CacheHome {
  token: string;
  /** Unique to this run of the app. */
  writer: string;
  api: ApiClient;
  openSocket(householdId: string): WebSocket;
  queueStore: KeyValueStore;
  /** Reports the keys of the queue's store that another tab changes. Returns a function that stops it. */
  watchQueueStore(listener: (key: string) => void): () => void;
}

export interface SyncState {
  /** With queued renames laid over them. */
  households?: Household[];
  activeHouseholdId?: string;
  socketDown: boolean;
  readFailed: boolean;
  trouble?: Trouble;
  /** The device had no room for its offline copy. */
  cacheFailed: boolean;
}

export const STARTING_STATE: SyncState = { socketDown: false, readFailed: false, cacheFailed: false };
