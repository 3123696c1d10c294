import { expandBounds, getPointsBounds } from '../geometry/bounds';
import { getItemText, getItemTextArea, layoutItemText, type ItemWithText } from '../text/itemText';
import { estimateWrappedText, type TextLayout } from '../text/textLayout';
import type { Drawing } from './Drawing';
import { getItemTextColor } from './itemColors';
import { Path } from './Path';
import type { BoxProjection } from './surfaces';

// In points. As text shrinks it becomes grey bars, then bars of estimated lengths, then nothing.
export const MIN_READABLE_FONT_SIZE = 5;
const MIN_MEASURED_FONT_SIZE = 3.5;
const MIN_VISIBLE_FONT_SIZE = 1.5;

const BAR_COLOR = '#6B748299';
const BAR_THICKNESS_EM = 0.45;
/** Bars of few distinct thicknesses merge into few paths. */
const BAR_THICKNESS_STEP = 0.5;
/** From the middle of a line to its baseline: half of Inter's ascent minus its descent. */
const BASELINE_OFFSET_EM = 0.364;

export function drawTextLayout(
  drawing: Drawing,
  projection: BoxProjection,
  layout: TextLayout,
  color: string,
): void {
  const { fontFamily } = layout;
  const fontSize = layout.fontSize * projection.zoom;
  // Where lines are closer than bars can be told apart, one bar stands for several.
  const linesPerBar = Math.ceil(MIN_VISIBLE_FONT_SIZE / fontSize);
  const bars = new Path();
  layout.lines.forEach(({ text, widthEm }, lineIndex) => {
    if (text === '' || lineIndex % linesPerBar !== 0) {
      return;
    }
    const width = widthEm * layout.fontSize;
    const x = layout.x + (layout.textAlign === 'center' ? (layout.width - width) / 2 : 0);
    const y = layout.y + (lineIndex + 0.5) * layout.lineHeight;
    const start = projection.projectPoint(x, y);
    const end = projection.projectPoint(x + width, y);
    if (fontSize < MIN_READABLE_FONT_SIZE) {
      bars.moveTo(start).lineTo(end);
    } else {
      const placement = projection.getPlacement(x, y + BASELINE_OFFSET_EM * layout.fontSize);
      drawing.addCommand(
        { kind: 'text', text, placement, width: widthEm * fontSize, fontFamily, fontSize, color },
        expandBounds(getPointsBounds([start, end]), fontSize),
      );
    }
  });
  const stepCount = Math.ceil((fontSize * BAR_THICKNESS_EM) / BAR_THICKNESS_STEP);
  drawing.addPath(bars, { color: BAR_COLOR, strokeWidth: stepCount * BAR_THICKNESS_STEP });
}

/** Returns the cheapest layout that looks right at `zoom`, or null for text too small to see. */
function selectLayout(item: ItemWithText, zoom: number): TextLayout | null {
  const area = getItemTextArea(item);
  // A text item has nothing else to show, so it is drawn at any size.
  if (area.maxFontSize * zoom < MIN_VISIBLE_FONT_SIZE && item.type !== 'text') {
    return null;
  }
  if (item.type === 'frame') {
    return layoutItemText(item);
  }
  const estimate = estimateWrappedText(getItemText(item), area);
  return estimate.fontSize * zoom < MIN_MEASURED_FONT_SIZE ? estimate : layoutItemText(item);
}

/** Draws the text, label or title of `item`. */
export function drawItemText(
  drawing: Drawing,
  projection: BoxProjection,
  item: ItemWithText,
): void {
  if (getItemText(item) === '' || item.id === drawing.options.editedItemId) {
    return;
  }
  const layout = selectLayout(item, projection.zoom);
  if (layout) {
    drawTextLayout(drawing, projection, layout, getItemTextColor(item, drawing.options));
  }
}
