import {
  HIGHLIGHTER_COLOR,
  HIGHLIGHTER_OPACITY,
  INK_COLORS,
  NOTE_COLORS,
} from '@inkhall/core/design/palettes';
import type { StrokePoint } from '@inkhall/core/protocol/boardItems';
import { range } from 'es-toolkit';
import { buildArrow } from '../../../__tests__/core/scene/buildArrow';
import {
  buildDocument,
  buildFrame,
  buildNote,
  buildShape,
  buildStroke,
  buildText,
  buildUnknownItem,
} from '../../../__tests__/support/factories';
import { test } from '../../../e2e/support/fixtures';
import { TEST_ACCOUNTS } from '../../server/testAccounts';
import { captureScreenshot } from '../captureScreenshot';

const PROJECT_NAME = 'Every item type';

const loopPoints = range(90).map((index): StrokePoint => [
  index * 1.6 + 9 * Math.cos(index / 2.5),
  -14 * Math.sin(index / 2.5),
  0.15 + 0.75 * Math.sin((index * Math.PI) / 90),
]);
const sourceNote = buildNote({
  x: 12,
  y: 12,
  rotation: -0.03,
  style: { fillColor: NOTE_COLORS.green },
  content: { text: 'Shipped the beta a full day early 🎉' },
});
const targetShape = buildShape({
  x: 120,
  y: 180,
  w: 110,
  h: 60,
  style: { strokeColor: INK_COLORS.blue, fillColor: NOTE_COLORS.blue },
  content: { kind: 'ellipse', text: 'Launch' },
});
const uploadingDocument = buildDocument({ y: 385, w: 160, h: 192 });

const ITEMS = [
  buildFrame({ w: 346, h: 126, content: { title: 'Went well' } }),
  sourceNote,
  buildNote({
    x: 123,
    y: 13,
    rotation: 0.02,
    content: { text: '每日演示让大家保持同步。\nمرحبا بالفريق!' },
  }),
  buildNote({
    x: 234,
    y: 12,
    style: { fillColor: NOTE_COLORS.pink },
    content: {
      text: 'A long note shrinks its text until every word of it fits, so that nothing is ever cut off.',
    },
  }),
  targetShape,
  buildArrow(
    { x: 62, y: 116 },
    { x: 175, y: 176 },
    { startItemId: sourceNote.id, endItemId: targetShape.id },
  ),
  buildShape({ y: 185, w: 90, h: 50, content: { kind: 'rectangle', text: 'Build' } }),
  buildArrow({ x: 250, y: 230 }, { x: 335, y: 170 }),
  buildText({
    y: 265,
    w: 200,
    h: 25,
    style: { color: INK_COLORS.purple },
    content: { text: 'Next steps' },
  }),
  buildStroke({
    x: 5,
    y: 279,
    w: 95,
    h: 0,
    z: 1,
    style: { opacity: HIGHLIGHTER_OPACITY },
    content: {
      points: [
        [0, 0, 0.5],
        [1, 0, 0.5],
      ],
      color: HIGHLIGHTER_COLOR,
      width: 18,
    },
  }),
  buildStroke({
    x: 150,
    y: 270,
    w: 190,
    h: 36,
    content: { points: loopPoints, color: INK_COLORS.red, width: 5 },
  }),
  buildStroke({
    x: 10,
    y: 325,
    w: 190,
    h: 36,
    content: { points: loopPoints, color: INK_COLORS.black, width: 2.5 },
  }),
  { ...uploadingDocument, content: { ...uploadingDocument.content, uploadState: 'uploading' } },
  buildUnknownItem({ x: 186, y: 385, w: 160, h: 192 }),
];

test('canvas', async ({ server, openPhone }) => {
  await server.seedProject({ name: PROJECT_NAME, items: ITEMS });
  const phone = await openPhone(TEST_ACCOUNTS.editor);
  await phone.openProject(PROJECT_NAME);
  await captureScreenshot(phone, 'canvas-item-types');

  await phone.touchscreen.pinchFingers({ x: 180, y: 300 }, 3);
  await captureScreenshot(phone, 'canvas-zoomed-in');

  await phone.tapButton(/\d\s?%$/);
  await captureScreenshot(phone, 'canvas-zoom-sheet');
  await phone.tapButton(phone.t('canvas:resetZoom'));
  await phone.getButton(phone.t('canvas:zoomLabel', { percent: 100 })).waitFor();

  for (const y of [200, 250, 300]) {
    await phone.touchscreen.pinchFingers({ x: 290, y }, 1, { x: 60, y });
  }
  await phone.getButton(phone.t('canvas:backToContent')).waitFor();
  await captureScreenshot(phone, 'canvas-back-to-content');
});
