import type { ColorToken } from '@inkhall/core/design/themeColors';

export const TONE_COLORS = {
  neutral: { foreground: 'foregroundSubtle', background: 'insetBackground' },
  info: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONE_COLORS;
