import { MINUTE } from '@shared-recipe-shopping/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { recipeCalls } from '@/api/recipes';
import type { KeyValueStore } from '@/device/key-value-store';
import { withPhotoForm } from '@/device/photo-form';
import { recordFormat } from '@/device/stored-record';
import { RequestFailure } from '@/api/client';
import type { SyncClient } from '@/sync/sync-client';
import { hasWriteFor } from '@/sync/recipe-sync';

const RETRY_INTERVAL = MINUTE;

export const uploadsPrefix = (userId: string) => `photos/${userId}/`;

const uploadSchema = z.object({
  householdId: z.string(),
  recipeId: z.string(),
  /** In base64. */
  jpeg: z.string(),
});
const storedUpload = recordFormat(uploadSchema);
type Upload = z.infer<typeof uploadSchema> & { failure?: RequestFailure };

/** Pictures that the server does not have yet, by recipe. They stay on the device until it has. */
export class PhotoUploads {
  readonly state = createStore<Record<string, Upload | undefined>>(() => ({}));
  private sending?: { recipeId: string; request: AbortController };
  private stopped = false;
  private readonly retryTimer = setInterval(() => this.retryTemporaryFailures(), RETRY_INTERVAL);

  constructor(
    private readonly sync: SyncClient,
    private readonly store: KeyValueStore,
  ) {
    sync.queue.state.subscribe(() => void this.drain());
    sync.state.subscribe((now, before) => {
      if ((before.socketDown && !now.socketDown) || (before.readFailed && !now.readFailed))
        this.retryTemporaryFailures();
    });
    this.load().catch(() => {});
  }

  add(upload: Upload) {
    // On a full device the picture lasts only until the app closes, which is mostly time enough.
    this.store.set(this.keyOf(upload.recipeId), storedUpload.encode(upload)).catch(() => {});
    this.state.setState({ [upload.recipeId]: upload });
    void this.drain();
  }

  discard(recipeId: string) {
    if (this.sending?.recipeId === recipeId) this.sending.request.abort();
    this.store.remove(this.keyOf(recipeId)).catch(() => {});
    this.state.setState({ [recipeId]: undefined });
  }

  retry(recipeId: string) {
    const upload = this.state.getState()[recipeId];
    if (upload?.failure) this.state.setState({ [recipeId]: { ...upload, failure: undefined } });
    void this.drain();
  }

  stop() {
    this.stopped = true;
    clearInterval(this.retryTimer);
  }

  private get uploads() {
    return Object.values(this.state.getState()).filter((upload) => upload !== undefined);
  }

  private keyOf(recipeId: string) {
    return uploadsPrefix(this.sync.environment.userId) + recipeId;
  }

  private async load() {
    for (const upload of await storedUpload.readAll(this.store, this.keyOf('')))
      this.state.setState((held) => ({ [upload.recipeId]: upload, ...held }));
    await this.drain();
  }

  private retryTemporaryFailures() {
    for (const { recipeId, failure } of this.uploads) if (failure?.isTemporary) this.retry(recipeId);
  }

  /** A picture follows its recipe's own writes. */
  private isReady({ recipeId, failure }: Upload) {
    return !failure && !hasWriteFor(this.sync.queue.unsent, recipeId);
  }

  private async drain() {
    const next = this.uploads.find((upload) => this.isReady(upload));
    if (!next || this.sending || this.stopped) return;
    this.sending = { recipeId: next.recipeId, request: new AbortController() };
    await this.send(next, this.sending.request.signal);
    this.sending = undefined;
    await this.drain();
  }

  private async send(upload: Upload, signal: AbortSignal) {
    const { householdId, recipeId, jpeg } = upload;
    let failure: RequestFailure | undefined;
    try {
      const { photoUrl } = await withPhotoForm(jpeg, (data) =>
        this.sync.callOnline(recipeCalls.uploadPhoto(recipeId, data, signal)),
      );
      await this.sync.readResult(householdId, 'recipes', (recipe) => recipe.photoUrl === photoUrl);
    } catch (error) {
      failure =
        error instanceof RequestFailure ? error : new RequestFailure('This device may be full', 'device');
    }
    // The user may have chosen another picture meanwhile.
    if (this.stopped || this.state.getState()[recipeId] !== upload) return;
    // A recipe that the server refused lives on as a draft, which keeps its picture.
    const recipeIsGone =
      failure?.status === 404 && !hasWriteFor(this.sync.queue.state.getState().refused, recipeId);
    if (failure && !recipeIsGone) this.state.setState({ [recipeId]: { ...upload, failure } });
    else this.discard(recipeId);
  }
}
