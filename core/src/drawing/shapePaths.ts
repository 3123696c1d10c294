import type { Rectangle, Size } from '../geometry/types';
import { Path } from './Path';
import type { BoxProjection } from './surfaces';

/** The distance of a control point from the corner, in radii, for a curve that follows a quarter circle. */
const ARC_CONTROL_INSET = 0.4477;
/** In points. A smaller radius looks like a sharp corner. */
const MIN_VISIBLE_RADIUS = 0.75;

/** Like every closed path it runs clockwise, so that merged paths of one paint never cancel out. */
function buildRoundedPath(
  projection: BoxProjection,
  { x: left, y: top, width, height }: Rectangle,
  radiusX: number,
  radiusY: number,
): Path {
  const right = left + width;
  const bottom = top + height;
  const insetX = radiusX * ARC_CONTROL_INSET;
  const insetY = radiusY * ARC_CONTROL_INSET;
  const projectPoint = projection.projectPoint.bind(projection);
  return new Path()
    .moveTo(projectPoint(right - radiusX, top))
    .bezierCurveTo(
      projectPoint(right - insetX, top),
      projectPoint(right, top + insetY),
      projectPoint(right, top + radiusY),
    )
    .lineTo(projectPoint(right, bottom - radiusY))
    .bezierCurveTo(
      projectPoint(right, bottom - insetY),
      projectPoint(right - insetX, bottom),
      projectPoint(right - radiusX, bottom),
    )
    .lineTo(projectPoint(left + radiusX, bottom))
    .bezierCurveTo(
      projectPoint(left + insetX, bottom),
      projectPoint(left, bottom - insetY),
      projectPoint(left, bottom - radiusY),
    )
    .lineTo(projectPoint(left, top + radiusY))
    .bezierCurveTo(
      projectPoint(left, top + insetY),
      projectPoint(left + insetX, top),
      projectPoint(left + radiusX, top),
    )
    .closePath();
}

/** `rectangle` and `cornerRadius` are in box coordinates. */
export function buildRectanglePath(
  projection: BoxProjection,
  rectangle: Rectangle,
  cornerRadius = 0,
): Path {
  const { x, y, width, height } = rectangle;
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  if (radius * projection.zoom >= MIN_VISIBLE_RADIUS) {
    return buildRoundedPath(projection, rectangle, radius, radius);
  }
  return new Path()
    .moveTo(projection.projectPoint(x, y))
    .lineTo(projection.projectPoint(x + width, y))
    .lineTo(projection.projectPoint(x + width, y + height))
    .lineTo(projection.projectPoint(x, y + height))
    .closePath();
}

export function buildEllipsePath(projection: BoxProjection, { width, height }: Size): Path {
  return buildRoundedPath(projection, { x: 0, y: 0, width, height }, width / 2, height / 2);
}
