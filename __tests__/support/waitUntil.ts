import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const MAX_POLL_COUNT = 4_000;

/** Resolves when `condition` is truthy. It polls on Node's real clock, so it also works under fake timers. */
export async function waitUntil(condition: () => unknown): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    if (await condition()) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out waiting for condition ${condition}`);
}
