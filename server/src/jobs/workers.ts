import { SECOND_MS } from '@deskfolk/contract';
import { run, type TaskList } from 'graphile-worker';
import { executeRun } from '../agent/execute-run';
import type { AppContext } from '../lib/context';
import { closePool, createPool } from '../lib/database/connection';
import { getErrorMessage } from '../lib/errors';
import { createJobLogger, jobPayloadSchemas } from '../lib/job-queue';
import { mailSchema } from '../lib/mailer';
import { deleteStoredFile } from '../modules/files/storage';

const SHORT_JOB_CONCURRENCY = 8;
const POOL_SIZE = 8;
const RUN_REFETCH_DELAY_MS = 20;
const DRAIN_TIMEOUT_MS = 5 * SECOND_MS;

export async function startWorkers(app: AppContext) {
  const pgPool = createPool(app.settings.DATABASE_URL, POOL_SIZE, app.logger);
  const startRunner = (
    concurrency: number,
    taskList: TaskList,
    worker: GraphileConfig.WorkerOptions = {},
  ) =>
    run({
      preset: { worker },
      pgPool,
      concurrency,
      taskList,
      logger: createJobLogger(app.logger),
      noHandleSignals: true,
      parsedCronItems: [],
    });

  // Without a local queue, every idle worker polls on its own. A crash leaves the prefetched jobs
  // locked, which only runs tolerate: their sweep adds the jobs again.
  const { AI_CONCURRENT_RUNS } = app.settings;
  const localQueue = {
    size: AI_CONCURRENT_RUNS,
    ttl: SECOND_MS,
    refetchDelay: { durationMs: RUN_REFETCH_DELAY_MS, threshold: AI_CONCURRENT_RUNS - 1 },
  };

  // Runs have their own workers, so that a slow model never delays a sign-in code.
  const runners = [
    await startRunner(
      AI_CONCURRENT_RUNS,
      {
        execute_run: (payload) =>
          executeRun(app, jobPayloadSchemas.execute_run.parse(payload)).catch(
            rethrowWithoutParameters,
          ),
      },
      { localQueue },
    ),
    await startRunner(SHORT_JOB_CONCURRENCY, {
      delete_stored_file: (payload) =>
        deleteStoredFile(app, jobPayloadSchemas.delete_stored_file.parse(payload).storageRef),
      async send_mail(payload) {
        const { encryptedMail } = jobPayloadSchemas.send_mail.parse(payload);
        await app.mailer.sendMail(mailSchema.parse(await app.secrets.decryptJson(encryptedMail)));
      },
    }),
  ];

  /** Lets jobs finish. A run that takes longer is released to another server. */
  return async function stopWorkers(): Promise<void> {
    const abortTimer = setTimeout(() => {
      for (const controller of app.runControllers.keys()) controller.abort();
    }, DRAIN_TIMEOUT_MS);
    await Promise.all(runners.map((runner) => runner.stop()));
    clearTimeout(abortTimer);
    await closePool(pgPool, app.logger);
  };
}

/** The queue logs and stores a failed job's message, which must not list query parameters. */
function rethrowWithoutParameters(error: unknown): never {
  throw new Error(getErrorMessage(error));
}
