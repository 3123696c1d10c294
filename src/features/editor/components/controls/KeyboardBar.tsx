import { MAX_ITEM_TEXT_LENGTH } from '@inkhall/core/protocol/limits';
import type { ItemWithText } from '@inkhall/core/text/itemText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useIsKeyboardVisible } from '../../../../shared/hooks/useIsKeyboardVisible';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../../../../shared/theme/tokens';
import { Button } from '../../../../shared/ui/Button';
import { FieldMessage } from '../../../../shared/ui/FieldMessage';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { getColorPatch, getItemColors } from '../../items/itemColors';
import { startNextNote } from '../../notes/startNextNote';
import { countExcessCodePoints } from '../../text/textDraft';
import { NOTE_COLOR_PREFERENCE } from '../../toolPreferences';
import type { Editor } from '../../types';
import { ColorSwatches } from '../ColorSwatches';

function NextNoteButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  return (
    <Touchable aria-label={t('text.nextNote')} onPress={onPress} style={styles.nextNote}>
      <Icon name="note-stack-add" size={20} color="primary" />
      <Text variant="caption" color="primary">
        {t('text.nextNote')}
      </Text>
    </Touchable>
  );
}

/** Replaces the toolbar while text is being typed. */
export function KeyboardBar({
  editor,
  item,
}: {
  editor: Editor;
  item: ItemWithText;
}): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? 0 : bottom;

  const paletteName = item.type === 'note' ? 'note' : 'ink';
  const itemColor = getItemColors(item)[paletteName];
  const excessCount = useStore(editor.state, state =>
    countExcessCodePoints(state.textDraft?.text ?? ''),
  );

  function handleColorSelect(color: string): void {
    editor.textEditing.patchDraftItem(getColorPatch(item, paletteName, color));
    if (paletteName === 'note') {
      editor.preferences.setValue(NOTE_COLOR_PREFERENCE, color);
    }
  }

  return (
    <View style={[styles.bar, { paddingLeft: left, paddingRight: right, paddingBottom }]}>
      {excessCount > 0 && (
        <View style={styles.message}>
          <FieldMessage
            errorMessage={t('text.tooLong', { count: excessCount, limit: MAX_ITEM_TEXT_LENGTH })}
          />
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.swatches}>
          {itemColor !== undefined && (
            <ColorSwatches
              paletteName={paletteName}
              selectedColor={itemColor}
              onSelect={handleColorSelect}
            />
          )}
        </View>
        {item.type === 'note' && <NextNoteButton onPress={() => startNextNote(editor, item)} />}
        <Button
          isCompact
          variant="link"
          label={t('common:done')}
          isDisabled={excessCount > 0}
          onPress={() => editor.textEditing.commitDraft()}
          style={styles.done}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.panelBackground,
  },
  message: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 3 },
  swatches: { flexShrink: 1, marginRight: 'auto' },
  nextNote: {
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
  done: { paddingHorizontal: spacing.sm },
}));
