import {
  convertBoundsToBox,
  fromBoxPoint,
  getBoxCenter,
  isPointInBox,
} from '@inkhall/core/geometry/boxes';
import { toScreenPoint } from '@inkhall/core/geometry/camera';
import { getDistance } from '@inkhall/core/geometry/points';
import type { Box, Camera, Point, Size } from '@inkhall/core/geometry/types';
import type { KnownItem } from '@inkhall/core/protocol/boardItems';
import { getArrowCurve, isArrowItem, type ItemSource } from '@inkhall/core/scene/arrows';
import { minBy } from 'es-toolkit';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/tokens';
import { ARROW_END_NAMES, type ArrowEndName } from '../connectors/connectors';
import { getGroupBounds, isLockedItem } from '../items/itemQueries';
import { CORNERS, getCenteredBox, getCornerPoint, type Corner } from '../transforms/boxTransforms';

/** In screen points. */
const OUTLINE_PADDING = 4;
const MIN_OUTLINE_SIZE = 24;
export const ROTATE_HANDLE_DISTANCE = 42;
const TEXT_WIDTH_HANDLE_DISTANCE = 20;
/** On a smaller outline the corner targets move outward, which leaves its centre free for a move. */
const MIN_CORNER_TARGET_SPACING = MIN_TOUCH_TARGET + 20;

const TARGET_SIZE = { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET };

export interface Viewport {
  camera: Camera;
  size: Size;
}

type HandleRole =
  | { kind: 'resize'; corner: Corner }
  | { kind: 'rotate' }
  | { kind: 'textWidth' }
  | { kind: 'arrowEnd'; endName: ArrowEndName };

/** `point` is where the handle is drawn. Its touch target is centred there unless `targetPoint` is set. */
export type Handle = HandleRole & { point: Point; targetPoint?: Point };

/** The selection as it is drawn, in screen points. */
export interface SelectionGeometry {
  outline: Box;
  handles: Handle[];
}

/** Returns the world box of `items`, which must not be empty. Only a single item's box is rotated. */
export function getSelectionBox(items: KnownItem[], source: ItemSource): Box {
  const [firstItem] = items;
  return items.length === 1 && !isArrowItem(firstItem)
    ? firstItem
    : convertBoundsToBox(getGroupBounds(items, source));
}

function enlargeBox(box: Box, minSize: number): Box {
  const size = { width: Math.max(box.w, minSize), height: Math.max(box.h, minSize) };
  return { ...getCenteredBox(getBoxCenter(box), size), rotation: box.rotation };
}

export function toScreenBox(worldBox: Box, viewport: Viewport, padding = 0): Box {
  const { zoom } = viewport.camera;
  const size = { width: worldBox.w * zoom + 2 * padding, height: worldBox.h * zoom + 2 * padding };
  const center = toScreenPoint(getBoxCenter(worldBox), viewport.camera, viewport.size);
  return { ...getCenteredBox(center, size), rotation: worldBox.rotation };
}

export function getOutline(worldBox: Box, viewport: Viewport): Box {
  return enlargeBox(toScreenBox(worldBox, viewport, OUTLINE_PADDING), MIN_OUTLINE_SIZE);
}

function getBoxHandles(outline: Box): Handle[] {
  const targetBox = enlargeBox(outline, MIN_CORNER_TARGET_SPACING);
  const rotatePosition = { x: outline.w / 2, y: outline.h + ROTATE_HANDLE_DISTANCE };
  return [
    ...CORNERS.map((corner): Handle => ({
      kind: 'resize',
      corner,
      point: getCornerPoint(outline, corner),
      targetPoint: getCornerPoint(targetBox, corner),
    })),
    { kind: 'rotate', point: fromBoxPoint(rotatePosition, outline) },
  ];
}

function getHandles(
  items: KnownItem[],
  outline: Box,
  source: ItemSource,
  { camera, size }: Viewport,
): Handle[] {
  if (items.some(isLockedItem)) {
    return [];
  }
  const onlyItem = items.length === 1 ? items[0] : undefined;
  if (onlyItem && isArrowItem(onlyItem)) {
    const curve = getArrowCurve(onlyItem, source);
    return ARROW_END_NAMES.map(endName => ({
      kind: 'arrowEnd',
      endName,
      point: toScreenPoint(curve[endName], camera, size),
    }));
  }
  if (onlyItem?.type === 'text') {
    const position = { x: outline.w + TEXT_WIDTH_HANDLE_DISTANCE, y: outline.h / 2 };
    return [
      ...getBoxHandles(outline),
      { kind: 'textWidth', point: fromBoxPoint(position, outline) },
    ];
  }
  return getBoxHandles(outline);
}

/** Returns null for an empty selection. */
export function getSelectionGeometry(
  items: KnownItem[],
  source: ItemSource,
  viewport: Viewport,
): SelectionGeometry | null {
  if (items.length === 0) {
    return null;
  }
  const outline = getOutline(getSelectionBox(items, source), viewport);
  return { outline, handles: getHandles(items, outline, source, viewport) };
}

/** Returns the nearest handle whose touch target contains `screenPoint`. */
export function findHandle(
  { outline, handles }: SelectionGeometry,
  screenPoint: Point,
): Handle | undefined {
  const touchedHandles = handles.filter(({ point, targetPoint = point }) => {
    const target = { ...getCenteredBox(targetPoint, TARGET_SIZE), rotation: outline.rotation };
    return isPointInBox(screenPoint, target);
  });
  return minBy(touchedHandles, handle => getDistance(handle.point, screenPoint));
}
