import {
  findItemAtPoint,
  findItemsInArea,
  findStrokesAlongSegment,
} from '@inkhall/core/scene/hitTesting';
import { Scene } from '@inkhall/core/scene/Scene';
import { buildFrame, buildNote, buildShape, buildStroke } from '../../support/factories';
import { buildArrow } from './buildArrow';

const TOLERANCE = 10;

describe('findItemAtPoint', () => {
  function findItem(items, x: number, y: number) {
    return findItemAtPoint(new Scene(items), { x, y }, TOLERANCE);
  }

  test('finds the topmost of overlapping items', () => {
    const topNote = buildNote({ z: 2 });

    expect(findItem([topNote, buildNote({ z: 1 })], 50, 50)).toBe(topNote);
  });

  test('prefers the item under the point to a higher one that is only near it', () => {
    const lowerNote = buildNote({ z: 1 });

    expect(findItem([lowerNote, buildNote({ x: 102, z: 2 })], 98, 50)).toBe(lowerNote);
  });

  test('finds an item within the tolerance', () => {
    const note = buildNote();

    expect(findItem([note], 108, 50)).toBe(note);
  });

  test('misses the empty corner of the bounds of a rotated item', () => {
    expect(findItem([buildNote({ rotation: Math.PI / 4 })], -10, -10)).toBeUndefined();
  });

  test('finds a stroke on a note near its line', () => {
    const stroke = buildStroke({ z: 1 });

    expect(findItem([buildNote(), stroke], 55, 45)).toBe(stroke);
  });

  test('misses a stroke inside its box but away from its line', () => {
    expect(findItem([buildStroke()], 90, 10)).toBeUndefined();
  });

  test('finds an arrow near its line', () => {
    const arrow = buildArrow({ x: 0, y: 0 }, { x: 200, y: 0 });

    expect(findItem([arrow], 100, 8)).toBe(arrow);
  });

  test('finds the note inside a hollow shape above it', () => {
    const note = buildNote();

    expect(findItem([note, buildShape({ x: -50, y: -50, w: 200, h: 200, z: 1 })], 50, 50)).toBe(
      note,
    );
  });

  test('finds a hollow shape by its empty interior', () => {
    const shape = buildShape();

    expect(findItem([shape], 50, 50)).toBe(shape);
  });

  test('misses the corner outside an ellipse', () => {
    expect(findItem([buildShape({ content: { kind: 'ellipse' } })], 2, 2)).toBeUndefined();
  });

  test.each([
    ['title', 30, -15],
    ['border', 398, 200],
  ])('finds a frame by its %s', (_part, x, y) => {
    const frame = buildFrame();

    expect(findItem([frame], x, y)).toBe(frame);
  });

  test('misses the interior of a frame', () => {
    expect(findItem([buildFrame()], 200, 200)).toBeUndefined();
  });
});

describe('findStrokesAlongSegment', () => {
  function findStrokes(items) {
    return findStrokesAlongSegment(new Scene(items), { x: -200, y: 50 }, { x: 200, y: 50 }, 1);
  }

  test('finds a stroke that crosses the segment between its points', () => {
    const stroke = buildStroke();

    expect(findStrokes([stroke, buildNote()])).toEqual([stroke]);
  });

  test('finds a dot beside the segment', () => {
    const content = { points: [[0, 0, 0.5]], color: '#1B2028', width: 4 };
    const dot = buildStroke({ y: 52, w: 0, h: 0, content });

    expect(findStrokes([dot])).toEqual([dot]);
  });

  test('misses a stroke whose box the segment only enters', () => {
    expect(findStrokes([buildStroke({ x: 180 })])).toEqual([]);
  });
});

describe('findItemsInArea', () => {
  const area = { minX: 40, minY: -20, maxX: 60, maxY: 55 };

  test('finds the items that the area touches', () => {
    const items = [buildNote({ z: 1 }), buildStroke({ z: 2 })];

    expect(findItemsInArea(new Scene(items), area)).toEqual(items);
  });

  test('leaves out a frame that is only partly inside', () => {
    expect(findItemsInArea(new Scene([buildFrame()]), area)).toEqual([]);
  });
});
