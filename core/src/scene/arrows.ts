import { getPointsBounds } from '../geometry/bounds';
import { convertBoundsToBox, fromBoxPoint, getBoxCenter, toBoxPoint } from '../geometry/boxes';
import { getDistance, interpolatePoint, rotatePoint } from '../geometry/points';
import type { Box, Curve, Point } from '../geometry/types';
import type { BoardItem, ShapeItem } from '../protocol/boardItems';
import { getWorldPoints } from './contentPoints';
import { getShapeStrokeWidth } from './itemDefaults';

type ArrowContent = Extract<ShapeItem['content'], { kind: 'arrow' }>;
export type ArrowItem = ShapeItem & { content: ArrowContent };

/** Finds the items that arrows attach to. A Scene is one. */
export interface ItemSource {
  getItem(itemId: string): BoardItem | undefined;
}

const GAP_IN_STROKE_WIDTHS = 2;
const HEAD_LENGTH_IN_STROKE_WIDTHS = 5;
const HEAD_ANGLE_RADIANS = 0.62;
/** How far a connector leaves its item at a right angle, relative to the distance between its ends. */
const CONTROL_DISTANCE_RATIO = 0.45;

export function isArrowItem(item: BoardItem): item is ArrowItem {
  return item.type === 'shape' && item.content.kind === 'arrow';
}

/** Arrows are excluded so that no arrow's position depends on another's. */
export function canAttachArrow(item: BoardItem): boolean {
  return !isArrowItem(item);
}

/** Item ids are in lower case, but another edition may write a UUID in upper case. */
export function getAttachedItemIds({ content }: ArrowItem): string[] {
  return [content.startItemId, content.endItemId]
    .filter(itemId => typeof itemId === 'string')
    .map(itemId => itemId.toLowerCase());
}

function findTarget(itemId: string | null | undefined, source: ItemSource): Box | undefined {
  const item = itemId ? source.getItem(itemId.toLowerCase()) : undefined;
  return item && canAttachArrow(item) ? item : undefined;
}

/** Returns the point `distance` outside the middle of the side of `box` that faces `facedPoint`. */
function getSidePoint(box: Box, facedPoint: Point, distance: number): Point {
  const { x, y } = toBoxPoint(facedPoint, box);
  const isLeftOrRight = Math.max(-x, x - box.w) >= Math.max(-y, y - box.h);
  const sidePoint = isLeftOrRight
    ? { x: x < box.w / 2 ? -distance : box.w + distance, y: box.h / 2 }
    : { x: box.w / 2, y: y < box.h / 2 ? -distance : box.h + distance };
  return fromBoxPoint(sidePoint, box);
}

/** Returns the arrow's line in world coordinates. An end whose item is missing uses its stored point. */
export function getArrowCurve(arrow: ArrowItem, source: ItemSource): Curve {
  const { content } = arrow;
  const [storedStart = arrow, storedEnd = arrow] = getWorldPoints(
    [content.start, content.end],
    arrow,
  );
  const startTarget = findTarget(content.startItemId, source);
  const endTarget = findTarget(content.endItemId, source);
  const startCenter = startTarget ? getBoxCenter(startTarget) : storedStart;
  const endCenter = endTarget ? getBoxCenter(endTarget) : storedEnd;
  const getStartPoint = (distance: number): Point =>
    startTarget ? getSidePoint(startTarget, endCenter, distance) : storedStart;
  const getEndPoint = (distance: number): Point =>
    endTarget ? getSidePoint(endTarget, startCenter, distance) : storedEnd;

  const gap = getShapeStrokeWidth(arrow) * GAP_IN_STROKE_WIDTHS;
  const start = getStartPoint(gap);
  const end = getEndPoint(gap);
  const controlDistance = gap + getDistance(start, end) * CONTROL_DISTANCE_RATIO;
  return {
    start,
    startControl: getStartPoint(controlDistance),
    endControl: getEndPoint(controlDistance),
    end,
  };
}

/** Returns the polyline of the open head at the end of `curve`; an arrow of zero length has none. */
export function getArrowHead(curve: Curve, strokeWidth: number): Point[] {
  const { start, startControl, endControl, end } = curve;
  const tail = [endControl, startControl, start].find(point => getDistance(point, end) > 0);
  if (!tail) {
    return [];
  }
  const length = Math.min(strokeWidth * HEAD_LENGTH_IN_STROKE_WIDTHS, getDistance(start, end) / 2);
  const base = interpolatePoint(end, tail, length / getDistance(end, tail));
  return [
    rotatePoint(base, end, HEAD_ANGLE_RADIANS),
    end,
    rotatePoint(base, end, -HEAD_ANGLE_RADIANS),
  ];
}

/** Returns the box and the content points that store an arrow between two world points. */
export function getArrowFields(
  start: Point,
  end: Point,
): Box & { content: Pick<ArrowContent, 'start' | 'end'> } {
  const box = convertBoundsToBox(getPointsBounds([start, end]));
  return {
    ...box,
    content: { start: [start.x - box.x, start.y - box.y], end: [end.x - box.x, end.y - box.y] },
  };
}
