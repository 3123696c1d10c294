import {
  IDLE_PRESENCE_INTERVAL_MS,
  isSameViewport,
  type Cursor,
  type CursorMove,
  type PresenceEvent,
} from '@inkhall/core/protocol/realtime';
import type { Connection } from './Connection';

/** At 15 intervals a second, 200 cursors all go out within 12 intervals (0.8 s). */
export const EVENTS_PER_INTERVAL = 20;

/** A batch costs one socket write for each client, so a busy room sends fewer and larger ones. */
export const MAX_EVENTS_PER_BATCH = 4 * EVENTS_PER_INTERVAL;

/** The last event that every client was sent in full. Cursor moves are relative to it. */
interface Keyframe {
  event: PresenceEvent;
  sentAtMs: number;
}

interface PresenceEntry {
  connection: Connection;
  cursor: Cursor;
  receivedAtMs: number;
  keyframe: Keyframe | undefined;
}

/** The same updates in two forms: `events`, or `keyframes` with `moves`. */
export interface PresenceBatch {
  events: PresenceEvent[];
  keyframes: PresenceEvent[];
  moves: CursorMove[];
}

function buildEvent(
  { connection, cursor }: PresenceEntry,
  presenter: Connection | null,
  sentAt: string,
): PresenceEvent {
  return {
    projectId: connection.projectId,
    ...connection.peer,
    x: cursor.x,
    y: cursor.y,
    viewport: cursor.viewport,
    isCursorHidden: cursor.isCursorHidden,
    presenting: connection === presenter,
    role: connection.role,
    followedConnectionId: connection.followedConnectionId,
    sentAt,
  };
}

/** A keyframe also expires, which repairs the state of a congested client that missed one. */
function isKeyframeRequired(
  event: PresenceEvent,
  keyframe: Keyframe | undefined,
  nowMs: number,
): boolean {
  return (
    keyframe === undefined ||
    nowMs - keyframe.sentAtMs >= IDLE_PRESENCE_INTERVAL_MS ||
    event.presenting !== keyframe.event.presenting ||
    event.isCursorHidden !== keyframe.event.isCursorHidden ||
    event.role !== keyframe.event.role ||
    event.followedConnectionId !== keyframe.event.followedConnectionId ||
    !isSameViewport(event.viewport, keyframe.event.viewport)
  );
}

/**
 * The latest cursor of each connection in a room, and the order in which to send them.
 * Events are built on sending, because in a large room most cursors are replaced before that.
 */
export class PresenceQueue {
  private readonly entries = new Map<Connection, PresenceEntry>();
  /** A Map iterates in insertion order, so the first entry has waited longest. */
  private readonly unsentEntries = new Map<Connection, PresenceEntry>();
  private eventAllowance = 0;

  get hasUnsentEvents(): boolean {
    return this.unsentEntries.size > 0;
  }

  getCursor(connection: Connection): Cursor | undefined {
    return this.entries.get(connection)?.cursor;
  }

  isCursorExpired(connection: Connection, cutoffMs: number): boolean {
    const entry = this.entries.get(connection);
    return entry !== undefined && entry.receivedAtMs <= cutoffMs;
  }

  /** Replaces the connection's cursor. One that is still unsent keeps its position in the queue. */
  putCursor(connection: Connection, cursor: Cursor): void {
    const keyframe = this.entries.get(connection)?.keyframe;
    const entry = { connection, cursor, receivedAtMs: connection.lastMessageAtMs, keyframe };
    this.entries.set(connection, entry);
    this.unsentEntries.set(connection, entry);
  }

  removeCursor(connection: Connection): void {
    this.entries.delete(connection);
    this.unsentEntries.delete(connection);
  }

  listEvents(presenter: Connection | null): PresenceEvent[] {
    const sentAt = new Date().toISOString();
    return Array.from(this.entries.values(), entry => buildEvent(entry, presenter, sentAt));
  }

  /**
   * Called once an interval. Returns null while the allowance is still too small for
   * the waiting events, unless the presenter's is among them.
   */
  takeDueBatch(presenter: Connection | null): PresenceBatch | null {
    const allowance = this.eventAllowance + EVENTS_PER_INTERVAL;
    const isDue =
      allowance >= Math.min(this.unsentEntries.size, MAX_EVENTS_PER_BATCH) ||
      (presenter !== null && this.unsentEntries.has(presenter));
    this.eventAllowance = isDue ? 0 : allowance;
    return isDue ? this.takeBatch(presenter, allowance) : null;
  }

  /** Dequeues up to `maxEventCount` events: the presenter's first, then the longest waiting. */
  private takeBatch(presenter: Connection | null, maxEventCount: number): PresenceBatch {
    const nowMs = performance.now();
    const sentAt = new Date().toISOString();
    const batch: PresenceBatch = { events: [], keyframes: [], moves: [] };
    const getRank = (entry: PresenceEntry): number => (entry.connection === presenter ? 0 : 1);
    const dueEntries = [...this.unsentEntries.values()]
      .sort((left, right) => getRank(left) - getRank(right))
      .slice(0, maxEventCount);

    for (const entry of dueEntries) {
      const event = buildEvent(entry, presenter, sentAt);
      this.unsentEntries.delete(entry.connection);
      batch.events.push(event);
      if (isKeyframeRequired(event, entry.keyframe, nowMs)) {
        entry.keyframe = { event, sentAtMs: nowMs };
        batch.keyframes.push(event);
      } else {
        batch.moves.push([event.connectionId, event.x, event.y]);
      }
    }
    return batch;
  }
}
