import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export const TABLE_NAMES = [
  'projects',
  'items',
  'pending_ops',
  'recovered_items',
  'local_values',
] as const;
export type TableName = (typeof TABLE_NAMES)[number];

/** Every table holds JSON records. The rows of one `partition_key` are read together. */
export const databaseSchema = appSchema({
  version: 1,
  tables: TABLE_NAMES.map(name =>
    tableSchema({
      name,
      columns: [
        { name: 'account_key', type: 'string' },
        { name: 'partition_key', type: 'string', isIndexed: true },
        { name: 'json', type: 'string' },
      ],
    }),
  ),
});

/** WatermelonDB erases the database, pending ops included, when a version has no migration. */
export const databaseMigrations = schemaMigrations({ migrations: [] });
