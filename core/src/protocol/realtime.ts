import { z } from 'zod';
import { canvasItemSchema } from './items';
import { MAX_COORDINATE } from './limits';
import { projectSchema, roleSchema } from './projects';
import { idSchema, revisionSchema } from './scalars';

export const CLOSE_CODE_SESSION_ENDED = 4401;
export const CLOSE_CODE_ACCESS_LOST = 4404;

const MAX_PRESENCE_EVENTS_PER_SECOND = 15;
export const MIN_PRESENCE_INTERVAL_MS = Math.ceil(1000 / MAX_PRESENCE_EVENTS_PER_SECOND);
export const IDLE_PRESENCE_INTERVAL_MS = 4_000;
export const PRESENCE_TIMEOUT_MS = 10_000;
export const PREVIEWS_PER_SECOND = 20;

/** Bounds the strings that the server relays to a whole room. */
const MAX_RELAYED_STRING_LENGTH = 64;
const relayedStringSchema = z.string().max(MAX_RELAYED_STRING_LENGTH);

/** A screen at the edge of the world also shows points beyond MAX_COORDINATE. */
const MAX_POINTER_COORDINATE = 2 * MAX_COORDINATE;
const coordinateSchema = z.number().min(-MAX_POINTER_COORDINATE).max(MAX_POINTER_COORDINATE);

/** `x` and `y` are the centre in world units; `width` and `height` are the canvas size in points. */
const viewportSchema = z.object({
  x: coordinateSchema,
  y: coordinateSchema,
  zoom: z.number().positive(),
  width: z.number().positive().nullish(),
  height: z.number().positive().nullish(),
});
export type Viewport = z.infer<typeof viewportSchema>;

export function isSameViewport(left: Viewport, right: Viewport): boolean {
  return (
    left.x === right.x &&
    left.y === right.y &&
    left.zoom === right.zoom &&
    left.width === right.width &&
    left.height === right.height
  );
}

/** The sender's identity, which only the server sets. */
const peerSchema = z.object({
  connectionId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  cursorColor: z.string(),
});
export type Peer = z.infer<typeof peerSchema>;

const cursorSchema = z.object({
  x: coordinateSchema,
  y: coordinateSchema,
  viewport: viewportSchema,
  /** Set by someone who has not touched the canvas, and whose `x` and `y` point at nothing. */
  isCursorHidden: z.boolean().nullish(),
});
export type Cursor = z.infer<typeof cursorSchema>;

const presenceEventSchema = z.object({
  ...peerSchema.shape,
  ...cursorSchema.shape,
  projectId: z.string(),
  presenting: z.boolean(),
  sentAt: z.string(),
  role: roleSchema.nullish(),
  followedConnectionId: z.string().nullish(),
});
export type PresenceEvent = z.infer<typeof presenceEventSchema>;

/**
 * Stands for a PresenceEvent in which only `x` and `y` changed, at a fifteenth of its size.
 * The server sends moves only to a client that has sent `enable_cursor_moves`.
 */
const cursorMoveSchema = z.tuple([z.string(), coordinateSchema, coordinateSchema]);
export type CursorMove = [connectionId: string, x: number, y: number];

const strokePreviewSchema = z.object({
  type: z.literal('stroke_preview'),
  itemId: idSchema,
  color: relayedStringSchema,
  width: z.number().positive(),
  opacity: z.number().nullish(),
  isLaser: z.boolean().nullish(),
  startIndex: z.int().nonnegative(),
  points: z.array(z.tuple([coordinateSchema, coordinateSchema, z.number()])),
});
export type StrokePreviewMessage = z.infer<typeof strokePreviewSchema>;

const strokeCancelSchema = z.object({ type: z.literal('stroke_cancel'), itemId: idSchema });

// A nullable key has a default, because some JSON encoders omit null values.
export const clientMessageSchema = z.discriminatedUnion('type', [
  cursorSchema.extend({ type: z.literal('presence') }),
  z.object({ type: z.literal('enable_cursor_moves') }),
  z.object({
    type: z.literal('follow'),
    connectionId: relayedStringSchema.nullable().default(null),
  }),
  strokePreviewSchema,
  strokeCancelSchema,
  z.object({ type: z.literal('present_start') }),
  z.object({ type: z.literal('present_stop') }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('room_joined'),
    connectionId: z.string(),
    revision: revisionSchema,
    dataEpoch: z.string().nullish(),
    role: roleSchema,
    presence: z.array(presenceEventSchema),
    presenter: peerSchema.nullable().default(null),
  }),
  z.object({
    type: z.literal('presence'),
    events: z.array(presenceEventSchema),
    moves: z.array(cursorMoveSchema).nullish(),
  }),
  z.object({ type: z.literal('peer_left'), connectionId: z.string() }),
  strokePreviewSchema.extend(peerSchema.shape),
  strokeCancelSchema.extend(peerSchema.shape),
  z.object({
    type: z.literal('items_changed'),
    fromRevision: revisionSchema,
    toRevision: revisionSchema,
    items: z.array(canvasItemSchema),
  }),
  z.object({
    type: z.literal('presenter_changed'),
    presenter: peerSchema.nullable().default(null),
  }),
  z.object({ type: z.literal('already_presenting'), displayName: z.string() }),
  z.object({ type: z.literal('pong'), revision: revisionSchema, dataEpoch: z.string().nullish() }),
  z.object({ type: z.literal('project_changed'), project: projectSchema }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
