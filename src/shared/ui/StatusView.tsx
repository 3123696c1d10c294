import type { IconName } from '@inkhall/core/design/icons';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { useTheme } from '../theme/ThemeProvider';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface StatusViewProps extends Pick<ScrollViewProps, 'refreshControl'> {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of `icon`. */
  illustration?: ReactNode;
  action?: ButtonProps;
  /** Shown between the message and the action, such as a progress bar. */
  children?: ReactNode;
}

/** A loading, empty or error state that fills its parent. */
export function StatusView({
  title,
  message,
  icon,
  tone = 'neutral',
  illustration,
  action,
  children,
  refreshControl,
}: StatusViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {icon ? (
        <View style={[styles.iconTile, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size={36} color={foreground} />
        </View>
      ) : (
        illustration
      )}
      <View style={styles.section}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="bodyLarge" color="foregroundSubtle" align="center">
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.section}>{children}</View>}
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  iconTile: { padding: 14, borderRadius: radii.lg },
  section: { width: '100%', maxWidth: 340, gap: spacing.xs },
  action: { paddingHorizontal: spacing.lg },
}));
