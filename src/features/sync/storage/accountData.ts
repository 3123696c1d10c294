import type { LocalDatabase } from '../../../shared/database/LocalDatabase';
import { TABLE_NAMES } from '../../../shared/database/schema';

/** Deletes every row of the account, pending ops included. Its SyncEngine must be stopped first. */
export async function removeAccountData(
  database: LocalDatabase,
  accountKey: string,
): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    database.enqueueWrite(`${tableName}/${accountKey}`, () => [
      `delete from ${tableName} where account_key = ?`,
      [accountKey],
    ]);
  }
  await database.commitWrites();
}

/** Counts the stored pending ops of every account on this device. */
export async function countAllPendingOps(database: LocalDatabase): Promise<number> {
  await database.tryCommitWrites();
  const [row] = await database.readRows<{ op_count: number }>('pending_ops', [
    'select count(*) as op_count from pending_ops',
    [],
  ]);
  return row?.op_count ?? 0;
}

export async function countCachedItemBytes(
  database: LocalDatabase,
  accountKey: string,
): Promise<number> {
  await database.tryCommitWrites();
  const [row] = await database.readRows<{ byte_count: number }>('items', [
    'select total(length(cast(json as blob))) as byte_count from items where account_key = ?',
    [accountKey],
  ]);
  return row?.byte_count ?? 0;
}
