import { PREVIEWS_PER_SECOND } from '@inkhall/core/protocol/realtime';
import { TokenBucket } from './TokenBucket';

export const MAX_PREVIEW_SENDERS = 8;
/** A preview costs one socket write for each client in the room. */
export const MAX_PREVIEW_WRITES_PER_SECOND = 8_000;
const SENDER_IDLE_TIMEOUT_MS = 1_000;

function getMaxSenderCount(clientCount: number): number {
  const senderCount = MAX_PREVIEW_WRITES_PER_SECOND / (clientCount * PREVIEWS_PER_SECOND);
  return Math.min(Math.max(Math.floor(senderCount), 1), MAX_PREVIEW_SENDERS);
}

/**
 * Caps how many people's stroke previews a room relays at a time, so that neither a phone's load
 * nor the server's grows with the room. The stroke of anyone over the cap appears when it is saved.
 */
export class PreviewLimiter {
  private readonly lastPreviewTimesMs = new Map<string, number>();
  /** A server that lags reads each sender's backlog in one burst, which the sender cap does not limit. */
  private readonly writeBucket = new TokenBucket(
    MAX_PREVIEW_WRITES_PER_SECOND,
    MAX_PREVIEW_WRITES_PER_SECOND,
  );

  /** Returns whether the preview that `connectionId` just sent may be relayed in a room of `clientCount`. */
  admitPreview(connectionId: string, clientCount: number): boolean {
    const nowMs = performance.now();
    for (const [senderId, previewAtMs] of this.lastPreviewTimesMs) {
      if (senderId === connectionId || nowMs - previewAtMs >= SENDER_IDLE_TIMEOUT_MS) {
        this.lastPreviewTimesMs.delete(senderId);
      }
    }
    if (this.lastPreviewTimesMs.size >= getMaxSenderCount(clientCount)) {
      return false;
    }
    this.lastPreviewTimesMs.set(connectionId, nowMs);
    return this.writeBucket.takeTokens(clientCount);
  }
}
