import {
  MAX_COORDINATE,
  MAX_ITEM_TEXT_LENGTH,
  MAX_JSON_DEPTH,
  MAX_OP_BYTES,
  MAX_STROKE_POINTS,
  countCodePoints,
  countJsonBytes,
} from './limits';
import type { ItemEdit, ItemPatch } from './ops';

export const OP_LIMITS = {
  MAX_COORDINATE,
  MAX_ITEM_TEXT_LENGTH,
  MAX_JSON_DEPTH,
  MAX_OP_BYTES,
  MAX_STROKE_POINTS,
};
export type OpLimitName = keyof typeof OP_LIMITS;

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  const children = Array.isArray(value) ? value : Object.values(value);
  return remainingDepth === 0 || children.some(child => exceedsDepth(child, remainingDepth - 1));
}

function exceedsCoordinateRange(value: number | undefined): boolean {
  return value !== undefined && (Number.isNaN(value) || Math.abs(value) > MAX_COORDINATE);
}

function exceedsTextLength(value: unknown): boolean {
  return typeof value === 'string' && countCodePoints(value) > MAX_ITEM_TEXT_LENGTH;
}

/** Returns the first limit that `op` exceeds, or null. The app checks before it queues, and the server before it stores. */
export function findExceededOpLimit(op: ItemEdit): OpLimitName | null {
  const { x, y, w, h, style, content }: ItemPatch = op.payload;
  if ([x, y, w, h].some(exceedsCoordinateRange)) {
    return 'MAX_COORDINATE';
  }
  if ([content?.text, content?.title].some(exceedsTextLength)) {
    return 'MAX_ITEM_TEXT_LENGTH';
  }
  if (Array.isArray(content?.points) && content.points.length > MAX_STROKE_POINTS) {
    return 'MAX_STROKE_POINTS';
  }
  if (exceedsDepth(style, MAX_JSON_DEPTH) || exceedsDepth(content, MAX_JSON_DEPTH)) {
    return 'MAX_JSON_DEPTH';
  }
  return countJsonBytes(op.payload) > MAX_OP_BYTES ? 'MAX_OP_BYTES' : null;
}
