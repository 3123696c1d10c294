import { expandBounds } from '@inkhall/core/geometry/bounds';
import { convertBoundsToBox, getBoxCorners, isPointInBox } from '@inkhall/core/geometry/boxes';
import type { Bounds, Box } from '@inkhall/core/geometry/types';
import type { BoardItem } from '@inkhall/core/protocol/boardItems';
import { isArrowItem } from '@inkhall/core/scene/arrows';
import { getItemBounds } from '@inkhall/core/scene/itemBounds';
import type { Scene } from '@inkhall/core/scene/Scene';

/** The part of `gap` that must be clear. The rest allows for shadows and slightly rotated neighbours. */
const MIN_GAP_RATIO = 0.25;

export function isBoundsInBox(bounds: Bounds, box: Box): boolean {
  return getBoxCorners(convertBoundsToBox(bounds)).every(corner => isPointInBox(corner, box));
}

/** Returns the items that new content in `bounds` would cover. A frame, shape or page around it is its background. */
export function findObstacles(scene: Scene, bounds: Bounds, gap: number): BoardItem[] {
  const isBackground = (item: BoardItem): boolean =>
    item.type !== 'note' && item.type !== 'text' && isBoundsInBox(bounds, item);
  return scene
    .findItemsInBounds(expandBounds(bounds, gap * MIN_GAP_RATIO))
    .filter(item => !isArrowItem(item) && !isBackground(item));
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
