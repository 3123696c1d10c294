import type { Point } from '@inkhall/core/geometry/types';
import type { KnownItem } from '@inkhall/core/protocol/boardItems';
import { isArrowItem, type ArrowItem } from '@inkhall/core/scene/arrows';
import { getArrowEnds, type ArrowEndName } from '../../connectors/connectors';
import { buildUpdateEdits } from '../../items/itemEdits';
import { filterEditableItems } from '../../items/itemQueries';
import type { Handle } from '../../selection/selectionGeometry';
import type { Editor } from '../../types';
import { startArrowEndDrag } from '../arrowEndDrag';
import type { Drag } from '../types';
import { startResizeDrag, startTextWidthDrag } from './resizeDrag';
import { startRotateDrag } from './rotateDrag';

function startReconnectDrag(editor: Editor, arrow: ArrowItem, draggedEndName: ArrowEndName): Drag {
  const { scene } = editor.canvas;
  editor.preview.hideItems([arrow]);
  return startArrowEndDrag(editor, {
    arrow,
    draggedEndName,
    fixedEnd: getArrowEnds(arrow, scene)[draggedEndName === 'start' ? 'end' : 'start'],
    commitPatch: patch =>
      editor.applyEdits(buildUpdateEdits(filterEditableItems([arrow], scene), () => patch)),
  });
}

/** `items` is the selection that `handle` belongs to, and must not be empty. */
export function startHandleDrag(
  editor: Editor,
  items: KnownItem[],
  downPoint: Point,
  handle: Handle,
): Drag | null {
  const [item] = items;
  switch (handle.kind) {
    case 'resize':
      return startResizeDrag(editor, items, downPoint, handle.corner);
    case 'rotate':
      return startRotateDrag(editor, items, downPoint);
    case 'textWidth':
      return item.type === 'text' ? startTextWidthDrag(editor, item, downPoint) : null;
    case 'arrowEnd':
      return isArrowItem(item) ? startReconnectDrag(editor, item, handle.endName) : null;
  }
}
