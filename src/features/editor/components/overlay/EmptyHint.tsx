import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import type { Editor } from '../../types';

const ICON_BADGE_SIZE = 56;

/** Shows on an empty project until the user starts to draw. */
export function EmptyHint({ editor }: { editor: Editor }): ReactElement | null {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { canvas } = editor;
  const isEmpty = useSyncExternalStore(
    canvas.sceneChanges.subscribe,
    () => canvas.scene.getItemCount() === 0,
  );
  const isReady = useStore(canvas.state, state => state.isReady);
  const isDrawing = useStore(
    editor.preview.state,
    state => state.strokes.length > 0 || state.feedback !== null,
  );
  const canEdit = useStore(editor.state, state => state.canEdit);
  const controlsHeight = useStore(editor.state, state => state.controlsHeight);
  if (!isReady || !isEmpty || isDrawing) {
    return null;
  }

  return (
    <View style={[styles.hint, { paddingBottom: controlsHeight }]}>
      <View style={styles.iconBadge}>
        <Icon name="stylus-note" size={28} color="primary" />
      </View>
      <Text variant="headline" align="center">
        {t('emptyHint.title')}
      </Text>
      <Text color="foregroundSubtle" align="center" style={styles.message}>
        {t(canEdit ? 'emptyHint.editorMessage' : 'emptyHint.viewerMessage')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  hint: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    pointerEvents: 'none',
  },
  iconBadge: {
    width: ICON_BADGE_SIZE,
    height: ICON_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: ICON_BADGE_SIZE / 2,
    backgroundColor: colors.primaryContainer,
  },
  message: { maxWidth: 300 },
}));
