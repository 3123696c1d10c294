import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { FloatingPanel } from '../../../../shared/ui/FloatingPanel';
import { IconButton } from '../../../../shared/ui/IconButton';
import type { UndoHistory } from '../../history/UndoHistory';

export function HistoryButtons({ history }: { history: UndoHistory }): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const canUndo = useStore(history.state, state => state.undoSteps.length > 0);
  const canRedo = useStore(history.state, state => state.redoSteps.length > 0);
  return (
    <FloatingPanel style={styles.panel}>
      <IconButton
        icon="undo"
        label={t('undo')}
        isDisabled={!canUndo}
        onPress={() => history.undoStep()}
      />
      <IconButton
        icon="redo"
        label={t('redo')}
        isDisabled={!canRedo}
        onPress={() => history.redoStep()}
      />
    </FloatingPanel>
  );
}

const useStyles = makeStyles(() => ({
  panel: { flexDirection: 'row' },
}));
