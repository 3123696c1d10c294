import { PRESENCE_TIMEOUT_MS } from '@inkhall/core/protocol/realtime';
import fc from 'fast-check';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { roundCoordinate } from '../../src/features/presence/peers/roundCoordinate';
import { advanceClock, openTestPresence } from './openTestPresence';

const { owner, editor } = TEST_ACCOUNTS;

async function openObservedPresence() {
  const fixture = await openTestPresence();
  const observer = await fixture.addPeer(editor);
  const listOwnEvents = () => observer.listEvents().filter(event => event.userId === owner.id);
  return { ...fixture, observer, listOwnEvents };
}

test('sends 15 events in a second of pointer moves at 125 Hz', async () => {
  const { sendPointer, ownSockets } = await openTestPresence();
  const handleFrame = jest.fn();
  ownSockets[0].on('message', handleFrame);

  for (let x = 0; x < 125; x++) {
    sendPointer('move', { x, y: 0 });
    jest.advanceTimersByTime(8);
  }

  expect(handleFrame).toHaveBeenCalledTimes(15);
});

test('sends the last position of a burst', async () => {
  const { sendPointer, listOwnEvents } = await openObservedPresence();

  [1, 2, 3].forEach(x => sendPointer('move', { x, y: 50 }));
  await advanceClock();

  expect(listOwnEvents().at(-1)).toMatchObject({ x: 3, y: 50 });
});

test('sends the camera centre, zoom and canvas size as the viewport', async () => {
  const { moveCameraManually, listOwnEvents } = await openObservedPresence();

  moveCameraManually({ x: 5, y: 6, zoom: 2 });
  await advanceClock();

  expect(listOwnEvents().at(-1).viewport).toEqual({ x: 5, y: 6, zoom: 2, width: 390, height: 844 });
});

test('marks the cursor as hidden until the canvas is touched', async () => {
  const { listOwnEvents } = await openObservedPresence();

  await advanceClock(PRESENCE_TIMEOUT_MS);

  expect(listOwnEvents().at(-1).isCursorHidden).toBe(true);
});

test('sends nothing in the background', async () => {
  const { deviceState, listOwnEvents } = await openObservedPresence();

  deviceState.setState({ isForeground: false });
  await advanceClock(PRESENCE_TIMEOUT_MS);

  expect(listOwnEvents()).toEqual([]);
});

test('sends an event on return to the foreground', async () => {
  const { deviceState, listOwnEvents } = await openObservedPresence();
  deviceState.setState({ isForeground: false });
  await advanceClock(PRESENCE_TIMEOUT_MS);

  deviceState.setState({ isForeground: true });
  await advanceClock();

  expect(listOwnEvents()).toHaveLength(1);
});

test('behind a 60 s idle timeout, an untouched client keeps one socket and stays present for 10 minutes', async () => {
  const { rooms, ownSockets } = await openTestPresence();
  const [socket] = ownSockets;
  let idleTimer = setTimeout(() => socket.close(), 60_000);
  socket.on('frame', () => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => socket.close(), 60_000);
  });
  setInterval(() => rooms.expireSilentPeers(), 1000);

  await advanceClock(10 * 60_000);

  expect(ownSockets).toMatchObject([{ isOpen: true }]);
  expect(socket.listMessages('peer_left')).toEqual([]);
});

test('rounding moves a coordinate by at most 0.05 points on screen', () => {
  const coordinates = fc.double({ min: -1e7, max: 1e7, noNaN: true });
  const zooms = fc.double({ min: 0.02, max: 32, noNaN: true });

  fc.assert(
    fc.property(coordinates, zooms, (value, zoom) => {
      expect(Math.abs(roundCoordinate(value, zoom) - value) * zoom).toBeLessThan(0.0501);
    }),
    { seed: 1 },
  );
});
