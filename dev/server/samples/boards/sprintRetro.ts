import { INK_COLORS } from '@inkhall/core/design/palettes';
import {
  buildConnector,
  buildLockedFrame,
} from '../../../../src/features/projects/templates/draftItems';
import { DOODLES } from '../ink/doodles';
import { PENS } from '../ink/pens';
import { tracePath } from '../ink/tracePath';
import { traceText } from '../ink/traceText';
import { buildSampleNote, type SampleItem, type SampleProject } from '../sampleProject';

function buildWentWell(): SampleItem[] {
  return [
    buildLockedFrame('Went well', 0, { x: 0, y: 0, w: 230, h: 230 }),
    buildSampleNote('priya', 'green', 'Shipped the beta a full day early', { x: 11, y: 11 }),
    buildSampleNote('jonas', 'yellow', 'Daily demos kept us all in step', { x: 120, y: 12 }),
    buildSampleNote('leo', 'yellow', 'Zero bugs in launch week', { x: 11, y: 119 }),
    buildSampleNote('maya', 'green', 'Pairing up made our reviews fast', { x: 119, y: 119 }),
    ...tracePath(DOODLES.star, PENS.orange, { x: 79, y: 77 }),
    ...tracePath(DOODLES.heart, PENS.pink, { x: 81, y: 188, scale: 0.9, rotation: 0.1 }),
  ];
}

function buildReportAnnotation(): SampleItem[] {
  return [
    ...tracePath('M252 206L344 197', PENS.yellowHighlighter),
    ...traceText('best yet!', PENS.black, { x: 248, y: 213, scale: 1.22, rotation: -0.1 }),
    ...tracePath('M312 180Q329 175 327 151M319 158L327 150L335 158', PENS.black),
  ];
}

function buildExperiment(): SampleItem[] {
  return [
    buildSampleNote('maya', 'yellow', 'Try one day a week with no meetings', {
      x: 378,
      y: 12,
      rotation: 0.1,
    }),
    ...traceText('love', PENS.pink, { x: 398, y: 152, scale: 1.2, rotation: -0.1 }),
    ...traceText('this!', PENS.pink, { x: 398, y: 179, scale: 1.2, rotation: -0.1 }),
    ...tracePath(DOODLES.heart, PENS.pink, { x: 414, y: 190, rotation: -0.1 }),
  ];
}

function buildProblemsAndActions(): SampleItem[] {
  const flakyTests = buildSampleNote('jonas', 'pink', 'Flaky tests block our merges', {
    x: 12,
    y: 284,
    rotation: -0.02,
  });
  const lateSpecs = buildSampleNote('amara', 'orange', 'Specs land too late in the sprint', {
    x: 12,
    y: 410,
  });
  const fixTests = buildSampleNote('leo', 'blue', 'Fix the ten flakiest tests first', {
    x: 261,
    y: 304,
  });
  const readSpecs = buildSampleNote('maya', 'purple', 'Read specs together on Monday', {
    x: 261,
    y: 412,
  });
  return [
    buildLockedFrame('To improve', 1, { x: 0, y: 273, w: 124, h: 250 }),
    buildLockedFrame('Actions', 2, { x: 250, y: 293, w: 230, h: 230 }),
    flakyTests,
    lateSpecs,
    fixTests,
    readSpecs,
    buildSampleNote('priya', 'purple', 'Add a merge queue', { x: 369, y: 304 }),
    buildSampleNote('jonas', 'blue', 'Demo every Friday', { x: 370, y: 412 }),
    buildConnector(flakyTests, fixTests, INK_COLORS.black),
    buildConnector(lateSpecs, readSpecs, INK_COLORS.black),
    ...tracePath('M21 312Q55 309 90 310', PENS.red),
    ...traceText('yes!', PENS.green, { x: 160, y: 317, scale: 1.35, rotation: -0.18 }),
    ...tracePath(DOODLES.check, { ...PENS.green, width: 3 }, { x: 328, y: 372 }),
  ];
}

function buildKudos(): SampleItem[] {
  return [
    buildLockedFrame('Kudos', 3, { x: 0, y: 560, w: 480, h: 166 }),
    ...tracePath('M166 592L300 584', PENS.yellowHighlighter),
    ...traceText(
      'thank you!',
      { ...PENS.black, width: 3 },
      { x: 160, y: 598, scale: 1.5, rotation: -0.06 },
    ),
    ...tracePath(DOODLES.heart, PENS.pink, { x: 324, y: 570, scale: 1.2, rotation: 0.15 }),
    buildSampleNote('leo', 'pink', 'Amara, for the calmest release ever', { x: 16, y: 615 }),
    buildSampleNote('maya', 'yellow', 'Leo, for the new setup guide', { x: 132, y: 614 }),
    buildSampleNote('priya', 'green', 'Jonas, for every quick review', { x: 248, y: 614 }),
    buildSampleNote('jonas', 'orange', 'Maya, for running this retro', { x: 364, y: 614 }),
    ...tracePath(DOODLES.star, PENS.orange, { x: 199, y: 681 }),
    ...tracePath(DOODLES.smile, PENS.black, { x: 317, y: 683, scale: 0.9 }),
  ];
}

export function buildSprintRetro(): SampleProject {
  return {
    name: 'Sprint 24 retro',
    owner: 'maya',
    minutesSinceLastEdit: 2,
    reportBox: { x: 244, y: 0, w: 120, h: 144 },
    items: [
      ...buildWentWell(),
      ...buildReportAnnotation(),
      ...buildExperiment(),
      ...buildProblemsAndActions(),
      ...buildKudos(),
    ],
  };
}
