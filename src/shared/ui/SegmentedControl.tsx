import type { IconName } from '@inkhall/core/design/icons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map(option => {
        const isChecked = option.value === value;
        const color = isChecked ? 'primary' : 'foreground';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChecked && styles.checkedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: 3 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
  checkedSegment: { backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
