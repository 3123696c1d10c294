import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../../../../shared/theme/tokens';
import { FloatingPanel } from '../../../../shared/ui/FloatingPanel';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';

export function ViewOnlyLabel(): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  return (
    <FloatingPanel style={styles.label}>
      <Icon name="visibility" size={20} color="foregroundSubtle" />
      <Text variant="label">{t('viewOnly')}</Text>
    </FloatingPanel>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  label: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 12,
    pointerEvents: 'none',
  },
}));
