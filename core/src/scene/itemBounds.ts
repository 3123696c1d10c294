import { expandBounds, getPointsBounds, mergeBounds } from '../geometry/bounds';
import { fromBoxPoint, getBoxBounds } from '../geometry/boxes';
import type { Bounds } from '../geometry/types';
import type { BoardItem, FrameItem, ShapeItem } from '../protocol/boardItems';
import { getFrameTitleArea, getNoteScale } from '../text/itemText';
import { getArrowCurve, getArrowHead, isArrowItem, type ItemSource } from './arrows';
import { getShapeStrokeWidth } from './itemDefaults';

export const NOTE_SHADOW_OFFSET = 2;

function getShapeBounds(shape: ShapeItem, source: ItemSource): Bounds {
  const strokeWidth = getShapeStrokeWidth(shape);
  if (!isArrowItem(shape)) {
    return expandBounds(getBoxBounds(shape), strokeWidth / 2);
  }
  const curve = getArrowCurve(shape, source);
  const hull = [curve.start, curve.startControl, curve.endControl, curve.end];
  return expandBounds(
    getPointsBounds([...hull, ...getArrowHead(curve, strokeWidth)]),
    strokeWidth / 2,
  );
}

function getFrameBounds(frame: FrameItem): Bounds {
  const { y } = getFrameTitleArea(frame);
  const titleCorners = [fromBoxPoint({ x: 0, y }, frame), fromBoxPoint({ x: frame.w, y }, frame)];
  return mergeBounds(getBoxBounds(frame), getPointsBounds(titleCorners));
}

/** Returns the world bounds of all that is drawn for `item`, including its line width, shadow and title. */
export function getItemBounds(item: BoardItem, source: ItemSource): Bounds {
  switch (item.type) {
    case 'stroke':
      // Full stylus pressure draws a line wider than `width`.
      return expandBounds(getBoxBounds(item), item.content.width);
    case 'note':
      return expandBounds(getBoxBounds(item), NOTE_SHADOW_OFFSET * getNoteScale(item));
    case 'shape':
      return getShapeBounds(item, source);
    case 'frame':
      return getFrameBounds(item);
    default:
      return getBoxBounds(item);
  }
}
