import type { KnownItem } from '@inkhall/core/protocol/boardItems';
import { buildCreateEdit } from '../items/itemEdits';
import type { Editor } from '../types';

/** Creates `items` above all others, in order and as one undo step, and selects them. Returns false on a refusal. */
export function addItems(editor: Editor, items: KnownItem[]): boolean {
  const firstZ = editor.getNextZ();
  const isAccepted = editor.applyEdits(
    items.map((item, index) => buildCreateEdit({ ...item, z: firstZ + index })),
  );
  if (isAccepted) {
    editor.selectItems(items.map(item => item.id));
  }
  return isAccepted;
}

/** Creates `item` at once, so that other people see it while its text is being typed. */
export function addItemForTyping(editor: Editor, item: KnownItem): void {
  if (addItems(editor, [item])) {
    editor.startTextEditing(item.id);
  }
}
