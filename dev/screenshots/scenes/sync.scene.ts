import { revalidateSockets } from '@inkhall/server/auth/revalidateSockets';
import { buildNote } from '../../../__tests__/support/factories';
import { buildTextEdit } from '../../../__tests__/sync/editFactories';
import { test } from '../../../e2e/support/fixtures';
import type { Phone } from '../../../e2e/support/Phone';
import { addNote, editNote } from '../../../e2e/support/noteSteps';
import { TEST_ACCOUNTS } from '../../server/testAccounts';
import { captureScreenshot } from '../captureScreenshot';

const PROJECT_NAME = 'Sprint 24 retro';
const FREE_POINT = { x: 80, y: 440 };

/** Opens the details sheet and captures it once it shows `expectedText`. */
async function captureDetails(phone: Phone, name: string, expectedText: string): Promise<void> {
  await phone.getText(PROJECT_NAME).tap();
  await phone.page.getByRole('dialog').getByText(expectedText).waitFor();
  await captureScreenshot(phone, name);
  await phone.tapButton(phone.t('common:done'));
  await phone.getButton(phone.t('common:done')).waitFor({ state: 'detached' });
}

test('offline, conflict, failure and lost permission', async ({ openPhone, server }) => {
  const note = buildNote({ content: { text: 'Demos' } });
  const { project } = await server.seedProject({ name: PROJECT_NAME, items: [note] });
  const phone = await openPhone(TEST_ACCOUNTS.editor);
  const { t } = phone;
  await phone.openProject(PROJECT_NAME);
  await captureDetails(phone, 'sync-synced', t('sync:details.allSaved'));

  await phone.setAirplaneMode(true);
  await editNote(phone, 'Demos', 'Daily demos kept us all in step');
  await captureDetails(phone, 'sync-offline', t('sync:blocker.noNetwork'));

  await server.commitEdits(project.id, TEST_ACCOUNTS.owner, [
    buildTextEdit(note, 'Demos every Friday'),
  ]);
  await phone.setAirplaneMode(false);
  await phone.getText(t('sync:lostText.replaced')).waitFor();
  await captureScreenshot(phone, 'sync-conflict');
  await phone.tapButton(t('sync:lostText.show'));
  await captureScreenshot(phone, 'sync-lost-text');
  await phone.tapButton(t('common:discard'));

  const removeRejection = server.faults.addRule({ kind: 'fail', status: 422, path: '/ops' });
  await addNote(phone, FREE_POINT, 'Specs land too late');
  await captureDetails(phone, 'sync-rejected', t('sync:blocker.opRejected', { count: 1 }));

  removeRejection();
  await server.store.members.upsert({
    projectId: project.id,
    userId: TEST_ACCOUNTS.editor.id,
    role: 'viewer',
  });
  await revalidateSockets(server.context);
  await captureDetails(phone, 'sync-forbidden', t('sync:blocker.forbidden'));
  await phone.tapButton(t('common:discard'));
  await captureScreenshot(phone, 'sync-discard');
});

test('server restore and no live collaboration', async ({ openPhone, server }) => {
  await server.seedProject({ name: PROJECT_NAME, items: [buildNote()] });
  const backup = server.faults.createBackup();
  server.faults.addRule({ kind: 'rejectUpgrade' });
  const phone = await openPhone(TEST_ACCOUNTS.editor);
  const { t } = phone;
  await phone.openProject(PROJECT_NAME);
  await addNote(phone, FREE_POINT, 'Specs land too late');
  await phone.getText(t('sync:notice.realtimeUnavailable')).waitFor();
  await phone.waitUntilSynced();

  await server.faults.restoreBackup(backup);
  await phone.getButton(t('sync:save.action')).waitFor();
  await captureScreenshot(phone, 'sync-restored');
  await phone.tapButton(t('sync:save.action'));
  await captureScreenshot(phone, 'sync-save');
});
