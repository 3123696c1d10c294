import { expandBounds, getPointsBounds } from './bounds';
import { clampNumber, getDistance, interpolatePoint } from './points';
import type { Point } from './types';

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) {
    return getDistance(point, start);
  }
  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return getDistance(point, interpolatePoint(start, end, clampNumber(fraction, 0, 1)));
}

/** The sign tells on which side of the line from `start` to `end` the point lies. */
function getCrossProduct(point: Point, start: Point, end: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function getDistanceBetweenSegments(
  startA: Point,
  endA: Point,
  startB: Point,
  endB: Point,
): number {
  const isCrossing =
    getCrossProduct(startA, startB, endB) * getCrossProduct(endA, startB, endB) < 0 &&
    getCrossProduct(startB, startA, endA) * getCrossProduct(endB, startA, endA) < 0;
  if (isCrossing) {
    return 0;
  }
  return Math.min(
    getDistanceToSegment(startA, startB, endB),
    getDistanceToSegment(endA, startB, endB),
    getDistanceToSegment(startB, startA, endA),
    getDistanceToSegment(endB, startA, endA),
  );
}

/** A `polyline` of one point and a segment of zero length both count as that point. */
export function isPolylineNearSegment(
  polyline: Point[],
  start: Point,
  end: Point,
  maxDistance: number,
): boolean {
  const { minX, minY, maxX, maxY } = expandBounds(getPointsBounds([start, end]), maxDistance);
  return polyline.some((point, index) => {
    const previousPoint = polyline[index - 1] ?? point;
    // Most segments fail the comparisons, which cost far less than the distance.
    return (
      Math.max(previousPoint.x, point.x) >= minX &&
      Math.min(previousPoint.x, point.x) <= maxX &&
      Math.max(previousPoint.y, point.y) >= minY &&
      Math.min(previousPoint.y, point.y) <= maxY &&
      getDistanceBetweenSegments(previousPoint, point, start, end) <= maxDistance
    );
  });
}
