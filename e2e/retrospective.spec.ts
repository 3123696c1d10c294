import { NOTE_COLORS } from '@inkhall/core/design/palettes';
import { expect } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { TEST_ACCOUNTS } from '../dev/server/testAccounts';
import { test } from './support/fixtures';
import { openNewProjectSheet, selectOption } from './support/projectSteps';
import { chooseMenuAction, exportFile } from './support/workspaceSteps';

const { owner, editor } = TEST_ACCOUNTS;

test('a retrospective runs between two phones', async ({ server, openPhone }) => {
  test.slow();
  const [facilitator, participant] = await Promise.all([openPhone(owner), openPhone()]);

  async function getServerItems() {
    const [project] = await server.store.projects.listForMember(owner.id);
    return server.listLiveItems(project.id);
  }
  const getNote = async text => (await getServerItems()).find(item => item.content.text === text);

  await test.step('create the project from the template', async () => {
    await openNewProjectSheet(facilitator);
    await facilitator.getField('Name').fill('Team retro');
    await selectOption(facilitator, 'Retrospective');
    await facilitator.tapButton('Create project');
    await facilitator.waitUntilSynced();
  });

  await test.step('share it', async () => {
    await chooseMenuAction(facilitator, 'Share');
    await facilitator.getField('Add by email').fill(editor.email);
    await facilitator.tapButton('Add to project');
    await facilitator.getText(editor.displayName).waitFor();
    await facilitator.tapButton('Done');

    await participant.signIn(editor);
    await participant.openProject('Team retro');
  });

  await test.step('add notes', async () => {
    await chooseMenuAction(participant, 'Add many notes');
    await participant.getField('Your list').fill('- Demos\n- Pairing\n- Reviews');
    await participant.tapButton('Add 3 notes');
  });

  await test.step('find one on the other phone and change its colour', async () => {
    await chooseMenuAction(facilitator, 'Find and outline');
    await facilitator.getField('Search this project').fill('reviews');
    await facilitator.tapButton(`Note, Reviews, ${editor.displayName}`);
    await facilitator.tapButton('Colour');
    await selectOption(facilitator, 'Purple');

    await expect(participant.page.locator(`[fill="${NOTE_COLORS.purple}"]`).first()).toBeVisible();
  });

  await test.step('arrange the notes by colour', async () => {
    await participant.tapButton('Arrange');
    await participant.tapButton('By colour');

    await expect
      .poll(async () => (await getNote('Pairing')).x - (await getNote('Demos')).x)
      .toBe(0);
  });

  await test.step('connect two of them', async () => {
    await participant.tapButton('Shape');
    await selectOption(participant, 'Arrow');
    await participant.getCanvasText('Demos').scrollIntoViewIfNeeded();
    await participant.touchscreen.dragFinger(
      await participant.getCenter(participant.getCanvasText('Demos')),
      await participant.getCenter(participant.getCanvasText('Pairing')),
    );

    const link = {
      startItemId: (await getNote('Demos')).id,
      endItemId: (await getNote('Pairing')).id,
    };
    await expect
      .poll(async () => (await getServerItems()).map(item => item.content))
      .toContainEqual(expect.objectContaining(link));
  });

  await test.step('present the frames', async () => {
    await facilitator.tapButton('Present');
    await participant.tapButton('Follow');
    await facilitator.tapButton('Next');

    await expect(participant.getText('To improve · 2 of 3')).toBeVisible();
    await facilitator.tapButton('Stop');
  });

  await test.step('export the results', async () => {
    const pdf = await exportFile(facilitator, 'A page per frame');
    const csv = await exportFile(facilitator, 'Spreadsheet');

    expect((await PDFDocument.load(pdf.content)).getPageCount()).toBeGreaterThanOrEqual(3);
    expect(String(csv.content)).toContain(`"Pairing","Yellow","${editor.displayName}"`);
  });
});
