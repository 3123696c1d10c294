import {
  serverMessageSchema,
  type ClientMessage,
  type ServerMessage,
} from '@inkhall/core/protocol/realtime';
import { createStore } from 'zustand';
import type { SocketConnection } from '../../../shared/platform/transport';
import { createEmitter } from '../../../shared/utils/emitter';
import type { SyncServices } from '../engine/syncServices';
import { getRetryDelayMs } from '../scheduling/retryDelay';
import { Timer } from '../scheduling/Timer';

/** Also the timeout for `room_joined` and for the answer to a ping. */
const HEARTBEAT_INTERVAL_MS = 10_000;

export interface SocketState {
  /** True from `room_joined` until the socket closes. */
  isConnected: boolean;
  /** The connections that closed or failed since the last `room_joined`. */
  failureCount: number;
}

/** The realtime socket of one open project, with a heartbeat and reconnection. */
export class ProjectSocket {
  readonly state = createStore<SocketState>(() => ({ isConnected: false, failureCount: 0 }));
  readonly messages = createEmitter<ServerMessage>();
  private readonly reconnectTimer = new Timer(() => this.openConnection());
  private readonly heartbeatTimer = new Timer(() => this.handleHeartbeat());
  private connection: SocketConnection | null = null;
  /** Changes on each close, which invalidates the callbacks of the previous connection. */
  private connectionNumber = 0;
  private isAwaitingMessage = false;
  private lastMessageTimeMs = 0;

  constructor(
    private readonly services: SyncServices,
    private readonly projectId: string,
  ) {}

  /** Connects at once, unless the socket is connected and has just received a message. */
  ensureConnected(): void {
    const isResponsive = Date.now() - this.lastMessageTimeMs < HEARTBEAT_INTERVAL_MS;
    if (!this.state.getState().isConnected || !isResponsive) {
      this.close();
      this.state.setState({ failureCount: 0 });
      this.openConnection();
    }
  }

  sendMessage(message: ClientMessage): void {
    if (this.state.getState().isConnected) {
      this.connection?.send(JSON.stringify(message));
    }
  }

  close(): void {
    this.connectionNumber += 1;
    this.reconnectTimer.cancel();
    this.heartbeatTimer.cancel();
    this.connection?.close();
    this.connection = null;
    this.state.setState({ isConnected: false });
  }

  private openConnection(): void {
    const { account, deviceState, logger } = this.services;
    const { hasNetwork, isForeground } = deviceState.getState();
    if (!hasNetwork || !isForeground) {
      return;
    }
    const { connectionNumber } = this;
    const isCurrent = (): boolean => connectionNumber === this.connectionNumber;
    this.startHeartbeatTimeout();
    account
      .openProjectSocket(this.projectId, {
        onOpen: () => logger.logInfo(`Socket of project ${this.projectId} opened`),
        onMessage: text => {
          if (isCurrent()) {
            this.handleFrame(text);
          }
        },
        onClose: code => {
          if (isCurrent()) {
            this.scheduleReconnect(`close code ${code}`);
          }
        },
      })
      .then(connection => {
        if (isCurrent()) {
          this.connection = connection;
        } else {
          connection.close();
        }
      })
      .catch((error: unknown) => {
        if (isCurrent()) {
          this.scheduleReconnect(String(error));
        }
      });
  }

  private handleFrame(text: string): void {
    this.isAwaitingMessage = false;
    this.lastMessageTimeMs = Date.now();
    const message = this.parseFrame(text);
    if (message?.type === 'room_joined') {
      this.state.setState({ isConnected: true, failureCount: 0 });
    }
    if (message) {
      this.messages.emit(message);
    }
  }

  /** Ignores an unknown or invalid message. If it held items, the next revision gap starts a pull. */
  private parseFrame(text: string): ServerMessage | undefined {
    try {
      return serverMessageSchema.safeParse(JSON.parse(text)).data;
    } catch (error) {
      this.services.logger.logError('Socket frame is not JSON', error);
      return undefined;
    }
  }

  private handleHeartbeat(): void {
    if (this.isAwaitingMessage) {
      this.scheduleReconnect(`no message for ${HEARTBEAT_INTERVAL_MS} ms`);
    } else {
      this.startHeartbeatTimeout();
      this.sendMessage({ type: 'ping' });
    }
  }

  private startHeartbeatTimeout(): void {
    this.isAwaitingMessage = true;
    this.heartbeatTimer.start(HEARTBEAT_INTERVAL_MS);
  }

  private scheduleReconnect(reason: string): void {
    this.services.logger.logInfo(`Socket of project ${this.projectId} disconnected: ${reason}`);
    const failureCount = this.state.getState().failureCount + 1;
    this.close();
    this.reconnectTimer.start(getRetryDelayMs(failureCount));
    this.state.setState({ failureCount });
  }
}
