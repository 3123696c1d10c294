import type { UserStore } from '../types';
import type { Database } from './tables';

export function createUserStore(database: Database): UserStore {
  const users = database.selectFrom('users').selectAll();
  return {
    async insert(user) {
      const { numInsertedOrUpdatedRows } = await database
        .insertInto('users')
        .values(user)
        .onConflict(conflict => conflict.doNothing())
        .executeTakeFirst();
      return numInsertedOrUpdatedRows === 1n;
    },
    async update(userId, changes) {
      await database.updateTable('users').set(changes).where('id', '=', userId).execute();
    },
    findById: userId => users.where('id', '=', userId).executeTakeFirst(),
    findByEmail: email => users.where('email', '=', email).executeTakeFirst(),
    findBySsoIdentity: (issuer, subject) =>
      users.where('ssoIssuer', '=', issuer).where('ssoSubject', '=', subject).executeTakeFirst(),
    listAll: () => users.orderBy('email').execute(),
  };
}
