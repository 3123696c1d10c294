export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_FEEDBACK_LENGTH = 2_000;
export const MAX_ITEM_TEXT_LENGTH = 10_000;
export const MAX_STROKE_POINTS = 2_000;
export const MAX_OP_BYTES = 256 * 1024;
export const MAX_BATCH_OPS = 500;
export const MAX_BATCH_BYTES = 2 * 1024 * 1024;
export const MAX_JSON_DEPTH = 16;
export const MAX_COORDINATE = 10_000_000;
export const MAX_LIVE_ITEMS = 60_000;
export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_SOCKET_FRAME_BYTES = 64 * 1024;
export const MAX_SOCKET_FRAMES_PER_SECOND = 100;

const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Returns the length of `text` in Unicode code points, the unit of every `*_LENGTH` limit. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Returns the size of `value` as UTF-8 JSON, the unit of the op and batch limits. */
export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
