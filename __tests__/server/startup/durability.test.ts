import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { openPostgresStore } from '@inkhall/server/store/postgres/openPostgresStore';
import { range } from 'es-toolkit';
import { createApiClient, fetchAllItems } from '../../../dev/server/apiClient';
import { createDeployment, startServerProcess } from '../../../dev/server/productionProcess';
import { seedProject, seedSession, seedTestAccounts } from '../../../dev/server/seed';
import { createTemporaryDatabase } from '../../../dev/server/temporaryDatabase';
import { TEST_ACCOUNTS } from '../../../dev/server/testAccounts';
import { waitUntil } from '../../support/waitUntil';
import { buildCreateOp } from '../support/ops';

const WRITER_COUNT = 20;
const SERVER_KILL_COUNT = 20;
const DATABASE_OUTAGE_COUNT = 5;
const OPS_BETWEEN_FAULTS = 50;
const TEST_TIMEOUT_MS = 300_000;

let database;
let deployment;
let projectId: string;
let accessToken: string;
/** Resolves with the current process and its client. */
let runningServer;

async function startServer() {
  const serverProcess = await startServerProcess(deployment);
  return {
    ...serverProcess,
    client: createApiClient({ ...deployment, ...serverProcess }, accessToken),
  };
}

beforeAll(async () => {
  database = await createTemporaryDatabase();
  deployment = await createDeployment(database.url);
  runningServer = startServer();
  await runningServer;
});
beforeEach(async () => {
  const store = await openPostgresStore(database.url);
  await seedTestAccounts(store);
  projectId = (await seedProject({ store })).project.id;
  ({ accessToken } = await seedSession(store, TEST_ACCOUNTS.editor));
  await store.close();
});
afterAll(async () => {
  await (await runningServer).stopProcess();
  await deployment.removeFiles();
  await database.dropDatabase();
});

async function killAndRestartServer() {
  runningServer = (await runningServer).stopProcess('SIGKILL').then(startServer);
  await runningServer;
}

/** Restarts PostgreSQL only on request, because other tests share it. */
async function interruptDatabase() {
  const restartCommand = process.env.TEST_DATABASE_RESTART_COMMAND;
  if (restartCommand) {
    await promisify(exec)(restartCommand);
  } else {
    await database.blockConnections();
    await database.allowConnections();
  }
}

/** Repeats `op` until it is acknowledged, as the app does, and returns its revision. */
async function sendOp(op) {
  let response;
  do {
    const { client } = await runningServer;
    [{ value: response }] = await Promise.allSettled([
      client.post(`/api/projects/${projectId}/ops`, op),
    ]);
  } while (!response || response.status >= 500);
  return response.data.revision;
}

/** Returns the acknowledged revision of each item that the writers created. */
async function writeDuringFaults(injectFault, faultCount: number) {
  const revisionsByItemId = new Map();
  let isWriting = true;
  const writers = range(WRITER_COUNT).map(async () => {
    while (isWriting) {
      const op = buildCreateOp();
      revisionsByItemId.set(op.itemId, await sendOp(op));
    }
  });
  for (let faultIndex = 0; faultIndex < faultCount; faultIndex++) {
    const targetOpCount = revisionsByItemId.size + OPS_BETWEEN_FAULTS;
    await waitUntil(() => revisionsByItemId.size >= targetOpCount);
    await injectFault();
  }
  isWriting = false;
  await Promise.all(writers);
  return Object.fromEntries(revisionsByItemId);
}

test.each([
  [SERVER_KILL_COUNT, 'kills of the server', killAndRestartServer],
  [DATABASE_OUTAGE_COUNT, 'database outages', interruptDatabase],
])(
  'stores each acknowledged op exactly once across %d %s',
  async (faultCount, _description, injectFault) => {
    const acknowledgedRevisions = await writeDuringFaults(injectFault, faultCount);

    const items = await fetchAllItems((await runningServer).client, projectId);
    expect(Object.fromEntries(items.map(item => [item.id, item.revision]))).toEqual(
      acknowledgedRevisions,
    );
    expect(items.at(-1).revision).toBe(items.length);
  },
  TEST_TIMEOUT_MS,
);
