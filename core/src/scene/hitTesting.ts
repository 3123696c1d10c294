import { expandBounds, getPointsBounds, isPointInBounds } from '../geometry/bounds';
import {
  convertBoundsToBox,
  getBoxCorners,
  isPointInBox,
  isPointInEllipse,
  toBoxPoint,
} from '../geometry/boxes';
import { flattenCurve } from '../geometry/curves';
import { isPolylineNearSegment } from '../geometry/segments';
import type { Bounds, Point } from '../geometry/types';
import type { BoardItem, FrameItem, ShapeItem, StrokeItem } from '../protocol/boardItems';
import { getFrameTitleArea, getItemText } from '../text/itemText';
import { getArrowCurve, isArrowItem } from './arrows';
import { getWorldPoints } from './contentPoints';
import { getShapeStrokeWidth } from './itemDefaults';
import { comparePaintOrder } from './paintOrder';
import type { Scene } from './Scene';

const ARROW_SEGMENT_COUNT = 16;

/** Returns the centre line of a stroke or an arrow, and the closed outline of any other item's box. */
function getItemPolyline(item: BoardItem, scene: Scene): Point[] {
  if (item.type === 'stroke') {
    return getWorldPoints(item.content.points, item);
  }
  if (isArrowItem(item)) {
    return flattenCurve(getArrowCurve(item, scene), ARROW_SEGMENT_COUNT);
  }
  const corners = getBoxCorners(item);
  return [...corners, corners[0]];
}

function isPointInShape(point: Point, shape: ShapeItem, margin: number): boolean {
  return shape.content.kind === 'ellipse'
    ? isPointInEllipse(point, shape, margin)
    : shape.content.kind === 'rectangle' && isPointInBox(point, shape, margin);
}

function isShapeHit(shape: ShapeItem, scene: Scene, point: Point, tolerance: number): boolean {
  const margin = tolerance + getShapeStrokeWidth(shape) / 2;
  if (shape.content.kind === 'arrow') {
    return isPolylineNearSegment(getItemPolyline(shape, scene), point, point, margin);
  }
  const isHollow = !shape.style.fillColor && !getItemText(shape);
  return (
    isPointInShape(point, shape, margin) && !(isHollow && isPointInShape(point, shape, -margin))
  );
}

function isFrameHit(frame: FrameItem, point: Point, tolerance: number): boolean {
  const titleBounds = { minX: 0, minY: getFrameTitleArea(frame).y, maxX: frame.w, maxY: 0 };
  return (
    isPointInBounds(toBoxPoint(point, frame), expandBounds(titleBounds, tolerance)) ||
    (isPointInBox(point, frame, tolerance) && !isPointInBox(point, frame, -tolerance))
  );
}

function isItemHit(item: BoardItem, scene: Scene, point: Point, tolerance: number): boolean {
  switch (item.type) {
    case 'stroke': {
      const margin = tolerance + item.content.width / 2;
      return isPolylineNearSegment(getItemPolyline(item, scene), point, point, margin);
    }
    case 'shape':
      return isShapeHit(item, scene, point, tolerance);
    case 'frame':
      return isFrameHit(item, point, tolerance);
    default:
      return isPointInBox(point, item, tolerance);
  }
}

/**
 * Returns the topmost item at `point`, else the topmost within `tolerance` world units, else the
 * hollow shape around it. Lines always get the tolerance. A frame is hit on its title and border only.
 */
export function findItemAtPoint(
  scene: Scene,
  point: Point,
  tolerance: number,
  isCandidate: (item: BoardItem) => boolean = () => true,
): BoardItem | undefined {
  const candidates = scene
    .findItemsInBounds(expandBounds(getPointsBounds([point]), tolerance))
    .filter(isCandidate)
    .sort((first, second) => comparePaintOrder(second, first));
  const isLine = (item: BoardItem): boolean => item.type === 'stroke' || isArrowItem(item);
  return (
    candidates.find(item => isItemHit(item, scene, point, isLine(item) ? tolerance : 0)) ??
    candidates.find(item => !isLine(item) && isItemHit(item, scene, point, tolerance)) ??
    candidates.find(item => item.type === 'shape' && isPointInShape(point, item, 0))
  );
}

/** Returns the strokes whose ink is within `tolerance` world units of the segment. */
export function findStrokesAlongSegment(
  scene: Scene,
  start: Point,
  end: Point,
  tolerance: number,
): StrokeItem[] {
  return scene
    .findItemsInBounds(expandBounds(getPointsBounds([start, end]), tolerance))
    .filter(item => item.type === 'stroke')
    .filter(stroke => {
      const margin = tolerance + stroke.content.width / 2;
      return isPolylineNearSegment(getItemPolyline(stroke, scene), start, end, margin);
    });
}

/** Returns, in paint order, the items whose line or outline touches `area`, and the frames entirely inside it. */
export function findItemsInArea(scene: Scene, area: Bounds): BoardItem[] {
  const corners = getBoxCorners(convertBoundsToBox(area));
  const isInArea = (point: Point): boolean => isPointInBounds(point, area);
  const isCrossingEdge = (polyline: Point[]): boolean =>
    corners.some((corner, index) =>
      isPolylineNearSegment(polyline, corner, corners[index + 1] ?? corners[0], 0),
    );
  return scene
    .findItemsInBounds(area)
    .filter(item => {
      const polyline = getItemPolyline(item, scene);
      return item.type === 'frame'
        ? polyline.every(isInArea)
        : polyline.some(isInArea) || isCrossingEdge(polyline);
    })
    .sort(comparePaintOrder);
}
