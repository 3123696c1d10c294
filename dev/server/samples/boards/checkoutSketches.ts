import { INK_COLORS } from '@inkhall/core/design/palettes';
import type { Point } from '@inkhall/core/geometry/types';
import { buildRectangle } from '../../../../src/features/projects/templates/draftItems';
import { DOODLES } from '../ink/doodles';
import { PENS } from '../ink/pens';
import { tracePath } from '../ink/tracePath';
import { traceText } from '../ink/traceText';
import { buildSampleNote, type SampleItem, type SampleProject } from '../sampleProject';

const PHONE_PATH =
  'M16 1Q70-2 118 1Q132 2 132 16Q135 135 132 250Q132 264 118 264Q66 267 14 264Q0 264 0 250Q-2 130 1 16Q1 0 22 0';
const RED_MARKER = { ...PENS.red, width: 4 };

function buildPhone(heading: string, buttonLabel: string, { x, y }: Point): SampleItem[] {
  return [
    ...tracePath(PHONE_PATH, { ...PENS.black, width: 4 }, { x, y }),
    ...traceText(heading, PENS.black, { x: x + 18, y: y + 38 }),
    buildRectangle(buttonLabel, INK_COLORS.blue, { x: x + 16, y: y + 208, w: 100, h: 36 }),
  ];
}

function buildBasketScreen(origin: Point): SampleItem[] {
  return [
    ...buildPhone('basket', 'Check out', origin),
    ...tracePath('M18 55L114 54L115 142L17 143L18 52', { ...PENS.black, width: 3 }, origin),
    ...tracePath('M20 57L112 140M112 57L20 140', PENS.grey, origin),
    ...tracePath('M18 164Q60 162 104 164M18 184Q44 182 72 184', { ...PENS.grey, width: 4 }, origin),
  ];
}

function buildPaymentScreen({ x, y }: Point): SampleItem[] {
  const fields = ['name', 'address', 'card'].flatMap((label, rowIndex) => {
    const origin = { x: x + 18, y: y + 78 + rowIndex * 44 };
    return [
      ...traceText(label, PENS.grey, { ...origin, scale: 0.85 }),
      ...tracePath('M0 11Q48 9 96 11', { ...PENS.grey, width: 3 }, origin),
    ];
  });
  return [...buildPhone('payment', 'Pay now', { x, y }), ...fields];
}

function buildConfirmationScreen(origin: Point): SampleItem[] {
  const greenMarker = { ...PENS.green, width: 4 };
  return [
    ...buildPhone('all done!', 'Track order', origin),
    ...tracePath('M72 64C20 58 14 140 66 142C116 142 118 66 62 66', greenMarker, origin),
    ...tracePath(DOODLES.check, greenMarker, { x: origin.x + 46, y: origin.y + 84, scale: 1.7 }),
    ...tracePath('M24 166Q66 164 108 166M40 185Q66 183 92 185', { ...PENS.grey, width: 4 }, origin),
  ];
}

function buildComments(): SampleItem[] {
  return [
    ...tracePath('M143 132L178 131M166 119L179 131L166 144', RED_MARKER),
    ...tracePath(
      'M280 196C220 186 180 204 182 230C186 268 330 266 332 224C333 198 284 188 246 197',
      RED_MARKER,
    ),
    ...tracePath('M256 276L257 312M244 300L257 314L269 299', RED_MARKER),
    buildSampleNote('priya', 'yellow', 'Can we fill in the address?', {
      x: 362,
      y: 10,
      rotation: 0.05,
    }),
    buildSampleNote('jonas', 'pink', 'Show the total on the button', {
      x: 368,
      y: 160,
      rotation: -0.05,
    }),
    buildSampleNote('leo', 'green', 'Ask to sign up only after paying', { x: 362, y: 350 }),
    buildSampleNote('amara', 'blue', 'Send the receipt by email too', {
      x: 366,
      y: 474,
      rotation: 0.04,
    }),
    ...traceText('three steps', PENS.black, { x: 4, y: 414, scale: 1.3, rotation: -0.08 }),
    ...tracePath('M22 443L132 434', PENS.yellowHighlighter),
    ...traceText('not seven!', PENS.black, { x: 16, y: 450, scale: 1.3, rotation: -0.08 }),
    ...tracePath('M76 468C84 512 128 520 170 504M158 498L171 504L162 516', PENS.black),
  ];
}

export function buildCheckoutSketches(): SampleProject {
  return {
    name: 'Checkout sketches',
    owner: 'maya',
    minutesSinceLastEdit: 24 * 60,
    items: [
      ...buildBasketScreen({ x: 0, y: 0 }),
      ...buildPaymentScreen({ x: 190, y: 0 }),
      ...buildConfirmationScreen({ x: 190, y: 326 }),
      ...buildComments(),
    ],
  };
}
