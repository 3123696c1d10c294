import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { addEventListener, configure } from '@react-native-community/netinfo';
import BlobUtil from 'react-native-blob-util';
import * as Keychain from 'react-native-keychain';
import { createDatabaseAdapter } from '../../src/native/createDatabaseAdapter';
import { secureStorage } from '../../src/native/secureStorage';
import { subscribeToNetwork } from '../../src/native/subscribeToNetwork';

jest.mock('@nozbe/watermelondb/adapters/sqlite', () => jest.fn());
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('react-native-blob-util', () => require('./blobUtilStandIn').blobUtil);
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

describe('secureStorage', () => {
  const service = 'com.inkhall.app.session';

  test('stores a value for this device only, with no biometric prompt', async () => {
    await secureStorage.setItem('session', 'tokens');

    expect(Keychain.setGenericPassword).toHaveBeenCalledWith('session', 'tokens', {
      service,
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('rejects when the keystore refuses a value', async () => {
    Keychain.setGenericPassword.mockResolvedValueOnce(false);

    await expect(secureStorage.setItem('session', 'tokens')).rejects.toThrow('refused key session');
  });

  test.each([
    [{ username: 'session', password: 'tokens' }, 'tokens'],
    [false, null],
  ])('reads the result %j as %j', async (credentials, expectedValue) => {
    Keychain.getGenericPassword.mockResolvedValueOnce(credentials);

    expect(await secureStorage.getItem('session')).toBe(expectedValue);
  });

  test('removes the entry of one key', async () => {
    await secureStorage.removeItem('session');

    expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
  });
});

describe('subscribeToNetwork', () => {
  test('turns off the reachability request to a public host', () => {
    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: false, isInternetReachable: false }, false],
    [{ isConnected: null, isInternetReachable: null }, true],
  ])('reports %j as %s', (networkState, expectedIsConnected) => {
    const listener = jest.fn();
    subscribeToNetwork(listener);

    addEventListener.mock.lastCall[0](networkState);

    expect(listener).toHaveBeenCalledWith(expectedIsConnected);
  });
});

describe('createDatabaseAdapter', () => {
  const options = { schema: { version: 1 }, migrations: { maxVersion: 1 } };

  test('selects the asynchronous driver', async () => {
    await createDatabaseAdapter(options);

    expect(SQLiteAdapter).toHaveBeenCalledWith({ ...options, dbName: 'inkhall', jsi: false });
  });

  test('excludes the directory of the database from iOS backups', async () => {
    await createDatabaseAdapter(options);

    expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(BlobUtil.fs.dirs.DocumentDir);
  });

  test('rejects when the database cannot be opened', async () => {
    SQLiteAdapter.mockImplementationOnce(() => ({
      initializingPromise: Promise.reject(new Error('SQLITE_FULL')),
    }));

    await expect(createDatabaseAdapter(options)).rejects.toThrow('SQLITE_FULL');
  });
});
