import { fromBoxPoint } from '../geometry/boxes';
import type { Bounds, Box, Point } from '../geometry/types';

/** A point of a stroke or an arrow as its `content` stores it. */
type ContentPoint = readonly [x: number, y: number, ...rest: number[]];

/** Maps a content point to box coordinates: `x * scaleX + offsetX`. */
interface ContentTransform {
  scaleX: number;
  scaleY: number;
  offsetX: number;
  offsetY: number;
}

/** `points` must not be empty. */
export function getContentPointsBounds(points: readonly ContentPoint[]): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const point of points) {
    minX = Math.min(minX, point[0]);
    minY = Math.min(minY, point[1]);
    maxX = Math.max(maxX, point[0]);
    maxY = Math.max(maxY, point[1]);
  }
  return { minX, minY, maxX, maxY };
}

/** Stretches the bounds of `points` over `box`. An axis of zero extent is centred and not scaled. */
export function getContentTransform(points: readonly ContentPoint[], box: Box): ContentTransform {
  const { minX, minY, maxX, maxY } = getContentPointsBounds(points);
  const scaleX = maxX > minX ? box.w / (maxX - minX) : 1;
  const scaleY = maxY > minY ? box.h / (maxY - minY) : 1;
  return {
    scaleX,
    scaleY,
    offsetX: (box.w - (minX + maxX) * scaleX) / 2,
    offsetY: (box.h - (minY + maxY) * scaleY) / 2,
  };
}

/** Returns the world positions at which the content `points` of the item with `box` are drawn. */
export function getWorldPoints(points: readonly ContentPoint[], box: Box): Point[] {
  const { scaleX, scaleY, offsetX, offsetY } = getContentTransform(points, box);
  return points.map(point =>
    fromBoxPoint({ x: point[0] * scaleX + offsetX, y: point[1] * scaleY + offsetY }, box),
  );
}
