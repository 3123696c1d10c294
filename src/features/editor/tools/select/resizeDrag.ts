import { getPointsBounds } from '@inkhall/core/geometry/bounds';
import type { Box, Point } from '@inkhall/core/geometry/types';
import type { KnownItem, TextItem } from '@inkhall/core/protocol/boardItems';
import { buildUpdateEdits } from '../../items/itemEdits';
import { filterEditableItems } from '../../items/itemQueries';
import { fitTextBox } from '../../text/textDraft';
import {
  IDENTITY_TRANSFORM,
  getCornerPoint,
  getDraggedSize,
  getOffset,
  getOppositeCorner,
  getUniformScale,
  resizeBox,
  translatePoint,
  type Corner,
} from '../../transforms/boxTransforms';
import { GroupTransform } from '../../transforms/GroupTransform';
import { SnapTargets } from '../../transforms/SnapTargets';
import type { Editor } from '../../types';
import { MIN_DRAGGED_SIZE, previewBoxItem } from '../boxCreation';
import type { Drag } from '../types';

const TOP_RIGHT_CORNER: Corner = { x: 1, y: 0 };

/** Returns the least that a drag can leave of `length`. A side that is already smaller stays as it is. */
function getMinLength({ canvas }: Editor, length: number): number {
  return Math.min(MIN_DRAGGED_SIZE / canvas.getCamera().zoom, length);
}

/** Redraws one item in the box that `getBox` returns for the pointer's offset, so its text wraps live. */
function startReshapeDrag(
  editor: Editor,
  item: KnownItem,
  downPoint: Point,
  getBox: (offset: Point) => Box,
): Drag {
  let box: Box = item;
  return {
    kind: 'drag',
    hasEdgeScrolling: true,
    updateDrag({ worldPoint }) {
      box = getBox(getOffset(downPoint, worldPoint));
      previewBoxItem(editor, { ...item, ...box });
    },
    commitDrag() {
      editor.applyEdits(
        buildUpdateEdits(filterEditableItems([item], editor.canvas.scene), () => box),
      );
    },
  };
}

function startStretchDrag(editor: Editor, item: KnownItem, downPoint: Point, corner: Corner): Drag {
  const snapTargets = new SnapTargets(editor.canvas, new Set([item.id]));
  // A stroke axis of zero extent is never scaled, so enlarging its box would only displace the stroke.
  const limitLength = (length: number, originalLength: number): number =>
    originalLength === 0 ? 0 : Math.max(length, getMinLength(editor, originalLength));

  return startReshapeDrag(editor, item, downPoint, offset => {
    const cornerPoint = translatePoint(getCornerPoint(item, corner), offset);
    const { correction, guides } = snapTargets.findSnap(getPointsBounds([cornerPoint]));
    editor.preview.showFeedback({ guides });
    const { width, height } = getDraggedSize(item, corner, translatePoint(offset, correction));
    const size = { width: limitLength(width, item.w), height: limitLength(height, item.h) };
    return resizeBox(item, size, getOppositeCorner(corner));
  });
}

function startScaleDrag(
  editor: Editor,
  items: KnownItem[],
  downPoint: Point,
  corner: Corner,
): Drag {
  const group = new GroupTransform(editor, items);
  const pivot = getCornerPoint(group.box, getOppositeCorner(corner));
  const longestSide = Math.max(group.box.w, group.box.h);
  const minScale = longestSide > 0 ? getMinLength(editor, longestSide) / longestSide : 1;
  return {
    kind: 'drag',
    hasEdgeScrolling: false,
    updateDrag({ worldPoint }) {
      const size = getDraggedSize(group.box, corner, getOffset(downPoint, worldPoint));
      const scale = Math.max(getUniformScale(group.box, size), minScale);
      group.previewTransform({ ...IDENTITY_TRANSFORM, pivot, scale });
    },
    commitDrag: () => group.commitTransform(),
  };
}

/** A group, a document and a text item keep their proportions. Any other item stretches freely. */
export function startResizeDrag(
  editor: Editor,
  items: KnownItem[],
  downPoint: Point,
  corner: Corner,
): Drag {
  const [item] = items;
  return items.length > 1 || item.type === 'document' || item.type === 'text'
    ? startScaleDrag(editor, items, downPoint, corner)
    : startStretchDrag(editor, item, downPoint, corner);
}

/** Changes the width at which a text item wraps, and keeps its font size. */
export function startTextWidthDrag(editor: Editor, item: TextItem, downPoint: Point): Drag {
  return startReshapeDrag(editor, item, downPoint, offset => {
    const draggedWidth = getDraggedSize(item, TOP_RIGHT_CORNER, offset).width;
    const width = Math.max(draggedWidth, getMinLength(editor, item.w));
    return fitTextBox(item, item.content.text, width, width);
  });
}
