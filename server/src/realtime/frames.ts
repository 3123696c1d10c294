import type { CanvasItem } from '@inkhall/core/protocol/items';
import {
  clientMessageSchema,
  type ClientMessage,
  type ServerMessage,
} from '@inkhall/core/protocol/realtime';
import { z } from 'zod';

/** Keeps the parsing of one frame a short task on a phone. */
const MAX_ITEMS_PER_FRAME = 50;

const envelopeSchema = z.object({ type: z.string() });
const CLIENT_MESSAGE_TYPES = new Set<string>(
  clientMessageSchema.options.map(option => option.shape.type.value),
);

/** The items that one transaction changed, with revisions in (`fromRevision`, `toRevision`]. */
export interface ItemChanges {
  fromRevision: number;
  toRevision: number;
  items: CanvasItem[];
}

export class InvalidFrameError extends Error {
  override name = 'InvalidFrameError';
}

/** Returns the message in `text`, or null when its `type` is unknown. Throws InvalidFrameError. */
export function decodeFrame(text: string): ClientMessage | null {
  try {
    const json: unknown = JSON.parse(text);
    const { type } = envelopeSchema.parse(json);
    return CLIENT_MESSAGE_TYPES.has(type) ? clientMessageSchema.parse(json) : null;
  } catch (error) {
    const path = error instanceof z.ZodError ? error.issues[0]?.path.join('.') : undefined;
    throw new InvalidFrameError(path ? `Field ${path} is invalid` : 'Frame is not a JSON object');
  }
}

/** Returns the bytes of a text frame, which all of its receivers share. */
export function encodeFrame(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

/** Returns `items_changed` frames whose revision ranges are contiguous. */
export function encodeItemFrames(changes: ItemChanges): Buffer[] {
  const items = [...changes.items].sort((left, right) => left.revision - right.revision);
  const frames: Buffer[] = [];
  let { fromRevision } = changes;
  for (let startIndex = 0; startIndex < items.length; startIndex += MAX_ITEMS_PER_FRAME) {
    const endIndex = startIndex + MAX_ITEMS_PER_FRAME;
    const nextItem = items[endIndex];
    const toRevision = nextItem ? nextItem.revision - 1 : changes.toRevision;
    const frameItems = items.slice(startIndex, endIndex);
    frames.push(
      encodeFrame({ type: 'items_changed', fromRevision, toRevision, items: frameItems }),
    );
    fromRevision = toRevision;
  }
  return frames;
}
