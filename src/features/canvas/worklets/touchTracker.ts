import { clampZoom, getAnchoredCamera, toWorldPoint } from '@inkhall/core/geometry/camera';
import { getDistance, interpolatePoint } from '@inkhall/core/geometry/points';
import type { Camera, Point, Size } from '@inkhall/core/geometry/types';

export interface Touch extends Point {
  id: number;
}

export interface Viewport {
  camera: Camera;
  size: Size;
}

/**
 * - `tool`: the first pointer goes to the pointer handler.
 * - `released`: that pointer is up. A pan that its handler requests late is still applied.
 * - `pan`: the first pointer moves the camera.
 * - `pinch`: the first two pointers move the camera; one that remains does not.
 */
type GestureMode = 'idle' | 'tool' | 'released' | 'pan' | 'pinch';

/** The world point that stays under the fingers, with the zoom and finger distance at that time. */
interface Anchor {
  worldPoint: Point;
  zoom: number;
  distance: number;
}

export interface Gesture {
  id: number;
  mode: GestureMode;
  isStylus: boolean;
  /** The pointers that are down, oldest first. Contacts beside a stylus are left out. */
  touches: Touch[];
  anchor: Anchor;
  downPoint: Point;
  lastPoint: Point;
  lastMoveMs: number;
  /** Of the first pointer, in points per millisecond. */
  velocity: Point;
}

const ZERO_POINT = { x: 0, y: 0 };
const MIN_PINCH_DISTANCE = 1;
/** Velocity is averaged over about this long, and a pointer that rests for longer has none. */
const VELOCITY_WINDOW_MS = 60;

export const IDLE_GESTURE: Gesture = {
  id: 0,
  mode: 'idle',
  isStylus: false,
  touches: [],
  anchor: { worldPoint: ZERO_POINT, zoom: 1, distance: MIN_PINCH_DISTANCE },
  downPoint: ZERO_POINT,
  lastPoint: ZERO_POINT,
  lastMoveMs: 0,
  velocity: ZERO_POINT,
};

function getPinchDistance(first: Point, second: Point): number {
  'worklet';
  return Math.max(getDistance(first, second), MIN_PINCH_DISTANCE);
}

function createAnchor(first: Point, second: Point, { camera, size }: Viewport): Anchor {
  'worklet';
  return {
    worldPoint: toWorldPoint(interpolatePoint(first, second, 0.5), camera, size),
    zoom: camera.zoom,
    distance: getPinchDistance(first, second),
  };
}

/** Anchors again for each new set of pointers, so that a finger landing or lifting moves nothing. */
function replaceTouches(gesture: Gesture, touches: Touch[], viewport: Viewport): Gesture {
  'worklet';
  const first = touches[0];
  const second = touches[1];
  return first && second
    ? { ...gesture, touches, mode: 'pinch', anchor: createAnchor(first, second, viewport) }
    : { ...gesture, touches };
}

export function addTouches(gesture: Gesture, addedTouches: Touch[], viewport: Viewport): Gesture {
  'worklet';
  if (gesture.touches.length === 0) {
    return replaceTouches({ ...IDLE_GESTURE, id: gesture.id + 1 }, addedTouches, viewport);
  }
  return gesture.isStylus
    ? gesture
    : replaceTouches(gesture, gesture.touches.concat(addedTouches), viewport);
}

/** Gives the first pointer to the pointer handler, once its type is known. */
export function startTool(gesture: Gesture, isStylus: boolean, timestampMs: number): Gesture {
  'worklet';
  const touch = gesture.touches[0];
  if (gesture.mode !== 'idle' || !touch) {
    return gesture;
  }
  return {
    ...gesture,
    mode: 'tool',
    isStylus,
    downPoint: touch,
    lastPoint: touch,
    lastMoveMs: timestampMs,
  };
}

export function moveTouches(gesture: Gesture, movedTouches: Touch[], timestampMs: number): Gesture {
  'worklet';
  const touches = gesture.touches.map(
    touch => movedTouches.find(movedTouch => movedTouch.id === touch.id) ?? touch,
  );
  const point = touches[0];
  if (!point || getDistance(point, gesture.lastPoint) === 0) {
    return { ...gesture, touches };
  }
  const elapsedMs = Math.max(timestampMs - gesture.lastMoveMs, 1);
  const latestVelocity = {
    x: (point.x - gesture.lastPoint.x) / elapsedMs,
    y: (point.y - gesture.lastPoint.y) / elapsedMs,
  };
  const weight = Math.min(elapsedMs / VELOCITY_WINDOW_MS, 1);
  const velocity = interpolatePoint(gesture.velocity, latestVelocity, weight);
  return { ...gesture, touches, lastPoint: point, lastMoveMs: timestampMs, velocity };
}

export function removeTouches(
  gesture: Gesture,
  removedTouches: Touch[],
  viewport: Viewport,
): Gesture {
  'worklet';
  const touches = gesture.touches.filter(
    touch => !removedTouches.some(removedTouch => removedTouch.id === touch.id),
  );
  return touches.length > 0
    ? replaceTouches(gesture, touches, viewport)
    : { ...gesture, touches, mode: gesture.mode === 'tool' ? 'released' : 'idle' };
}

/** Makes the first pointer pan the camera from where it went down. */
export function startPan(gesture: Gesture, viewport: Viewport): Gesture {
  'worklet';
  const anchor = createAnchor(gesture.downPoint, gesture.downPoint, viewport);
  return { ...gesture, mode: 'pan', anchor };
}

/** Returns the camera that the pointers ask for, or null when they do not move it. */
export function getGestureCamera(gesture: Gesture, size: Size): Camera | null {
  'worklet';
  const { mode, anchor, touches } = gesture;
  if (mode === 'pan') {
    return getAnchoredCamera(anchor.worldPoint, gesture.lastPoint, anchor.zoom, size);
  }
  const first = touches[0];
  const second = touches[1];
  if (!first || !second) {
    return null;
  }
  const zoom = clampZoom(anchor.zoom * (getPinchDistance(first, second) / anchor.distance));
  return getAnchoredCamera(anchor.worldPoint, interpolatePoint(first, second, 0.5), zoom, size);
}

export function getReleaseVelocity(gesture: Gesture, timestampMs: number): Point {
  'worklet';
  return timestampMs - gesture.lastMoveMs > VELOCITY_WINDOW_MS ? ZERO_POINT : gesture.velocity;
}
