import { createAdapter } from '@socket.io/postgres-adapter';
import { EventEmitter, once } from 'node:events';
import pg from 'pg';
import type { Dependencies } from '../lib/context';
import { closePool, createPool } from '../lib/database/connection';

// NOTIFY refuses a payload of exactly 8,000 bytes, which is the adapter's default threshold.
const PAYLOAD_THRESHOLD_BYTES = 7900;
// A single connection keeps the messages in order.
const PUBLISH_POOL_SIZE = 1;

const LISTENER_NAME = 'deskfolk_listener';

/**
 * `onCommandsMissed` runs after a lost connection is replaced, and after another server is gone,
 * because that server may have committed a change without publishing its commands.
 */
export function createPostgresAdapter(
  { settings, logger }: Dependencies,
  onCommandsMissed: () => Promise<void>,
) {
  const publishPool = createPool(settings.DATABASE_URL, PUBLISH_POOL_SIZE, logger);
  const logError = (error: unknown) =>
    logger.warn({ err: error }, 'Fan-out to other servers failed');
  const listenerEvents = new EventEmitter();
  let isListening = false;
  let listenerPids: number[] = [];

  // The adapter never releases a broken listening client, so that client is kept out of the pool.
  async function connectListener() {
    const client = new pg.Client({ ...publishPool.options, application_name: LISTENER_NAME }).on(
      'error',
      logError,
    );
    await client.connect().catch((error: unknown) => {
      logError(error);
      throw error;
    });
    // The adapter's only query on this client is its LISTEN.
    client.once('drain', () => {
      isListening = true;
      listenerPids = [];
      listenerEvents.emit('listening');
    });
    client.once('end', () => (isListening = false));
    return Object.assign(client, { release: () => void client.end() });
  }

  async function detectLostServers(): Promise<void> {
    const { rows } = await publishPool.query<{ pid: number }>(
      'select pid from pg_stat_activity where datname = current_database() and application_name = $1',
      [LISTENER_NAME],
    );
    // While this server's own connection is down, the reconnection catches up instead.
    if (!isListening) return;
    const previousPids = listenerPids;
    listenerPids = rows.map(({ pid }) => pid);
    if (previousPids.some((pid) => !listenerPids.includes(pid))) await onCommandsMissed();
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
      listenerEvents.on('listening', onCommandsMissed);
      return detectLostServers();
    }),
    detectLostServers,
    close: () => closePool(publishPool, logger),
  };
}
