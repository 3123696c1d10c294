import { expect } from '@playwright/test';
import { buildCreateEdit, buildNote } from '../__tests__/support/factories';
import { TEST_ACCOUNTS } from '../dev/server/testAccounts';
import {
  getDialogButton,
  getProjectRow,
  openNewProjectSheet,
  openProjectMenu,
  selectOption,
} from './support/projectSteps';
import { test } from './support/fixtures';

test('acceptance check 2: Empty project list', async ({ openPhone }) => {
  const phone = await openPhone(TEST_ACCOUNTS.new);

  await expect(phone.getText('No projects yet.')).toBeVisible();
  await expect(phone.getText('Create your first one.')).toBeVisible();
  await expect(phone.getButton('New project').first()).toBeVisible();
});

test('acceptance check 3: Create a project', async ({ openPhone }) => {
  const phone = await openPhone(TEST_ACCOUNTS.new);

  await openNewProjectSheet(phone);
  await phone.getField('Name').fill('Sprint map');
  await phone.tapButton('Create project');
  await expect(phone.page.getByTestId('canvas')).toBeVisible();
  await phone.tapButton('Back');

  await expect(getProjectRow(phone, 'Sprint map')).toHaveAccessibleName(/^Sprint map, You, /);
});

test('a double tap on Create project creates one project', async ({ openPhone, server }) => {
  const phone = await openPhone(TEST_ACCOUNTS.new);
  const createButton = phone.getButton('Create project');
  await openNewProjectSheet(phone);
  await phone.getField('Name').fill('Sprint map');
  await createButton.tap({ trial: true });

  await phone.touchscreen.doubleTapPoint(await phone.getCenter(createButton));
  await phone.waitUntilSynced();

  expect(await server.store.projects.listForMember(TEST_ACCOUNTS.new.id)).toHaveLength(1);
});

test('a thumbnail follows an edit', async ({ openPhone, server }) => {
  const { project } = await server.seedProject({ name: 'Roadmap', items: [buildNote()] });
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  const thumbnail = getProjectRow(phone, 'Roadmap').locator('img');
  const previousUri = await thumbnail.getAttribute('src');

  await phone.openProject('Roadmap');
  await server.commitEdits(project.id, TEST_ACCOUNTS.editor, [
    buildCreateEdit(buildNote({ x: 120 })),
  ]);
  await phone.tapButton('Back');

  await expect(thumbnail).not.toHaveAttribute('src', String(previousUri));
});

test('a thumbnail follows the theme', async ({ openPhone, server }) => {
  await server.seedProject({ name: 'Roadmap', items: [buildNote()] });
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  const thumbnail = getProjectRow(phone, 'Roadmap').locator('img');
  const lightUri = await thumbnail.getAttribute('src');

  await phone.page.emulateMedia({ colorScheme: 'dark' });

  await expect(thumbnail).not.toHaveAttribute('src', String(lightUri));
});

test('a member leaves from the open Workspace', async ({ openPhone, server }) => {
  await server.seedProject({ name: 'Roadmap' });
  const phone = await openPhone(TEST_ACCOUNTS.editor);
  await phone.openProject('Roadmap');

  await phone.tapButton('More');
  await phone.tapButton('Members');
  await phone.tapButton('Leave project');
  await getDialogButton(phone, 'Leave').tap();

  await expect(phone.getText('No projects yet.')).toBeVisible();
});

test.describe('while an editor has the project open', () => {
  let ownerPhone;
  let editorPhone;

  test.beforeEach(async ({ openPhone, server }) => {
    await server.seedProject({ name: 'Roadmap' });
    [ownerPhone, editorPhone] = await Promise.all([
      openPhone(TEST_ACCOUNTS.owner),
      openPhone(TEST_ACCOUNTS.editor),
    ]);
    await editorPhone.openProject('Roadmap');
    await openProjectMenu(ownerPhone, 'Roadmap');
  });

  test('a rename changes their title', async () => {
    await ownerPhone.tapButton('Rename');
    await ownerPhone.getField('Name').fill('Roadmap 2028');
    await ownerPhone.tapButton('Save');

    await expect(editorPhone.getText('Roadmap 2028')).toBeVisible();
  });

  test('a change to viewer removes their toolbar', async () => {
    await ownerPhone.tapButton('Share');
    await ownerPhone.tapButton('Priya Nair: Editor');
    await selectOption(ownerPhone, 'Viewer');

    await expect(editorPhone.getText('View only')).toBeVisible();
    await expect(editorPhone.getButton('Pen')).toBeHidden();
  });

  test('a deletion is reported to them', async () => {
    await ownerPhone.tapButton('Delete');
    await getDialogButton(ownerPhone, 'Delete').tap();

    await expect(editorPhone.getText(/was deleted/)).toBeVisible();
  });
});
