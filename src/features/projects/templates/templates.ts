import { INK_COLORS, NOTE_COLORS } from '@inkhall/core/design/palettes';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import { DEFAULT_NOTE_SIZE } from '@inkhall/core/scene/itemDefaults';
import type { TFunction } from 'i18next';
import {
  buildConnector,
  buildCreateEdit,
  buildEllipse,
  buildLockedFrame,
  buildLockedHeading,
  buildNote,
  type DraftItem,
} from './draftItems';

export const TEMPLATE_NAMES = ['blank', 'retrospective', 'kanban', 'brainstorm'] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

// Lengths are in world units. A column holds two notes side by side.
const NOTE_SIZE = { w: DEFAULT_NOTE_SIZE, h: DEFAULT_NOTE_SIZE };
const GAP = 12;
const CARD_WIDTH = 2 * DEFAULT_NOTE_SIZE + GAP;
const CARD_HEIGHT = 140;
const COLUMN_WIDTH = CARD_WIDTH + 2 * GAP;
const COLUMN_HEIGHT = 840;
const HEADING_HEIGHT = 30;
const FIRST_ROW_Y = HEADING_HEIGHT + 2 * GAP;

const RETROSPECTIVE_COLUMNS = [
  { key: 'wentWell', color: NOTE_COLORS.green },
  { key: 'toImprove', color: NOTE_COLORS.pink },
  { key: 'actions', color: NOTE_COLORS.blue },
] as const;

const KANBAN_COLUMNS = [
  { key: 'toDo', color: NOTE_COLORS.yellow },
  { key: 'inProgress', color: NOTE_COLORS.blue },
  { key: 'done', color: NOTE_COLORS.green },
] as const;

const BRAINSTORM_PROMPTS = [
  { key: 'audience', color: NOTE_COLORS.yellow, x: 24, y: 44, rotation: -0.05 },
  { key: 'purpose', color: NOTE_COLORS.pink, x: 396, y: 44, rotation: 0.05 },
  { key: 'simplest', color: NOTE_COLORS.orange, x: 20, y: 160, rotation: 0.02 },
  { key: 'boldest', color: NOTE_COLORS.purple, x: 400, y: 160, rotation: -0.02 },
  { key: 'obstacles', color: NOTE_COLORS.blue, x: 24, y: 276, rotation: 0.04 },
  { key: 'firstStep', color: NOTE_COLORS.green, x: 396, y: 276, rotation: -0.04 },
] as const;

/** Returns the left edge of the content of column `columnIndex`. */
function getColumnContentX(columnIndex: number): number {
  return columnIndex * (COLUMN_WIDTH + GAP) + GAP;
}

function buildColumn(title: string, heading: string, columnIndex: number): DraftItem[] {
  const x = getColumnContentX(columnIndex);
  return [
    buildLockedFrame(title, columnIndex, { x: x - GAP, y: 0, w: COLUMN_WIDTH, h: COLUMN_HEIGHT }),
    buildLockedHeading(heading, { x, y: GAP, w: CARD_WIDTH, h: HEADING_HEIGHT }),
  ];
}

function buildRetrospective(t: TFunction<'projects'>): DraftItem[] {
  return RETROSPECTIVE_COLUMNS.flatMap(({ key, color }, columnIndex) => {
    const { title, heading, prompts } = t(`templates.retrospective.${key}`, {
      returnObjects: true,
    });
    const notes = prompts.map((prompt, noteIndex) => {
      const x = getColumnContentX(columnIndex) + noteIndex * (DEFAULT_NOTE_SIZE + GAP);
      return buildNote(prompt, color, { ...NOTE_SIZE, x, y: FIRST_ROW_Y });
    });
    return [...buildColumn(title, heading, columnIndex), ...notes];
  });
}

function buildKanban(t: TFunction<'projects'>): DraftItem[] {
  return KANBAN_COLUMNS.flatMap(({ key, color }, columnIndex) => {
    const { title, heading, prompt } = t(`templates.kanban.${key}`, { returnObjects: true });
    const cardBox = {
      x: getColumnContentX(columnIndex),
      y: FIRST_ROW_Y,
      w: CARD_WIDTH,
      h: CARD_HEIGHT,
    };
    return [...buildColumn(title, heading, columnIndex), buildNote(prompt, color, cardBox)];
  });
}

function buildBrainstorm(t: TFunction<'projects'>): DraftItem[] {
  const texts = t('templates.brainstorm', { returnObjects: true });
  const topic = buildEllipse(texts.topic, INK_COLORS.purple, { x: 196, y: 168, w: 128, h: 84 });
  const notes = BRAINSTORM_PROMPTS.map(({ key, color, ...position }) =>
    buildNote(texts.prompts[key], color, { ...NOTE_SIZE, ...position }),
  );
  return [
    buildLockedFrame(texts.ideas, 0, { x: 0, y: 0, w: 520, h: 420 }),
    buildLockedFrame(texts.topPicks, 1, { x: 0, y: 468, w: 520, h: 280 }),
    buildLockedHeading(texts.topPicksHeading, { x: 20, y: 484, w: 480, h: HEADING_HEIGHT }),
    topic,
    ...notes,
    ...notes.map(note => buildConnector(topic, note, INK_COLORS.grey)),
  ];
}

const LAYOUT_BUILDERS: Record<TemplateName, (t: TFunction<'projects'>) => DraftItem[]> = {
  blank: () => [],
  retrospective: buildRetrospective,
  kanban: buildKanban,
  brainstorm: buildBrainstorm,
};

/** Returns the edits that create the template's items, with new ids and in the language of `t`. */
export function buildTemplateEdits(
  templateName: TemplateName,
  t: TFunction<'projects'>,
): ItemEdit[] {
  return LAYOUT_BUILDERS[templateName](t).map(buildCreateEdit);
}
