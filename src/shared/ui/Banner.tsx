import type { IconName } from '@inkhall/core/design/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { makeStyles } from '../theme/makeStyles';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  /** One action sits beside the message; more go on a row below it. */
  actions?: { label: string; onPress: () => void }[];
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  icon,
  message,
  actions = [],
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(message);

  const actionButtons = actions.map(({ label, onPress }) => (
    <Touchable key={label} aria-label={label} onPress={() => onPress()} style={styles.action}>
      <Text variant="label" color={foreground} style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  ));

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View style={styles.messageRow}>
        <Icon name={icon} size={20} color={foreground} />
        <Text
          role="alert"
          variant="label"
          weight="medium"
          color={foreground}
          style={styles.message}
        >
          {message}
        </Text>
        {actions.length === 1 && <View style={styles.inlineAction}>{actionButtons}</View>}
        {onDismiss && (
          <IconButton
            icon="close"
            iconSize={20}
            color={foreground}
            label={t('dismiss')}
            onPress={onDismiss}
            style={styles.dismissButton}
          />
        )}
      </View>
      {actions.length > 1 && <View style={styles.actionRow}>{actionButtons}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  banner: { paddingHorizontal: 12, borderRadius: radii.md },
  messageRow: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  inlineAction: { maxWidth: '45%' },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
    paddingLeft: 30,
  },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismissButton: { marginHorizontal: -spacing.sm },
}));
