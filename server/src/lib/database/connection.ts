import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECT_TIMEOUT_MS = 10_000;

export interface Database {
  pool: pg.Pool;
  /** Runs as the table owner, outside row-level security. Portal data needs a portal transaction. */
  db: NodePgDatabase;
}

export function createPool(connectionString: string, maxConnections: number, logger: Logger) {
  const pool = new pg.Pool({
    connectionString,
    max: maxConnections,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process, on idle and checked-out clients alike.
  const logError = (error: Error) => logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

/** The queue is FIFO, so a new query waits for the queued ones. */
async function flushPool(pool: pg.Pool): Promise<void> {
  while (pool.waitingCount > 0 || pool.idleCount < pool.totalCount) await pool.query('select');
}

/** For a pool whose queries nobody awaits. `pool.end()` alone would discard the queued ones. */
export async function closePool(pool: pg.Pool, logger: Logger): Promise<void> {
  await flushPool(pool).catch((error: unknown) =>
    logger.warn({ err: error }, 'Flushing a connection pool failed'),
  );
  await pool.end();
}

export function createQueryBuilder(client: pg.Pool | pg.PoolClient): NodePgDatabase {
  return drizzle({ client, casing: 'snake_case' });
}
