import { DAY_MS } from '@deskfolk/contract';
import { lte } from 'drizzle-orm';
import { shiftInstant } from '../lib/clock';
import type { AppContext } from '../lib/context';
import { runInTransaction } from '../lib/database/transaction';
import { endSessions } from '../modules/auth/sessions';
import { loginCodes, loginFailures, qrCodes, sessions } from '../modules/auth/tables';
import { pruneUnsentAttachments } from '../modules/files/attachments';
import { idempotencyKeys } from '../modules/idempotency/tables';
import { notifications } from '../modules/notifications/tables';

const NOTIFICATION_TTL_MS = 90 * DAY_MS;

export function pruneExpiredRows(app: AppContext): Promise<void> {
  return runInTransaction(app, async (tx) => {
    for (const table of [loginCodes, loginFailures, qrCodes, idempotencyKeys]) {
      await tx.db.delete(table).where(lte(table.expiresAt, tx.now));
    }
    await tx.db
      .delete(notifications)
      .where(lte(notifications.createdAt, shiftInstant(tx.now, -NOTIFICATION_TTL_MS)));
    await pruneUnsentAttachments(tx);
    await endSessions(tx, lte(sessions.expiresAt, tx.now));
  });
}
