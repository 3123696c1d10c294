import { z } from 'zod';
import { jsonObjectSchema, revisionSchema } from './scalars';

/** The fields of an item that an op writes. `x` and `y` are the top-left corner before rotation. */
export const itemFieldsSchema = z.object({
  type: z.string().min(1),
  x: z.number(),
  y: z.number(),
  w: z.number(),
  h: z.number(),
  rotation: z.number(),
  z: z.int(),
  style: jsonObjectSchema,
  content: jsonObjectSchema,
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

/** An item as stored and transferred. `classifyItem` validates `content` and `style` for its `type`. */
export const canvasItemSchema = itemFieldsSchema.extend({
  id: z.string(),
  projectId: z.string(),
  createdBy: z.string(),
  createdByName: z.string().nullish(),
  updatedAt: z.string(),
  deleted: z.boolean(),
  revision: revisionSchema,
});
export type CanvasItem = z.infer<typeof canvasItemSchema>;

/** Returns the `create` payload that reproduces `item`. */
export function getItemFields(item: ItemFields): ItemFields {
  const { type, x, y, w, h, rotation, style, content } = item;
  return { type, x, y, w, h, rotation, z: item.z, style, content };
}
