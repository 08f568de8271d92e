export interface SyncTables {
  /** One row per Idempotency-Key. `target` is the method and route; `reply` is JSON, or null for 204 and once it is trimmed. */
  writes: {
    userId: string;
    writer: string;
    sequence: number;
    householdId: string;
    revision: number;
    target: string;
    reply: string | null;
    madeAt: number;
  };
}
