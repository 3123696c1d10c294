import { findExceededOpLimit } from '@inkhall/core/protocol/opLimits';

const buildUpdate = payload => ({ kind: 'update', itemId: 'item-1', payload });
const buildPoints = pointCount => Array(pointCount).fill([0, 0, 0.5]);
const buildNestedObject = depth => (depth === 1 ? {} : { child: buildNestedObject(depth - 1) });

describe.each([
  ['MAX_COORDINATE', { x: -10_000_000 }, { x: -10_000_001 }],
  [
    'MAX_ITEM_TEXT_LENGTH',
    { content: { text: '😀'.repeat(10_000) } },
    { content: { text: 'a'.repeat(10_001) } },
  ],
  [
    'MAX_STROKE_POINTS',
    { content: { points: buildPoints(2_000) } },
    { content: { points: buildPoints(2_001) } },
  ],
  ['MAX_JSON_DEPTH', { style: buildNestedObject(16) }, { style: buildNestedObject(17) }],
  [
    'MAX_OP_BYTES',
    { style: { data: 'a'.repeat(260_000) } },
    { style: { data: '字'.repeat(90_000) } },
  ],
])('%s', (limitName, allowedPayload, excessivePayload) => {
  test('allows a payload within the limit', () => {
    expect(findExceededOpLimit(buildUpdate(allowedPayload))).toBeNull();
  });

  test('is named for a payload past the limit', () => {
    expect(findExceededOpLimit(buildUpdate(excessivePayload))).toBe(limitName);
  });
});

test('refuses a coordinate that is NaN', () => {
  expect(findExceededOpLimit(buildUpdate({ y: NaN }))).toBe('MAX_COORDINATE');
});
