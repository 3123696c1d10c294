import { drawBackground, drawDotGrid } from '@inkhall/core/drawing/drawBackground';
import { drawFrameFills } from '@inkhall/core/drawing/drawFrame';
import { Drawing } from '@inkhall/core/drawing/Drawing';
import { drawItem } from '@inkhall/core/drawing/drawItems';
import { OcclusionGrid } from '@inkhall/core/drawing/OcclusionGrid';
import { getSurfaceBounds } from '@inkhall/core/drawing/surfaces';
import type { DrawCommand, DrawOptions, Surface } from '@inkhall/core/drawing/types';
import type { BoardItem } from '@inkhall/core/protocol/boardItems';
import { comparePaintOrder } from '@inkhall/core/scene/paintOrder';
import type { Scene, SceneEntry } from '@inkhall/core/scene/Scene';
import { chunk, partition } from 'es-toolkit';

/** Work that its caller may pause at each `yield`, so that no frame has to do all of it. */
export type PausableTask<Result> = Generator<void, Result, void>;

const MAX_SORT_LENGTH = 1000;
const OCCLUSION_STEP_LENGTH = 16;

function compareEntries(first: SceneEntry, second: SceneEntry): number {
  return comparePaintOrder(first.item, second.item);
}

/** A quicksort that can pause between partitions. */
function* sortInPaintOrder(entries: SceneEntry[]): PausableTask<SceneEntry[]> {
  yield;
  const pivot = entries[Math.floor(entries.length / 2)];
  if (!pivot || entries.length <= MAX_SORT_LENGTH) {
    return entries.sort(compareEntries);
  }
  const [lowerEntries, higherEntries] = partition(
    entries.filter(entry => entry !== pivot),
    entry => compareEntries(entry, pivot) < 0,
  );
  const sortedLowerEntries = yield* sortInPaintOrder(lowerEntries);
  return sortedLowerEntries.concat(pivot, yield* sortInPaintOrder(higherEntries));
}

/** Returns, in paint order, the items of `entries` that are not covered by others. */
function* findVisibleItems(entries: SceneEntry[], surface: Surface): PausableTask<BoardItem[]> {
  const occlusionGrid = new OcclusionGrid(surface);
  const topDownEntries = (yield* sortInPaintOrder(entries)).reverse();
  const visibleItems: BoardItem[] = [];
  for (const stepEntries of chunk(topDownEntries, OCCLUSION_STEP_LENGTH)) {
    visibleItems.push(
      ...stepEntries.filter(entry => occlusionGrid.addEntry(entry)).map(entry => entry.item),
    );
    yield;
  }
  return visibleItems.reverse();
}

export function* buildTile(
  surface: Surface,
  scene: Scene,
  options: DrawOptions,
  hiddenItemIds: ReadonlySet<string>,
): PausableTask<DrawCommand[]> {
  const drawing = new Drawing(surface, options);
  drawBackground(drawing);
  drawDotGrid(drawing);
  const entries = scene
    .findEntriesInBounds(getSurfaceBounds(surface))
    .filter(entry => !hiddenItemIds.has(entry.item.id));
  const items = yield* findVisibleItems(entries, surface);
  drawFrameFills(drawing, items);
  for (const item of items) {
    drawItem(drawing, item);
    yield;
  }
  return drawing.commands;
}
