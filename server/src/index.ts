import { once } from 'node:events';
import { startServer } from './app';
import { createProductionDependencies, exitWithError } from './production';

async function serveUntilSignal(): Promise<void> {
  const server = await startServer(createProductionDependencies('info'));
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  // graphile-worker does not await the query that releases a job. It rejects if the database is down.
  process.on('unhandledRejection', (error) =>
    server.app.logger.error({ err: error }, 'Unhandled promise rejection'),
  );
  const { port, metricsPort } = server;
  server.app.logger.info({ port, metricsPort }, 'Deskfolk is listening');
  await stopSignal;
  await server.stop();
  process.exit(0);
}

serveUntilSignal().catch(exitWithError);
