import type { FrameItem } from '../protocol/boardItems';
import { getFrameScale } from '../text/itemText';
import type { Drawing } from './Drawing';
import { drawItemText } from './drawText';
import { buildRectanglePath } from './shapePaths';
import { BoxProjection, HAIRLINE_WIDTH } from './surfaces';

const CORNER_RADIUS = 8;

export function drawFrame(drawing: Drawing, frame: FrameItem): void {
  const projection = new BoxProjection(frame, drawing.surface);
  const rectangle = { x: 0, y: 0, width: frame.w, height: frame.h };
  const path = buildRectanglePath(projection, rectangle, CORNER_RADIUS * getFrameScale(frame));
  drawing.addPath(path, { color: drawing.colors.panelBackground });
  drawing.addPath(path, { color: drawing.colors.divider, strokeWidth: HAIRLINE_WIDTH });
  drawItemText(drawing, projection, frame);
}
