import { Migrator } from 'kysely';
import { createSchema } from './migrations/0001-createSchema';
import type { Database } from './tables';

/** Applied in key order. A released migration never changes. */
const MIGRATIONS = { '0001-createSchema': createSchema };

/** Applies the missing migrations in one transaction, under a lock. Refuses a database from a later release. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error instanceof Error ? error : new Error('Migration failed', { cause: error });
  }
}
