import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Store } from '../types';
import { createAssetStore } from './assetStore';
import { createFeedbackStore } from './feedbackStore';
import { createItemStore } from './itemStore';
import { createMemberStore } from './memberStore';
import { createMetadataStore } from './metadataStore';
import { migrateDatabase } from './migrateDatabase';
import { createProjectStore } from './projectStore';
import { createSessionStore } from './sessionStore';
import type { Database, Tables } from './tables';
import { createUserStore } from './userStore';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_TIMEOUT_MS = 5 * 60_000;

function createPool(connectionString: string): Pool {
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, text => new Date(text).toISOString());
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
  });

  // Without these listeners, a restart of PostgreSQL would end this process. The pool replaces
  // the connection, and a query that was using it rejects on its own.
  const reportLostConnection = (error: Error): void =>
    process.emitWarning(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', reportLostConnection);
  pool.on('acquire', client => client.on('error', reportLostConnection));
  pool.on('release', (_error, client) => client.off('error', reportLostConnection));
  return pool;
}

async function assertDatabaseSettings(database: Database): Promise<void> {
  const { encoding, synchronousCommit } = await database
    .selectNoFrom([
      sql<string>`current_setting('server_encoding')`.as('encoding'),
      sql<string>`current_setting('synchronous_commit')`.as('synchronousCommit'),
    ])
    .executeTakeFirstOrThrow();
  if (encoding !== 'UTF8') {
    throw new Error(`server_encoding is ${encoding}, expected UTF8`);
  }
  if (synchronousCommit === 'off') {
    throw new Error('synchronous_commit is off, so a crash would lose acknowledged ops');
  }
}

/** Connects to the database at `databaseUrl` and migrates it to the current schema. */
export async function openPostgresStore(databaseUrl: string): Promise<Store> {
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPool(databaseUrl) }),
    plugins: [new CamelCasePlugin()],
  });
  try {
    await assertDatabaseSettings(database);
    await migrateDatabase(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return {
    users: createUserStore(database),
    sessions: createSessionStore(database),
    projects: createProjectStore(database),
    members: createMemberStore(database),
    items: createItemStore(database),
    assets: createAssetStore(database),
    feedback: createFeedbackStore(database),
    metadata: createMetadataStore(database),
    close: () => database.destroy(),
  };
}
