import type { StrokeItem } from '@inkhall/core/protocol/boardItems';
import { findStrokesAlongSegment } from '@inkhall/core/scene/hitTesting';
import type { CanvasPointer } from '../../canvas/types';
import { buildDeleteEdit } from '../items/itemEdits';
import { filterEditableItems, isLockedItem } from '../items/itemQueries';
import type { Editor } from '../types';
import type { Drag } from './types';

/** In screen points. */
export const ERASER_RADIUS = 10;

/** Hides each unlocked stroke along the pointer's path, and deletes them all when the pointer lifts. */
export function startEraserGesture(editor: Editor, downPointer: CanvasPointer): Drag {
  const { canvas, preview } = editor;
  const erasedStrokes = new Map<string, StrokeItem>();
  let previousPoint = downPointer.worldPoint;

  return {
    kind: 'drag',
    hasEdgeScrolling: false,
    updateDrag({ worldPoint }) {
      const radius = ERASER_RADIUS / canvas.getCamera().zoom;
      const strokes = findStrokesAlongSegment(
        canvas.scene,
        previousPoint,
        worldPoint,
        radius,
      ).filter(stroke => !isLockedItem(stroke) && !erasedStrokes.has(stroke.id));
      previousPoint = worldPoint;
      if (strokes.length > 0) {
        strokes.forEach(stroke => erasedStrokes.set(stroke.id, stroke));
        preview.hideItems(erasedStrokes.values());
      }
      preview.showFeedback({ eraserPoint: worldPoint });
    },
    commitDrag() {
      const strokes = filterEditableItems(Array.from(erasedStrokes.values()), canvas.scene);
      editor.applyEdits(strokes.map(buildDeleteEdit));
    },
  };
}
