import { memberRequestSchema } from '@inkhall/core/protocol/projects';
import { idSchema } from '@inkhall/core/protocol/scalars';
import { getCaller } from '../auth/authentication';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import type { App } from '../http/types';
import type { ProjectRecord } from '../store/types';
import { storableEmailSchema } from '../users/userSchemas';
import { projectParamsSchema, requireProjectRole } from './projectAccess';
import { toProject } from './toProject';

const MEMBERS_PATH = '/projects/:projectId/members';

const upsertSchema = {
  params: projectParamsSchema,
  body: memberRequestSchema.extend({ email: storableEmailSchema }),
};
const removalSchema = { params: projectParamsSchema.extend({ userId: idSchema }) };

/** A project always has its owner as a member, so only a transfer changes that membership. */
function assertNotOwner(project: ProjectRecord, userId: string): void {
  if (userId === project.ownerId) {
    throw new HttpError(
      'invalid_request',
      'The membership of the owner changes only by a transfer',
    );
  }
}

export function registerMemberRoutes(app: App, { store, rooms }: ServerContext): void {
  app.get(MEMBERS_PATH, { schema: { params: projectParamsSchema } }, async request => {
    const project = await requireProjectRole(store, request, 'viewer');
    return store.members.listByProject(project.id);
  });

  app.put(MEMBERS_PATH, { schema: upsertSchema }, async request => {
    const { email, role } = request.body;
    const project = await requireProjectRole(store, request, 'owner');
    const user = await store.users.findByEmail(email);
    if (!user || user.isDisabled) {
      throw new HttpError('not_found', `No active account has the email ${email}`);
    }
    assertNotOwner(project, user.id);
    await store.members.upsert({ projectId: project.id, userId: user.id, role });
    rooms.setMemberRole(toProject(project), user.id, role);
    return store.members.listByProject(project.id);
  });

  app.delete(`${MEMBERS_PATH}/:userId`, { schema: removalSchema }, async request => {
    const { userId } = request.params;
    const isLeaving = userId === getCaller(request).user.id;
    const project = await requireProjectRole(store, request, isLeaving ? 'viewer' : 'owner');
    assertNotOwner(project, userId);
    await store.members.delete(project.id, userId);
    rooms.closeMemberSockets(project.id, userId);
    return store.members.listByProject(project.id);
  });
}
