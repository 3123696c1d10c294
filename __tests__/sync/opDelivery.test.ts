import { range } from 'es-toolkit';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { countAllPendingOps } from '../../src/features/sync/storage/accountData';
import { buildCreateEdit, buildNote } from '../support/factories';
import { waitUntil } from '../support/waitUntil';
import { buildDeleteEdit, buildTextEdit, buildUpdateEdit } from './editFactories';
import {
  advanceClockUntil,
  hasSyncStatus,
  holdOpRequests,
  openSyncedProject,
  recordSyncStatuses,
  server,
} from './syncFixture';
import { waitForState, waitUntilFlushed, waitUntilSynced } from './waitForState';

function buildCreateEdits(count, overrides = {}) {
  return range(count).map(() => buildCreateEdit(buildNote(overrides)));
}

test('stores the confirmed item and removes the op when the server accepts it', async () => {
  const { phone, session, remote, note } = await openSyncedProject();
  session.submitEdits([buildUpdateEdit(note, { x: 40 })]);
  session.close();
  await waitUntilFlushed(phone.engine);

  phone.setNetwork(false);
  await phone.restartApp();

  const reopenedSession = await phone.openProject(remote.projectId);
  expect(reopenedSession.getItem(note.id)).toMatchObject({ x: 40, revision: 2 });
  expect(await countAllPendingOps(phone.database)).toBe(0);
});

describe.each([
  { route: 'the batch route', faults: [], requestCount: 1 },
  { route: 'the single-op route', faults: [{ kind: 'noFeatures' }], requestCount: 4 },
])('through $route', ({ faults, requestCount }) => {
  test('sends the ops of one item in order and without a conflict', async () => {
    faults.forEach(fault => server.faults.addRule(fault));
    const { session, remote, note } = await openSyncedProject();
    const statuses = recordSyncStatuses(session);

    session.submitEdits([
      buildUpdateEdit(note, { x: 40 }),
      buildDeleteEdit(note),
      buildCreateEdit({ ...note, x: 40 }),
      buildTextEdit(note, 'Last'),
    ]);
    await waitUntilSynced(session);

    expect(await remote.readItems()).toMatchObject([
      { x: 40, content: { text: 'Last' }, revision: 5 },
    ]);
    expect(remote.countRequests('ops')).toBe(requestCount);
    expect(statuses).toEqual(['syncing', 'synced']);
  });
});

test('flushes 1,000 ops in 2 requests', async () => {
  const { session, remote } = await openSyncedProject([]);

  session.submitEdits(buildCreateEdits(1_000));
  await waitUntilSynced(session);

  expect(await remote.readItems()).toHaveLength(1_000);
  expect(remote.countRequests('ops')).toBe(2);
});

test('splits 3 MB of ops into batches that the server accepts', async () => {
  const { session, remote } = await openSyncedProject([]);

  session.submitEdits(buildCreateEdits(100, { content: { text: '板'.repeat(10_000) } }));
  await waitUntilSynced(session);

  expect(remote.countRequests('ops')).toBe(3);
});

test('is not Synced before the server has acknowledged every op', async () => {
  const { session, remote, note } = await openSyncedProject();
  holdOpRequests();

  session.submitEdits([buildDeleteEdit(note)]);
  await waitUntil(() => remote.countRequests('ops') === 1);

  expect(session.state.getState()).toMatchObject({ syncStatus: 'syncing', pendingOpCount: 1 });
});

test('applies an op once and shows no Conflict when its response is dropped', async () => {
  const { session, remote } = await openSyncedProject([]);
  const statuses = recordSyncStatuses(session);
  server.faults.addRule({ kind: 'dropResponse', path: '/ops', count: 1 });

  session.submitEdits(buildCreateEdits(1));
  await advanceClockUntil(() => hasSyncStatus(session, 'synced'));

  expect(remote.countRequests('ops')).toBe(2);
  expect(await remote.readItems()).toMatchObject([{ revision: 1 }]);
  expect(statuses).not.toContain('conflict');
});

test('shows queued edits after a restart without a network', async () => {
  const { phone, session, remote, note } = await openSyncedProject();
  phone.setNetwork(false);
  session.submitEdits([buildTextEdit(note, 'First'), buildTextEdit(note, 'Last')]);

  await phone.restartApp();

  const reopenedSession = await phone.openProject(remote.projectId);
  expect(reopenedSession.getItem(note.id).content.text).toBe('Last');
  expect(reopenedSession.state.getState()).toMatchObject({
    syncStatus: 'offline',
    pendingOpCount: 2,
  });
});

test('flushes the queue of a project that is not open after a restart', async () => {
  const { phone, session, remote, note } = await openSyncedProject();
  phone.setNetwork(false);
  session.submitEdits([buildDeleteEdit(note)]);
  await phone.stopApp();
  phone.setNetwork(true);

  await phone.startApp(TEST_ACCOUNTS.editor);
  await waitUntilFlushed(phone.engine);

  expect(await remote.readItems()).toEqual([]);
});

test('flushes with no user action after 24 hours offline', async () => {
  const { phone, session, remote, note } = await openSyncedProject();
  const statuses = recordSyncStatuses(session);
  phone.setNetwork(false);
  session.submitEdits([buildDeleteEdit(note)]);
  jest.advanceTimersByTime(24 * 60 * 60_000);

  phone.setNetwork(true);
  await waitUntilSynced(session);

  expect(statuses).toEqual(['offline', 'syncing', 'synced']);
  expect(await remote.readItems()).toEqual([]);
});

describe('when the disk is full', () => {
  async function editWithFullDisk() {
    const project = await openSyncedProject();
    project.disk.setFull(true);
    project.session.submitEdits([buildDeleteEdit(project.note)]);
    await waitForState(project.session, { syncStatus: 'failed' });
    return project;
  }

  test('reports the failure and sends no op that is not on disk', async () => {
    const { phone, session, remote } = await editWithFullDisk();

    await phone.refreshProjectList();

    expect(session.state.getState().syncBlocker).toBe('storageFailure');
    expect(remote.countRequests('ops')).toBe(0);
  });

  test('writes and sends the edit once there is space', async () => {
    const { disk, session, remote } = await editWithFullDisk();

    disk.setFull(false);
    await advanceClockUntil(() => hasSyncStatus(session, 'synced'));

    expect(await remote.readItems()).toEqual([]);
  });
});
