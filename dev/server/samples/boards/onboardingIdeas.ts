import { INK_COLORS } from '@inkhall/core/design/palettes';
import type { Point } from '@inkhall/core/geometry/types';
import {
  buildConnector,
  buildEllipse,
  buildLockedFrame,
} from '../../../../src/features/projects/templates/draftItems';
import { DOODLES } from '../ink/doodles';
import { PENS } from '../ink/pens';
import { tracePath } from '../ink/tracePath';
import { traceText } from '../ink/traceText';
import { buildSampleNote, type SampleItem, type SampleProject } from '../sampleProject';

const VOTE_COLORS = [INK_COLORS.red, INK_COLORS.blue, INK_COLORS.green, INK_COLORS.purple];

function buildMindMap(): SampleItem[] {
  const topic = buildEllipse('A great first day', INK_COLORS.purple, {
    x: 172,
    y: 128,
    w: 136,
    h: 92,
  });
  const ideas = [
    buildSampleNote('leo', 'yellow', 'Start with a board, not a tour', {
      x: 8,
      y: 0,
      rotation: -0.07,
    }),
    buildSampleNote('priya', 'orange', 'Invite a teammate in one tap', { x: 0, y: 124 }),
    buildSampleNote('jonas', 'blue', 'Sign in with the work account', {
      x: 10,
      y: 248,
      rotation: 0.05,
    }),
    buildSampleNote('amara', 'pink', 'A welcome note from the team', {
      x: 372,
      y: 0,
      rotation: 0.06,
    }),
    buildSampleNote('maya', 'purple', 'Three tips, shown when needed', { x: 380, y: 124 }),
    buildSampleNote('leo', 'green', 'Celebrate the first sticky note', {
      x: 370,
      y: 248,
      rotation: -0.05,
    }),
  ];
  return [
    topic,
    ...ideas,
    ...ideas.map(idea => buildConnector(topic, idea, INK_COLORS.grey)),
    ...tracePath(DOODLES.bulb, { ...PENS.orange, width: 3 }, { x: 210, y: 50, scale: 2.5 }),
    ...traceText('under five', PENS.purple, { x: 184, y: 276, scale: 1.15, rotation: -0.05 }),
    ...traceText('minutes?', PENS.purple, { x: 192, y: 303, scale: 1.15, rotation: -0.05 }),
  ];
}

function buildVotes(voteCount: number, { x, y }: Point): SampleItem[] {
  return VOTE_COLORS.slice(0, voteCount).map((color, index) =>
    buildEllipse('', color, { x: x - index * 12, y: y - (index % 2) * 4, w: 10, h: 10 }),
  );
}

function buildTopPicks(): SampleItem[] {
  return [
    buildLockedFrame('Top picks', 0, { x: 0, y: 410, w: 480, h: 196 }),
    buildSampleNote('leo', 'yellow', 'Open on a sample board', { x: 16, y: 426 }),
    buildSampleNote('priya', 'orange', 'Share from the first screen', { x: 130, y: 427 }),
    buildSampleNote('maya', 'purple', 'One hint on an empty canvas', { x: 244, y: 425 }),
    ...buildVotes(4, { x: 98, y: 508 }),
    ...buildVotes(3, { x: 212, y: 508 }),
    ...buildVotes(2, { x: 326, y: 508 }),
    ...traceText('vote with', PENS.black, { x: 364, y: 470, scale: 1.1, rotation: -0.08 }),
    ...traceText('a dot', PENS.black, { x: 386, y: 496, scale: 1.1, rotation: -0.08 }),
    ...tracePath('M104 574Q68 574 64 537M56 547L64 536L74 545', PENS.green),
    ...tracePath('M122 576L260 569', PENS.greenHighlighter),
    ...traceText('clear winner!', PENS.black, { x: 116, y: 582, scale: 1.25, rotation: -0.05 }),
    ...tracePath(DOODLES.star, PENS.orange, { x: 284, y: 552, rotation: 0.1 }),
  ];
}

export function buildOnboardingIdeas(): SampleProject {
  return {
    name: 'Onboarding ideas',
    owner: 'leo',
    minutesSinceLastEdit: 3 * 60,
    items: [...buildMindMap(), ...buildTopPicks()],
  };
}
