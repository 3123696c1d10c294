import { toConnectionError } from '../../src/features/connection/service/ConnectionError';
import { createNodePlatform } from '../support/nodePlatform';
import { startConnectedServices, startServer, startServices } from './startServices';

let server;
let platform;

beforeEach(async () => {
  server = await startServer();
  platform = createNodePlatform([server.caCertificatePem]);
});

async function getConnectFailure(address = server.baseUrl) {
  const { connection } = await startServices(platform);
  return connection.connectToServer(address).catch(error => toConnectionError(error).failure);
}

function publishForeignKey() {
  const pinnedKeys = [Buffer.alloc(32, 1).toString('base64')];
  return server.faults.addRule({ kind: 'overrideCapabilities', overrides: { pinnedKeys } });
}

test('restores the server after a restart with no network', async () => {
  const firstLaunch = await startConnectedServices(server);

  const { connection } = await startServices(firstLaunch.platform, { hasNetwork: false });

  expect(connection.getServerConfig()).toEqual(firstLaunch.connection.getServerConfig());
});

test('makes no request for an http address', async () => {
  const sendRequest = jest.spyOn(platform.transport, 'httpAdapter');

  expect(await getConnectFailure(server.baseUrl.replace('https', 'http'))).toBe('insecureAddress');
  expect(sendRequest).not.toHaveBeenCalled();
});

test.each([
  [{ kind: 'dropRequest' }, 'unreachable'],
  [{ kind: 'fail', status: 502 }, 'serverError'],
  [{ kind: 'fail', status: 404 }, 'notInkhallServer'],
])('reports the fault %j as %s', async (rule, expectedFailure) => {
  server.faults.addRule(rule);

  expect(await getConnectFailure()).toBe(expectedFailure);
});

test('reports an untrusted certificate when the private CA is not installed', async () => {
  platform = createNodePlatform([]);

  expect(await getConnectFailure()).toBe('untrustedCertificate');
});

test('refuses a server whose key is not among its own pins', async () => {
  publishForeignKey();

  expect(await getConnectFailure()).toBe('pinMismatch');
  expect(platform.preferenceStorage.values.size).toBe(0);
});

test('connects on a second attempt, after the server corrected its pins', async () => {
  const removeRule = publishForeignKey();
  const { connection } = await startServices(platform);
  await expect(connection.connectToServer(server.baseUrl)).rejects.toThrow();
  removeRule();

  await connection.connectToServer(server.baseUrl);

  expect(connection.getServerConfig().pinnedKeys).toEqual(server.context.settings.pinnedKeys);
});

test('makes no request when pinning cannot start', async () => {
  jest.spyOn(platform.transport, 'setPinnedKeys').mockRejectedValue(new Error('Not linked'));

  expect(await getConnectFailure()).toBe('pinningUnavailable');
  expect(server.requests).toEqual([]);
});

test('reports a failure to store the pins', async () => {
  jest.spyOn(platform.preferenceStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  expect(await getConnectFailure()).toBe('storageFailed');
});

test('starts without a server when the stored state is unreadable', async () => {
  await platform.preferenceStorage.setItem('connection', '{"serverConfig":');

  const { connection } = await startServices(platform);

  expect(connection.state.getState().serverConfig).toBeNull();
});
