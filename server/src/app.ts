import { MINUTE_MS, SECOND_MS } from '@deskfolk/contract';
import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createHttpApp } from './http/http-app';
import { startSchedule } from './jobs/schedule';
import { startWorkers } from './jobs/workers';
import type { Dependencies } from './lib/context';
import { getErrorMessage, StartupError } from './lib/errors';
import { openContext } from './open-context';

const REQUEST_DRAIN_TIMEOUT_MS = 5 * SECOND_MS;
// Node's default of five minutes is too short for the largest upload on a slow mobile network.
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** Assembles and starts a server from the dependencies that an entry point passes in. */
export async function startServer(dependencies: Dependencies) {
  const { HOST, PORT } = dependencies.settings;
  const { app, realtime, closeContext } = await openContext(dependencies);

  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(createHttpApp(app).fetch),
  );
  realtime.attachServer(httpServer);
  await once(httpServer.listen(PORT, HOST), 'listening').catch(async (error: unknown) => {
    await closeContext();
    throw new StartupError(`HOST, PORT: cannot listen (${getErrorMessage(error)})`);
  });

  const stopWorkers = await startWorkers(app);
  const schedule = startSchedule(app, realtime);

  async function drainRequests(): Promise<void> {
    const closed = once(httpServer.close(), 'close');
    realtime.closeConnections();
    const timer = setTimeout(() => httpServer.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
    await closed;
    clearTimeout(timer);
  }

  return {
    app,
    port: (httpServer.address() as AddressInfo).port,
    executePeriodicTasks: schedule.executeAllTasks,
    async stop(): Promise<void> {
      await Promise.all([drainRequests(), schedule.stop(), stopWorkers()]);
      await closeContext();
    },
  };
}
