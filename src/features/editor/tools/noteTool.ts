import { DEFAULT_NOTE_SIZE } from '@inkhall/core/scene/itemDefaults';
import type { CanvasPointer } from '../../canvas/types';
import { addItemForTyping } from '../commands/addItems';
import { buildNoteItem } from '../items/newItems';
import { NOTE_COLOR_PREFERENCE } from '../toolPreferences';
import type { Editor } from '../types';
import { startBoxCreation } from './boxCreation';
import type { Press } from './types';

export function startNoteGesture(editor: Editor, pointer: CanvasPointer): Press {
  const fillColor = editor.preferences.getValue(NOTE_COLOR_PREFERENCE);
  return startBoxCreation(editor, pointer, {
    defaultSize: { width: DEFAULT_NOTE_SIZE, height: DEFAULT_NOTE_SIZE },
    buildItem: box => buildNoteItem(editor, box, '', fillColor),
    commitItem: note => addItemForTyping(editor, note),
  });
}
