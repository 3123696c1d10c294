import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';
import { DARK_INK_COLORS, INK_COLORS, NOTE_TEXT_COLOR } from '../design/palettes';
import { THEME_COLORS, type ColorScheme } from '../design/themeColors';
import { getBoxCenter, isPointInBox } from '../geometry/boxes';
import type { Point } from '../geometry/types';
import type { BoardItem, NoteItem, ShapeItem } from '../protocol/boardItems';
import { DEFAULT_INK_COLOR, DEFAULT_NOTE_COLOR } from '../scene/itemDefaults';
import type { ItemWithText } from '../text/itemText';
import type { DrawOptions } from './types';

extend([namesPlugin]);

type ColorOptions = Pick<DrawOptions, 'scene' | 'colorScheme'>;
type StoredColor = string | null | undefined;

const OPAQUE_COLOR_PATTERN = /^#[\da-f]{6}$/i;
const MIN_LIGHT_LUMA = 140;

const DARK_COLOR_BY_INK_COLOR = new Map(
  Object.values(INK_COLORS).map((color, index) => [color, Object.values(DARK_INK_COLORS)[index]]),
);

/** Returns `#RRGGBB` or `#RRGGBBAA`, which every renderer reads alike, or null for a value such as `none` or `url(…)`. */
function parseColor(color: StoredColor): string | null {
  if (!color || isOpaqueColor(color)) {
    return color || null;
  }
  const parsedColor = colord(color.toLowerCase());
  return parsedColor.isValid() ? parsedColor.toHex() : null;
}

export function isOpaqueColor(color: string): boolean {
  return OPAQUE_COLOR_PATTERN.test(color);
}

/** Returns null for a colour that is not opaque `#RRGGBB`. */
function getColorTone(color: string): ColorScheme | null {
  if (!isOpaqueColor(color)) {
    return null;
  }
  const getChannel = (index: number): number => parseInt(color.slice(index, index + 2), 16);
  const luma = 0.299 * getChannel(1) + 0.587 * getChannel(3) + 0.114 * getChannel(5);
  return luma >= MIN_LIGHT_LUMA ? 'light' : 'dark';
}

/** Returns how a stored ink colour looks on the bare canvas. Colours outside the palette are unchanged. */
export function getThemedInkColor(color: StoredColor, colorScheme: ColorScheme): string {
  const validColor = parseColor(color) ?? DEFAULT_INK_COLOR;
  return colorScheme === 'dark'
    ? (DARK_COLOR_BY_INK_COLOR.get(validColor.toUpperCase()) ?? validColor)
    : validColor;
}

export function getNoteColor(note: NoteItem): string {
  return parseColor(note.style.fillColor) ?? DEFAULT_NOTE_COLOR;
}

export function getShapeFillColor(shape: ShapeItem, colorScheme: ColorScheme): string | null {
  const fillColor = parseColor(shape.style.fillColor);
  return fillColor && shape.content.kind !== 'arrow'
    ? getThemedInkColor(fillColor, colorScheme)
    : null;
}

export function isLightInDarkScheme(item: BoardItem): boolean {
  if (item.type === 'shape') {
    return getColorTone(getShapeFillColor(item, 'light') ?? '') === 'light';
  }
  return item.type === 'note' || item.type === 'document';
}

/** Returns the colour of ink centred at `center`. On a note, document or pale shape it keeps its light value. */
export function getInkColor(color: StoredColor, center: Point, options: ColorOptions): string {
  const isOnDarkCanvas =
    options.colorScheme === 'dark' &&
    !options.scene.hasItemAtPoint(
      center,
      item => isLightInDarkScheme(item) && isPointInBox(center, item),
    );
  return getThemedInkColor(color, isOnDarkCanvas ? 'dark' : 'light');
}

function getContrastingColor(backgroundColor: string | null): string | null {
  const tone = getColorTone(backgroundColor ?? '');
  return tone && (tone === 'light' ? NOTE_TEXT_COLOR : THEME_COLORS.dark.onSolid);
}

export function getItemTextColor(item: ItemWithText, options: ColorOptions): string {
  switch (item.type) {
    case 'note':
      return getContrastingColor(getNoteColor(item)) ?? NOTE_TEXT_COLOR;
    case 'text':
      return getInkColor(item.style.color, getBoxCenter(item), options);
    case 'shape':
      return (
        getContrastingColor(getShapeFillColor(item, options.colorScheme)) ??
        getInkColor(item.style.strokeColor, getBoxCenter(item), options)
      );
    case 'frame':
      return THEME_COLORS[options.colorScheme].foregroundSubtle;
  }
}
