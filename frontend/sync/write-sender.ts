import { kindOf, lostSchema, requestOf, SECOND } from '@shared-recipe-shopping/core';
import type { ApiClient, RequestFailure } from '@/api/client';
import { backoffDelay } from '@/device/timing';
import { keyOf, type QueuedWrite, type WriteQueue } from './write-queue';

const LONGEST_BACKOFF = 30 * SECOND;

interface Listeners {
  onAccepted(queued: QueuedWrite, reply: unknown): void;
  onStalled(stalled: boolean): void;
  onDrained(): void;
}

/** Sends the queue strictly in order, one write at a time. */
export class WriteSender {
  private sending = false;
  private stopped = false;
  private failures = 0;
  private retry?: { timer: ReturnType<typeof setTimeout>; cause: RequestFailure };

  constructor(
    private readonly api: ApiClient,
    private readonly queue: WriteQueue,
    private readonly listeners: Listeners,
  ) {}

  /** Cuts a wait for the network short, but not one that the server asked for or caused. */
  wake() {
    if (!this.retry || this.retry.cause.status === undefined) void this.drain();
  }

  stop() {
    this.stopped = true;
    clearTimeout(this.retry?.timer);
  }

  private async drain() {
    if (this.sending || this.stopped) return;
    clearTimeout(this.retry?.timer);
    this.retry = undefined;
    this.sending = true;
    for (let next; !this.stopped && !this.retry && (next = this.queue.unsent[0]);) await this.send(next);
    this.sending = false;
    if (this.stopped) return;
    this.listeners.onStalled(Boolean(this.retry));
    if (!this.retry) this.listeners.onDrained();
  }

  private async send(queued: QueuedWrite) {
    const { write, householdId } = queued;
    const { method, url, body, query } = requestOf(write, householdId);
    const request = { method, url, data: body, params: query, headers: { 'idempotency-key': keyOf(queued) } };
    const outcome = await this.api(request).catch((failure: RequestFailure) => failure);
    if (this.stopped) return;

    if (outcome instanceof Error && outcome.isTemporary) {
      const delay = Math.max(outcome.retryAfterMs ?? 0, backoffDelay(this.failures++, LONGEST_BACKOFF));
      this.retry = { timer: setTimeout(() => this.drain(), delay), cause: outcome };
      return;
    }
    this.failures = 0;
    this.listeners.onStalled(false);
    if (!(outcome instanceof Error)) {
      const lost = lostSchema.safeParse(outcome.data).data?.lost;
      if (lost) this.queue.reportLosses(queued, lost);
      this.queue.markAccepted(queued);
      this.listeners.onAccepted(queued, outcome.data);
    } else if (outcome.status === 404 && kindOf(write).isDelete) this.queue.markAccepted(queued);
    else if (outcome.status === 401) this.stop();
    else this.queue.refuse(queued, outcome.message);
  }
}
