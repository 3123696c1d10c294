import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Connection } from '@inkhall/server/realtime/Connection';
import { TEST_ACCOUNTS } from '../../../dev/server/testAccounts';
import { PROJECT_ID } from '../../support/factories';

/** The part of a WebSocket that a Connection uses, with synchronous delivery for tests on a fake clock. */
export class MemorySocket extends EventEmitter {
  bufferedAmount = 0;
  isOpen = true;
  isAnsweringPings = true;
  frames = [];

  get connectionId() {
    return JSON.parse(this.frames[0]).connectionId;
  }

  send(frame) {
    this.frames.push(frame);
    this.emit('frame', String(frame));
  }

  ping() {
    if (this.isAnsweringPings) {
      this.emit('pong');
    }
  }

  close() {
    this.isOpen = false;
    this.emit('close');
  }

  terminate() {
    this.close();
  }

  sendMessage(message) {
    this.emit('message', Buffer.from(JSON.stringify(message)), false);
  }

  listMessages(type) {
    return this.frames.map(frame => JSON.parse(frame)).filter(message => message.type === type);
  }

  listEvents() {
    return this.listMessages('presence').flatMap(message => message.events);
  }
}

export function joinMemoryRoom(rooms, overrides = {}, socket = new MemorySocket()) {
  const access = {
    projectId: PROJECT_ID,
    sessionId: randomUUID(),
    user: TEST_ACCOUNTS.editor,
    role: 'editor',
    ...overrides,
  };
  rooms.joinRoom(new Connection(socket, access), 0, 'epoch');
  return socket;
}
