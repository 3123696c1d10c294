import { expect } from '@playwright/test';
import sharp from 'sharp';
import { buildFrame, buildNote } from '../__tests__/support/factories';
import { TEST_ACCOUNTS } from '../dev/server/testAccounts';
import { test } from './support/fixtures';
import { chooseMenuAction, exportFile } from './support/workspaceSteps';

const DESKTOP_OPTIONS = { hasTouch: true, isMobile: false, viewport: { width: 1280, height: 900 } };

test.beforeEach(async ({ server }) => {
  const items = [
    buildFrame({ w: 800, h: 200, content: { title: 'Ideas' } }),
    buildNote({ x: 20, y: 20 }),
    buildNote({ x: 0, y: 9_000, content: { text: 'Café' } }),
  ];
  await server.seedProject({ name: 'Retro', items });
});

test('Find moves the camera to a distant note', async ({ openPhone }) => {
  const phone = await openPhone(TEST_ACCOUNTS.viewer);
  await phone.openProject('Retro');

  await chooseMenuAction(phone, 'Find and outline');
  await phone.getField('Search this project').fill('CAFE');
  await phone.tapButton('Note, Café, Maya Chen');

  await expect(phone.getCanvasText('Café')).toBeInViewport();
});

test('a note is edited from the outline', async ({ openPhone }) => {
  const phone = await openPhone(TEST_ACCOUNTS.editor);
  await phone.openProject('Retro');

  await chooseMenuAction(phone, 'Find and outline');
  await phone.tapButton('Edit Café');
  await expect(phone.getField('Note text')).toBeFocused();
  await phone.getField('Note text').fill('Tea');
  await phone.tapButton('Done');

  await expect(phone.getCanvasText('Tea')).toBeInViewport();
});

test('one frame is exported as a PNG in its own proportions', async ({ openPhone }) => {
  const phone = await openPhone(TEST_ACCOUNTS.editor);
  await phone.openProject('Retro');

  const { fileName, content } = await exportFile(phone, 'Image of one frame', 'Ideas');

  const { width, height } = await sharp(content).metadata();
  expect(fileName).toBe('Retro - Ideas.png');
  expect(width).toBeGreaterThan(2 * height);
});

test('Ctrl+wheel zooms the preview on a desktop', async ({ openPhone }) => {
  const phone = await openPhone(TEST_ACCOUNTS.owner, DESKTOP_OPTIONS);
  await phone.openProject('Retro');
  const getZoomPercentage = async () => parseInt(await phone.getText(/^\d+%$/).innerText(), 10);
  await expect.poll(getZoomPercentage).toBeLessThan(10);

  await phone.page.mouse.move(640, 450);
  await phone.page.keyboard.down('Control');
  await phone.page.mouse.wheel(0, -300);

  await expect.poll(getZoomPercentage).toBeGreaterThan(15);
});
