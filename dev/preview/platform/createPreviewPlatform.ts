import { version } from '../../../package.json';
import type { KeyValueStorage, PlatformServices } from '../../../src/shared/platform/types';
import { BlobFileStorage } from './BlobFileStorage';
import { downloadFile, pickFile } from './fileDialogs';
import { FileWebView } from './FileWebView';
import { PdfView } from './PdfView';
import { createProxyTransport } from './proxyTransport';
import { SignInWebView } from './SignInWebView';
import { createWorkerDatabaseAdapter } from './workerDatabaseAdapter';

function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}

function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  const subscription = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => listener(navigator.onLine), {
      signal: subscription.signal,
    });
  }
  listener(navigator.onLine);
  return () => subscription.abort();
}

/** Returns browser stand-ins for a phone. Each `deviceName` has its own storage. */
export async function createPreviewPlatform(deviceName: string): Promise<PlatformServices> {
  const fileStorage = await BlobFileStorage.openStorage(deviceName);
  return {
    appVersion: version,
    secureStorage: createLocalStorage(`${deviceName}/secure/`),
    preferenceStorage: createLocalStorage(`${deviceName}/preferences/`),
    transport: createProxyTransport(fileStorage),
    fileStorage,
    createDatabaseAdapter: options => createWorkerDatabaseAdapter(deviceName, options),
    getSecureRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    getLanguageTags: () => [...navigator.languages],
    subscribeToNetwork,
    pickFile: () => pickFile(fileStorage),
    shareFile: async file => downloadFile(fileStorage, file),
    openSystemSettings: async () => console.info('A phone opens its system settings here.'),
    PdfView,
    FileWebView,
    SignInWebView,
    canRenderOfficeFiles: false,
  };
}
