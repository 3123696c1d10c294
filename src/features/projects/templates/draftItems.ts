import { INK_COLORS } from '@inkhall/core/design/palettes';
import { getBoxCenter } from '@inkhall/core/geometry/boxes';
import type { Box } from '@inkhall/core/geometry/types';
import { getItemFields, type ItemFields } from '@inkhall/core/protocol/items';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import { getArrowFields } from '@inkhall/core/scene/arrows';
import { DEFAULT_SHAPE_STROKE_WIDTH } from '@inkhall/core/scene/itemDefaults';
import { generateId } from '../../../shared/utils/generateId';

const HEADING_FONT_SIZE = 20;

/** An item of a prepared layout. Its index in the layout becomes its `z`. */
export type DraftItem = Omit<ItemFields, 'z'> & { id: string };

export type DraftBox = Omit<Box, 'rotation'> & { rotation?: number };

export function buildDraftItem(
  box: DraftBox,
  body: Pick<ItemFields, 'type' | 'content' | 'style'>,
): DraftItem {
  return { id: generateId(), rotation: 0, ...box, ...body };
}

export function buildLockedFrame(
  title: string,
  presentationIndex: number,
  box: DraftBox,
): DraftItem {
  const content = { title, presentationIndex };
  return buildDraftItem(box, { type: 'frame', content, style: { locked: true } });
}

export function buildLockedHeading(text: string, box: DraftBox): DraftItem {
  const style = { color: INK_COLORS.black, fontSize: HEADING_FONT_SIZE, locked: true };
  return buildDraftItem(box, { type: 'text', content: { text }, style });
}

export function buildNote(text: string, fillColor: string, box: DraftBox): DraftItem {
  return buildDraftItem(box, { type: 'note', content: { text }, style: { fillColor } });
}

function getSolidShapeStyle(color: string): ItemFields['style'] {
  return { fillColor: color, strokeColor: color, strokeWidth: DEFAULT_SHAPE_STROKE_WIDTH };
}

export function buildRectangle(text: string, color: string, box: DraftBox): DraftItem {
  const content = { kind: 'rectangle', text };
  return buildDraftItem(box, { type: 'shape', content, style: getSolidShapeStyle(color) });
}

export function buildEllipse(text: string, color: string, box: DraftBox): DraftItem {
  const content = { kind: 'ellipse', text };
  return buildDraftItem(box, { type: 'shape', content, style: getSolidShapeStyle(color) });
}

/** Returns an arrow that is attached to both items. */
export function buildConnector(
  startItem: DraftItem,
  endItem: DraftItem,
  strokeColor: string,
): DraftItem {
  const { content, ...box } = getArrowFields(getBoxCenter(startItem), getBoxCenter(endItem));
  return buildDraftItem(box, {
    type: 'shape',
    content: { ...content, kind: 'arrow', startItemId: startItem.id, endItemId: endItem.id },
    style: { strokeColor, strokeWidth: DEFAULT_SHAPE_STROKE_WIDTH },
  });
}

export function buildCreateEdit(item: DraftItem, layoutIndex: number): ItemEdit {
  return { kind: 'create', itemId: item.id, payload: getItemFields({ ...item, z: layoutIndex }) };
}
