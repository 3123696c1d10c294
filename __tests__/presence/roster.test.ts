import { PRESENCE_TIMEOUT_MS } from '@inkhall/core/protocol/realtime';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { selectOtherUsers } from '../../src/features/presence/peers/rosterSelectors';
import { advanceClock, openTestPresence } from './openTestPresence';

const { owner, editor, viewer } = TEST_ACCOUNTS;
const HOUR_MS = 3_600_000;

function listUserIds({ roster }) {
  return selectOtherUsers(roster.state.getState(), owner.id).map(user => user.userId);
}

test('a peer becomes absent after PRESENCE_TIMEOUT_MS without events', async () => {
  const { presence, addPeer } = await openTestPresence();
  const peer = await addPeer(editor);

  peer.sendPresence();
  peer.stopSending();

  await advanceClock(PRESENCE_TIMEOUT_MS - 100);
  expect(listUserIds(presence)).toEqual([editor.id]);
  await advanceClock(1000);
  expect(listUserIds(presence)).toEqual([]);
});

test.each([2, -2])(
  'a change of the device clock by %d h does not make a peer absent',
  async hourCount => {
    const { presence, addPeer } = await openTestPresence();
    await addPeer(editor);

    jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
    await advanceClock(1000);

    expect(listUserIds(presence)).toEqual([editor.id]);
  },
);

test('a user with two devices is listed once', async () => {
  const { presence, addPeer } = await openTestPresence();

  await addPeer(editor);
  await addPeer(editor);

  expect(listUserIds(presence)).toEqual([editor.id]);
});

test("this user's other device is not listed", async () => {
  const { presence, addPeer } = await openTestPresence();

  await addPeer(owner);

  expect(listUserIds(presence)).toEqual([]);
});

test('the presenter is listed first', async () => {
  const { presence, addPeer } = await openTestPresence();
  await addPeer(viewer);
  const presenter = await addPeer(editor);

  presenter.sendMessage({ type: 'present_start' });
  await advanceClock();

  expect(listUserIds(presence)).toEqual([editor.id, viewer.id]);
});

test('nobody is listed while offline', async () => {
  const { presence, addPeer, setNetworkConnected } = await openTestPresence();
  await addPeer(editor);

  await setNetworkConnected(false);

  expect(listUserIds(presence)).toEqual([]);
});

test("a cursor move updates the position in the peer's last event", async () => {
  const { presence, addPeer, ownSockets } = await openTestPresence();
  const peer = await addPeer(editor);

  peer.sendPresence({ x: 70, y: 80 });
  await advanceClock();

  expect(ownSockets[0].listMessages('presence').at(-1).moves).toHaveLength(1);
  expect(presence.roster.getLastEvent(peer.connectionId)).toMatchObject({
    x: 70,
    y: 80,
    userId: editor.id,
  });
});
