import type { QueryClient } from '@tanstack/react-query';
import type { KeyValueStore } from '@/device/key-value-store';
import { fromStored, toStored } from './stored-format';

export const cachePrefix = (userId: string) => `cache/${userId}/`;

export interface CacheHome {
  userId: string;
  queryClient: QueryClient;
  store: KeyValueStore;
  onSaved(): void;
}

/** Server data in React Query's cache, with a copy on the device for the next cold start. */
export class CachedValue<Value> {
  /** What the next start would find, or would have found had the device had room. */
  saved?: Value;
  private saveTimer?: ReturnType<typeof setTimeout>;
  private closed = false;
  private readonly storeKey: string;

  constructor(
    private readonly home: CacheHome,
    readonly queryKey: string[],
    /** Lets a burst of changes to a large value share one save. */
    private readonly saveDelayMs = 0,
  ) {
    this.storeKey = cachePrefix(home.userId) + queryKey.join('/');
    home.queryClient.setQueryDefaults(queryKey, { gcTime: Infinity, structuralSharing: false });
  }

  get value() {
    return this.home.queryClient.getQueryData<Value>(this.queryKey);
  }

  async load() {
    const stored = fromStored<Value>(await this.home.store.get(this.storeKey).catch(() => undefined));
    if (!stored || this.value || this.closed) return;
    this.saved = stored;
    this.home.queryClient.setQueryData(this.queryKey, stored);
  }

  set(value: Value) {
    if (this.closed) return;
    this.home.queryClient.setQueryData(this.queryKey, value);
    this.saveTimer ??= setTimeout(() => this.save(), this.saveDelayMs);
  }

  close() {
    this.closed = true;
    clearTimeout(this.saveTimer);
    this.home.queryClient.removeQueries({ queryKey: this.queryKey, exact: true });
  }

  private async save() {
    const { value } = this;
    this.saveTimer = undefined;
    // A full device costs only the offline copy.
    await this.home.store.set(this.storeKey, toStored(value)).catch(() => {});
    this.saved = value;
    if (!this.closed) this.home.onSaved();
  }
}
