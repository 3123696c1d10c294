import type { CanvasPointer } from '../../canvas/types';
import { addItemForTyping } from '../commands/addItems';
import { buildItemEnvelope } from '../items/newItems';
import type { Editor } from '../types';
import { startBoxCreation } from './boxCreation';
import type { Press } from './types';

/** Holds two rows of two notes. */
const DEFAULT_FRAME_SIZE = { width: 240, height: 240 };

export function startFrameGesture(editor: Editor, pointer: CanvasPointer): Press {
  return startBoxCreation(editor, pointer, {
    defaultSize: DEFAULT_FRAME_SIZE,
    buildItem: box => ({
      ...buildItemEnvelope(editor, box),
      type: 'frame',
      style: {},
      content: { title: '' },
    }),
    commitItem: frame => addItemForTyping(editor, frame),
  });
}
