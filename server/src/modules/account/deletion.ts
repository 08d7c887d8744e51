import { eq } from 'drizzle-orm';
import { isAnyOf } from '../../lib/database/conditions';
import { enterPortal } from '../../lib/database/transaction';
import { accessRequests } from '../access-requests/tables';
import type { AccountActor } from '../access/actor';
import { endSessions } from '../auth/sessions';
import { qrCodes, sessions } from '../auth/tables';
import { idempotencyKeys } from '../idempotency/tables';
import { eraseMember } from '../members/lifecycle';
import { notifications } from '../notifications/tables';
import { listOwnMemberships } from './service';
import { users } from './tables';

const DELETED_USER_NAME = 'Deleted user';

/** Erases personal details. The user row stays, because work records refer to it. */
export async function deleteAccount(account: AccountActor): Promise<void> {
  const { db, userId } = account;
  for (const { portalId } of await listOwnMemberships(account)) {
    await enterPortal(account, portalId, (tx) => eraseMember(tx, userId));
  }
  const requests = await db
    .delete(accessRequests)
    .where(eq(accessRequests.userId, userId))
    .returning();
  await db.delete(notifications).where(
    isAnyOf(
      notifications.refId,
      requests.map((request) => request.id),
    ),
  );
  await db.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, userId));
  await db.delete(qrCodes).where(eq(qrCodes.userId, userId));
  await endSessions(account, eq(sessions.userId, userId));
  await db
    .update(users)
    .set({ email: '', displayName: DELETED_USER_NAME, timeZone: 'UTC', deletedAt: account.now })
    .where(eq(users.id, userId));
}
