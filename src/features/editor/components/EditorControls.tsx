import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { useToastOffset } from '../../../shared/ui/toasts';
import { CanvasControls } from './controls/CanvasControls';
import { KeyboardBar } from './controls/KeyboardBar';
import type { ToolbarProps } from './controls/Toolbar';

/** The controls along the bottom edge of the canvas. The parent must end above the keyboard. */
export function EditorControls(toolbarProps: ToolbarProps): ReactElement {
  const { editor } = toolbarProps;
  const editedItem = useStore(editor.state, state => state.textDraft?.item);
  useToastOffset(useStore(editor.state, state => state.controlsHeight));
  useEffect(() => () => editor.canvas.setControlInsets({}), [editor]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const controlsHeight = nativeEvent.layout.height;
    editor.state.setState({ controlsHeight });
    editor.canvas.setControlInsets({ bottom: controlsHeight });
  }

  return (
    <View onLayout={handleLayout} style={styles.controls}>
      {editedItem ? (
        <KeyboardBar editor={editor} item={editedItem} />
      ) : (
        <CanvasControls {...toolbarProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
