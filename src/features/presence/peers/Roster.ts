import {
  PRESENCE_TIMEOUT_MS,
  type CursorMove,
  type Peer,
  type PresenceEvent,
  type ServerMessage,
} from '@inkhall/core/protocol/realtime';
import { pick } from 'es-toolkit';
import { createStore } from 'zustand';
import { createEmitter } from '../../../shared/utils/emitter';
import type { ProjectSession } from '../../sync/types';

export const CURSOR_IDLE_TIMEOUT_MS = 3_000;
const EXPIRY_CHECK_INTERVAL_MS = 500;

const PEER_KEYS = [
  'connectionId',
  'userId',
  'displayName',
  'cursorColor',
  'role',
  'followedConnectionId',
  'isCursorHidden',
] as const;

/** The part of a PresenceEvent that does not change when a cursor or camera moves. */
export type PresentPeer = Pick<PresenceEvent, (typeof PEER_KEYS)[number]>;

export interface RosterState {
  /** Null while the socket is not connected. */
  ownConnectionId: string | null;
  /** Every other connection, in order of arrival. One user may have several. */
  peers: PresentPeer[];
  presenter: Peer | null;
}

const DISCONNECTED_STATE: RosterState = { ownConnectionId: null, peers: [], presenter: null };

interface RosterEntry {
  peer: PresentPeer;
  event: PresenceEvent;
  receivedAtMs: number;
  movedAtMs: number;
}

/** `peer` keeps its identity while its fields are unchanged. */
function buildEntry(event: PresenceEvent, previous: RosterEntry | undefined): RosterEntry {
  const nowMs = performance.now();
  const isSamePeer = previous && PEER_KEYS.every(key => previous.peer[key] === event[key]);
  const isSamePosition = previous && previous.event.x === event.x && previous.event.y === event.y;
  return {
    peer: isSamePeer ? previous.peer : pick(event, PEER_KEYS),
    event,
    receivedAtMs: nowMs,
    movedAtMs: isSamePosition ? previous.movedAtMs : nowMs,
  };
}

/** Who is in the room. Movement goes to `events` and never to `state`, so it renders nothing. */
export class Roster {
  readonly state = createStore<RosterState>(() => DISCONNECTED_STATE);
  readonly events = createEmitter<PresenceEvent>();

  private readonly entries = new Map<string, RosterEntry>();
  private readonly cleanups: (() => void)[];
  private hasPeerChanges = false;

  constructor(private readonly session: ProjectSession) {
    const expiryTimer = setInterval(() => this.removeExpiredPeers(), EXPIRY_CHECK_INTERVAL_MS);
    this.cleanups = [
      () => clearInterval(expiryTimer),
      session.serverMessages.subscribe(message => this.handleMessage(message)),
      session.state.subscribe((current, previous) => {
        if (previous.isRealtimeConnected && !current.isRealtimeConnected) {
          this.entries.clear();
          this.state.setState(DISCONNECTED_STATE);
        }
      }),
    ];
  }

  getLastEvent(connectionId: string): PresenceEvent | undefined {
    return this.entries.get(connectionId)?.event;
  }

  isCursorIdle(connectionId: string): boolean {
    const movedAtMs = this.entries.get(connectionId)?.movedAtMs ?? -Infinity;
    return performance.now() - movedAtMs >= CURSOR_IDLE_TIMEOUT_MS;
  }

  dispose(): void {
    this.cleanups.forEach(cleanup => cleanup());
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === 'room_joined') {
      const { connectionId: ownConnectionId, presence, presenter } = message;
      this.session.sendMessage({ type: 'enable_cursor_moves' });
      this.entries.clear();
      this.storeEvents(presence, ownConnectionId);
      this.state.setState({ ownConnectionId, presenter, peers: this.listPeers() });
      this.hasPeerChanges = false;
    } else if (message.type === 'presence') {
      const movedEvents = (message.moves ?? []).flatMap(move => this.expandMove(move));
      this.storeEvents([...message.events, ...movedEvents], this.state.getState().ownConnectionId);
    } else if (message.type === 'peer_left') {
      this.removePeer(message.connectionId);
    } else if (message.type === 'presenter_changed') {
      this.state.setState({ presenter: message.presenter });
    }
    this.publishPeerChanges();
  }

  /** Returns the event that `move` stands for, or none when its connection is not known. */
  private expandMove([connectionId, x, y]: CursorMove): PresenceEvent[] {
    const lastEvent = this.getLastEvent(connectionId);
    return lastEvent ? [{ ...lastEvent, x, y }] : [];
  }

  private storeEvents(events: PresenceEvent[], ownConnectionId: string | null): void {
    for (const event of events.filter(({ connectionId }) => connectionId !== ownConnectionId)) {
      const previousEntry = this.entries.get(event.connectionId);
      const entry = buildEntry(event, previousEntry);
      this.hasPeerChanges ||= entry.peer !== previousEntry?.peer;
      this.entries.set(event.connectionId, entry);
      this.events.emit(event);
    }
  }

  private removePeer(connectionId: string): void {
    if (this.entries.delete(connectionId)) {
      this.hasPeerChanges = true;
    }
  }

  /** Uses the monotonic clock and ignores `sentAt`, so a wrong time on either side has no effect. */
  private removeExpiredPeers(): void {
    const nowMs = performance.now();
    for (const [connectionId, { receivedAtMs }] of this.entries) {
      if (nowMs - receivedAtMs >= PRESENCE_TIMEOUT_MS) {
        this.removePeer(connectionId);
      }
    }
    this.publishPeerChanges();
  }

  private publishPeerChanges(): void {
    if (this.hasPeerChanges) {
      this.hasPeerChanges = false;
      this.state.setState({ peers: this.listPeers() });
    }
  }

  private listPeers(): PresentPeer[] {
    return Array.from(this.entries.values(), entry => entry.peer);
  }
}
