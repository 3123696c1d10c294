import websocket from '@fastify/websocket';
import { MAX_SOCKET_FRAME_BYTES } from '@inkhall/core/protocol/limits';
import { CLOSE_CODE_ACCESS_LOST, CLOSE_CODE_SESSION_ENDED } from '@inkhall/core/protocol/realtime';
import { idSchema } from '@inkhall/core/protocol/scalars';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { authenticateAccessToken } from '../auth/authentication';
import type { ServerContext } from '../context';
import type { App } from '../http/types';
import type { Caller, ProjectAccess } from '../store/types';
import { Connection } from './Connection';
import type { RoomRegistry } from './RoomRegistry';

export const REALTIME_PATH = '/realtime';

const HANDSHAKE_DECORATOR = 'handshake';
const EXPIRY_CHECK_INTERVAL_MS = 500;
/** Well below the 60 s idle timeout of common reverse proxies. */
const PING_INTERVAL_MS = 20_000;

const querySchema = z.object({ token: z.string().default(''), projectId: idSchema });

interface Handshake {
  caller: Caller | undefined;
  project: ProjectAccess | undefined;
}

/** A refusal is a close code, because a phone cannot read the status of a failed upgrade. */
async function admitSocket(
  { store, rooms, dataEpoch }: ServerContext,
  socket: WebSocket,
  { caller, project }: Handshake,
): Promise<void> {
  if (!caller) {
    socket.close(CLOSE_CODE_SESSION_ENDED, 'Access token is invalid or expired');
    return;
  }
  if (!project) {
    socket.close(CLOSE_CODE_ACCESS_LOST, 'Project not found');
    return;
  }
  const access = { ...caller, projectId: project.id, role: project.role };
  rooms.joinRoom(new Connection(socket, access), project.revision, dataEpoch.value);

  // An op that was committed during the handshake had no room to report its revision to.
  const latestProject = await store.projects.findById(project.id);
  rooms.advanceRevision(project.id, latestProject?.revision ?? 0);
}

function scheduleRoomChecks(app: App, rooms: RoomRegistry): void {
  const timers = [
    setInterval(() => rooms.expireSilentPeers(), EXPIRY_CHECK_INTERVAL_MS).unref(),
    setInterval(() => rooms.checkLiveness(), PING_INTERVAL_MS).unref(),
  ];
  app.addHook('onClose', async () => timers.forEach(timer => clearInterval(timer)));
}

export async function registerRealtimeRoute(app: App, context: ServerContext): Promise<void> {
  const { store, rooms } = context;
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_FRAME_BYTES } });
  app.decorateRequest(HANDSHAKE_DECORATOR, null);
  scheduleRoomChecks(app, rooms);

  app.get(
    REALTIME_PATH,
    {
      websocket: true,
      schema: { querystring: querySchema },
      // Runs before the upgrade, so that no frame arrives before its listener is attached.
      preHandler: async request => {
        const { token, projectId } = request.query;
        const caller = await authenticateAccessToken(store, token);
        const project = caller && (await store.projects.findForMember(projectId, caller.user.id));
        request.setDecorator<Handshake>(HANDSHAKE_DECORATOR, { caller, project });
      },
    },
    (socket, request) =>
      admitSocket(context, socket, request.getDecorator<Handshake>(HANDSHAKE_DECORATOR)),
  );
}
