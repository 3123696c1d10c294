import { once } from 'node:events';
import {
  serverMessageSchema,
  type ClientMessage,
  type ServerMessage,
} from '@inkhall/core/protocol/realtime';
import { REALTIME_PATH } from '@inkhall/server/realtime/realtimeRoute';
import { WebSocket } from 'ws';

const MESSAGE_TIMEOUT_MS = 20_000;

type MessageType = ServerMessage['type'];
type MessageOf<Type extends MessageType> = Extract<ServerMessage, { type: Type }>;

export interface ServerAddress {
  baseUrl: string;
  caCertificatePem: string;
}

export function openRoomSocket(server: ServerAddress, projectId: string, token: string): WebSocket {
  const query = new URLSearchParams({ token, projectId });
  return new WebSocket(`${server.baseUrl}${REALTIME_PATH}?${query}`, {
    ca: server.caCertificatePem,
  });
}

/** A participant without a user interface, for tests and screenshots. It records what it receives. */
export class RoomClient {
  readonly closeCode: Promise<number>;

  private readonly messages: ServerMessage[] = [];

  constructor(readonly socket: WebSocket) {
    this.closeCode = new Promise(resolve => socket.once('close', resolve));
    socket.on('message', data =>
      this.messages.push(serverMessageSchema.parse(JSON.parse(String(data)))),
    );
  }

  sendMessage(message: ClientMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  listMessages<Type extends MessageType>(type: Type): MessageOf<Type>[] {
    return this.messages.filter((message): message is MessageOf<Type> => message.type === type);
  }

  /** Resolves with the message of `type` at `index`, which may have arrived already. */
  async waitForMessage<Type extends MessageType>(type: Type, index = 0): Promise<MessageOf<Type>> {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    let message = this.listMessages(type).at(index);
    while (!message) {
      await once(this.socket, 'message', { signal });
      message = this.listMessages(type).at(index);
    }
    return message;
  }

  /** Resolves after the server has handled all that this client sent, and its earlier frames have arrived. */
  exchangePing(): Promise<MessageOf<'pong'>> {
    this.sendMessage({ type: 'ping' });
    return this.waitForMessage('pong', this.listMessages('pong').length);
  }
}
