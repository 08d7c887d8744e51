import type { AccessDecision, AccessRequest, AccessRequestQuery, Page } from '@deskfolk/contract';
import { and, eq } from 'drizzle-orm';
import { filterEqual, isAnyOf } from '../../lib/database/conditions';
import { createPaginator, type SortOrder } from '../../lib/database/pagination';
import { AppError } from '../../lib/errors';
import { enqueueMail } from '../../lib/job-queue';
import { MAIL_TEXTS } from '../../lib/mail-texts';
import {
  getAccountRoom,
  invalidateMembers,
  invalidatePortal,
  invalidateRooms,
} from '../../lib/realtime-commands';
import type { Actor } from '../access/actor';
import { recordActivity } from '../activity/service';
import { addMember, lockOrganization } from '../members/lifecycle';
import { listAdminIds } from '../members/queries';
import { deleteNotifications } from '../notifications/service';
import { getAccessRequest, selectAccessRequests } from './queries';
import { accessRequests } from './tables';

const NEWEST_FIRST: SortOrder<AccessRequest> = {
  direction: 'desc',
  keys: [
    { column: accessRequests.createdAt, type: 'instant' },
    { column: accessRequests.id, type: 'text' },
  ],
  getValues: (request) => [request.createdAt, request.id],
};

export async function listAccessRequests(
  actor: Actor,
  query: AccessRequestQuery,
): Promise<Page<AccessRequest>> {
  const filter = filterEqual(accessRequests.status, query.status);
  const paginator = createPaginator(query, NEWEST_FIRST);
  const rows = await selectAccessRequests(actor, filter, paginator.condition)
    .orderBy(...paginator.orderBy)
    .limit(paginator.rowLimit);
  return paginator.buildPage(
    rows,
    query.includeCount ? await actor.db.$count(accessRequests, filter) : undefined,
  );
}

async function applyDecision(actor: Actor, requestId: string): Promise<void> {
  const { userId, status, email, locale, portalName } = await getAccessRequest(actor, requestId);
  const isApproved = status === 'approved';
  if (isApproved) await addMember(actor, userId, 'member');

  await recordActivity(
    actor,
    isApproved
      ? { kind: 'request_approved', targetId: userId }
      : { kind: 'request_rejected', targetId: requestId },
  );
  const composeMail = isApproved
    ? MAIL_TEXTS[locale].accessApproved
    : MAIL_TEXTS[locale].accessRejected;
  await enqueueMail(actor, {
    to: email,
    ...composeMail({ portalName, url: actor.app.settings.PUBLIC_URL }),
  });
  await deleteNotifications(actor, requestId);
  invalidateRooms(actor, [getAccountRoom(userId)], ['accessRequests']);
}

/** Returns the ids that were still pending. Of two simultaneous decisions, the first wins. */
export async function decideAccessRequests(
  actor: Actor,
  ids: string[],
  status: AccessDecision,
): Promise<string[]> {
  await lockOrganization(actor);
  const decided = await actor.db
    .update(accessRequests)
    .set({ status, decidedBy: actor.userId })
    .where(and(isAnyOf(accessRequests.id, ids), eq(accessRequests.status, 'pending')))
    .returning({ id: accessRequests.id });
  for (const { id } of decided) await applyDecision(actor, id);

  invalidateMembers(actor, await listAdminIds(actor), ['accessRequests']);
  if (status === 'approved') invalidatePortal(actor, ['people', 'members']);
  return decided.map(({ id }) => id);
}

export async function decideAccessRequest(
  actor: Actor,
  id: string,
  status: AccessDecision,
): Promise<AccessRequest> {
  const decidedIds = await decideAccessRequests(actor, [id], status);
  const request = await getAccessRequest(actor, id);
  if (decidedIds.length === 0) {
    throw new AppError('already_decided', `Access request ${id} is already ${request.status}.`);
  }
  return request;
}
