import { ICON_PATHS, type IconName } from '../design/icons';
import type { Point, Size } from '../geometry/types';
import type { UnsupportedItem } from '../protocol/boardItems';
import { layoutWrappedText } from '../text/textLayout';
import type { Drawing } from './Drawing';
import { drawTextLayout } from './drawText';
import { buildRectanglePath } from './shapePaths';
import { BoxProjection, HAIRLINE_WIDTH } from './surfaces';

const ICON_VIEW_BOX_SIZE = 24;
/** In points. */
const MIN_VISIBLE_ICON_SIZE = 4;
// In world units, in an area whose shorter side is `areaSize`.
const PLACEHOLDER = { areaSize: 150, iconSize: 28, gap: 8, padding: 12, fontSize: 13 };
const PLACEHOLDER_LINE_HEIGHT_RATIO = 1.43;
const UNSUPPORTED_CORNER_RADIUS = 8;
/** The dashes around the box have a fixed count, so that a huge box costs no more to draw. */
const UNSUPPORTED_DASH_COUNT = 140;

export function drawIcon(
  drawing: Drawing,
  projection: BoxProjection,
  icon: Point & { name: IconName; size: number; color: string },
): void {
  const { name, x, y, size, color } = icon;
  if (size * projection.zoom < MIN_VISIBLE_ICON_SIZE) {
    return;
  }
  const scale = (size * projection.zoom) / ICON_VIEW_BOX_SIZE;
  const placement = { ...projection.getPlacement(x, y), scale };
  drawing.addCommand(
    { kind: 'path', data: ICON_PATHS[name], paint: { color }, placement },
    buildRectanglePath(projection, { x, y, width: size, height: size }),
  );
}

/** Draws an icon above a label, centred in the area from the box's top-left corner. */
export function drawPlaceholder(
  drawing: Drawing,
  projection: BoxProjection,
  { width, height }: Size,
  { iconName, label, color }: { iconName: IconName; label: string; color: string },
): void {
  const scale = Math.min(width, height) / PLACEHOLDER.areaSize;
  const size = PLACEHOLDER.iconSize * scale;
  if (size * projection.zoom < MIN_VISIBLE_ICON_SIZE) {
    return;
  }
  const padding = PLACEHOLDER.padding * scale;
  const labelOffset = size + PLACEHOLDER.gap * scale;
  const layout = layoutWrappedText(label, {
    x: padding,
    y: padding + labelOffset,
    width: width - 2 * padding,
    height: height - 2 * padding - labelOffset,
    maxFontSize: PLACEHOLDER.fontSize * scale,
    lineHeightRatio: PLACEHOLDER_LINE_HEIGHT_RATIO,
    textAlign: 'center',
  });
  const icon = { name: iconName, x: (width - size) / 2, y: layout.y - labelOffset, size, color };
  drawIcon(drawing, projection, icon);
  drawTextLayout(drawing, projection, layout, color);
}

export function drawUnsupportedItem(drawing: Drawing, item: UnsupportedItem): void {
  const { colors } = drawing;
  const projection = new BoxProjection(item, drawing.surface);
  const rectangle = { x: 0, y: 0, width: item.w, height: item.h };
  const scale = Math.min(item.w, item.h) / PLACEHOLDER.areaSize;
  const path = buildRectanglePath(projection, rectangle, UNSUPPORTED_CORNER_RADIUS * scale);
  const perimeter = 2 * (item.w + item.h) * projection.zoom;
  const dashLength = Math.max(perimeter / UNSUPPORTED_DASH_COUNT / 2, HAIRLINE_WIDTH);
  drawing.addPath(path, { color: colors.unsupportedFill });
  drawing.addPath(path, {
    color: colors.controlOutline,
    strokeWidth: HAIRLINE_WIDTH,
    dashPattern: [dashLength, dashLength],
  });
  drawPlaceholder(drawing, projection, rectangle, {
    iconName: 'hide-source',
    label: drawing.options.labels.unsupportedItem,
    color: colors.foregroundSubtle,
  });
}
