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
  type DraftBox,
  type DraftItem,
} from './draftItems';

export const TEMPLATE_NAMES = ['blank', 'retrospective', 'kanban', 'brainstorm'] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

// Lengths are in world units. Each layout is taller than wide, so that its notes are
// readable when the project opens fitted to a portrait phone.
const NOTE_SIZE = { w: DEFAULT_NOTE_SIZE, h: DEFAULT_NOTE_SIZE };
const GAP = 12;
const HEADING_HEIGHT = 30;
const FIRST_ROW_OFFSET = HEADING_HEIGHT + 2 * GAP;
const KANBAN_COLUMN_SIZE = { w: 164, h: 726 };

const RETROSPECTIVE_SECTIONS = [
  { key: 'wentWell', color: NOTE_COLORS.green, box: { x: 0, y: 0, w: 236, h: 502 } },
  { key: 'toImprove', color: NOTE_COLORS.pink, box: { x: 248, y: 0, w: 236, h: 502 } },
  { key: 'actions', color: NOTE_COLORS.blue, box: { x: 0, y: 538, w: 484, h: 278 } },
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

function buildSection(
  { title, heading }: { title: string; heading: string },
  presentationIndex: number,
  box: DraftBox,
): DraftItem[] {
  const headingBox = { x: box.x + GAP, y: box.y + GAP, w: box.w - 2 * GAP, h: HEADING_HEIGHT };
  return [buildLockedFrame(title, presentationIndex, box), buildLockedHeading(heading, headingBox)];
}

function buildRetrospective(t: TFunction<'projects'>): DraftItem[] {
  return RETROSPECTIVE_SECTIONS.flatMap(({ key, color, box }, sectionIndex) => {
    const texts = t(`templates.retrospective.${key}`, { returnObjects: true });
    const notes = texts.prompts.map((prompt, noteIndex) => {
      const x = box.x + GAP + noteIndex * (DEFAULT_NOTE_SIZE + GAP);
      return buildNote(prompt, color, { ...NOTE_SIZE, x, y: box.y + FIRST_ROW_OFFSET });
    });
    return [...buildSection(texts, sectionIndex, box), ...notes];
  });
}

function buildKanban(t: TFunction<'projects'>): DraftItem[] {
  return KANBAN_COLUMNS.flatMap(({ key, color }, columnIndex) => {
    const texts = t(`templates.kanban.${key}`, { returnObjects: true });
    const box = { ...KANBAN_COLUMN_SIZE, x: columnIndex * (KANBAN_COLUMN_SIZE.w + GAP), y: 0 };
    const cardBox = {
      x: box.x + GAP,
      y: FIRST_ROW_OFFSET,
      w: box.w - 2 * GAP,
      h: DEFAULT_NOTE_SIZE,
    };
    return [...buildSection(texts, columnIndex, box), buildNote(texts.prompt, color, cardBox)];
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
