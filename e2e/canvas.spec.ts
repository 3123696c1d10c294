import { INK_COLORS } from '@inkhall/core/design/palettes';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import { expect } from '@playwright/test';
import { buildNote } from '../__tests__/support/factories';
import { TEST_ACCOUNTS } from '../dev/server/testAccounts';
import { test as baseTest } from './support/fixtures';
import type { Phone } from './support/Phone';

const PROJECT_NAME = 'Sprint map';
const NOTE_TEXT = 'Goal';
const ITEMS: CanvasItem[] = [
  buildNote({ x: 9_000_000, y: 9_000_000, content: { text: NOTE_TEXT } }),
];
const SCREEN_CENTER = { x: 195, y: 400 };
const EMPTY_POINT = { x: 195, y: 620 };

const test = baseTest.extend<{ phone: Phone }>({
  async phone({ server, openPhone }, provideFixture) {
    await server.seedProject({ name: PROJECT_NAME, items: ITEMS });
    const phone = await openPhone(TEST_ACCOUNTS.owner);
    await phone.openProject(PROJECT_NAME);
    await phone.page.getByTestId('canvas-tiles-complete').waitFor();
    await provideFixture(phone);
  },
});

test('a pinch zooms by exactly the spread of the fingers, and the zoom pill returns to 100%', async ({
  phone,
}) => {
  await phone.touchscreen.pinchFingers(SCREEN_CENTER, 2.5);

  await phone.tapButton('Zoom 250%');
  await phone.tapButton('Zoom to 100%');

  await expect(phone.getButton('Zoom 100%')).toBeVisible();
});

test('two fingers pan by exactly their movement', async ({ phone }) => {
  const getNoteCenter = () => phone.getCenter(phone.getCanvasText(NOTE_TEXT));
  const { x, y } = await getNoteCenter();

  await phone.touchscreen.pinchFingers(EMPTY_POINT, 1, {
    x: EMPTY_POINT.x + 60,
    y: EMPTY_POINT.y - 150,
  });

  await expect
    .poll(getNoteCenter)
    .toEqual({ x: expect.closeTo(x + 60, 0), y: expect.closeTo(y - 150, 0) });
});

test('"Back to content" returns from empty canvas', async ({ phone }) => {
  await phone.touchscreen.pinchFingers(EMPTY_POINT, 1, { x: EMPTY_POINT.x, y: 100 });

  await phone.tapButton('Back to content');

  await expect(phone.getCanvasText(NOTE_TEXT)).toBeInViewport();
  await expect(phone.getButton('Back to content')).toBeHidden();
});

test('a project opens again where the user left it', async ({ phone }) => {
  await phone.touchscreen.pinchFingers(SCREEN_CENTER, 0.5);
  await phone.tapButton('Back');

  await phone.openProject(PROJECT_NAME);

  await expect(phone.getButton('Zoom 50%')).toBeVisible();
});

test('a touch after a cancelled touch still reaches the tool', async ({ phone }) => {
  await phone.touchscreen.pressFingers([EMPTY_POINT]);
  await phone.devtools.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });

  await phone.touchscreen.tapPoint(await phone.getCenter(phone.getCanvasText(NOTE_TEXT)));

  await expect(phone.getButton('Delete')).toBeVisible();
});

test('stylus pressure makes the stroke a filled outline', async ({ phone }) => {
  const sendStylusEvent = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', force: number) =>
    phone.devtools.send('Input.dispatchMouseEvent', {
      type,
      x: 40 + force * 300,
      y: 200,
      force,
      pointerType: 'pen',
      button: 'left',
      clickCount: 1,
    });
  await phone.tapButton('Pen');

  await sendStylusEvent('mousePressed', 0.1);
  for (const force of [0.2, 0.4, 0.6, 0.8]) {
    await sendStylusEvent('mouseMoved', force);
  }
  await sendStylusEvent('mouseReleased', 0.8);

  await expect(
    phone.page.getByTestId('canvas-tile').locator(`path[fill="${INK_COLORS.black}"]`).first(),
  ).toBeVisible();
});
