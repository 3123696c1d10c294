import type { IconName } from '@inkhall/core/design/icons';
import type { ColorToken } from '@inkhall/core/design/themeColors';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { useTheme } from '../theme/ThemeProvider';
import { CONTROL_HEIGHT, MIN_TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'foreground',
  destructive: 'onPrimary',
  destructiveTonal: 'error',
  link: 'primary',
} satisfies Record<string, ColorToken>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Reported to screen readers by a button that toggles. */
  isSelected?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  isSelected,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'controlOutline' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      aria-selected={isSelected}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && variant !== 'link' && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isCompact ? 'body' : 'headline'}
        weight="semiBold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  compact: { minHeight: MIN_TOUCH_TARGET },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.panelBackground,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  destructive: { backgroundColor: colors.error },
  destructiveTonal: { backgroundColor: colors.errorContainer },
  link: { backgroundColor: 'transparent' },
  disabled: {
    backgroundColor: colors.insetBackground,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  label: { flexShrink: 1 },
}));
