import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../shared/platform/types';

function getServiceName(key: string): string {
  return `com.inkhall.app.${key}`;
}

/** The iOS Keychain or the Android Keystore. No backup or device transfer can restore an entry elsewhere. */
export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: getServiceName(key) });
    return credentials === false ? null : credentials.password;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`setGenericPassword refused key ${key}`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
