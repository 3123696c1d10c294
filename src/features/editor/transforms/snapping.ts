import { mergeBounds } from '@inkhall/core/geometry/bounds';
import type { Bounds, Point } from '@inkhall/core/geometry/types';

const SNAP_ANGLE_INTERVAL_RADIANS = Math.PI / 4;
const SNAP_ANGLE_TOLERANCE_RADIANS = (3 * Math.PI) / 180;

const AXIS_KEYS = {
  x: { min: 'minX', max: 'maxX' },
  y: { min: 'minY', max: 'maxY' },
} as const;
type Axis = keyof typeof AXIS_KEYS;

interface Alignment {
  /** The coordinate of the target's edge or centre. */
  position: number;
  correction: number;
  target: Bounds;
}

export interface Snap {
  /** What to add to the position of the snapped bounds. */
  correction: Point;
  /** Lines, as bounds with zero width or height. */
  guides: Bounds[];
}

function getSnapPositions(bounds: Bounds, axis: Axis): number[] {
  const { min, max } = AXIS_KEYS[axis];
  return [(bounds[min] + bounds[max]) / 2, bounds[min], bounds[max]];
}

function findClosestAlignment(
  bounds: Bounds,
  targets: Bounds[],
  axis: Axis,
  tolerance: number,
): Alignment | undefined {
  const ownPositions = getSnapPositions(bounds, axis);
  let closest: Alignment | undefined;
  for (const target of targets) {
    for (const position of getSnapPositions(target, axis)) {
      for (const ownPosition of ownPositions) {
        const correction = position - ownPosition;
        if (Math.abs(correction) < Math.abs(closest?.correction ?? tolerance)) {
          closest = { position, correction, target };
        }
      }
    }
  }
  return closest;
}

/** Returns the line along the alignment that spans both `bounds` and the target. */
function getGuide(bounds: Bounds, { position, target }: Alignment, axis: Axis): Bounds {
  const { min, max } = AXIS_KEYS[axis];
  return { ...mergeBounds(bounds, target), [min]: position, [max]: position };
}

/** Aligns an edge or the centre of `bounds` with the closest one of `targets` within `tolerance`, on each axis. */
export function snapBounds(bounds: Bounds, targets: Bounds[], tolerance: number): Snap {
  const snap: Snap = { correction: { x: 0, y: 0 }, guides: [] };
  for (const axis of ['x', 'y'] as const) {
    const alignment = findClosestAlignment(bounds, targets, axis, tolerance);
    if (alignment) {
      snap.correction[axis] = alignment.correction;
      snap.guides.push(getGuide(bounds, alignment, axis));
    }
  }
  return snap;
}

/** Returns the nearest multiple of 45° when `angle` is close to it, and `angle` otherwise. */
export function snapAngle(angle: number): number {
  const nearestAngle =
    Math.round(angle / SNAP_ANGLE_INTERVAL_RADIANS) * SNAP_ANGLE_INTERVAL_RADIANS;
  return Math.abs(nearestAngle - angle) <= SNAP_ANGLE_TOLERANCE_RADIANS ? nearestAngle : angle;
}
