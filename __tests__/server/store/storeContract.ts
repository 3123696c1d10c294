import { randomUUID } from 'node:crypto';
import { openPostgresStore } from '@inkhall/server/store/postgres/openPostgresStore';
import type { NewProject, Store, UserRecord } from '@inkhall/server/store/types';
import { createUser } from '@inkhall/server/users/createUser';
import { createMemoryStore } from '../../../dev/server/memoryStore/createMemoryStore';
import { createTemporaryDatabase } from '../../../dev/server/temporaryDatabase';

export const EARLIER = '2027-01-04T08:00:00.000Z';
export const NOW = '2027-01-04T09:00:00.123Z';
export const LATER = '2027-01-04T10:00:00.000Z';

async function openTemporaryPostgresStore(): Promise<Store> {
  const database = await createTemporaryDatabase();
  const store = await openPostgresStore(database.url);
  return { ...store, close: () => store.close().then(database.dropDatabase) };
}

export const STORE_IMPLEMENTATIONS = [
  { name: 'in-memory store', openStore: async () => createMemoryStore() },
  { name: 'PostgreSQL store', openStore: openTemporaryPostgresStore },
];

export function insertUser(store: Store, overrides: Partial<UserRecord> = {}) {
  return createUser(store.users, {
    email: `${randomUUID()}@example.com`,
    displayName: 'Ada',
    ...overrides,
  });
}

export async function insertProject(store: Store, overrides: Partial<NewProject> = {}) {
  const ownerId = overrides.ownerId ?? (await insertUser(store)).id;
  const project = { id: randomUUID(), name: 'Roadmap', createdAt: NOW, ownerId, ...overrides };
  await store.projects.insert(project);
  return project;
}
