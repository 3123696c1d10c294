import { MAX_ZOOM, MIN_ZOOM } from '@inkhall/core/geometry/camera';
import type { Camera, Size } from '@inkhall/core/geometry/types';
import type { Viewport } from '@inkhall/core/protocol/realtime';
import { clamp } from 'es-toolkit';

/** A phone must go below MIN_ZOOM to show all that a 4K display shows at MIN_ZOOM. */
const MIN_FOLLOWER_ZOOM = MIN_ZOOM / 12;

/** Returns the camera that fits all of `viewport` into `size`. A viewport with no size keeps its zoom. */
export function getFollowerCamera(viewport: Viewport, size: Size): Camera {
  const { x, y, zoom, width, height } = viewport;
  const scale = width && height ? Math.min(size.width / width, size.height / height) : 1;
  return { x, y, zoom: clamp(zoom * scale, MIN_FOLLOWER_ZOOM, MAX_ZOOM) };
}
