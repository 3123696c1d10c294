import type { IconName } from '@inkhall/core/design/icons';
import type { ColorToken } from '@inkhall/core/design/themeColors';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  description?: string;
  /** Secondary text at the right edge, such as the current setting. */
  value?: string;
  icon?: IconName;
  /** Takes the place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Colours the label and the icon, for example `error` for a destructive action. */
  color?: ColorToken;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  isDisabled?: boolean;
  maxLabelLines?: number;
  onPress?: () => void;
}

/** A full-width row with a divider below it. */
export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  color,
  hasChevron = false,
  isChecked,
  isDisabled = false,
  maxLabelLines,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const contentColor = isDisabled ? 'controlOutline' : color;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={contentColor ?? 'foregroundSubtle'} /> : leading}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text variant="bodyLarge" color={contentColor} numberOfLines={maxLabelLines}>
            {label}
          </Text>
          {description !== undefined && (
            <Text variant="footnote" color="foregroundSubtle">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="foregroundSubtle" style={styles.labels}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {isChecked && <Icon name="check" size={22} color="primary" />}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={22} color="foregroundSubtle" />
        </View>
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-valuetext={value}
      aria-checked={isChecked}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      pressedStyle={styles.pressedRow}
    >
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panelBackground,
  },
  pressedRow: { backgroundColor: colors.insetBackground },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  labels: { maxWidth: '100%' },
  chevron: { marginHorizontal: -spacing.xs },
}));
