import { getCurvePoint, getSplineCurve } from '@inkhall/core/geometry/curves';

test('a spline through sparse points of a circle follows the circle', () => {
  const [previous, start, end, next] = [0, 0.5, 1, 1.5].map(angle => ({
    x: 100 * Math.cos(angle),
    y: 100 * Math.sin(angle),
  }));

  const { x, y } = getCurvePoint(getSplineCurve(previous, start, end, next), 0.5);

  expect(Math.hypot(x, y)).toBeCloseTo(100, 0);
});

test('a spline stays straight between right angles', () => {
  const curve = getSplineCurve(
    { x: 0, y: 100 },
    { x: 0, y: 0 },
    { x: 100, y: 0 },
    { x: 100, y: 100 },
  );

  expect(getCurvePoint(curve, 0.25).y).toBe(0);
});
