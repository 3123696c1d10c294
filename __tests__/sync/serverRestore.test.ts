import { randomUUID } from 'node:crypto';
import { buildCreateEdit, buildNote } from '../support/factories';
import { buildDeleteEdit, buildTextEdit, buildUpdateEdit } from './editFactories';
import { advanceClockUntil, hasSyncStatus, openSyncedProject, server } from './syncFixture';
import { waitForState, waitUntilFlushed, waitUntilSynced } from './waitForState';

const oldNote = buildNote({ content: { text: 'In the backup' } });
const newNote = buildNote({ content: { text: 'After the backup' } });

/** Syncs `newNote` and a move of `oldNote`, then restores an earlier backup while the phone is offline. */
async function restoreWhileOffline() {
  const project = await openSyncedProject([oldNote]);
  const backup = server.faults.createBackup();
  project.session.submitEdits([buildCreateEdit(newNote), buildUpdateEdit(oldNote, { x: 40 })]);
  await waitUntilSynced(project.session);
  project.phone.setNetwork(false);
  await server.faults.restoreBackup(backup);
  return project;
}

async function reconnectAfterRestore(offlineEdits = []) {
  const project = await restoreWhileOffline();
  project.session.submitEdits(offlineEdits);
  project.phone.setNetwork(true);
  await advanceClockUntil(() => hasSyncStatus(project.session, 'synced'));
  return project;
}

test('replaces the confirmed items by those of the restored server', async () => {
  const { session, remote } = await reconnectAfterRestore();

  expect([...session.getItems()]).toEqual(remote.items);
});

test('sends queued ops on the restored revisions', async () => {
  const queuedNote = buildNote();

  const { remote } = await reconnectAfterRestore([
    buildUpdateEdit(oldNote, { y: 9 }),
    buildCreateEdit(queuedNote),
  ]);

  expect(await remote.readItems()).toMatchObject([{ x: 0, y: 9 }, { id: queuedNote.id }]);
});

test('stores the items that the reload lacks across a restart and a cleared cache', async () => {
  const { phone, remote } = await reconnectAfterRestore();

  await phone.restartApp();
  await phone.engine.clearCache();

  const session = await phone.openProject(remote.projectId);
  expect(session.state.getState().recoveredItemCount).toBe(1);
});

test('counts recovered items as unsynced edits', async () => {
  const { phone, remote } = await reconnectAfterRestore();

  expect(phone.getListEntry(remote.projectId).pendingOpCount).toBe(1);
});

test('saves recovered items as a new project, with their queued edits applied', async () => {
  const { phone, session } = await reconnectAfterRestore([buildTextEdit(newNote, 'Typed offline')]);

  const copy = await session.saveAsNewProject('recoveredItems', randomUUID(), 'Copy');
  await waitUntilFlushed(phone.engine);

  expect(await server.listLiveItems(copy.id)).toMatchObject([
    { content: { text: 'Typed offline' } },
  ]);
});

test('recovers an item whose delete was undone by an op that is still queued', async () => {
  const { phone, session } = await openSyncedProject([oldNote]);
  session.submitEdits([buildDeleteEdit(oldNote)]);
  await waitUntilSynced(session);
  phone.setNetwork(false);
  session.submitEdits([buildCreateEdit(oldNote)], { isUndo: true });
  await server.faults.startDataEpoch();

  phone.setNetwork(true);
  await advanceClockUntil(() => hasSyncStatus(session, 'synced'));

  expect(session.state.getState().recoveredItemCount).toBe(1);
});

test('discards recovered items on request', async () => {
  const { session } = await reconnectAfterRestore();

  session.discardLocalWork('recoveredItems');

  expect(session.state.getState().recoveredItemCount).toBe(0);
});

test('does not clear a cache that has not been compared with the restored server', async () => {
  const { phone, session, remote } = await restoreWhileOffline();
  session.close();
  await phone.getAccount().refreshCapabilities();

  await phone.engine.clearCache();

  expect(phone.getListEntry(remote.projectId).isCached).toBe(true);
});

test('recovers all items of a project that the backup lacks', async () => {
  const backup = server.faults.createBackup();
  const { phone, session, remote } = await openSyncedProject([oldNote, newNote]);
  session.close();
  await server.faults.restoreBackup(backup);

  await phone.refreshProjectList();
  const reopenedSession = await phone.openProject(remote.projectId);
  await waitForState(reopenedSession, { hasAccess: false });

  expect(reopenedSession.state.getState().recoveredItemCount).toBe(2);
});

test('detects the restore of a server without a data epoch by a 409', async () => {
  server.faults.addRule({ kind: 'overrideCapabilities', overrides: { dataEpoch: null } });

  const { session, remote } = await reconnectAfterRestore([buildUpdateEdit(oldNote, { y: 9 })]);

  expect([...session.getItems()]).toEqual(await remote.readItems());
  expect(session.state.getState().recoveredItemCount).toBe(1);
});

test('detects the restore of a server without a data epoch by the revision of its room', async () => {
  server.faults.addRule({ kind: 'overrideCapabilities', overrides: { dataEpoch: null } });

  const { session, remote } = await reconnectAfterRestore();
  await waitForState(session, { syncStatus: 'synced', isRealtimeConnected: true });

  expect([...session.getItems()]).toEqual(remote.items);
});
