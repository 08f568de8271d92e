import { PhotoUploads } from '@/features/photos/photo-uploads';
import { DraftStore } from '@/features/recipe-drafts/draft-store';
import { rescueIntoDrafts } from '@/features/recipe-drafts/rescue';
import { keyOf } from '@/sync/write-queue';

/** The app in one browser tab or on one phone: a device with its photo uploads and drafts. */
export class Tab {
  uploads;
  drafts;
  toastUndo;
  /** What the user may still do with the toast, the dialog or the editor that is open. */
  open = [];
  private submitted = [];

  /** `stores` are shared by the member's tabs. `translate` gives the write that is sent for the app's. */
  constructor(
    readonly device,
    private readonly stores,
    private readonly translate,
  ) {}

  get memberId() {
    return this.device.user.id;
  }

  get householdId() {
    return this.device.sync.state.getState().activeHouseholdId;
  }

  async start() {
    const { sync } = this.device;
    this.open = [];
    this.uploads = new PhotoUploads(sync, this.stores.photos);
    this.drafts = new DraftStore(this.memberId, this.stores);
    await this.drafts.load();
    rescueIntoDrafts(this.drafts, sync.queue, this.uploads);
  }

  stop() {
    for (const part of [this.uploads, this.drafts, this.device.sync]) part.stop();
  }

  async restart() {
    this.stop();
    await this.device.restart();
    await this.start();
  }

  rows(name) {
    return this.device.rows(name);
  }

  submit(write) {
    this.device.submit(this.translate(write));
    this.submitted.push(keyOf(this.device.sync.queue.writes.at(-1)));
  }

  /** The keys of the writes that `press` queues. */
  keysOf(press) {
    this.submitted = [];
    press();
    return this.submitted;
  }
}
