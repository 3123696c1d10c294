import { randomUUID } from 'node:crypto';
import type { TokenResponse, User } from '@inkhall/core/protocol/accounts';
import {
  canvasItemSchema,
  getItemFields,
  type CanvasItem,
  type ItemFields,
} from '@inkhall/core/protocol/items';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import type { Project, Role } from '@inkhall/core/protocol/projects';
import { hashPassword } from '@inkhall/server/auth/passwords';
import { startSession } from '@inkhall/server/auth/sessions';
import type { ServerContext } from '@inkhall/server/context';
import { commitBatches } from '@inkhall/server/ops/commitBatches';
import { toProject } from '@inkhall/server/projects/toProject';
import type { Store } from '@inkhall/server/store/types';
import { createUser } from '@inkhall/server/users/createUser';
import { once } from 'es-toolkit';
import { COLLEAGUE_ACCOUNTS, TEST_ACCOUNTS, TEST_PASSWORD } from './testAccounts';

export const DEFAULT_LIFETIMES = {
  accessTokenLifetimeMs: 15 * 60_000,
  sessionLifetimeMs: 30 * 24 * 60 * 60_000,
};

interface MemberSeed {
  user: User;
  role: Role;
}

const DEFAULT_MEMBERS: MemberSeed[] = [
  { user: TEST_ACCOUNTS.editor, role: 'editor' },
  { user: TEST_ACCOUNTS.viewer, role: 'viewer' },
];

export const getTestPasswordHash = once(() => hashPassword(TEST_PASSWORD));

/** A store, and the rooms to notify when a server is running on it in this process. */
type SeedTarget = Pick<ServerContext, 'store'> & Partial<Pick<ServerContext, 'rooms'>>;

export interface ProjectSeed {
  id?: string;
  name?: string;
  owner?: User;
  /** Besides the owner. The default is the editor and viewer test accounts. */
  members?: MemberSeed[];
  items?: (ItemFields & { id?: string })[];
  updatedAt?: string;
}

export interface SeededProject {
  project: Project;
  items: CanvasItem[];
}

/** Adds the test accounts that are missing. Returns whether all were, which means that the store is new. */
export async function seedTestAccounts(store: Store): Promise<boolean> {
  const passwordHash = await getTestPasswordHash();
  const accounts = Object.values({ ...TEST_ACCOUNTS, ...COLLEAGUE_ACCOUNTS });
  const users = await Promise.all(
    accounts.map(account => createUser(store.users, { ...account, passwordHash })),
  );
  return users.every(user => user !== undefined);
}

/** Signs `user` in to a server that runs on `store` in another process. */
export function seedSession(store: Store, user: User): Promise<TokenResponse> {
  return startSession({ store, settings: DEFAULT_LIFETIMES }, user);
}

/** Commits `edits` on the current revisions of their items, as another phone would. Returns the changed items. */
export async function commitEdits(
  { store, rooms }: SeedTarget,
  projectId: string,
  author: User,
  edits: ItemEdit[],
  updatedAt?: string,
): Promise<CanvasItem[]> {
  const itemIds = edits.map(edit => edit.itemId);
  const slice = await store.items.readSlice(projectId, itemIds, []);
  const revisionsByItemId = new Map(slice?.items.map(item => [item.id, item.revision]));
  const ops = edits.map(edit => ({
    ...edit,
    id: randomUUID(),
    baseRevision: revisionsByItemId.get(edit.itemId) ?? 0,
  }));

  const { results, changes } = await commitBatches(
    store.items,
    projectId,
    [{ author, ops }],
    updatedAt,
  );
  const [{ revisions, rejection }] = results;
  if (rejection) {
    throw new Error(`edits[${revisions.length}] was rejected: ${rejection.message}`);
  }
  rooms?.broadcastItemChanges(projectId, changes);
  return changes.items;
}

export async function listLiveItems(store: Store, projectId: string): Promise<CanvasItem[]> {
  const pages: string[][] = [];
  await store.items.scanLiveJson(projectId, async page => {
    pages.push(page);
  });
  return pages.flat().map(json => canvasItemSchema.parse(JSON.parse(json)));
}

/** Creates a project, and returns it as its owner sees it. */
export async function seedProject(
  target: SeedTarget,
  seed: ProjectSeed = {},
): Promise<SeededProject> {
  const { store } = target;
  const { id = randomUUID(), name = 'Test project', owner = TEST_ACCOUNTS.owner } = seed;
  const { members = DEFAULT_MEMBERS, updatedAt = new Date().toISOString() } = seed;

  await store.projects.insert({ id, name, ownerId: owner.id, createdAt: updatedAt });
  for (const { user, role } of members.filter(member => member.user.id !== owner.id)) {
    await store.members.upsert({ projectId: id, userId: user.id, role });
  }
  const edits = (seed.items ?? []).map<ItemEdit>(item => ({
    kind: 'create',
    itemId: item.id ?? randomUUID(),
    payload: getItemFields(item),
  }));
  const items = await commitEdits(target, id, owner, edits, updatedAt);

  const access = await store.projects.findForMember(id, owner.id);
  if (!access) {
    throw new Error(`Project id ${id} is already in use`);
  }
  return { project: toProject(access), items };
}
