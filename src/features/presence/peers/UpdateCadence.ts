import { MIN_PRESENCE_INTERVAL_MS } from '@inkhall/core/protocol/realtime';

/** A longer interval is a pause, not the rate at which the server sends. */
const MAX_UPDATE_INTERVAL_MS = 1_000;

/** Measures the rate of one peer's updates, which falls as the room grows. */
export class UpdateCadence {
  private lastUpdateAtMs = -Infinity;

  /** Returns an animation duration that outlasts the wait for the next update, so motion does not stall. */
  recordUpdate(): number {
    const nowMs = performance.now();
    const elapsedMs = nowMs - this.lastUpdateAtMs;
    this.lastUpdateAtMs = nowMs;
    const intervalMs = elapsedMs > MAX_UPDATE_INTERVAL_MS ? MIN_PRESENCE_INTERVAL_MS : elapsedMs;
    return intervalMs + MIN_PRESENCE_INTERVAL_MS;
  }
}
