import {
  getFittedCamera,
  getVisibleBounds,
  interpolateCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  toScreenPoint,
  toWorldPoint,
} from '@inkhall/core/geometry/camera';
import { getDistance } from '@inkhall/core/geometry/points';
import { getDistanceToSegment } from '@inkhall/core/geometry/segments';
import fc from 'fast-check';

const SIZE = { width: 400, height: 800 };
const SQUARE = { minX: 0, minY: 0, maxX: 100, maxY: 100 };

const coordinate = fc.integer({ min: -10_000_000, max: 10_000_000 });
const camera = fc.record({
  x: coordinate,
  y: coordinate,
  zoom: fc.double({ min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true }),
});
const screenPoint = fc.record({ x: fc.nat(SIZE.width), y: fc.nat(SIZE.height) });

test('toScreenPoint inverts toWorldPoint', () => {
  fc.assert(
    fc.property(camera, screenPoint, (sampledCamera, point) => {
      const worldPoint = toWorldPoint(point, sampledCamera, SIZE);

      expect(getDistance(toScreenPoint(worldPoint, sampledCamera, SIZE), point)).toBeLessThan(1e-3);
    }),
    { seed: 1 },
  );
});

test('a fitted camera fills the limiting axis and centres the other', () => {
  const visibleBounds = getVisibleBounds(getFittedCamera(SQUARE, SIZE), SIZE);

  expect(visibleBounds).toEqual({ minX: 0, minY: -50, maxX: 100, maxY: 150 });
});

test('a fitted camera leaves the insets clear', () => {
  const fittedCamera = getFittedCamera(SQUARE, SIZE, { insets: { top: 100, bottom: 500 } });

  expect(toScreenPoint({ x: 0, y: 0 }, fittedCamera, SIZE)).toEqual({ x: 100, y: 100 });
  expect(toScreenPoint({ x: 100, y: 100 }, fittedCamera, SIZE)).toEqual({ x: 300, y: 300 });
});

test('fitting bounds of zero size stops at MAX_ZOOM', () => {
  const pointBounds = { minX: 5, minY: 7, maxX: 5, maxY: 7 };

  expect(getFittedCamera(pointBounds, SIZE)).toEqual({ x: 5, y: 7, zoom: MAX_ZOOM });
});

test('an interpolated camera moves a world point along a straight line on screen', () => {
  const startCamera = { x: 0, y: 0, zoom: 0.1 };
  const endCamera = { x: 900, y: -400, zoom: 4 };
  const projectPoint = usedCamera => toScreenPoint({ x: 950, y: 100 }, usedCamera, SIZE);

  const middlePoint = projectPoint(interpolateCamera(startCamera, endCamera, 0.4));

  expect(
    getDistanceToSegment(middlePoint, projectPoint(startCamera), projectPoint(endCamera)),
  ).toBeCloseTo(0);
});
