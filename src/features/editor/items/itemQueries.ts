import { getPointsBounds, mergeBounds } from '@inkhall/core/geometry/bounds';
import { getBoxBounds, isPointInBox } from '@inkhall/core/geometry/boxes';
import type { Bounds, Point } from '@inkhall/core/geometry/types';
import type { BoardItem, FrameItem, KnownItem } from '@inkhall/core/protocol/boardItems';
import { getAttachedItemIds, isArrowItem, type ItemSource } from '@inkhall/core/scene/arrows';
import { getItemBounds } from '@inkhall/core/scene/itemBounds';
import type { Scene } from '@inkhall/core/scene/Scene';
import { minBy, union } from 'es-toolkit';

export function isSupportedItem(item: BoardItem | undefined): item is KnownItem {
  return item !== undefined && item.type !== 'unsupported';
}

export function isLockedItem(item: BoardItem): boolean {
  return item.style.locked === true;
}

export function isEditableItem(item: BoardItem | undefined): boolean {
  return isSupportedItem(item) && !isLockedItem(item);
}

/** Returns those of `items` that are live, supported and unlocked in `scene` now. */
export function filterEditableItems<Item extends KnownItem>(items: Item[], scene: Scene): Item[] {
  return items.filter(item => isEditableItem(scene.getItem(item.id)));
}

/** Whether `item` is an arrow whose position follows entirely from two live items. */
function isFullyAttachedArrow(item: KnownItem, scene: Scene): boolean {
  return (
    isArrowItem(item) &&
    getAttachedItemIds(item).filter(itemId => scene.getItem(itemId)).length === 2
  );
}

function findFrameContents(frame: FrameItem, scene: Scene): KnownItem[] {
  const isLargerThanFrame = (item: KnownItem): boolean => item.w > frame.w && item.h > frame.h;
  return scene
    .findItemsInFrame(frame)
    .filter(isSupportedItem)
    .filter(item => !isLargerThanFrame(item) && !isFullyAttachedArrow(item, scene));
}

/** Returns `items` and the supported items that lie in the frames among them. */
export function includeFrameContents(items: KnownItem[], scene: Scene): KnownItem[] {
  const contents = items.flatMap(item =>
    item.type === 'frame' ? findFrameContents(item, scene) : [],
  );
  return union(items, contents);
}

/** Returns the smallest frame that contains `point`. */
export function findFrameAtPoint(scene: Scene, point: Point): FrameItem | undefined {
  const frames = scene
    .findItemsInBounds(getPointsBounds([point]))
    .filter(item => item.type === 'frame')
    .filter(frame => isPointInBox(point, frame));
  return minBy(frames, frame => frame.w * frame.h);
}

/** Returns the bounds of the boxes of `items`, which must not be empty, with arrows where they are drawn. */
export function getGroupBounds(items: KnownItem[], source: ItemSource): Bounds {
  return items
    .map(item => (isArrowItem(item) ? getItemBounds(item, source) : getBoxBounds(item)))
    .reduce(mergeBounds);
}
