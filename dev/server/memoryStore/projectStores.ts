import type {
  MemberStore,
  ProjectAccess,
  ProjectRecord,
  ProjectStore,
} from '@inkhall/server/store/types';
import { orderBy, sortBy } from 'es-toolkit';
import { getRequired, type MemoryState, type ProjectState } from './memoryState';

export function createProjectStore({ projectsById, usersById }: MemoryState): ProjectStore {
  function toRecord({ fields }: ProjectState): ProjectRecord {
    return { ...fields, ownerName: getRequired(usersById, fields.ownerId).displayName };
  }

  function findAccess(projectId: string, userId: string): ProjectAccess | undefined {
    const project = projectsById.get(projectId);
    const role = project?.rolesByUserId.get(userId);
    return project && role && !project.fields.deleted ? { ...toRecord(project), role } : undefined;
  }

  return {
    async insert(project) {
      if (!projectsById.has(project.id)) {
        projectsById.set(project.id, {
          fields: { ...project, updatedAt: project.createdAt, deleted: false, revision: 0 },
          liveItemCount: 0,
          rolesByUserId: new Map([[project.ownerId, 'owner']]),
          itemsById: new Map(),
          receiptsByOpId: new Map(),
          assetsById: new Map(),
        });
      }
    },
    async update(projectId, changes) {
      Object.assign(getRequired(projectsById, projectId).fields, changes);
    },
    async setOwner(projectId, ownerId, previousOwnerRole) {
      const { fields, rolesByUserId } = getRequired(projectsById, projectId);
      rolesByUserId.set(fields.ownerId, previousOwnerRole).set(ownerId, 'owner');
      fields.ownerId = ownerId;
    },
    async findById(projectId) {
      const project = projectsById.get(projectId);
      return project && toRecord(project);
    },
    listAll: async () => orderBy([...projectsById.values()].map(toRecord), ['updatedAt'], ['desc']),
    findForMember: async (projectId, userId) => findAccess(projectId, userId),
    async listForMember(userId) {
      const projects = [...projectsById.keys()].flatMap(id => findAccess(id, userId) ?? []);
      return orderBy(projects, ['updatedAt'], ['desc']);
    },
    listAccess: async projectIds =>
      projectIds.flatMap(projectId =>
        [...(projectsById.get(projectId)?.rolesByUserId.keys() ?? [])].flatMap(userId => {
          const access = findAccess(projectId, userId);
          return access ? { ...access, userId } : [];
        }),
      ),
  };
}

export function createMemberStore({ projectsById, usersById }: MemoryState): MemberStore {
  return {
    async upsert({ projectId, userId, role }) {
      getRequired(projectsById, projectId).rolesByUserId.set(userId, role);
    },
    async delete(projectId, userId) {
      projectsById.get(projectId)?.rolesByUserId.delete(userId);
    },
    async listByProject(projectId) {
      const roleEntries = [...(projectsById.get(projectId)?.rolesByUserId ?? [])];
      const members = roleEntries.map(([userId, role]) => {
        const { displayName, email, cursorColor } = getRequired(usersById, userId);
        return { projectId, userId, role, displayName, email, cursorColor };
      });
      return sortBy(members, ['email']);
    },
  };
}
