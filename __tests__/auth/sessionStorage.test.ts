import { TEST_ACCOUNTS, TEST_PASSWORD } from '../../dev/server/testAccounts';
import {
  OWNER_CREDENTIALS,
  countRequests,
  startConnectedServices,
  startServer,
  startServices,
  startSignedInServices,
} from '../connection/startServices';
import { waitUntil } from '../support/waitUntil';

let server;

beforeEach(async () => {
  server = await startServer();
});

function waitForEmptyKeystore(platform) {
  return waitUntil(() => platform.secureStorage.values.size === 0);
}

test('restores the session after a restart with no network', async () => {
  const { account, platform } = await startSignedInServices(server);

  const { auth } = await startServices(platform, { hasNetwork: false });

  expect(auth.state.getState().account).toMatchObject({
    accountKey: account.accountKey,
    user: TEST_ACCOUNTS.owner,
  });
});

test('keeps tokens out of preferences and the log', async () => {
  const { deviceState, logger, platform } = await startSignedInServices(server);
  const { tokens } = JSON.parse(await platform.secureStorage.getItem('session'));
  server.faults.addRule({ kind: 'dropRequest' });
  deviceState.setState({ isForeground: false });
  deviceState.setState({ isForeground: true });
  await waitUntil(() => logger.getLogText().includes('Token refresh failed'));

  const unprotectedText = [...platform.preferenceStorage.values, logger.getLogText()].join();

  expect(unprotectedText).not.toContain(tokens.accessToken);
  expect(unprotectedText).not.toContain(tokens.refreshToken);
});

test('removes a keystore entry that outlived a reinstall', async () => {
  const { platform } = await startSignedInServices(server);
  platform.preferenceStorage.values.clear();

  const { auth } = await startServices(platform);

  await waitForEmptyKeystore(platform);
  expect(auth.state.getState().account).toBeNull();
});

test('starts signed out when the keystore cannot be read', async () => {
  const { platform } = await startSignedInServices(server);
  jest.spyOn(platform.secureStorage, 'getItem').mockRejectedValue(new Error('Key invalidated'));

  const { auth } = await startServices(platform, { hasNetwork: false });

  expect(auth.state.getState().account).toBeNull();
});

test('fails a sign-in whose tokens cannot be stored', async () => {
  const { auth, platform } = await startConnectedServices(server);
  jest.spyOn(platform.secureStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await expect(auth.signInWithPassword(OWNER_CREDENTIALS)).rejects.toMatchObject({
    failure: 'storageFailed',
  });
});

describe('accountKey', () => {
  test('differs for another user on the same server', async () => {
    const { account, auth } = await startSignedInServices(server);
    await auth.signOut();

    await auth.signInWithPassword({ email: TEST_ACCOUNTS.editor.email, password: TEST_PASSWORD });

    expect(auth.state.getState().account.accountKey).not.toBe(account.accountKey);
  });

  test('differs for the same user id on another server', async () => {
    const { account } = await startSignedInServices(server);

    const { account: otherAccount } = await startSignedInServices(await startServer());

    expect(otherAccount.accountKey).not.toBe(account.accountKey);
  });
});

describe('Sign out', () => {
  test('removes the tokens and the local data of the account', async () => {
    const { account, auth, platform, removeAccountData } = await startSignedInServices(server);

    await auth.signOut();

    await waitForEmptyKeystore(platform);
    expect(removeAccountData.mock.calls).toEqual([[account.accountKey]]);
  });

  test('revokes the session on the server', async () => {
    const { account, auth } = await startSignedInServices(server);
    const { project } = await server.seedProject();
    const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
    await account.openProjectSocket(project.id, listener);
    await waitUntil(() => listener.onMessage.mock.calls.length > 0);

    await auth.signOut();

    await waitUntil(() => listener.onClose.mock.calls.length > 0);
    expect(listener.onClose).toHaveBeenCalledWith(4401);
  });

  test('does not wait for the server', async () => {
    const { auth } = await startSignedInServices(server);
    const releaseResponse = server.faults.addRule({ kind: 'delay', path: '/logout' });

    await auth.signOut();

    expect(auth.state.getState().account).toBeNull();
    releaseResponse();
  });

  test('is not undone by a refresh in flight', async () => {
    const { account, auth, platform } = await startSignedInServices(server);
    server.faults.expireAccessTokens();
    server.faults.addRule({ kind: 'dropRequest', path: '/logout' });
    const releaseResponse = server.faults.addRule({ kind: 'delay', path: '/refresh' });
    const pendingRequest = account.httpClient.get('/projects');
    await waitUntil(() => countRequests(server, '/refresh') === 1);

    await auth.signOut();
    releaseResponse();

    await expect(pendingRequest).rejects.toMatchObject({ failure: 'cancelled' });
    expect(platform.secureStorage.values.size).toBe(0);
  });

  test('repeats a failed data removal at the next launch', async () => {
    const firstLaunch = await startSignedInServices(server);
    firstLaunch.removeAccountData.mockRejectedValue(new Error('SQLITE_BUSY'));
    await firstLaunch.auth.signOut();

    const { platform, removeAccountData } = await startServices(firstLaunch.platform);

    await waitForEmptyKeystore(platform);
    expect(removeAccountData).toHaveBeenCalledWith(firstLaunch.account.accountKey);
  });

  test('never removes data after the user has signed in again', async () => {
    const firstLaunch = await startSignedInServices(server);
    firstLaunch.removeAccountData.mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await firstLaunch.auth.signOut();
    await firstLaunch.auth.signInWithPassword(OWNER_CREDENTIALS);

    const { auth, removeAccountData } = await startServices(firstLaunch.platform);
    await auth.state.getState().account.httpClient.get('/projects');

    expect(removeAccountData).not.toHaveBeenCalled();
  });

  test('changes nothing when the keystore cannot be written', async () => {
    const { account, auth, platform } = await startSignedInServices(server);
    jest.spyOn(platform.secureStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await expect(auth.signOut()).rejects.toThrow('ENOSPC');

    await expect(account.httpClient.get('/projects')).resolves.toMatchObject({ status: 200 });
  });
});
