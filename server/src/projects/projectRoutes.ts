import { projectNameSchema } from '@inkhall/core/protocol/projects';
import { z } from 'zod';
import { getCaller } from '../auth/authentication';
import type { ServerContext } from '../context';
import type { App } from '../http/types';
import { storableTextSchema } from '../store/storableText';
import { projectParamsSchema, requireProjectRole } from './projectAccess';
import { toProject } from './toProject';

const PROJECT_PATH = '/projects/:projectId';

const namingSchema = {
  params: projectParamsSchema,
  body: z.object({ name: projectNameSchema.pipe(storableTextSchema) }),
};

export function registerProjectRoutes(app: App, { store, rooms }: ServerContext): void {
  app.get('/projects', { compress: {} }, async request => {
    const projects = await store.projects.listForMember(getCaller(request).user.id);
    return projects.map(toProject);
  });

  app.post(PROJECT_PATH, { schema: namingSchema }, async (request, reply) => {
    await store.projects.insert({
      id: request.params.projectId,
      ownerId: getCaller(request).user.id,
      name: request.body.name,
      createdAt: new Date().toISOString(),
    });
    // An id that was already in use belongs to the caller only when this request is a repeat.
    const project = await requireProjectRole(store, request, 'owner');
    return reply.code(201).send(toProject(project));
  });

  app.patch(PROJECT_PATH, { schema: namingSchema }, async request => {
    const project = await requireProjectRole(store, request, 'owner');
    const changes = { name: request.body.name, updatedAt: new Date().toISOString() };
    await store.projects.update(project.id, changes);
    const renamedProject = toProject({ ...project, ...changes });
    rooms.notifyProjectChanged(renamedProject);
    return renamedProject;
  });

  app.delete(PROJECT_PATH, { schema: { params: projectParamsSchema } }, async (request, reply) => {
    const project = await requireProjectRole(store, request, 'owner');
    await store.projects.update(project.id, { deleted: true });
    rooms.closeProjectSockets(project.id);
    return reply.code(204).send();
  });
}
