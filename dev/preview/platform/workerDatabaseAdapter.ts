import {
  encodeMigrationSteps,
  encodeSchema,
} from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import { toPromise, type ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import type { DatabaseOptions } from '../../../src/shared/platform/types';

function throwUnsupported(): never {
  throw new Error('The preview database runs raw SQL only');
}

function getUpgradeSql(storedVersion: number, { schema, migrations }: DatabaseOptions): string {
  const steps = migrations.sortedMigrations
    .filter(({ toVersion }) => toVersion > storedVersion)
    .flatMap(migration => migration.steps);
  const sql = storedVersion === 0 ? encodeSchema(schema) : encodeMigrationSteps(steps);
  return `${sql} pragma user_version = ${schema.version};`;
}

/** Returns an adapter over page/sqliteWorker.mjs, with the two raw SQL methods that the app calls. */
export async function createWorkerDatabaseAdapter(
  dbName: string,
  options: DatabaseOptions,
): Promise<DatabaseAdapter> {
  // `opfs-disable` keeps SQLite from starting a second worker for a file system that is not used.
  const worker = new Worker('/sqliteWorker.mjs?opfs-disable', { type: 'module' });

  function sendCommand<Value>(
    command: string,
    argument: unknown,
    callback: ResultCallback<Value>,
  ): void {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => {
      port1.close();
      callback(data);
    };
    worker.postMessage({ command, argument }, [port2]);
  }

  const storedVersion = await toPromise<number>(callback =>
    sendCommand('openDatabase', dbName, callback),
  );
  await toPromise(callback =>
    sendCommand('executeStatements', [[getUpgradeSql(storedVersion, options)]], callback),
  );

  return {
    ...options,
    dbName,
    unsafeQueryRaw: ({ description: { sql } }, callback) =>
      sql ? sendCommand('selectRows', [sql.sql, sql.values], callback) : throwUnsupported(),
    unsafeExecute: (work, callback) =>
      'sqls' in work ? sendCommand('executeStatements', work.sqls, callback) : throwUnsupported(),
    batch: throwUnsupported,
    count: throwUnsupported,
    destroyDeletedRecords: throwUnsupported,
    find: throwUnsupported,
    getDeletedRecords: throwUnsupported,
    getLocal: throwUnsupported,
    provideSyncJson: throwUnsupported,
    query: throwUnsupported,
    queryIds: throwUnsupported,
    removeLocal: throwUnsupported,
    setLocal: throwUnsupported,
    unsafeLoadFromSync: throwUnsupported,
    unsafeResetDatabase: throwUnsupported,
  };
}
