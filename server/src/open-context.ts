import type { AppContext, Dependencies } from './lib/context';
import { createPool, createQueryBuilder } from './lib/database/connection';
import { migrateDatabase } from './lib/database/migrate';
import { createRateLimits } from './lib/rate-limits';
import { createSecrets } from './lib/secrets';
import { createRealtime } from './realtime/realtime';

const TRANSACTION_POOL_SIZE = 10;
const RATE_LIMIT_POOL_SIZE = 2;

/** Connects to the database and migrates it. The server and the operator's commands both start here. */
export async function openContext(dependencies: Dependencies) {
  const { settings, logger } = dependencies;
  const pool = createPool(settings.DATABASE_URL, TRANSACTION_POOL_SIZE, logger);
  await migrateDatabase(pool, logger).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });
  const rateLimitPool = createPool(settings.DATABASE_URL, RATE_LIMIT_POOL_SIZE, logger);

  const app: AppContext = {
    ...dependencies,
    database: { pool, db: createQueryBuilder(pool) },
    secrets: await createSecrets(settings.SECRET_KEY),
    rateLimits: createRateLimits(rateLimitPool, settings),
    runControllers: new Map(),
    dispatchCommands: (commands) => realtime.dispatchCommands(commands),
  };
  const realtime = createRealtime(app);
  await realtime.listening;

  async function closeContext(): Promise<void> {
    await pool.end();
    await realtime.close();
    await rateLimitPool.end();
  }
  return { app, realtime, closeContext };
}
