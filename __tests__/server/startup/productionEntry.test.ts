import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import path from 'node:path';
import { CAPABILITIES_PATH } from '@inkhall/core/protocol/capabilities';
import { createApiClient } from '../../../dev/server/apiClient';
import { FAULTS_PATH } from '../../../dev/server/faults/FaultRules';
import {
  createDeployment,
  runAdminProcess,
  startServerProcess,
} from '../../../dev/server/productionProcess';
import { runAdminCommand } from '../../../dev/server/runAdminCommand';
import { createTemporaryDatabase } from '../../../dev/server/temporaryDatabase';
import { waitUntil } from '../../support/waitUntil';

let database;
let deployment;
let serverProcess;
let client;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  deployment = await createDeployment(database.url);
  serverProcess = await startServerProcess(deployment);
  client = createApiClient({ ...deployment, ...serverProcess });
});
afterAll(async () => {
  await serverProcess.stopProcess();
  await deployment.removeFiles();
  await database.dropDatabase();
});

test('has no default account', async () => {
  expect(await runAdminCommand(deployment.variables, 'user list')).toBe(
    'EMAIL  STATE  PASSWORD  SSO  NAME',
  );
});

test('has no fault route', async () => {
  expect((await client.post(FAULTS_PATH, { kind: 'noFeatures' })).status).toBe(404);
});

test('signs in an account from the admin command, which reads .env', async () => {
  await writeFile(path.join(deployment.directory, '.env'), `DATABASE_URL=${database.url}`);
  const withoutVariables = { ...deployment, variables: { DATABASE_URL: undefined } };

  const output = await runAdminProcess(withoutVariables, [
    'user',
    'create',
    'ada@example.com',
    'Ada King',
  ]);

  const password = output.match(/^Password: (.+)$/m)[1];
  const { data } = await client.post('/auth/login', { email: 'ada@example.com', password });
  expect(data.user.displayName).toBe('Ada King');
});

test('is healthy but not ready while the database is unreachable', async () => {
  const getStatuses = () =>
    Promise.all(['/health', '/ready'].map(async url => (await client.get(url)).status));

  await database.blockConnections();
  const outageStatuses = await getStatuses();
  await database.allowConnections();

  expect(outageStatuses).toEqual([200, 503]);
  expect(await getStatuses()).toEqual([200, 200]);
});

test('publishes the pin that the admin commands print', async () => {
  const { variables } = deployment;

  const [pin] = (await client.get(CAPABILITIES_PATH)).data.pinnedKeys;

  expect(await runAdminCommand({}, `pin compute ${variables.TLS_CERT_FILE}`)).toBe(pin);
  expect(await runAdminCommand(variables, 'pin list')).toContain(`${pin}  TLS_CERT_FILE  yes`);
});

test('names DATABASE_URL when the database does not exist', async () => {
  const variables = { DATABASE_URL: database.url.replace('inkhall_test_', 'inkhall_missing_') };

  await expect(runAdminCommand(variables, 'user list')).rejects.toThrow(
    /^DATABASE_URL: .*inkhall_missing_/,
  );
});

describe('with a certificate for an unpublished key', () => {
  let renewedDeployment;
  beforeAll(async () => {
    renewedDeployment = await createDeployment(database.url);
  });
  afterAll(() => renewedDeployment.removeFiles());

  test('refuses to start', async () => {
    await expect(startServerProcess(renewedDeployment)).rejects.toThrow(
      /^TLS_CERT_FILE: Key \S+ is not a published pin/,
    );
  });

  test('fails the pin check', async () => {
    await expect(runAdminCommand(renewedDeployment.variables, 'pin check')).rejects.toThrow(
      'is not a published pin',
    );
  });
});

test('answers a request in progress before it exits on SIGTERM', async () => {
  const stoppingProcess = await startServerProcess(deployment);
  const probe = createApiClient({ ...deployment, ...stoppingProcess });
  const login = request(`${stoppingProcess.baseUrl}/auth/login`, {
    method: 'POST',
    ca: deployment.caCertificatePem,
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(login, 'continue');

  const exitCode = stoppingProcess.stopProcess();
  await waitUntil(() =>
    probe.get('/health').then(
      ({ status }) => status !== 200,
      () => true,
    ),
  );
  login.end(JSON.stringify({ email: 'nobody@example.com', password: 'wrong' }));

  const [response] = await once(login, 'response');
  expect(response.statusCode).toBe(401);
  expect(await exitCode).toBe(0);
});
