import { getFittedCamera, getVisibleBounds } from '@inkhall/core/geometry/camera';
import type { Camera, Insets, Size } from '@inkhall/core/geometry/types';
import { getItemBounds } from '@inkhall/core/scene/itemBounds';
import type { Scene } from '@inkhall/core/scene/Scene';
import { maxBy } from 'es-toolkit';

export const HOME_CAMERA: Camera = { x: 0, y: 0, zoom: 1 };
/** In points. */
const CONTENT_MARGIN = 16;

/** Returns the camera that shows all of `scene` clear of the controls at `controlInsets`. */
export function getContentCamera(
  scene: Scene,
  size: Size,
  controlInsets: Partial<Insets>,
  maxZoom: number,
): Camera {
  const contentBounds = scene.getContentBounds();
  if (!contentBounds) {
    return HOME_CAMERA;
  }
  const { top = 0, right = 0, bottom = 0, left = 0 } = controlInsets;
  const insets = {
    top: top + CONTENT_MARGIN,
    right: right + CONTENT_MARGIN,
    bottom: Math.min(bottom, size.height / 2) + CONTENT_MARGIN,
    left: left + CONTENT_MARGIN,
  };
  const camera = getFittedCamera(contentBounds, size, { insets, maxZoom });
  if (scene.hasItemsInBounds(getVisibleBounds(camera, size))) {
    return camera;
  }
  // The content exceeds the screen at the lowest zoom and its middle is empty, so show the newest item.
  const topItem = maxBy(scene.getItems(), item => item.z);
  const bounds = topItem ? getItemBounds(topItem, scene) : contentBounds;
  return getFittedCamera(bounds, size, { insets, maxZoom: 1 });
}
