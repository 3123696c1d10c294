import type { CanvasPointer } from '../../canvas/types';
import type { Editor } from '../types';
import { findTouchedItem } from './findTouchedItem';
import type { Press } from './types';

/** While text is being typed a drag pans, and a tap outside the item commits the draft. */
export function startTextEditingGesture(editor: Editor, pointer: CanvasPointer): Press {
  return {
    kind: 'press',
    handleTap() {
      const item = findTouchedItem(editor.canvas, pointer);
      if (item?.id !== editor.state.getState().textDraft?.item.id) {
        editor.selectItems(item ? [item.id] : []);
      }
    },
    startDrag: () => null,
  };
}
