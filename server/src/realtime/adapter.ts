import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Dependencies } from '../lib/context';
import { createPool } from '../lib/database/connection';

// NOTIFY refuses a payload of exactly 8,000 bytes, which is the adapter's default threshold.
const PAYLOAD_THRESHOLD_BYTES = 7900;
// One connection listens. A single other one publishes, which keeps the order.
const POOL_SIZE = 2;

/** `onReconnect` runs after a lost connection is replaced. Commands may have been missed by then. */
export function createPostgresAdapter({ settings, logger }: Dependencies, onReconnect: () => void) {
  const pool = createPool(settings.DATABASE_URL, POOL_SIZE, logger);
  const checkedOutClients = new Set<pg.PoolClient>();
  let hasLostListener = false;

  const isListener = (client: pg.PoolClient) =>
    checkedOutClients.has(client) && client.listenerCount('notification') > 0;

  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('acquire', (client) => {
    checkedOutClients.add(client);
    if (!hasLostListener) return;
    // The first query on the adapter's new listening client is its LISTEN.
    client.once('drain', () => {
      if (!hasLostListener || !isListener(client)) return;
      hasLostListener = false;
      onReconnect();
    });
  });
  pool.on('connect', (client) =>
    client.on('error', () => {
      if (!isListener(client)) return;
      hasLostListener = true;
      // The adapter never releases a broken listening client, which would leak its pool slot.
      client.release(true);
    }),
  );

  return {
    adapter: createAdapter(pool, {
      payloadThreshold: PAYLOAD_THRESHOLD_BYTES,
      errorHandler: (error) => logger.warn({ err: error }, 'Fan-out to other servers failed'),
    }),
    async close(): Promise<void> {
      const ended = pool.end();
      for (const client of [...checkedOutClients].filter(isListener))
        client.removeAllListeners('end').release(true);
      await ended;
    },
  };
}
