import type { Point } from './types';

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getDistance(start: Point, end: Point): number {
  'worklet';
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns `start` for a `fraction` of 0 and `end` for 1. */
export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  'worklet';
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Rotates `point` clockwise on screen by `angle` radians about `center`. */
export function rotatePoint(point: Point, center: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const deltaX = point.x - center.x;
  const deltaY = point.y - center.y;
  return {
    x: center.x + deltaX * cosine - deltaY * sine,
    y: center.y + deltaX * sine + deltaY * cosine,
  };
}
