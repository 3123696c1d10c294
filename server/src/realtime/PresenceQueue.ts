import {
  IDLE_PRESENCE_INTERVAL_MS,
  isSameViewport,
  type CursorMove,
  type PresenceEvent,
} from '@inkhall/core/protocol/realtime';

/** At 15 batches a second, a presenter and 199 other cursors all go out within 14 batches (0.94 s). */
export const MAX_EVENTS_PER_BATCH = 16;

interface PresenceEntry {
  event: PresenceEvent;
  updatedAtMs: number;
  /** The last event that every client was sent in full. Cursor moves are relative to it. */
  keyframe: { event: PresenceEvent; sentAtMs: number } | null;
}

/** The same updates in two forms: `events`, or `keyframes` with `moves`. */
export interface PresenceBatch {
  events: PresenceEvent[];
  keyframes: PresenceEvent[];
  moves: CursorMove[];
}

/** A keyframe also expires, which repairs the state of a congested client that missed one. */
function isKeyframeRequired({ event, keyframe }: PresenceEntry, nowMs: number): boolean {
  return (
    keyframe === null ||
    nowMs - keyframe.sentAtMs >= IDLE_PRESENCE_INTERVAL_MS ||
    event.presenting !== keyframe.event.presenting ||
    event.isCursorHidden !== keyframe.event.isCursorHidden ||
    event.role !== keyframe.event.role ||
    event.followedConnectionId !== keyframe.event.followedConnectionId ||
    !isSameViewport(event.viewport, keyframe.event.viewport)
  );
}

/** The latest PresenceEvent of each connection in a room, and the order in which to send them. */
export class PresenceQueue {
  private readonly entries = new Map<string, PresenceEntry>();
  /** A Set iterates in insertion order, so the first entry has waited longest. */
  private readonly unsentEntries = new Set<PresenceEntry>();

  get hasUnsentEvents(): boolean {
    return this.unsentEntries.size > 0;
  }

  getEvent(connectionId: string): PresenceEvent | undefined {
    return this.entries.get(connectionId)?.event;
  }

  listEvents(): PresenceEvent[] {
    return Array.from(this.entries.values(), entry => entry.event);
  }

  isEventExpired(connectionId: string, cutoffMs: number): boolean {
    const entry = this.entries.get(connectionId);
    return entry !== undefined && entry.updatedAtMs <= cutoffMs;
  }

  /** Replaces the connection's event. One that is still unsent keeps its position. */
  putEvent(event: PresenceEvent): void {
    const entry = this.entries.get(event.connectionId) ?? { event, updatedAtMs: 0, keyframe: null };
    entry.event = event;
    entry.updatedAtMs = performance.now();
    this.entries.set(event.connectionId, entry);
    this.unsentEntries.add(entry);
  }

  removeEvent(connectionId: string): void {
    const entry = this.entries.get(connectionId);
    if (entry) {
      this.entries.delete(connectionId);
      this.unsentEntries.delete(entry);
    }
  }

  /** Dequeues up to MAX_EVENTS_PER_BATCH events: the presenter's first, then the longest waiting. */
  takeBatch(): PresenceBatch {
    const nowMs = performance.now();
    const batch: PresenceBatch = { events: [], keyframes: [], moves: [] };
    const dueEntries = [...this.unsentEntries]
      .sort((left, right) => Number(right.event.presenting) - Number(left.event.presenting))
      .slice(0, MAX_EVENTS_PER_BATCH);

    for (const entry of dueEntries) {
      const { event } = entry;
      this.unsentEntries.delete(entry);
      batch.events.push(event);
      if (isKeyframeRequired(entry, nowMs)) {
        entry.keyframe = { event, sentAtMs: nowMs };
        batch.keyframes.push(event);
      } else {
        batch.moves.push([event.connectionId, event.x, event.y]);
      }
    }
    return batch;
  }
}
