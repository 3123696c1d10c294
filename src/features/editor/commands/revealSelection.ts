import { convertBoundsToBox } from '@inkhall/core/geometry/boxes';
import { isBoundsInBox } from '../items/findVacantBounds';
import { getGroupBounds } from '../items/itemQueries';
import type { Editor } from '../types';

/** In screen points: room for the context bar above, and for the toolbar below. */
const REVEAL_INSETS = { top: 80, right: 24, bottom: 170, left: 24 };

/** Moves the camera, without zooming in, when part of the selection is off screen. */
export function revealSelection({ canvas, state }: Editor): void {
  const { selectedItems } = state.getState();
  if (selectedItems.length === 0) {
    return;
  }
  const bounds = getGroupBounds(selectedItems, canvas.scene);
  if (!isBoundsInBox(bounds, convertBoundsToBox(canvas.getVisibleBounds()))) {
    canvas.fitBounds(bounds, { insets: REVEAL_INSETS, maxZoom: canvas.getCamera().zoom });
  }
}
