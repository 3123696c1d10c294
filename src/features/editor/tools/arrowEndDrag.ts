import { applyPatch } from '@inkhall/core/protocol/applyOp';
import type { ItemPatch } from '@inkhall/core/protocol/ops';
import { getAttachedItemIds, type ArrowItem } from '@inkhall/core/scene/arrows';
import {
  findArrowEnd,
  getArrowEndsPatch,
  type ArrowEnd,
  type ArrowEndName,
} from '../connectors/connectors';
import type { Editor } from '../types';
import type { Drag } from './types';

interface ArrowEndDragOptions {
  arrow: ArrowItem;
  draggedEndName: ArrowEndName;
  fixedEnd: ArrowEnd;
  commitPatch: (patch: ItemPatch) => void;
}

/** Drags one end of a new or existing arrow, and outlines the items that its ends attach to. */
export function startArrowEndDrag(
  { canvas, preview }: Editor,
  { arrow, draggedEndName, fixedEnd, commitPatch }: ArrowEndDragOptions,
): Drag {
  let patch: ItemPatch = {};
  return {
    kind: 'drag',
    hasEdgeScrolling: true,
    updateDrag({ worldPoint }) {
      const draggedEnd = findArrowEnd(canvas, worldPoint);
      const ends =
        draggedEndName === 'start'
          ? { start: draggedEnd, end: fixedEnd }
          : { start: fixedEnd, end: draggedEnd };
      patch = getArrowEndsPatch(arrow, ends, canvas.scene);
      const draggedArrow = applyPatch(arrow, patch);
      preview.showItems({ redrawnItems: [draggedArrow] });
      preview.showFeedback({
        outlines: getAttachedItemIds(draggedArrow).flatMap(
          itemId => canvas.scene.getItem(itemId) ?? [],
        ),
      });
    },
    commitDrag: () => commitPatch(patch),
  };
}
