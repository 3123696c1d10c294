import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { once } from 'node:events';
import { connect } from 'node:tls';
import { CAPABILITIES_PATH } from '@inkhall/core/protocol/capabilities';
import { computePin } from '@inkhall/server/startup/pins';
import { RoomClient, openRoomSocket } from '../../dev/RoomClient';
import { createApiClient, fetchAllItems } from '../../dev/server/apiClient';
import { FAULTS_PATH } from '../../dev/server/faults/FaultRules';
import { startStandInServer, type StandInServer } from '../../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { buildCreateOp, buildUpdateOp } from '../server/support/ops';
import { buildNote } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

let dataDirectory: string;
let server: StandInServer;
let accessToken: string;
let client;
let projectId: string;
let note;

beforeAll(async () => {
  dataDirectory = await mkdtemp(path.join(tmpdir(), 'stand-in-'));
  server = await startStandInServer({ dataDirectory, basePath: '/board' });
  ({ accessToken } = await server.startSession(TEST_ACCOUNTS.owner));
});
beforeEach(async () => {
  client = createApiClient(server, accessToken);
  [note] = (await server.seedProject({ items: [buildNote()] })).items;
  projectId = note.projectId;
});
afterEach(() => server.faults.clearRules());
afterAll(() => server.close());

const postOp = (op = buildCreateOp()) => client.post(`/api/projects/${projectId}/ops`, op);
const countItems = async () => (await fetchAllItems(client, projectId)).length;
const fetchCapabilities = async (target = server) =>
  (await createApiClient(target).get(CAPABILITIES_PATH)).data;

test('fails only as many requests as the rule says', async () => {
  await client.post(FAULTS_PATH, { kind: 'fail', status: 503, path: '/ops', count: 1 });

  expect([(await postOp()).status, (await postOp()).status]).toEqual([503, 200]);
});

test('delays a request until the rule is removed', async () => {
  const removeRule = server.faults.addRule({ kind: 'delay', path: '/ops' });
  const response = postOp();
  await waitUntil(() => server.requests.at(-1).path.endsWith(`${projectId}/ops`));

  const itemCountDuringDelay = await countItems();
  removeRule();
  await response;

  expect([itemCountDuringDelay, await countItems()]).toEqual([1, 2]);
});

test('answers a valid op with a conflict', async () => {
  server.faults.addRule({ kind: 'conflict' });

  expect(await postOp(buildUpdateOp(note, { x: 1 }))).toMatchObject({
    status: 409,
    data: { item: note },
  });
});

test.each([
  ['dropRequest', 1],
  ['dropResponse', 2],
])('%s resets the connection and leaves %d items', async (kind, expectedItemCount) => {
  server.faults.addRule({ kind, path: '/ops' });

  await expect(postOp()).rejects.toMatchObject({ code: 'ECONNRESET' });
  expect(await countItems()).toBe(expectedItemCount);
});

test('drops a socket without a close frame', async () => {
  const room = new RoomClient(openRoomSocket(server, projectId, accessToken));
  await room.waitForMessage('room_joined');

  await client.post(`${FAULTS_PATH}/dropSockets`);

  expect(await room.closeCode).toBe(1006);
});

test('rejects an upgrade', async () => {
  server.faults.addRule({ kind: 'rejectUpgrade' });

  await expect(once(openRoomSocket(server, projectId, accessToken), 'open')).rejects.toThrow('400');
});

test('offers and serves no feature', async () => {
  server.faults.addRule({ kind: 'noFeatures' });

  expect(await fetchCapabilities()).not.toHaveProperty('features');
  expect((await client.get(`/api/projects/${projectId}/members`)).status).toBe(404);
});

test('refuses a request outside its base path', async () => {
  expect((await client.get(new URL('/api/projects', server.baseUrl).href)).status).toBe(404);
});

test('rotates to the key that it published in advance', async () => {
  await server.faults.publishNextKey();
  const [, nextPin] = (await fetchCapabilities()).pinnedKeys;

  await server.faults.rotateKey();

  const socket = connect({
    host: '127.0.0.1',
    port: new URL(server.baseUrl).port,
    ca: server.caCertificatePem,
  });
  await once(socket, 'secureConnect');
  const certificatePem = socket.getPeerX509Certificate().toString();
  socket.destroy();
  expect(computePin(certificatePem)).toBe(nextPin);
});

test('restores a backup into a new epoch', async () => {
  const { dataEpoch } = await fetchCapabilities();
  const backup = server.faults.createBackup();
  await postOp();

  await server.faults.restoreBackup(backup);

  expect(await countItems()).toBe(1);
  expect((await fetchCapabilities()).dataEpoch).not.toBe(dataEpoch);
});

describe('a second run on the same data directory, with no shutdown in between', () => {
  let secondServer: StandInServer;
  beforeEach(async () => {
    await postOp();
    secondServer = await startStandInServer({ dataDirectory });
  });
  afterEach(() => secondServer.close());

  test('has the acknowledged ops', async () => {
    expect(await fetchAllItems(createApiClient(secondServer, accessToken), projectId)).toHaveLength(
      2,
    );
  });

  test('has the same identity', async () => {
    const { pinnedKeys, dataEpoch } = await fetchCapabilities();

    expect(await fetchCapabilities({ ...server, baseUrl: secondServer.baseUrl })).toMatchObject({
      pinnedKeys,
      dataEpoch,
    });
  });
});
