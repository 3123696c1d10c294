import { classifyItem } from '@inkhall/core/protocol/boardItems';
import { range } from 'es-toolkit';
import { parseItems } from '../../src/features/sync/api/syncApi';
import { buildCreateEdit, buildNote, buildUnknownItem } from '../support/factories';
import { waitUntil } from '../support/waitUntil';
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
import { waitForState, waitUntilSynced } from './waitForState';

test('brings a stale cache up to date without sending an op', async () => {
  const { phone, session, remote, note } = await openSyncedProject();
  session.close();
  await remote.commitEdits(buildDeleteEdit(note), buildCreateEdit(buildUnknownItem()));

  const reopenedSession = await phone.openProject(remote.projectId);
  await waitUntilSynced(reopenedSession);

  expect([...reopenedSession.getItems()]).toEqual(await remote.readItems());
  expect(remote.countRequests('ops')).toBe(0);
});

test('transfers no item when an unchanged project is opened again', async () => {
  const { phone, remote } = await openSyncedProject();
  await phone.restartApp();
  const responseBodies = [];
  phone.getAccount().httpClient.interceptors.response.use(response => {
    responseBodies.push(response.data);
    return response;
  });

  await waitUntilSynced(await phone.openProject(remote.projectId));

  expect(responseBodies).toEqual([[]]);
});

test.each(['hasNetwork', 'isForeground'])(
  'applies a missed deletion before Synced when %s returns',
  async key => {
    const { phone, session, remote, note } = await openSyncedProject();
    phone.deviceState.setState({ [key]: false });
    await remote.commitWithoutBroadcast(buildDeleteEdit(note));

    phone.deviceState.setState({ [key]: true });
    await waitUntilSynced(session);

    expect(session.getItem(note.id)).toBeUndefined();
  },
);

test('pulls when a socket message leaves a revision gap', async () => {
  const { session, remote, note } = await openSyncedProject();
  await remote.commitWithoutBroadcast(buildCreateEdit(buildNote()));

  await remote.commitEdits(buildUpdateEdit(note, { x: 40 }));
  await waitUntil(() => session.getItem(note.id).x === 40);

  expect([...session.getItems()]).toEqual(await remote.readItems());
});

test('pulls when a pong reports a revision above the cursor', async () => {
  const { account, receiveMessage } = await openTestSession({
    items: [buildNote({ revision: 3 })],
  });
  const requestSpy = jest.spyOn(account.httpClient, 'request');

  receiveMessage({ type: 'pong', revision: 4 });
  await waitUntil(() => requestSpy.mock.calls.length > 0);

  expect(requestSpy.mock.calls).toMatchObject([[{ params: { since: 3 } }]]);
});

test('catches up when a recovered pull replaces a silent socket', async () => {
  const { session, account } = await openTestSession();
  jest.spyOn(account.httpClient, 'request').mockRejectedValueOnce(new Error('Timeout'));
  jest.advanceTimersByTime(9_900);
  session.retrySync();
  await waitForState(session, { syncStatus: 'offline' });

  jest.advanceTimersByTime(500);
  await waitUntilSynced(session);

  expect(session.state.getState().isRealtimeConnected).toBe(false);
});

test('applies a contiguous socket message without a request', async () => {
  const { session, remote, note } = await openSyncedProject();
  const requestCount = remote.countRequests('items');

  await remote.commitEdits(buildUpdateEdit(note, { x: 40 }));
  await waitUntil(() => session.getItem(note.id).x === 40);

  expect(remote.countRequests('items')).toBe(requestCount);
});

test('downloads an uncached project when the network returns', async () => {
  const remote = await seedRemoteProject();
  const { phone } = await startPhone();
  phone.setNetwork(false);
  const session = await phone.engine.openProject(remote.projectId);
  await waitForState(session, { loadStatus: 'unavailable' });

  phone.setNetwork(true);
  await waitForState(session, { loadStatus: 'ready' });

  expect([...session.getItems()]).toEqual(remote.items);
});

test.each([500, 429])('repeats a pull that failed with %i', async status => {
  const remote = await seedRemoteProject();
  const { phone } = await startPhone();
  server.faults.addRule({ kind: 'fail', status, path: '/items', count: 2 });

  const session = await phone.engine.openProject(remote.projectId);
  await advanceClockUntil(() => hasSyncStatus(session, 'synced'));

  expect([...session.getItems()]).toEqual(remote.items);
});

test('loads a large project in chunks with progress, from the server and from disk', async () => {
  const remote = await seedRemoteProject(range(1_200).map(() => buildNote()));
  const { phone } = await startPhone();

  for (const hasNetwork of [true, false]) {
    phone.setNetwork(hasNetwork);
    await phone.restartApp();
    const session = await phone.engine.openProject(remote.projectId);
    const progressValues = new Set();
    session.state.subscribe(state => progressValues.add(state.loadProgress));
    await advanceClockUntil(() => session.state.getState().loadStatus === 'ready', 1);

    expect([...session.getItems()]).toHaveLength(1_200);
    expect(progressValues.size).toBeGreaterThan(3);
  }
});

test('parses a malformed item as an unsupported one, beside the others', () => {
  const note = buildNote();

  const items = parseItems([{ ...buildNote(), x: 'left', content: null }, note]);

  expect(items.map(classifyItem)).toMatchObject([{ type: 'unsupported', x: 0 }, note]);
});
