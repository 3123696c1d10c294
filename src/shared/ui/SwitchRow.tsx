import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { makeStyles } from '../theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const TOGGLE_DURATION_MS = 150;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** A label and a switch as one touch target, with no background or divider of its own. */
export function SwitchRow({
  label,
  description,
  value,
  onValueChange,
  style,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onValueChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.labels}>
        <Text variant="bodyLarge">{label}</Text>
        {description !== undefined && (
          <Text variant="footnote" color="foregroundSubtle">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  track: { width: 50, padding: 2, borderRadius: 15, backgroundColor: colors.controlOutline },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.onSolid },
}));
