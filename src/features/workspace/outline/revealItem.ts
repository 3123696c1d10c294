import { expandBounds } from '@inkhall/core/geometry/bounds';
import type { BoardItem } from '@inkhall/core/protocol/boardItems';
import { getItemBounds } from '@inkhall/core/scene/itemBounds';
import type { Workspace } from '../openWorkspace';

/** In points. */
const MARGIN = 16;

/** Moves the camera to `item`. A frame fills the view; any other item is selected and keeps its surroundings in view. */
export function revealItem(
  { canvas, editor }: Pick<Workspace, 'canvas' | 'editor'>,
  item: BoardItem,
): void {
  const bounds = getItemBounds(item, canvas.scene);
  const { bannersHeight, controlsHeight } = editor.state.getState();
  const insets = {
    top: bannersHeight + MARGIN,
    right: MARGIN,
    bottom: controlsHeight + MARGIN,
    left: MARGIN,
  };
  if (item.type === 'frame') {
    canvas.fitBounds(bounds, { insets });
    return;
  }
  canvas.fitBounds(expandBounds(bounds, Math.min(item.w, item.h) / 2), { insets });
  editor.selectItems([item.id]);
}
