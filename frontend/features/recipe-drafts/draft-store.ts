import type { ImportedRecipe } from '@shared-recipe-shopping/core';
import { createStore } from 'zustand/vanilla';
import { newId } from '@/device/ids';
import type { KeyValueStore } from '@/device/key-value-store';
import { draftFormat, draftPhotoFormat, type Draft } from './draft';

/** The same in both stores. */
export const draftsPrefix = (userId: string) => `drafts/${userId}/`;

interface DraftsState {
  isLoaded: boolean;
  /** The latest first. */
  drafts: Draft[];
  /** The ids of those that the device had no room for, which last only until the app closes. */
  unstored: string[];
  /** The one that an editor has open. */
  openId?: string;
}

/** One user's recipes that are written but not saved. */
export class DraftStore {
  readonly state = createStore<DraftsState>(() => ({ isLoaded: false, drafts: [], unstored: [] }));
  private readonly prefix: string;
  private readonly storedPhotos = new Map<string, { jpeg?: string; written: Promise<void> }>();
  private changeCount = 0;
  isStopped = false;

  constructor(
    userId: string,
    private readonly stores: { text: KeyValueStore; photos: KeyValueStore },
  ) {
    this.prefix = draftsPrefix(userId);
  }

  get drafts() {
    return this.state.getState().drafts;
  }

  /** At the start, and whenever another browser tab may have changed the drafts. */
  async load(): Promise<void> {
    const changeCount = this.changeCount;
    const stored = await this.read().catch(() => this.drafts);
    if (changeCount !== this.changeCount) return this.load();
    const { unstored } = this.state.getState();
    const drafts = [
      ...this.drafts.filter(({ id }) => unstored.includes(id)),
      ...stored.filter(({ id }) => !unstored.includes(id)),
    ];
    this.storedPhotos.clear();
    this.state.setState({ isLoaded: true, drafts: drafts.sort((a, b) => b.keptAt - a.keptAt) });
  }

  /** Makes a draft of a recipe from elsewhere. The editor opens it by the id that this returns. */
  start(householdId: string, { photo, notes, ...content }: ImportedRecipe) {
    const id = newId();
    void this.keep({ id, householdId, text: { content }, jpeg: photo, notes });
    return id;
  }

  /** Adds or replaces a draft. Resolves with whether the device had room. */
  async keep(written: Omit<Draft, 'keptAt'>) {
    if (this.isStopped) return true;
    const draft = { ...written, keptAt: Date.now() };
    const { jpeg, ...text } = draft;
    this.setDraft(draft.id, [draft]);
    const writes = await Promise.allSettled([
      this.stores.text.set(this.prefix + draft.id, draftFormat.encode(text)),
      this.storePhoto(draft.id, jpeg),
    ]);
    const isStored = writes.every(({ status }) => status === 'fulfilled');
    this.state.setState(({ unstored }) => ({
      unstored: [...unstored.filter((id) => id !== draft.id), ...(isStored ? [] : [draft.id])],
    }));
    return isStored;
  }

  remove(id: string) {
    this.setDraft(id, []);
    void Promise.allSettled([this.stores.text.remove(this.prefix + id), this.storePhoto(id, undefined)]);
  }

  stop() {
    this.isStopped = true;
  }

  private setDraft(id: string, replacement: Draft[]) {
    this.changeCount++;
    this.state.setState({ drafts: [...replacement, ...this.drafts.filter((other) => other.id !== id)] });
  }

  private storePhoto(id: string, jpeg: string | undefined) {
    const stored = this.storedPhotos.get(id);
    if (stored && stored.jpeg === jpeg) return stored.written;
    const { photos } = this.stores;
    const key = this.prefix + id;
    const written = jpeg ? photos.set(key, draftPhotoFormat.encode(jpeg)) : photos.remove(key);
    this.storedPhotos.set(id, { jpeg, written });
    // The next change tries again.
    written.catch(() => this.storedPhotos.delete(id));
    return written;
  }

  private async read() {
    const drafts = await draftFormat.readAll(this.stores.text, this.prefix);
    const photoOf = async (id: string) =>
      draftPhotoFormat.decode(await this.stores.photos.get(this.prefix + id));
    return Promise.all(drafts.map(async (draft) => ({ ...draft, jpeg: await photoOf(draft.id) })));
  }
}
