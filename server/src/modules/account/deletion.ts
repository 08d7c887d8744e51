import { eq, or, sql } from 'drizzle-orm';
import { enterPortal } from '../../lib/database/transaction';
import { announceClosedRequest } from '../access-requests/requesting';
import { accessRequests } from '../access-requests/tables';
import type { AccountActor } from '../access/actor';
import { endSessions } from '../auth/sessions';
import { loginCodes, loginFailures, qrCodes, sessions } from '../auth/tables';
import { idempotencyKeys } from '../idempotency/tables';
import { eraseMember } from '../members/lifecycle';
import { getUserRow, listOwnMemberships } from './service';
import { users } from './tables';

const DELETED_USER_NAME = 'Deleted user';

/** Erases personal details. The user row stays, because work records refer to it. */
export async function deleteAccount(account: AccountActor): Promise<void> {
  const { db, userId } = account;
  // This waits for an approval in progress, so that its membership is among those erased next.
  const requests = await db
    .delete(accessRequests)
    .where(eq(accessRequests.userId, userId))
    .returning();
  for (const { portalId, id } of requests) {
    await enterPortal(account, portalId, (tx) => announceClosedRequest(tx, id));
  }
  for (const { portalId } of await listOwnMemberships(account)) {
    await enterPortal(account, portalId, (tx) => eraseMember(tx, userId));
  }
  // An admin's stored response about the user holds their name, address and employee card.
  const isAboutUser = sql`${idempotencyKeys.response} ->> 'userId' = ${userId}`;
  await db.delete(idempotencyKeys).where(or(eq(idempotencyKeys.userId, userId), isAboutUser));
  const { email } = await getUserRow(account, userId);
  for (const table of [loginCodes, loginFailures]) {
    await db.delete(table).where(eq(table.email, email));
  }
  await db.delete(qrCodes).where(eq(qrCodes.userId, userId));
  await endSessions(account, eq(sessions.userId, userId));
  await db
    .update(users)
    .set({ email: '', displayName: DELETED_USER_NAME, timeZone: 'UTC', deletedAt: account.now })
    .where(eq(users.id, userId));
}
