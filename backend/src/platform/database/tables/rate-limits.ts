export interface RateLimitTables {
  /** `spentAt` is a JSON list of times. */
  rateLimits: { bucket: string; spentAt: string; expiresAt: number };
}
