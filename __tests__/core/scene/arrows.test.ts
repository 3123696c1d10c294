import { getArrowCurve, getArrowHead } from '@inkhall/core/scene/arrows';
import { Scene } from '@inkhall/core/scene/Scene';
import { buildNote } from '../../support/factories';
import { buildArrow } from './buildArrow';

const GAP = 4;
const START = { x: -300, y: 50 };
const END = { x: -100, y: 20 };

function matchPoint(x: number, y: number) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

test('a free arrow runs between its stored points', () => {
  expect(getArrowCurve(buildArrow(START, END), new Scene())).toMatchObject({
    start: START,
    end: END,
  });
});

test('resizing the box stretches the stored points', () => {
  const arrow = { ...buildArrow({ x: 0, y: 0 }, { x: 10, y: 10 }), w: 300, h: 50 };

  expect(getArrowCurve(arrow, new Scene()).end).toEqual(matchPoint(300, 50));
});

test('a level arrow stays level in a box with height', () => {
  const arrow = { ...buildArrow({ x: 0, y: 0 }, { x: 100, y: 0 }), h: 40 };

  expect(getArrowCurve(arrow, new Scene())).toMatchObject({
    start: matchPoint(0, 20),
    end: matchPoint(100, 20),
  });
});

test.each([
  ['left', { x: -300, y: 0 }, -GAP, 50],
  ['right', { x: 400, y: 0 }, 100 + GAP, 50],
  ['top', { x: 0, y: -300 }, 50, -GAP],
  ['bottom', { x: 0, y: 400 }, 50, 100 + GAP],
])('an attached end meets the %s side when the arrow comes from there', (_side, start, x, y) => {
  const note = buildNote();
  const arrow = buildArrow(start, END, { endItemId: note.id });

  expect(getArrowCurve(arrow, new Scene([note])).end).toEqual(matchPoint(x, y));
});

test('an attached end follows the rotation of its item', () => {
  const note = buildNote({ w: 200, rotation: Math.PI / 2 });
  const arrow = buildArrow(START, END, { endItemId: note.id });

  expect(getArrowCurve(arrow, new Scene([note])).end).toEqual(matchPoint(50 - GAP, 50));
});

test('an end whose item is missing uses its stored point', () => {
  const arrow = buildArrow(START, END, { endItemId: 'deleted-item' });

  expect(getArrowCurve(arrow, new Scene()).end).toEqual(END);
});

test('an end does not attach to another arrow', () => {
  const otherArrow = buildArrow({ x: 0, y: 0 }, { x: 50, y: 50 });
  const arrow = buildArrow(START, END, { endItemId: otherArrow.id });

  expect(getArrowCurve(arrow, new Scene([otherArrow])).end).toEqual(END);
});

test('an arrow of zero length has no head', () => {
  expect(getArrowHead(getArrowCurve(buildArrow(END, END), new Scene()), 2)).toEqual([]);
});

test('an end attaches by an item id in upper case', () => {
  const note = buildNote();
  const arrow = buildArrow(START, END, { endItemId: note.id.toUpperCase() });

  expect(getArrowCurve(arrow, new Scene([note])).end).toEqual(matchPoint(-GAP, 50));
});
