import { z } from 'zod';
import { canvasItemSchema } from './items';
import { projectSchema, roleSchema } from './projects';
import { idSchema, revisionSchema } from './scalars';

export const CLOSE_CODE_SESSION_ENDED = 4401;
export const CLOSE_CODE_ACCESS_LOST = 4404;

export const MAX_PRESENCE_EVENTS_PER_SECOND = 15;
export const IDLE_PRESENCE_INTERVAL_MS = 4_000;
export const PRESENCE_TIMEOUT_MS = 10_000;

/** `x` and `y` are the centre in world units; `width` and `height` are the canvas size in points. */
const viewportSchema = z.object({
  x: z.number(),
  y: z.number(),
  zoom: z.number().positive(),
  width: z.number().positive().nullish(),
  height: z.number().positive().nullish(),
});
export type Viewport = z.infer<typeof viewportSchema>;

/** The sender's identity, which only the server sets. */
const peerSchema = z.object({
  connectionId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  cursorColor: z.string(),
});
export type Peer = z.infer<typeof peerSchema>;

const cursorSchema = z.object({ x: z.number(), y: z.number(), viewport: viewportSchema });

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

const strokePreviewSchema = z.object({
  type: z.literal('stroke_preview'),
  itemId: idSchema,
  color: z.string(),
  width: z.number().positive(),
  opacity: z.number().nullish(),
  isLaser: z.boolean().nullish(),
  startIndex: z.int().nonnegative(),
  points: z.array(z.tuple([z.number(), z.number(), z.number()])),
});

const strokeCancelSchema = z.object({ type: z.literal('stroke_cancel'), itemId: idSchema });

export const clientMessageSchema = z.discriminatedUnion('type', [
  cursorSchema.extend({ type: z.literal('presence') }),
  z.object({ type: z.literal('follow'), connectionId: z.string().nullable() }),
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
    presenter: peerSchema.nullable(),
  }),
  z.object({ type: z.literal('presence'), events: z.array(presenceEventSchema) }),
  z.object({ type: z.literal('peer_left'), connectionId: z.string() }),
  strokePreviewSchema.extend(peerSchema.shape),
  strokeCancelSchema.extend(peerSchema.shape),
  z.object({
    type: z.literal('items_changed'),
    fromRevision: revisionSchema,
    toRevision: revisionSchema,
    items: z.array(canvasItemSchema),
  }),
  z.object({ type: z.literal('presenter_changed'), presenter: peerSchema.nullable() }),
  z.object({ type: z.literal('already_presenting'), displayName: z.string() }),
  z.object({ type: z.literal('pong'), revision: revisionSchema, dataEpoch: z.string().nullish() }),
  z.object({ type: z.literal('project_changed'), project: projectSchema }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
