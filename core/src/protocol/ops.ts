import { z } from 'zod';
import { canvasItemSchema, itemFieldsSchema, type ItemFields } from './items';
import { idSchema, revisionSchema } from './scalars';

/** The changed fields of an item. `style` and `content` merge key by key, and `null` removes a key. */
const itemPatchSchema = itemFieldsSchema.omit({ type: true }).partial();
export type ItemPatch = z.infer<typeof itemPatchSchema>;

/** One change to one item, before the op queue gives it an id and a `baseRevision`. */
export type ItemEdit =
  | { kind: 'create'; itemId: string; payload: ItemFields }
  | { kind: 'update'; itemId: string; payload: ItemPatch }
  | { kind: 'delete'; itemId: string; payload: Record<string, never> };

const opEnvelopeSchema = z.object({ id: idSchema, itemId: idSchema, baseRevision: revisionSchema });

/** The part of a PendingOp that the server reads. */
export const opSchema = z.discriminatedUnion('kind', [
  opEnvelopeSchema.extend({ kind: z.literal('create'), payload: itemFieldsSchema }),
  opEnvelopeSchema.extend({ kind: z.literal('update'), payload: itemPatchSchema }),
  opEnvelopeSchema.extend({ kind: z.literal('delete'), payload: z.object({}) }),
]);
export type Op = ItemEdit & { id: string; baseRevision: number };

export type PendingOp = Op & { projectId: string; createdAt: string; attempts: number };

export const opResponseSchema = z.object({ revision: revisionSchema });

export const batchResponseSchema = z.object({
  revisions: z.array(revisionSchema),
  rejection: z
    .object({
      status: z.int(),
      code: z.string(),
      message: z.string().nullish(),
      item: canvasItemSchema.nullish(),
    })
    .nullish(),
});
