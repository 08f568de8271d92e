import { del, get, keys, set } from 'idb-keyval';
import type { KeyValueStore } from './key-value-store';

export const largeStore: KeyValueStore = { get, set, remove: del, keys: () => keys<string>() };
