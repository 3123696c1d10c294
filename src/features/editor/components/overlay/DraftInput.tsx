import { getItemTextColor } from '@inkhall/core/drawing/itemColors';
import { fromBoxPoint } from '@inkhall/core/geometry/boxes';
import { toScreenPoint } from '@inkhall/core/geometry/camera';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useTheme } from '../../../../shared/theme/ThemeProvider';
import { getEditingCamera, getEditingHeight, layoutDraft } from '../../text/draftLayout';
import type { TextDraft } from '../../text/textDraft';
import type { Editor } from '../../types';

interface DraftInputProps {
  editor: Editor;
  draft: TextDraft;
}

/** The text input of one item. It has the position, font and line breaks with which the tiles draw the text. */
export function DraftInput({ editor, draft }: DraftInputProps): ReactElement {
  const { t } = useTranslation('editor');
  const { colors, colorScheme } = useTheme();
  const { cameraValue, scene } = editor.canvas;
  const size = useStore(editor.canvas.state, state => state.size);
  const controlsHeight = useStore(editor.state, state => state.controlsHeight);
  const layout = layoutDraft(draft);
  const { item, inputArea, textLayout } = layout;
  // The input is laid out at one zoom and scaled from there, so a pinch never wraps its text again.
  const [zoom] = useState(
    () =>
      getEditingCamera(layout, { camera: editor.canvas.getCamera(), size }, controlsHeight).zoom,
  );

  // The caret starts after the existing text. From then on the native input owns the selection.
  const [initialCaretIndex, setInitialCaretIndex] = useState<number | null>(draft.text.length);
  useEffect(() => setInitialCaretIndex(null), []);

  const origin = fromBoxPoint(inputArea, item);
  const rotate = `${item.rotation}rad`;
  const cameraStyle = useAnimatedStyle(() => {
    const camera = cameraValue.get();
    const { x, y } = toScreenPoint(origin, camera, size);
    return {
      transform: [{ translateX: x }, { translateY: y }, { rotate }, { scale: camera.zoom / zoom }],
    };
  });
  const areaStyle = {
    width: inputArea.width * zoom,
    height: inputArea.height * zoom,
    maxHeight: item.type === 'text' ? getEditingHeight(size.height, controlsHeight) : undefined,
    paddingTop: (textLayout.y - inputArea.y) * zoom,
  };
  const fontStyle = {
    color: getItemTextColor(item, { scene, colorScheme }),
    fontFamily: textLayout.fontFamily,
    fontSize: textLayout.fontSize * zoom,
    lineHeight: textLayout.lineHeight * zoom,
    textAlign: textLayout.textAlign,
  };
  const isTitle = item.type === 'frame';

  return (
    <Animated.View style={[styles.area, areaStyle, cameraStyle]}>
      {/* `value` only echoes the native text. With `defaultValue`, a new font size would reset that text. */}
      <TextInput
        autoFocus
        testID="draft-input"
        aria-label={t(`text.labels.${item.type}`)}
        allowFontScaling={false}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        multiline={!isTitle}
        disableFullscreenUI
        placeholder={isTitle ? t('text.labels.frame') : undefined}
        placeholderTextColor={colors.controlOutline}
        returnKeyType={isTitle ? 'done' : 'default'}
        selection={initialCaretIndex === null ? undefined : { start: initialCaretIndex }}
        textBreakStrategy="simple"
        value={draft.text}
        onChangeText={text => editor.textEditing.setDraftText(item.id, text)}

        onSubmitEditing={isTitle ? () => editor.textEditing.commitDraft() : undefined}
        style={[styles.input, fontStyle]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  input: {
    flex: 1,
    padding: 0,
    paddingTop: 0,
    includeFontPadding: false,
    textAlignVertical: 'top',
  },
});
