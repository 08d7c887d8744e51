import { getErrorMessage, getSqlState, StartupError } from '@deskfolk/server/lib/errors';
import { userInfo } from 'node:os';
import pg from 'pg';

const UNKNOWN_DATABASE = '3D000';

/** `DATABASE_URL`, or else a local PostgreSQL with the role of the operating system's user. */
export function getLocalDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/deskfolk_dev`
  );
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function executeStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function reportUnusableDatabase(error: unknown): never {
  throw new StartupError(
    `Cannot use PostgreSQL (${getErrorMessage(error)}).\n` +
      'Start a PostgreSQL server, and set DATABASE_URL to a role with CREATEDB and CREATEROLE:\n' +
      '  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/deskfolk_dev',
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (getSqlState(error) !== UNKNOWN_DATABASE) reportUnusableDatabase(error);
    const statement = `create database ${quoteDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`;
    await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement).catch(
      reportUnusableDatabase,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}
