import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { join } from 'node:path';
import type pg from 'pg';
import type { Logger } from 'pino';
import { getErrorMessage, StartupError } from '../errors';
import { createJobLogger } from '../job-queue';
import { SERVER_DIRECTORY } from '../paths';
import { createQueryBuilder } from './connection';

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
    throw new StartupError(`DATABASE_URL: migration failed (${getErrorMessage(error)})`);
  } finally {
    // Closing the connection releases the session lock.
    client.release(true);
  }
}
