export const MAX_PREVIEW_SENDERS = 8;
const SENDER_IDLE_TIMEOUT_MS = 1_000;

/**
 * Caps how many people's stroke previews a room relays at a time, so that a phone's load does
 * not grow with the room. The stroke of anyone over the cap appears when it is saved.
 */
export class PreviewLimiter {
  private readonly lastPreviewTimesMs = new Map<string, number>();

  /** Returns whether the preview that `connectionId` just sent may be relayed. */
  admitPreview(connectionId: string): boolean {
    const nowMs = performance.now();
    for (const [senderId, previewAtMs] of this.lastPreviewTimesMs) {
      if (senderId === connectionId || nowMs - previewAtMs >= SENDER_IDLE_TIMEOUT_MS) {
        this.lastPreviewTimesMs.delete(senderId);
      }
    }
    if (this.lastPreviewTimesMs.size >= MAX_PREVIEW_SENDERS) {
      return false;
    }
    this.lastPreviewTimesMs.set(connectionId, nowMs);
    return true;
  }
}
