import type { CanvasItem } from '@inkhall/core/protocol/items';
import { expect } from '@playwright/test';
import { buildNote } from '../__tests__/support/factories';
import type { StandInServer } from '../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../dev/server/testAccounts';
import { test } from './support/fixtures';
import type { Phone } from './support/Phone';

const PROJECT_NAME = 'Sprint map';
const BLACK_INK = '#1B2028';

/** Returns a function that reads the project's live items from the server. */
async function seedBoard(
  server: StandInServer,
  items: CanvasItem[] = [],
): Promise<() => Promise<CanvasItem[]>> {
  const { project } = await server.seedProject({ name: PROJECT_NAME, items });
  return () => server.listLiveItems(project.id);
}

async function drawStroke(phone: Phone): Promise<void> {
  await phone.tapButton('Pen');
  await phone.touchscreen.dragFinger({ x: 80, y: 300 }, { x: 180, y: 380 }, { x: 300, y: 280 });
}

test('acceptance check 4: Stroke persists', async ({ server, openPhone }) => {
  const getServerItems = await seedBoard(server);
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  await phone.openProject(PROJECT_NAME);

  await drawStroke(phone);
  await expect.poll(getServerItems).toMatchObject([{ type: 'stroke', w: 220, h: 100 }]);
  await phone.restartApp();
  await phone.openProject(PROJECT_NAME);

  const ink = phone.page
    .getByTestId('canvas')
    .locator(`[stroke="${BLACK_INK}"], [fill="${BLACK_INK}"]`);
  await expect(ink.first()).toBeVisible();
  await expect(phone.getText('Synced')).toBeVisible();
});

test('acceptance check 10: Viewer is read-only', async ({ server, openPhone }) => {
  const getServerItems = await seedBoard(server, [buildNote()]);
  const phone = await openPhone(TEST_ACCOUNTS.viewer);
  await phone.openProject(PROJECT_NAME);
  const getNoteCenter = () => phone.getCenter(phone.getCanvasText('Note'));

  await expect(phone.getText('View only')).toBeVisible();
  await expect(phone.page.getByRole('toolbar')).toHaveCount(0);

  const start = await getNoteCenter();
  await phone.touchscreen.pressFingers([start]);
  await phone.touchscreen.moveFingers([{ x: start.x, y: start.y + 120 }]);
  await expect.poll(async () => Math.round((await getNoteCenter()).y - start.y)).toBe(120);
  await phone.touchscreen.releaseFingers();

  await phone.touchscreen.pinchFingers({ x: 195, y: 450 }, 1.5);
  await expect(phone.getText('150%')).toBeVisible();
  expect(await getServerItems()).toMatchObject([{ x: 0, y: 0, revision: 1 }]);
});

test('a pinch with Pen active zooms and draws nothing', async ({ server, openPhone }) => {
  await seedBoard(server);
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  await phone.openProject(PROJECT_NAME);
  await phone.tapButton('Pen');

  await phone.touchscreen.pressFingers([{ x: 145, y: 390 }]);
  await phone.touchscreen.moveFingers([{ x: 145, y: 400 }], 2);
  await phone.touchscreen.pinchFingers({ x: 195, y: 400 }, 2);

  await expect(phone.getText('200%')).toBeVisible();
  await expect(phone.getButton('Undo')).toBeDisabled();
});

test('notes are typed one after another with Next note', async ({ server, openPhone }) => {
  const getServerItems = await seedBoard(server);
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  await phone.openProject(PROJECT_NAME);
  const input = phone.getField('Note text');

  await phone.tapButton('Sticky note');
  await phone.touchscreen.tapPoint({ x: 120, y: 300 });
  await expect(input).toBeFocused();
  await phone.page.keyboard.type('First idea');
  await phone.tapButton('Next note');
  await expect(input).toHaveValue('');
  await phone.page.keyboard.type('Second idea');
  await phone.tapButton('Done');

  await expect
    .poll(async () => (await getServerItems()).map(note => note.content.text).sort())
    .toEqual(['First idea', 'Second idea']);
});

test('Done during composition stores the composed text once', async ({ server, openPhone }) => {
  const getServerItems = await seedBoard(server);
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  await phone.openProject(PROJECT_NAME);
  await phone.tapButton('Text');
  await phone.touchscreen.tapPoint({ x: 60, y: 300 });
  await expect(phone.page.getByRole('textbox', { name: 'Text' })).toBeFocused();

  await phone.devtools.send('Input.imeSetComposition', {
    text: '你好',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await phone.tapButton('Done');

  await expect.poll(getServerItems).toMatchObject([{ type: 'text', content: { text: '你好' } }]);
});

test('a note is moved, resized, deleted and restored by touch', async ({ server, openPhone }) => {
  const getServerItems = await seedBoard(server, [buildNote()]);
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  await phone.openProject(PROJECT_NAME);

  const start = await phone.getCenter(phone.getCanvasText('Note'));
  await phone.touchscreen.dragFinger(start, { x: start.x - 40, y: start.y - 80 });
  const corner = await phone.getCenter(phone.page.getByTestId('resize-handle').nth(2));
  await phone.touchscreen.dragFinger(corner, { x: corner.x + 64, y: corner.y + 32 });
  await phone.tapButton('Delete');
  await expect.poll(getServerItems).toEqual([]);
  await phone.tapButton('Undo');

  await expect
    .poll(async () =>
      (await getServerItems()).map(({ x, y, w, h }) => [x, y, w, h].map(Math.round)),
    )
    .toEqual([[-40, -80, 164, 132]]);
});
