import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { DatabaseOptions } from '../shared/platform/types';
import { fileStorage } from './files/fileStorage';

export async function createDatabaseAdapter(options: DatabaseOptions): Promise<DatabaseAdapter> {
  // iOS keeps the database in `dataDirectory`. On Android the manifest turns backups off.
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(fileStorage.dataDirectory);
  }
  // The JSI driver is not autolinked on Android.
  const adapter = new SQLiteAdapter({ ...options, dbName: 'inkhall', jsi: false });
  await adapter.initializingPromise;
  return adapter;
}
