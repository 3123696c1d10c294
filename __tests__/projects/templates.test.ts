import { getBoxCorners, isPointInBox } from '@inkhall/core/geometry/boxes';
import { isKnownItem } from '@inkhall/core/protocol/boardItems';
import { LANGUAGES } from '../../src/i18n/languages';
import { buildTemplateEdits } from '../../src/features/projects/templates/templates';
import { createTranslator } from './createTranslator';

// At this width a board fits a 390 pt screen at 68%, where note text is still readable.
const MAX_TEMPLATE_WIDTH = 520;

function buildTemplateItems(templateName, language = 'en') {
  return buildTemplateEdits(templateName, createTranslator(language)).map(edit => ({
    ...edit.payload,
    id: edit.itemId,
  }));
}

function getFrames(items) {
  return items.filter(item => item.type === 'frame');
}

test('the blank template has no item', () => {
  expect(buildTemplateItems('blank')).toEqual([]);
});

test.each([
  ['retrospective', 'en', ['Went well', 'To improve', 'Actions']],
  ['retrospective', 'de', ['Lief gut', 'Zu verbessern', 'Maßnahmen']],
  ['kanban', 'en', ['To do', 'In progress', 'Done']],
  ['kanban', 'zh', ['待办', '进行中', '已完成']],
  ['brainstorm', 'en', ['Ideas', 'Top picks']],
])(
  'the %s template in language %s has its frames in presentation order',
  (templateName, language, titles) => {
    const frames = getFrames(buildTemplateItems(templateName, language));

    expect(frames.map(frame => frame.content)).toEqual(
      titles.map((title, presentationIndex) => ({ title, presentationIndex })),
    );
  },
);

describe.each(['retrospective', 'kanban', 'brainstorm'])('the %s template', templateName => {
  test('locks its frames', () => {
    const frames = getFrames(buildTemplateItems(templateName));

    expect(frames.filter(frame => !frame.style.locked)).toEqual([]);
  });

  test.each(LANGUAGES)('has only known item types in language %s', language => {
    expect(buildTemplateItems(templateName, language).filter(item => !isKnownItem(item))).toEqual(
      [],
    );
  });

  test('has every item inside a frame', () => {
    const items = buildTemplateItems(templateName);
    const isInFrame = item =>
      getFrames(items).some(frame =>
        getBoxCorners(item).every(corner => isPointInBox(corner, frame)),
      );

    expect(items.filter(item => !isInFrame(item))).toEqual([]);
  });

  test('is narrow enough to read when fitted to a portrait phone', () => {
    const rightEdges = buildTemplateItems(templateName).map(item => item.x + item.w);

    expect(Math.max(...rightEdges)).toBeLessThanOrEqual(MAX_TEMPLATE_WIDTH);
  });

  test('has new item ids at each use', () => {
    const itemIds = [...buildTemplateItems(templateName), ...buildTemplateItems(templateName)].map(
      item => item.id,
    );

    expect(new Set(itemIds).size).toBe(itemIds.length);
  });
});

test('the brainstorm template connects its topic to every note', () => {
  const items = buildTemplateItems('brainstorm');
  const topic = items.find(item => item.content.kind === 'ellipse');
  const notes = items.filter(item => item.type === 'note');
  const arrows = items.filter(item => item.content.kind === 'arrow');

  expect(arrows.map(arrow => arrow.content)).toMatchObject(
    notes.map(note => ({ startItemId: topic.id, endItemId: note.id })),
  );
});
