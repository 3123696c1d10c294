import { sql } from 'kysely';
import type { MetadataStore } from '../types';
import type { Database } from './tables';

export function createMetadataStore(database: Database): MetadataStore {
  return {
    async get(key) {
      const row = await database
        .selectFrom('metadata')
        .select('value')
        .where('key', '=', key)
        .executeTakeFirst();
      return row?.value;
    },
    async set(key, value) {
      await database
        .insertInto('metadata')
        .values({ key, value })
        .onConflict(conflict => conflict.column('key').doUpdateSet({ value }))
        .execute();
    },
    async getStorageId() {
      // pg_restore creates every table anew, with another object id.
      const tableId = sql<string>`'items'::regclass::oid::text`.as('tableId');
      const row = await database.selectNoFrom(tableId).executeTakeFirstOrThrow();
      return row.tableId;
    },
  };
}
