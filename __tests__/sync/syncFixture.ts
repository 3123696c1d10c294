import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import type { Role } from '@inkhall/core/protocol/projects';
import { revalidateSockets } from '@inkhall/server/auth/revalidateSockets';
import { commitEdits } from '../../dev/server/seed';
import { startStandInServer, type StandInServer } from '../../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import type { ProjectSession } from '../../src/features/sync/types';
import { buildNote } from '../support/factories';
import { createNodePlatform } from '../support/nodePlatform';
import { waitUntil } from '../support/waitUntil';
import { TestDisk } from './TestDisk';
import { TestPhone } from './TestPhone';
import { waitForState } from './waitForState';

// Importing this module gives a test file one stand-in server and a fake clock. The phone is
// signed in as the editor, and "remote" edits are the owner's.

export let server: StandInServer;
const runningPhones: TestPhone[] = [];

beforeAll(async () => {
  server = await startStandInServer();
});

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(async () => {
  await Promise.all(runningPhones.splice(0).map(phone => phone.stopApp()));
  server.faults.clearRules();
  jest.useRealTimers();
});

afterAll(() => server.close());

export async function startPhone() {
  const disk = new TestDisk();
  const { createDatabaseAdapter } = disk;
  const phone = new TestPhone(server, {
    ...createNodePlatform([server.caCertificatePem]),
    createDatabaseAdapter,
  });
  await phone.startApp(TEST_ACCOUNTS.editor);
  runningPhones.push(phone);
  await phone.refreshProjectList();
  return { phone, disk };
}

/** Returns the server's side of a new project. */
export async function seedRemoteProject(seedItems: CanvasItem[] = [buildNote()]) {
  const { project, items } = await server.seedProject({ items: seedItems });
  const projectId = project.id;
  const userId = TEST_ACCOUNTS.editor.id;
  return {
    projectId,
    items,
    readItems: () => server.listLiveItems(projectId),
    commitEdits: (...edits: ItemEdit[]) =>
      server.commitEdits(projectId, TEST_ACCOUNTS.owner, edits),
    commitWithoutBroadcast: (...edits: ItemEdit[]) =>
      commitEdits({ store: server.store }, projectId, TEST_ACCOUNTS.owner, edits),
    countRequests: (route: 'ops' | 'items') =>
      server.requests.filter(({ path }) => path.includes(`${projectId}/${route}`)).length,
    /** A null `role` removes the phone's user from the project. */
    async setRole(role: Role | null) {
      const { members } = server.store;
      await (role
        ? members.upsert({ projectId, userId, role })
        : members.delete(projectId, userId));
      await revalidateSockets(server.context);
    },
  };
}

/** Opens a new project, by default with one note, and waits until it is synced and connected. */
export async function openSyncedProject(seedItems?: CanvasItem[]) {
  const remote = await seedRemoteProject(seedItems);
  const { phone, disk } = await startPhone();
  const session = await phone.openProject(remote.projectId);
  await waitForState(session, { syncStatus: 'synced', isRealtimeConnected: true });
  return { phone, disk, session, remote, note: remote.items[0] };
}

/** Holds op requests at the server until the returned function is called. */
export function holdOpRequests() {
  return server.faults.addRule({ kind: 'delay', path: '/ops' });
}

/** Like `waitUntil`, but advances the fake clock by `stepMs` before each check. */
export function advanceClockUntil(condition: () => unknown, stepMs = 100) {
  return waitUntil(() => {
    jest.advanceTimersByTime(stepMs);
    return condition();
  });
}

export function hasSyncStatus(session: ProjectSession, syncStatus) {
  return session.state.getState().syncStatus === syncStatus;
}

/** Returns an array that receives each new sync status of `session`. */
export function recordSyncStatuses(session: ProjectSession) {
  const statuses = [];
  session.state.subscribe((state, previous) => {
    if (state.syncStatus !== previous.syncStatus) {
      statuses.push(state.syncStatus);
    }
  });
  return statuses;
}
