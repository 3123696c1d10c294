export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  screenBackground: '#F7F8FB',
  panelBackground: '#FFFFFF',
  floatingBackground: '#FFFFFF',
  insetBackground: '#EEF0F4',
  canvasBackground: '#F3F4F7',
  gridDot: '#C6CCD6',
  divider: '#DADFE6',
  controlOutline: '#868F9C',
  foreground: '#12161C',
  foregroundSubtle: '#5B6572',
  primary: '#1261DC',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6EFFE',
  success: '#0B7448',
  successContainer: '#E2F5EA',
  warning: '#875000',
  warningContainer: '#FFF2D1',
  error: '#C4222B',
  errorContainer: '#FDEAEA',
  presentingBar: '#D0252F',
  toastBackground: '#1D232C',
  toastAction: '#9CC7FF',
  unsupportedFill: '#E1E4EA',
  scrim: '#0C121C73',
  floatingShadow: '#1018281A',
  /** Text and icons on toasts, avatars, cursor labels and presentation bars. */
  onSolid: '#FFFFFF',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  screenBackground: '#0E1218',
  panelBackground: '#181D25',
  floatingBackground: '#242A34',
  insetBackground: '#242A34',
  canvasBackground: '#10141A',
  gridDot: '#323A46',
  divider: '#323945',
  controlOutline: '#6C7685',
  foreground: '#EEF2F7',
  foregroundSubtle: '#9CA6B4',
  primary: '#66A8FF',
  onPrimary: '#08121F',
  primaryContainer: '#162A46',
  success: '#5FD394',
  successContainer: '#132B20',
  warning: '#F2C661',
  warningContainer: '#30260F',
  error: '#FF8A84',
  errorContainer: '#381B1E',
  presentingBar: '#D0252F',
  toastBackground: '#39414E',
  toastAction: '#9CC7FF',
  unsupportedFill: '#2B323D',
  scrim: '#000000A3',
  floatingShadow: '#00000066',
  onSolid: '#FFFFFF',
};

/** The app's theme and the server's thumbnails both read these tokens. */
export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
