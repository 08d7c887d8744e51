import { MINUTE_MS, SECOND_MS } from '@deskfolk/contract';
import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getErrorMessage, StartupError } from '../lib/errors';

const DRAIN_TIMEOUT_MS = 5 * SECOND_MS;
// Node's default of five minutes is too short for the largest upload on a slow mobile network.
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;

export function createListener(handleRequest: Parameters<typeof getRequestListener>[0]) {
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(handleRequest),
  );

  return {
    httpServer,

    /** Returns the bound port. A failure is reported under `settingNames`. */
    async bindPort(host: string, port: number, settingNames: string): Promise<number> {
      await once(httpServer.listen(port, host), 'listening').catch((error: unknown) => {
        throw new StartupError(`${settingNames}: cannot listen (${getErrorMessage(error)})`);
      });
      return (httpServer.address() as AddressInfo).port;
    },

    /** Refuses new connections, and gives the requests in progress time to finish. */
    async drainRequests(): Promise<void> {
      const timer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(httpServer.close(), 'close');
      clearTimeout(timer);
    },
  };
}
