export interface KeyValueStore {
  get(key: string): Promise<string | null | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
}

export const keysUnder = async (store: KeyValueStore, prefix: string) =>
  (await store.keys()).filter((key) => key.startsWith(prefix));

export async function removeUnder(store: KeyValueStore, prefix: string) {
  await Promise.all((await keysUnder(store, prefix)).map((key) => store.remove(key)));
}
