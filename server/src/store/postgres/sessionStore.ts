import type { User } from '@inkhall/core/protocol/accounts';
import type { Caller, SessionStore } from '../types';
import { matchAnyId } from './matchAnyId';
import type { Database } from './tables';

function toCaller({ sessionId, ...user }: User & { sessionId: string }): Caller {
  return { sessionId, user };
}

export function createSessionStore(database: Database): SessionStore {
  const callers = database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'users.id', 'email', 'displayName', 'cursorColor'])
    .where('isDisabled', '=', false);

  return {
    async insert(session) {
      await database.insertInto('sessions').values(session).execute();
    },
    async insertAccessToken({ tokenHash, sessionId, expiresAt }) {
      const tokenRow = database
        .selectFrom('sessions')
        .select(({ val }) => ['id', val(tokenHash).as('tokenHash'), val(expiresAt).as('expiresAt')])
        .where('id', '=', sessionId)
        .forKeyShare();
      await database
        .insertInto('accessTokens')
        .columns(['sessionId', 'tokenHash', 'expiresAt'])
        .expression(tokenRow)
        .execute();
    },
    async findByAccessToken(tokenHash, now) {
      const row = await callers
        .innerJoin('accessTokens', 'accessTokens.sessionId', 'sessions.id')
        .where('tokenHash', '=', tokenHash)
        .where('accessTokens.expiresAt', '>', now)
        .where('sessions.expiresAt', '>', now)
        .executeTakeFirst();
      return row && toCaller(row);
    },
    async findByRefreshToken(tokenHash, now) {
      const row = await callers
        .where('refreshTokenHash', '=', tokenHash)
        .where('sessions.expiresAt', '>', now)
        .executeTakeFirst();
      return row && toCaller(row);
    },
    async filterActiveIds(sessionIds, now) {
      const rows = await callers
        .where('sessions.id', '=', matchAnyId(sessionIds))
        .where('sessions.expiresAt', '>', now)
        .execute();
      return rows.map(row => row.sessionId);
    },
    async deleteByAccessToken(tokenHash) {
      const sessionId = database
        .selectFrom('accessTokens')
        .select('sessionId')
        .where('tokenHash', '=', tokenHash);
      const row = await database
        .deleteFrom('sessions')
        .where('id', '=', sessionId)
        .returning('id')
        .executeTakeFirst();
      return row?.id;
    },
    async deleteByUser(userId) {
      await database.deleteFrom('sessions').where('userId', '=', userId).execute();
    },
    async deleteExpired(now) {
      await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    },
  };
}
