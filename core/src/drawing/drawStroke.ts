import { getBoxCenter } from '../geometry/boxes';
import { getSplineCurve } from '../geometry/curves';
import { getDistance, interpolatePoint } from '../geometry/points';
import type { Box, Point, Size } from '../geometry/types';
import type { StrokeItem, StrokePoint } from '../protocol/boardItems';
import { getContentTransform } from '../scene/contentPoints';
import type { Drawing } from './Drawing';
import { getInkColor } from './itemColors';
import { Path } from './Path';
import { getStrokeOutline, type StrokeGeometry } from './strokeOutline';
import { BoxProjection } from './surfaces';
import type { Paint, Surface } from './types';

// All in points on screen.
/** Under one pixel at three pixels a point, which Android draws without computing an outline. */
const MIN_LINE_WIDTH = 0.3;
const LINE_WIDTH_STEP = 0.05;
const MIN_OUTLINE_WIDTH = 3;
const MAX_MARK_THICKNESS = 2;
const MIN_POINT_SPACING = 1;
const MIN_CURVE_LENGTH = 3;
/** Not every renderer draws the caps of a line of zero length. */
const DOT_LENGTH = 0.05;

/** Returns the width in points of a line of `width` world units. It never fades out of sight. */
export function getLineWidth(width: number, zoom: number): number {
  return Math.max(Math.round((width * zoom) / LINE_WIDTH_STEP) * LINE_WIDTH_STEP, MIN_LINE_WIDTH);
}

function hasVaryingPressure(points: StrokePoint[]): boolean {
  return points.some(point => point[2] !== points[0]?.[2]);
}

/** Returns the stroke's points on the surface, without those too close to the previous one to matter. */
function projectStrokePoints(stroke: StrokeGeometry, projection: BoxProjection): Point[] {
  const { points } = stroke.content;
  const { scaleX, scaleY, offsetX, offsetY } = getContentTransform(points, stroke);
  const minSpacing = MIN_POINT_SPACING / projection.zoom;
  const lastPoint = points.at(-1);
  const projectedPoints: Point[] = [];
  let previousX = Infinity;
  let previousY = Infinity;
  for (const point of points) {
    const x = point[0] * scaleX + offsetX;
    const y = point[1] * scaleY + offsetY;
    if (Math.abs(x - previousX) + Math.abs(y - previousY) >= minSpacing || point === lastPoint) {
      projectedPoints.push(projection.projectPoint(x, y));
      previousX = x;
      previousY = y;
    }
  }
  return projectedPoints;
}

function isNearSurface({ x, y }: Point, distance: number, { width, height }: Size): boolean {
  return x >= -distance && x <= width + distance && y >= -distance && y <= height + distance;
}

/** Returns a smooth line through `points`, without the segments that cannot reach the surface. */
function buildCenterLinePath(points: Point[], lineWidth: number, surface: Surface): Path {
  const path = new Path();
  let pathEnd: Point | undefined;
  points.forEach((end, index) => {
    const start = points[index - 1] ?? { x: end.x - DOT_LENGTH, y: end.y };
    const length = getDistance(start, end);
    if (!isNearSurface(end, 2 * length + lineWidth, surface)) {
      return;
    }
    if (pathEnd !== start) {
      path.moveTo(start);
    }
    if (length < MIN_CURVE_LENGTH) {
      path.lineTo(end);
    } else {
      const curve = getSplineCurve(
        points[index - 2] ?? start,
        start,
        end,
        points[index + 1] ?? end,
      );
      path.bezierCurveTo(curve.startControl, curve.endControl, end);
    }
    pathEnd = end;
  });
  return path;
}

/** Returns a line along the longer axis of `box`, which needs none of the stroke's points. */
function buildMarkPath({ w, h }: Box, projection: BoxProjection): Path {
  const start = w >= h ? projection.projectPoint(0, h / 2) : projection.projectPoint(w / 2, 0);
  const end = w >= h ? projection.projectPoint(w, h / 2) : projection.projectPoint(w / 2, h);
  return new Path().moveTo({ x: start.x - DOT_LENGTH, y: start.y }).lineTo(end);
}

function buildOutlinePath(stroke: StrokeGeometry, projection: BoxProjection): Path {
  const points = getStrokeOutline(stroke).map(({ x, y }) => projection.projectPoint(x, y));
  const path = new Path();
  points.forEach((point, index) => {
    if (index === 0) {
      path.moveTo(interpolatePoint(points.at(-1) ?? point, point, 0.5));
    }
    const nextPoint = points[(index + 1) % points.length] ?? point;
    path.quadraticCurveTo(point, interpolatePoint(point, nextPoint, 0.5));
  });
  return path.closePath();
}

/**
 * Returns the stroke in as much detail as its size on screen shows: a straight mark, a smooth line,
 * or a filled outline that follows the pressure, which has no `strokeWidth`.
 */
export function buildStrokePath(
  stroke: StrokeGeometry,
  surface: Surface,
): { path: Path } & Pick<Paint, 'strokeWidth'> {
  const projection = new BoxProjection(stroke, surface);
  const strokeWidth = getLineWidth(stroke.content.width, surface.zoom);
  if (strokeWidth >= MIN_OUTLINE_WIDTH && hasVaryingPressure(stroke.content.points)) {
    return { path: buildOutlinePath(stroke, projection) };
  }
  const isMark =
    stroke.content.width * surface.zoom <= MIN_LINE_WIDTH &&
    Math.min(stroke.w, stroke.h) * surface.zoom < MAX_MARK_THICKNESS;
  const path = isMark
    ? buildMarkPath(stroke, projection)
    : buildCenterLinePath(projectStrokePoints(stroke, projection), strokeWidth, surface);
  return { path, strokeWidth };
}

export function drawStroke(drawing: Drawing, stroke: StrokeItem): void {
  const { path, strokeWidth } = buildStrokePath(stroke, drawing.surface);
  const color = getInkColor(stroke.content.color, getBoxCenter(stroke), drawing.options);
  const storedOpacity = stroke.style.opacity ?? 1;
  const opacity = storedOpacity < 1 ? Math.max(storedOpacity, 0) : undefined;
  drawing.addPath(path, { color, strokeWidth, opacity });
}
