export interface BackoffPolicy {
  firstDelayMs: number;
  maxDelayMs: number;
}

/** Doubles the delay with each consecutive failure. `failureCount` is at least 1. */
export function computeRetryDelayMs(
  { firstDelayMs, maxDelayMs }: BackoffPolicy,
  failureCount: number,
): number {
  return Math.min(firstDelayMs * 2 ** (failureCount - 1), maxDelayMs);
}
