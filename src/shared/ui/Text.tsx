import type { ColorToken } from '@inkhall/core/design/themeColors';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES, type Theme } from '../theme/tokens';

export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof Theme['typography'];
  color?: ColorToken;
  weight?: keyof typeof FONT_FAMILIES;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'foreground',
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { typography, colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}
