import type { BoardItem } from '../protocol/boardItems';
import { comparePaintOrder } from '../scene/paintOrder';
import { drawDocument } from './drawDocument';
import { drawFrame, drawFrameFills } from './drawFrame';
import { Drawing } from './Drawing';
import { drawNote } from './drawNote';
import { drawUnsupportedItem } from './drawPlaceholder';
import { drawShape } from './drawShape';
import { drawStroke } from './drawStroke';
import { drawItemText } from './drawText';
import { BoxProjection, getSurfaceBounds } from './surfaces';
import type { DrawCommand, DrawOptions, Surface } from './types';

export function drawItem(drawing: Drawing, item: BoardItem): void {
  switch (item.type) {
    case 'stroke':
      return drawStroke(drawing, item);
    case 'note':
      return drawNote(drawing, item);
    case 'text':
      return drawItemText(drawing, new BoxProjection(item, drawing.surface), item);
    case 'shape':
      return drawShape(drawing, item);
    case 'frame':
      return drawFrame(drawing, item);
    case 'document':
      return drawDocument(drawing, item);
    case 'unsupported':
      return drawUnsupportedItem(drawing, item);
  }
}

/** Returns the commands that draw `items`, given in any order, with no background. */
export function drawItems(
  items: readonly BoardItem[],
  surface: Surface,
  options: DrawOptions,
): DrawCommand[] {
  const drawing = new Drawing(surface, options);
  drawFrameFills(drawing, items);
  [...items].sort(comparePaintOrder).forEach(item => drawItem(drawing, item));
  return drawing.commands;
}

/** Returns the commands that draw every item of `options.scene` on `surface`, with no background. */
export function drawScene(surface: Surface, options: DrawOptions): DrawCommand[] {
  return drawItems(options.scene.findItemsInBounds(getSurfaceBounds(surface)), surface, options);
}
