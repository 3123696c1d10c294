import { canvasItemSchema } from '@inkhall/core/protocol/items';
import { jsonObjectSchema } from '@inkhall/core/protocol/scalars';
import { z } from 'zod';

const FALLBACK_ITEM_SIZE = 100;

const wellFormedItemSchema = canvasItemSchema.extend({ style: jsonObjectSchema.catch({}) });

/** Requires only `id` and `revision`. Its `type` is not a known one, so it is drawn as the grey box. */
const malformedItemSchema = wellFormedItemSchema.extend({
  type: z.literal('malformed').catch('malformed'),
  x: z.number().catch(0),
  y: z.number().catch(0),
  w: z.number().catch(FALLBACK_ITEM_SIZE),
  h: z.number().catch(FALLBACK_ITEM_SIZE),
  rotation: z.number().catch(0),
  z: z.int().catch(0),
  content: jsonObjectSchema.catch({}),
  projectId: z.string().catch(''),
  createdBy: z.string().catch(''),
  createdByName: z.string().nullish().catch(null),
  updatedAt: z.string().catch(''),
  deleted: z.boolean().catch(false),
});

/** Parses an item from the server so that a malformed one never stops the others from loading. */
export const receivedItemSchema = z.union([wellFormedItemSchema, malformedItemSchema]);
