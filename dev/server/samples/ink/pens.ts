import { HIGHLIGHTER_COLOR, HIGHLIGHTER_OPACITY, INK_COLORS } from '@inkhall/core/design/palettes';

export interface Pen {
  color: string;
  width: number;
  opacity?: number;
}

export const PENS = {
  black: { color: INK_COLORS.black, width: 2 },
  grey: { color: INK_COLORS.grey, width: 2 },
  red: { color: INK_COLORS.red, width: 2 },
  orange: { color: INK_COLORS.orange, width: 2 },
  green: { color: INK_COLORS.green, width: 2 },
  blue: { color: INK_COLORS.blue, width: 2 },
  purple: { color: INK_COLORS.purple, width: 2 },
  pink: { color: INK_COLORS.pink, width: 2 },
  yellowHighlighter: { color: HIGHLIGHTER_COLOR, width: 17, opacity: HIGHLIGHTER_OPACITY },
  greenHighlighter: { color: '#3CCB7F', width: 19, opacity: HIGHLIGHTER_OPACITY },
} satisfies Record<string, Pen>;
