import { MAX_ITEM_TEXT_LENGTH } from '@inkhall/core/protocol/limits';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePreference } from '../../../shared/preferences/usePreference';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { BottomSheet } from '../../../shared/ui/BottomSheet';
import { Button } from '../../../shared/ui/Button';
import { TextField } from '../../../shared/ui/TextField';
import { MAX_NOTES_PER_LIST, addManyNotes } from '../notes/addManyNotes';
import { parseNoteList } from '../notes/parseNoteList';
import { countExcessCodePoints } from '../text/textDraft';
import { NOTE_COLOR_PREFERENCE } from '../toolPreferences';
import type { Editor } from '../types';
import { ColorSwatches } from './ColorSwatches';

const LIST_STORAGE_KEY = 'noteList';

interface AddNotesSheetProps {
  editor: Editor;
  isVisible: boolean;
  onClose: () => void;
}

/** The list is stored with the project, so closing the sheet or the app loses nothing. */
function useStoredListText({ session }: Editor): [string, (listText: string) => void] {
  const [listText, setListText] = useState(() => {
    const storedText = session.localState.getValue(LIST_STORAGE_KEY);
    return typeof storedText === 'string' ? storedText : '';
  });

  function saveListText(text: string): void {
    setListText(text);
    session.localState.setValue(LIST_STORAGE_KEY, text || null);
  }

  return [listText, saveListText];
}

export function AddNotesSheet({ editor, isVisible, onClose }: AddNotesSheetProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const [listText, saveListText] = useStoredListText(editor);
  const [noteColor, setNoteColor] = usePreference(NOTE_COLOR_PREFERENCE);
  const noteTexts = useMemo(() => parseNoteList(listText), [listText]);
  const count = noteTexts.length;

  function getErrorMessage(): string | null {
    const longNoteIndex = noteTexts.findIndex(text => countExcessCodePoints(text) > 0);
    if (longNoteIndex >= 0) {
      return t('addNotes.noteTooLong', { number: longNoteIndex + 1, limit: MAX_ITEM_TEXT_LENGTH });
    }
    return count > MAX_NOTES_PER_LIST
      ? t('addNotes.tooManyNotes', { limit: MAX_NOTES_PER_LIST })
      : null;
  }

  function handleSubmit(): void {
    if (addManyNotes(editor, noteTexts)) {
      saveListText('');
      onClose();
    }
  }

  const errorMessage = getErrorMessage();
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('addNotes.title')}
      leadingAction={{ label: t('common:close'), onPress: onClose }}
      footer={
        <Button
          label={count === 0 ? t('addNotes.submitEmpty') : t('addNotes.submit', { count })}
          isDisabled={count === 0 || errorMessage !== null}
          onPress={handleSubmit}
        />
      }
    >
      <View style={styles.content}>
        <TextField
          autoFocus
          multiline
          label={t('addNotes.label')}
          placeholder={t('addNotes.placeholder')}
          hint={t('addNotes.hint')}
          errorMessage={errorMessage}
          value={listText}
          onChangeText={saveListText}
          style={styles.field}
        />
        <ColorSwatches paletteName="note" selectedColor={noteColor} onSelect={setNoteColor} />
      </View>
    </BottomSheet>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  field: { minHeight: 220 },
}));
