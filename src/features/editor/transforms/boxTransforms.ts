import { fromBoxPoint, getBoxCenter } from '@inkhall/core/geometry/boxes';
import { interpolatePoint, rotatePoint } from '@inkhall/core/geometry/points';
import type { Box, Point, Size } from '@inkhall/core/geometry/types';

export const ORIGIN: Point = { x: 0, y: 0 };

/** Scales and rotates about `pivot`, then moves by `offset`. */
export interface Transform {
  pivot: Point;
  scale: number;
  /** In radians. */
  angle: number;
  offset: Point;
}

export const IDENTITY_TRANSFORM: Transform = { pivot: ORIGIN, scale: 1, angle: 0, offset: ORIGIN };

export function isIdentityTransform({ scale, angle, offset }: Transform): boolean {
  return scale === 1 && angle === 0 && offset.x === 0 && offset.y === 0;
}

/** A corner as fractions of the box's width and height. */
export interface Corner {
  x: number;
  y: number;
}

export const TOP_LEFT_CORNER: Corner = { x: 0, y: 0 };
export const CORNERS: Corner[] = [TOP_LEFT_CORNER, { x: 1, y: 0 }, { x: 1, y: 1 }, { x: 0, y: 1 }];

export function getOffset(start: Point, end: Point): Point {
  return { x: end.x - start.x, y: end.y - start.y };
}

export function translatePoint(point: Point, offset: Point): Point {
  return { x: point.x + offset.x, y: point.y + offset.y };
}

export function transformPoint(point: Point, { pivot, scale, angle, offset }: Transform): Point {
  return translatePoint(rotatePoint(interpolatePoint(pivot, point, scale), pivot, angle), offset);
}

export function transformBox(box: Box, transform: Transform): Box {
  const center = getBoxCenter(box);
  const centerOffset = getOffset(center, transformPoint(center, transform));
  const w = box.w * transform.scale;
  const h = box.h * transform.scale;
  return {
    x: box.x + centerOffset.x - (w - box.w) / 2,
    y: box.y + centerOffset.y - (h - box.h) / 2,
    w,
    h,
    rotation: (box.rotation + transform.angle) % (2 * Math.PI),
  };
}

export function getCenteredBox(center: Point, { width, height }: Size): Box {
  return { x: center.x - width / 2, y: center.y - height / 2, w: width, h: height, rotation: 0 };
}

export function getOppositeCorner(corner: Corner): Corner {
  return { x: 1 - corner.x, y: 1 - corner.y };
}

export function getCornerPoint(box: Box, corner: Corner): Point {
  return fromBoxPoint({ x: corner.x * box.w, y: corner.y * box.h }, box);
}

/** Returns `box` with `size`, and with `fixedCorner` at the same world position. */
export function resizeBox(box: Box, size: Size, fixedCorner: Corner): Box {
  const resizedBox = { x: box.x, y: box.y, w: size.width, h: size.height, rotation: box.rotation };
  const correction = getOffset(
    getCornerPoint(resizedBox, fixedCorner),
    getCornerPoint(box, fixedCorner),
  );
  return { ...resizedBox, ...translatePoint(resizedBox, correction) };
}

/** Returns the size of `box` after `corner` moves by `worldOffset`. It is negative past the opposite corner. */
export function getDraggedSize(box: Box, corner: Corner, worldOffset: Point): Size {
  const { x, y } = rotatePoint(worldOffset, ORIGIN, -box.rotation);
  return { width: box.w + (corner.x === 0 ? -x : x), height: box.h + (corner.y === 0 ? -y : y) };
}

/** Returns the uniform scale that brings the size of `box` closest to `size`. */
export function getUniformScale(box: Box, size: Size): number {
  const squaredDiagonal = box.w ** 2 + box.h ** 2;
  return squaredDiagonal === 0 ? 1 : (size.width * box.w + size.height * box.h) / squaredDiagonal;
}
