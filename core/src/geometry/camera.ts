import { getBoundsCenter, getBoundsSize } from './bounds';
import { clampNumber, interpolatePoint } from './points';
import type { Bounds, Camera, Insets, Point, Size } from './types';

export const MIN_ZOOM = 0.02;
export const MAX_ZOOM = 32;

export function clampZoom(zoom: number): number {
  'worklet';
  return clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);
}

export function toWorldPoint(screenPoint: Point, camera: Camera, size: Size): Point {
  'worklet';
  return {
    x: camera.x + (screenPoint.x - size.width / 2) / camera.zoom,
    y: camera.y + (screenPoint.y - size.height / 2) / camera.zoom,
  };
}

export function toScreenPoint(worldPoint: Point, camera: Camera, size: Size): Point {
  'worklet';
  return {
    x: (worldPoint.x - camera.x) * camera.zoom + size.width / 2,
    y: (worldPoint.y - camera.y) * camera.zoom + size.height / 2,
  };
}

/** Returns the camera that shows `worldPoint` at `screenPoint`. */
export function getAnchoredCamera(
  worldPoint: Point,
  screenPoint: Point,
  zoom: number,
  size: Size,
): Camera {
  'worklet';
  return {
    x: worldPoint.x - (screenPoint.x - size.width / 2) / zoom,
    y: worldPoint.y - (screenPoint.y - size.height / 2) / zoom,
    zoom,
  };
}

/** Changes the zoom at a constant rate, and moves every world point along a straight line on screen. */
export function interpolateCamera(start: Camera, end: Camera, fraction: number): Camera {
  'worklet';
  const zoomRatio = end.zoom / start.zoom;
  const isZoomConstant = Math.abs(zoomRatio - 1) < 1e-6;
  const panFraction = isZoomConstant
    ? fraction
    : (1 - zoomRatio ** -fraction) / (1 - 1 / zoomRatio);
  const { x, y } = interpolatePoint(start, end, panFraction);
  return { x, y, zoom: start.zoom * zoomRatio ** fraction };
}

export function getVisibleBounds(camera: Camera, size: Size): Bounds {
  const topLeft = toWorldPoint({ x: 0, y: 0 }, camera, size);
  const bottomRight = toWorldPoint({ x: size.width, y: size.height }, camera, size);
  return { minX: topLeft.x, minY: topLeft.y, maxX: bottomRight.x, maxY: bottomRight.y };
}

interface CameraFitOptions {
  insets?: Partial<Insets>;
  minZoom?: number;
  maxZoom?: number;
}

/** Returns the camera that centres `bounds` in the part of `size` inside `insets`, as large as fits. */
export function getFittedCamera(
  bounds: Bounds,
  size: Size,
  { insets = {}, minZoom = MIN_ZOOM, maxZoom = MAX_ZOOM }: CameraFitOptions = {},
): Camera {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  const availableWidth = Math.max(size.width - left - right, 1);
  const availableHeight = Math.max(size.height - top - bottom, 1);
  const { width, height } = getBoundsSize(bounds);
  const fittedZoom = Math.min(availableWidth / width, availableHeight / height);
  return getAnchoredCamera(
    getBoundsCenter(bounds),
    { x: left + availableWidth / 2, y: top + availableHeight / 2 },
    clampNumber(fittedZoom, minZoom, maxZoom),
    size,
  );
}
