import { getPointsBounds } from '@inkhall/core/geometry/bounds';
import {
  fromBoxPoint,
  getBoxBounds,
  getBoxCorners,
  toBoxPoint,
} from '@inkhall/core/geometry/boxes';
import { getDistance } from '@inkhall/core/geometry/points';
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';

const coordinate = fc.integer({ min: -5000, max: 5000 });
const boxes = fc.record({
  x: coordinate,
  y: coordinate,
  w: fc.nat(2000),
  h: fc.nat(2000),
  rotation: fc.integer({ min: -360, max: 360 }).map(degrees => (degrees * Math.PI) / 180),
});

test('a box rotates clockwise about its centre', () => {
  const [topLeft] = getBoxCorners({ x: 0, y: 0, w: 200, h: 100, rotation: Math.PI / 2 });

  expect(topLeft).toEqual({ x: expect.closeTo(150), y: expect.closeTo(-50) });
});

test('fromBoxPoint inverts toBoxPoint', () => {
  fc.assert(
    fc.property(boxes, fc.record({ x: coordinate, y: coordinate }), (box, point) => {
      expect(getDistance(fromBoxPoint(toBoxPoint(point, box), box), point)).toBeCloseTo(0);
    }),
    { seed: 1 },
  );
});

test('the bounds of a box are those of its corners', () => {
  fc.assert(
    fc.property(boxes, box => {
      const cornerBounds = getPointsBounds(getBoxCorners(box));

      expect(getBoxBounds(box)).toEqual(mapValues(cornerBounds, value => expect.closeTo(value)));
    }),
    { seed: 1 },
  );
});
