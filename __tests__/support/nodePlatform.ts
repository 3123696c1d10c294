import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import databaseLogger from '@nozbe/watermelondb/utils/common/logger';
import { randomBytes } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createElement } from 'react';
import { createStore } from 'zustand/vanilla';
import { version } from '../../package.json';
import type { LocalFile } from '../../src/shared/platform/files';
import type { PlatformServices } from '../../src/shared/platform/types';
import { createNodeFileStorage } from './nodeFileStorage';
import { createNodeTransport } from './nodeTransport';

databaseLogger.silence();

export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    async setItem(key: string, value: string) {
      values.set(key, value);
    },
    async removeItem(key: string) {
      values.delete(key);
    },
  };
}

/** Returns a component that exposes its props under `testID`, so that a test can fire its events. */
function createHostView(testID: string) {
  return (props: object) => createElement('View', { ...props, testID });
}

export interface NodePlatform extends PlatformServices {
  secureStorage: ReturnType<typeof createMemoryStorage>;
  preferenceStorage: ReturnType<typeof createMemoryStorage>;
  databasePath: string;
  sharedFiles: LocalFile[];
  setNetworkConnected(isConnected: boolean): void;
}

/** Returns one phone with real TLS, SQLite and files. Starting the app on it again is a restart. */
export function createNodePlatform(caCertificatePems: string[] = []): NodePlatform {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'inkhall-phone-'));
  const databasePath = join(rootDirectory, 'inkhall.db');
  const isNetworkConnected = createStore(() => true);
  const sharedFiles: LocalFile[] = [];

  return {
    appVersion: version,
    secureStorage: createMemoryStorage(),
    preferenceStorage: createMemoryStorage(),
    transport: createNodeTransport(caCertificatePems),
    fileStorage: createNodeFileStorage(rootDirectory),
    async createDatabaseAdapter(options) {
      const adapter = new SQLiteAdapter({ ...options, dbName: databasePath });
      await adapter.initializingPromise;
      return adapter;
    },
    getSecureRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
    getLanguageTags: () => ['en-GB'],
    subscribeToNetwork(listener) {
      listener(isNetworkConnected.getState());
      return isNetworkConnected.subscribe(isConnected => listener(isConnected));
    },
    pickFile: async () => ({ status: 'cancelled' }),
    async shareFile(file) {
      sharedFiles.push(file);
    },
    openSystemSettings: async () => {},
    PdfView: createHostView('PdfView'),
    FileWebView: createHostView('FileWebView'),
    SignInWebView: createHostView('SignInWebView'),
    canRenderOfficeFiles: false,
    databasePath,
    sharedFiles,
    setNetworkConnected: isConnected => isNetworkConnected.setState(isConnected),
  };
}
