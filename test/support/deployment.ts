import { systemClock } from '@deskfolk/server/lib/clock';
import { createLogger } from '@deskfolk/server/lib/logger';
import { openContext } from '@deskfolk/server/open-context';
import { parseSettings } from '@deskfolk/server/settings';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { startScriptedModel } from './scripted-model';
import { startServerProcess } from './server-process';
import { startSmtpListener } from './smtp-listener';

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'deskfolk-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/**
 * Server processes that share a database, a files directory, a mail server and a model until the
 * test ends. The test's own process runs no worker. `getUrl` returns the latest process's URL.
 */
export async function createDeployment(databaseUrl, { defaultReply, entryPath } = {}) {
  const model = await startScriptedModel(defaultReply);
  const smtpListener = await startSmtpListener();
  const environment = {
    DATABASE_URL: databaseUrl,
    FILES_DIR: await createTemporaryDirectory(),
    SMTP_URL: smtpListener.url,
    AI_BASE_URL: model.url,
    AI_MODEL: 'scripted',
    MAIL_FROM: 'deskfolk@acme.example',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET_KEY: 'test-secret-key-with-32-characters',
  };
  const { app, closeContext } = await openContext({
    settings: parseSettings(environment),
    clock: systemClock,
    logger: createLogger('silent'),
  });
  const processes = [];
  onTestFinished(async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
    await Promise.all([closeContext(), model.stop(), smtpListener.stop()]);
  });

  return {
    environment,
    model,
    processes,
    mails: smtpListener.mails,
    getApp: () => app,
    getUrl: () => processes.at(-1).url,
    queryRows: async (text, values) => (await app.database.pool.query(text, values)).rows,
    async startProcess(settingOverrides) {
      const serverProcess = await startServerProcess(
        { ...environment, ...settingOverrides },
        { entryPath },
      );
      processes.push(serverProcess);
      return serverProcess;
    },
  };
}
