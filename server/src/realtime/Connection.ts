import { randomBytes } from 'node:crypto';
import type { User } from '@inkhall/core/protocol/accounts';
import { MAX_SOCKET_FRAMES_PER_SECOND } from '@inkhall/core/protocol/limits';
import type { Role } from '@inkhall/core/protocol/projects';
import type { ClientMessage, Peer, ServerMessage } from '@inkhall/core/protocol/realtime';
import type { RawData, WebSocket } from 'ws';
import { InvalidFrameError, decodeFrame, encodeFrame } from './frames';
import { TokenBucket } from './TokenBucket';

const CLOSE_CODE_UNSUPPORTED_DATA = 1003;
const CLOSE_CODE_INVALID_PAYLOAD = 1007;
export const CLOSE_CODE_POLICY_VIOLATION = 1008;

const CONNECTION_ID_BYTES = 6;
const TEXT_FRAME_OPTIONS = { binary: false };

/** After a network stall, frames that were sent at a permitted rate arrive all at once. */
const MAX_FRAME_BURST = 4 * MAX_SOCKET_FRAMES_PER_SECOND;

/** Above this backlog a client gets no presence and no stroke previews. */
export const CONGESTED_BUFFER_BYTES = 64 * 1024;

/** Above this backlog a client is disconnected. It pulls the missing items when it reconnects. */
export const MAX_BUFFER_BYTES = 4 * 1024 * 1024;

export interface ConnectionAccess {
  projectId: string;
  sessionId: string;
  user: User;
  role: Role;
}

interface ConnectionListener {
  onMessage(message: ClientMessage): void;
  onClose(): void;
}

/** One authenticated socket. It validates and limits what the client sends, and bounds its backlog. */
export class Connection {
  readonly projectId: string;
  readonly sessionId: string;
  readonly peer: Peer;
  role: Role;
  followedConnectionId: string | null = null;
  canReadCursorMoves = false;
  lastMessageAtMs = performance.now();

  private listener: ConnectionListener | null = null;
  private isAwaitingPong = false;
  private readonly frameBucket = new TokenBucket(MAX_SOCKET_FRAMES_PER_SECOND, MAX_FRAME_BURST);

  constructor(
    private readonly socket: WebSocket,
    { projectId, sessionId, user, role }: ConnectionAccess,
  ) {
    this.projectId = projectId;
    this.sessionId = sessionId;
    this.role = role;
    this.peer = {
      connectionId: randomBytes(CONNECTION_ID_BYTES).toString('base64url'),
      userId: user.id,
      displayName: user.displayName,
      cursorColor: user.cursorColor,
    };
  }

  get userId(): string {
    return this.peer.userId;
  }

  get isCongested(): boolean {
    return this.socket.bufferedAmount > CONGESTED_BUFFER_BYTES;
  }

  startListening(listener: ConnectionListener): void {
    this.listener = listener;
    this.socket.on('message', (data, isBinary) => this.handleFrame(data, isBinary));
    this.socket.on('close', () => this.stopListening());
    this.socket.on('pong', () => {
      this.isAwaitingPong = false;
    });
  }

  sendMessage(message: ServerMessage): void {
    this.sendFrames(encodeFrame(message));
  }

  /** Checks the backlog once, so that one large change does not disconnect a fast client. */
  sendFrames(...frames: Buffer[]): void {
    if (this.socket.bufferedAmount > MAX_BUFFER_BYTES) {
      this.socket.terminate();
      return;
    }
    frames.forEach(frame => this.socket.send(frame, TEXT_FRAME_OPTIONS));
  }

  /** Pings the client, or drops it when nothing has arrived since the previous ping. */
  checkLiveness(): void {
    if (this.isAwaitingPong) {
      this.socket.terminate();
      return;
    }
    this.isAwaitingPong = true;
    this.socket.ping();
  }

  /** Leaves the room at once, because a client can delay the closing handshake. */
  closeSocket(code: number, reason: string): void {
    this.socket.close(code, reason);
    this.stopListening();
  }

  /** Drops the socket with no closing handshake. */
  terminateSocket(): void {
    this.socket.terminate();
    this.stopListening();
  }

  private stopListening(): void {
    const { listener } = this;
    this.listener = null;
    listener?.onClose();
  }

  private handleFrame(data: RawData, isBinary: boolean): void {
    this.isAwaitingPong = false;
    this.lastMessageAtMs = performance.now();
    if (!this.frameBucket.takeTokens(1)) {
      this.closeSocket(
        CLOSE_CODE_POLICY_VIOLATION,
        `Frame rate exceeds MAX_SOCKET_FRAMES_PER_SECOND ${MAX_SOCKET_FRAMES_PER_SECOND}`,
      );
    } else if (isBinary) {
      this.closeSocket(CLOSE_CODE_UNSUPPORTED_DATA, 'Frame is binary; expected JSON text');
    } else {
      this.handleText(data.toString());
    }
  }

  private handleText(text: string): void {
    try {
      const message = decodeFrame(text);
      if (message) {
        this.listener?.onMessage(message);
      }
    } catch (error) {
      if (error instanceof InvalidFrameError) {
        this.closeSocket(CLOSE_CODE_INVALID_PAYLOAD, error.message);
      } else {
        // The route's error handler logs it and drops this socket. A throw would end the process.
        this.socket.emit('error', error);
      }
    }
  }
}
