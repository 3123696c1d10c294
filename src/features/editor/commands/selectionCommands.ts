import type { KnownItem } from '@inkhall/core/protocol/boardItems';
import { comparePaintOrder } from '@inkhall/core/scene/paintOrder';
import { getColorPatch, type PaletteName } from '../items/itemColors';
import { buildDeleteEdit, buildUpdateEdits } from '../items/itemEdits';
import { isEditableItem } from '../items/itemQueries';
import type { Editor } from '../types';

/** Returns the unlocked selected items in paint order. */
export function getEditableSelection(editor: Editor): KnownItem[] {
  return editor.state.getState().selectedItems.filter(isEditableItem).sort(comparePaintOrder);
}

/** The contents of a deleted frame stay on the board. */
export function deleteSelection(editor: Editor): void {
  editor.applyEdits(getEditableSelection(editor).map(buildDeleteEdit));
}

export function setSelectionLocked(editor: Editor, isLocked: boolean): void {
  const { selectedItems } = editor.state.getState();
  editor.applyEdits(
    buildUpdateEdits(selectedItems, () => ({ style: { locked: isLocked || null } })),
  );
}

export function setSelectionColor(editor: Editor, paletteName: PaletteName, color: string): void {
  editor.applyEdits(
    buildUpdateEdits(getEditableSelection(editor), item => getColorPatch(item, paletteName, color)),
  );
}

/** Moves the selection above or below every other item, and keeps the order within it. */
export function reorderSelection(editor: Editor, position: 'front' | 'back'): void {
  const items = getEditableSelection(editor);
  const firstZ =
    position === 'front' ? editor.getNextZ() : editor.canvas.scene.getZRange().minZ - items.length;
  editor.applyEdits(buildUpdateEdits(items, (_item, index) => ({ z: firstZ + index })));
}
