import type { Role } from '@inkhall/core/protocol/projects';
import { idSchema } from '@inkhall/core/protocol/scalars';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getCaller } from '../auth/authentication';
import { HttpError } from '../http/HttpError';
import type { ProjectAccess, Store } from '../store/types';

const RANK_BY_ROLE: Record<Role, number> = { viewer: 0, editor: 1, owner: 2 };

export const projectParamsSchema = z.object({ projectId: idSchema });

export type ProjectRequest = FastifyRequest & { params: z.infer<typeof projectParamsSchema> };

/**
 * Returns the project of `request.params.projectId` with the caller's role. Throws 404 for a deleted
 * project or a non-member, so that an id reveals nothing, and 403 for a role below `minimumRole`.
 */
export async function requireProjectRole(
  store: Store,
  request: ProjectRequest,
  minimumRole: Role,
): Promise<ProjectAccess> {
  const { projectId } = request.params;
  const project = await store.projects.findForMember(projectId, getCaller(request).user.id);
  if (!project) {
    throw new HttpError('not_found', `Project ${projectId} not found`);
  }
  if (RANK_BY_ROLE[project.role] < RANK_BY_ROLE[minimumRole]) {
    throw new HttpError(
      'forbidden',
      `Role ${project.role} is below the required role ${minimumRole}`,
    );
  }
  return project;
}
