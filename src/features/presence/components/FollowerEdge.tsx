import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/tokens';
import { FloatingPanel } from '../../../shared/ui/FloatingPanel';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';

/** The border in the followed user's colour, with the hint on how to stop following. */
export function FollowerEdge({ color }: { color: string }): ReactElement {
  const { t } = useTranslation('presence');
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.edge, { borderColor: color, paddingBottom: insets.bottom }]}>
      <FloatingPanel style={styles.hint}>
        <Icon name="pinch" size={20} color="foregroundSubtle" />
        <Text variant="label" weight="medium" color="foregroundSubtle" style={styles.hintText}>
          {t('following.hint')}
        </Text>
      </FloatingPanel>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  edge: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
    borderWidth: 4,
    borderTopWidth: 0,
  },
  hint: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  hintText: { flexShrink: 1 },
}));
