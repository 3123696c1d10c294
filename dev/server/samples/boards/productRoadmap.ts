import { NOTE_COLORS } from '@inkhall/core/design/palettes';
import {
  buildLockedFrame,
  buildLockedHeading,
  buildRectangle,
} from '../../../../src/features/projects/templates/draftItems';
import { DOODLES } from '../ink/doodles';
import { PENS } from '../ink/pens';
import { tracePath } from '../ink/tracePath';
import { traceText } from '../ink/traceText';
import { buildSampleNote, type SampleItem, type SampleProject } from '../sampleProject';

const SEASONS = ['Spring', 'Summer', 'Autumn', 'Winter'];

const MILESTONES = [
  { label: 'Offline mode', color: NOTE_COLORS.blue, x: 16, w: 176 },
  { label: 'Faster checkout', color: NOTE_COLORS.purple, x: 108, w: 210 },
  { label: 'Dark theme', color: NOTE_COLORS.green, x: 52, w: 140 },
  { label: 'Team accounts', color: NOTE_COLORS.orange, x: 218, w: 182 },
  { label: 'Tablet app', color: NOTE_COLORS.pink, x: 310, w: 154 },
];

function buildTimeline(): SampleItem[] {
  const dividerPen = { ...PENS.grey, width: 1, opacity: 0.35 };
  return [
    buildLockedFrame('This year', 0, { x: 0, y: 0, w: 480, h: 310 }),
    ...tracePath('M120 10V300M240 10V300M360 10V300', dividerPen),
    ...SEASONS.map((season, index) =>
      buildLockedHeading(season, { x: 16 + index * 120, y: 14, w: 96, h: 26 }),
    ),
    ...MILESTONES.map(({ label, color, x, w }, rowIndex) =>
      buildRectangle(label, color, { x, y: 52 + rowIndex * 50, w, h: 38 }),
    ),
    ...tracePath(
      DOODLES.star,
      { ...PENS.orange, width: 4 },
      { x: 392, y: 58, scale: 2.4, rotation: 0.08 },
    ),
    ...traceText('big launch', PENS.orange, { x: 372, y: 150, rotation: -0.08 }),
    ...tracePath(DOODLES.check, { ...PENS.green, width: 3 }, { x: 202, y: 58 }),
  ];
}

function buildOpenQuestions(): SampleItem[] {
  return [
    buildLockedFrame('Risks', 1, { x: 0, y: 354, w: 232, h: 124 }),
    buildSampleNote('jonas', 'pink', 'Payment audit may run late', { x: 12, y: 366 }),
    buildSampleNote('maya', 'orange', 'Half of us are away in August', { x: 121, y: 366 }),
    buildLockedFrame('Later', 2, { x: 248, y: 354, w: 232, h: 124 }),
    buildSampleNote('priya', 'yellow', 'Gift cards and wish lists', { x: 260, y: 366 }),
    buildSampleNote('leo', 'blue', 'Order from your watch', { x: 369, y: 366 }),
    ...tracePath('M96 520Q64 518 60 486M53 496L60 485L69 494', PENS.red),
    ...traceText('book it now!', PENS.red, { x: 106, y: 528, scale: 1.25, rotation: -0.05 }),
  ];
}

export function buildProductRoadmap(): SampleProject {
  return {
    name: 'Product roadmap',
    owner: 'jonas',
    minutesSinceLastEdit: 7 * 24 * 60,
    items: [...buildTimeline(), ...buildOpenQuestions()],
  };
}
