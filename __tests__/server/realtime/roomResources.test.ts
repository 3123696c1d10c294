import { MAX_SOCKET_FRAMES_PER_SECOND } from '@inkhall/core/protocol/limits';
import { CONGESTED_BUFFER_BYTES, MAX_BUFFER_BYTES } from '@inkhall/server/realtime/Connection';
import {
  MAX_PREVIEW_SENDERS,
  MAX_PREVIEW_WRITES_PER_SECOND,
} from '@inkhall/server/realtime/PreviewLimiter';
import { MAX_SOCKETS_PER_USER, RoomRegistry } from '@inkhall/server/realtime/RoomRegistry';
import { PROJECT_ID, buildNote } from '../../support/factories';
import { joinMemoryRoom } from './memoryRoom';
import { buildPreviewMessage } from './messages';

jest.useFakeTimers();

const NOTE_CHANGE = { fromRevision: 0, toRevision: 1, items: [buildNote()] };

let rooms;
let client;

beforeEach(() => {
  rooms = new RoomRegistry();
  client = joinMemoryRoom(rooms);
});

test('refuses a socket over MAX_SOCKETS_PER_USER', () => {
  const sockets = Array.from({ length: MAX_SOCKETS_PER_USER }, () => joinMemoryRoom(rooms));

  expect(sockets.slice(-2).map(socket => socket.isOpen)).toEqual([true, false]);
});

describe('backlog', () => {
  test('a congested client gets no stroke previews', () => {
    client.bufferedAmount = CONGESTED_BUFFER_BYTES + 1;

    joinMemoryRoom(rooms).sendMessage(buildPreviewMessage());

    expect(client.listMessages('stroke_preview')).toEqual([]);
  });

  test('a client over MAX_BUFFER_BYTES is disconnected, and the others get the change', () => {
    const fastClient = joinMemoryRoom(rooms);
    client.bufferedAmount = MAX_BUFFER_BYTES + 1;

    rooms.broadcastItemChanges(PROJECT_ID, NOTE_CHANGE);

    expect(client.isOpen).toBe(false);
    expect(fastClient.listMessages('items_changed')).toHaveLength(1);
  });
});

describe('liveness', () => {
  test.each([
    ['keeps a client that answers pings', true],
    ['drops a client that misses a ping', false],
  ])('%s', (_title, isAnsweringPings) => {
    client.isAnsweringPings = isAnsweringPings;

    rooms.checkLiveness();
    rooms.checkLiveness();

    expect(client.isOpen).toBe(isAnsweringPings);
  });

  test('keeps a client that sends at exactly the maximum frame rate', () => {
    for (let frameCount = 0; frameCount < 5 * MAX_SOCKET_FRAMES_PER_SECOND; frameCount++) {
      client.sendMessage({ type: 'ping' });
      jest.advanceTimersByTime(1000 / MAX_SOCKET_FRAMES_PER_SECOND);
    }

    expect(client.isOpen).toBe(true);
  });

  test('keeps a client whose frames of 3 s arrive together after a stall', () => {
    jest.advanceTimersByTime(3000);

    for (let frameCount = 0; frameCount < 3 * MAX_SOCKET_FRAMES_PER_SECOND; frameCount++) {
      client.sendMessage({ type: 'ping' });
    }

    expect(client.isOpen).toBe(true);
  });

  test('discards a room when its last client leaves', () => {
    rooms.broadcastItemChanges(PROJECT_ID, NOTE_CHANGE);

    client.close();

    expect(joinMemoryRoom(rooms).listMessages('room_joined')).toMatchObject([{ revision: 0 }]);
  });
});

describe('in a room of 200', () => {
  let senders;

  beforeEach(() => {
    senders = Array.from({ length: 199 }, () => joinMemoryRoom(rooms));
  });

  test('the previews of two people are relayed', () => {
    senders.forEach(sender => sender.sendMessage(buildPreviewMessage()));

    expect(client.listMessages('stroke_preview')).toHaveLength(2);
  });

  test('a burst of previews stops at MAX_PREVIEW_WRITES_PER_SECOND', () => {
    for (let frameCount = 0; frameCount < MAX_SOCKET_FRAMES_PER_SECOND; frameCount++) {
      senders[0].sendMessage(buildPreviewMessage());
    }

    expect(client.listMessages('stroke_preview')).toHaveLength(MAX_PREVIEW_WRITES_PER_SECOND / 200);
  });
});

describe('while MAX_PREVIEW_SENDERS people draw', () => {
  let senders;
  let extraSender;

  beforeEach(() => {
    senders = Array.from({ length: MAX_PREVIEW_SENDERS }, () => joinMemoryRoom(rooms));
    senders.forEach(sender => sender.sendMessage(buildPreviewMessage()));
    extraSender = joinMemoryRoom(rooms);
  });

  function isPreviewRelayed(sender) {
    const preview = buildPreviewMessage();
    sender.sendMessage(preview);
    return client.listMessages('stroke_preview').some(({ itemId }) => itemId === preview.itemId);
  }

  test('their previews continue', () => {
    expect(senders.every(isPreviewRelayed)).toBe(true);
  });

  test('the preview of one more person is dropped', () => {
    expect(isPreviewRelayed(extraSender)).toBe(false);
  });

  test('the preview of the presenter is relayed', () => {
    extraSender.sendMessage({ type: 'present_start' });

    expect(isPreviewRelayed(extraSender)).toBe(true);
  });

  test('one more person is admitted after they pause for 1 s', () => {
    jest.advanceTimersByTime(1000);

    expect(isPreviewRelayed(extraSender)).toBe(true);
  });
});
