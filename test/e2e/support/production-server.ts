import { systemClock } from '@deskfolk/server/lib/clock';
import { createLogger } from '@deskfolk/server/lib/logger';
import { SERVER_DIRECTORY } from '@deskfolk/server/lib/paths';
import { openContext } from '@deskfolk/server/open-context';
import { parseSettings } from '@deskfolk/server/settings';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { startScriptedModel } from '../../support/scripted-model';
import { startServerProcess } from '../../support/server-process';
import { startSmtpListener } from '../../support/smtp-listener';
import { createTestDatabase } from './dev-modules';

/** `PUBLIC_URL` must name the port before the server starts, and a restart must keep it. */
async function findFreePort() {
  const listener = createServer();
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** The built production entry on its own database, with an SMTP listener and a scripted model. */
export async function startProductionServer(filesDirectory) {
  const database = await createTestDatabase();
  const model = await startScriptedModel();
  const smtpListener = await startSmtpListener();
  const port = await findFreePort();
  const environment = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET_KEY: 'test-secret-key-with-32-characters',
    SMTP_URL: smtpListener.url,
    MAIL_FROM: 'deskfolk@acme.example',
    FILES_DIR: filesDirectory,
    AI_BASE_URL: model.url,
    AI_MODEL: 'scripted',
    // With one slot, a stalled run keeps the next run queued.
    AI_CONCURRENT_RUNS: '1',
    INTEGRATION_PRIVATE_HOSTS: '127.0.0.1',
  };
  const startProcess = () => startServerProcess(environment, { entryPath: 'server/dist/index.js' });
  let serverProcess = await startProcess();

  // Portals and members are created through the services, as the operator's commands do it.
  const { app, closeContext } = await openContext({
    settings: parseSettings(environment),
    clock: systemClock,
    logger: createLogger('error'),
  });

  return {
    model,
    mails: smtpListener.mails,
    getApp: () => app,
    getUrl: () => serverProcess.url,
    async runOperatorCommand(...commandArguments) {
      const { stdout } = await promisify(execFile)(
        process.execPath,
        ['dist/cli.js', ...commandArguments],
        { cwd: SERVER_DIRECTORY, env: environment },
      );
      return stdout.trim();
    },
    async restart() {
      await serverProcess.stop();
      serverProcess = await startProcess();
    },
    async stop() {
      await model.stop();
      await Promise.all([serverProcess.stop(), closeContext()]);
      await Promise.all([smtpListener.stop(), database.drop()]);
    },
  };
}
