import { z } from 'zod';
import { uploadStateSchema } from './assets';
import type { CanvasItem } from './items';
import { MAX_COORDINATE } from './limits';

export type StrokePoint = [x: number, y: number, pressure: number];

function isStrokePoint(value: unknown): value is StrokePoint {
  return (
    Array.isArray(value) &&
    Number.isFinite(value[0]) &&
    Number.isFinite(value[1]) &&
    Number.isFinite(value[2])
  );
}

// `z.array(z.tuple())` would copy every point, and a large project has millions.
const strokePointsSchema = z.custom<StrokePoint[]>(
  value => Array.isArray(value) && value.length > 0 && value.every(isStrokePoint),
);

/** A line's width extends the bounds of the whole board, which must stay finite. */
const lineWidthSchema = z.number().max(MAX_COORDINATE);
const arrowPointSchema = z.tuple([z.number(), z.number()]);
const baseStyleSchema = z.object({ locked: z.boolean().nullish() });

const knownBodySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('stroke'),
    content: z.object({
      points: strokePointsSchema,
      color: z.string(),
      width: lineWidthSchema.positive(),
    }),
    style: baseStyleSchema.extend({ opacity: z.number().nullish() }),
  }),
  z.object({
    type: z.literal('note'),
    content: z.object({ text: z.string() }),
    style: baseStyleSchema.extend({ fillColor: z.string().nullish() }),
  }),
  z.object({
    type: z.literal('text'),
    content: z.object({ text: z.string() }),
    style: baseStyleSchema.extend({
      color: z.string().nullish(),
      fontSize: z.number().positive().nullish(),
    }),
  }),
  z.object({
    type: z.literal('shape'),
    content: z.discriminatedUnion('kind', [
      z.object({ kind: z.enum(['rectangle', 'ellipse']), text: z.string().nullish() }),
      z.object({
        kind: z.literal('arrow'),
        start: arrowPointSchema,
        end: arrowPointSchema,
        startItemId: z.string().nullish(),
        endItemId: z.string().nullish(),
      }),
    ]),
    style: baseStyleSchema.extend({
      strokeColor: z.string().nullish(),
      strokeWidth: lineWidthSchema.nonnegative().nullish(),
      fillColor: z.string().nullish(),
    }),
  }),
  z.object({
    type: z.literal('frame'),
    content: z.object({ title: z.string(), presentationIndex: z.number().nullish() }),
    style: baseStyleSchema,
  }),
  z.object({
    type: z.literal('document'),
    content: z.object({
      assetId: z.guid(),
      fileName: z.string(),
      mimeType: z.string(),
      sizeBytes: z.number().nonnegative(),
      pageCount: z.int().nonnegative().nullish(),
      pageNumber: z.int().positive().nullish(),
      uploadState: uploadStateSchema,
    }),
    style: baseStyleSchema,
  }),
]);

type ItemEnvelope = Omit<CanvasItem, 'type' | 'style' | 'content'>;

export type KnownItem = ItemEnvelope & z.infer<typeof knownBodySchema>;
export type StrokeItem = Extract<KnownItem, { type: 'stroke' }>;
export type NoteItem = Extract<KnownItem, { type: 'note' }>;
export type TextItem = Extract<KnownItem, { type: 'text' }>;
export type ShapeItem = Extract<KnownItem, { type: 'shape' }>;
export type FrameItem = Extract<KnownItem, { type: 'frame' }>;
export type DocumentItem = Extract<KnownItem, { type: 'document' }>;

/** An item of unknown `type` or with malformed `content`. It is drawn as a grey box and is never the target of an op. */
export type UnsupportedItem = Omit<CanvasItem, 'type'> & { type: 'unsupported' };

export type BoardItem = KnownItem | UnsupportedItem;

export function isKnownItem(item: CanvasItem): item is KnownItem {
  return knownBodySchema.safeParse(item).success;
}

/** Returns `item` itself when it is known, so that its unknown keys are preserved. */
export function classifyItem(item: CanvasItem): BoardItem {
  return isKnownItem(item) ? item : { ...item, type: 'unsupported' };
}
