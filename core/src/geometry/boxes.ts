import { rotatePoint } from './points';
import type { Bounds, Box, Point } from './types';

export function getBoxCenter(box: Box): Point {
  return { x: box.x + box.w / 2, y: box.y + box.h / 2 };
}

/** Converts to box coordinates, which run from (0, 0) to (`w`, `h`) at any rotation. */
export function toBoxPoint(worldPoint: Point, box: Box): Point {
  const { x, y } = rotatePoint(worldPoint, getBoxCenter(box), -box.rotation);
  return { x: x - box.x, y: y - box.y };
}

/** Converts from box coordinates to world coordinates. */
export function fromBoxPoint(boxPoint: Point, box: Box): Point {
  const unrotatedPoint = { x: box.x + boxPoint.x, y: box.y + boxPoint.y };
  return rotatePoint(unrotatedPoint, getBoxCenter(box), box.rotation);
}

/** Returns the corners in world coordinates, clockwise from the top-left one. */
export function getBoxCorners(box: Box): [Point, Point, Point, Point] {
  return [
    fromBoxPoint({ x: 0, y: 0 }, box),
    fromBoxPoint({ x: box.w, y: 0 }, box),
    fromBoxPoint({ x: box.w, y: box.h }, box),
    fromBoxPoint({ x: 0, y: box.h }, box),
  ];
}

export function getBoxBounds(box: Box): Bounds {
  const cosine = Math.cos(box.rotation);
  const sine = Math.sin(box.rotation);
  const halfWidth = (Math.abs(box.w * cosine) + Math.abs(box.h * sine)) / 2;
  const halfHeight = (Math.abs(box.w * sine) + Math.abs(box.h * cosine)) / 2;
  const { x, y } = getBoxCenter(box);
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

export function convertBoundsToBox({ minX, minY, maxX, maxY }: Bounds): Box {
  return { x: minX, y: minY, w: maxX - minX, h: maxY - minY, rotation: 0 };
}

/** A positive `margin` enlarges the box on every side, and a negative one shrinks it. */
export function isPointInBox(worldPoint: Point, box: Box, margin = 0): boolean {
  const { x, y } = toBoxPoint(worldPoint, box);
  return x >= -margin && x <= box.w + margin && y >= -margin && y <= box.h + margin;
}

/** Like `isPointInBox`, for the ellipse inscribed in `box`. */
export function isPointInEllipse(worldPoint: Point, box: Box, margin = 0): boolean {
  const { x, y } = toBoxPoint(worldPoint, box);
  const radiusX = box.w / 2 + margin;
  const radiusY = box.h / 2 + margin;
  return (
    radiusX > 0 &&
    radiusY > 0 &&
    Math.hypot((x - box.w / 2) / radiusX, (y - box.h / 2) / radiusY) <= 1
  );
}
