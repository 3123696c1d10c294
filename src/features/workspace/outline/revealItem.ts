import { expandBounds } from '@inkhall/core/geometry/bounds';
import type { BoardItem } from '@inkhall/core/protocol/boardItems';
import { getItemBounds } from '@inkhall/core/scene/itemBounds';
import type { Workspace } from '../openWorkspace';

/** Moves the camera to `item`. A frame fills the view; any other item is selected and keeps its surroundings in view. */
export function revealItem(
  { canvas, editor }: Pick<Workspace, 'canvas' | 'editor'>,
  item: BoardItem,
): void {
  const bounds = getItemBounds(item, canvas.scene);
  if (item.type === 'frame') {
    canvas.fitBounds(bounds);
    return;
  }
  canvas.fitBounds(expandBounds(bounds, Math.min(item.w, item.h) / 2));
  editor.selectItems([item.id]);
}
