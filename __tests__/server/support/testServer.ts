import { randomUUID } from 'node:crypto';
import { openPostgresStore } from '@inkhall/server/store/postgres/openPostgresStore';
import type { UserRecord } from '@inkhall/server/store/types';
import { createUser } from '@inkhall/server/users/createUser';
import { RoomClient, openRoomSocket } from '../../../dev/RoomClient';
import { createApiClient } from '../../../dev/server/apiClient';
import { getTestPasswordHash } from '../../../dev/server/seed';
import { startStandInServer, type StandInOptions } from '../../../dev/server/startStandInServer';
import { createTemporaryDatabase } from '../../../dev/server/temporaryDatabase';
import { TEST_ACCOUNTS } from '../../../dev/server/testAccounts';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the routes on an empty PostgreSQL database, with a client for each role in a seeded project. */
export async function startTestServer(options: StandInOptions = {}) {
  const database = await createTemporaryDatabase();
  const server = await startStandInServer({
    ...options,
    openStore: () => openPostgresStore(database.url),
  });

  async function signIn(user) {
    const tokens = await server.startSession(user);
    return { ...tokens, client: createApiClient(server, tokens.accessToken) };
  }

  return {
    ...server,
    databaseUrl: database.url,
    anonymous: createApiClient(server),
    owner: (await signIn(TEST_ACCOUNTS.owner)).client,
    editor: (await signIn(TEST_ACCOUNTS.editor)).client,
    viewer: (await signIn(TEST_ACCOUNTS.viewer)).client,
    nonMember: (await signIn(TEST_ACCOUNTS.new)).client,
    signIn,
    async joinRoom(projectId: string, user) {
      const session = await signIn(user);
      const room = new RoomClient(openRoomSocket(server, projectId, session.accessToken));
      await room.waitForMessage('room_joined');
      return { ...session, room };
    },
    async createAccount(overrides: Partial<UserRecord> = {}) {
      return createUser(server.store.users, {
        email: `${randomUUID()}@example.com`,
        displayName: 'Test user',
        passwordHash: await getTestPasswordHash(),
        ...overrides,
      });
    },
    async close() {
      await server.close();
      await database.dropDatabase();
    },
  };
}
