import { Database, Model, Q } from '@nozbe/watermelondb';
import { createStore } from 'zustand';
import type { PlatformServices } from '../platform/types';
import { TABLE_NAMES, databaseMigrations, databaseSchema, type TableName } from './schema';

export type SqlStatement = [sql: string, parameters: (string | number)[]];

export interface StorageState {
  /** The error of the last transaction, or null when it succeeded. */
  writeError: Error | null;
}

/**
 * Ordered, transactional access to the device's SQLite database. It uses raw SQL because
 * the Android driver's model cache makes reading a large project quadratic.
 */
export class LocalDatabase {
  readonly state = createStore<StorageState>(() => ({ writeError: null }));
  private readonly pendingWrites = new Map<string, () => SqlStatement>();
  private lastTransaction = Promise.resolve();
  private isTransactionScheduled = false;

  constructor(private readonly database: Database) {}

  readRows<Row>(tableName: TableName, [sql, parameters]: SqlStatement): Promise<Row[]> {
    return this.database.get(tableName).query(Q.unsafeSqlQuery(sql, parameters)).unsafeFetchRaw();
  }

  /**
   * Appends a write, replacing an uncommitted one with the same `writeKey`. All writes of one
   * synchronous step share a transaction. After a failure they join the next transaction.
   */
  enqueueWrite(writeKey: string, buildStatement: () => SqlStatement): void {
    this.pendingWrites.delete(writeKey);
    this.pendingWrites.set(writeKey, buildStatement);
    this.scheduleTransaction();
  }

  /** Resolves to whether every write enqueued so far is on disk. `state` reports a failure. */
  async tryCommitWrites(): Promise<boolean> {
    this.scheduleTransaction();
    await this.lastTransaction;
    return this.state.getState().writeError === null;
  }

  /** Like `tryCommitWrites`, but rejects on a failure. */
  async commitWrites(): Promise<void> {
    if (!(await this.tryCommitWrites())) {
      throw new Error(`Local transaction failed: ${this.state.getState().writeError?.message}`);
    }
  }

  /** Commits the pending writes in the background, including those of a failed transaction. */
  scheduleTransaction(): void {
    if (!this.isTransactionScheduled) {
      this.isTransactionScheduled = true;
      this.lastTransaction = this.lastTransaction.then(() => this.runTransaction());
    }
  }

  private async runTransaction(): Promise<void> {
    this.isTransactionScheduled = false;
    const writes = [...this.pendingWrites];
    if (writes.length === 0) {
      return;
    }
    try {
      const sqls = writes.map(([, buildStatement]) => buildStatement());
      await this.database.adapter.unsafeExecute({ sqls });
    } catch (error) {
      this.state.setState({
        writeError: error instanceof Error ? error : new Error(String(error)),
      });
      return;
    }
    for (const [writeKey, buildStatement] of writes) {
      if (this.pendingWrites.get(writeKey) === buildStatement) {
        this.pendingWrites.delete(writeKey);
      }
    }
    if (this.state.getState().writeError) {
      this.state.setState({ writeError: null });
    }
  }
}

export async function openLocalDatabase(
  platform: Pick<PlatformServices, 'createDatabaseAdapter'>,
): Promise<LocalDatabase> {
  const adapter = await platform.createDatabaseAdapter({
    schema: databaseSchema,
    migrations: databaseMigrations,
  });
  const modelClasses = TABLE_NAMES.map(
    tableName =>
      class extends Model {
        static override table = tableName;
      },
  );
  return new LocalDatabase(new Database({ adapter, modelClasses }));
}
