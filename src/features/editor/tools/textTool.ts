import type { TextItem } from '@inkhall/core/protocol/boardItems';
import { DEFAULT_FONT_SIZE } from '@inkhall/core/scene/itemDefaults';
import type { CanvasPointer } from '../../canvas/types';
import { buildItemEnvelope } from '../items/newItems';
import { buildTextDraft } from '../text/textDraft';
import { TEXT_COLOR_PREFERENCE } from '../toolPreferences';
import type { Editor } from '../types';
import { startBoxCreation } from './boxCreation';
import type { Press } from './types';

/** Opens a draft and creates no item yet, since a text item without text would be invisible. */
export function startTextGesture(editor: Editor, pointer: CanvasPointer): Press {
  const color = editor.preferences.getValue(TEXT_COLOR_PREFERENCE);
  return startBoxCreation<TextItem>(editor, pointer, {
    defaultSize: { width: DEFAULT_FONT_SIZE, height: DEFAULT_FONT_SIZE },
    buildItem: (box, scale) => ({
      ...buildItemEnvelope(editor, box),
      type: 'text',
      style: { color, fontSize: DEFAULT_FONT_SIZE * scale },
      content: { text: '' },
    }),
    commitItem(item, gestureKind) {
      const draft = { ...buildTextDraft(item), isNewItem: true };
      editor.textEditing.openDraft(
        gestureKind === 'drag' ? { ...draft, wrapWidth: item.w } : draft,
      );
    },
  });
}
