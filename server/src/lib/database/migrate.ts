import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { join } from 'node:path';
import type pg from 'pg';
import type { Logger } from 'pino';
import { getErrorMessage, getSqlState, StartupError } from '../errors';
import { createJobLogger } from '../job-queue';
import { SERVER_DIRECTORY } from '../paths';
import { PORTAL_ROLE } from './portal-table';
import { createQueryBuilder } from './connection';

const INSUFFICIENT_PRIVILEGE = '42501';
const PRIVILEGE_HINT = `. Its role must own the database, and have CREATEROLE or be a member of ${PORTAL_ROLE}.`;

export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new StartupError(`DATABASE_URL: cannot connect (${getErrorMessage(error)})`);
  });
  try {
    // Servers that start together migrate one after the other.
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });
    await migrate(createQueryBuilder(client), {
      migrationsFolder: join(SERVER_DIRECTORY, 'migrations'),
    });
  } catch (error) {
    const hint = getSqlState(error) === INSUFFICIENT_PRIVILEGE ? PRIVILEGE_HINT : '';
    throw new StartupError(`DATABASE_URL: migration failed (${getErrorMessage(error)})${hint}`);
  } finally {
    // Closing the connection releases the session lock.
    client.release(true);
  }
}
