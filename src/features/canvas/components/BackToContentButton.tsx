import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/tokens';
import { FloatingPanel } from '../../../shared/ui/FloatingPanel';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import type { CanvasController } from '../types';

/** Shows only while the project has items and none is on screen. */
export function BackToContentButton({ canvas }: { canvas: CanvasController }): ReactElement | null {
  const { t } = useTranslation('canvas');
  const styles = useStyles();
  const isContentOffscreen = useStore(canvas.state, state => state.isContentOffscreen);
  if (!isContentOffscreen) {
    return null;
  }
  return (
    <FloatingPanel style={styles.shrinkable}>
      <Touchable
        aria-label={t('backToContent')}
        onPress={() => canvas.fitContent()}
        style={styles.button}
      >
        <Icon name="center-focus-strong" size={20} color="primary" />
        <Text variant="label" color="primary" numberOfLines={2} style={styles.shrinkable}>
          {t('backToContent')}
        </Text>
      </Touchable>
    </FloatingPanel>
  );
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  shrinkable: { flexShrink: 1 },
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
  },
}));
