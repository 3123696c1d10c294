import { CAPABILITIES_PATH } from '@inkhall/core/protocol/capabilities';
import { dirname } from 'node:path';
import { createNodeTransport } from '../support/nodeTransport';
import { waitUntil } from '../support/waitUntil';
import {
  OWNER_CREDENTIALS,
  countRequests,
  startConnectedServices,
  startServer,
  startServices,
  startSignedInServices,
} from './startServices';

let server;

beforeEach(async () => {
  server = await startServer();
});

async function startWithChangedIdentity() {
  const services = await startSignedInServices(server);
  await server.faults.rotateKey();
  await expect(services.connection.checkServer()).rejects.toMatchObject({ failure: 'pinMismatch' });
  return services;
}

describe('an unpublished key', () => {
  test('is detected at launch', async () => {
    const { platform } = await startSignedInServices(server);
    await server.faults.rotateKey();

    const { connection } = await startServices(platform);

    await waitUntil(() => connection.state.getState().blockReason);
    expect(connection.state.getState().blockReason).toBe('pinMismatch');
  });

  test('is detected by a data request, which never reaches the server', async () => {
    const { account, connection } = await startSignedInServices(server);
    await server.faults.rotateKey();

    await expect(account.httpClient.get('/projects')).rejects.toThrow();

    expect(connection.state.getState().blockReason).toBe('pinMismatch');
    expect(countRequests(server, '/projects')).toBe(0);
  });

  test('is refused by the first request after a launch, before any check', async () => {
    const { platform } = await startSignedInServices(server);
    await server.faults.rotateKey();
    platform.transport = createNodeTransport([server.caCertificatePem]);

    const { auth } = await startServices(platform, { hasNetwork: false });

    await expect(auth.state.getState().account.httpClient.get('/projects')).rejects.toMatchObject({
      failure: 'pinMismatch',
    });
  });

  test('never receives the password', async () => {
    const { auth } = await startConnectedServices(server);
    await server.faults.rotateKey();

    await expect(auth.signInWithPassword(OWNER_CREDENTIALS)).rejects.toThrow();

    expect(countRequests(server, '/login')).toBe(0);
  });

  test('blocks sockets', async () => {
    const { account } = await startWithChangedIdentity();

    await expect(account.openProjectSocket('project-id', {})).rejects.toThrow('pinMismatch');
  });

  test('still blocks after a restart with no network', async () => {
    const { platform } = await startWithChangedIdentity();

    const { connection } = await startServices(platform, { hasNetwork: false });

    expect(connection.state.getState().blockReason).toBe('pinMismatch');
  });

  test('is trusted after Change server, with the same local data', async () => {
    const { account, auth, connection, removeAccountData } = await startWithChangedIdentity();

    await connection.removeServer();
    await connection.connectToServer(server.baseUrl);
    await auth.signInWithPassword(OWNER_CREDENTIALS);

    expect(auth.state.getState().account.accountKey).toBe(account.accountKey);
    expect(removeAccountData).not.toHaveBeenCalled();
  });

  test('never receives the session of the previous key', async () => {
    const { auth, connection, platform } = await startWithChangedIdentity();

    await connection.removeServer();
    await connection.connectToServer(server.baseUrl);

    expect(auth.state.getState().account).toBeNull();
    expect(platform.secureStorage.values.size).toBe(0);
  });
});

describe('a separate data host with an unpublished key', () => {
  let dataServer;
  let connection;

  beforeEach(async () => {
    // Servers with one data directory share a CA.
    dataServer = await startServer({
      dataDirectory: dirname(server.context.settings.assetDirectory),
    });
    await dataServer.faults.rotateKey();
    const overrides = { dataUrl: dataServer.baseUrl };
    server.faults.addRule({ kind: 'overrideCapabilities', overrides });
    const services = await startSignedInServices(server);
    connection = services.connection;
    const { httpClient } = services.account;
    await expect(httpClient.get('/projects')).rejects.toMatchObject({ failure: 'pinMismatch' });
  });

  test('fails the check, although the record is served under a pinned key', async () => {
    await expect(connection.checkServer()).rejects.toMatchObject({ failure: 'pinMismatch' });
  });

  test('is unblocked once the record publishes its key', async () => {
    server.context.settings.pinnedKeys.push(...dataServer.context.settings.pinnedKeys);

    await connection.checkServer();

    expect(connection.state.getState().blockReason).toBeNull();
  });
});

test('follows a rotation to a key that was published while the app was in the background', async () => {
  const { account, connection, deviceState } = await startSignedInServices(server);
  deviceState.setState({ isForeground: false });
  await server.faults.publishNextKey();
  deviceState.setState({ isForeground: true });
  await waitUntil(() => connection.getServerConfig().pinnedKeys.length === 2);

  await server.faults.rotateKey();

  await expect(account.httpClient.get('/projects')).resolves.toMatchObject({ status: 200 });
});

test('keeps a host pinned after the record has replaced it', async () => {
  const removeRule = server.faults.addRule({
    kind: 'overrideCapabilities',
    overrides: { realtimeUrl: 'wss://live.invalid' },
  });
  const { connection, platform } = await startConnectedServices(server);
  const setPinnedKeys = jest.spyOn(platform.transport, 'setPinnedKeys');
  removeRule();

  await connection.checkServer();

  expect(setPinnedKeys).not.toHaveBeenCalled();
});

test('treats the untrusted certificate of a captive portal as offline', async () => {
  const { connection, platform } = await startSignedInServices(server);
  platform.transport = createNodeTransport([]);

  await expect(connection.checkServer()).rejects.toMatchObject({ failure: 'untrustedCertificate' });

  expect(connection.state.getState().blockReason).toBeNull();
});

test('blocks data requests after the server moves to another major version', async () => {
  const { account, connection } = await startSignedInServices(server);
  server.faults.addRule({ kind: 'overrideCapabilities', overrides: { apiVersion: '2.0' } });
  await expect(connection.checkServer()).rejects.toThrow();

  await expect(account.httpClient.get('/projects')).rejects.toThrow('unsupportedVersion');
});

test('names the unsupported version when it blocks a sign-in', async () => {
  const { auth, connection } = await startConnectedServices(server);
  server.faults.addRule({ kind: 'overrideCapabilities', overrides: { apiVersion: '2.0' } });
  await expect(connection.checkServer()).rejects.toThrow();

  await expect(auth.signInWithPassword(OWNER_CREDENTIALS)).rejects.toMatchObject({
    failure: 'unsupportedVersion',
  });
});

test('blocks data requests when pinning cannot start at launch', async () => {
  const { platform } = await startSignedInServices(server);
  jest.spyOn(platform.transport, 'setPinnedKeys').mockRejectedValue(new Error('Not linked'));

  const { auth } = await startServices(platform);

  const { httpClient } = auth.state.getState().account;
  await expect(httpClient.get('/projects')).rejects.toThrow('pinningUnavailable');
});

test('ignores a record that arrives after Change server', async () => {
  const { connection } = await startConnectedServices(server);
  const releaseResponse = server.faults.addRule({ kind: 'delay', path: CAPABILITIES_PATH });
  const pendingCheck = connection.checkServer();

  await connection.removeServer();
  releaseResponse();
  await pendingCheck;

  expect(connection.state.getState().serverConfig).toBeNull();
});
