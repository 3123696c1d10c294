import type { NOTE_COLORS } from '@inkhall/core/design/palettes';
import { buildLockedFrame } from '../../../../src/features/projects/templates/draftItems';
import { DOODLES } from '../ink/doodles';
import { PENS } from '../ink/pens';
import { tracePath } from '../ink/tracePath';
import { traceText } from '../ink/traceText';
import {
  buildSampleNote,
  type Colleague,
  type SampleItem,
  type SampleProject,
} from '../sampleProject';

interface Column {
  title: string;
  colorName: keyof typeof NOTE_COLORS;
  cards: [author: Colleague, text: string][];
}

const COLUMNS: Column[] = [
  {
    title: 'To do',
    colorName: 'yellow',
    cards: [
      ['leo', 'Record the demo video'],
      ['amara', 'Brief the support team'],
      ['jonas', 'Load test with 500 people'],
      ['maya', 'Write the release notes'],
    ],
  },
  { title: 'In progress', colorName: 'blue', cards: [['priya', 'Translate the store listing']] },
  {
    title: 'Done',
    colorName: 'green',
    cards: [
      ['jonas', 'Security review signed off'],
      ['leo', 'New app icon and screenshots'],
      ['priya', 'Pricing page approved'],
    ],
  },
];

const SKETCHED_BOX_PATH = 'M2 1Q40-1 78 2Q80 20 78 40Q38 42 0 40Q0 18 3-2';
const SKETCHED_ARROW_PATH = 'M0 0Q20-2 40 0M32-7L41 0L32 7';

function buildColumn({ title, colorName, cards }: Column, columnIndex: number): SampleItem[] {
  const x = columnIndex * 164;
  return [
    buildLockedFrame(title, columnIndex, { x, y: 0, w: 152, h: 364 }),
    ...cards.map(([author, text], rowIndex) =>
      buildSampleNote(author, colorName, text, {
        x: x + 10,
        y: 10 + rowIndex * 88,
        w: 132,
        h: 79,
        rotation: 0,
      }),
    ),
  ];
}

function buildMovingCard(): SampleItem[] {
  return [
    buildSampleNote('maya', 'blue', 'Invite the first 50 customers', {
      x: 177,
      y: 104,
      w: 132,
      h: 79,
      rotation: -0.09,
    }),
    ...traceText('almost', PENS.blue, { x: 190, y: 238, scale: 1.2, rotation: -0.08 }),
    ...traceText('there!', PENS.blue, { x: 200, y: 266, scale: 1.2, rotation: -0.08 }),
    ...tracePath('M240 280C252 322 310 326 366 312M354 306L367 312L358 323', PENS.blue),
    ...tracePath(DOODLES.check, { ...PENS.green, width: 3 }, { x: 440, y: 60, scale: 0.9 }),
  ];
}

function buildPipeline(): SampleItem[] {
  return [
    buildLockedFrame('Release pipeline', 3, { x: 0, y: 408, w: 480, h: 140 }),
    ...tracePath(SKETCHED_BOX_PATH, PENS.black, { x: 48, y: 436 }),
    ...traceText('build', PENS.black, { x: 62, y: 465, scale: 1.15 }),
    ...tracePath(SKETCHED_ARROW_PATH, PENS.black, { x: 138, y: 457 }),
    ...traceText('test', PENS.black, { x: 218, y: 464, scale: 1.2 }),
    ...tracePath(
      'M258 433C225 425 192 438 193 458C194 490 286 492 287 457C288 436 255 427 230 435',
      { ...PENS.red, width: 4 },
    ),
    ...tracePath(SKETCHED_ARROW_PATH, PENS.black, { x: 301, y: 457 }),
    ...tracePath(SKETCHED_BOX_PATH, PENS.black, { x: 354, y: 436 }),
    ...tracePath('M369 458L417 455', PENS.greenHighlighter),
    ...traceText('ship!', PENS.black, { x: 369, y: 463, scale: 1.1 }),
    ...tracePath('M258 522Q236 519 233 493M226 502L233 492L242 500', PENS.red),
    ...traceText('fix this first', PENS.red, { x: 266, y: 531, scale: 1.25, rotation: -0.05 }),
  ];
}

function buildLaunchPack(): SampleItem[] {
  return [
    buildSampleNote('priya', 'yellow', 'Read before Thursday’s review', {
      x: 132,
      y: 592,
      rotation: -0.05,
    }),
    ...tracePath('M288 656Q262 662 246 642M248 655L245 641L259 643', PENS.black),
    ...tracePath('M304 656L428 648', PENS.yellowHighlighter),
    ...traceText('launch pack', PENS.black, { x: 298, y: 662, scale: 1.3, rotation: -0.06 }),
    ...tracePath(DOODLES.star, PENS.orange, { x: 446, y: 616, rotation: 0.1 }),
  ];
}

export function buildLaunchPlan(): SampleProject {
  return {
    name: 'Launch plan',
    owner: 'priya',
    minutesSinceLastEdit: 65,
    reportBox: { x: 0, y: 572, w: 120, h: 144 },
    items: [
      ...COLUMNS.flatMap(buildColumn),
      ...buildMovingCard(),
      ...buildPipeline(),
      ...buildLaunchPack(),
    ],
  };
}
