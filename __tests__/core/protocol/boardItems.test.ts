import { classifyItem } from '@inkhall/core/protocol/boardItems';
import { buildNote, buildShape, buildStroke, buildUnknownItem } from '../../support/factories';

test('returns a known item with its unknown keys', () => {
  const note = buildNote({ content: { text: 'Idea', voteCount: 3 } });

  expect(classifyItem(note)).toBe(note);
});

test('accepts null for an optional key', () => {
  expect(classifyItem(buildShape({ style: { fillColor: null } })).type).toBe('shape');
});

test.each([
  ['an unknown type', buildUnknownItem()],
  ['an unknown shape kind', buildShape({ content: { kind: 'hexagon' } })],
  ['a note whose text is a number', buildNote({ content: { text: 7 } })],
  [
    'a malformed stroke point',
    buildStroke({ content: { points: [[0, 'x', 1]], color: '#000000', width: 2 } }),
  ],
  ['a strokeWidth past MAX_COORDINATE', buildShape({ style: { strokeWidth: Number.MAX_VALUE } })],
  [
    'a stroke width past MAX_COORDINATE',
    buildStroke({ content: { points: [[0, 0, 1]], color: '#000000', width: Number.MAX_VALUE } }),
  ],
])('classifies %s as unsupported', (_description, item) => {
  expect(classifyItem(item).type).toBe('unsupported');
});
