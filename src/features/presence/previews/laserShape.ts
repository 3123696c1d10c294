import { buildStrokePath } from '@inkhall/core/drawing/drawStroke';
import { createSurface, toSurfacePoint } from '@inkhall/core/drawing/surfaces';
import type { Surface } from '@inkhall/core/drawing/types';
import { expandBounds, getPointsBounds, isPointInBounds } from '@inkhall/core/geometry/bounds';
import { convertBoundsToBox } from '@inkhall/core/geometry/boxes';
import type { Bounds, Point } from '@inkhall/core/geometry/types';
import type { StrokePoint } from '@inkhall/core/protocol/boardItems';
import { takeRightWhile } from 'es-toolkit';

// Both in points on screen, at any zoom.
export const LASER_WIDTH = 3.2;
export const LASER_HALO_RADIUS = 13;

/** The pressure rises from 0 at the tail to this at the head, which tapers the trail. */
const HEAD_PRESSURE = 0.8;

interface LaserShape {
  surface: Surface;
  pathData: string;
  head: Point;
}

/** Returns the newest on-screen part of `trail`, so that its bitmap is never larger than the screen. */
export function buildLaserShape(
  trail: Point[],
  visibleBounds: Bounds,
  zoom: number,
): LaserShape | null {
  const visibleTrail = takeRightWhile(trail, point => isPointInBounds(point, visibleBounds));
  const head = visibleTrail.at(-1);
  if (!head) {
    return null;
  }
  const bounds = getPointsBounds(visibleTrail);
  const surface = createSurface(expandBounds(bounds, LASER_HALO_RADIUS / zoom), zoom);
  const points = visibleTrail.map(({ x, y }, index): StrokePoint => [
    x,
    y,
    (HEAD_PRESSURE * index) / visibleTrail.length,
  ]);
  const stroke = { ...convertBoundsToBox(bounds), content: { points, width: LASER_WIDTH / zoom } };
  return {
    surface,
    pathData: buildStrokePath(stroke, surface).path.data,
    head: toSurfacePoint(head, surface),
  };
}
