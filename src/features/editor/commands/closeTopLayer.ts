import type { Editor } from '../types';

/** Ends text editing, else closes the tool panel, else clears the selection. Returns false when none was open. */
export function closeTopLayer(editor: Editor): boolean {
  const { textDraft, isToolPanelOpen, selectedItems } = editor.state.getState();
  if (textDraft) {
    editor.textEditing.commitDraft();
  } else if (isToolPanelOpen) {
    editor.state.setState({ isToolPanelOpen: false });
  } else if (selectedItems.length > 0) {
    editor.selectItems([]);
  } else {
    return false;
  }
  return true;
}
