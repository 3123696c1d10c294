import { hasBoundsOverlap, mergeBounds } from '@inkhall/core/geometry/bounds';
import { convertBoundsToBox } from '@inkhall/core/geometry/boxes';
import type { Bounds } from '@inkhall/core/geometry/types';
import { classifyItem } from '@inkhall/core/protocol/boardItems';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import { getItemBounds } from '@inkhall/core/scene/itemBounds';
import type { CanvasController } from '../../canvas/types';
import { isBoundsInBox } from '../items/findVacantBounds';
import { getGroupBounds } from '../items/itemQueries';
import type { Editor } from '../types';

/** In screen points: room for the context bar above, and for the toolbar below. */
const REVEAL_INSETS = { top: 80, right: 24, bottom: 170, left: 24 };

/** Never zooms in. */
function revealBounds(canvas: CanvasController, bounds: Bounds): void {
  canvas.fitBounds(bounds, { insets: REVEAL_INSETS, maxZoom: canvas.getCamera().zoom });
}

/** Moves the camera when part of the selection is off screen. */
export function revealSelection({ canvas, state }: Editor): void {
  const { selectedItems } = state.getState();
  if (selectedItems.length === 0) {
    return;
  }
  const bounds = getGroupBounds(selectedItems, canvas.scene);
  if (!isBoundsInBox(bounds, convertBoundsToBox(canvas.getVisibleBounds()))) {
    revealBounds(canvas, bounds);
  }
}

/** Moves the camera when all of `changedItems`, which must not be empty, are off screen. */
export function revealOffscreenChange(canvas: CanvasController, changedItems: CanvasItem[]): void {
  const visibleBounds = canvas.getVisibleBounds();
  const changedBounds = changedItems.map(item => getItemBounds(classifyItem(item), canvas.scene));
  if (!changedBounds.some(bounds => hasBoundsOverlap(bounds, visibleBounds))) {
    revealBounds(canvas, changedBounds.reduce(mergeBounds));
  }
}
