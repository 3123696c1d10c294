import type { ServerContext } from '../context';
import { toProject } from '../projects/toProject';

async function closeEndedSessions({ store, rooms }: ServerContext): Promise<void> {
  const sessionIds = rooms.listConnections().map(connection => connection.sessionId);
  const activeIds = new Set(
    await store.sessions.filterActiveIds(sessionIds, new Date().toISOString()),
  );
  for (const sessionId of sessionIds) {
    if (!activeIds.has(sessionId)) {
      rooms.closeSessionSockets(sessionId);
    }
  }
}

async function applyStoredRoles({ store, rooms }: ServerContext): Promise<void> {
  // Roles are copied before the read, so that a route's concurrent change is not reverted.
  const memberships = rooms
    .listConnections()
    .map(({ projectId, userId, role }) => ({ projectId, userId, role }));
  const projectIds = new Set(memberships.map(membership => membership.projectId));
  const accessList = await store.projects.listAccess([...projectIds]);
  const accessByKey = new Map(
    accessList.map(({ userId, ...access }) => [`${access.id} ${userId}`, access]),
  );

  for (const { projectId, userId, role } of memberships) {
    const access = accessByKey.get(`${projectId} ${userId}`);
    if (!access) {
      rooms.closeMemberSockets(projectId, userId);
    } else if (access.role !== role) {
      rooms.setMemberRole(toProject(access), userId, access.role);
    }
  }
}

/** Applies to open sockets what no route reports: expired sessions, and the changes of the admin CLI. */
export async function revalidateSockets(context: ServerContext): Promise<void> {
  const { dataEpoch, rooms } = context;
  const previousEpoch = dataEpoch.value;
  await dataEpoch.reloadValue();
  if (dataEpoch.value !== previousEpoch) {
    rooms.terminateAllSockets();
  } else if (rooms.listConnections().length > 0) {
    await closeEndedSessions(context);
    await applyStoredRoles(context);
  }
}
