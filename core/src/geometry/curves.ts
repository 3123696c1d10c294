import { getDistance, interpolatePoint } from './points';
import type { Curve, Point } from './types';

/** A turn of more than about 70° is a corner and is not rounded. */
const MIN_SMOOTH_TURN_COSINE = 0.35;
const ZERO_VECTOR: Point = { x: 0, y: 0 };

export function getCurvePoint(curve: Curve, fraction: number): Point {
  const first = interpolatePoint(curve.start, curve.startControl, fraction);
  const second = interpolatePoint(curve.startControl, curve.endControl, fraction);
  const third = interpolatePoint(curve.endControl, curve.end, fraction);
  return interpolatePoint(
    interpolatePoint(first, second, fraction),
    interpolatePoint(second, third, fraction),
    fraction,
  );
}

/** Returns a polyline of `segmentCount` segments along `curve`. */
export function flattenCurve(curve: Curve, segmentCount: number): Point[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    getCurvePoint(curve, index / segmentCount),
  );
}

/** Returns the offset from `point` to its outgoing control point. The shorter segment limits it, which prevents overshoot. */
function getControlOffset(previous: Point, point: Point, next: Point): Point {
  const incomingLength = getDistance(previous, point);
  const outgoingLength = getDistance(point, next);
  if (incomingLength === 0 || outgoingLength === 0) {
    return ZERO_VECTOR;
  }
  const incomingX = (point.x - previous.x) / incomingLength;
  const incomingY = (point.y - previous.y) / incomingLength;
  const outgoingX = (next.x - point.x) / outgoingLength;
  const outgoingY = (next.y - point.y) / outgoingLength;
  if (incomingX * outgoingX + incomingY * outgoingY < MIN_SMOOTH_TURN_COSINE) {
    return ZERO_VECTOR;
  }
  const direction = { x: incomingX + outgoingX, y: incomingY + outgoingY };
  const scale = Math.min(incomingLength, outgoingLength) / 3 / getDistance(ZERO_VECTOR, direction);
  return { x: direction.x * scale, y: direction.y * scale };
}

/** Returns the part from `start` to `end` of a smooth spline that passes through all four points. */
export function getSplineCurve(previous: Point, start: Point, end: Point, next: Point): Curve {
  const startOffset = getControlOffset(previous, start, end);
  const endOffset = getControlOffset(start, end, next);
  return {
    start,
    startControl: { x: start.x + startOffset.x, y: start.y + startOffset.y },
    endControl: { x: end.x - endOffset.x, y: end.y - endOffset.y },
    end,
  };
}
