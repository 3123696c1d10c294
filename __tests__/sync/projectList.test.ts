import { randomUUID } from 'node:crypto';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { countAllPendingOps } from '../../src/features/sync/storage/accountData';
import { TABLE_NAMES } from '../../src/shared/database/schema';
import { buildCreateEdit, buildNote } from '../support/factories';
import { waitUntil } from '../support/waitUntil';
import { buildDeleteEdit } from './editFactories';
import { openSyncedProject, server, startPhone } from './syncFixture';
import { waitForState, waitUntilFlushed } from './waitForState';

async function closeSyncedProject() {
  const project = await openSyncedProject();
  project.session.localState.setValue('camera', { zoom: 2 });
  project.session.close();
  await project.phone.database.commitWrites();
  return project;
}

async function closeProjectWithPendingOp() {
  const project = await openSyncedProject();
  project.phone.setNetwork(false);
  project.session.submitEdits([buildDeleteEdit(project.note)]);
  project.session.close();
  return project;
}

/** Returns the number of rows, in all tables, whose primary key contains `keyPart`. */
async function countRows({ database }, keyPart) {
  const tables = await Promise.all(
    TABLE_NAMES.map(name =>
      database.readRows(name, [`select id from ${name} where instr(id, ?)`, [keyPart]]),
    ),
  );
  return tables.flat().length;
}

test('restores the list and the local values without a network', async () => {
  const { phone, remote } = await closeSyncedProject();
  phone.setNetwork(false);

  await phone.restartApp();

  const session = await phone.engine.openProject(remote.projectId);
  expect(phone.engine.projectList.getState().hasFetchedList).toBe(true);
  expect(phone.getListEntry(remote.projectId)).toMatchObject({ isCached: true, pendingOpCount: 0 });
  expect(session.localState.getValue('camera')).toEqual({ zoom: 2 });
});

test('creates a project and sends its initial edits', async () => {
  const { phone } = await startPhone();
  const note = buildNote();

  const project = await phone.engine.createProject(randomUUID(), 'Sprint map', [
    buildCreateEdit(note),
  ]);
  await waitUntilFlushed(phone.engine);

  expect(await server.listLiveItems(project.id)).toMatchObject([{ id: note.id }]);
});

test('updates an item of a closed project', async () => {
  const { phone, remote, note } = await closeSyncedProject();
  await phone.restartApp();

  await phone.engine.updateItem(remote.projectId, note.id, { x: 40 });
  await waitUntilFlushed(phone.engine);

  expect(await remote.readItems()).toMatchObject([{ x: 40 }]);
});

describe('a project that the fetched list lacks', () => {
  test('is removed with all of its rows', async () => {
    const { phone, remote } = await closeSyncedProject();
    await remote.setRole(null);

    await phone.refreshProjectList();

    expect(phone.getListEntry(remote.projectId)).toBeUndefined();
    expect(await countRows(phone, remote.projectId)).toBe(0);
  });

  test('stays while it has a pending op', async () => {
    const { phone, remote } = await closeProjectWithPendingOp();
    await remote.setRole(null);

    await phone.refreshProjectList();

    expect(phone.getListEntry(remote.projectId)).toMatchObject({ pendingOpCount: 1 });
  });

  test('stays when it was created after the list was requested', async () => {
    const { phone } = await startPhone();
    const project = await phone.engine.createProject(randomUUID(), 'Sprint map', []);

    await phone.engine.replaceProjects([]);

    expect(phone.getListEntry(project.id)).toMatchObject({ project });
  });
});

test('removes a project on close when access was lost while it was open', async () => {
  const { phone, session, remote } = await openSyncedProject();
  await remote.setRole(null);
  await waitForState(session, { hasAccess: false });

  session.close();
  await waitUntil(() => phone.getListEntry(remote.projectId) === undefined);

  expect(await countRows(phone, remote.projectId)).toBe(0);
});

describe('clearCache', () => {
  test('removes the cached items', async () => {
    const { phone, remote } = await closeSyncedProject();
    expect(await phone.engine.getCacheSizeBytes()).toBeGreaterThan(0);

    await phone.engine.clearCache();

    expect(await phone.engine.getCacheSizeBytes()).toBe(0);
    expect(phone.getListEntry(remote.projectId).isCached).toBe(false);
  });

  test('makes the next open download every item', async () => {
    const { phone, remote } = await closeSyncedProject();

    await phone.engine.clearCache();

    const session = await phone.openProject(remote.projectId);
    expect([...session.getItems()]).toEqual(remote.items);
  });

  test('skips a project with a pending op', async () => {
    const { phone, remote } = await closeProjectWithPendingOp();

    await phone.engine.clearCache();

    expect(phone.getListEntry(remote.projectId)).toMatchObject({
      isCached: true,
      pendingOpCount: 1,
    });
  });
});

describe('with two accounts on one phone', () => {
  async function switchToOwner() {
    const project = await closeProjectWithPendingOp();
    await project.phone.stopApp();
    project.phone.setNetwork(true);
    await project.phone.startApp(TEST_ACCOUNTS.owner);
    await project.phone.refreshProjectList();
    return { ...project, session: await project.phone.openProject(project.remote.projectId) };
  }

  test('one neither sees nor sends the ops of the other', async () => {
    const { session, remote } = await switchToOwner();

    expect([...session.getItems()]).toEqual(remote.items);
    expect(remote.countRequests('ops')).toBe(0);
  });

  test('sign-out removes the rows of its own account only', async () => {
    const { phone, session } = await switchToOwner();
    const { accountKey } = phone.getAccount();

    await phone.engine.stop();
    await phone.auth.signOut();
    session.localState.setValue('camera', { zoom: 2 });

    expect(await countAllPendingOps(phone.database)).toBe(1);
    expect(await countRows(phone, accountKey)).toBe(0);
  });
});
