import type { AccessRequest, Page } from '@deskfolk/contract';
import { and, desc, eq, ne, or } from 'drizzle-orm';
import { buildSinglePage } from '../../lib/database/pagination';
import { enterPortal, type PortalTransaction } from '../../lib/database/transaction';
import { AppError, mapUniqueViolation, requireFound } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { getAccountRoom, invalidateMembers, invalidateRooms } from '../../lib/realtime-commands';
import type { AccountActor } from '../access/actor';
import { listOwnMemberships } from '../account/service';
import { lockOrganization } from '../members/lifecycle';
import { listAdminIds } from '../members/queries';
import { deleteNotifications, notifyUsers } from '../notifications/service';
import { portals } from '../portals/tables';
import { getAccessRequest, selectAccessRequests } from './queries';
import { accessRequests } from './tables';

async function findJoinablePortalId(account: AccountActor, idOrCode: string): Promise<string> {
  const [portal] = await account.db
    .select({ id: portals.id })
    .from(portals)
    .where(or(eq(portals.id, idOrCode), eq(portals.code, idOrCode.toUpperCase())));
  if (!portal) {
    throw new AppError('portal_not_found', `No portal has the id or code "${idOrCode}".`);
  }

  // The lock waits for an approval in progress, whose membership must be visible below.
  await lockOrganization({ ...account, portalId: portal.id });
  const membership = (await listOwnMemberships(account)).find(
    ({ portalId }) => portalId === portal.id,
  );
  if (membership?.status === 'suspended') {
    throw new AppError('membership_suspended', 'Only an admin can restore a suspended membership.');
  }
  if (membership) {
    throw new AppError('already_member', 'The user is already a member of this portal.');
  }
  return portal.id;
}

async function dismissRejections(tx: PortalTransaction, userId: string): Promise<void> {
  await tx.db
    .update(accessRequests)
    .set({ isDismissed: true })
    .where(and(eq(accessRequests.userId, userId), eq(accessRequests.status, 'rejected')));
}

export async function createAccessRequest(
  account: AccountActor,
  portalIdOrCode: string,
  note: string,
): Promise<AccessRequest> {
  const { userId } = account;
  await account.app.rateLimits.accessRequests.consumePoint(userId);

  return enterPortal(account, await findJoinablePortalId(account, portalIdOrCode), async (tx) => {
    const id = generateId('accessRequest');
    await tx.db
      .insert(accessRequests)
      .values({ id, userId, note, createdAt: tx.now })
      .catch(
        mapUniqueViolation(
          'request_pending',
          'The user already has a pending request for this portal.',
        ),
      );
    await dismissRejections(tx, userId);

    const request = await getAccessRequest(tx, id);
    const adminIds = await listAdminIds(tx);
    await notifyUsers(tx, adminIds, {
      kind: 'access_request',
      refId: id,
      senderId: null,
      title: request.email,
    });
    invalidateMembers(tx, adminIds, ['accessRequests']);
    invalidateRooms(tx, [getAccountRoom(userId)], ['accessRequests']);
    return request;
  });
}

function isOwnOpenRequest(account: AccountActor) {
  return and(
    eq(accessRequests.userId, account.userId),
    ne(accessRequests.status, 'approved'),
    eq(accessRequests.isDismissed, false),
  );
}

export async function listOwnAccessRequests(account: AccountActor): Promise<Page<AccessRequest>> {
  return buildSinglePage(
    await selectAccessRequests(account, isOwnOpenRequest(account)).orderBy(
      desc(accessRequests.createdAt),
    ),
  );
}

export async function withdrawAccessRequest(account: AccountActor, id: string): Promise<void> {
  const isThisRequest = and(eq(accessRequests.id, id), eq(accessRequests.userId, account.userId));
  const dismissed = await account.db
    .update(accessRequests)
    .set({ isDismissed: true })
    .where(and(isThisRequest, isOwnOpenRequest(account)))
    .returning();
  const request = requireFound(dismissed, `Open access request ${id}`);
  invalidateRooms(account, [getAccountRoom(account.userId)], ['accessRequests']);
  // A rejection stays on record for the admins.
  if (request.status === 'rejected') return;

  await enterPortal(account, request.portalId, async (tx) => {
    await tx.db.delete(accessRequests).where(isThisRequest);
    await announceClosedRequest(tx, id);
  });
}

/** Tells the admins that a request no longer awaits them. */
export async function announceClosedRequest(tx: PortalTransaction, id: string): Promise<void> {
  await deleteNotifications(tx, id);
  invalidateMembers(tx, await listAdminIds(tx), ['accessRequests']);
}

/** Closes the requests of a user who became a member without an admin's decision. */
export async function settleAccessRequests(tx: PortalTransaction, userId: string): Promise<void> {
  await dismissRejections(tx, userId);
  const approved = await tx.db
    .update(accessRequests)
    .set({ status: 'approved' })
    .where(and(eq(accessRequests.userId, userId), eq(accessRequests.status, 'pending')))
    .returning();
  for (const { id } of approved) await announceClosedRequest(tx, id);
}
