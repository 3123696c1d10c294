import type { ProjectStore } from '../types';
import { matchAnyId } from './matchAnyId';
import { createMemberStore } from './memberStore';
import type { Database } from './tables';

export function createProjectStore(database: Database): ProjectStore {
  const projects = database
    .selectFrom('projects')
    .innerJoin('users', 'users.id', 'projects.ownerId')
    .select(['projects.id', 'ownerId', 'users.displayName as ownerName', 'name'])
    .select(['createdAt', 'updatedAt', 'deleted', 'revision']);
  const accessibleProjects = projects
    .innerJoin('members', 'members.projectId', 'projects.id')
    .select('role')
    .where('deleted', '=', false);

  return {
    insert: project =>
      database.transaction().execute(async transaction => {
        const { numInsertedOrUpdatedRows } = await transaction
          .insertInto('projects')
          .values({ ...project, updatedAt: project.createdAt })
          .onConflict(conflict => conflict.doNothing())
          .executeTakeFirst();
        if (numInsertedOrUpdatedRows === 1n) {
          const { id: projectId, ownerId: userId } = project;
          await createMemberStore(transaction).upsert({ projectId, userId, role: 'owner' });
        }
      }),
    async update(projectId, changes) {
      await database.updateTable('projects').set(changes).where('id', '=', projectId).execute();
    },
    setOwner: (projectId, ownerId, previousOwnerRole) =>
      database.transaction().execute(async transaction => {
        await transaction
          .updateTable('projects')
          .set({ ownerId })
          .where('id', '=', projectId)
          .execute();
        await transaction
          .updateTable('members')
          .set({ role: previousOwnerRole })
          .where('projectId', '=', projectId)
          .where('role', '=', 'owner')
          .execute();
        await createMemberStore(transaction).upsert({ projectId, userId: ownerId, role: 'owner' });
      }),
    findById: projectId => projects.where('projects.id', '=', projectId).executeTakeFirst(),
    listAll: () => projects.orderBy('updatedAt', 'desc').execute(),
    findForMember: (projectId, userId) =>
      accessibleProjects
        .where('projectId', '=', projectId)
        .where('userId', '=', userId)
        .executeTakeFirst(),
    listForMember: userId =>
      accessibleProjects.where('userId', '=', userId).orderBy('updatedAt', 'desc').execute(),
    listAccess: projectIds =>
      accessibleProjects.select('userId').where('projectId', '=', matchAnyId(projectIds)).execute(),
  };
}
