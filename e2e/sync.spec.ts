import { expect } from '@playwright/test';
import { buildNote } from '../__tests__/support/factories';
import { buildDeleteEdit } from '../__tests__/sync/editFactories';
import { TEST_ACCOUNTS } from '../dev/server/testAccounts';
import { test } from './support/fixtures';
import { addNote, editNote } from './support/noteSteps';

const PROJECT_NAME = 'Sprint map';
const NOTE_TEXTS = ['One', 'Two', 'Three'];

for (const hasFeatures of [true, false]) {
  const titleSuffix = hasFeatures ? '' : ', on a server with no features';

  test(`acceptance check 8: Offline edits flush${titleSuffix}`, async ({ openPhone, server }) => {
    if (!hasFeatures) {
      server.faults.addRule({ kind: 'noFeatures' });
    }
    await server.seedProject({ name: PROJECT_NAME });
    const [author, observer] = await Promise.all([
      openPhone(TEST_ACCOUNTS.owner),
      openPhone(TEST_ACCOUNTS.editor),
    ]);
    await Promise.all([author.openProject(PROJECT_NAME), observer.openProject(PROJECT_NAME)]);

    await author.setAirplaneMode(true);
    for (const [index, text] of NOTE_TEXTS.entries()) {
      await addNote(author, { x: 195, y: 200 + index * 130 }, text);
    }
    await expect(author.getText('Offline')).toBeVisible();

    const releaseRequests = server.faults.addRule({ kind: 'delay', path: '/ops' });
    await author.setAirplaneMode(false);
    await expect(author.getText('Syncing')).toBeVisible();
    releaseRequests();

    await expect(author.getText('Synced')).toBeVisible();
    for (const text of NOTE_TEXTS) {
      await expect(observer.getCanvasText(text)).toBeVisible();
    }
  });
}

test('an unsent note survives a restart while the server is unreachable', async ({
  openPhone,
  server,
}) => {
  await server.seedProject({ name: PROJECT_NAME });
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  await phone.openProject(PROJECT_NAME);
  server.faults.addRule({ kind: 'dropRequest' });
  await addNote(phone, { x: 195, y: 300 }, 'Unsent');
  await expect(phone.getText('Offline')).toBeVisible();

  await phone.restartApp();
  await phone.getText(PROJECT_NAME).tap();

  await expect(phone.getCanvasText('Unsent')).toBeVisible();
});

test('text that loses to a delete can be kept as a new note', async ({ openPhone, server }) => {
  const note = buildNote();
  const { project } = await server.seedProject({ name: PROJECT_NAME, items: [note] });
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  await phone.openProject(PROJECT_NAME);
  await phone.setAirplaneMode(true);
  await editNote(phone, note.content.text, 'Mine');
  await server.commitEdits(project.id, TEST_ACCOUNTS.editor, [buildDeleteEdit(note)]);

  await phone.setAirplaneMode(false);
  await expect(phone.getCanvasText('Mine')).toBeHidden();
  await phone.tapButton('Keep as a new note');

  await expect(phone.getCanvasText('Mine')).toBeVisible();
});

test('a note for a project that was deleted meanwhile is saved as a new project', async ({
  openPhone,
  server,
}) => {
  const { project } = await server.seedProject({ name: PROJECT_NAME });
  const phone = await openPhone(TEST_ACCOUNTS.editor);
  await phone.openProject(PROJECT_NAME);
  await phone.setAirplaneMode(true);
  await addNote(phone, { x: 195, y: 300 }, 'Unsent');
  await server.store.projects.update(project.id, { deleted: true });

  await phone.setAirplaneMode(false);
  await phone.tapButton('Save as new project');
  await phone.tapButton('Save');

  await expect(phone.getButton('Sprint map (recovered), Synced')).toBeVisible();
  await expect(phone.getCanvasText('Unsent')).toBeVisible();
});
