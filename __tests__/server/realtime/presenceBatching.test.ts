import {
  IDLE_PRESENCE_INTERVAL_MS,
  MIN_PRESENCE_INTERVAL_MS,
  PRESENCE_TIMEOUT_MS,
} from '@inkhall/core/protocol/realtime';
import { EVENTS_PER_INTERVAL, MAX_EVENTS_PER_BATCH } from '@inkhall/server/realtime/PresenceQueue';
import { MAX_FULL_RATE_ROOMS, RoomRegistry } from '@inkhall/server/realtime/RoomRegistry';
import { joinMemoryRoom } from './memoryRoom';
import { PHONE_VIEWPORT, buildPresenceMessage } from './messages';

jest.useFakeTimers();

let rooms;
let observer;

beforeEach(() => {
  jest.clearAllTimers();
  rooms = new RoomRegistry();
  observer = joinMemoryRoom(rooms);
});

function joinClients(clientCount) {
  return Array.from({ length: clientCount }, () => joinMemoryRoom(rooms));
}

/** Sends one event from each client, then lets one batch interval pass. */
function sendCursors(clients, overrides = {}) {
  clients.forEach(client => client.sendMessage(buildPresenceMessage(overrides)));
  jest.advanceTimersByTime(MIN_PRESENCE_INTERVAL_MS);
}

test('sends the first event in a quiet room without delay', () => {
  joinMemoryRoom(rooms).sendMessage(buildPresenceMessage());

  expect(observer.listEvents()).toHaveLength(1);
});

test('halves the batch rate when twice MAX_FULL_RATE_ROOMS rooms send cursors', () => {
  const otherRoomClients = Array.from({ length: 2 * MAX_FULL_RATE_ROOMS - 1 }, (_value, index) =>
    joinMemoryRoom(rooms, { projectId: `project-${index}` }),
  );
  const clients = [...otherRoomClients, joinMemoryRoom(rooms)];

  [1, 2, 3, 4, 5].forEach(x => sendCursors(clients, { x }));

  expect(observer.listEvents()).toHaveLength(3);
});

test('sends only the latest of the events that arrive within one interval', () => {
  const sender = joinMemoryRoom(rooms);

  [1, 2, 3].forEach(x => sender.sendMessage(buildPresenceMessage({ x })));
  jest.advanceTimersByTime(MIN_PRESENCE_INTERVAL_MS);

  expect(observer.listEvents().map(event => event.x)).toEqual([1, 3]);
});

test('does not send a client a batch that holds only its own event', () => {
  observer.sendMessage(buildPresenceMessage());

  expect(observer.listEvents()).toEqual([]);
});

test('treats a follow without connectionId as following nobody', () => {
  const sender = joinMemoryRoom(rooms);
  sender.sendMessage({ type: 'follow', connectionId: 'target' });

  sender.sendMessage({ type: 'follow' });
  sender.sendMessage(buildPresenceMessage());

  expect(observer.listEvents()).toMatchObject([{ followedConnectionId: null }]);
});

test('stops its timer when no event is waiting', () => {
  sendCursors(joinClients(3));

  jest.advanceTimersByTime(MIN_PRESENCE_INTERVAL_MS);

  expect(jest.getTimerCount()).toBe(0);
});

describe('with 200 moving users', () => {
  const INTERVALS_PER_SECOND = Math.floor(1000 / MIN_PRESENCE_INTERVAL_MS);
  let clients;

  beforeEach(() => {
    clients = joinClients(200);
  });

  /** Moves every cursor for 2 s, and returns the batches of the last second. */
  function collectBatches() {
    for (let x = 0; x < 2 * INTERVALS_PER_SECOND; x++) {
      if (x === INTERVALS_PER_SECOND) {
        observer.frames = [];
      }
      sendCursors(clients, { x });
    }
    return observer.listMessages('presence').map(({ events }) => events);
  }

  test('caps each batch', () => {
    expect(new Set(collectBatches().map(batch => batch.length))).toEqual(
      new Set([MAX_EVENTS_PER_BATCH]),
    );
  });

  test("sends the presenter's cursor first in every interval", () => {
    const presenter = clients.at(-1);
    presenter.sendMessage({ type: 'present_start' });

    expect(collectBatches().map(([event]) => event.connectionId)).toEqual(
      Array(INTERVALS_PER_SECOND).fill(presenter.connectionId),
    );
  });

  test('does not raise the event rate for a presenter', () => {
    clients[0].sendMessage({ type: 'present_start' });

    expect(collectBatches().flat()).toHaveLength(INTERVALS_PER_SECOND * EVENTS_PER_INTERVAL);
  });

  test.each([
    ['with a presenter', 'present_start'],
    ['without a presenter', 'present_stop'],
  ])('sends every cursor within 1 s %s', (_title, type) => {
    clients[0].sendMessage({ type });

    expect(
      new Set(
        collectBatches()
          .flat()
          .map(event => event.connectionId),
      ).size,
    ).toBe(200);
  });
});

describe('cursor moves', () => {
  let sender;

  beforeEach(() => {
    observer.sendMessage({ type: 'enable_cursor_moves' });
    sender = joinMemoryRoom(rooms);
    sendCursors([sender]);
  });

  test('replace an event in which only the position changed', () => {
    sendCursors([sender], { x: 30, y: 40 });

    expect(observer.listMessages('presence').at(-1)).toMatchObject({
      events: [],
      moves: [[sender.connectionId, 30, 40]],
    });
  });

  test('are not sent to a client that has not enabled them', () => {
    const otherClient = joinMemoryRoom(rooms);

    sendCursors([sender], { x: 30 });

    expect(otherClient.listMessages('presence')).toEqual([
      { type: 'presence', events: [expect.objectContaining({ x: 30 })] },
    ]);
  });

  test.each([
    ['the viewport', buildPresenceMessage({ viewport: { ...PHONE_VIEWPORT, zoom: 2 } })],
    ['cursor visibility', buildPresenceMessage({ isCursorHidden: true })],
    ['the followed connection', { type: 'follow', connectionId: 'target' }],
    ['the presenting flag', { type: 'present_start' }],
  ])('do not replace an event that changes %s', (_field, message) => {
    sender.sendMessage(message);

    expect(observer.listEvents()).toHaveLength(2);
  });

  test('give way to a full event every IDLE_PRESENCE_INTERVAL_MS', () => {
    jest.advanceTimersByTime(IDLE_PRESENCE_INTERVAL_MS);

    sendCursors([sender], { x: 30 });

    expect(observer.listEvents().at(-1)).toMatchObject({ x: 30 });
  });
});

describe('after PRESENCE_TIMEOUT_MS without an event', () => {
  let silentClient;

  beforeEach(() => {
    silentClient = joinMemoryRoom(rooms);
    silentClient.sendMessage(buildPresenceMessage());
    jest.advanceTimersByTime(1);
    observer.sendMessage(buildPresenceMessage());
    jest.advanceTimersByTime(PRESENCE_TIMEOUT_MS - 1);
    rooms.expireSilentPeers();
  });

  test('the room is told that the peer left', () => {
    expect(observer.listMessages('peer_left')).toMatchObject([
      { connectionId: silentClient.connectionId },
    ]);
  });

  test('a new client is not told of the peer', () => {
    const [{ presence }] = joinMemoryRoom(rooms).listMessages('room_joined');

    expect(presence).toMatchObject([{ connectionId: observer.connectionId }]);
  });
});
