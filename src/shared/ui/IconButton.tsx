import type { IconName } from '@inkhall/core/design/icons';
import type { ColorToken } from '@inkhall/core/design/themeColors';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  iconSize?: number;
  /** Fills the button with the accent colour. Leave it undefined for a button with no selected state. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'foreground',
  iconSize,
  isSelected,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const enabledColor = isSelected ? 'onPrimary' : color;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isSelected && styles.selected, style]}
    >
      <Icon name={icon} size={iconSize} color={isDisabled ? 'controlOutline' : enabledColor} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.primary },
}));
