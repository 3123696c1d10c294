import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import databaseLogger from '@nozbe/watermelondb/utils/common/logger';
import { randomUUID } from 'node:crypto';
import { openLocalDatabase } from '../../src/shared/database/LocalDatabase';
import { databaseMigrations, databaseSchema } from '../../src/shared/database/schema';

databaseLogger.silence();

interface Transaction {
  commit(): void;
  fail(): void;
}

/** An in-memory SQLite database that survives an app restart, and whose transactions a test controls. */
export class TestDisk {
  /** A test replaces this to fail, delay or lose transactions. */
  onTransaction = (transaction: Transaction) => transaction.commit();

  private processCount = 0;
  private readonly adapter = new SQLiteAdapter({
    schema: databaseSchema,
    migrations: databaseMigrations,
    dbName: `file:${randomUUID()}?mode=memory`,
  });

  setFull(isFull: boolean) {
    this.onTransaction = transaction => (isFull ? transaction.fail() : transaction.commit());
  }

  /** Each call stands for a new process, after which the previous one can no longer write. */
  createDatabaseAdapter = async () => {
    const processNumber = ++this.processCount;
    const adapter = Object.create(this.adapter);
    adapter.unsafeExecute = (work, callback) => {
      const commitTransaction = () => this.adapter.unsafeExecute(work, callback);
      const failTransaction = () => callback({ error: new Error('database or disk is full') });
      return processNumber === this.processCount
        ? this.onTransaction({ commit: commitTransaction, fail: failTransaction })
        : failTransaction();
    };
    return adapter;
  };

  openDatabase() {
    return openLocalDatabase(this);
  }
}
