import { drawBackground, drawDotGrid } from '@inkhall/core/drawing/drawBackground';
import { Drawing } from '@inkhall/core/drawing/Drawing';
import { drawItem } from '@inkhall/core/drawing/drawItems';
import { getSurfaceBounds } from '@inkhall/core/drawing/surfaces';
import type { DrawCommand, DrawOptions, Surface } from '@inkhall/core/drawing/types';
import type { BoardItem } from '@inkhall/core/protocol/boardItems';
import { comparePaintOrder } from '@inkhall/core/scene/paintOrder';
import { partition } from 'es-toolkit';

/** Work that its caller may pause at each `yield`, so that no frame has to do all of it. */
export type PausableTask<Result> = Generator<void, Result, void>;

const MAX_SORT_LENGTH = 1000;

/** A quicksort that can pause between partitions. */
function* sortInPaintOrder(items: BoardItem[]): PausableTask<BoardItem[]> {
  yield;
  const pivot = items[Math.floor(items.length / 2)];
  if (!pivot || items.length <= MAX_SORT_LENGTH) {
    return items.sort(comparePaintOrder);
  }
  const [lowerItems, higherItems] = partition(
    items.filter(item => item !== pivot),
    item => comparePaintOrder(item, pivot) < 0,
  );
  const sortedLowerItems = yield* sortInPaintOrder(lowerItems);
  return sortedLowerItems.concat(pivot, yield* sortInPaintOrder(higherItems));
}

export function* buildTile(
  surface: Surface,
  options: DrawOptions,
  hiddenItemIds: ReadonlySet<string>,
): PausableTask<DrawCommand[]> {
  const drawing = new Drawing(surface, options);
  drawBackground(drawing);
  drawDotGrid(drawing);
  const items = yield* sortInPaintOrder(options.scene.findItemsInBounds(getSurfaceBounds(surface)));
  for (const item of items) {
    if (!hiddenItemIds.has(item.id)) {
      drawItem(drawing, item);
      yield;
    }
  }
  return drawing.commands;
}
