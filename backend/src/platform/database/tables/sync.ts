export interface SyncTables {
  /** One row per Idempotency-Key. `target` is the method and route; `reply` is JSON, or null for 204. */
  writes: {
    userId: string;
    writer: string;
    sequence: number;
    householdId: string;
    target: string;
    reply: string | null;
    madeAt: number;
  };
}
