import { clamp } from 'es-toolkit';

const BASE_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
const MIN_RATE_LIMIT_DELAY_MS = 1_000;
const MAX_RATE_LIMIT_DELAY_MS = 3_600_000;

/**
 * Returns the delay after `failureCount` consecutive failures: doubled per failure up to
 * MAX_RETRY_DELAY_MS, less up to half as jitter so that a room does not retry in step.
 */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}

/** Returns the delay after a 429. `retryAfterMs` is null when the response had no `Retry-After`. */
export function getRateLimitDelayMs(retryAfterMs: number | null): number {
  return clamp(retryAfterMs ?? 0, MIN_RATE_LIMIT_DELAY_MS, MAX_RATE_LIMIT_DELAY_MS);
}
