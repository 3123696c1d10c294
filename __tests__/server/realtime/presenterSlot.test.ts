import { PRESENCE_TIMEOUT_MS } from '@inkhall/core/protocol/realtime';
import { RoomRegistry } from '@inkhall/server/realtime/RoomRegistry';
import { TEST_ACCOUNTS } from '../../../dev/server/testAccounts';
import { PROJECT_ID, buildProject } from '../../support/factories';
import { joinMemoryRoom } from './memoryRoom';

jest.useFakeTimers();

const { owner, editor } = TEST_ACCOUNTS;
const PRESENTER_ACCESS = { user: editor, sessionId: 'presenter-session' };

let rooms;
let presenter;
let otherClient;

beforeEach(() => {
  rooms = new RoomRegistry();
  presenter = joinMemoryRoom(rooms, PRESENTER_ACCESS);
  otherClient = joinMemoryRoom(rooms, { user: owner, role: 'owner' });
  presenter.sendMessage({ type: 'present_start' });
});

function getAnnouncedPresenter() {
  return otherClient.listMessages('presenter_changed').at(-1).presenter;
}

function advanceClock(durationMs) {
  jest.advanceTimersByTime(durationMs);
  rooms.expireSilentPeers();
}

test('refuses a second presenter with the name of the first', () => {
  otherClient.sendMessage({ type: 'present_start' });

  expect(otherClient.listMessages('already_presenting')).toMatchObject([
    { displayName: editor.displayName },
  ]);
  expect(getAnnouncedPresenter()).toMatchObject({ userId: editor.id });
});

test('ignores present_stop from someone who is not presenting', () => {
  otherClient.sendMessage({ type: 'present_stop' });

  expect(getAnnouncedPresenter()).toMatchObject({ userId: editor.id });
});

test.each([
  ['stops', () => presenter.sendMessage({ type: 'present_stop' })],
  ['disconnects', () => presenter.close()],
  ['is silent for PRESENCE_TIMEOUT_MS', () => advanceClock(PRESENCE_TIMEOUT_MS)],
  ['becomes a viewer', () => rooms.setMemberRole(buildProject(), editor.id, 'viewer')],
  ['is removed from the project', () => rooms.closeMemberSockets(PROJECT_ID, editor.id)],
  ['signs out', () => rooms.closeSessionSockets(PRESENTER_ACCESS.sessionId)],
])('frees the slot when the presenter %s', (_cause, endPresentation) => {
  endPresentation();

  expect(getAnnouncedPresenter()).toBeNull();
});

test('keeps the slot while the presenter sends messages', () => {
  advanceClock(PRESENCE_TIMEOUT_MS - 1);
  presenter.sendMessage({ type: 'ping' });
  advanceClock(PRESENCE_TIMEOUT_MS - 1);

  expect(getAnnouncedPresenter()).toMatchObject({ userId: editor.id });
});

test('moves the slot to a new socket of the same session', () => {
  const newSocket = joinMemoryRoom(rooms, PRESENTER_ACCESS);

  newSocket.sendMessage({ type: 'present_start' });

  expect(getAnnouncedPresenter()).toMatchObject({ connectionId: newSocket.connectionId });
});

test('refuses a second device of the presenting user', () => {
  const secondDevice = joinMemoryRoom(rooms, { user: editor });

  secondDevice.sendMessage({ type: 'present_start' });

  expect(secondDevice.listMessages('already_presenting')).toHaveLength(1);
});
