import { getBoxCenter, getBoxCorners } from '@inkhall/core/geometry/boxes';
import { getDistance } from '@inkhall/core/geometry/points';
import fc from 'fast-check';
import {
  CORNERS,
  getCornerPoint,
  getDraggedSize,
  getOppositeCorner,
  resizeBox,
  transformBox,
  transformPoint,
  translatePoint,
} from '../../src/features/editor/transforms/boxTransforms';
import { buildDocument, buildNote, buildStroke, buildText } from '../support/factories';
import { openTestEditor, openWithSelection } from './openTestEditor';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 300 };
const BOTTOM_RIGHT_INDEX = 2;

function dragHandle(board, kind, handleIndex, [deltaX, deltaY]) {
  const [x, y] = board.getHandlePoints(kind)[handleIndex];
  board.dragAlong([x, y], [x + deltaX, y + deltaY]);
}

describe('properties', () => {
  const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
  const coordinates = { x: generateNumber(-9e6, 9e6), y: generateNumber(-9e6, 9e6) };
  const angles = generateNumber(-2 * Math.PI, 2 * Math.PI);
  const lengths = generateNumber(0, 5000);
  const boxes = fc.record({ ...coordinates, w: lengths, h: lengths, rotation: angles });
  const offsets = fc.record({ x: generateNumber(-5000, 5000), y: generateNumber(-5000, 5000) });
  const corners = fc.constantFrom(...CORNERS);
  const dragCorner = (box, corner, offset) =>
    resizeBox(box, getDraggedSize(box, corner, offset), getOppositeCorner(corner));

  test('a resize keeps the opposite corner fixed', () => {
    const property = fc.property(boxes, corners, offsets, (box, corner, offset) => {
      const fixedCorner = getOppositeCorner(corner);
      const resizedPoint = getCornerPoint(dragCorner(box, corner, offset), fixedCorner);

      expect(getDistance(resizedPoint, getCornerPoint(box, fixedCorner))).toBeLessThan(0.01);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a resize moves the dragged corner by the offset of the pointer', () => {
    const property = fc.property(boxes, corners, offsets, (box, corner, offset) => {
      const expectedPoint = translatePoint(getCornerPoint(box, corner), offset);
      const resizedPoint = getCornerPoint(dragCorner(box, corner, offset), corner);

      expect(getDistance(resizedPoint, expectedPoint)).toBeLessThan(0.01);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a transformed box has the transformed corners of the original', () => {
    const transforms = fc.record({
      pivot: fc.record(coordinates),
      scale: generateNumber(0.01, 50),
      angle: angles,
      offset: offsets,
    });
    const property = fc.property(boxes, corners, transforms, (box, corner, transform) => {
      const expectedPoint = transformPoint(getCornerPoint(box, corner), transform);
      const actualPoint = getCornerPoint(transformBox(box, transform), corner);

      expect(getDistance(actualPoint, expectedPoint)).toBeLessThan(0.01);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('resize handles', () => {
  describe.each([30, 90, 217])('at %d°', degrees => {
    const box = { x: 120, y: 300, w: 150, h: 100, rotation: (degrees * Math.PI) / 180 };

    test.each([buildNote(box), buildDocument(box)])(
      'each corner of a $type keeps the opposite corner fixed',
      async item => {
        const board = await openWithSelection(item);

        for (const cornerIndex of CORNERS.keys()) {
          const cornersBefore = getBoxCorners(board.getItem(item));
          dragHandle(board, 'resize', cornerIndex, [23, -9]);
          const shifts = getBoxCorners(board.getItem(item)).map((corner, index) =>
            getDistance(corner, cornersBefore[index]),
          );

          expect(shifts[cornerIndex]).toBeGreaterThan(0.1);
          expect(shifts[(cornerIndex + 2) % 4]).toBeLessThan(0.01);
        }
      },
    );
  });

  test('a touch 21 pt beside a handle still resizes', async () => {
    const note = buildNote({ x: 100, y: 100 });
    const board = await openWithSelection(note);
    const [x, y] = board.getHandlePoints('resize')[BOTTOM_RIGHT_INDEX];

    board.dragAlong([x + 21, y + 21], [x + 71, y + 41]);

    expect(board.getItem(note)).toMatchObject({ w: 150, h: 120 });
  });

  test('a drag past the opposite corner stops at the minimum size', async () => {
    const note = buildNote({ x: 200, y: 200 });
    const board = await openWithSelection(note);

    dragHandle(board, 'resize', BOTTOM_RIGHT_INDEX, [-200, -200]);

    expect(board.getItem(note)).toMatchObject({ x: 200, y: 200, w: 24, h: 24 });
  });

  test('a resized stroke keeps its points', async () => {
    const stroke = buildStroke({ x: 100, y: 100 });
    const board = await openWithSelection(stroke);

    dragHandle(board, 'resize', BOTTOM_RIGHT_INDEX, [50, 100]);

    expect(board.getItem(stroke)).toMatchObject({ w: 150, h: 200, content: stroke.content });
  });

  test('a text item scales its font', async () => {
    const text = buildText({ x: 100, y: 100, w: 100, h: 25, style: { fontSize: 20 } });
    const board = await openWithSelection(text);

    dragHandle(board, 'resize', BOTTOM_RIGHT_INDEX, [100, 25]);

    expect(board.getItem(text)).toMatchObject({ w: 200, h: 50, style: { fontSize: 40 } });
  });

  test('the width handle of a text item wraps its text again', async () => {
    const text = buildText({ x: 100, y: 100, w: 160, h: 25, content: { text: 'Wrap this line' } });
    const board = await openWithSelection(text);

    dragHandle(board, 'textWidth', 0, [-60, 0]);

    expect(board.getItem(text)).toMatchObject({ x: 100, y: 100, w: 100, h: 50 });
  });

  test('several items scale together', async () => {
    const notes = [buildNote({ x: 50, y: 100 }), buildNote({ x: 150, y: 200 })];
    const board = await openWithSelection(...notes);

    dragHandle(board, 'resize', BOTTOM_RIGHT_INDEX, [-100, -100]);

    expect(board.getItem(notes[1])).toMatchObject({ x: 100, y: 150, w: 50, h: 50 });
  });
});

describe('rotate handle', () => {
  test('rotates an item about its centre and snaps to a right angle', async () => {
    const note = buildNote({ x: 150, y: 100 });
    const board = await openWithSelection(note);

    board.dragAlong(board.getHandlePoints('rotate')[0], [100, 153]);

    expect(board.getItem(note)).toMatchObject({ x: 150, y: 100, rotation: Math.PI / 2 });
  });

  test('writes no op when the angle snaps back to where it began', async () => {
    const board = await openWithSelection(
      buildNote({ x: 0.1, y: 0.7 }),
      buildNote({ x: 250.3, y: 300.9 }),
    );

    dragHandle(board, 'rotate', 0, [2, 20]);

    expect(board.getOpCount()).toBe(0);
  });

  test('rotates several items about their common centre', async () => {
    const notes = [buildNote({ x: 50, y: 300 }), buildNote({ x: 250, y: 300 })];
    const board = await openWithSelection(...notes);

    board.dragAlong(board.getHandlePoints('rotate')[0], [200, 100]);

    expect(getBoxCenter(board.getItem(notes[0])).x).toBeCloseTo(300);
  });
});

describe('snapping', () => {
  const note = buildNote({ x: 40, y: 400 });
  const target = buildNote({ x: 100, y: 100, w: 160 });

  test.each([
    ['edge', 63, 100],
    ['centre', 87, 130],
    ['free position', 75, 115],
  ])('a move ends on the %s', async (_name, deltaX, expectedX) => {
    const board = await openTestEditor([note, target]);

    board.dragAlong([90, 450], [90 + deltaX, 450]);

    expect(board.getItem(note).x).toBe(expectedX);
  });

  test('a guide spans the dragged item and its target', async () => {
    const board = await openTestEditor([note, target]);

    board.pressAlong([90, 450], [153, 450]);

    const { guides } = board.editor.preview.state.getState().feedback;
    expect(guides).toEqual([{ minX: 100, maxX: 100, minY: 100, maxY: 500 }]);
  });
});
