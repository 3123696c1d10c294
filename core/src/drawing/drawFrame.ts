import type { BoardItem, FrameItem } from '../protocol/boardItems';
import { getFrameScale } from '../text/itemText';
import type { Drawing } from './Drawing';
import { drawItemText } from './drawText';
import type { Path } from './Path';
import { buildRectanglePath } from './shapePaths';
import { BoxProjection, HAIRLINE_WIDTH } from './surfaces';

const CORNER_RADIUS = 8;

function buildFramePath(projection: BoxProjection, frame: FrameItem): Path {
  const rectangle = { x: 0, y: 0, width: frame.w, height: frame.h };
  return buildRectanglePath(projection, rectangle, CORNER_RADIUS * getFrameScale(frame));
}

/** Precedes all other drawing of `items`, so that a frame never hides an older frame inside it. */
export function drawFrameFills(drawing: Drawing, items: readonly BoardItem[]): void {
  for (const frame of items.filter(item => item.type === 'frame')) {
    const path = buildFramePath(new BoxProjection(frame, drawing.surface), frame);
    drawing.addPath(path, { color: drawing.colors.panelBackground });
  }
}

/** Draws the border and the title. */
export function drawFrame(drawing: Drawing, frame: FrameItem): void {
  const projection = new BoxProjection(frame, drawing.surface);
  const path = buildFramePath(projection, frame);
  drawing.addPath(path, { color: drawing.colors.divider, strokeWidth: HAIRLINE_WIDTH });
  drawItemText(drawing, projection, frame);
}
