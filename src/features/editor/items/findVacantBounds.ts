import { expandBounds } from '@inkhall/core/geometry/bounds';
import { convertBoundsToBox, getBoxCorners, isPointInBox } from '@inkhall/core/geometry/boxes';
import type { Bounds } from '@inkhall/core/geometry/types';
import type { BoardItem } from '@inkhall/core/protocol/boardItems';
import { isArrowItem } from '@inkhall/core/scene/arrows';
import { getItemBounds } from '@inkhall/core/scene/itemBounds';
import type { Scene } from '@inkhall/core/scene/Scene';

/** The part of `gap` that must be clear. The rest allows for shadows and slightly rotated neighbours. */
const MIN_GAP_RATIO = 0.25;

/** Returns the items that new content in `bounds` would collide with. One that contains it, such as a frame, is its background. */
export function findObstacles(scene: Scene, bounds: Bounds, gap: number): BoardItem[] {
  const paddedBounds = expandBounds(bounds, gap * MIN_GAP_RATIO);
  const corners = getBoxCorners(convertBoundsToBox(paddedBounds));
  return scene
    .findItemsInBounds(paddedBounds)
    .filter(item => !isArrowItem(item) && !corners.every(corner => isPointInBox(corner, item)));
}

/** Moves `initialBounds` to the right until it is clear of every obstacle. */
export function findVacantBounds(scene: Scene, initialBounds: Bounds, gap: number): Bounds {
  const width = initialBounds.maxX - initialBounds.minX;
  let bounds = initialBounds;
  for (;;) {
    const minX = findObstacles(scene, bounds, gap).reduce(
      (x, item) => Math.max(x, getItemBounds(item, scene).maxX + gap),
      bounds.minX,
    );
    if (minX === bounds.minX) {
      return bounds;
    }
    bounds = { ...bounds, minX, maxX: minX + width };
  }
}
