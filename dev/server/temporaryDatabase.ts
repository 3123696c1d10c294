import { randomBytes } from 'node:crypto';
import { Client, type QueryResult } from 'pg';

const MAINTENANCE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

interface TemporaryDatabase {
  url: string;
  /** Terminates all connections to the database, and refuses new ones. */
  blockConnections(): Promise<void>;
  allowConnections(): Promise<void>;
  dropDatabase(): Promise<void>;
}

export async function executeSql(databaseUrl: string, statement: string): Promise<QueryResult> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server at TEST_DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `inkhall_test_${randomBytes(8).toString('hex')}`;
  try {
    await executeSql(
      MAINTENANCE_URL,
      `create database ${name} template template0 encoding 'UTF8' locale 'C'`,
    );
  } catch (error) {
    throw new Error('Cannot create a database; start PostgreSQL or set TEST_DATABASE_URL', {
      cause: error,
    });
  }
  const url = new URL(MAINTENANCE_URL);
  url.pathname = name;
  return {
    url: url.href,
    async blockConnections() {
      await executeSql(MAINTENANCE_URL, `alter database ${name} allow_connections false`);
      await executeSql(
        MAINTENANCE_URL,
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
      );
    },
    async allowConnections() {
      await executeSql(MAINTENANCE_URL, `alter database ${name} allow_connections true`);
    },
    async dropDatabase() {
      await executeSql(MAINTENANCE_URL, `drop database ${name}`);
    },
  };
}
