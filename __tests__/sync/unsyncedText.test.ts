import { countAllPendingOps } from '../../src/features/sync/storage/accountData';
import { TEXT_DRAFT_KEY } from '../../src/features/sync/types';
import { waitUntil } from '../support/waitUntil';
import { buildDeleteEdit, buildTextEdit } from './editFactories';
import { openSyncedProject } from './syncFixture';

describe('a text draft that termination of the app left behind', () => {
  async function restartDuringDraft() {
    const project = await openSyncedProject();
    project.session.localState.setValue(TEXT_DRAFT_KEY, { text: 'Half a thought' });
    await project.phone.restartApp();
    return project;
  }

  test('counts as an unsynced edit', async () => {
    const { phone, remote } = await restartDuringDraft();

    expect(phone.getListEntry(remote.projectId).pendingOpCount).toBe(1);
  });

  test('stops counting when it is removed', async () => {
    const { phone, remote } = await restartDuringDraft();
    const session = await phone.openProject(remote.projectId);

    session.localState.setValue(TEXT_DRAFT_KEY, null);

    expect(phone.getListEntry(remote.projectId).pendingOpCount).toBe(0);
  });

  test('retains its project after access is lost', async () => {
    const { phone, remote } = await restartDuringDraft();
    await remote.setRole(null);

    await phone.refreshProjectList();

    expect(phone.getListEntry(remote.projectId)).toMatchObject({ isCached: true });
  });
});

test('counts text that lost to a delete while its project was closed', async () => {
  const { phone, session, remote, note } = await openSyncedProject();
  phone.setNetwork(false);
  session.submitEdits([buildTextEdit(note, 'Typed offline')]);
  session.close();
  await remote.commitEdits(buildDeleteEdit(note));

  phone.setNetwork(true);
  await waitUntil(async () => (await countAllPendingOps(phone.database)) === 0);

  expect(phone.getListEntry(remote.projectId).pendingOpCount).toBe(1);
});
