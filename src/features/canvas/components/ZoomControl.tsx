import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/tokens';
import { ActionSheet } from '../../../shared/ui/ActionSheet';
import { FloatingPanel } from '../../../shared/ui/FloatingPanel';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import type { CanvasController } from '../types';

/** The pill that shows the zoom, and offers 100% and Fit. */
export function ZoomControl({ canvas }: { canvas: CanvasController }): ReactElement {
  const { t } = useTranslation('canvas');
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const percent = useStore(canvas.state, state => Math.round(state.settledCamera.zoom * 100));

  return (
    <FloatingPanel>
      <Touchable
        aria-label={t('zoomLabel', { percent })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Text variant="label">{t('zoomPercent', { percent })}</Text>
      </Touchable>
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('zoom')}
        actions={[
          { icon: 'zoom-in', label: t('resetZoom'), onPress: () => canvas.resetZoom() },
          { icon: 'fit-screen', label: t('fitContent'), onPress: () => canvas.fitContent() },
        ]}
      />
    </FloatingPanel>
  );
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  button: {
    minWidth: 66,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
  },
}));
