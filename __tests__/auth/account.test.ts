import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { countRequests, startServer, startSignedInServices } from '../connection/startServices';
import { waitUntil } from '../support/waitUntil';

async function openSocket(server, account) {
  const { project } = await server.seedProject();
  const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  await account.openProjectSocket(project.id, listener);
  await waitUntil(() => listener.onMessage.mock.calls.length > 0);
  return listener;
}

describe('a signed-in account', () => {
  let server;
  let services;
  let httpClient;

  beforeEach(async () => {
    server = await startServer();
    services = await startSignedInServices(server);
    httpClient = services.account.httpClient;
  });

  test('shares one refresh between requests that receive 401, and repeats each', async () => {
    server.faults.expireAccessTokens();

    const responses = await Promise.all([1, 2, 3].map(() => httpClient.get('/projects')));

    expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
    expect(countRequests(server, '/refresh')).toBe(1);
  });

  test('repeats a multipart request after a refresh', async () => {
    const parts = { text: 'More colours, please', appVersion: '1.0.0' };
    const body = await services.platform.transport.createMultipartBody(parts);
    server.faults.expireAccessTokens();

    const response = await httpClient.post('/feedback', body);

    expect(response.data).toMatchObject(parts);
  });

  test('repeats a request only once', async () => {
    server.faults.addRule({ kind: 'fail', status: 401, path: '/projects' });

    await expect(httpClient.get('/projects')).rejects.toMatchObject({ response: { status: 401 } });

    expect(countRequests(server, '/projects')).toBe(2);
  });

  test('ends, with its local data intact, when the refresh is refused', async () => {
    await server.faults.endSessions(TEST_ACCOUNTS.owner.id);

    await expect(httpClient.get('/projects')).rejects.toMatchObject({ response: { status: 401 } });

    await waitUntil(() => services.platform.secureStorage.values.size === 0);
    expect(services.auth.state.getState().account).toBeNull();
    expect(services.removeAccountData).not.toHaveBeenCalled();
  });

  test.each([403, 404, 422, 500])('is offline while the refresh fails with %i', async status => {
    server.faults.expireAccessTokens();
    server.faults.addRule({ kind: 'fail', status, path: '/refresh' });

    await expect(httpClient.get('/projects')).rejects.toMatchObject({ failure: 'unreachable' });

    expect(services.auth.state.getState().account).toBe(services.account);
  });

  test('passes on the Retry-After of a rate-limited refresh', async () => {
    server.faults.expireAccessTokens();
    server.faults.addRule({ kind: 'fail', status: 429, retryAfterSeconds: 7, path: '/refresh' });

    await expect(httpClient.get('/projects')).rejects.toMatchObject({
      response: { status: 429, retryAfterMs: 7_000 },
    });
  });

  test('survives a lost refresh response', async () => {
    server.faults.expireAccessTokens();
    server.faults.addRule({ kind: 'dropResponse', path: '/refresh', count: 1 });
    await expect(httpClient.get('/projects')).rejects.toThrow();

    await expect(httpClient.get('/projects')).resolves.toMatchObject({ status: 200 });
  });

  test('uses a refreshed token that the keystore could not store', async () => {
    jest.spyOn(services.platform.secureStorage, 'setItem').mockRejectedValue(new Error('Locked'));
    server.faults.expireAccessTokens();

    await expect(httpClient.get('/projects')).resolves.toMatchObject({ status: 200 });
  });

  test('sends no token to an origin outside the capability record', async () => {
    const otherServer = await startServer();
    const sendRequest = jest.spyOn(services.platform.transport, 'httpAdapter');

    await expect(httpClient.get(`${otherServer.baseUrl}/thumbnail`)).rejects.toThrow(
      'is not in the capability record',
    );

    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('ends when the server closes its socket for an ended session', async () => {
    await openSocket(server, services.account);

    await server.faults.endSessions(TEST_ACCOUNTS.owner.id);

    await waitUntil(() => services.auth.state.getState().account === null);
    expect(services.auth.state.getState().expiredSessionEmail).toBe(TEST_ACCOUNTS.owner.email);
  });

  test('reads the features of the latest capability record', async () => {
    expect(services.account.hasFeature('members')).toBe(true);
    server.faults.addRule({ kind: 'noFeatures' });

    await services.account.refreshCapabilities();

    expect(services.account.hasFeature('members')).toBe(false);
  });
});

describe('a base URL with a sub-path', () => {
  test('prefixes HTTP requests', async () => {
    const { account } = await startSignedInServices(
      await startServer({ basePath: '/tools/board' }),
    );

    await expect(account.httpClient.get('/projects')).resolves.toMatchObject({ status: 200 });
  });

  test('prefixes the socket', async () => {
    const server = await startServer({ basePath: '/tools/board' });
    const { account } = await startSignedInServices(server);

    const { onMessage } = await openSocket(server, account);

    expect(onMessage).toHaveBeenCalledWith(expect.stringContaining('room_joined'));
  });
});
