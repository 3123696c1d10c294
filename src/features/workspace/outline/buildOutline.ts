import type {
  BoardItem,
  DocumentItem,
  FrameItem,
  NoteItem,
  ShapeItem,
  TextItem,
} from '@inkhall/core/protocol/boardItems';
import type { Scene } from '@inkhall/core/scene/Scene';
import { getItemText } from '@inkhall/core/text/itemText';
import { groupBy, sortBy } from 'es-toolkit';
import { sortInReadingOrder } from '@inkhall/core/scene/readingOrder';

const NO_FRAME_KEY = 'none';

export type OutlineItem = NoteItem | TextItem | ShapeItem | DocumentItem;

export interface OutlineSection {
  /** Null for the items that lie in no frame. */
  frame: FrameItem | null;
  items: OutlineItem[];
}

export function getOutlineText(item: BoardItem): string {
  return item.type === 'document' ? item.content.fileName : getItemText(item);
}

function isOutlineItem(item: BoardItem): item is OutlineItem {
  const canHoldText = item.type === 'text' || item.type === 'shape';
  return (
    item.type === 'note' || item.type === 'document' || (canHoldText && getItemText(item) !== '')
  );
}

/** Maps each item's id to the id of the smallest frame that holds it. */
function getFrameIdsByItemId(scene: Scene): Map<string, string> {
  const frameIdsByItemId = new Map<string, string>();
  for (const frame of sortBy(scene.getFrames(), [({ w, h }) => -w * h])) {
    scene.findItemsInFrame(frame).forEach(item => frameIdsByItemId.set(item.id, frame.id));
  }
  return frameIdsByItemId;
}

/** Returns one section for each frame in presentation order, then one for the rest. Items are in reading order. */
export function buildOutline(scene: Scene): OutlineSection[] {
  const frameIdsByItemId = getFrameIdsByItemId(scene);
  const itemsByFrameId = groupBy(
    scene.getItems().filter(isOutlineItem),
    item => frameIdsByItemId.get(item.id) ?? NO_FRAME_KEY,
  );
  return [...scene.getFrames(), null].map(frame => ({
    frame,
    items: sortInReadingOrder(itemsByFrameId[frame?.id ?? NO_FRAME_KEY] ?? []),
  }));
}
