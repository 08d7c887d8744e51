import { sql } from 'drizzle-orm';
import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';
import { z } from 'zod';
import { defineQuery, type Placeholders } from './database/prepared';
import type { Transaction } from './database/transaction';
import type { Mail } from './mailer';

export const jobPayloadSchemas = {
  delete_stored_file: z.object({ storageRef: z.string() }),
  execute_run: z.object({ portalId: z.string(), runId: z.string() }),
  send_mail: z.object({ encryptedMail: z.string() }),
};

export type JobName = keyof typeof jobPayloadSchemas;
export type JobPayload<Name extends JobName> = z.infer<(typeof jobPayloadSchemas)[Name]>;

// With graphile-worker's exponential backoff, twelve attempts span about a day.
const MAX_ATTEMPTS = 12;

const insertJob = defineQuery(
  (db, job: Placeholders<{ name: JobName; payload: object; jobKey: string | null }>) =>
    db
      .select({})
      .from(sql`enqueue_job(${job.name}, ${job.payload}, ${job.jobKey}, ${MAX_ATTEMPTS})`),
);

/** Enqueues a job when `tx` commits. A job with the same `jobKey` that has not started is replaced. */
export async function enqueueJob<Name extends JobName>(
  tx: Transaction,
  name: Name,
  payload: JobPayload<Name>,
  jobKey: string | null = null,
): Promise<void> {
  await insertJob(tx, { name, payload, jobKey });
}

/** The payload is encrypted because a mail can hold a sign-in code. */
export async function enqueueMail(tx: Transaction, mail: Mail): Promise<void> {
  await enqueueJob(tx, 'send_mail', { encryptedMail: await tx.app.secrets.encryptJson(mail) });
}

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') logger.warn({ component: 'jobs' }, message);
  });
}
