import { createModel } from '@deskfolk/server/agent/model/create-model';
import { startServer } from '@deskfolk/server/app';
import { shiftInstant } from '@deskfolk/server/lib/clock';
import { StartupError } from '@deskfolk/server/lib/errors';
import { createLogger } from '@deskfolk/server/lib/logger';
import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from '../server/local-database';
import { parseLocalSettings } from '../server/local-settings';
import { FIXTURE_NOW } from './fixture';
import { runCase } from './run-case';
import type { EvalCase } from './scoring';

/** Starts a server with the model that `environment` names, on a database that `stop` drops. */
export async function startEvaluator(environment: Record<string, string | undefined>) {
  const databaseName = `deskfolk_eval_${randomBytes(6).toString('hex')}`;
  const settings = parseLocalSettings({
    ...environment,
    DATABASE_URL: replaceDatabaseName(getLocalDatabaseUrl(), databaseName),
    HOST: '127.0.0.1',
    PORT: '0',
    SECRET_KEY: randomBytes(32).toString('hex'),
    FILES_DIR: join(tmpdir(), databaseName),
    MESSAGES_PER_MINUTE: '10000',
  });
  const model = createModel(settings);
  if (!model) {
    throw new StartupError(
      'No model to evaluate. Set AI_BASE_URL and AI_MODEL, and AI_API_KEY if needed.',
    );
  }

  await createDatabaseIfMissing(settings.DATABASE_URL);
  let caseStartMs = Date.now();
  const server = await startServer({
    settings,
    model,
    mailer: { sendMail: async () => {} },
    // Every case starts at the fixture's instant, so "tomorrow" has one right answer.
    clock: { getNow: () => shiftInstant(FIXTURE_NOW, Date.now() - caseStartMs) },
    logger: createLogger('error'),
  }).catch(async (error: unknown) => {
    await dropDatabase(settings.DATABASE_URL);
    throw error;
  });

  return {
    evaluateCase(evalCase: EvalCase) {
      caseStartMs = Date.now();
      return runCase(server.app, evalCase);
    },
    async stop(): Promise<void> {
      await server.stop();
      await dropDatabase(settings.DATABASE_URL);
      await rm(settings.FILES_DIR, { recursive: true, force: true });
    },
  };
}
