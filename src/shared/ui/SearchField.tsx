import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE } from './Text';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, style }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <View style={[styles.box, style]}>
      <Icon name="search" size={20} color="foregroundSubtle" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.foregroundSubtle}
        cursorColor={colors.primary}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="cancel"
          iconSize={20}
          color="foregroundSubtle"
          label={t('clearText')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.md,
    backgroundColor: colors.insetBackground,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 8,
    color: colors.foreground,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
  },
}));
