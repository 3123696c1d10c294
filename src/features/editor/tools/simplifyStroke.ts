import type { StrokePoint } from '@inkhall/core/protocol/boardItems';
import { MAX_STROKE_POINTS } from '@inkhall/core/protocol/limits';
import simplify from 'simplify-js';

/** The most that a simplified stroke's centre line or edge may move, in screen points. */
const SIMPLIFY_TOLERANCE = 0.3;

function removeRedundantPoints(points: StrokePoint[], width: number, zoom: number): StrokePoint[] {
  const positions = points.map(([x, y]) => ({ x: x * zoom, y: y * zoom }));
  const radii = points.map(([, , pressure], x) => ({ x, y: (pressure * width * zoom) / 2 }));
  const significantVertices = new Set(
    [positions, radii].flatMap(polyline => simplify(polyline, SIMPLIFY_TOLERANCE, true)),
  );
  return points.filter(
    (_point, index) =>
      significantVertices.has(positions[index]) || significantVertices.has(radii[index]),
  );
}

/**
 * Returns `points` as runs of at most MAX_STROKE_POINTS that look the same at `zoom`. There
 * are several runs, joined end to start, only when one could not hold the visible detail.
 */
export function simplifyStroke(
  points: StrokePoint[],
  width: number,
  zoom: number,
): StrokePoint[][] {
  if (points.length <= MAX_STROKE_POINTS) {
    return [points];
  }
  const simplifiedPoints = removeRedundantPoints(points, width, zoom);
  const runs: StrokePoint[][] = [];
  for (let index = 0; index < simplifiedPoints.length - 1; index += MAX_STROKE_POINTS - 1) {
    runs.push(simplifiedPoints.slice(index, index + MAX_STROKE_POINTS));
  }
  return runs;
}
