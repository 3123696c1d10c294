import type { CanvasPointer } from '../../canvas/types';
import type { Editor } from '../types';
import { findTouchedItem } from './findTouchedItem';
import type { Press } from './types';

/** Without write access a drag pans, a tap opens a document and a double tap fits the content. */
export function startViewerGesture(
  { canvas, documentTaps }: Editor,
  pointer: CanvasPointer,
): Press {
  return {
    kind: 'press',
    handleTap(isDoubleTap) {
      const item = findTouchedItem(canvas, pointer);
      if (item?.type === 'document') {
        documentTaps.emit(item);
      } else if (isDoubleTap) {
        canvas.fitContent();
      }
    },
    startDrag: () => null,
  };
}
