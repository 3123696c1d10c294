import { tokenResponseSchema } from '@inkhall/core/protocol/accounts';
import { z } from 'zod';

const REFRESH_LEAD_TIME_MS = 60_000;
const MIN_REFRESH_DELAY_MS = 1_000;

export const tokensSchema = tokenResponseSchema.extend({
  /** When the refresh is due, on the device's clock. */
  refreshAtMs: z.number(),
});
export type Tokens = z.infer<typeof tokensSchema>;

/**
 * Returns the time from a token response until its refresh. `serverDate` is the response's
 * `Date` header, so the result does not depend on the device's clock.
 */
export function getRefreshDelayMs(expiresAt: string, serverDate: string): number {
  const serverTimeMs = Date.parse(serverDate);
  const lifetimeMs =
    Date.parse(expiresAt) - (Number.isNaN(serverTimeMs) ? Date.now() : serverTimeMs);
  if (lifetimeMs <= 0) {
    // A new token appears expired only with no `Date` header and a device clock that is ahead.
    return REFRESH_LEAD_TIME_MS;
  }
  const delayMs = lifetimeMs - REFRESH_LEAD_TIME_MS;
  return delayMs > MIN_REFRESH_DELAY_MS ? delayMs : Math.max(lifetimeMs / 2, MIN_REFRESH_DELAY_MS);
}
