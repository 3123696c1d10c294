import { getItemFields, type CanvasItem } from '@inkhall/core/protocol/items';
import { MAX_COORDINATE } from '@inkhall/core/protocol/limits';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import type { JsonObject } from '@inkhall/core/protocol/scalars';
import { generateId } from '../../../shared/utils/generateId';
import type { LostText } from '../types';

const MIN_NOTE_SIZE = 100;
const NOTE_GAP = 16;
const ITEM_REFERENCE_KEYS = ['startItemId', 'endItemId'];

/** Returns the first `x` from `startX` at which a square of `size` at `y` hides no note or text. */
function findVacantX(items: CanvasItem[], startX: number, y: number, size: number): number {
  const rowItems = items
    .filter(item => item.type === 'note' || item.type === 'text')
    .filter(item => item.y < y + size && item.y + item.h > y)
    .sort((first, second) => first.x - second.x);
  let x = startX;
  for (const item of rowItems) {
    if (item.x < x + size && item.x + item.w > x) {
      x = item.x + item.w + NOTE_GAP;
    }
  }
  return Math.min(x, MAX_COORDINATE);
}

/** Returns the edit that adds `lostText` as a note above `items`: beside its item, or where a deleted one was. */
export function buildLostTextNote({ reason, text, box }: LostText, items: CanvasItem[]): ItemEdit {
  const size = Math.max(Math.min(box.w, box.h), MIN_NOTE_SIZE);
  const startX = reason === 'deleted' ? box.x : box.x + box.w + NOTE_GAP;
  const z = items.reduce((maxZ, item) => Math.max(maxZ, item.z), 0) + 1;
  return {
    kind: 'create',
    itemId: generateId(),
    payload: {
      type: 'note',
      x: findVacantX(items, startX, box.y, size),
      y: box.y,
      w: size,
      h: size,
      rotation: 0,
      z,
      style: {},
      content: { text },
    },
  };
}

function copyContent(item: CanvasItem, copyIdsByItemId: Map<unknown, string>): JsonObject {
  const content = { ...item.content };
  for (const key of ITEM_REFERENCE_KEYS.filter(referenceKey => referenceKey in content)) {
    content[key] = copyIdsByItemId.get(content[key]) ?? null;
  }
  // An asset belongs to its project, so the copy of a document is a placeholder.
  return item.type === 'document' ? { ...content, uploadState: 'failed' } : content;
}

/** Returns the edits that create copies of `items` in another project, with arrows attached to the copies. */
export function buildCopyEdits(items: CanvasItem[]): ItemEdit[] {
  const copies = items.map(item => ({ item, copyId: generateId() }));
  const copyIdsByItemId = new Map(copies.map(({ item, copyId }) => [item.id, copyId]));
  return copies.map(({ item, copyId }) => ({
    kind: 'create',
    itemId: copyId,
    payload: { ...getItemFields(item), content: copyContent(item, copyIdsByItemId) },
  }));
}
