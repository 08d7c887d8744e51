import { LIMITS } from '@deskfolk/contract';
import { lte, sql } from 'drizzle-orm';
import { shiftInstant } from '../lib/clock';
import type { AppContext } from '../lib/context';
import { runInTransaction, type Transaction } from '../lib/database/transaction';
import { endSessions } from '../modules/auth/sessions';
import { loginCodes, loginFailures, qrCodes, sessions } from '../modules/auth/tables';
import { pruneUnsentAttachments } from '../modules/files/attachments';
import { idempotencyKeys } from '../modules/idempotency/tables';
import { notifications } from '../modules/notifications/tables';

/** The queue keeps a job after its last attempt. One day leaves time to read its error. */
async function pruneExhaustedJobs(tx: Transaction): Promise<void> {
  await tx.db.execute(sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs
    where attempts >= max_attempts and updated_at <= ${tx.now}::timestamptz - interval '1 day'
  ))`);
}

/** The rate limiter and the Socket.IO adapter prune their own tables. */
export function pruneExpiredRows(app: AppContext): Promise<void> {
  return runInTransaction(app, async (tx) => {
    for (const table of [loginCodes, loginFailures, qrCodes, idempotencyKeys]) {
      await tx.db.delete(table).where(lte(table.expiresAt, tx.now));
    }
    await tx.db
      .delete(notifications)
      .where(lte(notifications.createdAt, shiftInstant(tx.now, -LIMITS.notificationTtlMs)));
    await pruneExhaustedJobs(tx);
    await pruneUnsentAttachments(tx);
    await endSessions(tx, lte(sessions.expiresAt, tx.now));
  });
}
