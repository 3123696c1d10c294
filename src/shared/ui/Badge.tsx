import type { IconName } from '@inkhall/core/design/icons';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface BadgeProps {
  tone: Tone;
  icon: IconName;
  /** Text, optionally with nested Text elements. */
  label: ReactNode;
}

export function Badge({ tone, icon, label }: BadgeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={14} color={foreground} />
      <Text variant="caption" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
}));
