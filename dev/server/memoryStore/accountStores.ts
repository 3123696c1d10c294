import type { Caller, SessionRecord, SessionStore, UserStore } from '@inkhall/server/store/types';
import { toUser } from '@inkhall/server/users/toUser';
import { sortBy } from 'es-toolkit';
import { getRequired, type MemoryState } from './memoryState';

export function createUserStore({ usersById }: MemoryState): UserStore {
  return {
    async insert(user) {
      const isEmailUnused = [...usersById.values()].every(({ email }) => email !== user.email);
      if (isEmailUnused) {
        usersById.set(user.id, user);
      }
      return isEmailUnused;
    },
    async update(userId, changes) {
      usersById.set(userId, { ...getRequired(usersById, userId), ...changes });
    },
    findById: async userId => usersById.get(userId),
    findByEmail: async email => [...usersById.values()].find(user => user.email === email),
    findBySsoIdentity: async (issuer, subject) =>
      [...usersById.values()].find(
        user => user.ssoIssuer === issuer && user.ssoSubject === subject,
      ),
    listAll: async () => sortBy([...usersById.values()], ['email']),
  };
}

export function createSessionStore(state: MemoryState): SessionStore {
  const { usersById, sessionsById, accessTokensByHash } = state;

  function findCaller(sessionId: string, now: string): Caller | undefined {
    const session = sessionsById.get(sessionId);
    const user = session && session.expiresAt > now ? usersById.get(session.userId) : undefined;
    return user && !user.isDisabled ? { sessionId, user: toUser(user) } : undefined;
  }

  function deleteSessions(isMatch: (session: SessionRecord) => boolean): void {
    [...sessionsById.values()].filter(isMatch).forEach(({ id }) => sessionsById.delete(id));
    [...accessTokensByHash.values()]
      .filter(({ sessionId }) => !sessionsById.has(sessionId))
      .forEach(({ tokenHash }) => accessTokensByHash.delete(tokenHash));
  }

  return {
    async insert(session) {
      sessionsById.set(session.id, session);
    },
    async insertAccessToken(accessToken) {
      if (sessionsById.has(accessToken.sessionId)) {
        accessTokensByHash.set(accessToken.tokenHash, accessToken);
      }
    },
    async findByAccessToken(tokenHash, now) {
      const token = accessTokensByHash.get(tokenHash);
      return token && token.expiresAt > now ? findCaller(token.sessionId, now) : undefined;
    },
    async findByRefreshToken(tokenHash, now) {
      const sessions = [...sessionsById.values()];
      const session = sessions.find(({ refreshTokenHash }) => refreshTokenHash === tokenHash);
      return session && findCaller(session.id, now);
    },
    filterActiveIds: async (sessionIds, now) => sessionIds.filter(id => findCaller(id, now)),
    async deleteByAccessToken(tokenHash) {
      const sessionId = accessTokensByHash.get(tokenHash)?.sessionId;
      deleteSessions(session => session.id === sessionId);
      return sessionId;
    },
    deleteByUser: async userId => deleteSessions(session => session.userId === userId),
    deleteExpired: async now => deleteSessions(session => session.expiresAt <= now),
  };
}
