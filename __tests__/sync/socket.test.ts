import { buildCreateEdit, buildNote } from '../support/factories';
import { buildDeleteEdit, buildUpdateEdit } from './editFactories';
import { openTestSession } from './openTestSession';
import {
  advanceClockUntil,
  hasSyncStatus,
  openSyncedProject,
  seedRemoteProject,
  server,
  startPhone,
} from './syncFixture';
import { waitForState } from './waitForState';

const isConnected = session => session.state.getState().isRealtimeConnected;

function countServerSockets({ projectId }) {
  return server.context.rooms.listConnections().filter(socket => socket.projectId === projectId)
    .length;
}

test('has one socket and emits each edit once after 20 reconnects', async () => {
  const { session, remote, note } = await openSyncedProject();
  const positions = [];
  session.itemChanges.subscribe(({ changedItems }) => positions.push(changedItems[0].x));

  for (let x = 1; x <= 20; x++) {
    server.faults.dropSockets();
    await waitForState(session, { isRealtimeConnected: false });
    await remote.commitEdits(buildUpdateEdit(note, { x }));
    await advanceClockUntil(() => isConnected(session) && hasSyncStatus(session, 'synced'));
  }

  expect(positions).toHaveLength(20);
  expect(countServerSockets(remote)).toBe(1);
});

test('reconnects without a delay on return to the foreground', async () => {
  const { phone, session, remote } = await openSyncedProject();
  phone.deviceState.setState({ isForeground: false });
  server.faults.dropSockets();
  await waitForState(session, { isRealtimeConnected: false });

  phone.deviceState.setState({ isForeground: true });
  await waitForState(session, { isRealtimeConnected: true });

  expect(countServerSockets(remote)).toBe(1);
});

test('sends a ping every 10 seconds and stays connected while it is answered', async () => {
  const { session, sentMessages, receiveMessage } = await openTestSession();

  for (let pingCount = 0; pingCount < 60; pingCount++) {
    jest.advanceTimersByTime(10_000);
    receiveMessage({ type: 'pong', revision: 0 });
  }

  expect(sentMessages).toEqual(Array(60).fill({ type: 'ping' }));
  expect(isConnected(session)).toBe(true);
});

test('disconnects when a ping is not answered', async () => {
  const { session } = await openTestSession();

  jest.advanceTimersByTime(20_000);

  expect(isConnected(session)).toBe(false);
});

test('ignores a message of an unknown type', async () => {
  const { session, receiveMessage } = await openTestSession();
  const listener = jest.fn();
  session.serverMessages.subscribe(listener);

  receiveMessage({ type: 'reaction_added' });
  receiveMessage({ type: 'peer_left', connectionId: 'peer' });

  expect(listener.mock.calls).toEqual([[{ type: 'peer_left', connectionId: 'peer' }]]);
});

test('sends no message after the session is closed', async () => {
  const { session, sentMessages } = await openTestSession();
  session.close();

  session.sendMessage({ type: 'present_start' });
  jest.advanceTimersByTime(60_000);

  expect(sentMessages).toEqual([]);
});

describe('with upgrades rejected', () => {
  async function openWithoutSocket() {
    server.faults.addRule({ kind: 'rejectUpgrade' });
    const remote = await seedRemoteProject();
    const { phone } = await startPhone();
    const session = await phone.openProject(remote.projectId);
    await advanceClockUntil(() => session.state.getState().isRealtimeUnavailable);
    return { session, remote };
  }

  test('flushes ops over HTTP', async () => {
    const { session, remote } = await openWithoutSocket();

    session.submitEdits([buildDeleteEdit(remote.items[0])]);
    await waitForState(session, { syncStatus: 'synced' });

    expect(await remote.readItems()).toEqual([]);
  });

  test('receives remote changes by polling', async () => {
    const { session, remote } = await openWithoutSocket();
    const [newNote] = await remote.commitEdits(buildCreateEdit(buildNote()));

    await advanceClockUntil(() => session.getItem(newNote.id));

    expect(session.getItem(newNote.id)).toEqual(newNote);
  });
});
