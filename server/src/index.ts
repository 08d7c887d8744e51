import { once } from 'node:events';
import { startServer } from './app';
import { createProductionDependencies, exitWithError } from './production';

async function serveUntilSignal(): Promise<void> {
  const server = await startServer(createProductionDependencies('info'));
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  server.app.logger.info({ port: server.port }, 'Deskfolk is listening');
  await stopSignal;
  await server.stop();
  process.exit(0);
}

serveUntilSignal().catch(exitWithError);
