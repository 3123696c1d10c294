import { stepsForMigration } from '@nozbe/watermelondb/Schema/migrations/stepsForMigration';
import { range } from 'es-toolkit';
import { RecordTable } from '../../src/shared/database/RecordTable';
import { databaseMigrations, databaseSchema } from '../../src/shared/database/schema';
import { waitUntil } from '../support/waitUntil';
import { TestDisk } from './TestDisk';

async function openTable() {
  const disk = new TestDisk();
  const database = await disk.openDatabase();
  const table = new RecordTable(database, 'items', { accountKey: 'account', projectId: 'project' });
  return { disk, database, table };
}

test('has a migration path from every earlier schema version', () => {
  const toVersion = databaseSchema.version;

  const versionsWithoutPath = range(1, toVersion).filter(
    fromVersion =>
      stepsForMigration({ migrations: databaseMigrations, fromVersion, toVersion }) === null,
  );

  expect(versionsWithoutPath).toEqual([]);
  expect(databaseMigrations.maxVersion).toBe(toVersion);
});

test('commits the writes of one synchronous step in one transaction', async () => {
  const { disk, database, table } = await openTable();
  const onTransaction = jest.spyOn(disk, 'onTransaction');

  table.putRecord('first', 1);
  table.putRecord('second', 2);
  await database.commitWrites();

  expect(onTransaction).toHaveBeenCalledTimes(1);
});

test('applies writes in order', async () => {
  const { database, table } = await openTable();

  table.putRecord('first', 1);
  table.putRecord('second', 2);
  table.deleteAllRecords();
  table.putRecord('first', 3);
  await database.commitWrites();

  expect(await table.readAllRecords()).toEqual([3]);
});

test('commits a record that changes while its earlier write is running', async () => {
  const { disk, database, table } = await openTable();
  let runningTransaction;
  disk.onTransaction = transaction => (runningTransaction = transaction);
  table.putRecord('first', 1);
  await waitUntil(() => runningTransaction);

  table.putRecord('first', 2);
  disk.setFull(false);
  runningTransaction.commit();
  await database.commitWrites();

  expect(await table.readAllRecords()).toEqual([2]);
});

test('repeats the writes of a failed transaction in the next one', async () => {
  const { disk, database, table } = await openTable();
  disk.setFull(true);
  table.putRecord('first', 1);
  await expect(database.commitWrites()).rejects.toThrow('disk is full');

  disk.setFull(false);
  table.putRecord('second', 2);
  await database.commitWrites();

  expect(await table.readAllRecords()).toEqual([1, 2]);
});

test('stores any text unchanged, as a value and as an id', async () => {
  const { database, table } = await openTable();
  const recordId = "'); drop table items; --";
  const text = `${recordId} \u0000 \ud83d 板 👩‍👩‍👧`;

  table.putRecord(recordId, text);
  await database.commitWrites();

  expect(await table.readRecords([recordId])).toEqual([text]);
});

test('reads large records in smaller pages', async () => {
  const { database, table } = await openTable();
  range(120).forEach(index => table.putRecord(String(index), 'a'.repeat(40_000)));
  await database.commitWrites();
  const pageSizes = [];

  await table.readPages(values => pageSizes.push(values.length));

  expect(pageSizes).toEqual([50, ...Array(7).fill(10)]);
});
