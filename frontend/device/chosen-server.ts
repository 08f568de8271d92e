import { reloadAppAsync } from 'expo';
import { v5 as nameToId } from 'uuid';
import { z } from 'zod';
import { create } from 'zustand';
import { deviceStore } from './device-store';
import type { KeyValueStore } from './key-value-store';
import { recordFormat, storedRecord } from './stored-record';

export const BUILT_IN_SERVER = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
export const CAN_CHOOSE_SERVER = !BUILT_IN_SERVER;

const stored = storedRecord(deviceStore, 'chosen-server', recordFormat(z.string()));

interface Choice {
  isRead: boolean;
  origin?: string;
}

export const useChosenServer = create<Choice>(() => ({ isRead: !CAN_CHOOSE_SERVER }));

/** A development build has Metro's computer to fall back on. */
export const lacksServer = ({ origin }: Choice) => CAN_CHOOSE_SERVER && !__DEV__ && !origin;

let keyPrefix = '';

function adopt(origin?: string) {
  // The secure store and file names allow fewer characters than an address has.
  keyPrefix = origin ? `${nameToId(origin, nameToId.URL)}.` : '';
  useChosenServer.setState({ isRead: true, origin });
}

const reading = CAN_CHOOSE_SERVER && stored.read().then(adopt, () => adopt());

/** One run of the app talks to one server, so that nothing held in memory can reach the next. */
export async function chooseServer(origin: string) {
  await stored.write(origin);
  if (lacksServer(useChosenServer.getState())) adopt(origin);
  else await reloadAppAsync();
}

export async function serverKeyPrefix() {
  await reading;
  return keyPrefix;
}

/** Gives each chosen server keys of its own, so that no other is ever sent its token or its unsent changes. */
export function keptPerServer<Store extends Omit<KeyValueStore, 'keys'> & Partial<KeyValueStore>>(
  store: Store,
) {
  return {
    get: async (key) => store.get((await serverKeyPrefix()) + key),
    set: async (key, value) => store.set((await serverKeyPrefix()) + key, value),
    remove: async (key) => store.remove((await serverKeyPrefix()) + key),
    async keys() {
      const own = await serverKeyPrefix();
      const all = (await store.keys?.()) ?? [];
      return all.filter((key) => key.startsWith(own)).map((key) => key.slice(own.length));
    },
  } satisfies KeyValueStore as Pick<KeyValueStore, keyof Store & keyof KeyValueStore>;
}
