import { INK_COLORS, NOTE_COLORS } from '@inkhall/core/design/palettes';
import {
  buildEllipse,
  buildLockedFrame,
  buildRectangle,
} from '../../../../src/features/projects/templates/draftItems';
import { DOODLES } from '../ink/doodles';
import { PENS } from '../ink/pens';
import { tracePath } from '../ink/tracePath';
import { traceText } from '../ink/traceText';
import { buildSampleNote, type SampleItem, type SampleProject } from '../sampleProject';

const STAGES = [
  { label: 'Discover', color: NOTE_COLORS.purple },
  { label: 'Sign up', color: NOTE_COLORS.blue },
  { label: 'First order', color: NOTE_COLORS.green },
  { label: 'Come back', color: NOTE_COLORS.yellow },
];

const MOOD_PATH =
  'M18 176C36 146 52 126 74 126C124 126 140 208 190 208C244 208 258 136 316 130C370 126 420 128 462 104';
const MOOD_MARKERS = [
  { x: 74, y: 126 },
  { x: 190, y: 208 },
  { x: 316, y: 130 },
];

function buildMoodCurve(): SampleItem[] {
  return [
    ...STAGES.map(({ label, color }, index) =>
      buildRectangle(label, color, { x: index * 122, y: 0, w: 114, h: 38 }),
    ),
    buildLockedFrame('How it feels', 0, { x: 0, y: 74, w: 480, h: 160 }),
    ...tracePath(MOOD_PATH, { ...PENS.pink, width: 5 }),
    ...MOOD_MARKERS.map(({ x, y }) =>
      buildEllipse('', INK_COLORS.pink, { x: x - 9, y: y - 9, w: 18, h: 18 }),
    ),
    ...tracePath(DOODLES.smile, PENS.black, { x: 62, y: 86 }),
    ...tracePath(DOODLES.frown, PENS.black, { x: 178, y: 164 }),
    ...tracePath(DOODLES.heart, PENS.red, { x: 304, y: 90 }),
    ...traceText('we lose them here', PENS.red, { x: 276, y: 216, rotation: -0.05 }),
    ...tracePath('M266 213Q244 221 218 215M227 209L217 215L226 223', PENS.red),
  ];
}

function buildQuotes(): SampleItem[] {
  return [
    buildSampleNote('amara', 'yellow', '“A friend sent me the link”', { x: 7, y: 250 }),
    buildSampleNote('leo', 'pink', '“Why so many questions?”', { x: 129, y: 251 }),
    buildSampleNote('amara', 'orange', '“It came a whole day early!”', { x: 251, y: 250 }),
    buildSampleNote('priya', 'yellow', '“I order again in two taps”', { x: 373, y: 251 }),
  ];
}

function buildOpportunities(): SampleItem[] {
  return [
    buildLockedFrame('Opportunities', 1, { x: 0, y: 400, w: 480, h: 132 }),
    buildSampleNote('maya', 'green', 'Cut sign-up down to two fields', { x: 16, y: 416 }),
    buildSampleNote('jonas', 'blue', 'Let people order as a guest', { x: 130, y: 417 }),
    ...tracePath(DOODLES.star, PENS.orange, { x: 84, y: 484 }),
    ...tracePath('M296 474Q266 482 244 466M248 479L243 465L257 465', PENS.black),
    ...tracePath('M312 470L432 461', PENS.yellowHighlighter),
    ...traceText('quick wins!', PENS.black, { x: 306, y: 477, scale: 1.35, rotation: -0.07 }),
  ];
}

export function buildCustomerJourney(): SampleProject {
  return {
    name: 'Customer journey',
    owner: 'amara',
    minutesSinceLastEdit: 4 * 24 * 60,
    items: [...buildMoodCurve(), ...buildQuotes(), ...buildOpportunities()],
  };
}
