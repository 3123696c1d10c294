import { INK_COLORS, NOTE_COLORS } from '../design/palettes';
import type { ShapeItem } from '../protocol/boardItems';

export const DEFAULT_INK_COLOR = INK_COLORS.black;
export const DEFAULT_NOTE_COLOR = NOTE_COLORS.yellow;
export const DEFAULT_NOTE_SIZE = 100;
export const DEFAULT_FONT_SIZE = 20;
export const DEFAULT_SHAPE_STROKE_WIDTH = 2;

export function getShapeStrokeWidth(shape: ShapeItem): number {
  return shape.style.strokeWidth ?? DEFAULT_SHAPE_STROKE_WIDTH;
}
