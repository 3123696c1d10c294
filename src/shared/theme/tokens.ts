import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@inkhall/core/design/themeColors';

export const MIN_TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;

/** Each weight is its own family, named after its file, which resolves on both platforms. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headline: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  bodyLarge: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
};

const SPACING = { xs: 6, sm: 10, md: 16, lg: 24, xl: 32 };
const RADII = { sm: 6, md: 8, lg: 12 };

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  typography: typeof TYPOGRAPHY;
  spacing: typeof SPACING;
  radii: typeof RADII;
  /** A `boxShadow` value. */
  floatingShadow: string;
}

function buildTheme(colorScheme: ColorScheme): Theme {
  const colors = THEME_COLORS[colorScheme];
  return {
    colorScheme,
    colors,
    typography: TYPOGRAPHY,
    spacing: SPACING,
    radii: RADII,
    floatingShadow: `0 4px 12px ${colors.floatingShadow}`,
  };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: buildTheme('light'),
  dark: buildTheme('dark'),
};
