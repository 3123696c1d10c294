import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../../shared/hooks/useAndroidBack';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';

interface ModeBarProps {
  color: string;
  leading: ReactNode;
  title: string;
  subtitle: string | null;
  onStop: () => void;
}

/** A coloured top bar with a Stop button. It extends under the status bar. */
export function ModeBar({ color, leading, title, subtitle, onStop }: ModeBarProps): ReactElement {
  const { t } = useTranslation('presence');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  useAnnouncement(title);
  useAndroidBack(() => {
    onStop();
    return true;
  });

  return (
    <View style={[safeAreaPadding, { backgroundColor: color }]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.bar}>
        <View style={styles.leading}>{leading}</View>
        <View style={styles.labels}>
          <Text role="heading" variant="headline" color="onSolid" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== null && (
            <Text variant="footnote" color="onSolid" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        <Touchable aria-label={t('stop')} onPress={() => onStop()} style={styles.stopTarget}>
          <View style={styles.stopButton}>
            <Icon name="stop-filled" size={20} fill={color} />
            <Text weight="semiBold" style={{ color }}>
              {t('stop')}
            </Text>
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.md,
    paddingVertical: 4,
  },
  leading: { minWidth: 36, alignItems: 'center' },
  labels: { flex: 1 },
  stopTarget: { paddingVertical: 4 },
  stopButton: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: 9,
    paddingRight: 14,
    borderRadius: radii.md,
    backgroundColor: colors.onSolid,
  },
}));
