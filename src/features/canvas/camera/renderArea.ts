import { expandBounds } from '@inkhall/core/geometry/bounds';
import { getVisibleBounds } from '@inkhall/core/geometry/camera';
import type { Bounds, Camera } from '@inkhall/core/geometry/types';
import type { CanvasState } from '../types';

/** The part of the world that is drawn into bitmaps, and the zoom at which they are drawn. */
export interface RenderArea {
  bounds: Bounds;
  zoom: number;
}

/** In points around the screen. */
const RENDER_MARGIN = 64;
/** A moving camera scales the bitmaps within this range before they are drawn again. */
const MIN_BITMAP_SCALE = 0.7;
const MAX_BITMAP_SCALE = 2;
/** At rest, a scale this close to 1 shifts no pixel on a phone's screen. */
const SCALE_TOLERANCE = 1e-4;

export function getRenderArea(
  camera: Camera,
  { size, isCameraMoving }: Pick<CanvasState, 'size' | 'isCameraMoving'>,
  previousZoom: number,
): RenderArea {
  const scale = camera.zoom / previousZoom;
  const canReuseBitmaps = isCameraMoving
    ? scale >= MIN_BITMAP_SCALE && scale <= MAX_BITMAP_SCALE
    : Math.abs(scale - 1) < SCALE_TOLERANCE;
  return {
    bounds: expandBounds(getVisibleBounds(camera, size), RENDER_MARGIN / camera.zoom),
    zoom: canReuseBitmaps ? previousZoom : camera.zoom,
  };
}
