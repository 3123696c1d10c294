import type { MemberStore } from '../types';
import type { Database } from './tables';

export function createMemberStore(database: Database): MemberStore {
  return {
    async upsert(membership) {
      await database
        .insertInto('members')
        .values(membership)
        .onConflict(conflict =>
          conflict.columns(['projectId', 'userId']).doUpdateSet({ role: membership.role }),
        )
        .execute();
    },
    async delete(projectId, userId) {
      await database
        .deleteFrom('members')
        .where('projectId', '=', projectId)
        .where('userId', '=', userId)
        .execute();
    },
    listByProject: projectId =>
      database
        .selectFrom('members')
        .innerJoin('users', 'users.id', 'members.userId')
        .select(['projectId', 'userId', 'role', 'displayName', 'email', 'cursorColor'])
        .where('projectId', '=', projectId)
        .orderBy('email')
        .execute(),
  };
}
