import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Editor } from '../types';

/** Returns false when nothing is open, which lets Back leave the screen. */
function closeTopLayer(editor: Editor): boolean {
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

/** Makes Android's Back end text editing, close the tool panel and clear the selection, in that order. */
export function useEditorBackHandler(editor: Editor): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      closeTopLayer(editor),
    );
    return () => subscription.remove();
  }, [editor]);
}
