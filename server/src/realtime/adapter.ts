import { createAdapter } from '@socket.io/postgres-adapter';
import { EventEmitter, once } from 'node:events';
import pg from 'pg';
import type { Dependencies } from '../lib/context';
import { closePool, createPool } from '../lib/database/connection';

// NOTIFY refuses a payload of exactly 8,000 bytes, which is the adapter's default threshold.
const PAYLOAD_THRESHOLD_BYTES = 7900;
// A single connection keeps the messages in order.
const PUBLISH_POOL_SIZE = 1;

/** `onReconnect` runs after a lost connection is replaced. Commands may have been missed by then. */
export function createPostgresAdapter({ settings, logger }: Dependencies, onReconnect: () => void) {
  const publishPool = createPool(settings.DATABASE_URL, PUBLISH_POOL_SIZE, logger);
  const logError = (error: unknown) =>
    logger.warn({ err: error }, 'Fan-out to other servers failed');
  const listenerEvents = new EventEmitter();

  // The adapter never releases a broken listening client, so that client is kept out of the pool.
  async function connectListener() {
    const client = new pg.Client(publishPool.options).on('error', logError);
    await client.connect().catch((error: unknown) => {
      logError(error);
      throw error;
    });
    // The adapter's only query on this client is its LISTEN.
    client.once('drain', () => listenerEvents.emit('listening'));
    return Object.assign(client, { release: () => void client.end() });
  }

  const connections: Pick<pg.Pool, 'connect' | 'query'> = {
    connect: connectListener,
    query: publishPool.query.bind(publishPool),
  };

  return {
    adapter: createAdapter(connections as pg.Pool, {
      payloadThreshold: PAYLOAD_THRESHOLD_BYTES,
      errorHandler: logError,
    }),
    /** Resolves once the commands of other servers reach this one. */
    listening: once(listenerEvents, 'listening').then(() => {
      listenerEvents.on('listening', onReconnect);
    }),
    close: () => closePool(publishPool, logger),
  };
}
