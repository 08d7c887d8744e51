import { createModel } from '@deskfolk/server/agent/model/create-model';
import { startServer } from '@deskfolk/server/app';
import { createLogger } from '@deskfolk/server/lib/logger';
import { parseSettings } from '@deskfolk/server/settings';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestDatabase } from './database';
import { startScriptedModel } from './scripted-model';

/** The real server in this process, on its own database, with a mailbox and a movable clock. */
export async function startTestServer(settingOverrides = {}) {
  const database = await createTestDatabase();
  const model = await startScriptedModel();
  const environment = {
    DATABASE_URL: database.url,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET_KEY: 'test-secret-key-with-32-characters',
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'deskfolk@acme.example',
    FILES_DIR: await mkdtemp(join(tmpdir(), 'deskfolk-files-')),
    AI_BASE_URL: model.url,
    AI_MODEL: 'scripted',
    INTEGRATION_PRIVATE_HOSTS: '127.0.0.1',
    ...settingOverrides,
  };
  const settings = parseSettings(environment);
  const mails = [];
  const logLines = [];
  let clockOffsetMs = 0;
  const dependencies = {
    settings,
    model: createModel(settings),
    mailer: { sendMail: async (mail) => void mails.push(mail) },
    clock: { getNow: () => new Date(Date.now() + clockOffsetMs).toISOString() },
    logger: createLogger('info', {
      write: (line) => (process.env.TEST_LOG ? console.log(line) : logLines.push(line)),
    }),
  };
  let running = await startServer(dependencies);

  return {
    environment,
    dependencies,
    model,
    mails,
    logLines,
    getApp: () => running.app,
    getUrl: () => `http://127.0.0.1:${running.port}`,
    /** Runs SQL as the table owner, outside row-level security. */
    queryRows: async (text, values) => (await running.app.database.pool.query(text, values)).rows,
    advanceClock: (durationMs) => (clockOffsetMs += durationMs),
    setClock: (instant) => (clockOffsetMs = Date.parse(instant) - Date.now()),
    executePeriodicTasks: () => running.executePeriodicTasks(),
    async restart() {
      await running.stop();
      running = await startServer(dependencies);
    },
    async stop() {
      await model.stop();
      await running.stop();
      await database.drop();
      await rm(environment.FILES_DIR, { recursive: true });
    },
  };
}
