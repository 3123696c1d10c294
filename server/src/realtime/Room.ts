import { hasWriteAccess, type Project, type Role } from '@inkhall/core/protocol/projects';
import {
  PRESENCE_TIMEOUT_MS,
  type ClientMessage,
  type Cursor,
  type ServerMessage,
  type StrokePreviewMessage,
} from '@inkhall/core/protocol/realtime';
import type { Connection } from './Connection';
import { encodeFrame, encodeItemFrames, type ItemChanges } from './frames';
import { PresenceQueue, type PresenceBatch } from './PresenceQueue';
import { PreviewLimiter } from './PreviewLimiter';

/** A project without the `role`, which differs for each receiver. */
export type RoomProject = Omit<Project, 'role'>;

const WRITE_MESSAGE_TYPES = new Set<ClientMessage['type']>([
  'stroke_preview',
  'stroke_cancel',
  'present_start',
]);

/** The open sockets of one project, with their presence and the presenter slot. */
export class Room {
  readonly connections = new Set<Connection>();

  private readonly presenceQueue = new PresenceQueue();
  private readonly previewLimiter = new PreviewLimiter();
  private presenter: Connection | null = null;
  private batchTimer: NodeJS.Timeout | null = null;

  constructor(
    private revision: number,
    private readonly dataEpoch: string,
    private readonly getBatchIntervalMs: () => number,
  ) {}

  get isSendingPresence(): boolean {
    return this.batchTimer !== null;
  }

  addConnection(connection: Connection): void {
    this.connections.add(connection);
    connection.sendMessage({
      type: 'room_joined',
      connectionId: connection.peer.connectionId,
      revision: this.revision,
      dataEpoch: this.dataEpoch,
      role: connection.role,
      presence: this.presenceQueue.listEvents(this.presenter),
      presenter: this.presenter?.peer ?? null,
    });
  }

  removeConnection(connection: Connection): void {
    this.connections.delete(connection);
    this.removePresence(connection);
  }

  handleMessage(sender: Connection, message: ClientMessage): void {
    // Ignored rather than refused: an editor who was just demoted still has such frames in transit.
    if (WRITE_MESSAGE_TYPES.has(message.type) && !hasWriteAccess(sender.role)) {
      return;
    }
    switch (message.type) {
      case 'presence':
        return this.queuePresence(sender, message);
      case 'enable_cursor_moves':
        sender.canReadCursorMoves = true;
        return;
      case 'follow':
        sender.followedConnectionId = message.connectionId;
        return this.requeuePresence(sender);
      case 'stroke_preview':
        return this.relayPreview(sender, message);
      case 'stroke_cancel':
        return this.broadcastMessage({ ...message, ...sender.peer }, other => other !== sender);
      case 'present_start':
        return this.claimPresenterSlot(sender);
      case 'present_stop':
        return this.releasePresenterSlot(sender);
      case 'ping':
        return sender.sendMessage({
          type: 'pong',
          revision: this.revision,
          dataEpoch: this.dataEpoch,
        });
    }
  }

  /** Ignores a lower `revision`, because concurrent requests can finish out of commit order. */
  advanceRevision(revision: number): void {
    this.revision = Math.max(this.revision, revision);
  }

  broadcastItemChanges(changes: ItemChanges): void {
    this.advanceRevision(changes.toRevision);
    const frames = encodeItemFrames(changes);
    this.connections.forEach(connection => connection.sendFrames(...frames));
  }

  /** Sends `project` to one client, and enforces `role` from its next message on. */
  updateAccess(connection: Connection, project: RoomProject, role: Role): void {
    connection.role = role;
    connection.sendMessage({ type: 'project_changed', project: { ...project, role } });
    if (!hasWriteAccess(role)) {
      this.releasePresenterSlot(connection);
    }
  }

  /** Removes the presence, and frees the presenter slot, of clients silent for PRESENCE_TIMEOUT_MS. */
  expireSilentPeers(): void {
    const cutoffMs = performance.now() - PRESENCE_TIMEOUT_MS;
    for (const connection of this.connections) {
      if (this.presenceQueue.isCursorExpired(connection, cutoffMs)) {
        this.removePresence(connection);
      } else if (connection.lastMessageAtMs <= cutoffMs) {
        this.releasePresenterSlot(connection);
      }
    }
  }

  private broadcastMessage(
    message: ServerMessage,
    isReceiver: (connection: Connection) => boolean = () => true,
  ): void {
    let frame: Buffer | undefined;
    for (const connection of this.connections) {
      if (isReceiver(connection)) {
        frame ??= encodeFrame(message);
        connection.sendFrames(frame);
      }
    }
  }

  private relayPreview(sender: Connection, preview: StrokePreviewMessage): void {
    if (
      sender === this.presenter ||
      this.previewLimiter.admitPreview(sender.peer.connectionId, this.connections.size)
    ) {
      this.broadcastMessage(
        { ...preview, ...sender.peer },
        other => other !== sender && !other.isCongested,
      );
    }
  }

  private claimPresenterSlot(sender: Connection): void {
    // After a silent drop, the same session's previous socket still holds the slot.
    if (this.presenter && this.presenter.sessionId !== sender.sessionId) {
      const { displayName } = this.presenter.peer;
      sender.sendMessage({ type: 'already_presenting', displayName });
      return;
    }
    this.presenter = sender;
    this.broadcastMessage({ type: 'presenter_changed', presenter: sender.peer });
    this.requeuePresence(sender);
  }

  private releasePresenterSlot(connection: Connection): void {
    if (this.presenter === connection) {
      this.presenter = null;
      this.broadcastMessage({ type: 'presenter_changed', presenter: null });
      this.requeuePresence(connection);
    }
  }

  private queuePresence(sender: Connection, cursor: Cursor): void {
    this.presenceQueue.putCursor(sender, cursor);
    if (!this.isSendingPresence) {
      this.sendDueBatch();
    }
  }

  /** Sends the connection's last cursor again, with its current presenting and following state. */
  private requeuePresence(connection: Connection): void {
    const cursor = this.presenceQueue.getCursor(connection);
    if (cursor) {
      this.queuePresence(connection, cursor);
    }
  }

  private removePresence(connection: Connection): void {
    const { connectionId } = connection.peer;
    this.presenceQueue.removeCursor(connection);
    this.broadcastMessage({ type: 'peer_left', connectionId });
    this.releasePresenterSlot(connection);
  }

  private sendDueBatch(): void {
    if (!this.presenceQueue.hasUnsentEvents) {
      this.batchTimer = null;
      return;
    }
    this.batchTimer = setTimeout(() => this.sendDueBatch(), this.getBatchIntervalMs());
    const batch = this.presenceQueue.takeDueBatch(this.presenter);
    if (batch) {
      this.broadcastBatch(batch);
    }
  }

  private broadcastBatch({ events, keyframes, moves }: PresenceBatch): void {
    const isReceiver = ({ isCongested, peer }: Connection): boolean =>
      !isCongested && events.some(event => event.connectionId !== peer.connectionId);
    this.broadcastMessage(
      { type: 'presence', events },
      connection => !connection.canReadCursorMoves && isReceiver(connection),
    );
    this.broadcastMessage(
      { type: 'presence', events: keyframes, moves },
      connection => connection.canReadCursorMoves && isReceiver(connection),
    );
  }
}
