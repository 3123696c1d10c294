import type { IconName } from '@inkhall/core/design/icons';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { useTheme } from '../theme/ThemeProvider';
import { CONTROL_HEIGHT } from '../theme/tokens';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, Text } from './Text';
import { useAutoFocus } from './useAutoFocus';

const MULTILINE_MIN_HEIGHT = 120;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  /** Replaces `hint` in the same row. */
  errorMessage?: string | null;
  /** Such as "10/80": beside the label, or below a multiline field. */
  counter?: string;
  icon?: IconName;
  /** A control inside the field's right edge. */
  trailing?: ReactNode;
  isClearable?: boolean;
  /** A multiline field fills the height that this style gives it. */
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  counter,
  icon,
  trailing,
  isClearable = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusProps = useAutoFocus(inputProps);
  const { multiline, value, onChangeText } = inputProps;
  const hasError = Boolean(errorMessage);
  const detailColor = hasError ? 'error' : 'foregroundSubtle';
  const counterText = counter !== undefined && (
    <Text
      variant="footnote"
      color={detailColor}
      weight={hasError ? 'semiBold' : 'regular'}
      style={styles.counter}
    >
      {counter}
    </Text>
  );

  return (
    <View style={style}>
      <View style={styles.labelRow}>
        <Text variant="label" aria-hidden style={styles.label}>
          {label}
        </Text>
        {!multiline && counterText}
      </View>
      <View
        style={[
          styles.box,
          multiline && styles.multilineBox,
          isFocused && styles.focusedBox,
          hasError && styles.invalidBox,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color={detailColor} />
          </View>
        )}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.foregroundSubtle}
          cursorColor={colors.primary}
          {...inputProps}
          {...focusProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, multiline && styles.multilineInput]}
        />
        {isClearable && Boolean(value) && (
          <IconButton
            icon="cancel"
            iconSize={20}
            color="foregroundSubtle"
            label={t('clearText')}
            onPress={() => onChangeText?.('')}
          />
        )}
        {trailing}
      </View>
      {(hasError || hint !== undefined || multiline) && (
        <View style={styles.messageRow}>
          <FieldMessage hint={hint} errorMessage={errorMessage} />
          {multiline && counterText}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, typography }) => ({
  labelRow: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  label: { flexShrink: 1 },
  messageRow: { flexDirection: 'row', marginTop: spacing.xs },
  counter: { marginLeft: 'auto', paddingLeft: spacing.sm },
  // The padding gives way to the wider border, so the content does not move on focus.
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: radii.md,
    backgroundColor: colors.panelBackground,
  },
  // In a ScrollView, Yoga ignores `flexBasis`, and the input would grow with its text.
  multilineBox: { flexGrow: 1, flexShrink: 1, height: MULTILINE_MIN_HEIGHT },
  focusedBox: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalidBox: { padding: 0, borderWidth: 2, borderColor: colors.error },
  icon: { paddingLeft: 12 },
  // A single-line input sets no lineHeight, which would shift its text down on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    color: colors.foreground,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
  },
  multilineInput: { lineHeight: 24, textAlignVertical: 'top' },
}));
